import { startSearch } from './ranking.js';
import { METRES } from './sql/conditions.js';
import { statement } from './sql/statement.js';

const findSellers = statement(`
  SELECT business_id, branches.id AS branch_id, metres
  FROM (
    SELECT DISTINCT ON (business_id) business_id, slot, ${METRES} AS metres FROM spots
    WHERE shelf = ask.category AND point <@ cube_enlarge(ask.origin, ask.radiusM + 1, 3)
    ORDER BY business_id, metres, slot
  ) AS nearest
  JOIN branches USING (business_id, slot)
  JOIN businesses ON businesses.id = business_id
  WHERE metres <= ask.radiusM AND ask.category = ANY (categories)
  ORDER BY metres, business_id`);

/** Every business of a category within a radius, nearest first: `{businessId, branchId, metres}`. */
export const sellersWithin = (db, query) => findSellers(db, startSearch(query));
