// Which branches sell which products: the bits of `products.sold_at`. Only a branch that exists may
// have its bit set, so every change here is made under the business's lock.
import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';

/** SQL for how many branches sell a row of `products`, whose business is `businessId`. */
export const branchesSelling = (businessId) => `coalesce(
  bit_count(products.sold_at), (SELECT count(*) FROM branches WHERE business_id = ${businessId}))`;

/** The bits for these branches of a business. */
export async function bitsFor(db, businessId, branchIds) {
  const branches = await db.rows(
    'SELECT slot FROM branches WHERE business_id = $1 AND id = ANY ($2)',
    [businessId, branchIds],
  );
  if (branches.length < branchIds.length) {
    throw new ApiError('unknown_branch', {}, { field: 'branchIds' });
  }
  const bits = [0];
  for (const { slot } of branches) bits[slot] = 1;
  return Array.from(bits, (bit) => bit ?? 0).join('');
}

/** The branches that a product is kept to, or null when it is sold at every one. */
export async function branchIdsOf(db, productId) {
  const limited = await db.row(
    `SELECT ARRAY(
       SELECT id FROM branches
       WHERE business_id = products.business_id AND is_sold_at(products.sold_at, slot)
       ORDER BY slot
     ) AS ids
     FROM products WHERE id = $1 AND sold_at IS NOT NULL`,
    [productId],
  );
  return limited?.ids ?? null;
}

export const sellEverythingAt = (db, { businessId, slot }) =>
  db.rows(
    `UPDATE products
     SET sold_at = set_bit(sold_at || repeat('0', $2 + 1 - length(sold_at))::varbit, $2, 1)
     WHERE business_id = $1 AND sold_at IS NOT NULL`,
    [businessId, slot],
  );

/** Frees a slot, so that the next branch to take it inherits nothing. */
export const sellNothingAt = (db, { businessId, slot }) =>
  db.rows(
    `UPDATE products SET sold_at = set_bit(sold_at, $2, 0)
     WHERE business_id = $1 AND sold_at IS NOT NULL AND is_sold_at(sold_at, $2)`,
    [businessId, slot],
  );

/** A page of the products that no other branch sells, and how many there are in all. */
export async function listSoldOnlyAt(db, branch, { limit, cursor }) {
  const onlyHere = `
    FROM products
    WHERE business_id = $1 AND ${branchesSelling('$1')} = 1
      AND is_sold_at(sold_at, (SELECT slot FROM branches WHERE id = $2))`;
  const values = [branch.businessId, branch.id];
  const { count } = await db.row(`SELECT count(*) ${onlyHere}`, values);
  const rows = await db.rows(
    `SELECT id, title, seq ${onlyHere} AND seq > $3 ORDER BY seq LIMIT $4`,
    [...values, readCursor(cursor) ?? 0, limit + 1],
  );
  return { count, ...toSeqPage(rows, limit) };
}
