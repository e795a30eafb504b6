import { metresToBranch } from '../catalogue/nearest.js';
import {
  IS_PUBLIC_PRODUCT,
  IS_VISIBLE,
  TAKES_ORDERS_FOR_PRODUCT,
} from '../catalogue/visibility.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';

const IS_OWN = 'user_id = $1 AND product_id = $2';

export async function saveProduct({ db, user }, productId) {
  // The lock keeps the product from being deleted between these two statements.
  const product = await db.row(
    `SELECT 1 FROM products JOIN businesses ON businesses.id = business_id
     WHERE products.id = $1 AND (owner_id = $2 OR ${IS_PUBLIC_PRODUCT}) FOR KEY SHARE OF products`,
    [productId, user.id],
  );
  if (!product) throw new ApiError('not_found');
  await db.rows(
    'INSERT INTO saved_products (user_id, product_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [user.id, productId],
  );
  return { saved: true };
}

export async function unsaveProduct({ db, user }, productId) {
  await db.rows(`DELETE FROM saved_products WHERE ${IS_OWN}`, [user.id, productId]);
  return { saved: false };
}

export const readSaved = ({ db, user }, productId) =>
  db.row(`SELECT EXISTS (SELECT FROM saved_products WHERE ${IS_OWN}) AS saved`, [
    user.id,
    productId,
  ]);

/** The caller's saved products, newest first. `distanceM` is null without a position. */
export async function listSaved({ db, user }, { lat, lng, limit, cursor }) {
  const rows = await db.rows(
    `SELECT saved.seq, products.id, title, price, currency, category, photos[1] AS photo,
            ${IS_VISIBLE} AND is_sold AS available, distance_m,
            json_build_object(
              'id', businesses.id, 'name', businesses.name, 'verified', verification = 'verified'
            ) AS business
     FROM saved_products AS saved
     JOIN products ON products.id = product_id
     JOIN businesses ON businesses.id = business_id,
     LATERAL (
       SELECT count(*) > 0 AS is_sold, min(CASE
         WHEN $4::float8 IS NOT NULL AND $5::float8 IS NOT NULL THEN ${metresToBranch('$4', '$5')}
       END) AS distance_m
       FROM branches WHERE branches.business_id = businesses.id AND ${TAKES_ORDERS_FOR_PRODUCT}
     ) AS nearest
     WHERE saved.user_id = $1 AND ($2::bigint IS NULL OR saved.seq < $2) AND ${IS_PUBLIC_PRODUCT}
     ORDER BY saved.seq DESC LIMIT $3`,
    [user.id, readCursor(cursor), limit + 1, lat, lng],
  );
  return toSeqPage(rows, limit);
}
