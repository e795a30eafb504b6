import { EARTH_RADIUS_M } from '@askaround/common/distance';
import { blockedSql } from '../accounts/blocks.js';
import { metresToBranch } from '../catalogue/nearest.js';
import { announce } from '../core/sockets.js';
import { sellersWithin } from '../search/sellers.js';

const BLUR_M = 500;

/** All that a business learns of where a buyer is. */
export const blurred = (metres) => Math.max(1, Math.ceil(metres / BLUR_M)) * BLUR_M;

export const METRES_TO_BRANCH = metresToBranch('requests.lat', 'requests.lng');

/** SQL that is true when an owner and a buyer, given as SQL, may deal with each other. */
export const mayDeal = (ownerId, buyerId) =>
  `(${ownerId} <> ${buyerId} AND NOT ${blockedSql(ownerId, buyerId)})`;

// With a metre to spare, since distances are rounded.
const STRIP = `degrees((to_beat.metres + 1) / ${EARTH_RADIUS_M}::float8)`;

/**
 * A lateral join that gives each row of `requests` a `nearest.distance_m` to one business, or null
 * when no branch is in its radius. A few branches at about the request's latitude set a distance
 * to beat, which leaves only a thin strip of a large chain to measure.
 */
export const nearestOf = (businessId) => `LATERAL (
  SELECT min(${METRES_TO_BRANCH}) AS distance_m
  FROM (
    SELECT least(min(${METRES_TO_BRANCH}), radius_km * 1000) AS metres
    FROM (
      SELECT lat, lng FROM branches
      WHERE branches.business_id = ${businessId}
        AND branches.lat BETWEEN requests.lat AND north AND branches.lng BETWEEN west AND east
      ORDER BY lat LIMIT 24
    ) branches
  ) to_beat, LATERAL (
    SELECT lat, lng FROM branches
    WHERE branches.business_id = ${businessId} AND branches.lng BETWEEN west AND east
      AND branches.lat BETWEEN requests.lat - ${STRIP} AND requests.lat + ${STRIP}
    ORDER BY lat
  ) branches
  WHERE ${METRES_TO_BRANCH} <= to_beat.metres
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
  announce(ctx, [request.buyerId], 'stale', { tags: ['Request'] });
  announce(ctx, ownerIds, 'stale', { tags: ['Demand'] });
}
