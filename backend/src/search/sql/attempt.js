import { BAND_M } from '@askaround/common/distance';
import { IS_ASSUMED_BOOSTED, IS_BOOSTED } from './conditions.js';
import { DETAILS } from './details.js';
import { BY_DISTANCE, BY_RANK } from './order.js';
import { RAREST_WORDS } from './rarestWords.js';
import { ROWS } from './rows.js';
import { oneSeller, SOURCES } from './sources.js';
import { statementsBy } from './statement.js';

// A boost in a later band than the last plain row found can't come before any of them.
const BOOSTED_REACH = `least(ask.widestM, ${BAND_M} - 1 + ${BAND_M} * (coalesce(
  (SELECT metres FROM plain_rows OFFSET ask.wanted - 1),
  (SELECT metres FROM plain_frontier)) / ${BAND_M}))`;

// A boost that is only assumed is in no index, so its seller is added by name.
const withAssumed = (sellers) => `
  SELECT * FROM (${sellers}) AS indexed WHERE id <> ask.assumedBusinessId
  UNION ALL ${oneSeller('boosted', 'ask.assumedBusinessId').sellers}`;

// Sellers are read nearest first, and a row at a seller's nearest branch is ahead of all that later
// sellers can bring. PostgreSQL stops reading when the running count of those passes its bound.
const nearestRows = (kind, sellers, ownRows) => `
  SELECT metres, business_id, slot, seq, id, boosted, ends_fold FROM (
    SELECT found.*, count(*) FILTER (WHERE nth = 1) OVER (ROWS UNBOUNDED PRECEDING) AS settled
    FROM (SELECT * FROM (${sellers}) AS placed ORDER BY metres[1], id OFFSET 0) AS seller,
    LATERAL (
      SELECT seller.metres[nth], seller.id AS business_id, seller.slots[nth] AS slot, own.*
      FROM (${ownRows}) AS own
      WHERE (seller.metres[nth], seller.id, seller.slots[nth], seq)
        > (ask.${kind}Metres, ask.${kind}Id, ask.${kind}Slot, ask.${kind}Seq)
      LIMIT ask.wanted
    ) AS found
  ) AS counted
  WHERE settled <= ask.wanted ORDER BY ${BY_DISTANCE} LIMIT ask.wanted`;

/**
 * The members of the WITH clause that find one kind of row:
 *
 * - `_reach`: how far it is worth looking, and `_horizon`: how far the candidates are complete
 * - `_rows`: the nearest rows inside the horizon, and `_frontier`: a marker just past it
 */
function tablesOf(kind, source, shape) {
  const boosted = kind === 'boosted';
  const { ways, reach } = SOURCES[source](kind, shape);
  const pieces = (name) => ways.flatMap((way) => way[name] ?? []);
  const indexed = pieces('sellers').join(' UNION ALL ');
  const sellers = boosted && shape.assumes ? withAssumed(indexed) : indexed;
  const ownRows = ROWS[shape.type]({
    boosted,
    folds: !boosted || shape.foldsBoosts,
    isBoosted: shape.assumes ? IS_ASSUMED_BOOSTED : IS_BOOSTED,
  });
  return [
    `${kind}_reach AS (SELECT ${boosted ? BOOSTED_REACH : reach})`,
    ...pieces('table'),
    `${kind}_horizon AS MATERIALIZED (
      SELECT least(${[`(TABLE ${kind}_reach)`, ...pieces('cutOff')]}) AS horizon_m)`,
    `${kind}_rows AS (${nearestRows(kind, sellers, ownRows)})`,
    `${kind}_frontier AS (
      SELECT greatest(horizon_m + 1, ask.${kind}Metres) AS metres,
        NULL::uuid, 0::smallint, 0::bigint, NULL::uuid, ${boosted}, false
      FROM ${kind}_horizon)`,
  ];
}

const BARE = `json_build_array(id, metres, boosted, business_id, slot, seq, ends_fold)`;

const detailsOf = (type) => `(
  SELECT coalesce(json_agg(${DETAILS[type]}), '[]')
  FROM ((TABLE ranked LIMIT ask.wanted - 1) UNION ALL TABLE closest) AS shown
  WHERE NOT EXISTS (TABLE blocking))`;

/**
 * One attempt at a page, in one trip. The first N rows are always among the N nearest plain ones
 * and the N nearest boosted ones, so it finds those and ranks them together.
 *
 * Each kind also adds a frontier: a row with no id, at the first metre that wasn't searched. If no
 * frontier is ranked onto the page, nothing unseen belongs there, and the page is exact.
 */
export const attemptFor = statementsBy(
  (shape) => `
  WITH ${shape.hasWords ? `rarest_words AS MATERIALIZED (${RAREST_WORDS}),` : ''}
  ${tablesOf('plain', shape.plainSource, shape)},
  ${tablesOf('boosted', shape.boostedSource, shape)},
  found AS (
    TABLE plain_rows UNION ALL TABLE plain_frontier
    UNION ALL TABLE boosted_rows UNION ALL TABLE boosted_frontier
  ),
  ranked AS (SELECT * FROM found WHERE metres <= ask.radiusM ORDER BY ${BY_RANK} LIMIT ask.wanted),
  closest AS (
    SELECT * FROM found WHERE metres <= ask.radiusM AND ask.needsClosest
    ORDER BY metres, ${BY_RANK} LIMIT 1
  ),
  blocking AS (
    SELECT boosted FROM (TABLE ranked UNION ALL TABLE closest) AS needed WHERE id IS NULL
  )
  SELECT
    ARRAY(SELECT CASE WHEN boosted THEN 'boosted' ELSE 'plain' END FROM blocking) AS unfinished,
    (SELECT count(*) FROM plain_rows) AS plain_count,
    (SELECT metres FROM plain_frontier) AS plain_frontier_m,
    (SELECT coalesce(json_agg(${BARE}), '[]') FROM ranked) AS rows,
    (SELECT metres FROM closest) AS closest_m,
    (SELECT ${BARE} FROM found WHERE metres > ask.radiusM ORDER BY metres LIMIT 1) AS beyond,
    ${shape.hasDetails ? detailsOf(shape.type) : 'NULL'} AS details,
    (extract(epoch FROM ask.clock) * 1e6)::bigint AS clock,
    ask.clock < boosts_kept_since() AS is_too_old`,
);
