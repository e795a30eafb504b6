import { createSlice } from '@reduxjs/toolkit';

// `businessId` is the business that the person has switched to, or null while buying.
const initialState = { token: null, user: null, businessId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: { token, user } }) => ({ ...initialState, token, user }),
    signedOut: () => initialState,
    profileLoaded(state, { payload }) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    switchedTo(state, { payload }) {
      state.businessId = payload;
    },
  },
});

export const { signedIn, signedOut, profileLoaded, switchedTo } = sessionSlice.actions;
