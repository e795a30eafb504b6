// What a search selects, as SQL conditions. Every statement of the search uses these, so a new
// filter is one condition here.
import { LIMITS } from '@askaround/common/limits';
import sql, { raw } from 'sql-template-tag';
import { buildRangeCondition, buildDistance } from './geometry.js';
import { joinConditions } from './statement.js';

/** The condition on a row of `branches`, apart from its distance. */
export const buildBranchFilter = (search) =>
  joinConditions([
    sql`NOT is_temporarily_closed(closed_until, time_zone, ${search.startedAt})`,
    search.openNow && sql`is_open_at(open_minutes, time_zone, ${search.startedAt})`,
    search.alwaysOpen && sql`is_always_open(open_minutes)`,
    search.branchQuery && sql`branches.terms @@ ${search.branchQuery}::tsquery`,
    search.branchId && sql`branches.id = ${search.branchId}`,
  ]);

/** The condition on a row of `businesses`, for its items as well as its own row. */
export const buildBusinessFilter = (search) =>
  joinConditions([
    sql`NOT businesses.hidden_by_staff`,
    sql`owner_id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${search.userId}))`,
    search.verified && sql`verification = 'verified'`,
  ]);

export const hasPriceFilter = ({ minPrice, maxPrice }) => minPrice != null || maxPrice != null;

export const buildPriceFilter = ({ minPrice, maxPrice }) =>
  sql`listings.price BETWEEN ${minPrice ?? 0} AND ${maxPrice ?? LIMITS.amount}`;

// `ts_match_vq` is `@@` without its index. These conditions check the rows of one business, where a
// GIN scan would read the matches of every business.
const buildTextMatch = (column, tsquery) =>
  tsquery && sql`ts_match_vq(${raw(column)}, ${tsquery}::tsquery)`;

const DESCRIPTION_TERMS = `(
  SELECT description_terms FROM products
  WHERE (products.business_id, products.seq) = (listings.business_id, listings.seq))`;

const buildItemTextMatch = ({ item }) =>
  joinConditions([
    item ? sql`true` : sql`false`,
    buildTextMatch('businesses.terms', item?.seller),
    buildTextMatch('title_terms', item?.title),
    buildTextMatch(DESCRIPTION_TERMS, item?.description),
  ]);

/** The condition on a row of `listings` of the current `businesses` row, at one match `level`. */
export const buildItemMatch = (search, level) =>
  joinConditions([
    sql`listings.business_id = businesses.id`,
    sql`(listings.category <> 'cash' OR verification = 'verified')`,
    search.category && sql`listings.category = ${search.category}`,
    hasPriceFilter(search) && buildPriceFilter(search),
    buildItemTextMatch(level),
  ]);

/** The same at `search.level`, without the items that an earlier level has shown. */
export const buildItemFilter = (search) =>
  joinConditions([
    buildItemMatch(search, search.level),
    ...search.earlierLevels.map((level) => sql`NOT ${buildItemTextMatch(level)}`),
  ]);

/** The condition that a row of `businesses` itself matches at `level`. Only items have a price. */
export const buildSellerMatch = (search, { seller }) =>
  joinConditions([
    seller && !hasPriceFilter(search) ? sql`true` : sql`false`,
    search.category && sql`${search.category} = ANY (businesses.categories)`,
    buildTextMatch('businesses.terms', seller?.terms),
  ]);

/** The condition that a row of `listings` is `boosted`, or is not, at the search's clock. */
export const buildBoostFilter = ({ boostClock }, boosted) =>
  boosted
    ? sql`boost_periods @> ${boostClock}::timestamptz`
    : sql`(boost_periods @> ${boostClock}::timestamptz) IS NOT TRUE`;

/** The slots of the branches of the current `businesses` row that are in range. */
export const buildSlotsInRange = (search) => sql`ARRAY(
  SELECT slot FROM branches
  WHERE branches.business_id = businesses.id AND ${buildRangeCondition(search, search.radiusM)}
    AND ${buildDistance(search)} <= ${search.radiusM} AND ${buildBranchFilter(search)})`;
