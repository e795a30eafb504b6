import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSearchInfiniteQuery } from '../services/searchApi';
import { searchCacheSlice } from '../store/offlineCacheSlices';
import { useOfflineCache } from './useOfflineCache';
import { usePosition } from './usePosition';

const SAVED_PAGE_COUNT = 3;

/**
 * A paged search from the buyer's position. When the API is unreachable, it returns the last results
 * of the same search, and `saved` holds their time and origin. A `pinned` search is never evicted.
 */
export function useSearch(params, { pinned } = {}) {
  const { origin } = usePosition();
  const query = useSearchInfiniteQuery(origin ? { ...params, ...origin } : skipToken);
  const { currentData, fulfilledTimeStamp: at } = query;

  const key = JSON.stringify(params, Object.keys(params).sort());
  const data = useMemo(
    () => currentData && { origin, at, pages: currentData.pages.slice(0, SAVED_PAGE_COUNT) },
    [origin, at, currentData],
  );
  const saved = useOfflineCache(searchCacheSlice, { query, key, data, pinned });

  return { ...query, origin, saved, currentData: currentData ?? saved };
}
