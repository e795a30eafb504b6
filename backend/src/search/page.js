import { readSearchCursor, writeSearchCursor } from './cursor.js';
import { findRows, toSearch, widerSearch } from './ranking.js';
import { DETAILS } from './sql/details.js';
import { statementsBy } from './sql/statement.js';
import { readingsOf } from './words/readings.js';

const EMPTY = { items: [], nextCursor: null, closest: null, searchedFor: null, wider: null };

async function toPage(db, search, found, limit) {
  const { rows, details, clock, isScarce } = found;
  const shown = Math.min(rows.length, limit);
  const isLast = rows.length === shown;
  return {
    items: details.slice(0, shown),
    nextCursor: isLast ? null : writeSearchCursor({ ...search, clock, isScarce }, rows[shown - 1]),
    closest: details[shown] ?? null,
    searchedFor: search.amended?.text || null,
    wider: isLast ? await widerSearch(db, search, found) : null,
  };
}

/** One page of results for the parameters of `GET /search`, and the buyer's `language`. */
export async function searchPage(db, { cursor, limit, ...given }) {
  const query = { ...given, ...readSearchCursor(cursor) };
  const fruitless = [];
  for await (const { words, amended } of readingsOf(db, toSearch(query))) {
    const search = toSearch({ ...query, amended }, words);
    const found = await findRows(db, search, { wanted: limit + 1, hasDetails: true });
    if (found.rows.length > 0 || search.after) return toPage(db, search, found, limit);
    fruitless.push([search, found]);
  }

  for (const [search, found] of fruitless) {
    const wider = await widerSearch(db, search, found);
    if (wider) return { ...EMPTY, wider };
  }
  return EMPTY;
}

/**
 * The first `limit` rows of a search without words, bare: `{id, businessId, metres, boosted, …}`.
 * Beside the filters of `GET /search`, the query may have:
 *
 * - `only`: 'boosted' or 'plain'
 * - `after`: a row to go on from, and `clock`: when to judge boosts, in microseconds since 1970
 * - `skipPerSeller`: how many of each seller's plain items to pass over before `perSeller` counts
 * - `assume`: `{productId, businessId, boosted}`, to see where a product would stand
 */
export const rankRows = async (db, query) =>
  (await findRows(db, toSearch(query), { wanted: query.limit })).rows;

const detailsFor = statementsBy(
  ({ type }) => `
  SELECT ${DETAILS[type]} AS details
  FROM ROWS FROM (json_to_recordset(ask.shown) AS (
    id uuid, metres int, boosted boolean, "businessId" uuid, slot int, seq bigint,
    "endsFold" boolean
  )) AS shown (id, metres, boosted, business_id, slot, seq, ends_fold)`,
);

/** Rows from `rankRows` as `GET /search` shows them, less any that have since been deleted. */
export async function describeRows(db, query, rows) {
  const search = toSearch(query);
  const found = await detailsFor({ type: search.type })(
    db,
    { shown: JSON.stringify(rows) },
    search,
  );
  return found.map(({ details }) => details).filter((row) => row?.branch);
}
