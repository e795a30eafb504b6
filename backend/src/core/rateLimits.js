import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { refusal } from './refusal.js';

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

/** Counts live in PostgreSQL, so they hold across API processes. */
export function createRateLimits(db) {
  const limiters = Object.fromEntries(
    Object.entries(RATES).map(([name, [points, duration]]) => [
      name,
      new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration,
      }),
    ]),
  );

  return {
    async spend(name, key) {
      try {
        await limiters[name].consume(key);
      } catch (outcome) {
        if (outcome instanceof Error) throw outcome;
        const retryAfter = Math.ceil(outcome.msBeforeNext / 1000);
        throw refusal(name, { limit: limiters[name].points }, { retryAfter });
      }
    },
    giveBack: (name, key) => limiters[name].reward(key),
  };
}

export const forgetOldCounts = (db) =>
  db.rows('DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000');
