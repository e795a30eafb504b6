import { bandOf } from '@askaround/common/distance';
import { COUNT_CAP } from '@askaround/common/searchConstants';
import sql, { raw } from 'sql-template-tag';
import { BRANCH_COLUMNS, toBranchView } from '../catalogue/branchView.js';
import { buildBoostFilter, buildItemFilter, buildSlotsInRange } from './filters.js';
import { runStatement } from './statement.js';

// The `slots` that may have the `item`. In a large chain, its `few_slots` spare checking them all.
const CANDIDATE_SLOTS = sql`coalesce((
  SELECT ARRAY(SELECT slot FROM unnest(few_slots) AS slot WHERE slot = ANY (slots))
  FROM listings
  WHERE cardinality(slots) > ${COUNT_CAP} AND few_slots IS NOT NULL
    AND (listings.business_id, listings.seq) = (item.business_id, item.seq)
), slots)`;

function selectDetails(db, search, rows) {
  const isLastBeforeFold = (row) => !row.boosted && row.sellerRank === (search.perSeller ?? 0);
  return runStatement(
    db,
    sql`
      WITH page AS (
        SELECT * FROM unnest(
          ${rows.map((row) => row.businessId)}::uuid[], ${rows.map((row) => row.slot)}::smallint[],
          ${rows.map((row) => row.seq)}::bigint[], ${rows.map(isLastBeforeFold)}::boolean[]
        ) WITH ORDINALITY AS page (business_id, slot, seq, is_last_before_fold, row_index)
      ), sellers AS MATERIALIZED (
        SELECT id AS business_id, ${buildSlotsInRange(search)} AS slots
        FROM businesses WHERE id = ANY (ARRAY(SELECT business_id FROM page))
      )
      SELECT branch.*, businesses.name AS business_name, verification = 'verified' AS verified,
             logo_url, categories, title, price, currency, category, photos[1] AS photo,
             (SELECT count(*) FROM (
                SELECT FROM unnest(${CANDIDATE_SLOTS}) AS other_slot
                WHERE is_available_at(item.sold_at, item.sold_out_at, other_slot)
                OFFSET 1 LIMIT ${COUNT_CAP}
              ) AS other_branches) AS other_branches,
             (SELECT count(*) FROM (
                SELECT FROM listings
                WHERE is_last_before_fold
                  AND ${buildItemFilter(search)} AND ${buildBoostFilter(search, false)}
                  AND (is_available_at(sold_at, sold_out_at, page.slot)
                    OR find_branch_index(slots, sold_at, sold_out_at, few_slots) > 0)
                OFFSET ${search.perSeller} LIMIT ${COUNT_CAP}
              ) AS folded_items) AS more_from_seller,
             row_index
      FROM page
      JOIN sellers USING (business_id)
      JOIN businesses ON businesses.id = page.business_id
      LEFT JOIN products AS item ON (item.business_id, item.seq) = (page.business_id, page.seq)
      CROSS JOIN LATERAL (
        SELECT ${raw(BRANCH_COLUMNS)} FROM branches
        WHERE (branches.business_id, branches.slot) = (page.business_id, page.slot)
      ) AS branch
      WHERE page.seq = 0 OR item.id IS NOT NULL`,
  );
}

function toResultRow(row, details, related) {
  const { businessName, verified, logoUrl, categories, otherBranches } = details;
  const business = { id: row.businessId, name: businessName, verified };
  const shared = {
    related,
    boosted: row.boosted,
    distanceM: row.metres,
    band: bandOf(row.metres),
    otherBranches,
    branch: toBranchView(details),
  };
  if (!row.productId) {
    const seller = { ...business, logoUrl, categories };
    return { kind: 'business', id: business.id, business: seller, ...shared };
  }
  const { title, price, currency, category, photo, moreFromSeller } = details;
  const item = { id: row.productId, title, price, currency, category, photo, moreFromSeller };
  return { kind: 'item', ...item, business, ...shared };
}

/** The API's result for each of `rows`, or undefined for one that has just been deleted. */
export async function readResultRows(db, search, rows) {
  const results = rows.map(() => undefined);
  if (rows.length === 0) return results;
  for (const details of await selectDetails(db, search, rows)) {
    const index = details.rowIndex - 1;
    results[index] = toResultRow(rows[index], details, search.earlierLevels.length > 0);
  }
  return results;
}
