import { readSearchCursor, writeSearchCursor } from './cursor.js';
import { findRows, toSearch, widerSearch } from './ranking.js';
import { detailsOf } from './sql/details.js';
import { statementsBy } from './sql/statement.js';
import { readingsOf } from './words/readings.js';

// The rows come as JSON text, and go out without being parsed.
const toJson = (
  { items, closest = null },
  { nextCursor = null, searchedFor = null, wider = null },
) =>
  `{"items":[${items ?? ''}],"closest":${closest},` +
  JSON.stringify({ nextCursor, searchedFor, wider }).slice(1);

async function toPage(db, search, found) {
  const { rows, clock, isScarce } = found;
  const [last, next] = rows;
  const searchedFor = search.amended?.text || null;
  const onward = next
    ? { nextCursor: writeSearchCursor({ ...search, clock, isScarce }, last) }
    : { wider: await widerSearch(db, search, found) };
  return toJson(found, { searchedFor, ...onward });
}

/** One page, as JSON text, for the parameters of `GET /search` and the buyer's `language`. */
export async function searchPage(db, { cursor, limit, ...given }) {
  const query = { ...given, ...readSearchCursor(cursor) };
  const fruitless = [];
  for await (const { words, amended, dropsWords } of readingsOf(db, toSearch(query))) {
    const search = toSearch({ ...query, amended, dropsWords }, words);
    const found = await findRows(db, search, { wanted: limit + 1, hasDetails: true });
    if (found.items || search.after) return toPage(db, search, found);
    fruitless.push([search, found]);
  }

  for (const [search, found] of fruitless) {
    const wider = await widerSearch(db, search, found);
    if (wider) return toJson({}, { wider });
  }
  return toJson({}, {});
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
  SELECT (${detailsOf(type)})::json AS details FROM (
    SELECT metres, boosted, "businessId" AS business_id, slot, "endsFold" AS ends_fold,
      (SELECT ctid FROM listings WHERE business_id = "businessId" AND seq = bare.seq) AS listing
    FROM json_to_recordset(ask.shown) AS bare (
      metres int, boosted boolean, "businessId" uuid, slot int, seq bigint, "endsFold" boolean)
  ) AS shown`,
);

/** Rows from `rankRows` as `GET /search` shows them, less any that have since been deleted. */
export async function describeRows(db, query, rows) {
  const search = toSearch(query);
  const found = await detailsFor({ type: search.type })(
    db,
    { shown: JSON.stringify(rows) },
    search,
  );
  return found.map(({ details }) => details).filter(Boolean);
}
