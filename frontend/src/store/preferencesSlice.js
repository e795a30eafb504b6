import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice';

/** The theme belongs to the device, and the language to the account. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language is the device's.
  initialState: { theme: 'system', language: null },
  reducers: { preferred: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { user } }) => {
        state.language = user.language;
      })
      .addCase(signedOut, (state, { payload }) => {
        if (!payload?.isExpired) state.language = null;
      }),
});

export const { preferred } = preferencesSlice.actions;
