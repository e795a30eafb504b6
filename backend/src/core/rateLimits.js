import { ApiError } from './apiError.js';
import { prepared } from './database.js';
import { API_ERRORS } from './errors/index.js';

// A rate limit is declared on the error that reports it, as `rateLimit: {limit, per}`.
const WINDOW_SECONDS = { minute: 60, hour: 3600, day: 86_400 };

const NOW_MS = `(date_part('epoch', now()) * 1000)::bigint`;

/**
 * SQL that counts one call by `caller.id`, with `getCountCallValues(code)` as `$2` and `$3`. It
 * returns the usage: the `code`, the `calls` in this window, and the `seconds` until it ends.
 */
export const COUNT_CALL = `
  INSERT INTO rate_limits AS stored
  SELECT $2 || ':' || id, 1, ${NOW_MS} + $3::bigint * 1000 FROM caller
  ON CONFLICT (key) DO UPDATE SET
    points = CASE WHEN stored.expire > ${NOW_MS} THEN stored.points + 1 ELSE 1 END,
    expire = CASE WHEN stored.expire > ${NOW_MS} THEN stored.expire ELSE excluded.expire END
  RETURNING $2::text AS code, points AS calls, (expire - ${NOW_MS} + 999) / 1000 AS seconds`;

export const getCountCallValues = (code) => [code, WINDOW_SECONDS[API_ERRORS[code].rateLimit.per]];

const COUNT_CALL_BY_KEY = prepared(`WITH caller AS (SELECT $1::text AS id) ${COUNT_CALL}`);

/** Counts one call by `key` against the limit of `code`, and returns the usage. */
export const countCall = (db, code, key) =>
  db.row(COUNT_CALL_BY_KEY, [key, ...getCountCallValues(code)]);

function assertWithinLimit({ code, calls, seconds }) {
  const { limit } = API_ERRORS[code].rateLimit;
  if (calls > limit) throw new ApiError(code, { limit }, { retryAfter: seconds });
}

/**
 * Counts live in PostgreSQL, so they hold across API processes. `consumeQuota` and `refundQuota`
 * take a pooled connection: inside a transaction, use `countCall` and `assertWithinLimit`.
 */
export const createRateLimits = (db) => ({
  assertWithinLimit,
  consumeQuota: async (code, key) => assertWithinLimit(await countCall(db, code, key)),
  refundQuota: (code, key) =>
    db.rows('UPDATE rate_limits SET points = points - 1 WHERE key = $1', [`${code}:${key}`]),
});

export const deleteExpiredCounts = (db) =>
  db.rows(`DELETE FROM rate_limits WHERE expire < ${NOW_MS}`);
