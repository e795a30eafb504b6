import { createSlice } from '@reduxjs/toolkit';

/** The tokens of sessions that have ended on this device, until the server has ended them too. */
export const tokensToRevokeSlice = createSlice({
  name: 'tokensToRevoke',
  initialState: [],
  reducers: {
    revocationQueued: (tokens, { payload: token }) => [...tokens, token],
    tokenRevoked: (tokens, { payload: revoked }) => tokens.filter((token) => token !== revoked),
  },
});

export const { revocationQueued, tokenRevoked } = tokensToRevokeSlice.actions;

/** Ends each queued session on the server. A token stays queued if the server is unreachable. */
export const revokeQueuedTokens =
  () =>
  async (dispatch, getState, { server }) => {
    for (const token of getState().tokensToRevoke) {
      const headers = { Authorization: `Bearer ${token}` };
      const isRevoked = await server
        .request({ method: 'post', url: '/auth/sign-out', headers })
        .then(
          () => true,
          ({ response }) => response?.status === 401,
        );
      if (isRevoked) dispatch(tokenRevoked(token));
    }
  };
