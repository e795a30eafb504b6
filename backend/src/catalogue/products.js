import { LIMITS } from '@askaround/common/limits';
import { termsOf } from '@askaround/common/words';
import { ApiError } from '../core/apiError.js';
import { addCredits } from '../credits/ledger.js';
import { requireOwnUploads } from '../media/uploads.js';
import { lockBusinessOf, requireOwner } from './owners.js';
import { readProduct } from './productViews.js';
import { bitsFor } from './branchAvailability.js';
import { updateRow } from './sql.js';

const searchTerms = ({ title, description }) => termsOf(`${title}\n${description}`);

export async function addProduct(ctx, businessId, product) {
  const { db, settings } = ctx;
  const { title, description, category, price, stock, photos, branchIds, active } = product;
  await requireOwner(ctx, businessId, { lock: true });
  const limit = LIMITS.productsPerBusiness;
  const listed = await db.row('SELECT count(*) FROM products WHERE business_id = $1', [businessId]);
  if (listed.count >= limit) throw new ApiError('too_many_products', { limit });
  await requireOwnUploads(ctx, photos, 'listing', 'photos');

  // A new product that names no branch is sold at every one.
  const soldAt = branchIds?.length ? await bitsFor(db, businessId, branchIds) : null;
  const given = [businessId, title, description, category, price, stock, photos, active];
  const { id } = await db.row(
    `INSERT INTO products (business_id, title, description, category, price, stock, photos, active,
                           sold_at, terms, currency)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) RETURNING id`,
    [...given, soldAt, searchTerms(product), settings.CURRENCY],
  );
  return readProduct(ctx, id);
}

// Orders and boosts lock the product alone, so the business's lock wouldn't keep them out.
async function lockProduct(ctx, productId) {
  await lockBusinessOf(ctx, 'products', productId);
  const product = await ctx.db.row(
    'SELECT business_id, title, description, photos FROM products WHERE id = $1 FOR UPDATE',
    [productId],
  );
  if (!product) throw new ApiError('not_found');
  return product;
}

export async function updateProduct(ctx, productId, changes) {
  const { db } = ctx;
  const { title, description, category, price, stock, photos, branchIds, active } = changes;
  const before = await lockProduct(ctx, productId);
  const added = photos?.filter((url) => !before.photos.includes(url)) ?? [];
  await requireOwnUploads(ctx, added, 'listing', 'photos');

  await updateRow(db, 'products', productId, {
    title,
    description,
    category,
    price,
    stock,
    photos,
    active,
    sold_at: branchIds && (await bitsFor(db, before.businessId, branchIds)),
    terms: searchTerms({ ...before, ...changes }),
  });
  return readProduct(ctx, productId);
}

/** Deletes a product, and gives back what its unused whole days of boost cost. */
export async function deleteProduct(ctx, productId) {
  const { db, user } = ctx;
  await lockProduct(ctx, productId);
  const { refunded } = await db.row(
    `SELECT coalesce(sum(
       credits_per_day * floor(extract(epoch FROM ends_at - greatest(starts_at, now())) / 86400)
     ), 0)::integer AS refunded
     FROM boosts WHERE product_id = $1 AND ends_at > now()`,
    [productId],
  );
  await db.rows('DELETE FROM products WHERE id = $1', [productId]);
  if (refunded > 0) await addCredits(ctx, user.id, 'refund', refunded, productId);
  return { id: productId, refunded };
}
