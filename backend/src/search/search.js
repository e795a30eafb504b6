import { SEARCH_DEFAULTS } from '@askaround/common/searchConstants';
import { ApiError } from '../core/apiError.js';
import { prepared } from '../core/database.js';

/** The match level of a search with no words. */
const EVERYTHING = { item: {}, seller: {} };

/*
 * `boost_clock` is the latest start or end of a boost in the past minute, which selects the same
 * boosts as now(). A boost whose transaction has not committed starts after it, so later pages
 * exclude that boost too. It is text, since a JavaScript date would drop its microseconds.
 */
const READ_CLOCKS = prepared(`
  SELECT to_json(now()) AS started_at,
         to_json(greatest(
           now() - interval '1 minute',
           (SELECT max(starts_at) FROM boosts WHERE starts_at <= now()),
           (SELECT max(ends_at) FROM boosts WHERE ends_at <= now())
         )) AS boost_clock,
         boosts_kept_since() AS oldest_boost_clock,
         (SELECT greatest(reltuples, 0) FROM pg_class WHERE oid = 'branches'::regclass)
           AS total_branch_count`);

/**
 * Creates the search that the other functions of this domain take. `query` has the parameters of
 * `GET /search` apart from `q`, and:
 *
 * - `userId`: the buyer, whose blocked sellers are left out
 * - `startedAt`, `boostClock`: page one's clocks, for opening hours and for boosts
 * - `only`: 'boosted' or 'unboosted'. With 'boosted', `perSeller` folds the boosted items.
 * - `skipPerSeller`: how many of each seller's first `perSeller` items to leave out
 */
export async function createSearch(db, query) {
  const { type = SEARCH_DEFAULTS.type, radiusKm = SEARCH_DEFAULTS.radiusKm } = query;
  const { oldestBoostClock, ...context } = await db.row(READ_CLOCKS);
  if (new Date(query.boostClock) < oldestBoostClock) throw new ApiError('bad_cursor');

  const radiusM = Math.round(radiusKm * 1000);
  return { ...context, level: EVERYTHING, earlierLevels: [], ...query, type, radiusM };
}
