import { z } from 'zod';
import { readCursor, toPage } from '../core/paging.js';
import { listRequestOffers } from './offerRows.js';
import { findBusinessesInReach } from './reach.js';
import { IS_LIVE, IS_OPEN, REQUEST_COLUMNS } from './states.js';

const LIVE_OFFERS = `offers WHERE request_id = requests.id AND ${IS_LIVE}`;

const BUYER_COLUMNS = `${REQUEST_COLUMNS}, buyer_id, buyer_lat AS lat, buyer_lng AS lng, radius_km,
  order_cancelled_by, removed_by_staff,
  (SELECT name FROM businesses WHERE id = directed_business_id) AS directed_business_name,
  (SELECT count(*) FROM ${LIVE_OFFERS}) AS offer_count,
  (SELECT min(valid_until) FROM ${LIVE_OFFERS}) AS offer_count_valid_until`;

/**
 * One of the caller's requests with its offers, or undefined. An open one has a `reachCount`, which
 * is queried unless the caller passes `knownReachCount`.
 */
export async function readOwnRequest(ctx, requestId, knownReachCount) {
  const row = await ctx.db.row(
    `SELECT ${BUYER_COLUMNS}, json_build_object('lat', lat, 'lng', lng) AS cell_centre
     FROM requests WHERE id = $1 AND buyer_id = $2`,
    [requestId, ctx.user.id],
  );
  if (!row) return undefined;
  const { cellCentre, ...request } = row;
  const offers = await listRequestOffers(ctx, requestId);
  if (request.status !== 'open') return { ...request, offers, reachCount: null };
  const reachCount =
    knownReachCount ?? (await findBusinessesInReach(ctx.db, { ...request, ...cellCentre })).length;
  return { ...request, offers, reachCount };
}

/** Open requests first, and the newest first within each part. */
export async function listOwnRequests({ db, user }, { limit, cursor }) {
  const [wasOpen, lastSeq] = readCursor(cursor, z.tuple([z.boolean(), z.int()])) ?? [];
  const rows = await db.rows(
    `SELECT ${BUYER_COLUMNS}, seq, ${IS_OPEN} AS is_open FROM requests
     WHERE buyer_id = $1 AND ($2::boolean IS NULL OR (${IS_OPEN}, seq) < ($2, $3))
     ORDER BY is_open DESC, seq DESC LIMIT $4`,
    [user.id, wasOpen, lastSeq, limit + 1],
  );
  return toPage(
    rows,
    limit,
    ({ isOpen, seq }) => [isOpen, seq],
    ({ isOpen, seq, ...request }) => request,
  );
}
