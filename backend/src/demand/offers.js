import { requireCanDeal } from '../accounts/blocks.js';
import { metresToBranch } from '../catalogue/nearest.js';
import { requireOwner } from '../catalogue/owners.js';
import { TAKES_ORDERS, TAKES_ORDERS_FOR_PRODUCT } from '../catalogue/visibility.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { notifyUser } from '../notifications/index.js';
import { findOfferableProduct } from './offerable.js';
import { readOffer } from './offerRows.js';
import { IS_LIVE, lockRequest, OFFER_STATUS, readLockedRequest } from './states.js';

const MAX_OFFERS_PER_BUSINESS = 20;

// The branches of business $1 within $4 km of ($2, $3).
const BRANCHES_IN_RADIUS = `branches.business_id = $1 AND ${metresToBranch('$2', '$3')} <= $4 * 1000`;

async function lockAnswerableRequest({ db }, business, requestId) {
  const request = await readLockedRequest(db, requestId);
  if (!business.categories.includes(request?.category)) throw new ApiError('not_found');
  const { branchCount, takesOrders, isHidden } = await db.row(
    `SELECT count(*) AS branch_count, bool_or(${TAKES_ORDERS}) AS takes_orders,
            (SELECT hidden_by_staff FROM businesses WHERE id = $1) AS is_hidden
     FROM branches WHERE ${BRANCHES_IN_RADIUS}`,
    [business.id, request.lat, request.lng, request.radiusKm],
  );
  if (branchCount === 0 || isHidden) throw new ApiError('not_found');
  await requireCanDeal(db, business.ownerId, request.buyerId);
  if (!request.isOpen) throw new ApiError('request_not_open');
  if (!takesOrders) throw new ApiError('branches_closed');
  return request;
}

function requireLoanTerms(business, { price, termMonths, totalRepayable }) {
  if (business.verification !== 'verified') throw new ApiError('unverified_lender');
  const terms = { termMonths, totalRepayable };
  const missing = Object.keys(terms).filter((name) => terms[name] == null);
  if (missing.length > 0) throw new ApiError('loan_terms_missing', { fields: missing.join(', ') });
  if (price === 0) throw new ApiError('loan_amount_zero', {}, { field: 'price' });
  return terms;
}

async function requireProduct(db, { businessId, productId }, { category }) {
  const product = await findOfferableProduct(db, { businessId, productId, category });
  if (!product) throw new ApiError('product_not_offerable', {}, { field: 'productId' });
  return product;
}

/** The id of the branch that supplies the offer: `branchId`, or else the nearest one that can. */
async function requireBranchId(db, { businessId, productId, branchId }, { lat, lng, radiusKm }) {
  const branch = await db.row(
    `SELECT branches.id FROM branches LEFT JOIN products ON products.id = $5
     WHERE ${BRANCHES_IN_RADIUS} AND ${TAKES_ORDERS_FOR_PRODUCT}
       AND ($6::uuid IS NULL OR branches.id = $6)
     ORDER BY ${metresToBranch('$2', '$3')}, slot LIMIT 1`,
    [businessId, lat, lng, radiusKm, productId, branchId],
  );
  if (!branch) throw new ApiError('branch_out_of_reach');
  return branch.id;
}

async function requireFuture(db, validUntil) {
  const { now } = await db.row('SELECT statement_timestamp() AS now');
  if (validUntil <= now) throw new ApiError('date_passed', {}, { field: 'validUntil' });
}

async function requireOfferQuota(db, requestId, businessId) {
  const { count } = await db.row(
    'SELECT count(*) FROM offers WHERE request_id = $1 AND business_id = $2',
    [requestId, businessId],
  );
  if (count >= MAX_OFFERS_PER_BUSINESS) {
    throw new ApiError('too_many_offers', { limit: MAX_OFFERS_PER_BUSINESS });
  }
}

/** Stores the status of an offer that only reads as ended, to free the one-live-offer index. */
const storeEndedStatus = (db, requestId, businessId) =>
  db.rows(
    `UPDATE offers SET status = ${OFFER_STATUS}
     WHERE request_id = $1 AND business_id = $2 AND status = 'sent' AND NOT ${IS_LIVE}`,
    [requestId, businessId],
  );

/** Invalidates offers for both of their parties. Also the job that the SQL triggers queue. */
export async function emitOfferChanges(ctx, { offerIds }) {
  const { buyerIds, ownerIds } = await ctx.db.row(
    `SELECT array_agg(DISTINCT buyer_id) AS buyer_ids, array_agg(DISTINCT owner_id) AS owner_ids
     FROM offers JOIN requests ON requests.id = request_id
     JOIN businesses ON businesses.id = business_id WHERE offers.id = ANY ($1)`,
    [offerIds],
  );
  emitCacheInvalidation(ctx, buyerIds ?? [], 'Request');
  emitCacheInvalidation(ctx, ownerIds ?? [], 'Demand');
}

export async function makeOffer(ctx, input) {
  const { db, settings } = ctx;
  // The lock keeps the branch and the verification unchanged until the offer is stored.
  const business = await requireOwner(ctx, input.businessId, { lock: true });
  const request = await lockAnswerableRequest(ctx, business, input.requestId);
  const loan = request.category === 'cash' ? requireLoanTerms(business, input) : {};
  const product = input.productId && (await requireProduct(db, input, request));
  const branchId = await requireBranchId(db, input, request);
  const validUntil = input.validUntil && new Date(input.validUntil);
  if (validUntil) await requireFuture(db, validUntil);
  await requireOfferQuota(db, request.id, business.id);

  await storeEndedStatus(db, request.id, business.id);
  const offer = await db.row(
    `INSERT INTO offers (request_id, business_id, branch_id, product_id, title, note, price,
                         currency, term_months, total_repayable, valid_until)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10,
             least($11, (SELECT expires_at FROM requests WHERE id = $1)))
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      request.id,
      business.id,
      branchId,
      input.productId,
      product?.title ?? input.title,
      input.note,
      input.price,
      settings.CURRENCY,
      loan.termMonths,
      loan.totalRepayable,
      validUntil,
    ],
  );
  if (!offer) throw new ApiError('already_offered');
  await emitOfferChanges(ctx, { offerIds: [offer.id] });
  await notifyUser(ctx, {
    userId: request.buyerId,
    kind: 'offer_received',
    role: 'buyer',
    businessId: business.id,
    subjectId: request.id,
  });
  return readOffer(ctx, offer.id);
}

export async function withdrawOffer(ctx, offerId) {
  const { requestId, businessId } = await readOffer(ctx, offerId);
  await requireOwner(ctx, businessId);
  await lockRequest(ctx.db, requestId);
  const withdrawn = await ctx.db.row(
    `UPDATE offers SET status = 'withdrawn' WHERE id = $1 AND ${IS_LIVE} RETURNING id`,
    [offerId],
  );
  if (!withdrawn) throw new ApiError('offer_not_live');
  await emitOfferChanges(ctx, { offerIds: [offerId] });
  return readOffer(ctx, offerId);
}
