import { SEARCH_DEFAULTS } from '@askaround/common/schemas/search';
import { runPlan } from './runPlan.js';
import { getStartDistances, MAX_RADIUS_M } from './sql/order.js';
import { chooseInitialPlan, chooseNextPlan, recordWordFrequency } from './strategy.js';
import { askFor } from './words/tsquery.js';

/** Adds defaults and the tsquery of `words` to the parameters in `query`. */
export function createSearch(query, words = []) {
  const { type = SEARCH_DEFAULTS.type, radiusKm = SEARCH_DEFAULTS.radiusKm } = query;
  return { words, radiusM: Math.round(radiusKm * 1000), ...askFor(words), ...query, type };
}

/** The nearest of `rows`. Of equally near rows, the first. */
const findClosestRow = (rows) =>
  rows.reduce((closest, row) => (row.metres < closest.metres ? row : closest), rows[0]);

/** Whether no unscanned row can change the answer for `range`. */
function isComplete({ rows, exactCount, coveredM }, { rowLimit, maxMetres, needsClosest }) {
  if (coveredM >= maxMetres) return true;
  if (exactCount < rowLimit) return false;
  return !needsClosest || findClosestRow(rows).metres <= coveredM;
}

/**
 * Runs larger plans until the result is complete. `range` asks for `rowLimit` rows, from
 * `unboostedStartM` and `boostedStartM` up to `maxMetres`.
 */
async function scanRange(db, search, range) {
  let plan = chooseInitialPlan(search, range);
  for (;;) {
    const result = await runPlan(db, search, range, plan);
    recordWordFrequency(search.words, result.wordFrequency);
    if (isComplete(result, range)) return result;
    plan = chooseNextPlan(search, range, plan, result);
  }
}

/**
 * Finds the next `rowLimit` rows after `search.after`, as `rows`. With `needsClosest`, `closest` is
 * the nearest row of the search.
 */
export async function findRows(db, search, { rowLimit, needsClosest = false }) {
  const { after, radiusM, only } = search;
  const range = {
    rowLimit,
    needsClosest,
    maxMetres: radiusM,
    ...getStartDistances(after, radiusM),
  };
  if (only === 'boosted') range.unboostedStartM = MAX_RADIUS_M + 1;
  if (only === 'unboosted') range.boostedStartM = MAX_RADIUS_M + 1;

  const { rows, exactCount, coveredM, clock, isSparse } = await scanRange(db, search, range);
  const rowsInRange = rows.filter((row) => row.metres <= radiusM);
  return {
    rows: rowsInRange.slice(0, rowLimit),
    closest: needsClosest ? findClosestRow(rowsInRange) : undefined,
    firstOutOfRange: rows.slice(0, exactCount).at(rowsInRange.length),
    coveredM,
    clock,
    isSparse,
  };
}

/** The nearest row beyond the radius, if any. `lastPage` is the last result of `findRows`. */
export async function findNearestOutOfRange(db, search, lastPage) {
  const { firstOutOfRange, coveredM, isSparse } = lastPage;
  if (firstOutOfRange || coveredM >= MAX_RADIUS_M) return firstOutOfRange;

  const range = {
    rowLimit: 1,
    needsClosest: false,
    maxMetres: MAX_RADIUS_M,
    unboostedStartM: coveredM + 1,
    boostedStartM: coveredM + 1,
  };
  const { rows } = await scanRange(db, { ...search, isSparse }, range);
  return rows[0];
}

/** Adds the parsed `json` to a row as `result`, with its `id` and `businessId`. */
export function parseResult(row) {
  const result = JSON.parse(row.json);
  return { result, id: result.id, businessId: result.business.id, ...row };
}

/**
 * The first `query.limit` rows of a search without words, as `parseResult` returns them. `query`
 * takes the filters of `GET /search`, and:
 *
 * - `only`: 'boosted' or 'unboosted'
 * - `after`: the row to continue after
 * - `clock`: the time at which boosts are evaluated, in microseconds since 1970
 * - `skipPerSeller`: with `only`, the number of each seller's items to skip before `perSeller`
 * - `assume`: `{productId, businessId, boosted}`, which overrides one product's boost state
 */
export async function rankRows(db, query) {
  const { rows } = await findRows(db, createSearch(query), { rowLimit: query.limit });
  return rows.map(parseResult);
}
