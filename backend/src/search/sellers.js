import { toSearch } from './ranking.js';
import { METRES } from './sql/conditions.js';
import { SPOTS_IN_RANGE } from './sql/spots.js';
import { statement } from './sql/statement.js';

const findSellers = statement(`
  SELECT business_id, branches.id AS branch_id, metres
  FROM (
    SELECT DISTINCT ON (business_id) business_id, slot, ${METRES} AS metres FROM ${SPOTS_IN_RANGE}
    ORDER BY business_id, metres, slot
  ) AS nearest
  JOIN branches USING (business_id, slot)
  JOIN businesses ON businesses.id = business_id
  WHERE ask.category = ANY (categories)
  ORDER BY metres, business_id`);

/** Every business of a category in range, nearest first: `{businessId, branchId, metres}`. */
export const sellersWithin = (db, query) => findSellers(db, toSearch(query));
