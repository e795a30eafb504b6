import { ApiError } from '../core/apiError.js';
import { deleteNotifications } from '../notifications/index.js';
import { lockOpenOrder } from './access.js';
import { getCurrentLeg, getHolderIds, listLegs, replaceLegs } from './legs.js';
import { invalidateOrders, notifyOrderParties } from './notify.js';
import { readOrder } from './reading.js';

/** Returns an order in transit to `placed`, with one new leg from the owner to the buyer. */
export async function takeBackOrder(ctx, orderId) {
  const { db } = ctx;
  const order = await lockOpenOrder(ctx, orderId);
  if (order.role !== 'owner') throw new ApiError('forbidden');
  if (order.status !== 'in_transit') throw new ApiError('order_not_in_transit');

  const legs = await listLegs(db, orderId);
  await db.rows(
    `UPDATE handoffs SET voided_at = now()
     WHERE order_id = $1 AND confirmed_at IS NOT NULL AND voided_at IS NULL`,
    [orderId],
  );
  await replaceLegs(db, orderId, [order.ownerId, order.buyerId]);
  await db.rows(`UPDATE orders SET status = 'placed' WHERE id = $1`, [orderId]);

  await deleteNotifications(ctx, { subjectIds: [orderId], kinds: ['order_assigned'] });
  const courierId = getCurrentLeg(legs).fromUserId;
  await notifyOrderParties(ctx, 'order_taken_back', order, [order.buyerId, courierId]);
  invalidateOrders(ctx, getHolderIds(legs));
  return readOrder(ctx, orderId);
}
