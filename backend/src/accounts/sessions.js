import { prepared } from '../core/database.js';
import { countCall, rateValues } from '../core/rateLimits.js';
import { ApiError } from '../core/apiError.js';
import { digest, randomToken } from '../core/secrets.js';
import { disconnect } from '../core/sockets.js';
import { readProfile } from './users.js';

const IS_LIVE = `used_at > now() - interval '30 days'`;

const FIND = prepared(`
  SELECT users.id, users.is_reviewer, sessions.id AS session_id,
         used_at < now() - interval '10 minutes' AS needs_renewal
  FROM sessions JOIN users ON users.id = user_id
  WHERE token_digest = $1 AND ${IS_LIVE}`);

const FIND_AND_COUNT = prepared(`
  WITH caller AS (${FIND.text}), tally AS (${countCall('caller')})
  SELECT caller.*, to_json(tally) AS tally FROM caller, tally`);

/**
 * Who holds this token: `{id, isReviewer, sessionId}`. Given the name of a `rate` limit, it counts
 * the call in the same trip, and adds the `tally` for `rateLimits.consumeQuota`.
 */
export async function authenticate(db, token, rate) {
  const [sql, values] = rate ? [FIND_AND_COUNT, rateValues(rate)] : [FIND, []];
  const found = typeof token === 'string' && (await db.row(sql, [digest(token), ...values]));
  if (!found) throw new ApiError('signed_out');
  const { needsRenewal, ...user } = found;
  // Renewed only now and then, so that reads stay reads.
  if (needsRenewal) {
    await db.rows('UPDATE sessions SET used_at = now() WHERE id = $1', [user.sessionId]);
  }
  return user;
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
