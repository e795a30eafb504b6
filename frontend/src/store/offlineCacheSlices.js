import { createSlice } from '@reduxjs/toolkit';
import findLastIndex from 'lodash/findLastIndex';
import sumBy from 'lodash/sumBy';
import { signedOut } from './sessionSlice';

export const MAX_UNPINNED_ENTRIES = 10;
// A slice is one AsyncStorage row, which Android cannot read above 2 MB. A character is 1–3 bytes.
export const MAX_JSON_LENGTH = 600_000;

const isUnpinned = (entry) => !entry.pinned;

const exceedsLimits = (entries) =>
  entries.filter(isUnpinned).length > MAX_UNPINNED_ENTRIES ||
  sumBy(entries, 'jsonLength') > MAX_JSON_LENGTH;

const omitEntry = (entries, key) => entries.filter((entry) => entry.key !== key);

/**
 * A persisted cache of `{key, data, pinned}` entries, most recently saved first. The oldest
 * unpinned entries are evicted past the limits, and sign-out clears it.
 */
const createOfflineCacheSlice = (name) =>
  createSlice({
    name,
    initialState: [],
    reducers: {
      entrySaved(state, { payload: entry }) {
        const jsonLength = JSON.stringify(entry).length;
        const entries = [{ ...entry, jsonLength }, ...omitEntry(state, entry.key)];
        while (exceedsLimits(entries) && entries.some(isUnpinned)) {
          entries.splice(findLastIndex(entries, isUnpinned), 1);
        }
        return entries;
      },
      entryRemoved: (state, { payload: key }) => omitEntry(state, key),
    },
    selectors: { selectData: (entries, key) => entries.find((entry) => entry.key === key)?.data },
    extraReducers: (builder) => builder.addCase(signedOut, () => []),
  });

export const getSearchKey = (params) => JSON.stringify(params, Object.keys(params).sort());

export const searchCacheSlice = createOfflineCacheSlice('searchCache');
export const chatCacheSlice = createOfflineCacheSlice('chatCache');
