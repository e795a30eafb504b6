import { LIMITS } from '@askaround/common/limits';
import { ApiError } from '../core/apiError.js';
import { requireOwnUploads } from '../media/uploads.js';
import { findDisplayedBranch } from './nearest.js';
import { insertRow, updateRow } from './sql.js';
import { buildBusinessTerms } from './terms/index.js';
import { IS_VISIBLE, TAKES_ORDERS_FOR_PRODUCT } from './visibility.js';

// $1 is the caller. Products are counted only for their owner.
const BUSINESSES = `
  SELECT id, owner_id, name, description, categories, logo_url, verification, reject_reason,
         hidden_by_staff, hidden_reason, verification = 'verified' AS verified,
         owner_id = $1 AS is_own,
         (SELECT count(*) FROM branches WHERE business_id = businesses.id) AS branch_count,
         (SELECT count(*) FROM products
          WHERE business_id = businesses.id AND owner_id = $1) AS product_count,
         (SELECT count(*) FROM products
          WHERE business_id = businesses.id AND owner_id = $1
            AND sold_at IS NOT NULL) AS limited_product_count
  FROM businesses`;

// A pending or rejected application is private to the owner.
function toPublicBusiness(business) {
  const { id, name, description, categories, logoUrl, verified, isOwn, branchCount } = business;
  const verification = verified ? 'verified' : 'none';
  return { id, name, description, categories, logoUrl, verification, verified, isOwn, branchCount };
}

const hasBoostedProduct = (db, branchId) =>
  db.row(
    `SELECT 1 FROM branches
     JOIN businesses ON businesses.id = branches.business_id
     JOIN products ON products.business_id = businesses.id
     JOIN boosts ON boosts.product_id = products.id
     WHERE branches.id = $1 AND boosts.starts_at <= now() AND boosts.ends_at > now()
       AND ${TAKES_ORDERS_FOR_PRODUCT} AND ${IS_VISIBLE}
     LIMIT 1`,
    [branchId],
  );

/** A business as the caller may see it. `from` may hold `lat`, `lng` and `branchId`. */
export async function readBusiness({ db, user }, businessId, from = {}) {
  const business = await db.row(`${BUSINESSES} WHERE id = $2`, [user.id, businessId]);
  if (!business || (business.hiddenByStaff && !business.isOwn)) throw new ApiError('not_found');
  const { branch, distanceM } = await findDisplayedBranch(db, { ...from, businessId });
  const boosted = Boolean(branch && (await hasBoostedProduct(db, branch.id)));
  return {
    ...(business.isOwn ? business : toPublicBusiness(business)),
    branch,
    distanceM,
    boosted,
  };
}

export const listOwnBusinesses = ({ db, user }) =>
  db.rows(`${BUSINESSES} WHERE owner_id = $1 ORDER BY created_at, name`, [user.id]);

export async function createBusiness(ctx, { name, description, categories, logoUrl }) {
  const { db, user } = ctx;
  // The row lock serializes concurrent calls, so that each sees the others in its count.
  const owner = await db.row('SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', [user.id]);
  if (!owner) throw new ApiError('signed_out');
  const limit = LIMITS.businessesPerOwner;
  const { count } = await db.row('SELECT count(*) FROM businesses WHERE owner_id = $1', [user.id]);
  if (count >= limit) throw new ApiError('too_many_businesses', { limit });
  if (logoUrl) await requireOwnUploads(ctx, [logoUrl], 'listing', 'logoUrl');

  const businessId = await insertRow(db, 'businesses', {
    owner_id: user.id,
    name,
    description,
    categories,
    logo_url: logoUrl,
    terms: buildBusinessTerms({ name, description, categories }),
  });
  return readBusiness(ctx, businessId);
}

/** Changes the fields that are given. The caller has checked the owner and holds the lock. */
export async function updateBusiness(ctx, businessId, { logoUrl, ...changes }) {
  const { db } = ctx;
  if (logoUrl) await requireOwnUploads(ctx, [logoUrl], 'listing', 'logoUrl');
  const current = await db.row(
    'SELECT name, description, categories FROM businesses WHERE id = $1',
    [businessId],
  );
  const terms = buildBusinessTerms({ ...current, ...changes });
  await updateRow(db, 'businesses', businessId, { ...changes, logo_url: logoUrl, terms });
}

/** Lists a business in the category of one of its products. The caller holds the lock. */
export async function addMissingCategory(ctx, business, category) {
  if (business.categories.includes(category)) return;
  await updateBusiness(ctx, business.id, { categories: [...business.categories, category] });
}
