import { metresBetween } from '@askaround/common/distance';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../services/api';
import { MOVED_M } from '../store/positionSlice';
import { useNearestTown } from './useTowns';

const MAX_TOWN_DISTANCE_M = 30_000;
const IDLE_DELAY_MS = 500;

const hasPendingQuery = (state) =>
  Object.values(state[api.reducerPath].queries).some(({ status }) => status === 'pending');

/** Becomes true once no query has been pending for `IDLE_DELAY_MS` while `isEnabled`. */
function useNetworkIdle(isEnabled) {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  const isIdle = useSelector((state) => isEnabled && !hasBeenIdle && !hasPendingQuery(state));
  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(() => setHasBeenIdle(true), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle]);
  return hasBeenIdle;
}

/** The position state's `namedPlace`, if it is close enough to name `point`. */
export function findCachedPlace({ namedPlace }, point) {
  const isClose = namedPlace && point && metresBetween(namedPlace.point, point) <= MOVED_M;
  return isClose ? namedPlace : undefined;
}

/**
 * The name of the town or district at `point`: null if none is within 30 km, and undefined without
 * a point or while loading. The town list is large, so it loads only after the screen's own data.
 */
export function usePlaceName(point) {
  const cached = useSelector(({ position }) => findCachedPlace(position, point));
  const uncachedPoint = cached ? null : point;
  const shouldLoad = useNetworkIdle(Boolean(uncachedPoint));
  const town = useNearestTown(uncachedPoint, { shouldLoad });

  if (!town) return cached?.name;
  return town.distanceM <= MAX_TOWN_DISTANCE_M ? town.name : null;
}
