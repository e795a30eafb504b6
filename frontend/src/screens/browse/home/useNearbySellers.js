import { metresBetween } from '@askaround/common/distance';
import { SEARCH_DEFAULTS } from '@askaround/common/searchConstants';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { getSearchKey, useSearch } from '../../../hooks/useSearch';
import { searchCacheSlice } from '../../../store/offlineCacheSlices';
import { MOVED_M } from '../../../store/positionSlice';

export const NEARBY_SELLERS = { type: 'businesses', radiusKm: SEARCH_DEFAULTS.radiusKm, limit: 8 };

const CACHE_KEY = getSearchKey(NEARBY_SELLERS);
const MAX_AGE_MS = 60_000;

const selectSavedSellers = (state) => searchCacheSlice.selectors.selectData(state, CACHE_KEY);

/** `saved`, if it was measured from within `maxMetres` of `origin`. */
const keepIfNear = (saved, origin, maxMetres) =>
  saved && origin && metresBetween(saved.origin, origin) <= maxMetres ? saved : undefined;

/**
 * `useSearch` for Home. While the first reply loads, `placeholder` and `currentData` hold the sellers
 * last saved for the same spot. Offline, `saved` ones are used only if still within the radius.
 */
export function useNearbySellers() {
  const navigation = useNavigation();
  const query = useSearch(NEARBY_SELLERS, { pinned: true });
  const { origin } = query.position;
  const liveData = query.currentData === query.saved ? undefined : query.currentData;
  const saved = keepIfNear(query.saved, origin, NEARBY_SELLERS.radiusKm * 1000);
  const isLoading = !liveData && !saved && !query.error;
  const placeholder = useSelector((state) =>
    isLoading ? keepIfNear(selectSavedSellers(state), origin, MOVED_M) : undefined,
  );

  // Home stays mounted for as long as the app runs.
  const refetchIfStale = useEffectEvent(() => {
    if (query.error || Date.now() - query.fulfilledTimeStamp > MAX_AGE_MS) query.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => refetchIfStale()), [navigation]);

  const currentData = liveData ?? saved ?? placeholder;
  return { ...query, saved, placeholder, currentData, hasNextPage: false };
}
