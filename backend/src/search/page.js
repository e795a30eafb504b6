import { readSearchCursor, writeSearchCursor } from './cursor.js';
import { readDetails } from './details.js';
import { closestOf } from './order.js';
import { leadingRows, startSearch, widerSearch } from './ranking.js';
import { readingsOf } from './words/readings.js';

const EMPTY = { items: [], nextCursor: null, closest: null, searchedFor: null, wider: null };

const inOrder = (rows, details) => rows.flatMap((row) => details.get(row.id) ?? []);

async function toPage(db, search, rows, limit) {
  const shown = rows.slice(0, limit);
  const closest = search.after ? undefined : closestOf(rows);
  const isLast = rows.length <= limit;
  const details = await readDetails(db, search, shown.concat(closest ?? []));
  return {
    items: inOrder(shown, details),
    nextCursor: isLast ? null : writeSearchCursor(search, shown.at(-1)),
    closest: details.get(closest?.id) ?? null,
    searchedFor: search.amended?.text || null,
    wider: isLast ? await widerSearch(db, search) : null,
  };
}

/** One page of results for the parameters of `GET /search`, and the buyer's `language`. */
export async function searchPage(db, { cursor, limit = 20, ...given }) {
  const query = { ...given, ...readSearchCursor(cursor) };
  const fruitless = [];
  for await (const { amended, ...words } of readingsOf(db, startSearch(query))) {
    const search = startSearch({ ...query, amended }, words);
    const rows = await leadingRows(db, search, limit + 1);
    if (rows.length > 0 || search.after) return toPage(db, search, rows, limit);
    fruitless.push(search);
  }

  for (const search of fruitless) {
    const wider = await widerSearch(db, search);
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
export async function rankRows(db, query) {
  const rows = await leadingRows(db, startSearch(query), query.limit);
  return rows.slice(0, query.limit);
}

/** Turns rows from `rankRows` into rows as `GET /search` shows them. */
export const describeRows = async (db, query, rows) =>
  inOrder(rows, await readDetails(db, startSearch(query), rows));
