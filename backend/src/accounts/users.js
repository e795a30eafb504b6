import { randomInt } from 'node:crypto';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';

// No 0, O, 1, I or L, since people read these codes aloud and copy them by hand.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newReferralCode = () =>
  Array.from({ length: 8 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

/** The account as its own holder sees it. */
export async function readProfile({ db, settings }, userId) {
  const user = await db.row(
    `SELECT id, auth_id, name, phone, email, language, notifications, is_reviewer, referral_code,
            referred_by, credit_balance, created_at, suspended_at, suspension_reason
     FROM users WHERE id = $1`,
    [userId],
  );
  if (!user) throw new ApiError('signed_out');
  return { ...user, currency: settings.CURRENCY };
}

export async function findOrCreateUser(db, email, language = 'en') {
  await db.rows(
    `INSERT INTO users (email, language, referral_code) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
    [email, language, newReferralCode()],
  );
  const user = await db.row('SELECT id FROM users WHERE email = $1', [email]);
  // No row means that the conflict was the referral code's.
  return user?.id ?? findOrCreateUser(db, email, language);
}

export const updateProfile = (db, userId, { name, phone, language, notifications = {} }) =>
  db.rows(
    `UPDATE users
     SET name = coalesce($2, name), phone = CASE WHEN $3 THEN $4 ELSE phone END,
         language = coalesce($5, language), notifications = notifications || $6
     WHERE id = $1`,
    [userId, name, phone !== undefined, phone, language, notifications],
  );

export const setReviewer = (db, email, isReviewer) =>
  db.row('UPDATE users SET is_reviewer = $2 WHERE email = $1 RETURNING id', [email, isReviewer]);

/** Suspends an account with a `reason` that its owner sees, or restores it if `reason` is null. */
export async function setSuspension(ctx, userId, reason) {
  await ctx.db.rows(
    `UPDATE users
     SET suspension_reason = $2, suspended_at = CASE WHEN $2::text IS NOT NULL THEN now() END
     WHERE id = $1`,
    [userId, reason],
  );
  emitCacheInvalidation(ctx, [userId], 'Me');
}
