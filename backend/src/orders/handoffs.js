import { ApiError } from '../core/apiError.js';
import { digest, randomToken } from '../core/secrets.js';
import { lockOpenOrder, lockOrder } from './access.js';
import { announceOrder, currentLeg, holdersOf, legsOf } from './legs.js';
import { readOrder } from './reading.js';

const TOKEN_BYTES = 128 / 8;
const VALID_HOURS = 24;

/** Makes the code that the holder shows, in place of any earlier one. */
export async function makeCode(ctx, orderId) {
  const { db, user } = ctx;
  await lockOpenOrder(ctx, orderId);
  const leg = currentLeg(await legsOf(db, orderId));
  if (leg.fromUserId !== user.id) throw new ApiError('not_holder');

  const token = randomToken(TOKEN_BYTES);
  const code = await db.row(
    `UPDATE handoffs SET token_digest = $2, expires_at = now() + make_interval(hours => $3)
     WHERE id = $1 RETURNING id AS handoff_id, order_id, expires_at`,
    [leg.id, digest(token), VALID_HOURS],
  );
  return { ...code, token };
}

/** Confirms the current leg. Only its code counts, so the codes of earlier legs are spent. */
export async function scanCode(ctx, { orderId, token }) {
  const { db, user } = ctx;
  const order = await lockOrder(ctx, orderId, 'wrong_handoff_code');
  const legs = await legsOf(db, orderId);
  const leg = currentLeg(legs);
  if (leg?.tokenDigest !== digest(token)) throw new ApiError('wrong_handoff_code');
  if (!order.isOpen) throw new ApiError('order_finished');
  if (leg.toUserId !== user.id) throw new ApiError('not_next_holder');
  if (leg.hasExpired) throw new ApiError('handoff_code_expired', { hours: VALID_HOURS });

  await db.rows('UPDATE handoffs SET confirmed_at = now() WHERE id = $1', [leg.id]);
  const status = leg === legs.at(-1) ? 'delivered' : 'in_transit';
  await db.rows('UPDATE orders SET status = $2 WHERE id = $1', [orderId, status]);
  announceOrder(ctx, holdersOf(legs));
  return readOrder(ctx, orderId);
}
