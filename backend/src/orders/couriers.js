import { requireCanDeal } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { deleteNotifications } from '../notifications/index.js';
import { lockOpenOrder } from './access.js';
import { getCurrentLeg, getHolderIds, listLegs, replaceLegs } from './legs.js';
import { invalidateOrders, notifyOrderParties } from './notify.js';
import { readOrder } from './reading.js';

/** Routes an order through `courierIds`, which must start with those who have received it. */
export async function setCouriers(ctx, orderId, courierIds) {
  const { db } = ctx;
  const order = await lockOpenOrder(ctx, orderId);
  if (order.role !== 'owner') throw new ApiError('forbidden');
  if (courierIds.includes(order.buyerId)) throw new ApiError('courier_is_buyer');

  const legs = await listLegs(db, orderId);
  // `toUserId` is null for a courier who has since deleted their account.
  const confirmedLegs = legs.filter((leg) => leg.confirmedAt && leg.toUserId);
  if (confirmedLegs.some((leg, index) => courierIds[index] !== leg.toUserId)) {
    throw new ApiError('courier_has_carried');
  }
  const pendingIds = courierIds.slice(confirmedLegs.length);
  // The lock makes a concurrent removal wait, so that it sees the new legs.
  const members = await db.rows(
    'SELECT FROM members WHERE business_id = $1 AND user_id = ANY ($2) FOR KEY SHARE',
    [order.businessId, pendingIds],
  );
  if (members.length < pendingIds.length) throw new ApiError('not_a_courier');

  const previousIds = getHolderIds(legs);
  const addedIds = pendingIds.filter((id) => !previousIds.includes(id));
  for (const courierId of addedIds) await requireCanDeal(db, order.ownerId, courierId);

  const { fromUserId: holderId, seq } = getCurrentLeg(legs);
  await replaceLegs(db, orderId, [holderId, ...pendingIds, order.buyerId], seq);

  await deleteNotifications(ctx, {
    subjectIds: [orderId],
    kinds: ['order_assigned'],
    userIds: previousIds.filter((id) => !courierIds.includes(id)),
  });
  await notifyOrderParties(ctx, 'order_assigned', order, addedIds);
  invalidateOrders(ctx, [...previousIds, ...addedIds]);
  return readOrder(ctx, orderId);
}

/** Removes `userId` from the unconfirmed legs of a business's orders. Throws if they hold one. */
export async function unassignCourier(ctx, { businessId, userId }) {
  const { db } = ctx;
  const orders = await db.rows(
    `SELECT id FROM orders
     WHERE business_id = $1 AND is_open
       AND id IN (SELECT order_id FROM handoffs WHERE from_user_id = $2 AND confirmed_at IS NULL)
     ORDER BY id FOR NO KEY UPDATE`,
    [businessId, userId],
  );
  for (const order of orders) {
    const legs = await listLegs(db, order.id);
    const { fromUserId: holderId, seq } = getCurrentLeg(legs);
    if (holderId === userId) throw new ApiError('courier_holds_order');
    const remainingIds = getHolderIds(legs.slice(seq - 1)).filter((id) => id !== userId);
    await replaceLegs(db, order.id, remainingIds, seq);
    await deleteNotifications(ctx, { subjectIds: [order.id], userIds: [userId] });
    invalidateOrders(ctx, getHolderIds(legs));
  }
}
