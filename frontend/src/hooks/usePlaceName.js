import { metresBetween } from '@askaround/common/distance';
import { useSelector } from 'react-redux';
import { MOVED_M } from '../store/positionSlice';
import { useNetworkIdle } from './useNetworkIdle';
import { useNearestTown } from './useTowns';

const MAX_TOWN_DISTANCE_M = 30_000;
const IDLE_DELAY_MS = 500;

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
  const shouldLoad = useNetworkIdle(Boolean(uncachedPoint), IDLE_DELAY_MS);
  const town = useNearestTown(uncachedPoint, { shouldLoad });

  if (!town) return cached?.name;
  return town.distanceM <= MAX_TOWN_DISTANCE_M ? town.name : null;
}
