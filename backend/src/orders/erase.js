import { ApiError } from '../core/apiError.js';
import { cancelOwnOrders } from './cancelling.js';
import { unassignCourier } from './couriers.js';
import { invalidateOrders } from './notify.js';

// References are cleared explicitly. With ON DELETE SET NULL alone, a row that this transaction
// has updated would have all its foreign keys checked partway through the cascade, and fail.
const CLEAR_BUYER_DATA = `
  UPDATE orders SET buyer_id = NULL, offer_id = NULL, note = '', request_text = '', extras = NULL`;
const CLEAR_SELLER_DATA = `
  UPDATE orders SET business_id = NULL, offer_id = NULL, product_id = NULL,
                    branch = NULL, offer_note = '', photo = NULL`;

const OF_OWN_BUSINESSES = 'business_id IN (SELECT id FROM businesses WHERE owner_id = $1)';

/** Invalidates the orders in `orderIdsSql`, a subquery with `value` as $1, for all their parties. */
async function invalidateForParties(ctx, orderIdsSql, value) {
  const { userIds } = await ctx.db.row(
    `SELECT ARRAY (SELECT DISTINCT unnest(ARRAY[from_user_id, to_user_id])
                   FROM handoffs WHERE order_id IN (${orderIdsSql})) AS user_ids`,
    [value],
  );
  invalidateOrders(ctx, userIds, 'Member');
}

/** Cancels the caller's purchases and sales, and unassigns them from orders yet to reach them. */
async function withdrawFromOrders(ctx) {
  await cancelOwnOrders(ctx);
  const memberships = await ctx.db.rows(
    'SELECT business_id, user_id FROM members WHERE user_id = $1',
    [ctx.user.id],
  );
  for (const membership of memberships) await unassignCourier(ctx, membership);
}

/** Removes the caller from finished orders, which the other parties keep. Throws on open ones. */
export async function erase(ctx) {
  const { db, user } = ctx;
  const runForUser = (sql) => db.rows(sql, [user.id]);

  // A suspended user can delete their account, but cannot call the routes that end an order.
  if (user.isSuspended) await withdrawFromOrders(ctx);
  await runForUser('DELETE FROM members WHERE email = (SELECT email FROM users WHERE id = $1)');
  const [openOrder] = await runForUser(
    `SELECT FROM orders WHERE is_open AND ${OF_OWN_BUSINESSES}
     UNION ALL
     SELECT FROM orders JOIN handoffs ON order_id = orders.id
     WHERE is_open AND confirmed_at IS NULL AND $1 IN (from_user_id, to_user_id)
     LIMIT 1`,
  );
  if (openOrder) throw new ApiError('open_orders');

  await runForUser(`${CLEAR_BUYER_DATA} WHERE buyer_id = $1`);
  await runForUser(`${CLEAR_SELLER_DATA} WHERE ${OF_OWN_BUSINESSES}`);
  await invalidateForParties(
    ctx,
    'SELECT order_id FROM handoffs WHERE $1 IN (from_user_id, to_user_id)',
    user.id,
  );
}

/** Removes a business from its finished orders, which their buyers keep. Throws on open ones. */
export async function eraseBusiness(ctx, businessId) {
  const runForBusiness = (sql) => ctx.db.rows(sql, [businessId]);

  const [openOrder] = await runForBusiness(
    'SELECT FROM orders WHERE business_id = $1 AND is_open LIMIT 1',
  );
  if (openOrder) throw new ApiError('open_orders');

  await invalidateForParties(ctx, 'SELECT id FROM orders WHERE business_id = $1', businessId);
  await runForBusiness(`${CLEAR_SELLER_DATA} WHERE business_id = $1`);
  const members = await runForBusiness(
    'SELECT users.id FROM members JOIN users USING (email) WHERE business_id = $1',
  );
  const memberUserIds = members.map(({ id }) => id);
  invalidateOrders(ctx, memberUserIds, 'Member');
}
