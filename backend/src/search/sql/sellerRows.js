// The rows of one `candidate`: its boosted rows if `candidate.boosted`, otherwise its unboosted rows.
// A row is shown from the branch at `branch_index` in `candidate.slots` and `candidate.distances`.
import {
  ANY_PRICE,
  IS_ALL_IN_RANGE,
  IS_BOOSTED,
  ITEM_PASSES,
  MATCHES,
  sellerPasses,
} from './conditions.js';

const CANDIDATE_LISTINGS = `listings WHERE listings.business_id = candidate.business_id
  AND seq BETWEEN candidate.first_seq AND candidate.last_seq`;
const BOOSTED_ITEMS = `${CANDIDATE_LISTINGS} AND ${ITEM_PASSES} AND ${IS_BOOSTED}`;
const UNBOOSTED_ITEMS = `${CANDIDATE_LISTINGS} AND ${ITEM_PASSES} AND NOT ${IS_BOOSTED}`;

const LISTING_COLUMNS = `seq, result_json, sold_at, branch_count,
  ${IS_ALL_IN_RANGE} AS is_all_in_range`;

const IS_SOLD_AT_NEAREST = 'is_sold_at(sold_at, candidate.slots[1])';
const HAS_FARTHER_BRANCH = 'cardinality(candidate.slots) > 1';
// The subquery runs at most once per candidate.
const SELLING_BRANCH_INDEX = `CASE WHEN few_slots IS NULL
  THEN find_selling_branch(sold_at, candidate.slots)
  ELSE find_min_index(few_slots, (SELECT map_slots_to_indexes(candidate.slots))) END`;

const BOOSTED_ROWS = `
  SELECT ${LISTING_COLUMNS}, CASE WHEN ${IS_SOLD_AT_NEAREST} THEN 1
    WHEN ${HAS_FARTHER_BRANCH} THEN ${SELLING_BRANCH_INDEX} END AS branch_index
  FROM ${BOOSTED_ITEMS} ORDER BY branch_index, seq OFFSET 0`;

const NEAREST_BRANCH_ROWS = `
  SELECT ${LISTING_COLUMNS}, 1 AS branch_index
  FROM ${UNBOOSTED_ITEMS} AND ${IS_SOLD_AT_NEAREST} ORDER BY seq`;

const FARTHER_BRANCH_ROWS = `
  SELECT ${LISTING_COLUMNS}, ${SELLING_BRANCH_INDEX} AS branch_index
  FROM ${UNBOOSTED_ITEMS} AND NOT ${IS_SOLD_AT_NEAREST} ORDER BY branch_index, seq OFFSET 0`;

// The last subquery runs only if the nearest branch sells too few items.
const selectItemRows = ({ foldsBoosted }) => `
  SELECT *, NOT candidate.boosted AND row_number() OVER (ROWS CURRENT ROW) = params.perSeller
    AS is_last_before_fold
  FROM (
    SELECT * FROM (${BOOSTED_ROWS}) AS item WHERE candidate.boosted
    UNION ALL
    SELECT * FROM (${NEAREST_BRANCH_ROWS}) AS item WHERE NOT candidate.boosted
    UNION ALL
    SELECT * FROM (${FARTHER_BRANCH_ROWS}) AS item
    WHERE NOT candidate.boosted AND ${HAS_FARTHER_BRANCH}
    OFFSET params.skipPerSeller
    LIMIT CASE WHEN ${foldsBoosted} OR NOT candidate.boosted THEN params.perSeller END
  ) AS item`;

// Of the branches that tie for nearest, the index of the first that sells a boosted match.
const BOOSTED_BRANCH_INDEX = `(
  SELECT tied_index FROM (
    SELECT unnest(array_positions(candidate.distances, candidate.distances[1])) AS tied_index
  ) AS tied
  WHERE EXISTS (
    SELECT FROM ${BOOSTED_ITEMS} AND is_sold_at(sold_at, candidate.slots[tied_index]) OFFSET 0)
  LIMIT 1)`;

function selectBusinessRows({ strategy }) {
  // That strategy reads only the category's layer, and serves only searches with no other filter.
  const isFilteredByScan = strategy === 'nearest';
  return `
    SELECT ${LISTING_COLUMNS}, coalesce(boosted_index, 1) AS branch_index
    FROM (SELECT ${BOOSTED_BRANCH_INDEX} AS boosted_index OFFSET 0) AS boosted_branch, listings
    WHERE listings.business_id = candidate.business_id AND seq = 0
      AND candidate.boosted = (boosted_index IS NOT NULL)
      AND (${isFilteredByScan} OR ${sellerPasses('candidate.business_id')})
      AND (params.wordQuery IS NULL AND ${ANY_PRICE}
        OR EXISTS (SELECT FROM ${CANDIDATE_LISTINGS} AND ${MATCHES.businesses} OFFSET 0))`;
}

export const selectSellerRows = (options) =>
  options.type === 'items' ? selectItemRows(options) : selectBusinessRows(options);
