// The ways to find sellers that may have rows from `ask.fromM` on. Each defines two tables:
//
// - `horizon (metres)`: how far the list is complete, which is `ask.toM` or less
// - `seller (id, first_seq, last_seq)`: each candidate once, and which of its listings to read
import { IS_BOOSTED, MATCHES, METRES } from './conditions.js';

const EVERY_LISTING = `0 AS first_seq, ${Number.MAX_SAFE_INTEGER} AS last_seq`;

// Others may tie with the last of a full batch, so its metre is left for the next round.
const horizonOf = (candidates) => `horizon AS MATERIALIZED (
  SELECT least(ask.toM, (
    SELECT metres - 1 FROM ${candidates} ORDER BY metres OFFSET ask.batch - 1 LIMIT 1)) AS metres)`;

/** The next branches in distance order. Quick when many sellers have a match. */
const walk = () => `
  near AS MATERIALIZED (
    SELECT business_id, ${METRES} AS metres FROM spots
    WHERE spots.shelf = ask.shelf AND ${METRES} >= ask.fromM
    ORDER BY point <-> ask.origin LIMIT ask.batch
  ),
  ${horizonOf('near')},
  seller AS (
    SELECT business_id AS id, ${EVERY_LISTING} FROM near
    WHERE metres <= (SELECT metres FROM horizon) GROUP BY business_id
  )`;

/** Matches from the text index, by the least distance that each can have. Quick when few match. */
const sift = (indexed) => (type, kinds) => `
  hit AS MATERIALIZED (
    SELECT business_id, seq, metres_between(area, ask.origin) AS metres,
      cube_is_point(area) AS is_exact
    FROM listings
    WHERE ${indexed} AND ${MATCHES[type]} ${kinds.includes('plain') ? '' : `AND ${IS_BOOSTED}`}
  ),
  ${horizonOf('hit WHERE metres > ask.fromM')},
  seller AS (
    SELECT business_id AS id, min(seq) AS first_seq, max(seq) AS last_seq FROM hit
    WHERE metres <= (SELECT metres FROM horizon) AND (metres >= ask.fromM OR NOT is_exact)
    GROUP BY business_id
  )`;

const oneSeller = () => `
  horizon AS (SELECT ask.toM AS metres),
  seller AS (SELECT ask.businessId AS id, ${EVERY_LISTING})`;

export const SOURCES = {
  walk,
  siftByWords: sift('words @@ ask.wordQuery AND tags @@ ask.tagQuery'),
  siftByTags: sift('tags @@ ask.tagQuery'),
  oneSeller,
};
