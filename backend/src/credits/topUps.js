import { PACKS } from '@askaround/common/credits';
import { ApiError } from '../core/apiError.js';
import { enqueue } from '../core/jobs.js';
import { addCredits, findLine } from './ledger.js';
import { lockPurchase } from './purchases.js';
import { payReferral } from './referrals.js';

/**
 * The billing interface is a Map from a store's name to an object with `verify`, and optionally
 * the other three:
 *
 * - `verify({packId, receipt, account})` resolves to `{status: 'pending' | 'invalid'}` or to
 *   `{status: 'paid', transactionId, quantity, accountId?}`, and rejects if the store is
 *   unreachable. `account` is the caller's `{id, email}`, with a null `email` until it is proven.
 * - `finish({packId, receipt})` tells the store that the credits were given.
 * - `readNotification(body)` resolves to the refunds in a webhook's body, or to null unless the
 *   store is proven to have sent it.
 * - `listRefunds()` resolves to the recent refunds of a store that has to be polled.
 *
 * A refund is `{transactionId, isRefunded, changedAt}`; `isRefunded` is false for a reversal.
 */
function getStore({ billing }, name) {
  if (!billing) throw new ApiError('top_ups_unavailable');
  if (!billing.has(name)) throw new ApiError('unknown_store', {}, { field: 'store' });
  return billing.get(name);
}

export async function verifyPurchase(ctx, { store, ...purchase }) {
  const account = await ctx.db.row(
    'SELECT id, CASE WHEN email_is_proven THEN email END AS email FROM users WHERE id = $1',
    [ctx.user.id],
  );
  const result = await getStore(ctx, store)
    .verify({ ...purchase, account })
    .catch((cause) => {
      throw new ApiError('top_ups_unavailable', {}, { cause });
    });
  if (result.status === 'paid') return result;
  throw new ApiError(result.status === 'pending' ? 'payment_pending' : 'bad_receipt');
}

async function requireOwnLine(ctx, lineId) {
  const line = await findLine(ctx, lineId);
  if (!line) throw new ApiError('already_credited');
  return line;
}

/** Credits a verified purchase once. Its buyer gets the same line back for each replay. */
export async function creditPurchase(ctx, purchase, { transactionId, quantity, accountId }) {
  const { db, user } = ctx;
  const { key, credited, refund } = await lockPurchase(db, purchase.store, transactionId);
  if (refund?.isRefunded) throw new ApiError('purchase_refunded');
  if (credited) return requireOwnLine(ctx, credited.lineId);
  if (accountId && accountId !== user.id) throw new ApiError('bought_by_other_account');

  const pack = PACKS.find(({ id }) => id === purchase.packId);
  const line = await addCredits(ctx, user.id, 'topup', pack.credits * quantity, pack.id);
  await db.rows('INSERT INTO credited_purchases VALUES ($1, $2, $3)', [...key, line.id]);
  await payReferral(ctx);
  // A job with retries, because the store refunds a purchase that is never acknowledged.
  if (getStore(ctx, purchase.store).finish) await enqueue(db, 'finish_purchase', purchase);
  return findLine(ctx, line.id);
}

export const finishPurchase = (services, { store, ...purchase }) =>
  getStore(services, store).finish(purchase);
