/** The legs of an order's current route, from the owner to the buyer. */
export const listLegs = (db, orderId) =>
  db.rows(
    `SELECT id, seq, from_user_id, to_user_id, token_digest, confirmed_at,
            expires_at <= statement_timestamp() AS has_expired
     FROM handoffs WHERE order_id = $1 AND voided_at IS NULL ORDER BY seq`,
    [orderId],
  );

/** The first unconfirmed leg. Its sender holds the order. */
export const getCurrentLeg = (legs) => legs.find((leg) => !leg.confirmedAt);

/** Every user on `legs`, in route order. */
export const getHolderIds = (legs) => [legs[0].fromUserId, ...legs.map((leg) => leg.toUserId)];

/**
 * Replaces the legs from `firstSeq` on with a route through `holderIds`. An unchanged leg keeps its
 * row, and so its handoff code.
 */
export async function replaceLegs(db, orderId, holderIds, firstSeq = 1) {
  const plannedLegs = `
    SELECT sender_id, receiver_id, ordinal + $4 - 1
    FROM unnest($2::uuid[], $3::uuid[]) WITH ORDINALITY AS leg (sender_id, receiver_id, ordinal)`;
  const values = [orderId, holderIds.slice(0, -1), holderIds.slice(1), firstSeq];
  await db.rows(
    `DELETE FROM handoffs
     WHERE order_id = $1 AND confirmed_at IS NULL
       AND (from_user_id, to_user_id, seq) NOT IN (${plannedLegs})`,
    values,
  );
  await db.rows(
    `INSERT INTO handoffs (order_id, from_user_id, to_user_id, seq)
     SELECT $1, * FROM (${plannedLegs}) AS planned ON CONFLICT DO NOTHING`,
    values,
  );
}
