import { createSearch } from './ranking.js';
import { METRES } from './sql/conditions.js';
import { POINTS_IN_RANGE } from './sql/branchPoints.js';
import { createStatement } from './sql/statement.js';

const findSellers = createStatement(`
  SELECT business_id, branches.id AS branch_id, metres
  FROM (
    SELECT DISTINCT ON (business_id) business_id, slot, ${METRES} AS metres FROM ${POINTS_IN_RANGE}
    ORDER BY business_id, metres, slot
  ) AS nearest
  JOIN branches USING (business_id, slot)
  JOIN businesses ON businesses.id = business_id
  WHERE params.category = ANY (categories)
  ORDER BY metres, business_id`);

/** Every business of a category in range, nearest first: `{businessId, branchId, metres}`. */
export const sellersWithin = (db, query) => findSellers(db, createSearch(query));

const MAX_BRANCH_COUNT = 100;

const sampleSellers = createStatement(`
  SELECT count(*) AS branch_count, coalesce(array_agg(DISTINCT business_id), '{}') AS business_ids
  FROM (SELECT business_id FROM ${POINTS_IN_RANGE} LIMIT ${MAX_BRANCH_COUNT}) AS sample`);

/** The ids of all sellers in range, or null if `MAX_BRANCH_COUNT` or more branches are in range. */
export async function listSellersIfFew(db, search) {
  if (search.businessId) return [search.businessId];
  const [{ branchCount, businessIds }] = await sampleSellers(db, search);
  return branchCount < MAX_BRANCH_COUNT ? businessIds : null;
}
