import { createSlice } from '@reduxjs/toolkit';

export const positionSlice = createSlice({ name: 'position', initialState: {}, reducers: {} });
