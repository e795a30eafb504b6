import { refundUnusedBoosts } from '../catalogue/boostRefunds.js';
import { requireOwner } from '../catalogue/owners.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { redactStoredReplies } from './storedReplies.js';

// A business at the limits has 10,000 products and 5,000 branches to remove.
const STATEMENT_TIMEOUT_MS = 60_000;

/** Deletes the caller's business with all that it lists, and refunds its unused boosts. */
export async function deleteBusiness(ctx, businessId) {
  const { db, user, domains } = ctx;
  await requireOwner(ctx, businessId, { lock: true });
  await db.setStatementTimeout(STATEMENT_TIMEOUT_MS);
  // FOR UPDATE blocks new rows that would refer to these, such as an order or a boost.
  await db.rows('SELECT FROM businesses WHERE id = $1 FOR UPDATE', [businessId]);
  await db.rows('SELECT FROM products WHERE business_id = $1 FOR UPDATE', [businessId]);

  for (const domain of domains.toReversed()) await domain.eraseBusiness?.(ctx, businessId);
  const refunded = await refundUnusedBoosts(ctx, { businessId });
  await db.rows('DELETE FROM businesses WHERE id = $1', [businessId]);
  await redactStoredReplies(db, [businessId]);
  emitCacheInvalidation(ctx, [user.id], 'Business');
  return { id: businessId, refunded };
}
