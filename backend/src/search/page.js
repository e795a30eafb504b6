import { readSearchCursor, writeSearchCursor } from './cursor.js';
import { createSearch, findNearestOutOfRange, findRows, parseResult } from './ranking.js';
import { readingsOf } from './words/readings.js';

// Each row's `json` is already serialized, and is sent without being parsed.
function serializePage({
  rows = [],
  closest,
  nextCursor = null,
  searchedFor = null,
  wider = null,
}) {
  const items = rows.map((row) => row.json).join(',');
  const otherFields = JSON.stringify({ nextCursor, searchedFor, wider }).slice(1, -1);
  return `{"items":[${items}],"closest":${closest?.json ?? null},${otherFields}}`;
}

async function suggestWiderRadius(db, search, lastPage) {
  const row = await findNearestOutOfRange(db, search, lastPage);
  return row && { distanceM: row.metres, radiusKm: Math.ceil(row.metres / 1000) };
}

async function buildPage(db, search, result, limit) {
  const rows = result.rows.slice(0, limit);
  const hasNextPage = result.rows.length > limit;
  return serializePage({
    rows,
    closest: result.closest,
    searchedFor: search.amended?.text || null,
    nextCursor: hasNextPage ? writeSearchCursor(search, result, parseResult(rows.at(-1))) : null,
    wider: hasNextPage ? null : await suggestWiderRadius(db, search, result),
  });
}

/** One page, as JSON text, for the parameters of `GET /search` and the buyer's `language`. */
export async function searchPage(db, { cursor, limit, ...params }) {
  const query = { ...params, ...readSearchCursor(cursor) };
  const emptySearches = [];
  const wordSets = query.q ? readingsOf(db, createSearch(query)) : [{ words: [] }];
  for await (const { words, amended, dropsWords } of wordSets) {
    const search = createSearch({ amended, dropsWords, ...query }, words);
    const result = await findRows(db, search, { rowLimit: limit + 1, needsClosest: !query.after });
    if (result.rows.length > 0 || query.after) return buildPage(db, search, result, limit);
    emptySearches.push({ search, result });
  }

  for (const { search, result } of emptySearches) {
    const wider = await suggestWiderRadius(db, search, result);
    if (wider) return serializePage({ wider });
  }
  return serializePage({});
}
