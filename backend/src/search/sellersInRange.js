import sql from 'sql-template-tag';
import { buildBusinessFilter } from './filters.js';
import { buildDistance } from './geometry.js';
import { buildScanCondition } from './nearby.js';
import { runStatement } from './statement.js';

/** Every business of `category` in range, nearest first: `{businessId, ownerId, metres}`. */
export function findSellersInRange(db, { lat, lng, radiusKm, category }) {
  const search = { lat, lng, category, startedAt: new Date() };
  const radiusM = Math.round(radiusKm * 1000);
  return runStatement(
    db,
    sql`
      SELECT business_id, owner_id, min(${buildDistance(search)}) AS metres
      FROM branches JOIN businesses ON businesses.id = business_id
      WHERE ${buildScanCondition(search, { reachM: radiusM })}
        AND ${buildDistance(search)} <= ${radiusM}
        AND ${buildBusinessFilter(search)} AND ${category} = ANY (categories)
      GROUP BY business_id, owner_id
      ORDER BY metres, business_id`,
  );
}
