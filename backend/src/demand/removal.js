import { emitCacheInvalidation } from '../core/sockets.js';
import { deleteNotifications } from '../notifications/index.js';
import { emitOfferChanges } from './offers.js';
import { emitRequestChange } from './reach.js';
import { endRequest } from './settle.js';
import { IS_OPEN, readLockedRequest } from './states.js';

const listRequestsOf = (db, buyerId) =>
  db.rows(
    `SELECT id, buyer_id, category, lat, lng, radius_km, ${IS_OPEN} AS is_open FROM requests
     WHERE buyer_id = $1 ORDER BY id`,
    [buyerId],
  );

/** Cancels a request if it is open, and hides it from every business. It can't be reopened. */
export async function cancelRequestByStaff(ctx, requestId) {
  const request = await readLockedRequest(ctx.db, requestId);
  if (!request) return;
  await ctx.db.rows('UPDATE requests SET removed_by_staff = true WHERE id = $1', [requestId]);
  if (request.isOpen) await endRequest(ctx, request, 'cancelled');
  else emitCacheInvalidation(ctx, [request.buyerId], 'Request');
}

export async function cancelOpenRequestsOf(ctx, buyerId) {
  const requests = await listRequestsOf(ctx.db, buyerId);
  for (const { id } of requests.filter(({ isOpen }) => isOpen)) {
    const request = await readLockedRequest(ctx.db, id);
    if (request?.isOpen) await endRequest(ctx, request, 'cancelled');
  }
}

async function emitChangesToOffersWhere(ctx, condition, value) {
  const { offerIds } = await ctx.db.row(
    `SELECT ARRAY(SELECT id FROM offers WHERE ${condition}) AS offer_ids`,
    [value],
  );
  await emitOfferChanges(ctx, { offerIds });
}

/** Foreign keys delete a business's offers. This removes them from buyers' loaded screens. */
export const eraseBusiness = (ctx, businessId) =>
  emitChangesToOffersWhere(ctx, 'business_id = $1', businessId);

/** Foreign keys delete the caller's requests and offers. This removes other users' traces of them. */
export async function erase(ctx) {
  const requests = await listRequestsOf(ctx.db, ctx.user.id);
  const requestIds = requests.map(({ id }) => id);
  await deleteNotifications(ctx, { subjectIds: requestIds });
  for (const request of requests) {
    if (request.isOpen) await emitRequestChange(ctx, request);
  }
  await emitChangesToOffersWhere(ctx, 'request_id = ANY ($1)', requestIds);
  await emitChangesToOffersWhere(
    ctx,
    'business_id IN (SELECT id FROM businesses WHERE owner_id = $1)',
    ctx.user.id,
  );
}
