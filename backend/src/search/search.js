import { SEARCH_DEFAULTS } from '@askaround/common/searchConstants';
import sql from 'sql-template-tag';
import { ApiError } from '../core/apiError.js';
import { buildFilterCandidates } from './candidates.js';
import { hasPriceFilter } from './filters.js';
import { MAX_TEXT_PATH_LISTINGS } from './planning.js';
import { runStatement } from './statement.js';

/** The match level of a search with no words. */
export const EVERYTHING = { item: {}, seller: {} };

/*
 * `boost_clock` is the latest start or end of a boost in the past minute, which selects the same
 * boosts as now(). A boost whose transaction has not committed starts after it, so later pages
 * exclude that boost too. It is text, since a JavaScript date would drop its microseconds.
 */
async function readClocksAndCounts(db, query) {
  const filterFrequency =
    query.category || hasPriceFilter(query)
      ? sql`(SELECT count(*)
             FROM (${buildFilterCandidates(query)} LIMIT ${MAX_TEXT_PATH_LISTINGS}) AS listings)`
      : sql`NULL`;
  const [row] = await runStatement(
    db,
    sql`
      SELECT to_json(now()) AS started_at,
             to_json(greatest(
               now() - interval '1 minute',
               (SELECT max(starts_at) FROM boosts WHERE starts_at <= now()),
               (SELECT max(ends_at) FROM boosts WHERE ends_at <= now())
             )) AS boost_clock,
             boosts_kept_since() AS oldest_boost_clock,
             (SELECT greatest(reltuples, 0) FROM pg_class WHERE oid = 'branches'::regclass)
               AS total_branch_count,
             ${filterFrequency} AS filter_frequency`,
  );
  return row;
}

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
  const { oldestBoostClock, ...context } = await readClocksAndCounts(db, { ...query, type });
  if (new Date(query.boostClock) < oldestBoostClock) throw new ApiError('bad_cursor');

  const radiusM = Math.round(radiusKm * 1000);
  return { ...context, level: EVERYTHING, earlierLevels: [], ...query, type, radiusM };
}
