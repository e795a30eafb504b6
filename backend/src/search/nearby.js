import sql from 'sql-template-tag';
import { buildBranchFilter } from './filters.js';
import { buildRangeCondition, buildBoxCondition, buildDistance } from './geometry.js';
import { joinConditions } from './statement.js';

/** The condition on the `branches` that a scan reads: those of `businessIds`, or else of anyone. */
export const buildScanCondition = (search, { boosted, reachM, businessIds }) =>
  joinConditions([
    businessIds
      ? sql`business_id = ANY (${businessIds}) AND ${buildRangeCondition(search, reachM)}`
      : buildBoxCondition(search, reachM),
    !businessIds && search.category && sql`${search.category} = ANY (listed_categories)`,
    boosted && sql`has_boost`,
    buildBranchFilter(search),
  ]);

/**
 * One row for each business of a scan, with the `slots` and `distances` of its branches within
 * `reachM`, nearest first. A business whose branches all lie before `start` has no row left to give.
 */
export const buildNearbyBusinesses = (search, scan) => sql`
  SELECT business_id,
         array_agg(slot ORDER BY metres, slot) AS slots,
         array_agg(metres ORDER BY metres) AS distances
  FROM branches, LATERAL (SELECT ${buildDistance(search)} AS metres) AS distance
  WHERE ${buildScanCondition(search, scan)} AND metres <= ${scan.reachM}
  GROUP BY business_id
  HAVING max(metres) >= ${scan.start.metres}`;
