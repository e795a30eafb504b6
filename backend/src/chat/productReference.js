import { IS_VISIBLE } from '../catalogue/visibility.js';

/**
 * `{id, title}` of the product that a message is about, or null unless it is a visible product of
 * `businessId`. It does not throw, so a queued message is still sent after its product is deleted.
 */
export async function findProductReference(db, businessId, productId) {
  if (!productId) return null;
  const product = await db.row(
    `SELECT products.id, title FROM products JOIN businesses ON businesses.id = business_id
     WHERE products.id = $1 AND business_id = $2 AND ${IS_VISIBLE}`,
    [productId, businessId],
  );
  return product ?? null;
}
