import { EARTH_RADIUS_M } from '@askaround/common/distance';
import { blockedSql } from '../accounts/blocks.js';
import { TAKES_ORDERS } from '../catalogue/visibility.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { findSellersInRange } from '../search/index.js';

const DISTANCE_STEP_M = 500;

/** A distance to a request's cell as a business sees it, with no more precision than the cell. */
export const roundDistanceUp = (metres) =>
  metres === null ? null : Math.max(1, Math.ceil(metres / DISTANCE_STEP_M)) * DISTANCE_STEP_M;

/** SQL that is true when an owner and a buyer, given as SQL, may deal with each other. */
export const canDealSql = (ownerId, buyerId) =>
  `(${ownerId} <> ${buyerId} AND NOT ${blockedSql(ownerId, buyerId)})`;

// One extra metre covers the rounding of distances.
const STRIP_DEGREES = `degrees((upper_bound.metres + 1) / ${EARTH_RADIUS_M}::float8)`;

const selectBranchesBetween = (businessId, minLat, maxLat) => `
  SELECT point FROM branches
  WHERE business_id = ${businessId} AND lat BETWEEN ${minLat} AND ${maxLat}
    AND lng BETWEEN west AND east AND ${TAKES_ORDERS}
  ORDER BY lat`;

/**
 * A lateral join that gives each row of `requests` a `nearest.distance_m` to one business, or null
 * when no branch in its radius takes orders. A sample of branches near the request's latitude gives
 * an upper bound, so only a narrow latitude strip of a large chain is measured.
 */
export const joinNearestBranch = (businessId) => `LATERAL (
  SELECT min(metres_between(point, origin)) AS distance_m
  FROM point_at(requests.lat, requests.lng) AS origin, LATERAL (
    SELECT least(min(metres_between(point, origin)), radius_km * 1000) AS metres
    FROM (${selectBranchesBetween(businessId, 'requests.lat', 'north')} LIMIT 24) sample
  ) upper_bound, LATERAL (
    ${selectBranchesBetween(businessId, `requests.lat - ${STRIP_DEGREES}`, `requests.lat + ${STRIP_DEGREES}`)}
  ) strip
  WHERE metres_between(point, origin) <= upper_bound.metres
) nearest`;

/** The centre of the grid cell that contains a position. */
export const findCellCentre = (db, { lat, lng }) =>
  db.row('SELECT get_cell_latitude($1) AS lat, get_cell_longitude($1, $2) AS lng', [lat, lng]);

/**
 * Every business whose feed holds a request, nearest first: `{id, ownerId, distanceM}`. `lat` and
 * `lng` must be the centre of the request's cell.
 */
export async function findBusinessesInReach(db, { lat, lng, radiusKm, category, buyerId }) {
  const sellers = await findSellersInRange(db, { lat, lng, radiusKm, category });
  const blocks = await db.rows(
    'SELECT blocker_id, blocked_id FROM blocks WHERE $1 IN (blocker_id, blocked_id)',
    [buyerId],
  );
  const excludedOwnerIds = new Set([buyerId, ...blocks.flatMap(Object.values)]);
  return sellers
    .filter(({ ownerId }) => !excludedOwnerIds.has(ownerId))
    .map(({ businessId, ownerId, metres }) => ({ id: businessId, ownerId, distanceM: metres }));
}

/** How many businesses a request of the caller's, from this position, reaches. */
export async function countBusinessesInReach({ db, user }, { lat, lng, radiusKm, category }) {
  const centre = await findCellCentre(db, { lat, lng });
  const area = { ...centre, radiusKm, category, buyerId: user.id };
  return (await findBusinessesInReach(db, area)).length;
}

/** Invalidates a request for its buyer and every feed that holds it. Returns those businesses. */
export async function emitRequestChange(ctx, request) {
  const businesses = await findBusinessesInReach(ctx.db, request);
  const ownerIds = businesses.map(({ ownerId }) => ownerId);
  emitCacheInvalidation(ctx, [request.buyerId], 'Request');
  emitCacheInvalidation(ctx, ownerIds, 'Demand');
  return businesses;
}
