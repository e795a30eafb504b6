// The ways to find the sellers that may have the next rows of a `kind`, 'plain' or 'boosted'.
// Each gives three pieces of SQL:
//
// - `table`: its candidates, as a member of a WITH clause
// - `cutOff`: the last metre up to which it has missed none, or null if it has them all
// - `sellers`: `(id, first_seq, last_seq, slots, metres)` for each seller inside the kind's
//   horizon: which of its listings to read, and its branches there, nearest first
import { branchesWithin, IS_BOOSTED, isInIndex, MATCHES, METRES } from './conditions.js';
import { nextSpots } from './spots.js';

const EVERY_LISTING = `0 AS first_seq, ${Number.MAX_SAFE_INTEGER} AS last_seq`;

const HAS_RAREST_WORDS = 'words @@ (SELECT query FROM rarest_words)';

// How far to look may be known only here, so the statement is given several circles to pick from.
const isInIndexWithin = ({ hasWords, tagCount }, metres) =>
  [
    hasWords && HAS_RAREST_WORDS,
    isInIndex({ wordCount: 0, tagCount }),
    `tags @@ ask.placeQueries[width_bucket(${metres} - 1, ask.placeReaches) + 1]`,
  ]
    .filter(Boolean)
    .join(' AND ');

const lastOfBatch = (kind, candidates) => `(
  SELECT least_m FROM ${candidates} ORDER BY least_m OFFSET ask.${kind}Batch - 1 LIMIT 1)`;

const withBranches = (kind, sellers) => `
  SELECT id, first_seq, last_seq, slots, metres
  FROM (SELECT *, (TABLE ${kind}_horizon) FROM (${sellers}) AS given OFFSET 0) AS candidate,
  LATERAL (
    SELECT array_agg(slot) AS slots, array_agg(metres) AS metres FROM (
      SELECT slot, ${METRES} AS metres FROM ${branchesWithin('candidate.id', 'horizon_m')}
      ORDER BY metres, slot
    ) AS branch
    HAVING count(*) > 0
  ) AS nearby`;

/** The next branches in distance order. Quick when many sellers have a match. */
function walk(kind, { type, isResumed }, when = 'true') {
  const wanted = `${when} AND ask.${kind}Metres <= (TABLE ${kind}_reach)
    AND ${METRES} >= ask.${kind}Metres ${type === 'items' ? 'AND has_items' : ''}`;
  const spots = nextSpots(`ask.${kind}Centre`, `(TABLE ${kind}_reach)`, wanted);
  const inside = `${kind}_spots WHERE metres <= (TABLE ${kind}_horizon)`;
  return {
    table: `${kind}_spots AS MATERIALIZED (${spots} LIMIT ask.${kind}Batch)`,
    // Unread spots may tie with the last of a full batch, so its metre isn't covered.
    cutOff: `${lastOfBatch(kind, `${kind}_spots`)} - 1`,
    // A walk that starts at the buyer has passed all the nearer branches of each seller.
    sellers: isResumed
      ? withBranches(kind, `SELECT business_id AS id, ${EVERY_LISTING} FROM ${inside} GROUP BY 1`)
      : `SELECT business_id AS id, ${EVERY_LISTING},
           array_agg(slot) AS slots, array_agg(metres) AS metres
         FROM (SELECT * FROM ${inside} ORDER BY business_id, metres, slot) AS passed GROUP BY 1`,
  };
}

/** Matches from the text index, by the least distance that each can have. Quick when few match. */
function sift(kind, shape, conditions = [isInIndexWithin(shape, `(TABLE ${kind}_reach)`)]) {
  const hitsFor = (condition) => `
    SELECT business_id, seq, metres_between(area, ask.origin) AS least_m,
      cube_is_point(area) AS is_exact
    FROM listings
    WHERE ask.${kind}Metres <= (TABLE ${kind}_reach) AND ${condition} AND ${MATCHES[shape.type]}
      ${kind === 'boosted' ? `AND ${IS_BOOSTED}` : ''}`;
  return {
    table: `${kind}_hits AS MATERIALIZED (${conditions.map(hitsFor).join(' UNION ALL ')})`,
    cutOff: lastOfBatch(kind, `${kind}_hits WHERE is_exact AND least_m > ask.${kind}Metres`),
    sellers: withBranches(
      kind,
      `SELECT business_id AS id, min(seq) AS first_seq, max(seq) AS last_seq FROM ${kind}_hits
       WHERE least_m <= (TABLE ${kind}_horizon) AND (least_m >= ask.${kind}Metres OR NOT is_exact)
       GROUP BY 1`,
    ),
  };
}

export const oneSeller = (kind, id) => ({
  sellers: withBranches(kind, `SELECT ${id} AS id, ${EVERY_LISTING}`),
});

// Counted in listings that have the search's rarest word. They change only the speed.
const IS_RARE = '(SELECT uses FROM rarest_words) <= 250';
const IS_COMMON = '(SELECT uses FROM rarest_words) > 5000';

/** By name: the ways to use together, and how far a plain row is worth looking for. */
export const SOURCES = {
  walk: (kind, shape) => ({ ways: [walk(kind, shape)], reach: 'ask.widestM' }),
  sift: (kind, shape) => ({ ways: [sift(kind, shape)], reach: 'ask.siftM' }),
  business: (kind) => ({ ways: [oneSeller(kind, 'ask.businessId')], reach: 'ask.widestM' }),
  byRarity: (kind, shape) => ({
    ways: [
      walk(kind, shape, IS_COMMON),
      sift(kind, shape, [
        // So few listings, wherever they are, take less time to read than to rule out.
        `${IS_RARE} AND ${HAS_RAREST_WORDS}`,
        `NOT ${IS_RARE} AND NOT ${IS_COMMON} AND ${isInIndexWithin(shape, 'ask.radiusM')}`,
      ]),
    ],
    reach: `CASE WHEN ${IS_RARE} OR ${IS_COMMON} THEN ask.widestM ELSE ask.radiusM END`,
  }),
};
