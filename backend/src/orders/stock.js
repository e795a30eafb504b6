import { ApiError } from '../core/apiError.js';

const MAX_STOCK = 2 ** 31 - 1;

/** Locks a product's price and stock until the transaction ends, and reads it at `branchId`. */
export const lockProduct = (db, productId, branchId) =>
  db.row(
    `SELECT products.id, category, title, photos[1] AS photo, price, currency, stock,
            products.hidden_by_staff,
            active AND branches.id IS NOT NULL AND is_sold_at(sold_at, slot) AS is_on_sale,
            NOT is_available_at(NULL, sold_out_at, slot) AS is_sold_out_at_branch
     FROM products
     LEFT JOIN branches ON branches.id = $2 AND branches.business_id = products.business_id
     WHERE products.id = $1 FOR NO KEY UPDATE OF products`,
    [productId, branchId],
  );

/** Takes `quantity` from a locked product. Returns the remaining stock, or null if untracked. */
export async function takeStock(db, product, quantity) {
  if (product.isSoldOutAtBranch) throw new ApiError('sold_out_at_branch');
  if (product.stock === null) return null;
  if (product.stock === 0) throw new ApiError('sold_out');
  if (product.stock < quantity) {
    throw new ApiError('not_enough_stock', { stock: product.stock }, { field: 'quantity' });
  }
  const remainingStock = product.stock - quantity;
  await db.rows('UPDATE products SET stock = $2, depleted_by_order = $3 WHERE id = $1', [
    product.id,
    remainingStock,
    remainingStock === 0,
  ]);
  return remainingStock;
}

/**
 * Adds a cancelled order's quantity back if `restock` is true. When `restock` is undefined, it does
 * so unless the owner has set the stock to 0, since that would put the product back on sale.
 */
export const returnStock = (db, { productId, quantity }, restock) =>
  db.rows(
    `UPDATE products SET stock = least(stock::bigint + $2, $3)
     WHERE id = $1 AND stock IS NOT NULL AND coalesce($4, stock > 0 OR depleted_by_order)`,
    [productId, quantity, MAX_STOCK, restock],
  );
