import { requireCanDeal } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { lockOpenOrder } from './access.js';
import { getCurrentLeg, getHolderIds, listLegs } from './legs.js';
import { invalidateOrders, notifyOrderParties } from './notify.js';
import { readOrder } from './reading.js';

/** Replaces the buyer's delivery address or note on an open order. */
export async function updateOrderNote(ctx, orderId, note) {
  const { db } = ctx;
  const order = await lockOpenOrder(ctx, orderId);
  if (order.role !== 'buyer') throw new ApiError('forbidden');
  // The note is free text, so it would otherwise be a way to send messages through a block.
  await requireCanDeal(db, order.buyerId, order.ownerId);

  const isChanged = await db.row(
    'UPDATE orders SET note = $2 WHERE id = $1 AND note <> $2 RETURNING id',
    [orderId, note],
  );
  if (isChanged) {
    const legs = await listLegs(db, orderId);
    const recipientIds = [order.ownerId, getCurrentLeg(legs).fromUserId];
    await notifyOrderParties(ctx, 'order_updated', order, recipientIds);
    invalidateOrders(ctx, getHolderIds(legs));
  }
  return readOrder(ctx, orderId);
}
