import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // With no language chosen, the device's is used.
  initialState: { theme: 'system', language: null },
  reducers: { preferred: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferred } = preferencesSlice.actions;
