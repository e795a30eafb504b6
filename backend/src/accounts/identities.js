import { ApiError } from '../core/apiError.js';
import { digest, randomToken } from '../core/secrets.js';
import { disconnect } from '../core/sockets.js';
import { findOrCreateUser } from './users.js';

/** The app has the provider put this in the id token, so that each token signs in once. */
export async function issueNonce(db) {
  const nonce = randomToken(16);
  await db.rows('INSERT INTO sign_in_nonces (digest) VALUES ($1)', [digest(nonce)]);
  return nonce;
}

async function spendNonce(db, nonce) {
  const spent = await db.row(
    'DELETE FROM sign_in_nonces WHERE digest = $1 AND expires_at > now() RETURNING digest',
    [digest(nonce)],
  );
  if (!spent) throw new ApiError('bad_id_token');
}

export const deleteExpiredNonces = (db) =>
  db.rows('DELETE FROM sign_in_nonces WHERE expires_at < now()');

/** The account of a social identity. It joins an existing one only if it proves the email. */
export async function resolveUserByIdentity(ctx, { authId, email, nonce, provesEmail }) {
  const { db, language } = ctx;
  await spendNonce(db, nonce);
  const linked = await db.row('SELECT id FROM users WHERE auth_id = $1', [authId]);
  if (linked) return linked.id;

  const id = await findOrCreateUser(db, email, language);
  // now() is when this transaction began, so it matches only an account made just above.
  const { isNew } = await db.row('SELECT created_at = now() AS is_new FROM users WHERE id = $1', [
    id,
  ]);
  if (!isNew && !provesEmail) throw new ApiError('use_email_code');
  await dropUnprovenIdentity(ctx, id);
  await db.rows('UPDATE users SET auth_id = $2, email_is_proven = $3 WHERE id = $1', [
    id,
    authId,
    provesEmail,
  ]);
  return id;
}

/** The account of someone who has just shown that they read this mailbox. */
export async function resolveUserByEmail(ctx, email) {
  const id = await findOrCreateUser(ctx.db, email, ctx.language);
  await dropUnprovenIdentity(ctx, id);
  return id;
}

// Whoever opened an account in this email's name without proof must not share it with its owner.
async function dropUnprovenIdentity(ctx, userId) {
  const ended = await ctx.db.rows(
    `WITH claimed AS (
       UPDATE users SET auth_id = NULL, email_is_proven = true
       WHERE id = $1 AND NOT email_is_proven RETURNING id)
     DELETE FROM sessions USING claimed WHERE user_id = claimed.id RETURNING sessions.id`,
    [userId],
  );
  for (const session of ended) disconnect(ctx, session.id);
}
