// Which branches sell which products: the bits of `products.sold_at` and `products.sold_out_at`.
// Only a branch that exists may have a bit set, so every change is made under the business's lock.
import { ApiError } from '../core/apiError.js';
import { runWithBatchedIndexing } from './batchedIndexing.js';
import { TAKES_ORDERS } from './visibility.js';

// One statement may rewrite all 10,000 products of a business.
const BULK_UPDATE_TIMEOUT_MS = 60_000;

/** SQL for how many branches sell a row of `products`, whose business is `businessId`. */
export const countSellingBranches = (businessId) => `coalesce(
  bit_count(products.sold_at), (SELECT count(*) FROM branches WHERE business_id = ${businessId}))`;

/**
 * SQL for how many of those take no orders for it, being sold out or temporarily closed. It relies
 * on `sold_out_at` naming only branches that sell the product, and reads only the closed branches.
 */
export const countUnavailableBranches = (businessId) => `(
  coalesce(bit_count(products.sold_out_at), 0) + (
    SELECT count(*) FROM branches
    WHERE business_id = ${businessId} AND closed_until >= current_date - 1 AND NOT ${TAKES_ORDERS}
      AND is_available_at(products.sold_at, products.sold_out_at, slot)))`;

/** A bit string with a 1 at each of `slots`. */
function toBitString(slots) {
  const bits = [0];
  for (const slot of slots) bits[slot] = 1;
  return Array.from(bits, (bit) => bit ?? 0).join('');
}

/** The two columns, from bit strings or nulls. A branch that doesn't sell it can't be sold out. */
export function toAvailabilityColumns(soldAt, soldOutAt) {
  const isSoldAt = (slot) => soldAt === null || soldAt[slot] === '1';
  const soldOutBits = soldOutAt?.replace(/1/g, (_, slot) => (isSoldAt(slot) ? '1' : '0'));
  return { sold_at: soldAt, sold_out_at: soldOutBits?.includes('1') ? soldOutBits : null };
}

/** The bit string for `branchIds`, or null for null. An unknown id is an error at `field`. */
export async function findBranchBits(db, businessId, branchIds, field) {
  if (branchIds === null) return null;
  if (branchIds.length === 0) return toBitString([]);
  const { slots } = await db.row(
    'SELECT ARRAY(SELECT slot FROM branches WHERE business_id = $1 AND id = ANY ($2)) AS slots',
    [businessId, branchIds],
  );
  if (slots.length < branchIds.length) throw new ApiError('unknown_branch', {}, { field });
  return toBitString(slots);
}

/** A product's `{branchIds, soldOutBranchIds}`. Null `branchIds` means every branch. */
export const findProductBranchIds = (db, productId) =>
  db.row(
    `SELECT CASE WHEN sold_at IS NOT NULL THEN to_json(ARRAY(
              SELECT id FROM branches
              WHERE business_id = products.business_id
                AND slot < length(sold_at) AND is_sold_at(sold_at, slot)
              ORDER BY slot
            )) END AS branch_ids,
            to_json(ARRAY(
              SELECT id FROM branches
              WHERE business_id = products.business_id
                AND slot < length(sold_out_at) AND is_sold_at(sold_out_at, slot)
              ORDER BY slot
            )) AS sold_out_branch_ids
     FROM products WHERE id = $1`,
    [productId],
  );

async function updateProducts(db, sql, { businessId, slot }) {
  await db.setStatementTimeout(BULK_UPDATE_TIMEOUT_MS);
  await runWithBatchedIndexing(db, () => db.rows(sql, [businessId, slot]));
}

/** Adds a branch to every product that is limited to chosen branches. */
export const addSlotToProducts = (db, branch) =>
  updateProducts(
    db,
    `UPDATE products
     SET sold_at = set_bit(sold_at || repeat('0', $2 + 1 - length(sold_at))::varbit, $2, 1)
     WHERE business_id = $1 AND sold_at IS NOT NULL`,
    branch,
  );

/** Clears a slot's bits, so that the next branch to take it inherits nothing. */
export async function removeSlotFromProducts(db, branch) {
  for (const column of ['sold_at', 'sold_out_at']) {
    await updateProducts(
      db,
      `UPDATE products SET ${column} = set_bit(${column}, $2, 0)
       WHERE business_id = $1 AND ${column} IS NOT NULL AND is_sold_at(${column}, $2)`,
      branch,
    );
  }
}
