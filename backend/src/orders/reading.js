import { requireOwner } from '../catalogue/owners.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { ROLE } from './access.js';

const LEGS = `(
  SELECT json_agg(json_build_object(
           'id', handoffs.id, 'seq', handoffs.seq,
           'fromUserId', from_user_id, 'fromName', sender.name,
           'toUserId', to_user_id, 'toName', receiver.name,
           'confirmedAt', confirmed_at) ORDER BY handoffs.seq)
  FROM handoffs
  LEFT JOIN users sender ON sender.id = from_user_id
  LEFT JOIN users receiver ON receiver.id = to_user_id
  WHERE order_id = orders.id)`;

const ORDERS = `
  SELECT orders.id, orders.seq, ${ROLE} AS role, status, is_open, buyer_id, business_id, offer_id,
         product_id, category, title, photo, quantity, unit_price, quantity * unit_price AS total,
         currency, loan, branch, offer_note, request_text, extras, note, orders.created_at,
         (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = buyer_id) AS buyer,
         CASE WHEN business_id IS NOT NULL THEN json_build_object(
           'id', business_id, 'name', businesses.name, 'verified', verification = 'verified')
         END AS business,
         ${LEGS} AS legs
  FROM orders LEFT JOIN businesses ON businesses.id = business_id`;

const OF_ROLE = {
  buyer: 'buyer_id = $1',
  owner: 'owner_id = $1',
  // Only couriers both receive an order and pass it on.
  courier: `orders.id IN (
    SELECT order_id FROM handoffs WHERE from_user_id = $1 AND handoffs.seq > 1)`,
};

function present({ seq, ...order }) {
  // A courier needs the buyer's addresses only while there is something to carry.
  const withheld = order.role === 'courier' && !order.isOpen && { note: '', extras: null };
  return {
    ...order,
    ...withheld,
    title: order.title || order.requestText,
    legs: order.legs.map((leg) => ({
      ...leg,
      confirmedAt: leg.confirmedAt && new Date(leg.confirmedAt),
    })),
  };
}

const readerBy =
  (column) =>
  async ({ db, user }, id) => {
    const order = await db.row(`${ORDERS} WHERE ${column} = $2`, [user.id, id]);
    if (!order?.role) throw new ApiError('not_found');
    return present(order);
  };

export const readOrder = readerBy('orders.id');
export const readOrderOfOffer = readerBy('offer_id');

/** The caller's orders in one role, newest first. */
export async function listOrders(ctx, { businessId, role, status, limit, cursor }) {
  const listedAs = role ?? (businessId ? 'owner' : 'buyer');
  if (businessId && listedAs === 'owner') await requireOwner(ctx, businessId);
  const rows = await ctx.db.rows(
    `${ORDERS}
     WHERE ${OF_ROLE[listedAs]}
       AND ($2::uuid IS NULL OR business_id = $2)
       AND ($3::text IS NULL OR status = $3)
       AND ($4::bigint IS NULL OR orders.seq < $4)
     ORDER BY orders.seq DESC LIMIT $5`,
    [ctx.user.id, businessId, status, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit, present);
}
