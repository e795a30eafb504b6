import { BAND_M } from '@askaround/common/distance';
import { IS_ASSUMED_BOOSTED, IS_BOOSTED } from './conditions.js';
import { detailsOf } from './details.js';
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
  UNION ALL ${oneSeller('boosted', 'ask.assumedBusinessId')}`;

const isPastCursor = (kind) => `(seller.metres[nth], seller.id, seller.slots[nth], seq)
  > (ask.${kind}Metres, ask.${kind}Id, ask.${kind}Slot, ask.${kind}Seq)`;

// Sellers are read nearest first, and a row at a seller's nearest branch is ahead of all that later
// sellers can bring. PostgreSQL stops reading when the running count of those passes its bound.
const nearestRows = (kind, { isResumed }, sellers, ownRows) => `
  SELECT metres, business_id, slot, seq, id, listing, boosted, ends_fold FROM (
    SELECT found.*, count(*) FILTER (WHERE nth = 1) OVER (ROWS UNBOUNDED PRECEDING) AS settled
    FROM (SELECT * FROM (${sellers}) AS placed ORDER BY metres[1], id OFFSET 0) AS seller,
    LATERAL (
      SELECT seller.metres[nth], seller.id AS business_id, seller.slots[nth] AS slot, own.*
      FROM (${ownRows}) AS own ${isResumed ? `WHERE ${isPastCursor(kind)}` : ''}
      LIMIT ask.wanted
    ) AS found
  ) AS counted
  WHERE settled <= ask.wanted ORDER BY ${BY_DISTANCE} LIMIT ask.wanted`;

/**
 * The members of the WITH clause that find one kind of row:
 *
 * - its candidates, and `_horizon`: how far they are complete
 * - `_rows`: the nearest rows inside the horizon, and `_frontier`: a marker just past it
 */
function tablesOf(kind, shape, reach) {
  const boosted = kind === 'boosted';
  const way = shape[`${kind}Source`];
  const source = SOURCES[way](kind, shape, reach);
  const sellers = boosted && shape.assumes ? withAssumed(source.sellers) : source.sellers;
  const ownRows = ROWS[shape.type]({
    boosted,
    folds: !boosted || shape.foldsBoosts,
    isWalked: way === 'walk' && !shape.assumes,
    isBoosted: shape.assumes ? IS_ASSUMED_BOOSTED : IS_BOOSTED,
  });
  return [
    source.table,
    `${kind}_horizon AS MATERIALIZED (SELECT ${source.horizon} AS horizon_m)`,
    `${kind}_rows AS (${nearestRows(kind, shape, sellers, ownRows)})`,
    `${kind}_frontier AS NOT MATERIALIZED (
      SELECT greatest(horizon_m + 1, ask.${kind}Metres) AS metres,
        NULL::uuid, 0::smallint, 0::bigint, NULL::uuid, NULL::tid, ${boosted}, false
      FROM ${kind}_horizon)`,
  ].filter(Boolean);
}

// A row out of range has no `place`.
const RANKED = `
  SELECT *, CASE WHEN is_in_range
      THEN row_number() OVER (ORDER BY NOT is_in_range, ${BY_RANK} ROWS CURRENT ROW) END AS place,
    is_in_range AND ask.needsClosest
      AND row_number() OVER (ORDER BY metres, ${BY_RANK} ROWS CURRENT ROW) = 1 AS is_closest
  FROM (
    TABLE plain_rows UNION ALL TABLE plain_frontier
    UNION ALL TABLE boosted_rows UNION ALL TABLE boosted_frontier
  ) AS found, LATERAL (SELECT metres <= ask.radiusM AS is_in_range) AS judged
  ORDER BY NOT is_in_range, ${BY_RANK}`;

// One column, because the driver's work for each costs more than parsing this does.
const outcomeOf = ({ hasWords }, firstPlace) => `json_build_object(
  'unfinished', max(CASE WHEN boosted THEN 'boosted' ELSE 'plain' END)
    FILTER (WHERE id IS NULL AND (place <= ask.wanted OR is_closest)),
  'rows', json_agg(json_build_array(id, metres, boosted, business_id, slot, seq, ends_fold))
    FILTER (WHERE place BETWEEN ${firstPlace} AND ask.wanted),
  'plainCount', count(id) FILTER (WHERE NOT boosted),
  'plainFrontierM', min(metres) FILTER (WHERE id IS NULL AND NOT boosted),
  'frontierM', min(metres) FILTER (WHERE id IS NULL),
  'closestM', min(metres) FILTER (WHERE is_closest),
  'beyondM', min(metres) FILTER (WHERE id IS NOT NULL AND NOT is_in_range),
  'uses', ${hasWords ? '(SELECT uses FROM rarest_words)' : 0},
  'clock', (extract(epoch FROM ask.clock) * 1e6)::bigint,
  'isTooOld', ask.clock < boosts_kept_since()) AS outcome`;

const bareRows = (shape) => `SELECT ${outcomeOf(shape, 1)} FROM (${RANKED}) AS ranked`;

// The last row wanted is there only to show that another page follows.
const page = (shape) => `
  SELECT ${outcomeOf(shape, 'ask.wanted - 1')},
    string_agg(details, ',') FILTER (WHERE place < ask.wanted) AS items,
    min(details) FILTER (WHERE is_closest) AS closest
  FROM (
    SELECT *,
      CASE WHEN place < ask.wanted OR is_closest THEN ${detailsOf(shape.type)} END AS details
    FROM (${RANKED}) AS shown OFFSET 0
  ) AS described`;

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
  ${tablesOf('plain', shape)},
  boosted_reach AS (SELECT ${BOOSTED_REACH}),
  ${tablesOf('boosted', shape, '(TABLE boosted_reach)')}
  ${shape.hasDetails ? page(shape) : bareRows(shape)}`,
);
