// The ways to find sellers that may have rows from `ask.fromM` on. Each defines two tables:
//
// - `horizon (horizon_m)`: how far the list is complete, which is `ask.toM` or less
// - `seller (id, first_seq, last_seq, horizon_m)`: each candidate once, and which listings to read
import { IS_BOOSTED, isInIndex, MATCHES } from './conditions.js';
import { NEXT_SPOTS } from './spots.js';

const EVERY_LISTING = `0 AS first_seq, ${Number.MAX_SAFE_INTEGER} AS last_seq`;

// Others may tie with the last of a full batch, so its metre is left for the next round.
const horizonOf = (candidates) => `horizon AS MATERIALIZED (
  SELECT least(ask.toM, (
    SELECT least_m - 1 FROM ${candidates} ORDER BY least_m OFFSET ask.batch - 1 LIMIT 1
  )) AS horizon_m)`;

/** The next branches in distance order. Quick when many sellers have a match. */
const walk = () => `
  near AS MATERIALIZED (${NEXT_SPOTS}),
  ${horizonOf('near')},
  seller AS (
    SELECT business_id AS id, ${EVERY_LISTING}, (TABLE horizon) FROM near
    WHERE metres <= (TABLE horizon) GROUP BY business_id OFFSET 0
  )`;

/** Matches from the text index, by the least distance that each can have. Quick when few match. */
const sift = ({ type, kinds, ...shape }) => `
  hit AS MATERIALIZED (
    SELECT business_id, seq, metres_between(area, ask.origin) AS least_m,
      cube_is_point(area) AS is_exact
    FROM listings
    WHERE ${isInIndex(shape)} AND ${MATCHES[type]}
      ${kinds.includes('plain') ? '' : `AND ${IS_BOOSTED}`}
  ),
  ${horizonOf('hit WHERE least_m > ask.fromM')},
  seller AS (
    SELECT business_id AS id, min(seq) AS first_seq, max(seq) AS last_seq, (TABLE horizon)
    FROM hit
    WHERE least_m <= (TABLE horizon) AND (least_m >= ask.nearestM OR NOT is_exact)
    GROUP BY business_id
  )`;

const oneSeller = () => `
  horizon AS (SELECT ask.toM AS horizon_m),
  seller AS (SELECT ask.businessId AS id, ${EVERY_LISTING}, ask.toM AS horizon_m)`;

export const SOURCES = { walk, sift, oneSeller };
