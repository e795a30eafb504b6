import { ApiError } from '../core/apiError.js';
import { readSearchCursor, writeSearchCursor } from './cursor.js';
import { readResultRows } from './details.js';
import { findNearestOutOfRange, findRows } from './ranking.js';
import { createSearch } from './search.js';
import { buildLevels, interpretQuery } from './words/index.js';

// Checking whether a more frequent level has a row in range costs as much as reading its page.
const MAX_CHECKED_FREQUENCY = 200;

/** Adds the `filters` found in the words to those of `params`. The tighter price bound holds. */
function mergeFilters(params, filters) {
  const getTighterBound = (name, choose) => {
    const bounds = [params[name], filters[name]].filter((bound) => bound != null);
    return bounds.length > 0 ? choose(...bounds) : undefined;
  };
  return {
    ...params,
    ...filters,
    openNow: params.openNow || filters.openNow,
    minPrice: getTighterBound('minPrice', Math.max),
    maxPrice: getTighterBound('maxPrice', Math.min),
  };
}

/** One search for each match level. The first finds the matches, and the rest related rows. */
function splitIntoLevels(search, interpretation) {
  const { filters = {}, levels = [search.level] } = interpretation
    ? buildLevels(interpretation)
    : {};
  return levels.map((level, levelIndex) => ({
    ...mergeFilters(search, filters),
    interpretation,
    level,
    levelIndex,
    earlierLevels: levels.slice(0, levelIndex),
  }));
}

/** The searches that can follow the rows of a level. A fallback level is too loose for that. */
const listSearchesAfter = (searches, levelIndex) =>
  searches.slice(levelIndex + 1).filter(({ level }) => !level.isFallback);

/** The first of `searches` that has a row, with its first `limit` rows. */
async function findFirstLevelWithRows(db, searches, limit) {
  for (const search of searches) {
    const result = await findRows(db, search, { limit });
    if (result.rows.length > 0) return { search, ...result };
  }
  return null;
}

/** The cursor of the first of `searches` that has rows, or that is too costly to check. */
async function createRelatedCursor(db, searches) {
  for (const search of searches) {
    if (search.level.frequency > MAX_CHECKED_FREQUENCY) return writeSearchCursor(search);
    const { rows } = await findRows(db, search, { limit: 1 });
    if (rows.length > 0) return writeSearchCursor(search);
  }
  return null;
}

async function suggestWiderRadius(db, search) {
  const row = await findNearestOutOfRange(db, search);
  return row ? { distanceM: row.metres, radiusKm: Math.ceil(row.metres / 1000) } : null;
}

/** One page for the parameters of `GET /search`, the `userId`, `language` and `currency`. */
export async function searchPage(db, { cursor, limit, ...params }) {
  const { after, levelIndex = 0, ...firstPage } = readSearchCursor(cursor) ?? {};
  const [baseSearch, { conditions = [], interpretation }] = await Promise.all([
    createSearch(db, { ...params, ...firstPage }),
    params.q && !cursor
      ? interpretQuery(db, { ...params, radiusM: params.radiusKm * 1000 })
      : firstPage,
  ]);
  const searches = splitIntoLevels(baseSearch, interpretation);
  if (levelIndex >= searches.length) throw new ApiError('bad_cursor');

  const requested = await findRows(db, searches[levelIndex], { after, limit: limit + 1 });
  const isEmptyLevel = !after && requested.rows.length === 0;
  const laterSearches = cursor ? listSearchesAfter(searches, levelIndex) : searches.slice(1);
  const nextLevel = isEmptyLevel && (await findFirstLevelWithRows(db, laterSearches, limit + 1));
  const { search, rows, closest } = nextLevel || { search: searches[levelIndex], ...requested };

  const hasNextPage = rows.length > limit;
  const isEndOfMatches = levelIndex === 0 && requested.rows.length <= limit;
  const isEndOfLevel = !hasNextPage && (rows.length > 0 || after);
  const pageRows = rows.slice(0, limit);
  const closestRows = !cursor && closest ? [closest] : [];
  const [results, wider, relatedCursor] = await Promise.all([
    readResultRows(db, search, [...pageRows, ...closestRows]),
    isEndOfMatches ? suggestWiderRadius(db, searches[0]) : null,
    isEndOfLevel ? createRelatedCursor(db, listSearchesAfter(searches, search.levelIndex)) : null,
  ]);

  return {
    items: results.slice(0, pageRows.length).filter(Boolean),
    nextCursor: hasNextPage ? writeSearchCursor({ ...search, after: pageRows.at(-1) }) : null,
    relatedCursor,
    closest: results[pageRows.length] ?? null,
    searchedFor: (rows.length > 0 && search.level.searchedFor) || null,
    conditions,
    wider,
  };
}
