import { ApiError } from '../core/apiError.js';
import { addCredits } from './ledger.js';
import { lockPurchase } from './purchases.js';

const lockTopUp = (db, lineId) =>
  db.row(
    `SELECT user_id, amount, ref_id AS pack_id, credit_balance
     FROM credit_lines JOIN users ON users.id = user_id
     WHERE credit_lines.id = $1 FOR NO KEY UPDATE OF users`,
    [lineId],
  );

/** Takes back as much of a top-up as the balance still covers, and returns that amount. */
async function revokeTopUp(ctx, lineId) {
  const topUp = await lockTopUp(ctx.db, lineId);
  const credits = topUp ? Math.min(topUp.amount, topUp.creditBalance) : 0;
  if (credits > 0) {
    const details = { reason: 'store_refund' };
    await addCredits(ctx, topUp.userId, 'refund', -credits, topUp.packId, details);
  }
  return credits;
}

async function restoreTopUp(ctx, lineId, credits) {
  const topUp = await lockTopUp(ctx.db, lineId);
  if (!topUp || credits === 0) return;
  const details = { reason: 'store_refund_reversed' };
  await addCredits(ctx, topUp.userId, 'topup', credits, topUp.packId, details);
}

/** Applies a refund or its reversal. Idempotent, and ignores one older than the stored status. */
async function applyRefund(ctx, store, { transactionId, isRefunded, changedAt }) {
  const { key, credited, refund: stored } = await lockPurchase(ctx.db, store, transactionId);
  if (stored && stored.changedAt >= changedAt) return;

  let creditsTaken = stored?.creditsTaken ?? 0;
  if (!isRefunded) {
    await restoreTopUp(ctx, credited?.lineId, creditsTaken);
    creditsTaken = 0;
  } else if (!stored?.isRefunded) {
    creditsTaken = await revokeTopUp(ctx, credited?.lineId);
  }
  await ctx.db.rows(
    `INSERT INTO store_refunds VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (store, transaction_digest)
     DO UPDATE SET is_refunded = $3, changed_at = $4, credits_taken = $5`,
    [...key, isRefunded, changedAt, creditsTaken],
  );
}

// A transaction each, so that a long list holds no account's lock for long.
async function applyRefunds(services, store, refunds) {
  for (const refund of refunds) {
    await services.db.transaction((db) => applyRefund({ ...services, db }, store, refund));
  }
}

/** Applies the refunds in a webhook's `body`, for the store that authenticates it. */
export async function handleStoreNotification(services, body) {
  if (!services.billing) throw new ApiError('top_ups_unavailable');
  for (const [name, store] of services.billing) {
    const refunds = await store.readNotification?.(body);
    if (refunds) return applyRefunds(services, name, refunds);
  }
  throw new ApiError('bad_store_notification');
}

export async function pollStoreRefunds(services) {
  for (const [name, store] of services.billing ?? []) {
    if (store.listRefunds) await applyRefunds(services, name, await store.listRefunds());
  }
}
