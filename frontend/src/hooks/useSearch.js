import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSearchInfiniteQuery } from '../services/searchApi';
import { resultsLoaded } from '../store/searchHistorySlice';
import { useOnline } from './useOnline';
import { usePosition } from './usePosition';

/**
 * A paged search from the buyer's position. When the API can't be reached, the last results of the
 * same search stand in, and `saved` says when and where they were loaded.
 */
export function useSearch(params, { pinned = false } = {}) {
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const { origin } = usePosition();
  const query = useSearchInfiniteQuery(origin ? { ...params, ...origin } : skipToken);
  const { currentData, fulfilledTimeStamp: at, error } = query;

  const key = JSON.stringify(params, Object.keys(params).sort());
  const isCutOff = !isOnline || Boolean(error?.canRetry && !query.isFetchNextPageError);
  const saved = useSelector(({ searchHistory }) =>
    isCutOff ? searchHistory.saved.find((result) => result.key === key) : undefined,
  );

  useEffect(() => {
    if (currentData) dispatch(resultsLoaded({ key, pinned, origin, at, pages: currentData.pages }));
  }, [dispatch, key, pinned, origin, at, currentData]);

  return { ...query, origin, saved, currentData: currentData ?? saved };
}
