import { ApiError } from '../core/apiError.js';
import { deleteNotifications, notifyUser } from '../notifications/index.js';
import { emitOfferChanges } from './offers.js';
import { emitRequestChange } from './reach.js';
import { IS_LIVE, IS_OPEN, lockOwnOpenRequest } from './states.js';
import { FEED_NOTIFICATION_KINDS } from './unread.js';

async function declineLiveOffers(ctx, requestId) {
  const declined = await ctx.db.rows(
    `UPDATE offers SET status = 'declined' FROM businesses
     WHERE request_id = $1 AND businesses.id = business_id AND ${IS_LIVE}
     RETURNING business_id, owner_id, title`,
    [requestId],
  );
  for (const { businessId, ownerId, title } of declined) {
    await notifyUser(ctx, {
      userId: ownerId,
      kind: 'offer_declined',
      role: 'owner',
      businessId,
      subjectId: requestId,
      values: { title },
    });
  }
}

/** Sets the final `status` of a locked, open request, and declines its live offers. */
export async function endRequest(ctx, request, status) {
  const { db } = ctx;
  await db.rows('UPDATE requests SET status = $2 WHERE id = $1', [request.id, status]);
  await declineLiveOffers(ctx, request.id);
  await db.rows('DELETE FROM request_matches WHERE request_id = $1', [request.id]);
  await deleteNotifications(ctx, { subjectIds: [request.id], kinds: FEED_NOTIFICATION_KINDS });
  await emitRequestChange(ctx, request);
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

/** Reads already treat these as expired. Storing it removes them from the feeds' partial indexes. */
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

/**
 * Ends an accepted offer whose order was cancelled by its `buyer` or `owner`, and makes the request
 * reopenable.
 */
export async function releaseAcceptedOffer(ctx, offerId, { cancelledBy }) {
  await ctx.db.rows(
    `UPDATE requests SET order_cancelled_by = $2 FROM offers
     WHERE offers.id = $1 AND requests.id = request_id`,
    [offerId, cancelledBy],
  );
  await ctx.db.rows(`UPDATE offers SET status = $2, end_reason = 'order_cancelled' WHERE id = $1`, [
    offerId,
    cancelledBy === 'buyer' ? 'declined' : 'withdrawn',
  ]);
  await emitOfferChanges(ctx, { offerIds: [offerId] });
}
