import { LIMITS } from '@askaround/common/limits';
import { ApiError } from '../core/apiError.js';
import { requireOwnUploads } from '../media/uploads.js';
import { refundUnusedBoosts } from './boostRefunds.js';
import { findBranchBits, toAvailabilityColumns } from './branchAvailability.js';
import { addMissingCategory } from './businesses.js';
import { lockBusinessOf, requireOwner } from './owners.js';
import { readProduct } from './productViews.js';
import { insertRow, updateRow } from './sql.js';
import { buildProductTerms } from './terms/index.js';

// A chain's branch ids run to 200 kB, which an edit of other fields does not send back.
const MAX_UNCHANGED_BRANCH_IDS = 200;
const INDEXED_FIELDS = ['title', 'description', 'category'];

function toTermColumns(product) {
  const { titleTerms, descriptionTerms } = buildProductTerms(product);
  return { title_terms: titleTerms, description_terms: descriptionTerms };
}

export async function addProduct(ctx, businessId, { branchIds, soldOutBranchIds, ...product }) {
  const { db, settings } = ctx;
  const business = await requireOwner(ctx, businessId, { lock: true });
  const limit = LIMITS.productsPerBusiness;
  const listed = await db.row('SELECT count(*) FROM products WHERE business_id = $1', [businessId]);
  if (listed.count >= limit) throw new ApiError('too_many_products', { limit });
  await requireOwnUploads(ctx, product.photos, 'listing', 'photos');

  // A new product that names no branch is sold at every one.
  const sellingIds = branchIds?.length ? branchIds : null;
  const productId = await insertRow(db, 'products', {
    ...product,
    business_id: businessId,
    currency: settings.CURRENCY,
    ...toTermColumns(product),
    ...toAvailabilityColumns(
      await findBranchBits(db, businessId, sellingIds, 'branchIds'),
      await findBranchBits(db, businessId, soldOutBranchIds, 'soldOutBranchIds'),
    ),
  });
  await addMissingCategory(ctx, business, product.category);
  return readProduct(ctx, productId);
}

// Orders lock only the product, so the business's lock does not exclude them.
async function lockProduct(ctx, productId) {
  const business = await lockBusinessOf(ctx, 'products', productId);
  const product = await ctx.db.row(
    `SELECT title, description, category, photos, sold_at, sold_out_at
     FROM products WHERE id = $1 FOR UPDATE`,
    [productId],
  );
  if (!product) throw new ApiError('not_found');
  return { business, product };
}

export async function updateProduct(ctx, productId, { branchIds, soldOutBranchIds, ...changes }) {
  const { db } = ctx;
  const { business, product } = await lockProduct(ctx, productId);
  const addedPhotos = changes.photos?.filter((url) => !product.photos.includes(url)) ?? [];
  await requireOwnUploads(ctx, addedPhotos, 'listing', 'photos');

  // Rewriting the terms inserts an index entry for each word, even when they are unchanged.
  const needsReindexing = INDEXED_FIELDS.some((field) => field in changes);
  const resolveBits = (ids, currentBits, field) =>
    ids === undefined ? currentBits : findBranchBits(db, business.id, ids, field);
  await updateRow(db, 'products', productId, {
    ...changes,
    ...(needsReindexing && toTermColumns({ ...product, ...changes })),
    ...toAvailabilityColumns(
      await resolveBits(branchIds, product.soldAt, 'branchIds'),
      await resolveBits(soldOutBranchIds, product.soldOutAt, 'soldOutBranchIds'),
    ),
  });
  if (changes.category) await addMissingCategory(ctx, business, changes.category);
  const changesBranches = Boolean(branchIds || soldOutBranchIds);
  return readProduct(ctx, productId, {
    maxBranchIds: changesBranches ? Infinity : MAX_UNCHANGED_BRANCH_IDS,
  });
}

/** Marks a product sold out, or back in stock, at one branch. The others keep their state. */
export async function setSoldOut(ctx, productId, { branchId, soldOut }) {
  const { db } = ctx;
  const { business, product } = await lockProduct(ctx, productId);
  const branch = await db.row(
    'SELECT slot FROM branches WHERE id = $1 AND business_id = $2 AND is_sold_at($3, slot)',
    [branchId, business.id, product.soldAt],
  );
  if (!branch) throw new ApiError('not_found');

  const bits = [...(product.soldOutAt ?? '').padEnd(branch.slot, '0')];
  bits[branch.slot] = soldOut ? '1' : '0';
  await updateRow(db, 'products', productId, toAvailabilityColumns(product.soldAt, bits.join('')));
  return { productId, branchId, soldOut };
}

/** Deletes a product, and refunds the unused whole days of its boosts. */
export async function deleteProduct(ctx, productId) {
  const { business } = await lockProduct(ctx, productId);
  const refunded = await refundUnusedBoosts(ctx, { businessId: business.id, productId });
  await ctx.db.rows('DELETE FROM products WHERE id = $1', [productId]);
  return { id: productId, refunded };
}
