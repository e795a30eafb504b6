import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { deleteNotifications } from '../notifications/index.js';
import { announceChange } from './reach.js';
import { IS_LIVE, IS_OPEN, lockOwnOpenRequest } from './states.js';
import { FEED_NOTIFICATION_KINDS } from './unread.js';

/** Gives a locked, open request its last status and declines the offers that still stand. */
export async function endRequest(ctx, request, status) {
  const { db } = ctx;
  await db.rows('UPDATE requests SET status = $2 WHERE id = $1', [request.id, status]);
  await db.rows(`UPDATE offers SET status = 'declined' WHERE request_id = $1 AND ${IS_LIVE}`, [
    request.id,
  ]);
  await db.rows('DELETE FROM request_matches WHERE request_id = $1', [request.id]);
  await deleteNotifications(ctx, { subjectIds: [request.id], kinds: FEED_NOTIFICATION_KINDS });
  await announceChange(ctx, request);
}

/** Accepts an offer on the caller's request, and returns `{offer, request}` for an order to copy. */
export async function acceptOffer(ctx, offerId) {
  const { db } = ctx;
  const found = await db.row('SELECT request_id FROM offers WHERE id = $1', [offerId]);
  const request = await lockOwnOpenRequest(ctx, found?.requestId);
  const offer = await db.row(
    `UPDATE offers SET status = 'accepted' FROM businesses
     WHERE offers.id = $1 AND businesses.id = business_id AND ${IS_LIVE}
     RETURNING offers.id, business_id, owner_id, verification, branch_id, product_id, title, note,
               price, currency, term_months, total_repayable`,
    [offerId],
  );
  if (!offer) throw new ApiError('offer_not_live');
  if (request.category === 'cash' && offer.verification !== 'verified') {
    throw new ApiError('unverified_lender');
  }
  await endRequest(ctx, request, 'matched');
  return { offer, request };
}

/** Reads already treat these as expired. Storing it takes them out of the indexes that feeds walk. */
export const retireExpiredRequests = (db) =>
  db.rows(
    `WITH retired AS (
       UPDATE requests SET status = 'expired' WHERE id IN (
         SELECT id FROM requests WHERE status = 'open' AND NOT ${IS_OPEN}
         LIMIT 1000 FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING id
     )
     DELETE FROM request_matches USING retired WHERE request_id = retired.id`,
  );

/** Records on its request that an accepted offer's order was cancelled, by `buyer` or `owner`. */
export async function releaseAcceptedOffer(ctx, offerId, { cancelledBy }) {
  const request = await ctx.db.row(
    `UPDATE requests SET order_cancelled_by = $2 FROM offers
     WHERE offers.id = $1 AND requests.id = request_id RETURNING buyer_id`,
    [offerId, cancelledBy],
  );
  emitCacheInvalidation(ctx, [request?.buyerId], 'Request');
}
