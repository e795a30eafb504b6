import { ApiError } from '../core/apiError.js';
import { announceOrder } from './legs.js';

// Buyer, owner and couriers are each at one end of a leg.
const OWN_ORDERS = '(SELECT order_id FROM handoffs WHERE $1 IN (from_user_id, to_user_id))';

/** Leaves the other parties their finished orders, with nothing that tells who the caller was. */
export async function erase(ctx) {
  const run = (sql) => ctx.db.rows(sql, [ctx.user.id]);

  await run('DELETE FROM members WHERE email = (SELECT email FROM users WHERE id = $1)');
  const [open] = await run(`SELECT FROM orders WHERE is_open AND id IN ${OWN_ORDERS} LIMIT 1`);
  if (open) throw new ApiError('open_orders');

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
     WHERE business_id IN (SELECT id FROM businesses WHERE owner_id = $1)`,
  );

  const [{ partyIds }] = await run(
    `SELECT ARRAY (SELECT DISTINCT unnest(ARRAY[from_user_id, to_user_id])
                   FROM handoffs WHERE order_id IN ${OWN_ORDERS}) AS party_ids`,
  );
  announceOrder(ctx, partyIds, 'Member');
}
