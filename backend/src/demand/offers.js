import { requireCanDeal } from '../accounts/blocks.js';
import { nearestBranch } from '../catalogue/nearest.js';
import { requireOwner } from '../catalogue/owners.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { requireOfferable } from './offerable.js';
import { readOffer } from './offerRows.js';
import { nearestOf } from './reach.js';
import { IS_LIVE, IS_OPEN, lockRequest, OFFER_STATUS } from './states.js';

async function lockAnswerableRequest({ db }, business, requestId) {
  await lockRequest(db, requestId);
  const request = await db.row(
    `SELECT id, buyer_id, category, lat, lng, radius_km, ${IS_OPEN} AS is_open
     FROM requests, ${nearestOf('$2')}
     WHERE id = $1 AND category = ANY ($3) AND distance_m IS NOT NULL`,
    [requestId, business.id, business.categories],
  );
  if (!request) throw new ApiError('not_found');
  await requireCanDeal(db, business.ownerId, request.buyerId);
  if (!request.isOpen) throw new ApiError('request_not_open');
  return request;
}

function requireLoanTerms(business, { termMonths, totalRepayable }) {
  if (business.verification !== 'verified') throw new ApiError('unverified_lender');
  const terms = { termMonths, totalRepayable };
  const missing = Object.keys(terms).filter((name) => terms[name] == null);
  if (missing.length > 0) throw new ApiError('loan_terms_missing', { fields: missing.join(', ') });
  return terms;
}

async function requireBranch(db, { lat, lng, radiusKm }, { businessId, productId, branchId }) {
  const branch = await nearestBranch(db, { businessId, productId, branchId, lat, lng });
  if (!branch || branch.distanceM > radiusKm * 1000 || (branchId && branch.id !== branchId)) {
    throw new ApiError('branch_out_of_reach');
  }
  return branch;
}

async function requireFuture(db, validUntil) {
  const { now } = await db.row('SELECT statement_timestamp() AS now');
  if (validUntil <= now) throw new ApiError('date_passed', {}, { field: 'validUntil' });
}

function announceOffer(ctx, buyerId) {
  emitCacheInvalidation(ctx, [buyerId], 'Request');
  emitCacheInvalidation(ctx, [ctx.user.id], 'Demand');
}

export async function makeOffer(ctx, given) {
  const { db, settings } = ctx;
  // Locked, so that the branch and the verification can't go while the offer is made.
  const business = await requireOwner(ctx, given.businessId, { lock: true });
  const request = await lockAnswerableRequest(ctx, business, given.requestId);
  const loan = request.category === 'cash' ? requireLoanTerms(business, given) : {};
  const product = given.productId && (await requireOfferable(db, given, request.category));
  const branch = await requireBranch(db, request, given);
  const validUntil = given.validUntil && new Date(given.validUntil);
  if (validUntil) await requireFuture(db, validUntil);

  // An earlier offer that has lapsed gives up its place as the business's one live offer.
  await db.rows(
    `UPDATE offers SET status = ${OFFER_STATUS}
     WHERE request_id = $1 AND business_id = $2 AND status = 'sent' AND NOT ${IS_LIVE}`,
    [request.id, business.id],
  );
  const offer = await db.row(
    `INSERT INTO offers (request_id, business_id, branch_id, product_id, title, note, price,
                         currency, term_months, total_repayable, valid_until)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10,
             least($11, (SELECT expires_at FROM requests WHERE id = $1)))
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      request.id,
      business.id,
      branch.id,
      given.productId,
      product?.title ?? given.title,
      given.note,
      given.price,
      settings.CURRENCY,
      loan.termMonths,
      loan.totalRepayable,
      validUntil,
    ],
  );
  if (!offer) throw new ApiError('already_offered');
  announceOffer(ctx, request.buyerId);
  return readOffer(ctx, offer.id);
}

export async function withdrawOffer(ctx, offerId) {
  const { requestId, businessId } = await readOffer(ctx, offerId);
  await requireOwner(ctx, businessId);
  await lockRequest(ctx.db, requestId);
  const withdrawn = await ctx.db.row(
    `UPDATE offers SET status = 'withdrawn' FROM requests
     WHERE offers.id = $1 AND requests.id = request_id AND ${IS_LIVE} RETURNING buyer_id`,
    [offerId],
  );
  if (!withdrawn) throw new ApiError('offer_not_live');
  announceOffer(ctx, withdrawn.buyerId);
  return readOffer(ctx, offerId);
}
