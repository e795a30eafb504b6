import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

const initialState = {
  token: null,
  user: null,
  // The business that the user has switched to, or null while buying.
  businessId: null,
  // `{userId, email, businessId}` of a session that the server ended, until the next sign-in.
  expired: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: ({ expired }, { payload: { token, user } }) => ({
      ...initialState,
      token,
      user,
      businessId: expired?.userId === user.id ? expired.businessId : null,
    }),
    /** The payload is `{isExpired}`, `{forGood, userId}` for a deleted account, or absent. */
    signedOut: ({ user, businessId }, { payload }) => ({
      ...initialState,
      expired: payload?.isExpired ? { userId: user.id, email: user.email, businessId } : null,
    }),
    profileLoaded(state, { payload }) {
      if (state.user?.id === payload.id && !isEqual(state.user, payload)) state.user = payload;
    },
    switchedTo(state, { payload }) {
      state.businessId = payload;
    },
  },
});

export const { signedIn, signedOut, profileLoaded, switchedTo } = sessionSlice.actions;

/** Signs out because the server has rejected `token`, unless a newer session has replaced it. */
export const endRejectedSession = (token) => (dispatch, getState) => {
  const { session, unconfirmedWrites } = getState();
  if (token !== session.token) return;
  const isAccountDeleted = unconfirmedWrites['/me']?.method === 'delete';
  dispatch(
    signedOut(isAccountDeleted ? { forGood: true, userId: session.user.id } : { isExpired: true }),
  );
};
