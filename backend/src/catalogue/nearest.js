import { BRANCH_COLUMNS, toBranchView } from './branchView.js';
import { TAKES_ORDERS_FOR_PRODUCT } from './visibility.js';

/** SQL for the whole metres from a point to a row of `branches`. */
export const metresToBranch = (lat, lng) =>
  `metres_between(branches.point, point_at(${lat}, ${lng}))`;

/**
 * SQL for the branches of business $1 that sell product $2, measured from ($3, $4). All but $1 may
 * be null. The rows are narrow, so that sorting a chain is cheap; join `branches` after the LIMIT.
 */
export const CANDIDATE_BRANCHES = `(
  WITH product AS MATERIALIZED (
    -- Concatenation decompresses each bit string once, instead of once for each branch.
    SELECT sold_at || B'' AS sold_at, sold_out_at || B'' AS sold_out_at FROM products WHERE id = $2
  )
  SELECT branches.id, branches.name, branches.address,
         CASE WHEN $3::float8 IS NOT NULL THEN ${metresToBranch('$3', '$4')} END AS distance_m,
         NOT is_available_at(NULL, products.sold_out_at, branches.slot) AS sold_out,
         ${TAKES_ORDERS_FOR_PRODUCT} AS takes_orders
  FROM branches LEFT JOIN product AS products ON true
  WHERE branches.business_id = $1 AND is_sold_at(products.sold_at, branches.slot)
) AS candidates`;

/**
 * `{branch, distanceM}` for a business's or product's page. A branch that takes no orders is shown
 * only if no other does, or if it is requested on the business's page.
 */
export async function findDisplayedBranch(db, { businessId, productId, branchId, lat, lng }) {
  const priority = productId
    ? 'takes_orders DESC, is_requested DESC'
    : 'is_requested DESC, takes_orders DESC';
  const row = await db.row(
    `SELECT ${BRANCH_COLUMNS}, distance_m, sold_out
     FROM (
       SELECT id, distance_m, sold_out, id = $5 AS is_requested FROM ${CANDIDATE_BRANCHES}
       ORDER BY ${priority}, distance_m, name, id LIMIT 1
     ) AS displayed JOIN branches USING (id)`,
    [businessId, productId, lat, lng, branchId],
  );
  if (!row) return { branch: null, distanceM: null };
  const branch = { ...toBranchView(row), businessId, ...(productId && { soldOut: row.soldOut }) };
  return { branch, distanceM: row.distanceM };
}
