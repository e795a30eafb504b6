import { metresToBranch } from '../catalogue/nearest.js';
import { ApiError } from '../core/apiError.js';
import { blurred } from './reach.js';
import { IS_LIVE, OFFER_STATUS } from './states.js';

const OFFERS_SHOWN = 200;

// $1 is the caller, who must be the request's buyer or the offering business's owner.
const VISIBLE_OFFERS = `
  SELECT offers.id, request_id, offers.business_id, branch_id, product_id, offers.title, note,
         offers.price, offers.currency, term_months, total_repayable, valid_until,
         offers.created_at, ${OFFER_STATUS} AS status,
         ${metresToBranch('requests.lat', 'requests.lng')} AS distance_m,
         products.photos[1] AS photo, requests.category, requests.text AS request_text,
         buyer_id = $1 AS is_buyer,
         json_build_object('id', businesses.id, 'name', businesses.name, 'logoUrl', logo_url,
                           'verified', verification = 'verified') AS business,
         CASE WHEN branch_id IS NOT NULL THEN json_build_object(
           'id', branches.id, 'name', branches.name, 'address', address, 'hours', hours
         ) END AS branch
  FROM offers
  JOIN requests ON requests.id = request_id
  JOIN businesses ON businesses.id = offers.business_id
  LEFT JOIN branches ON branches.id = branch_id
  LEFT JOIN products ON products.id = product_id
  WHERE $1 IN (buyer_id, owner_id)`;

// A business's reply is stored for retries, where the buyer's words could outlive their account.
const present = ({ isBuyer, requestText, ...offer }) =>
  isBuyer ? { ...offer, requestText } : { ...offer, distanceM: blurred(offer.distanceM) };

export async function readOffer({ db, user }, offerId) {
  const offer = await db.row(`${VISIBLE_OFFERS} AND offers.id = $2`, [user.id, offerId]);
  if (!offer) throw new ApiError('not_found');
  return present(offer);
}

/** A request's offers, or one business's: those that stand first, and the cheapest first. */
export async function listOffers({ db, user }, requestId, businessId) {
  const offers = await db.rows(
    `${VISIBLE_OFFERS} AND request_id = $2 AND ($3::uuid IS NULL OR offers.business_id = $3)
     ORDER BY offers.status = 'accepted' OR ${IS_LIVE} DESC,
              coalesce(total_repayable, offers.price), offers.seq
     LIMIT ${OFFERS_SHOWN}`,
    [user.id, requestId, businessId],
  );
  return offers.map(present);
}
