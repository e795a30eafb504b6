import { emitCacheInvalidation } from '../core/sockets.js';

export const legsOf = (db, orderId) =>
  db.rows(
    `SELECT id, from_user_id, to_user_id, token_digest, confirmed_at,
            expires_at <= statement_timestamp() AS has_expired
     FROM handoffs WHERE order_id = $1 ORDER BY seq`,
    [orderId],
  );

/** The leg that is due next: its sender has the order now. */
export const currentLeg = (legs) => legs.find((leg) => !leg.confirmedAt);

/** Runs the legs through these people in turn. A leg that is unchanged keeps its code. */
export async function planLegs(db, orderId, holderIds) {
  const planned = 'unnest($2::uuid[], $3::uuid[]) WITH ORDINALITY';
  const values = [orderId, holderIds.slice(0, -1), holderIds.slice(1)];
  await db.rows(
    `DELETE FROM handoffs
     WHERE order_id = $1 AND (from_user_id, to_user_id, seq) NOT IN (SELECT * FROM ${planned})`,
    values,
  );
  await db.rows(
    `INSERT INTO handoffs (order_id, from_user_id, to_user_id, seq)
     SELECT $1, * FROM ${planned} ON CONFLICT DO NOTHING`,
    values,
  );
}

/** Everyone who holds the order at some point, from the owner to the buyer. */
export const holdersOf = (legs) => [legs[0].fromUserId, ...legs.map((leg) => leg.toUserId)];

export const announceOrder = (ctx, userIds, ...otherTags) =>
  emitCacheInvalidation(ctx, userIds, 'Order', ...otherTags);
