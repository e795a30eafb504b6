import { LIMITS } from '@askaround/common/limits';
import { ApiError } from '../core/apiError.js';
import { releaseAcceptedOffer } from '../demand/settle.js';
import { lockOpenOrder, lockOrder } from './access.js';
import { getCurrentLeg, getHolderIds, listLegs } from './legs.js';
import { invalidateOrders, notifyOrderParties } from './notify.js';
import { readOrder } from './reading.js';
import { returnStock } from './stock.js';

/** Cancels a locked, open order on behalf of the caller, who is its buyer or owner. */
async function applyCancellation(ctx, order, restock) {
  const { db } = ctx;
  const cancelledBy = order.role;
  await db.rows(
    `UPDATE orders SET status = 'cancelled', cancelled_by = $2, cancelled_at = now() WHERE id = $1`,
    [order.id, cancelledBy],
  );
  // Locks the request before the product, in the same order as accepting an offer does.
  if (order.offerId) await releaseAcceptedOffer(ctx, order.offerId, { cancelledBy });
  if (order.tookStock) await returnStock(db, order, restock);

  const legs = await listLegs(db, order.id);
  const recipientIds = [order.buyerId, order.ownerId, getCurrentLeg(legs).fromUserId];
  await notifyOrderParties(ctx, 'order_cancelled', order, recipientIds);
  invalidateOrders(ctx, getHolderIds(legs), 'Product');
}

/** Only the owner's `restock` counts; see `returnStock`. */
export async function cancelOrder(ctx, orderId, { restock }) {
  const order = await lockOpenOrder(ctx, orderId);
  if (order.role === 'courier') throw new ApiError('forbidden');
  if (order.role === 'buyer' && order.status === 'in_transit' && !order.isHandoffOverdue) {
    throw new ApiError('order_in_transit', { hours: LIMITS.handoffTimeoutHours });
  }
  await applyCancellation(ctx, order, order.role === 'owner' ? restock : undefined);
  return readOrder(ctx, orderId);
}

/** Cancels the open orders that match `condition`, an SQL expression in which $1 is the caller. */
async function cancelOrdersWhere(ctx, condition, ...values) {
  const orders = await ctx.db.rows(
    `SELECT orders.id FROM orders JOIN businesses ON businesses.id = business_id
     WHERE is_open AND ${condition} ORDER BY orders.id FOR NO KEY UPDATE OF orders`,
    [ctx.user.id, ...values],
  );
  for (const { id } of orders) await applyCancellation(ctx, await lockOrder(ctx, id));
}

/** Cancels the orders that `buyerId` has placed with any of the caller's businesses. */
export const cancelPlacedOrders = (ctx, buyerId) =>
  cancelOrdersWhere(ctx, `owner_id = $1 AND buyer_id = $2 AND status = 'placed'`, buyerId);

/** Cancels every open order that the caller has bought or sold. */
export const cancelOwnOrders = (ctx) => cancelOrdersWhere(ctx, '$1 IN (buyer_id, owner_id)');
