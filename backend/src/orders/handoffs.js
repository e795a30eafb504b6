import { ApiError } from '../core/apiError.js';
import { digest, randomToken } from '../core/secrets.js';
import { lockOpenOrder, lockOrder } from './access.js';
import { getCurrentLeg, getHolderIds, listLegs } from './legs.js';
import { invalidateOrders } from './notify.js';
import { readOrder } from './reading.js';

const TOKEN_BYTES = 128 / 8;
const CODE_TTL_HOURS = 24;

/** Creates the code for the current leg, replacing any earlier one. */
export async function createHandoffCode(ctx, orderId) {
  const { db, user } = ctx;
  await lockOpenOrder(ctx, orderId);
  const leg = getCurrentLeg(await listLegs(db, orderId));
  if (leg.fromUserId !== user.id) throw new ApiError('not_holder');

  const token = randomToken(TOKEN_BYTES);
  const code = await db.row(
    `UPDATE handoffs SET token_digest = $2, expires_at = now() + make_interval(hours => $3)
     WHERE id = $1 RETURNING id AS handoff_id, order_id, expires_at`,
    [leg.id, digest(token), CODE_TTL_HOURS],
  );
  return { ...code, token };
}

/** Confirms the current leg if `token` is its code. The codes of other legs never match. */
export async function confirmHandoff(ctx, { orderId, token }) {
  const { db, user } = ctx;
  const order = await lockOrder(ctx, orderId, 'wrong_handoff_code');
  const legs = await listLegs(db, orderId);
  const leg = getCurrentLeg(legs);
  if (leg?.tokenDigest !== digest(token)) throw new ApiError('wrong_handoff_code');
  if (!order.isOpen) throw new ApiError('order_finished');
  if (leg.toUserId !== user.id) throw new ApiError('not_next_holder');
  if (leg.hasExpired) throw new ApiError('handoff_code_expired', { hours: CODE_TTL_HOURS });

  await db.rows('UPDATE handoffs SET confirmed_at = now() WHERE id = $1', [leg.id]);
  const status = leg === legs.at(-1) ? 'delivered' : 'in_transit';
  await db.rows('UPDATE orders SET status = $2 WHERE id = $1', [orderId, status]);
  invalidateOrders(ctx, getHolderIds(legs));
  return readOrder(ctx, orderId);
}
