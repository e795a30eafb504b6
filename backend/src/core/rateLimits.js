import { prepared } from './database.js';
import { ApiError } from './apiError.js';

const [MINUTE, HOUR, DAY] = [60, 3600, 86_400];

// Each name is also the code of the refusal that states the limit.
const RATES = {
  too_many_searches: [300, MINUTE],
  too_many_codes: [5, HOUR],
  too_many_sign_ins: [600, HOUR],
  too_many_uploads: [500, DAY],
  too_many_requests: [50, DAY],
  too_many_descriptions: [50, DAY],
  too_many_invitations: [200, DAY],
  too_many_messages: [120, MINUTE],
};

const NOW_MS = `(date_part('epoch', now()) * 1000)::bigint`;

/**
 * SQL that counts a call against the limit in `$2` and `$3` (see `rateValues`), for each `id` in
 * `callers`. It returns the tally: `calls` so far, and the `seconds` until they are forgotten.
 */
export const countCall = (callers) => `
  INSERT INTO rate_limits AS earlier
  SELECT $2 || ':' || id, 1, ${NOW_MS} + $3::bigint * 1000 FROM ${callers}
  ON CONFLICT (key) DO UPDATE SET
    points = CASE WHEN earlier.expire > ${NOW_MS} THEN earlier.points + 1 ELSE 1 END,
    expire = CASE WHEN earlier.expire > ${NOW_MS} THEN earlier.expire ELSE excluded.expire END
  RETURNING points AS calls, (expire - ${NOW_MS} + 999) / 1000 AS seconds`;

export const rateValues = (name) => [name, RATES[name][1]];

const COUNT = prepared(countCall('(SELECT $1::text AS id) AS caller'));

/** Counts live in PostgreSQL, so they hold across API processes. */
export const createRateLimits = (db) => ({
  /** Refuses a call that is over the limit. One that is already counted brings its `tally`. */
  async consumeQuota(name, key, tally) {
    const { calls, seconds } = tally ?? (await db.row(COUNT, [key, ...rateValues(name)]));
    const [limit] = RATES[name];
    if (calls > limit) throw new ApiError(name, { limit }, { retryAfter: seconds });
  },
  refundQuota: (name, key) =>
    db.rows('UPDATE rate_limits SET points = points - 1 WHERE key = $1', [`${name}:${key}`]),
});

export const deleteExpiredCounts = (db) =>
  db.rows(`DELETE FROM rate_limits WHERE expire < ${NOW_MS}`);
