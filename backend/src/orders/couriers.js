import { ApiError } from '../core/apiError.js';
import { lockOpenOrder } from './access.js';
import { announceOrder, currentLeg, holdersOf, legsOf, planLegs } from './legs.js';
import { readOrder } from './reading.js';

const receiversOf = (legs) => legs.filter((leg) => leg.confirmedAt).map((leg) => leg.toUserId);

/** Puts these couriers between the owner and the buyer. Only the legs still to come can change. */
export async function setCouriers(ctx, orderId, courierIds) {
  const { db } = ctx;
  const order = await lockOpenOrder(ctx, orderId);
  if (order.role !== 'owner') throw new ApiError('forbidden');
  if (courierIds.includes(order.buyerId)) throw new ApiError('courier_is_buyer');

  const legs = await legsOf(db, orderId);
  const carried = receiversOf(legs);
  if (carried.some((id, index) => courierIds[index] !== id))
    throw new ApiError('courier_has_carried');
  const toCome = courierIds.slice(carried.length);
  // Locked, so that none of them is removed before these legs can be seen.
  const members = await db.rows(
    'SELECT FROM members WHERE business_id = $1 AND user_id = ANY ($2) FOR KEY SHARE',
    [order.businessId, toCome],
  );
  if (members.length < toCome.length) throw new ApiError('not_a_courier');

  await planLegs(db, orderId, [order.ownerId, ...courierIds, order.buyerId]);
  announceOrder(ctx, [...holdersOf(legs), ...courierIds]);
  return readOrder(ctx, orderId);
}

/** Takes a courier off a business's orders that have yet to reach them. Refuses if they hold one. */
export async function releaseCourier(ctx, { businessId, userId }) {
  const { db } = ctx;
  const orders = await db.rows(
    `SELECT id FROM orders
     WHERE business_id = $1 AND is_open
       AND id IN (SELECT order_id FROM handoffs WHERE from_user_id = $2)
     ORDER BY id FOR NO KEY UPDATE`,
    [businessId, userId],
  );
  for (const order of orders) {
    const legs = await legsOf(db, order.id);
    if (currentLeg(legs).fromUserId === userId) throw new ApiError('courier_holds_order');
    if (receiversOf(legs).includes(userId)) continue;
    const others = holdersOf(legs).filter((id) => id !== userId);
    await planLegs(db, order.id, others);
    announceOrder(ctx, [...others, userId]);
  }
}
