import { prepared } from '../core/database.js';
import { COUNT_CALL, getCountCallValues } from '../core/rateLimits.js';
import { ApiError } from '../core/apiError.js';
import { digest, randomToken } from '../core/secrets.js';
import { disconnect } from '../core/sockets.js';
import { readProfile } from './users.js';

const IS_LIVE = `used_at > now() - interval '30 days'`;

const FIND_SESSION = prepared(`
  SELECT users.id, is_reviewer, suspended_at IS NOT NULL AS is_suspended, suspension_reason,
         sessions.id AS session_id, used_at < now() - interval '10 minutes' AS needs_renewal
  FROM sessions JOIN users ON users.id = user_id
  WHERE token_digest = $1 AND ${IS_LIVE}`);

const FIND_SESSION_AND_COUNT_CALL = prepared(`
  WITH caller AS (${FIND_SESSION.text}), usage AS (${COUNT_CALL})
  SELECT caller.*, to_json(usage) AS usage FROM caller, usage`);

/**
 * Finds the `user` who holds `token`, or throws `signed_out`. Given a `rateLimitCode`, it counts
 * the call in the same round trip, and also returns the `usage` for `assertWithinLimit`.
 */
export async function authenticate(db, token, rateLimitCode) {
  if (typeof token !== 'string') throw new ApiError('signed_out');
  const session = await (rateLimitCode
    ? db.row(FIND_SESSION_AND_COUNT_CALL, [digest(token), ...getCountCallValues(rateLimitCode)])
    : db.row(FIND_SESSION, [digest(token)]));
  if (!session) throw new ApiError('signed_out');

  const { needsRenewal, usage, ...user } = session;
  // Renewed at most every ten minutes, so that most reads write nothing to disk.
  if (needsRenewal) {
    await db.rows('UPDATE sessions SET used_at = now() WHERE id = $1', [user.sessionId]);
  }
  return { user, usage };
}

export async function startSession(ctx, userId) {
  const token = randomToken(32);
  await ctx.db.rows('INSERT INTO sessions (user_id, token_digest) VALUES ($1, $2)', [
    userId,
    digest(token),
  ]);
  return { token, user: await readProfile(ctx, userId) };
}

export async function endSession(ctx) {
  await ctx.db.rows('DELETE FROM sessions WHERE id = $1', [ctx.user.sessionId]);
  disconnect(ctx, ctx.user.sessionId);
}

export const deleteExpiredSessions = (db) => db.rows(`DELETE FROM sessions WHERE NOT ${IS_LIVE}`);
