import { EARTH_RADIUS_M } from '@askaround/common/distance';
import { blockedSql } from '../accounts/blocks.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { sellersWithin } from '../search/sellers.js';

const BLUR_M = 500;

/** All that a business learns of where a buyer is. */
export const blurred = (metres) =>
  metres === null ? null : Math.max(1, Math.ceil(metres / BLUR_M)) * BLUR_M;

/** SQL that is true when an owner and a buyer, given as SQL, may deal with each other. */
export const mayDeal = (ownerId, buyerId) =>
  `(${ownerId} <> ${buyerId} AND NOT ${blockedSql(ownerId, buyerId)})`;

// With a metre to spare, since distances are rounded.
const STRIP = `degrees((to_beat.metres + 1) / ${EARTH_RADIUS_M}::float8)`;

const branchesBetween = (businessId, lowest, highest) => `
  SELECT point FROM branches
  WHERE business_id = ${businessId} AND lat BETWEEN ${lowest} AND ${highest}
    AND lng BETWEEN west AND east
  ORDER BY lat`;

/**
 * A lateral join that gives each row of `requests` a `nearest.distance_m` to one business, or null
 * when no branch is in its radius. A few branches at about the request's latitude set a distance
 * to beat, which leaves only a thin strip of a large chain to measure.
 */
export const nearestOf = (businessId) => `LATERAL (
  SELECT min(metres_between(point, origin)) AS distance_m
  FROM point_at(requests.lat, requests.lng) AS origin, LATERAL (
    SELECT least(min(metres_between(point, origin)), radius_km * 1000) AS metres
    FROM (${branchesBetween(businessId, 'requests.lat', 'north')} LIMIT 24) sample
  ) to_beat, LATERAL (
    ${branchesBetween(businessId, `requests.lat - ${STRIP}`, `requests.lat + ${STRIP}`)}
  ) strip
  WHERE metres_between(point, origin) <= to_beat.metres
) nearest`;

/** Every business whose feed holds this request, nearest first: `{id, ownerId, distanceM}`. */
export async function businessesInReach(db, { lat, lng, radiusKm, category, buyerId }) {
  const sellers = await sellersWithin(db, { lat, lng, radiusKm, category });
  const owned = await db.rows(
    `SELECT id, owner_id FROM businesses WHERE id = ANY ($1) AND ${mayDeal('owner_id', '$2')}`,
    [sellers.map(({ businessId }) => businessId), buyerId],
  );
  const ownerOf = new Map(owned.map(({ id, ownerId }) => [id, ownerId]));
  return sellers
    .map(({ businessId: id, metres }) => ({ id, ownerId: ownerOf.get(id), distanceM: metres }))
    .filter(({ ownerId }) => ownerId);
}

/** Tells the buyer's devices, and every feed that holds the request, to read it again. */
export async function announceChange(ctx, request) {
  const businesses = await businessesInReach(ctx.db, request);
  const ownerIds = businesses.map(({ ownerId }) => ownerId);
  emitCacheInvalidation(ctx, [request.buyerId], 'Request');
  emitCacheInvalidation(ctx, ownerIds, 'Demand');
}
