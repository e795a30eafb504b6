import { EARTH_RADIUS_M } from '@askaround/common/distance';
import sql from 'sql-template-tag';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** The search's origin as a point. The subquery makes PostgreSQL compute it once. */
const buildOrigin = ({ lat, lng }) => sql`(SELECT point_at(${lat}, ${lng}))`;

/** The distance from the origin to a row of `branches`, in whole metres. */
export const buildDistance = (origin) =>
  sql`metres_between(branches.point, ${buildOrigin(origin)})`;

/** Bounds that hold every point within `metres`, with a metre to spare for rounding. */
function getBounds({ lat, lng }, metres) {
  const latSpan = ((metres + 1) / EARTH_RADIUS_M) * DEGREES_PER_RADIAN;
  const highestLat = Math.min(Math.abs(lat) + latSpan, 90);
  const lngSpan = latSpan / Math.cos(highestLat / DEGREES_PER_RADIAN);
  // Across the date line or a pole, they span every longitude.
  const wrapsAround = Math.abs(lng) + lngSpan >= 180;
  const [west, east] = wrapsAround ? [-180, 180] : [lng - lngSpan, lng + lngSpan];
  return { south: lat - latSpan, north: lat + latSpan, west, east };
}

/** The condition that a branch is within those bounds, for the GiST indexes of all branches. */
export function buildBoxCondition(origin, metres) {
  const { south, north, west, east } = getBounds(origin, metres);
  return sql`lng_lat <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
}

/** The same condition, for the B-tree index of each business's branches. */
export function buildRangeCondition(origin, metres) {
  const { south, north, west, east } = getBounds(origin, metres);
  return sql`lat BETWEEN ${south} AND ${north} AND lng BETWEEN ${west} AND ${east}`;
}
