import { EARTH_RADIUS_M } from '@askaround/common/distance';
import sql from 'sql-template-tag';
import { buildNearbyBusinesses } from './nearby.js';
import {
  buildBoostFilter,
  buildBusinessFilter,
  buildItemFilter,
  buildItemMatch,
  buildSellerMatch,
  buildSlotsInRange,
} from './filters.js';
import { joinConditions, runStatement } from './statement.js';

const MAX_DISTANCE_M = Math.ceil(Math.PI * EARTH_RADIUS_M);

const buildHasItemInRange = (search, level) => sql`EXISTS (
  SELECT FROM listings
  WHERE ${buildItemMatch(search, level)}
    AND (is_available_at(sold_at, sold_out_at, slots[1])
      OR find_branch_index(${buildSlotsInRange(search)}, sold_at, sold_out_at, few_slots) > 0))`;

/** The condition that a business has a row of its own at `search.level`. */
function buildSellerFilter(search) {
  const { type, level, earlierLevels } = search;
  const itemSearch = type === 'all' ? search : { ...search, radiusM: MAX_DISTANCE_M };
  const buildAnyMatch = (matchLevel) =>
    sql`(${buildSellerMatch(search, matchLevel)} OR ${buildHasItemInRange(itemSearch, matchLevel)})`;

  return joinConditions([
    type === 'all'
      ? sql`${buildSellerMatch(search, level)} AND NOT ${buildHasItemInRange(search, level)}`
      : buildAnyMatch(level),
    ...earlierLevels.map((earlierLevel) => sql`NOT ${buildAnyMatch(earlierLevel)}`),
  ]);
}

/**
 * The nearest `scan.limit` sellers after `scan.start` and within `scan.reachM`, all boosted or all
 * unboosted. A seller is boosted when one of its nearest branches has a boosted item that matches.
 */
export function selectSellerRows(db, search, scan) {
  const { boosted, start, limit } = scan;
  return runStatement(
    db,
    sql`
      SELECT business_id, 0 AS seq, coalesce(boosted_slot, slots[1]) AS slot,
             distances[1] AS metres, ${boosted}::boolean AS boosted
      FROM (${buildNearbyBusinesses(search, scan)}) AS nearby
      JOIN businesses ON businesses.id = business_id AND ${buildBusinessFilter(search)}
      LEFT JOIN LATERAL (
        SELECT slots[branch_index] AS boosted_slot
        FROM listings, find_branch_index(slots, sold_at, sold_out_at, few_slots) AS branch_index
        WHERE ${buildItemFilter(search)} AND ${buildBoostFilter(search, true)}
          AND distances[branch_index] = distances[1]
        ORDER BY branch_index LIMIT 1
      ) AS boost ON true
      WHERE ${buildSellerFilter(search)}
        AND (boosted_slot IS NOT NULL) = ${boosted}
        AND (distances[1], business_id) > (${start.metres}, ${start.businessId})
      ORDER BY metres, business_id
      LIMIT ${limit}`,
  );
}
