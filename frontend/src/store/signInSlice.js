import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './sessionSlice';

const BACKUP_CODE_LIFETIME_MS = 3600_000;

// `codeExpiresAt` is null until the code step.
const initialState = { email: '', codeExpiresAt: null };

/** A sign-in in progress. The system may close the app while the user reads their mail. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    codeRequested: {
      prepare: (email) => ({
        payload: {
          email,
          codeExpiresAt: new Date(Date.now() + BACKUP_CODE_LIFETIME_MS).toISOString(),
        },
      }),
      reducer: (_state, { payload }) => payload,
    },
    codeStepClosed: (state) => ({ ...state, codeExpiresAt: null }),
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => initialState),
});

export const { codeRequested, codeStepClosed } = signInSlice.actions;
