import { ApiError } from '../core/apiError.js';
import { lockOpenOrder } from './access.js';
import { announceOrder, holdersOf, legsOf } from './legs.js';
import { readOrder } from './reading.js';
import { returnStock } from './stock.js';

export async function cancelOrder(ctx, orderId) {
  const { db } = ctx;
  const order = await lockOpenOrder(ctx, orderId);
  if (order.role === 'courier') throw new ApiError('forbidden');
  if (order.role === 'buyer' && order.status === 'in_transit')
    throw new ApiError('order_in_transit');

  await db.rows(`UPDATE orders SET status = 'cancelled' WHERE id = $1`, [orderId]);
  if (order.tookStock) await returnStock(db, order);
  announceOrder(ctx, holdersOf(await legsOf(db, orderId)), 'Product');
  return readOrder(ctx, orderId);
}
