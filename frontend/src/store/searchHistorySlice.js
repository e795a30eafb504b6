import { foldText } from '@askaround/common/words';
import { createSlice } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { signedOut } from './sessionSlice';

const RECENT_SEARCHES = 8;

const initialState = { recent: [] };

export const searchHistorySlice = createSlice({
  name: 'searchHistory',
  initialState,
  reducers: {
    searched(state, { payload: words }) {
      state.recent = uniqBy([words, ...state.recent], foldText).slice(0, RECENT_SEARCHES);
    },
    recentCleared(state) {
      state.recent = [];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { searched, recentCleared } = searchHistorySlice.actions;
