import { compareOffersByCost } from '@askaround/common/offerOrder';
import { BRANCH_COLUMNS, toBranchView } from '../catalogue/branchView.js';
import { metresToBranch } from '../catalogue/nearest.js';
import { requireOwner } from '../catalogue/owners.js';
import { ApiError } from '../core/apiError.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { roundDistanceUp } from './reach.js';
import { OFFER_STATUS } from './states.js';

// $1 is the caller, who must be the request's buyer or the offering business's owner.
const VISIBLE_OFFERS = `
  SELECT offers.id, offers.seq, request_id, offers.business_id, product_id, offers.title, note,
         offers.price, offers.currency, term_months, total_repayable, valid_until,
         offers.created_at, ${OFFER_STATUS} AS status, end_reason, ${BRANCH_COLUMNS},
         CASE WHEN buyer_id = $1 THEN ${metresToBranch('buyer_lat', 'buyer_lng')}
              ELSE ${metresToBranch('requests.lat', 'requests.lng')} END AS distance_m,
         products.photos[1] AS photo, requests.category, buyer_id = $1 AS is_buyer,
         (requests.extras -> 'amount')::bigint AS requested_amount,
         CASE WHEN buyer_id = $1 OR NOT removed_by_staff THEN requests.text END AS request_text,
         json_build_object('id', businesses.id, 'name', businesses.name, 'logoUrl', logo_url,
                           'verified', verification = 'verified') AS business
  FROM offers
  JOIN requests ON requests.id = request_id
  JOIN businesses ON businesses.id = offers.business_id
  LEFT JOIN branches ON branches.id = branch_id
  LEFT JOIN products ON products.id = product_id
  WHERE $1 IN (buyer_id, owner_id)`;

const isOfferField = ([name]) => name !== 'seq' && !name.startsWith('branch');

function toOfferView({ isBuyer, requestText, ...row }) {
  const offer = {
    ...Object.fromEntries(Object.entries(row).filter(isOfferField)),
    branchId: row.branchId,
    branch: toBranchView(row),
  };
  // A business's write replies are stored for retries, where `requestText` would outlive the buyer.
  if (!isBuyer) return { ...offer, role: 'owner', distanceM: roundDistanceUp(offer.distanceM) };
  return { ...offer, role: 'buyer', requestText };
}

export async function readOffer({ db, user }, offerId) {
  const row = await db.row(`${VISIBLE_OFFERS} AND offers.id = $2`, [user.id, offerId]);
  if (!row) throw new ApiError('not_found');
  return toOfferView(row);
}

const hasEnded = ({ status }) => status !== 'sent' && status !== 'accepted';

/** All of a request's offers, or one business's: live or accepted first, each part by cost. */
export async function listRequestOffers({ db, user }, requestId, businessId) {
  const rows = await db.rows(
    `${VISIBLE_OFFERS} AND request_id = $2 AND ($3::uuid IS NULL OR offers.business_id = $3)
     ORDER BY offers.seq`,
    [user.id, requestId, businessId],
  );
  return rows
    .map(toOfferView)
    .sort((a, b) => hasEnded(a) - hasEnded(b) || compareOffersByCost(a, b));
}

/** A business's offers, newest first, each with its `requestText`. */
export async function listBusinessOffers(ctx, { businessId, status, limit, cursor }) {
  await requireOwner(ctx, businessId);
  const rows = await ctx.db.rows(
    `${VISIBLE_OFFERS} AND offers.business_id = $2 AND ($3::text IS NULL OR ${OFFER_STATUS} = $3)
       AND ($4::bigint IS NULL OR offers.seq < $4)
     ORDER BY offers.seq DESC LIMIT $5`,
    [ctx.user.id, businessId, status, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit, (row) => ({ ...toOfferView(row), requestText: row.requestText }));
}
