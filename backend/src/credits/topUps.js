import { PACKS } from '@askaround/common/credits';
import { enqueue } from '../core/jobs.js';
import { ApiError } from '../core/apiError.js';
import { digest } from '../core/secrets.js';
import { addCredits, findLine } from './ledger.js';
import { payReferral } from './referrals.js';

/**
 * The billing interface is a Map from a store's name to an object with:
 *
 * - `verify({packId, receipt})`, which resolves to `{status: 'pending' | 'invalid'}` or to
 *   `{status: 'paid', transactionId, quantity, accountId?}`, and rejects if the store is away
 * - optionally `finish({packId, receipt})`, which tells the store that the credits were given
 */
function storeNamed({ billing }, name) {
  if (!billing) throw new ApiError('top_ups_unavailable');
  if (!billing.has(name)) throw new ApiError('unknown_store', {}, { field: 'store' });
  return billing.get(name);
}

export async function verifyPurchase(ctx, { store, ...purchase }) {
  const verdict = await storeNamed(ctx, store)
    .verify(purchase)
    .catch((cause) => {
      throw new ApiError('top_ups_unavailable', {}, { cause });
    });
  if (verdict.status === 'paid') return verdict;
  throw new ApiError(verdict.status === 'pending' ? 'payment_pending' : 'bad_receipt');
}

async function earlierLine(ctx, key) {
  const { lineId } = await ctx.db.row(
    'SELECT line_id FROM credited_purchases WHERE store = $1 AND transaction_digest = $2',
    key,
  );
  const line = await findLine(ctx, lineId);
  if (!line) throw new ApiError('already_credited');
  return line;
}

/** Credits a verified purchase once. Its buyer gets the same line back for each replay. */
export async function creditPurchase(ctx, purchase, { transactionId, quantity, accountId }) {
  const { db, user } = ctx;
  const key = [purchase.store, digest(transactionId)];
  // A twin that is still under way makes this insert wait for its outcome.
  const isNew = await db.row(
    'INSERT INTO credited_purchases VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING true',
    key,
  );
  if (!isNew) return earlierLine(ctx, key);
  if (accountId && accountId !== user.id) throw new ApiError('bought_by_other_account');

  const pack = PACKS.find(({ id }) => id === purchase.packId);
  const { id } = await addCredits(ctx, user.id, 'topup', pack.credits * quantity, pack.id);
  await db.rows(
    'UPDATE credited_purchases SET line_id = $3 WHERE store = $1 AND transaction_digest = $2',
    [...key, id],
  );
  await payReferral(ctx);
  // A job, because a store that never hears back refunds the buyer.
  if (storeNamed(ctx, purchase.store).finish) await enqueue(db, 'finish_purchase', purchase);
  return findLine(ctx, id);
}

export const finishPurchase = (services, { store, ...purchase }) =>
  storeNamed(services, store).finish(purchase);
