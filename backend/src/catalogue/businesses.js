import { LIMITS } from '@askaround/common/limits';
import { termsOf } from '@askaround/common/words';
import { ApiError } from '../core/apiError.js';
import { requireOwnUploads } from '../media/uploads.js';
import { shownBranch } from './nearest.js';
import { updateRow } from './sql.js';
import { IS_VISIBLE } from './visibility.js';

// $1 is the caller. Products are counted only for their owner.
const BUSINESSES = `
  SELECT id, owner_id, name, description, categories, logo_url, verification, reject_reason,
         verification = 'verified' AS verified, owner_id = $1 AS is_own, range.*,
         (SELECT count(*) FROM branches WHERE business_id = businesses.id) AS branch_count
  FROM businesses, LATERAL (
    SELECT count(*) AS product_count, count(sold_at) AS limited_product_count
    FROM products WHERE business_id = businesses.id AND businesses.owner_id = $1
  ) AS range`;

// That an application is waiting or was rejected is the owner's own affair.
function present(business) {
  if (business.isOwn) return business;
  const { rejectReason, productCount, limitedProductCount, ...shared } = business;
  return { ...shared, verification: shared.verified ? 'verified' : 'none' };
}

const sellsBoostedAt = (db, branchId) =>
  db.row(
    `SELECT 1 FROM branches
     JOIN businesses ON businesses.id = branches.business_id
     JOIN products ON products.business_id = businesses.id
     JOIN boosts ON boosts.product_id = products.id
     WHERE branches.id = $1 AND boosts.starts_at <= now() AND boosts.ends_at > now()
       AND is_sold_at(products.sold_at, branches.slot) AND ${IS_VISIBLE}
     LIMIT 1`,
    [branchId],
  );

/** A business as the caller may see it. `from` may hold `lat`, `lng` and `branchId`. */
export async function readBusiness({ db, user }, businessId, from = {}) {
  const business = await db.row(`${BUSINESSES} WHERE id = $2`, [user.id, businessId]);
  if (!business) throw new ApiError('not_found');
  const place = await shownBranch(db, { ...from, businessId });
  const boosted = Boolean(place.branch && (await sellsBoostedAt(db, place.branch.id)));
  return { ...present(business), ...place, boosted };
}

export const listOwnBusinesses = ({ db, user }) =>
  db.rows(`${BUSINESSES} WHERE owner_id = $1 ORDER BY created_at, name`, [user.id]);

export async function createBusiness(ctx, { name, description, categories, logoUrl }) {
  const { db, user } = ctx;
  // Held so that parallel calls count one after another.
  const owner = await db.row('SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', [user.id]);
  if (!owner) throw new ApiError('signed_out');
  const limit = LIMITS.businessesPerOwner;
  const { count } = await db.row('SELECT count(*) FROM businesses WHERE owner_id = $1', [user.id]);
  if (count >= limit) throw new ApiError('too_many_businesses', { limit });
  if (logoUrl) await requireOwnUploads(ctx, [logoUrl], 'listing', 'logoUrl');

  const { id } = await db.row(
    `INSERT INTO businesses
       (owner_id, name, description, categories, logo_url, name_terms, description_terms)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [user.id, name, description, categories, logoUrl, termsOf(name), termsOf(description)],
  );
  return readBusiness(ctx, id);
}

/** Changes the fields that are given. The caller has checked the owner and holds the lock. */
export async function updateBusiness(ctx, businessId, { name, description, categories, logoUrl }) {
  if (logoUrl) await requireOwnUploads(ctx, [logoUrl], 'listing', 'logoUrl');
  await updateRow(ctx.db, 'businesses', businessId, {
    name,
    description,
    categories,
    logo_url: logoUrl,
    name_terms: name && termsOf(name),
    description_terms: description === undefined ? undefined : termsOf(description),
  });
}
