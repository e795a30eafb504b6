import { ApiError } from '../core/apiError.js';

const LARGEST_INTEGER = 2 ** 31 - 1;

/** Holds a product's price and stock still until the transaction ends. */
export const lockProduct = (db, productId, branchId) =>
  db.row(
    `SELECT id, business_id, category, title, photos[1] AS photo, price, currency, stock,
            active AND EXISTS (
              SELECT FROM branches
              WHERE id = $2 AND business_id = products.business_id AND is_sold_at(sold_at, slot)
            ) AS is_on_sale
     FROM products WHERE id = $1 FOR NO KEY UPDATE`,
    [productId, branchId],
  );

/** Takes from a locked product's stock, and returns whether it had any to track. */
export async function takeStock(db, product, quantity) {
  if (product.stock === null) return false;
  if (product.stock === 0) throw new ApiError('sold_out');
  if (product.stock < quantity) {
    throw new ApiError('not_enough_stock', { stock: product.stock }, { field: 'quantity' });
  }
  await db.rows('UPDATE products SET stock = stock - $2 WHERE id = $1', [product.id, quantity]);
  return true;
}

export const returnStock = (db, { productId, quantity }) =>
  db.rows('UPDATE products SET stock = least(stock::bigint + $2, $3) WHERE id = $1', [
    productId,
    quantity,
    LARGEST_INTEGER,
  ]);
