import { refusal } from '../core/refusal.js';
import { announceOrder } from './legs.js';

// Buyer, owner and couriers are each at one end of a leg.
const OWN_ORDERS = '(SELECT order_id FROM handoffs WHERE $1 IN (from_user_id, to_user_id))';
const OWN_BUSINESSES = '(SELECT id FROM businesses WHERE owner_id = $1)';

/** Leaves the other parties their finished orders, with nothing that tells who the caller was. */
export async function erase(ctx) {
  const { db, user } = ctx;
  const run = (sql, ...values) => db.rows(sql, [user.id, ...values]);

  // These three wait for orders and legs that are being made, and keep out any more.
  const [account] = await run('SELECT email FROM users WHERE id = $1 FOR UPDATE');
  if (!account) throw refusal('signed_out');
  await run('SELECT FROM businesses WHERE owner_id = $1 FOR UPDATE');
  const colleagues = await run(
    `DELETE FROM members USING businesses
     WHERE businesses.id = business_id AND (email = $2 OR business_id = ANY (ARRAY ${OWN_BUSINESSES}))
     RETURNING members.id, CASE WHEN owner_id = $1 THEN user_id ELSE owner_id END AS user_id`,
    account.email,
  );

  const [open] = await run(`SELECT FROM orders WHERE is_open AND id IN ${OWN_ORDERS} LIMIT 1`);
  if (open) throw refusal('open_orders');

  // The links are cut here too. Left to ON DELETE, a row that this transaction has changed would
  // have all its keys checked halfway through the cascade, and fail.
  await run(
    `UPDATE orders SET buyer_id = NULL, offer_id = NULL, note = '', request_text = '', extras = NULL
     WHERE buyer_id = $1`,
  );
  await run(
    `UPDATE orders
     SET business_id = NULL, offer_id = NULL, product_id = NULL,
         branch = NULL, offer_note = '', photo = NULL
     WHERE business_id IN ${OWN_BUSINESSES}`,
  );

  const parties = await run(
    `SELECT DISTINCT order_id AS id, unnest(ARRAY[from_user_id, to_user_id]) AS user_id
     FROM handoffs WHERE order_id IN ${OWN_ORDERS}`,
  );
  const shared = [...colleagues, ...parties];
  const userIds = [...new Set(shared.map((row) => row.userId))];
  // Replies kept for the others' retries are copies of those orders and memberships.
  await db.rows(`DELETE FROM stored_replies WHERE user_id = ANY ($1) AND reply->>'id' = ANY ($2)`, [
    userIds,
    shared.map((row) => row.id),
  ]);
  announceOrder(ctx, userIds, 'Member');
}
