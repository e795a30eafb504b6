// The ways to find the sellers that may have the next rows of a `kind`, 'plain' or 'boosted'.
// Each may be told how far it is worth looking, its `reach`, and gives three pieces of SQL:
//
// - `table`: its candidates, as a member of a WITH clause
// - `horizon`: the last metre up to which it has missed none
// - `sellers`: `(id, first_seq, last_seq, slots, metres)` for each seller inside the kind's
//   horizon: which of its listings to read, and its branches there, nearest first
import { branchesWithin, IS_BOOSTED, isInIndex, MATCHES, METRES } from './conditions.js';
import { FEW_USES } from './rarestWords.js';
import { nextSpots } from './spots.js';

const EVERY_LISTING = `0 AS first_seq, ${Number.MAX_SAFE_INTEGER} AS last_seq`;

// What is known of a seller before any of its listings is read.
const UNREAD = `${EVERY_LISTING}, NULL::smallint AS only_slot, NULL::int AS least_m`;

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

const withBranches = (kind, sellers) => `
  SELECT id, first_seq, last_seq, slots, metres
  FROM (SELECT *, (TABLE ${kind}_horizon) FROM (${sellers}) AS given OFFSET 0) AS candidate,
  LATERAL (
    SELECT coalesce(array_agg(slot), ARRAY[only_slot]) AS slots,
      coalesce(array_agg(metres), ARRAY[least_m]) AS metres
    FROM (
      SELECT slot, ${METRES} AS metres FROM ${branchesWithin('candidate.id', 'horizon_m')}
      ORDER BY metres, slot OFFSET 0
    ) AS branch
    WHERE only_slot IS NULL HAVING only_slot IS NOT NULL OR count(*) > 0
  ) AS nearby`;

/** The next branches in distance order. Quick when many sellers have a match. */
function walk(kind, { type, isResumed }, reach = 'ask.widestM') {
  const wanted = `ask.${kind}Metres <= ${reach}
    ${isResumed ? `AND ${METRES} >= ask.${kind}Metres` : ''}
    AND ${type === 'items' ? 'has_items' : 'is_own'}`;
  const spots = nextSpots(`ask.${kind}Centre`, reach, wanted);
  const inside = `${kind}_spots WHERE metres <= (TABLE ${kind}_horizon)`;
  return {
    table: `${kind}_spots AS MATERIALIZED (${spots} LIMIT ask.${kind}Batch)`,
    // Unread spots may tie with the last of a full batch, so its metre isn't covered.
    horizon: `least(${reach},
      (SELECT least_m - 1 FROM ${kind}_spots OFFSET ask.${kind}Batch - 1))`,
    // A walk that starts at the buyer has passed all the nearer branches of each seller.
    sellers: isResumed
      ? withBranches(kind, `SELECT business_id AS id, ${UNREAD} FROM ${inside} GROUP BY 1`)
      : `SELECT business_id AS id, ${EVERY_LISTING},
           array_agg(slot) AS slots, array_agg(metres) AS metres
         FROM (SELECT * FROM ${inside} ORDER BY business_id, metres, slot) AS passed GROUP BY 1`,
  };
}

const hitsWhere = (condition, { type }) => `
  SELECT business_id, seq, only_slot, metres_between(area, ask.origin) AS least_m,
    ${IS_BOOSTED} AS boosted
  FROM listings WHERE ${condition} AND ${MATCHES[type]}`;

const sellersOf = (kind, hits) =>
  withBranches(
    kind,
    `SELECT business_id AS id, min(seq) AS first_seq, max(seq) AS last_seq, only_slot, least_m
     FROM ${hits}
     WHERE least_m <= (TABLE ${kind}_horizon) ${kind === 'boosted' ? 'AND boosted' : ''}
       AND (least_m >= ask.${kind}Metres OR only_slot IS NULL)
     GROUP BY id, only_slot, least_m`,
  );

/** Matches from the text index, by the least distance that each can have. Quick when few match. */
function sift(kind, shape, reach = 'ask.siftM') {
  const wanted = `ask.${kind}Metres <= ${reach} AND ${isInIndexWithin(shape, reach)}
    ${kind === 'boosted' ? `AND ${IS_BOOSTED}` : ''}`;
  return {
    table: `${kind}_hits AS MATERIALIZED (${hitsWhere(wanted, shape)})`,
    horizon: `least(${reach}, (
      SELECT least_m FROM ${kind}_hits WHERE only_slot IS NOT NULL AND least_m > ask.${kind}Metres
      ORDER BY least_m OFFSET ask.${kind}Batch - 1 LIMIT 1))`,
    sellers: sellersOf(kind, `${kind}_hits`),
  };
}

const IS_RARE = `(SELECT uses FROM rarest_words) <= ${FEW_USES}`;
const IS_RARE_HIT = `${IS_RARE} AND ${HAS_RAREST_WORDS} AND (area <-> ask.origin) <= ask.widestM`;

/**
 * Every match in the world, read once for both kinds. So few take less time to read than to rule
 * out. If the words turn out to be commoner than that, it finds nothing and covers no ground.
 */
const few = (kind, shape) => ({
  table: kind === 'plain' && `hits AS MATERIALIZED (${hitsWhere(IS_RARE_HIT, shape)})`,
  horizon: `CASE WHEN ${IS_RARE} THEN ask.widestM ELSE -1 END`,
  sellers: sellersOf(kind, 'hits'),
});

export const oneSeller = (kind, id) => withBranches(kind, `SELECT ${id} AS id, ${UNREAD}`);

const business = (kind, _shape, reach = 'ask.widestM') => ({
  horizon: reach,
  sellers: oneSeller(kind, 'ask.businessId'),
});

export const SOURCES = { walk, sift, few, business };
