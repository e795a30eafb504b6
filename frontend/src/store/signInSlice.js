import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from './sessionSlice';

// `codeRequestedAt` is null until the code step.
const initialState = { email: '', codeRequestedAt: null };

/** A sign-in in progress. The system may close the app while the user reads their mail. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    codeRequested: {
      prepare: (email) => ({ payload: { email, codeRequestedAt: Date.now() } }),
      reducer: (_state, { payload }) => payload,
    },
    codeStepClosed: (state) => ({ ...state, codeRequestedAt: null }),
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => initialState),
});

export const { codeRequested, codeStepClosed } = signInSlice.actions;
