import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useSearch } from '../../../hooks/useSearch';
import { keepIfNear, NEARBY_SELLERS, selectPlaceholderSellers } from '../../../store/nearbySellers';

const MAX_AGE_MS = 60_000;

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
    isLoading ? selectPlaceholderSellers(state, origin) : undefined,
  );

  // Home stays mounted for as long as the app runs.
  const refetchIfStale = useEffectEvent(() => {
    if (query.error || Date.now() - query.fulfilledTimeStamp > MAX_AGE_MS) query.refetch();
  });
  useEffect(() => navigation.addListener('focus', () => refetchIfStale()), [navigation]);

  const currentData = liveData ?? saved ?? placeholder;
  return { ...query, saved, placeholder, currentData, hasNextPage: false };
}
