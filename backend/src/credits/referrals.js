import { REFERRAL_CREDITS } from '@askaround/common/credits';
import { ApiError } from '../core/apiError.js';
import { keyedDigest } from '../core/secrets.js';
import { addCredits } from './ledger.js';

const emailDigest = ({ settings }, { email }) => keyedDigest(settings, 'referral', email);

// Entering a code and making a first top-up or request take turns on the account's row.
async function lockAccount({ db, user }) {
  const account = await db.row(
    'SELECT email, referred_by FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [user.id],
  );
  if (!account) throw new ApiError('signed_out');
  return account;
}

/** `open` to a code, `pending` until the first top-up or request, and then `settled`. */
export async function referralStatus(ctx, account) {
  const settled = await ctx.db.row('SELECT true FROM settled_referrals WHERE email_digest = $1', [
    emailDigest(ctx, account),
  ]);
  if (settled) return 'settled';
  return account.referredBy ? 'pending' : 'open';
}

const joinedThrough = (db, userId, ancestorId) =>
  db.row(
    `WITH RECURSIVE referrers (id) AS (
       SELECT referred_by FROM users WHERE id = $1
       UNION SELECT referred_by FROM users JOIN referrers USING (id)
     )
     SELECT id FROM referrers WHERE id = $2`,
    [userId, ancestorId],
  );

export async function enterReferral(ctx, code) {
  const { db, user } = ctx;
  const refuse = (reason) => new ApiError(reason, {}, { field: 'code' });
  // One at a time, or people who enter each other's codes at once would each see no loop.
  await db.rows(`SELECT pg_advisory_xact_lock(hashtext('askaround referrals'))`);

  const account = await lockAccount(ctx);
  const referrer = await db.row('SELECT id FROM users WHERE referral_code = $1 FOR KEY SHARE', [
    code,
  ]);
  if (referrer?.id === user.id) throw refuse('own_referral_code');
  if (account.referredBy) throw refuse('already_referred');
  if ((await referralStatus(ctx, account)) === 'settled') throw refuse('referral_too_late');
  if (!referrer) throw refuse('unknown_referral_code');
  if (await joinedThrough(db, referrer.id, user.id)) throw refuse('referral_loop');

  await db.rows('UPDATE users SET referred_by = $2 WHERE id = $1', [user.id, referrer.id]);
}

/**
 * Call at every top-up and request. The caller's first one ends the time for entering a code,
 * and pays both sides if one was entered.
 */
export async function payReferral(ctx) {
  const account = await lockAccount(ctx);
  const isFirst = await ctx.db.row(
    'INSERT INTO settled_referrals VALUES ($1) ON CONFLICT DO NOTHING RETURNING true',
    [emailDigest(ctx, account)],
  );
  if (!isFirst || !account.referredBy) return;
  for (const userId of [ctx.user.id, account.referredBy]) {
    await addCredits(ctx, userId, 'referral', REFERRAL_CREDITS, ctx.user.id);
  }
}
