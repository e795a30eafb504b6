// Index scans that find the sellers which may have the next rows of one `kind`: 'unboosted' or
// 'boosted'. A scan looks no farther than `maxMetres`, and returns three SQL fragments:
//
// - `cte`: the rows that it reads, as a member of a WITH clause
// - `coveredM`: the distance up to which it has missed no seller
// - `candidates`: `(business_id, first_seq, last_seq, slots, distances)` for each seller within that
//   distance: the range of listings to read, and its branches within the distance, nearest first
import { branchesWithin, IS_BOOSTED, isInIndex, MATCHES, METRES } from './conditions.js';
import { MIN_LATER_METRES, selectNearestPoints } from './branchPoints.js';
import { FEW_USES } from './rarestWords.js';

const ALL_LISTINGS = `0 AS first_seq, ${Number.MAX_SAFE_INTEGER} AS last_seq`;
const HAS_RAREST_WORDS = 'words @@ (SELECT query FROM rarest_words)';
const WORDS_ARE_RARE = `(SELECT uses FROM rarest_words) <= ${FEW_USES}`;

const joinConditions = (conditions) => conditions.filter(Boolean).join(' AND ');

/** Adds `slots` and `distances` to `sellers`. A seller with an `only_slot` needs no index lookup. */
const joinBranches = (kind, sellers) => `
  SELECT business_id, first_seq, last_seq, slots, distances
  FROM (${sellers} OFFSET 0) AS seller, LATERAL (
    SELECT coalesce(array_agg(slot), ARRAY[only_slot]) AS slots,
      coalesce(array_agg(metres), ARRAY[min_metres]) AS distances
    FROM (
      SELECT slot, ${METRES} AS metres
      FROM ${branchesWithin('seller.business_id', `${kind}_scan.covered_m`)}
      ORDER BY metres, slot OFFSET 0
    ) AS branch
    WHERE only_slot IS NULL HAVING only_slot IS NOT NULL OR count(*) > 0
  ) AS nearby`;

/** The candidates for a query that selects business ids. */
export const selectCandidatesById = (kind, businessIds) =>
  joinBranches(
    kind,
    `SELECT business_id, ${ALL_LISTINGS}, NULL::smallint AS only_slot, NULL::int AS min_metres
     FROM (${businessIds}) AS ids (business_id)`,
  );

/** Reads the next branches in distance order. Fast when many sellers match. */
function scanNearest(kind, { type, startsAtOrigin }, maxMetres) {
  const conditions = [
    `params.${kind}StartM <= ${maxMetres}`,
    !startsAtOrigin && `${METRES} >= params.${kind}StartM`,
    type === 'items' ? 'has_items' : 'has_business',
  ];
  const batchSize = `params.${kind}BatchSize`;
  const points = selectNearestPoints({
    centre: `params.${kind}Centre`,
    maxMetres,
    condition: joinConditions(conditions),
    batchSize,
  });
  const coveredPoints = `${kind}_points WHERE metres <= ${kind}_scan.covered_m`;
  return {
    cte: `${kind}_points AS MATERIALIZED (${points})`,
    // Unread points may tie with the last point of a full batch, so its distance is not covered.
    coveredM: `least(${maxMetres}, (
      SELECT ${MIN_LATER_METRES} - 1 FROM ${kind}_points
      WHERE position_rank = ${batchSize} LIMIT 1))`,
    // A scan from the origin has read every covered branch of each seller.
    candidates: startsAtOrigin
      ? `SELECT business_id, ${ALL_LISTINGS},
           array_agg(slot) AS slots, array_agg(metres) AS distances
         FROM (SELECT * FROM ${coveredPoints} ORDER BY business_id, metres, slot) AS sorted
         GROUP BY business_id`
      : selectCandidatesById(kind, `SELECT DISTINCT business_id FROM ${coveredPoints}`),
  };
}

const selectMatches = (type, indexCondition) => `
  SELECT business_id, seq, only_slot, metres_between(area, params.origin) AS min_metres,
    ${IS_BOOSTED} AS boosted
  FROM listings WHERE ${indexCondition} AND ${MATCHES[type]}`;

const selectMatchedSellers = (kind) =>
  joinBranches(
    kind,
    `SELECT business_id, min(seq) AS first_seq, max(seq) AS last_seq, only_slot, min_metres
     FROM matches
     WHERE min_metres <= ${kind}_scan.covered_m ${kind === 'boosted' ? 'AND boosted' : ''}
       AND (min_metres >= params.${kind}StartM OR only_slot IS NULL)
     GROUP BY business_id, only_slot, min_metres`,
  );

/** Reads the matches in nearby grid cells from the text index. Fast when few listings match. */
function scanTextIndex(kind, { type, hasWords, tagCount }, maxMetres) {
  const conditions = [
    kind === 'boosted' && `params.boostedStartM <= ${maxMetres} AND ${IS_BOOSTED}`,
    hasWords && HAS_RAREST_WORDS,
    isInIndex({ wordCount: 0, tagCount }),
    // `maxMetres` may be known only at run time, so the caller passes cells for several radii.
    `tags @@ params.cellQueries[width_bucket(${maxMetres} - 1, params.cellRadii) + 1]::tsquery`,
  ];
  return {
    cte: `matches AS MATERIALIZED (${selectMatches(type, joinConditions(conditions))})`,
    coveredM: `least(${maxMetres}, (
      SELECT min_metres FROM matches WHERE only_slot IS NOT NULL AND min_metres > params.${kind}StartM
      ORDER BY min_metres OFFSET params.${kind}BatchSize - 1 LIMIT 1))`,
    candidates: selectMatchedSellers(kind),
  };
}

/** Reads every match worldwide. If the words are not rare, it reads nothing and covers nothing. */
function scanRareWords(kind, { type }, maxMetres) {
  const condition = `${WORDS_ARE_RARE} AND ${HAS_RAREST_WORDS}
    AND (area <-> params.origin) <= ${maxMetres}`;
  return {
    cte: `matches AS MATERIALIZED (${selectMatches(type, condition)})`,
    coveredM: `CASE WHEN ${WORDS_ARE_RARE} THEN ${maxMetres} ELSE -1 END`,
    candidates: selectMatchedSellers(kind),
  };
}

/** Takes boosted candidates from the `matches` that the unboosted scan has read. */
const reuseMatches = (kind, _options, maxMetres) => ({
  coveredM: maxMetres,
  candidates: selectMatchedSellers(kind),
});

/** Reads the nearest branches of `params.businessId`. */
const scanOneBusiness = (kind, _options, maxMetres) => ({
  coveredM: `least(${maxMetres}, (
    SELECT ${METRES} AS metres FROM ${branchesWithin('params.businessId', maxMetres)}
    ORDER BY metres OFFSET params.${kind}BatchSize LIMIT 1))`,
  candidates: selectCandidatesById(kind, 'SELECT params.businessId'),
});

/** The scan that each strategy uses for each kind of row. */
export const SCANS = {
  nearest: { unboosted: scanNearest, boosted: scanNearest },
  nearestFiltered: { unboosted: scanNearest, boosted: scanTextIndex },
  textIndex: { unboosted: scanTextIndex, boosted: reuseMatches },
  rareWords: { unboosted: scanRareWords, boosted: reuseMatches },
  oneBusiness: { unboosted: scanOneBusiness, boosted: scanOneBusiness },
};
