import { blockedSql } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { listOffers } from './offerRows.js';
import { blurred, mayDeal, nearestOf } from './reach.js';
import { IS_OPEN, OFFER_STATUS, REQUEST_FIELDS } from './states.js';

const ownRows = (table, businessId) =>
  `${table} WHERE ${table}.request_id = requests.id AND ${table}.business_id = ${businessId}`;

export const matchOf = (businessId) => ownRows('request_matches', businessId);

/** What a business sees of a row of `requests` joined to `nearestOf`, with its latest `offer`. */
export const fieldsFor = (businessId) => `${REQUEST_FIELDS}, distance_m,
  coalesce((SELECT score FROM ${matchOf(businessId)}), 0) AS score,
  (SELECT json_build_object('id', offers.id, 'price', price, 'currency', offers.currency,
                            'status', ${OFFER_STATUS})
   FROM ${ownRows('offers', businessId)} ORDER BY offers.seq DESC LIMIT 1) AS offer`;

export const presentToBusiness = ({ distanceM, ...request }) => ({
  ...request,
  distanceM: blurred(distanceM),
});

// $1 is the caller. A business sees what is in its feed, and whatever it has made an offer on.
const SEEN_BY_OWNER = `requests, businesses, ${nearestOf('businesses.id')}
  WHERE owner_id = $1 AND (
    EXISTS (SELECT FROM ${ownRows('offers', 'businesses.id')})
    OR ${IS_OPEN} AND category = ANY (categories) AND distance_m IS NOT NULL
       AND ${mayDeal('owner_id', 'buyer_id')})`;

/** A request as this business sees it, or else the caller's nearest one that may. */
export async function readAsBusiness(ctx, requestId, businessId) {
  const request = await ctx.db.row(
    `SELECT ${fieldsFor('businesses.id')}, businesses.id AS business_id,
            verification = 'verified' AS business_verified,
            ${blockedSql('owner_id', 'buyer_id')} AS blocked
     FROM ${SEEN_BY_OWNER} AND requests.id = $2 AND ($3::uuid IS NULL OR businesses.id = $3)
     ORDER BY distance_m LIMIT 1`,
    [ctx.user.id, requestId, businessId],
  );
  if (!request) throw new ApiError('not_found');
  const offers = await listOffers(ctx, requestId, request.businessId);
  return { ...presentToBusiness(request), offers };
}

export async function mayRead({ db, user }, file) {
  if (file.purpose !== 'request') return false;
  const { seen } = await db.row(
    `SELECT EXISTS (SELECT FROM ${SEEN_BY_OWNER} AND buyer_id = $2 AND $3 = ANY (photos)) AS seen`,
    [user.id, file.ownerId, file.url],
  );
  return seen;
}
