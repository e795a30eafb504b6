import { REFERRAL_CREDITS } from '@askaround/common/credits';
import { ApiError } from '../core/apiError.js';
import { normalizeMailbox } from '../core/mailboxes.js';
import { countCall } from '../core/rateLimits.js';
import { keyedDigest } from '../core/secrets.js';
import { addCredits } from './ledger.js';

const digestEmail = (settings, email) => keyedDigest(settings, 'referral', email);

// Serializes entering a code with the account's first top-up or request.
async function lockAccount({ db, user }) {
  const account = await db.row(
    'SELECT email, referred_by FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [user.id],
  );
  if (!account) throw new ApiError('signed_out');
  return account;
}

function findSettledReferral({ db, settings }, email) {
  // Rows from release 1.0.0 hold the digest of the address as it was typed.
  const variants = [normalizeMailbox(email), email.replace(/\+.*@/, '@'), email];
  return db.row('SELECT true FROM settled_referrals WHERE email_digest = ANY ($1)', [
    variants.map((variant) => digestEmail(settings, variant)),
  ]);
}

/** `open` to a code, `pending` until the mailbox's first top-up or request, then `settled`. */
export async function getReferralStatus(ctx, account) {
  if (await findSettledReferral(ctx, account.email)) return 'settled';
  return account.referredBy ? 'pending' : 'open';
}

const findAncestor = (db, userId, ancestorId) =>
  db.row(
    `WITH RECURSIVE referrers (id) AS (
       SELECT referred_by FROM users WHERE id = $1
       UNION SELECT referred_by FROM users JOIN referrers USING (id)
     )
     SELECT id FROM referrers WHERE id = $2`,
    [userId, ancestorId],
  );

export async function enterReferral(ctx, code) {
  const { db, user, rateLimits } = ctx;
  const createCodeError = (errorCode) => new ApiError(errorCode, {}, { field: 'code' });
  // Without this lock, people who enter each other's codes concurrently would each see no cycle.
  await db.rows(`SELECT pg_advisory_xact_lock(hashtext('askaround referrals'))`);

  const account = await lockAccount(ctx);
  const referrer = await db.row(
    'SELECT id, email FROM users WHERE referral_code = $1 FOR KEY SHARE',
    [code],
  );
  if (referrer && normalizeMailbox(referrer.email) === normalizeMailbox(account.email)) {
    throw createCodeError('own_referral_code');
  }
  if (account.referredBy) throw createCodeError('already_referred');
  if (await findSettledReferral(ctx, account.email)) throw createCodeError('referral_too_late');
  if (!referrer) throw createCodeError('unknown_referral_code');
  if (await findAncestor(db, referrer.id, user.id)) throw createCodeError('referral_loop');
  rateLimits.assertWithinLimit(await countCall(db, 'too_many_referrals', referrer.id));

  await db.rows('UPDATE users SET referred_by = $2 WHERE id = $1', [user.id, referrer.id]);
}

/**
 * Call at every top-up and request. The first one from the caller's mailbox settles its referral,
 * and pays both sides if a code was entered.
 */
export async function payReferral(ctx) {
  const { email, referredBy } = await lockAccount(ctx);
  if (await findSettledReferral(ctx, email)) return;
  // Of aliases that get here concurrently, the primary key lets one through.
  const isFirst = await ctx.db.row(
    'INSERT INTO settled_referrals VALUES ($1) ON CONFLICT DO NOTHING RETURNING true',
    [digestEmail(ctx.settings, normalizeMailbox(email))],
  );
  if (!isFirst || !referredBy) return;
  for (const userId of [ctx.user.id, referredBy]) {
    await addCredits(ctx, userId, 'referral', REFERRAL_CREDITS, ctx.user.id);
  }
}
