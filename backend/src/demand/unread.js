import { requireOwner } from '../catalogue/owners.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { mayDeal } from './reach.js';
import { IS_OPEN } from './states.js';

export async function countUnread(ctx, businessId) {
  await requireOwner(ctx, businessId);
  return ctx.db.row(
    `SELECT count(*) AS unread FROM request_matches JOIN requests ON requests.id = request_id
     WHERE business_id = $1 AND unread AND ${IS_OPEN} AND ${mayDeal('$2', 'buyer_id')}`,
    [businessId, ctx.user.id],
  );
}

export async function markRead(ctx, businessId) {
  await requireOwner(ctx, businessId);
  await ctx.db.rows('UPDATE request_matches SET unread = false WHERE business_id = $1 AND unread', [
    businessId,
  ]);
  emitCacheInvalidation(ctx, [ctx.user.id], 'Demand');
  return { unread: 0 };
}
