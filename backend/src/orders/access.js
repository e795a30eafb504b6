import { ApiError } from '../core/apiError.js';

/** SQL for the part that user $1 has in a row of orders joined to businesses; null for none. */
export const ROLE = `CASE
  WHEN orders.buyer_id = $1 THEN 'buyer'
  WHEN businesses.owner_id = $1 THEN 'owner'
  WHEN EXISTS (SELECT FROM handoffs WHERE order_id = orders.id AND to_user_id = $1) THEN 'courier'
END`;

const findOrder = ({ db, user }, orderId) =>
  db.row(
    `SELECT orders.id, buyer_id, business_id, owner_id, product_id, quantity, took_stock, status,
            is_open, ${ROLE} AS role
     FROM orders LEFT JOIN businesses ON businesses.id = business_id
     WHERE orders.id = $2`,
    [user.id, orderId],
  );

/** The order and the caller's `role` in it. To anyone else, it is as if it did not exist. */
async function requireOrderParty(ctx, orderId, outsiderRefusal = 'not_found') {
  const order = await findOrder(ctx, orderId);
  if (!order?.role) throw new ApiError(outsiderRefusal);
  return order;
}

/** Whatever changes an order or its legs starts here, so such changes take turns. */
export async function lockOrder(ctx, orderId, outsiderRefusal) {
  // Read in a second statement, which sees the legs as the last holder of the lock left them.
  await ctx.db.rows('SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE', [orderId]);
  return requireOrderParty(ctx, orderId, outsiderRefusal);
}

export async function lockOpenOrder(ctx, orderId) {
  const order = await lockOrder(ctx, orderId);
  if (!order.isOpen) throw new ApiError('order_finished');
  return order;
}
