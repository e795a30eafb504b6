import sql from 'sql-template-tag';
import { buildBranchFilter, buildBusinessFilter } from './filters.js';
import { buildBoxCondition, buildDistance } from './geometry.js';
import { runStatement } from './statement.js';

/** Every business of `category` in range, nearest first: `{businessId, ownerId, metres}`. */
export function findSellersInRange(db, { lat, lng, radiusKm, category }) {
  const search = { lat, lng, startedAt: new Date() };
  const radiusM = Math.round(radiusKm * 1000);
  return runStatement(
    db,
    sql`
      SELECT business_id, owner_id, min(${buildDistance(search)}) AS metres
      FROM branches JOIN businesses ON businesses.id = business_id
      WHERE ${buildBoxCondition(search, radiusM)} AND ${buildDistance(search)} <= ${radiusM}
        AND ${buildBranchFilter(search)} AND ${buildBusinessFilter(search)}
        AND ${category} = ANY (listed_categories) AND ${category} = ANY (categories)
      GROUP BY business_id, owner_id
      ORDER BY metres, business_id`,
  );
}
