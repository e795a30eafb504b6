/** Metres from `params.origin` to a row of `branches` or `branch_points`. */
export const METRES = 'metres_between(point, params.origin)';

// Lets the index pass over most of a chain's branches.
const isNearIn = (axis, metres) => `branches.${axis}
  BETWEEN params.${axis} - (${metres} + 1) * params.${axis}PerMetre
      AND params.${axis} + (${metres} + 1) * params.${axis}PerMetre`;

/** `FROM …` a business's branches within some metres of the buyer. */
export const branchesWithin = (businessId, metres) => `branches
  WHERE branches.business_id = ${businessId} AND ${METRES} <= ${metres}
    AND ${isNearIn('lat', metres)} AND ${isNearIn('lng', metres)}`;

/** Whether a business passes the filters of a search for sellers. */
export const sellerPasses = (businessId) => `EXISTS (
  SELECT FROM businesses WHERE businesses.id = ${businessId}
    AND (params.category IS NULL OR params.category = ANY (categories))
    AND (params.verified IS NOT TRUE OR verification = 'verified') OFFSET 0)`;

// The rest are conditions on a row of `listings`.

// Over 100 km, the ground is under 2 m longer than the straight line.
export const IS_ALL_IN_RANGE =
  '(listings.middle <-> params.origin) + listings.spread_m + 2 <= params.radiusM';

export const IS_SOLD_IN_RANGE = `CASE WHEN ${IS_ALL_IN_RANGE} THEN listings.branch_count > 0
  WHEN listings.few_slots IS NULL THEN EXISTS (
    SELECT FROM ${branchesWithin('listings.business_id', 'params.radiusM')}
      AND is_sold_at(listings.sold_at, branches.slot) OFFSET 0)
  ELSE EXISTS (
    SELECT FROM branches WHERE branches.business_id = listings.business_id
      AND branches.slot = ANY (listings.few_slots) AND ${METRES} <= params.radiusM OFFSET 0) END`;

const eachOf = (length, condition) => Array.from({ length }, (_, index) => condition(index + 1));

/** Matches the first `wordCount` of `params.indexQueries` and `tagCount` of `params.tagQueries`. */
export const isInIndex = ({ wordCount, tagCount }) =>
  [
    ...eachOf(wordCount, (nth) => `words @@ params.indexQueries[${nth}]`),
    ...eachOf(tagCount, (nth) => `tags @@ params.tagQueries[${nth}]`),
  ].join(' AND ');

const HAS_WORDS = '(params.wordQuery IS NULL OR listings.words @@ params.wordQuery)';

export const ANY_PRICE = '(params.minPrice IS NULL AND params.maxPrice IS NULL)';

const HAS_PRICE = `(params.minPrice IS NULL OR listings.price >= params.minPrice)
  AND (params.maxPrice IS NULL OR listings.price <= params.maxPrice)`;

export const ITEM_PASSES = `listings.seq > 0 AND ${HAS_PRICE} AND ${HAS_WORDS}
  AND (params.category IS NULL OR listings.category = params.category)
  AND (params.verified IS NOT TRUE OR listings.verified)`;

// A seller may have the words in one listing and the price in another.
const SELLER_HAS_PRICE = `CASE WHEN params.wordQuery IS NULL OR ${ANY_PRICE} THEN ${HAS_PRICE}
  ELSE EXISTS (
    SELECT FROM (SELECT listings.business_id AS id) AS own, listings
    WHERE listings.business_id = own.id AND ${HAS_PRICE} OFFSET 0) END`;

/** For each type of search, the listings that can bring a row into it. */
export const MATCHES = {
  items: ITEM_PASSES,
  businesses: `${HAS_WORDS} AND ${SELLER_HAS_PRICE}`,
};

// `params.assumedId` names a product whose boost state is overridden, for the boost preview.
export const IS_BOOSTED = `CASE WHEN listings.product_id = params.assumedId THEN params.assumedBoosted
  ELSE listings.boosts IS NOT NULL AND listings.boosts @> params.clock END`;
