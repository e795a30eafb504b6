import { requireCanDeal } from '../accounts/blocks.js';
import { IS_VISIBLE } from '../catalogue/visibility.js';
import { ApiError } from '../core/apiError.js';
import { notifyUser } from '../notifications/index.js';

/** The id of the business that sells `productId`, if the caller may ask it for an offer. */
export async function requireDirectedBusinessId({ db, user }, productId) {
  const business = await db.row(
    `SELECT businesses.id, owner_id FROM products JOIN businesses ON businesses.id = business_id
     WHERE products.id = $1 AND ${IS_VISIBLE}`,
    [productId],
  );
  if (!business) throw new ApiError('not_on_sale');
  await requireCanDeal(db, user.id, business.ownerId);
  return business.id;
}

/** Gives the business that the buyer asked the top score, and tells its owner. */
export async function notifyDirectedBusiness(ctx, request, business) {
  await ctx.db.rows(
    `INSERT INTO request_matches (request_id, request_seq, business_id, score, notified_at)
     VALUES ($1, $2, $3, 1, now())`,
    [request.id, request.seq, business.id],
  );
  await notifyUser(ctx, {
    userId: business.ownerId,
    kind: 'request_directed',
    role: 'owner',
    businessId: business.id,
    subjectId: request.id,
    expiresAt: request.expiresAt,
  });
}
