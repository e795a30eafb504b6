import { ApiError } from '../core/apiError.js';
import { readSearchCursor, writeSearchCursor } from './cursor.js';
import { readResultRows } from './details.js';
import { findNearestOutOfRange, findRows } from './ranking.js';
import { createSearch } from './search.js';
import { buildLevels, interpretQuery } from './words/index.js';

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

/** The first of `searches` that has a row, with its first `limit` rows. */
async function findFirstLevelWithRows(db, searches, limit) {
  for (const search of searches) {
    const result = await findRows(db, search, { limit });
    if (result.rows.length > 0) return { search, ...result };
  }
  return null;
}

// A fallback level is too loose to follow other rows: only an otherwise empty search shows it.
async function createRelatedCursor(db, searches) {
  const closeSearches = searches.filter(({ level }) => !level.isFallback);
  const next = await findFirstLevelWithRows(db, closeSearches, 1);
  return next && writeSearchCursor(next.search);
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
  const hasNoMatch = !cursor && requested.rows.length === 0;
  const fallback = hasNoMatch && (await findFirstLevelWithRows(db, searches.slice(1), limit + 1));
  const { search, rows, closest } = fallback || { search: searches[levelIndex], ...requested };

  const hasNextPage = rows.length > limit;
  const isEndOfMatches = levelIndex === 0 && requested.rows.length <= limit;
  const isEndOfLevel = !hasNextPage && (rows.length > 0 || cursor);
  const pageRows = rows.slice(0, limit);
  const closestRows = !cursor && closest ? [closest] : [];
  const [results, wider, relatedCursor] = await Promise.all([
    readResultRows(db, search, [...pageRows, ...closestRows]),
    isEndOfMatches ? suggestWiderRadius(db, searches[0]) : null,
    isEndOfLevel ? createRelatedCursor(db, searches.slice(search.levelIndex + 1)) : null,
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
