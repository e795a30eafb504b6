import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { PREFETCH_TTL_SECONDS, useSearchInfiniteQuery } from '../services/searchApi';
import { getSearchKey, searchCacheSlice } from '../store/offlineCacheSlices';
import { itemsOf } from '../utils/pages';
import { useOfflineCache } from './useOfflineCache';
import { usePosition } from './usePosition';

const SAVED_PAGE_COUNT = 3;
const MIN_SCROLLABLE_ROW_COUNT = 12;
// Lets the rows that have just arrived be painted before the next request re-renders the list.
const RELATED_FETCH_DELAY_MS = 50;
const NO_POSITION = { origin: null, status: 'locating' };

// These are equal just before and after a request starts, so the list doesn't render again for it.
const selectListState = (result) => ({
  data: result.data,
  currentData: result.currentData,
  error: result.error,
  fulfilledTimeStamp: result.fulfilledTimeStamp,
  isFetching: result.isFetching || result.isUninitialized,
  hasNextPage: result.hasNextPage,
  isFetchNextPageError: result.isFetchNextPageError,
});

/** Loads the next related level while the list may be too short to scroll and report its end. */
function useRelatedAutoFetch({ currentData, hasNextPage, isFetching, error, fetchNextPage }) {
  const shouldFetch =
    hasNextPage &&
    !isFetching &&
    !error &&
    !currentData.pages.at(-1).nextCursor &&
    itemsOf(currentData).length < MIN_SCROLLABLE_ROW_COUNT;
  const pageCount = currentData?.pages.length;
  useEffect(() => {
    if (!shouldFetch) return undefined;
    const timer = setTimeout(() => fetchNextPage(), RELATED_FETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldFetch, pageCount, fetchNextPage]);
}

/**
 * A paged search from the buyer's position. Besides the fields of `selectListState`, it returns:
 *
 * - `position`: what this list is measured from. New `params` take the current position.
 * - `saved`: while the API is unreachable, the cached `{pages, at, origin}` of the same search.
 * - `listKey`: changes with the params or the origin, but not on a refetch.
 * - `latestData`: `currentData`, or the previous search's while this one loads.
 *
 * Results are cached only if `isCacheable`, and a `pinned` search is never evicted. With
 * `skip`, the search waits as it does for a position.
 */
export function useSearch(params, { pinned, isCacheable = true, skip = false } = {}) {
  const key = skip ? null : getSearchKey(params);
  const heldPosition = usePosition(key);
  const position = skip ? NO_POSITION : heldPosition;
  const { origin } = position;
  const query = useSearchInfiniteQuery(origin ? { ...params, ...origin } : skipToken, {
    refetchOnMountOrArgChange: PREFETCH_TTL_SECONDS,
    selectFromResult: origin ? selectListState : undefined,
  });
  const { currentData: liveData, fulfilledTimeStamp: at } = query;
  useRelatedAutoFetch(query);

  const data = useMemo(
    () =>
      isCacheable && liveData
        ? { origin, at, pages: liveData.pages.slice(0, SAVED_PAGE_COUNT) }
        : undefined,
    [isCacheable, origin, at, liveData],
  );
  const saved = useOfflineCache(searchCacheSlice, { query, key, data, pinned });

  const currentData = liveData ?? saved;
  const latestData = currentData ?? (query.isFetching ? query.data : undefined);
  const listKey = `${key} ${origin?.lat} ${origin?.lng}`;
  return { ...query, listKey, position, saved, currentData, latestData };
}
