import { EARTH_RADIUS_M } from '@askaround/common/distance';

/** SQL for the whole metres from a point to a row of `branches`, as `metresBetween` gives them. */
export const metresToBranch = (lat, lng) => `floor(0.5 + 2 * ${EARTH_RADIUS_M}::float8 * asin(sqrt(
  float8smaller(1, sin(radians(branches.lat - ${lat}) / 2) ^ 2 + cos(radians(${lat}))
    * cos(radians(branches.lat)) * sin(radians(branches.lng - ${lng}) / 2) ^ 2))))::integer`;

export async function nearestBranch(db, { businessId, productId, branchId, lat, lng }) {
  return db.row(
    `SELECT id, business_id, name, lat, lng, address, hours,
            ${metresToBranch('$4', '$5')} AS distance_m
     FROM branches
     WHERE business_id = $1 AND is_sold_at((SELECT sold_at FROM products WHERE id = $2), slot)
     ORDER BY id = $3 DESC, distance_m, slot LIMIT 1`,
    [businessId, productId, branchId, lat, lng],
  );
}
