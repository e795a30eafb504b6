import { EARTH_RADIUS_M } from '@askaround/common/distance';
import sql from 'sql-template-tag';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** The search's origin as a point. The subquery makes PostgreSQL compute it once. */
export const buildOrigin = ({ lat, lng }) => sql`(SELECT point_at(${lat}, ${lng}))`;

/** The distance from the origin to a row of `branches`, in whole metres. */
export const buildDistance = (origin) =>
  sql`metres_between(branches.point, ${buildOrigin(origin)})`;

// Both conditions hold for every branch within `metres`, with a metre to spare for rounding.

/** For the GiST indexes of all branches: the branch is in a cube around the origin. */
export const buildCubeCondition = (origin, metres) =>
  sql`branches.point <@ cube_enlarge(${buildOrigin(origin)}, ${metres + 1}, 3)`;

/** For the index of one business's branches: the branch is in a range of `lat` and `lng`. */
export function buildBoundsCondition({ lat, lng }, metres) {
  const latSpan = ((metres + 1) / EARTH_RADIUS_M) * DEGREES_PER_RADIAN;
  const highestLat = Math.min(Math.abs(lat) + latSpan, 90);
  const lngSpan = latSpan / Math.cos(highestLat / DEGREES_PER_RADIAN);
  const wrapsAround = Math.abs(lng) + lngSpan >= 180;
  const [west, east] = wrapsAround ? [-180, 180] : [lng - lngSpan, lng + lngSpan];
  return sql`lat BETWEEN ${lat - latSpan} AND ${lat + latSpan} AND lng BETWEEN ${west} AND ${east}`;
}
