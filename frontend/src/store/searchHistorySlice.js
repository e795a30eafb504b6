import { foldText } from '@askaround/common/words';
import { createSlice } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { signedOut } from './sessionSlice';

const RECENT_SEARCHES = 8;
const SAVED_RESULTS = 10;
const SAVED_PAGES = 3;

const initialState = { recent: [], saved: [] };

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
    /** Keeps results for reading offline. Home's are never pushed out by typed searches. */
    resultsLoaded(state, { payload: { pages, ...result } }) {
      const latest = { ...result, pages: pages.slice(0, SAVED_PAGES) };
      state.saved = uniqBy([latest, ...state.saved], 'key').filter(
        ({ pinned }, index) => pinned || index < SAVED_RESULTS,
      );
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { searched, recentCleared, resultsLoaded } = searchHistorySlice.actions;
