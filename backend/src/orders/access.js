import { LIMITS } from '@askaround/common/limits';
import { ApiError } from '../core/apiError.js';

/**
 * SQL that is true if user $1 is a courier of a row of `orders`. Access ends with the membership,
 * unless that ended because the business was deleted.
 */
export const IS_COURIER = `(
  orders.id IN (SELECT order_id FROM handoffs WHERE to_user_id = $1)
  AND orders.buyer_id IS DISTINCT FROM $1
  AND (orders.business_id IS NULL
       OR orders.business_id IN (SELECT business_id FROM members WHERE user_id = $1)))`;

/** SQL for the role of user $1 in a row of `orders` joined to `businesses`; null for none. */
export const ROLE = `CASE
  WHEN orders.buyer_id = $1 THEN 'buyer'
  WHEN businesses.owner_id = $1 THEN 'owner'
  WHEN ${IS_COURIER} THEN 'courier'
END`;

/** SQL for the time from which the buyer may cancel an order in transit; null in other statuses. */
export const BUYER_CAN_CANCEL_AT = `CASE WHEN orders.status = 'in_transit' THEN (
  SELECT max(confirmed_at) + interval '${LIMITS.handoffTimeoutHours} hours'
  FROM handoffs WHERE order_id = orders.id
) END`;

/**
 * Locks an order, which serialises changes to it and its legs, and returns it with the caller's
 * `role`. Throws `noAccessCode` if the caller has no role in it.
 */
export async function lockOrder({ db, user }, orderId, noAccessCode = 'not_found') {
  await db.rows('SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE', [orderId]);
  // A second statement has a new snapshot, which includes the previous lock holder's changes.
  const order = await db.row(
    `SELECT orders.id, orders.seq AS number, title, buyer_id, business_id, owner_id, offer_id,
            product_id, quantity, took_stock, status, is_open, ${ROLE} AS role,
            ${BUYER_CAN_CANCEL_AT} <= statement_timestamp() AS is_handoff_overdue
     FROM orders LEFT JOIN businesses ON businesses.id = business_id
     WHERE orders.id = $2`,
    [user.id, orderId],
  );
  if (!order?.role) throw new ApiError(noAccessCode);
  return order;
}

export async function lockOpenOrder(ctx, orderId) {
  const order = await lockOrder(ctx, orderId);
  if (!order.isOpen) throw new ApiError('order_finished');
  return order;
}
