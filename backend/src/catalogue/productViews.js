import { ApiError } from '../core/apiError.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import {
  countSellingBranches,
  countUnavailableBranches,
  findProductBranchIds,
} from './branchAvailability.js';
import { findDisplayedBranch } from './nearest.js';
import { containsWords } from './sql.js';
import { HIDDEN_BECAUSE, IS_PUBLIC_PRODUCT } from './visibility.js';

const UNENDED_BOOSTS = 'FROM boosts WHERE product_id = products.id AND ends_at > now()';

// Each boost starts as the one before it ends, so the last end is the end of them all.
const selectProductColumns = (businessId) => `
  products.id, products.business_id, products.category, products.title, products.description,
  products.price, products.currency, products.photos, products.stock, products.active,
  (SELECT max(ends_at) ${UNENDED_BOOSTS}) AS boosted_until,
  ${HIDDEN_BECAUSE} AS hidden_because,
  CASE WHEN products.hidden_by_staff THEN products.hidden_reason
       WHEN businesses.hidden_by_staff THEN businesses.hidden_reason END AS hidden_reason,
  ${countSellingBranches(businessId)} AS branch_count,
  ${countUnavailableBranches(businessId)} AS unavailable_count,
  coalesce(bit_count(products.sold_out_at), 0) AS sold_out_count`;

const WITH_BUSINESS = 'FROM products JOIN businesses ON businesses.id = products.business_id';

function getBranchProblem({ branchCount, soldOutCount, unavailableCount }) {
  if (branchCount === 0) return 'no_branch';
  if (soldOutCount >= branchCount) return 'sold_out';
  return unavailableCount >= branchCount ? 'branches_closed' : null;
}

function toProductView(row) {
  const { unavailableCount, ...product } = row;
  const hiddenBecause = row.hiddenBecause ?? getBranchProblem(row);
  return {
    ...product,
    hiddenBecause,
    available: hiddenBecause === null,
    availableBranchCount: row.branchCount - unavailableCount,
    boosted: row.boostedUntil !== null,
  };
}

/**
 * A product as the caller may see it, from `branchId` or the branch nearest `lat` and `lng`. Its owner
 * also gets `branchIds` and `soldOutBranchIds`, unless they would hold more than `maxBranchIds`.
 */
export async function readProduct(
  { db, user },
  productId,
  { maxBranchIds = Infinity, ...from } = {},
) {
  const row = await db.row(
    `SELECT ${selectProductColumns('businesses.id')}, businesses.owner_id = $2 AS is_own,
            coalesce(bit_count(sold_at), bit_count(sold_out_at), 0) AS branch_id_count,
            json_build_object(
              'id', businesses.id, 'name', businesses.name, 'logoUrl', businesses.logo_url,
              'verified', businesses.verification = 'verified'
            ) AS business
     ${WITH_BUSINESS}
     WHERE products.id = $1 AND (businesses.owner_id = $2 OR ${IS_PUBLIC_PRODUCT})`,
    [productId, user.id],
  );
  if (!row) throw new ApiError('not_found');
  const location = await findDisplayedBranch(db, {
    ...from,
    businessId: row.businessId,
    productId,
  });
  const { branchIdCount, ...product } = { ...toProductView(row), ...location };
  const { hiddenBecause, hiddenReason, ...publicProduct } = product;
  if (!product.isOwn) return publicProduct;
  if (branchIdCount > maxBranchIds) return product;
  return { ...product, ...(await findProductBranchIds(db, productId)) };
}

/** A page of everything that a business lists, hidden or not, newest first. */
export async function listProducts(db, businessId, { q, show, category, limit, cursor }) {
  const rows = await db.rows(
    `SELECT ${selectProductColumns('$1')}, products.seq
     ${WITH_BUSINESS}
     WHERE products.business_id = $1 AND ($2::bigint IS NULL OR products.seq < $2)
       AND ${containsWords('products.title', '$3')}
       AND ($5 = 'all' OR EXISTS (SELECT 1 ${UNENDED_BOOSTS}))
       AND ($6::text IS NULL OR products.category = $6)
     ORDER BY products.seq DESC LIMIT $4`,
    [businessId, readCursor(cursor), q, limit + 1, show, category],
  );
  return toSeqPage(rows, limit, toProductView);
}
