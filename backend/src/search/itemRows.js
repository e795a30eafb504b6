import sql from 'sql-template-tag';
import { buildNearbyBusinesses } from './nearby.js';
import { buildBoostFilter, buildBusinessFilter, buildItemFilter } from './filters.js';
import { runStatement } from './statement.js';

/**
 * The nearest `scan.limit` items after `scan.start` and within `scan.reachM`, all boosted or all
 * unboosted. Each business gives its first `scan.perSeller` items, or all if that is null.
 * `sellerRank` counts them from 1, and those up to `search.skipPerSeller` are left out.
 *
 * Items at a business's nearest branch come in index order, so a large shop costs only `perSeller`
 * rows. Its other branches are searched only if that branch has too few. There, the check of
 * `few_slots` only saves calls to `find_branch_index`.
 */
export function selectItemRows(db, search, scan) {
  const { boosted, start, perSeller, limit } = scan;
  const itemFilter = sql`${buildItemFilter(search)} AND ${buildBoostFilter(search, boosted)}`;
  return runStatement(
    db,
    sql`
      SELECT business_id, product_id, seq, slots[branch_index] AS slot,
             distances[branch_index] AS metres, seller_rank, ${boosted}::boolean AS boosted
      FROM (${buildNearbyBusinesses(search, scan)}) AS nearby
      JOIN businesses ON businesses.id = business_id AND ${buildBusinessFilter(search)}
      CROSS JOIN LATERAL (
        WITH at_nearest_branch AS (
          SELECT product_id, seq, 1 AS branch_index
          FROM listings
          WHERE ${itemFilter} AND is_available_at(sold_at, sold_out_at, slots[1])
          ORDER BY seq LIMIT ${perSeller}
        ), at_other_branches AS (
          SELECT product_id, seq,
                 find_branch_index(slots, sold_at, sold_out_at, few_slots) AS branch_index
          FROM listings
          WHERE cardinality(slots) > 1
            AND (SELECT count(*) FROM at_nearest_branch) IS DISTINCT FROM ${perSeller}
            AND ${itemFilter} AND NOT is_available_at(sold_at, sold_out_at, slots[1])
            AND (few_slots IS NULL OR slots && few_slots)
        )
        SELECT *, row_number() OVER (ORDER BY branch_index, seq) AS seller_rank
        FROM (TABLE at_nearest_branch UNION ALL TABLE at_other_branches) AS items
        ORDER BY branch_index, seq LIMIT ${perSeller}
      ) AS items
      WHERE seller_rank > ${search.skipPerSeller ?? 0}
        AND (distances[branch_index], business_id, slots[branch_index], seq)
          > (${start.metres}, ${start.businessId}, ${start.slot}, ${start.seq})
      ORDER BY metres, business_id, slot, seq
      LIMIT ${limit}`,
  );
}
