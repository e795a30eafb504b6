import { BRANCH_COLUMNS, toBranchView } from '../catalogue/branchView.js';
import { requireOwner } from '../catalogue/owners.js';
import { ApiError } from '../core/apiError.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { BUYER_CAN_CANCEL_AT, IS_COURIER, ROLE } from './access.js';

const LEGS = `(
  SELECT json_agg(json_build_object(
           'id', handoffs.id, 'seq', handoffs.seq,
           'fromUserId', from_user_id, 'fromName', sender.name,
           'toUserId', to_user_id, 'toName', receiver.name,
           'confirmedAt', confirmed_at) ORDER BY handoffs.seq)
  FROM handoffs
  LEFT JOIN users sender ON sender.id = from_user_id
  LEFT JOIN users receiver ON receiver.id = to_user_id
  WHERE order_id = orders.id AND voided_at IS NULL)`;

const SELECT_ORDERS = `
  SELECT orders.id, orders.seq, orders.seq AS number, ${ROLE} AS role, status, is_open, buyer_id,
         business_id, offer_id, product_id, category, title, photo, quantity, unit_price,
         quantity * unit_price AS total, currency, loan, branch, offer_note, request_text, extras,
         note, orders.created_at, cancelled_by, cancelled_at,
         ${BUYER_CAN_CANCEL_AT} AS buyer_can_cancel_at,
         (SELECT max(voided_at) FROM handoffs WHERE order_id = orders.id) AS taken_back_at,
         is_open AND took_stock AND EXISTS (
           SELECT FROM products WHERE id = product_id AND stock = 0
         ) AS is_out_of_stock,
         (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = buyer_id) AS buyer,
         CASE WHEN business_id IS NOT NULL THEN json_build_object(
           'id', business_id, 'name', businesses.name, 'verified', verification = 'verified')
         END AS business,
         ${LEGS} AS legs
  FROM orders LEFT JOIN businesses ON businesses.id = business_id`;

const ROLE_CONDITIONS = { buyer: 'buyer_id = $1', owner: 'owner_id = $1', courier: IS_COURIER };

// Any of these fields can hold the buyer's address.
const REDACTED_BUYER_TEXT = { note: '', requestText: '', extras: null };

/** A courier reads the buyer's text only until they have handed the order on, or it has ended. */
const canReadBuyerText = ({ role, isOpen, legs }, userId) =>
  role !== 'courier' ||
  (isOpen && legs.some((leg) => leg.fromUserId === userId && !leg.confirmedAt));

function toOrderView({ seq, ...row }, userId) {
  const order = canReadBuyerText(row, userId) ? row : { ...row, ...REDACTED_BUYER_TEXT };
  return {
    ...order,
    title: order.title || order.requestText,
    legs: order.legs.map((leg) => ({
      ...leg,
      confirmedAt: leg.confirmedAt && new Date(leg.confirmedAt),
    })),
  };
}

/** Adds the branch's current position, phone and schedule to the order's copy of it. */
async function addBranchDetails(db, order) {
  if (!order.branch) return order;
  const row = await db.row(`SELECT ${BRANCH_COLUMNS} FROM branches WHERE id = $1`, [
    order.branch.id,
  ]);
  return row ? { ...order, branch: { ...toBranchView(row), ...order.branch } } : order;
}

async function readOrderBy({ db, user }, column, id) {
  const row = await db.row(`${SELECT_ORDERS} WHERE ${column} = $2`, [user.id, id]);
  if (!row?.role) throw new ApiError('not_found');
  return addBranchDetails(db, toOrderView(row, user.id));
}

export const readOrder = (ctx, orderId) => readOrderBy(ctx, 'orders.id', orderId);

export const readOrderByOffer = (ctx, offerId) => readOrderBy(ctx, 'offer_id', offerId);

/** The caller's orders in one role, newest first. */
export async function listOrders(ctx, { businessId, role, status, limit, cursor }) {
  const { db, user } = ctx;
  const listedRole = role ?? (businessId ? 'owner' : 'buyer');
  if (businessId && listedRole === 'owner') await requireOwner(ctx, businessId);
  const rows = await db.rows(
    `${SELECT_ORDERS}
     WHERE ${ROLE_CONDITIONS[listedRole]}
       AND ($2::uuid IS NULL OR business_id = $2)
       AND ($3::text IS NULL OR status = $3)
       AND ($4::bigint IS NULL OR orders.seq < $4)
     ORDER BY orders.seq DESC LIMIT $5`,
    [user.id, businessId, status, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit, (row) => toOrderView(row, user.id));
}
