// Reads candidates in result order, and stops as soon as they have produced enough rows.
import { buildSortKey } from './order.js';
import { selectSellerRows } from './sellerRows.js';

// `first_m` is the first of the candidate's distances that is not below the start distance.
const labelCandidates = (kind, candidates) => `
  SELECT *, ${kind === 'boosted'} AS boosted,
    distances[width_bucket(params.${kind}StartM - 1, distances) + 1] AS first_m
  FROM (${candidates}) AS ${kind}_candidate`;

const sortCandidates = (unboosted, boosted) => `
  SELECT * FROM (
    ${labelCandidates('unboosted', unboosted)} UNION ALL ${labelCandidates('boosted', boosted)}
  ) AS any_candidate
  ORDER BY ${buildSortKey('first_m', 'boosted')}, business_id OFFSET 0`;

// Only rows of the cursor's own kind can tie with it. For the others, the start distance is enough.
const IS_AFTER_CURSOR = `metres >= first_m
  AND (params.afterMetres IS NULL OR boosted <> params.afterBoosted
    OR (metres, business_id, slot, seq)
      > (params.afterMetres, params.afterBusinessId, params.afterSlot, params.afterSeq))`;

// A row `is_final` when it sorts before every row of the later candidates.
const selectCandidateRows = (options, candidates) => `
  SELECT business_id, boosted, next_row.*, metres = first_m AS is_final
  FROM (${candidates}) AS candidate, LATERAL (
    SELECT * FROM (
      SELECT *, distances[branch_index] AS metres, slots[branch_index] AS slot
      FROM (${selectSellerRows(options)}) AS seller_row
    ) AS located
    WHERE ${IS_AFTER_CURSOR} LIMIT params.rowLimit
  ) AS next_row`;

const addRunningTotals = (rows) => `
  SELECT *, count(*) FILTER (WHERE is_final) OVER preceding_rows AS final_count,
    bool_or(is_final AND NOT boosted) OVER preceding_rows AS has_unboosted
  FROM (${rows}) AS candidate_row
  WINDOW preceding_rows AS (ROWS UNBOUNDED PRECEDING)`;

// When boosted rows fill the page, the closest row may be the first unboosted one after them.
const IS_ENOUGH = `is_final AND metres > params.radiusM
  OR final_count >= params.rowLimit AND (has_unboosted OR NOT params.needsClosest)`;

// PostgreSQL stops reading when a running count exceeds its bound in the outer WHERE clause.
const stopWhenEnough = (rows) => `
  SELECT * FROM (
    SELECT *, count(*) FILTER (WHERE ${IS_ENOUGH}) OVER (ROWS UNBOUNDED PRECEDING) AS enough_count
    FROM (${addRunningTotals(rows)}) AS totalled
    WHERE final_count <= params.rowLimit OR NOT boosted
  ) AS counted
  WHERE enough_count <= 1`;

/**
 * Selects rows with their `sort_key`, in result order. They include the candidates' first
 * `params.rowLimit` rows, or else all rows in range and the first one beyond it.
 */
export function selectFirstRows(options, unboostedCandidates, boostedCandidates) {
  const candidates = sortCandidates(unboostedCandidates, boostedCandidates);
  return `
    SELECT *, ${buildSortKey('metres', 'boosted')} AS sort_key
    FROM (${stopWhenEnough(selectCandidateRows(options, candidates))}) AS unsorted
    ORDER BY sort_key, business_id, slot, seq`;
}
