import { digest } from '../core/secrets.js';

/**
 * Serializes the crediting and refunding of one store transaction. Returns its primary `key`, and
 * its `credited` and `refund` rows where they exist.
 */
export async function lockPurchase(db, store, transactionId) {
  const key = [store, digest(transactionId)];
  // An advisory lock, because neither row may exist yet.
  await db.rows('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', key);
  const credited = await db.row(
    'SELECT line_id FROM credited_purchases WHERE store = $1 AND transaction_digest = $2',
    key,
  );
  const refund = await db.row(
    `SELECT is_refunded, changed_at, credits_taken FROM store_refunds
     WHERE store = $1 AND transaction_digest = $2`,
    key,
  );
  return { key, credited, refund };
}
