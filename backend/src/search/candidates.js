// The two paths that find candidate businesses: by location, and by text.
import { CATEGORIES } from '@askaround/common/categories';
import { LIMITS } from '@askaround/common/limits';
import sql, { empty, join, raw } from 'sql-template-tag';
import {
  buildBoundingBox,
  buildBranchFilter,
  buildDistance,
  buildOrigin,
  hasPriceFilter,
} from './filters.js';
import { joinConditions, runStatement } from './statement.js';

const joinSelects = (selects) => join(selects.filter(Boolean), '\n UNION ALL ');

/** The ids of the businesses that have a listing with the level's words, from the GIN indexes. */
export function buildWordCandidates({ type, level: { item, seller } }) {
  const selectProducts = (column, tsquery) =>
    tsquery && sql`SELECT business_id FROM products WHERE ${raw(column)} @@ ${tsquery}::tsquery`;
  const selectBusinesses = (tsquery) =>
    tsquery && sql`SELECT id FROM businesses WHERE terms @@ ${tsquery}::tsquery`;
  return joinSelects([
    selectProducts('description_terms', item?.description) ??
      selectProducts('title_terms', item?.title) ??
      selectBusinesses(item?.seller),
    type !== 'items' && selectBusinesses(seller?.terms),
  ]);
}

/** The ids of the businesses that have a listing in the search's category and price range. */
export function buildFilterCandidates(search) {
  const { type, category, minPrice, maxPrice } = search;
  return joinSelects([
    sql`SELECT business_id FROM products
        WHERE category = ANY (${category ? [category] : CATEGORIES})
          AND price BETWEEN ${minPrice ?? 0} AND ${maxPrice ?? LIMITS.amount}`,
    type !== 'items' &&
      !hasPriceFilter(search) &&
      sql`SELECT id FROM businesses WHERE categories @> ${[category]}`,
  ]);
}

/**
 * One row per candidate business, with the `slots` and `distances` of its branches within `reachM`,
 * nearest first. With `search.candidates` the businesses are those, and otherwise all in reach. A
 * business whose branches all lie before `start` has no row left to give.
 */
export const buildNearbyBusinesses = (search, { boosted, reachM, start }) => sql`
  SELECT business_id,
         array_agg(slot ORDER BY metres, slot) AS slots,
         array_agg(metres ORDER BY metres) AS distances
  FROM branches, ${buildDistance(search)} AS metres
  WHERE ${joinConditions([
    search.candidates
      ? sql`business_id = ANY (ARRAY(${search.candidates}))`
      : buildBoundingBox(search, reachM),
    sql`metres <= ${reachM}`,
    boosted && sql`has_boost`,
    buildBranchFilter(search),
  ])}
  GROUP BY business_id
  HAVING max(metres) >= ${start.metres}`;

/** The distance of the `branchCount`th branch from `start` on, or the radius if there are fewer. */
export async function findReach(db, search, { boosted, start, branchCount }) {
  const [branch] = await runStatement(
    db,
    sql`
      SELECT ${buildDistance(search)} AS metres
      FROM branches
      WHERE ${buildBoundingBox(search, search.radiusM)}
        AND ${buildDistance(search)} >= ${start.metres}
        AND ${buildBranchFilter(search)} ${boosted ? sql`AND has_boost` : empty}
      ORDER BY point <-> ${buildOrigin(search)}
      OFFSET ${branchCount - 1} LIMIT 1`,
  );
  return Math.min(branch?.metres ?? Infinity, search.radiusM);
}
