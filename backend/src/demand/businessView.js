import { blockedSql } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { findOfferableProduct } from './offerable.js';
import { listRequestOffers } from './offerRows.js';
import { canDealSql, joinNearestBranch, roundDistanceUp } from './reach.js';
import { IS_OPEN, OFFER_STATUS, REQUEST_COLUMNS } from './states.js';

const filterOwnRows = (table, businessId) =>
  `${table} WHERE ${table}.request_id = requests.id AND ${table}.business_id = ${businessId}`;

/** SQL for a business's match score on a row of `requests`, or null if it is no match. */
export const selectScore = (businessId) =>
  `(SELECT score FROM ${filterOwnRows('request_matches', businessId)})`;

/** What a business sees of a row of `requests` with `joinNearestBranch`, and its latest `offer`. */
export const selectBusinessColumns = (businessId) => `${REQUEST_COLUMNS}, distance_m,
  coalesce(${selectScore(businessId)}, 0) AS score,
  directed_business_id IS NOT DISTINCT FROM ${businessId} AS directed,
  (SELECT json_build_object('id', offers.id, 'price', price, 'currency', offers.currency,
                            'status', ${OFFER_STATUS}, 'validUntil', valid_until)
   FROM ${filterOwnRows('offers', businessId)} ORDER BY offers.seq DESC LIMIT 1) AS offer`;

export const toBusinessRequestView = (row) => ({
  ...row,
  distanceM: roundDistanceUp(row.distanceM),
});

const IS_IN_REACH = `(category = ANY (categories) AND distance_m IS NOT NULL
  AND NOT businesses.hidden_by_staff)`;

// $1 is the caller. A business sees what is in its feed, and whatever it has made an offer on.
const VISIBLE_TO_OWNER = `requests, businesses, ${joinNearestBranch('businesses.id')}
  WHERE owner_id = $1 AND NOT removed_by_staff AND (
    EXISTS (SELECT FROM ${filterOwnRows('offers', 'businesses.id')})
    OR ${IS_OPEN} AND ${IS_IN_REACH} AND ${canDealSql('owner_id', 'buyer_id')})`;

/** A request as `businessId` sees it, or else as the caller's nearest business that may. */
export async function readAsBusiness(ctx, requestId, businessId) {
  const row = await ctx.db.row(
    `SELECT ${selectBusinessColumns('businesses.id')}, businesses.id AS business_id,
            verification = 'verified' AS business_verified, ${IS_IN_REACH} AS in_reach,
            ${blockedSql('owner_id', 'buyer_id')} AS blocked, directed_product_id
     FROM ${VISIBLE_TO_OWNER} AND requests.id = $2 AND ($3::uuid IS NULL OR businesses.id = $3)
     ORDER BY directed DESC, distance_m LIMIT 1`,
    [ctx.user.id, requestId, businessId],
  );
  if (!row) throw new ApiError('not_found');

  const { directedProductId: productId, ...request } = row;
  const product = request.directed && (await findOfferableProduct(ctx.db, { ...row, productId }));
  return {
    ...toBusinessRequestView(request),
    directedProduct: product || null,
    offers: await listRequestOffers(ctx, requestId, request.businessId),
  };
}

export async function mayRead({ db, user }, file) {
  if (file.purpose !== 'request') return false;
  const { isVisible } = await db.row(
    `SELECT EXISTS (SELECT FROM ${VISIBLE_TO_OWNER} AND buyer_id = $2 AND $3 = ANY (photos))
       AS is_visible`,
    [user.id, file.ownerId, file.url],
  );
  return isVisible;
}
