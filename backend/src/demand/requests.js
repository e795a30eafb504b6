import { ApiError } from '../core/apiError.js';
import { payReferral } from '../credits/referrals.js';
import { requireOwnUploads } from '../media/uploads.js';
import { readOwnRequest } from './buyerView.js';
import { notifyDirectedBusiness, requireDirectedBusinessId } from './directed.js';
import { hasCheckInPassed, validateExtras } from './extras.js';
import { queueMatching } from './matching/jobs.js';
import { emitRequestChange } from './reach.js';
import { endRequest } from './settle.js';
import { lockOwnOpenRequest, lockOwnRequest } from './states.js';

const roundToThreeDecimals = (degrees) => Math.round(degrees * 1000) / 1000;

const insertRequest = ({ db, user, settings }, request) =>
  db.row(
    `INSERT INTO requests (buyer_id, category, text, lat, lng, buyer_lat, buyer_lng, radius_km,
                           expires_at, budget, currency, photos, extras, directed_business_id,
                           directed_product_id)
     VALUES ($1, $2, $3, get_cell_latitude($4), get_cell_longitude($4, $5), $6, $7, $8,
             now() + $9 * interval '24 hours', $10, $11, $12, $13, $14, $15)
     RETURNING id, seq, buyer_id, category, lat, lng, radius_km, created_at, expires_at`,
    [
      user.id,
      request.category,
      request.text,
      request.lat,
      request.lng,
      roundToThreeDecimals(request.lat),
      roundToThreeDecimals(request.lng),
      request.radiusKm,
      request.expiryDays,
      request.budget,
      settings.CURRENCY,
      [...new Set(request.photos)],
      request.extras,
      request.directedBusinessId,
      request.productId,
    ],
  );

export async function postRequest(ctx, input) {
  const extras = validateExtras(input, ctx.language);
  await requireOwnUploads(ctx, input.photos, 'request', 'photos');
  const directedBusinessId =
    input.productId && (await requireDirectedBusinessId(ctx, input.productId));
  await payReferral(ctx);
  const request = await insertRequest(ctx, { ...input, extras, directedBusinessId });
  await queueMatching(ctx.db, request.id, request.createdAt);
  const businesses = await emitRequestChange(ctx, request);

  if (directedBusinessId) {
    const business = businesses.find(({ id }) => id === directedBusinessId);
    if (!business) throw new ApiError('seller_out_of_reach', {}, { field: 'radiusKm' });
    await notifyDirectedBusiness(ctx, request, business);
  }
  return readOwnRequest(ctx, request.id, businesses.length);
}

export async function endOwnRequest(ctx, requestId, status) {
  await endRequest(ctx, await lockOwnOpenRequest(ctx, requestId), status);
  return readOwnRequest(ctx, requestId);
}

/** Opens a request whose order was cancelled, for at least one more day, and matches it again. */
export async function reopenRequest(ctx, requestId) {
  const request = await lockOwnRequest(ctx, requestId);
  if (!request.orderCancelledBy || request.removedByStaff) {
    throw new ApiError('request_not_reopenable');
  }
  if (hasCheckInPassed(request)) throw new ApiError('stay_dates_passed');
  const { now } = await ctx.db.row(
    `UPDATE requests
     SET status = 'open', order_cancelled_by = NULL, scored_at = NULL,
         directed_business_id = NULL, directed_product_id = NULL,
         expires_at = greatest(expires_at, now() + interval '24 hours')
     WHERE id = $1 RETURNING now()`,
    [requestId],
  );
  await queueMatching(ctx.db, requestId, now);
  const businesses = await emitRequestChange(ctx, request);
  return readOwnRequest(ctx, requestId, businesses.length);
}
