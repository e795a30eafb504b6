// The rows of a search, computed the slow and obvious way from catalogue lines. It shares no code
// with the product, so that the two can check each other.
import lookUpTimeZone from '@photostructure/tz-lookup';

const COUNT_CAP = 100;
const DAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

function getHaversineMetres(from, to) {
  const [lat1, lng1, lat2, lng2] = [from.lat, from.lng, to.lat, to.lng].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const h =
    Math.sin((lat2 - lat1) / 2) ** 2 +
    Math.cos(lat1) * Math.cos(lat2) * Math.sin((lng2 - lng1) / 2) ** 2;
  return Math.round(2 * 6_371_008.8 * Math.asin(Math.min(1, Math.sqrt(h))));
}

const formatsByZone = {};

/** The branch's wall clock as `['YYYY-MM-DD', 'HH:MM']`. */
function getLocalDateTime({ lat, lng }, instant) {
  const timeZone = lookUpTimeZone(lat, lng);
  const options = { timeZone, dateStyle: 'short', timeStyle: 'short' };
  formatsByZone[timeZone] ??= new Intl.DateTimeFormat('sv', options);
  return formatsByZone[timeZone].format(new Date(instant)).split(' ');
}

function isOpen(branch, instant) {
  if (!branch.schedule) return false;
  const [date, time] = getLocalDateTime(branch, instant);
  const day = new Date(date).getUTCDay();
  const [today, yesterday] = [day, (day + 6) % 7].map((index) => branch.schedule[DAYS[index]]);
  return (
    today.some(([start, end]) => time >= start && (time < end || end <= start)) ||
    yesterday.some(([start, end]) => end <= start && time < end)
  );
}

function isBranchEligible(branch, { openNow, startedAt }) {
  const isClosed =
    branch.closedUntil && branch.closedUntil > getLocalDateTime(branch, startedAt)[0];
  return !isClosed && (!openNow || isOpen(branch, startedAt));
}

const isVisible = (shop, item) =>
  item.active && item.stock !== 0 && (item.category !== 'cash' || shop.verification === 'verified');

const passesFilters = (item, { category, minPrice, maxPrice }) =>
  (!category || item.category === category) &&
  item.price >= (minPrice ?? 0) &&
  item.price <= (maxPrice ?? Infinity);

/** The first match level of an item or a seller, or Infinity if it has none. */
const getLevel = ({ id }, { levelById }) => (levelById ? (levelById.get(id) ?? Infinity) : 0);

const isBoosted = (item, { now }) => new Date(item.boostedUntil ?? 0) > new Date(now);

const isAvailableAt = (item, { branchId }) =>
  (item.branchIds?.includes(branchId) ?? true) && !item.soldOutBranchIds?.includes(branchId);

const createRow = (shop, branch, branches) => ({
  businessId: shop.id,
  ...branch,
  band: Math.floor(branch.distanceM / 2000),
  otherBranches: Math.min(branches.length - 1, COUNT_CAP),
  moreFromSeller: 0,
});

function listItemRows({ shop, inRange, items }, search) {
  const indexByBranchId = new Map(inRange.map(({ branchId }, index) => [branchId, index]));
  return items
    .filter((item) => getLevel(item, search) === search.level)
    .flatMap((item) => {
      const selling = inRange.filter((branch) => isAvailableAt(item, branch));
      if (selling.length === 0) return [];
      const row = createRow(shop, selling[0], selling);
      return { id: item.id, ...row, boosted: isBoosted(item, search) };
    })
    .sort((a, b) => indexByBranchId.get(a.branchId) - indexByBranchId.get(b.branchId));
}

function hasSellerRow({ shop, eligible, inRange, items }, search) {
  const { type, level, category, minPrice, maxPrice } = search;
  const passesAlone =
    (minPrice ?? maxPrice) == null && (!category || shop.categories.includes(category));
  const ownLevel = passesAlone ? getLevel(shop, search) : Infinity;
  const getItemLevel = (branches) =>
    items
      .filter((item) => branches.some((branch) => isAvailableAt(item, branch)))
      .reduce((best, item) => Math.min(best, getLevel(item, search)), Infinity);

  return type === 'all'
    ? ownLevel === level && getItemLevel(inRange) > level
    : Math.min(ownLevel, getItemLevel(eligible)) === level;
}

function listSellerRows(seller, search) {
  if (!hasSellerRow(seller, search)) return [];
  const { shop, inRange, items } = seller;
  const boostedItems = items.filter(
    (item) => isBoosted(item, search) && getLevel(item, search) === search.level,
  );
  const withBoost = inRange
    .filter((branch) => branch.distanceM === inRange[0].distanceM)
    .find((branch) => boostedItems.some((item) => isAvailableAt(item, branch)));
  const row = createRow(shop, withBoost ?? inRange[0], inRange);
  return [{ id: shop.id, ...row, boosted: Boolean(withBoost) }];
}

function listShopRows(shop, search) {
  const eligible = shop.branches
    .filter((branch) => isBranchEligible(branch, search))
    .map((branch) => ({ branchId: branch.id, distanceM: getHaversineMetres(search, branch) }))
    .sort((a, b) => a.distanceM - b.distanceM);
  const inRange = eligible.filter((branch) => branch.distanceM <= search.radiusKm * 1000);
  if (inRange.length === 0) return [];

  const items = shop.products.filter(
    (item) => isVisible(shop, item) && passesFilters(item, search),
  );
  const seller = { shop, eligible, inRange, items };
  return [
    ...(search.type === 'businesses' ? [] : listItemRows(seller, search)),
    ...(search.type === 'items' ? [] : listSellerRows(seller, search)),
  ];
}

// The sort is stable, so one seller's ties stay in its line's order: by branch, then by product.
const compareRows = (a, b) =>
  a.band - b.band ||
  b.boosted - a.boosted ||
  a.distanceM - b.distanceM ||
  (a.businessId > b.businessId) - (a.businessId < b.businessId);

function foldRows(rows, perSeller) {
  const keptByBusinessId = {};
  return rows.filter((row) => {
    if (row.boosted) return true;
    const kept = (keptByBusinessId[row.businessId] ??= []);
    if (kept.length < perSeller) return kept.push(row);
    kept.at(-1).moreFromSeller = Math.min(kept.at(-1).moreFromSeller + 1, COUNT_CAP);
    return false;
  });
}

/**
 * Every row of one match `level` of a search, on all its pages. `query` has the parameters of
 * `GET /search`, with `levelById` (see matchLevels.js) in place of `q`. Boosts are evaluated at
 * `now`, and hours at `startedAt`.
 */
export function bruteForce(shops, query) {
  const { type = 'items', radiusKm = 25, level = 0, now = Date.now(), startedAt = now } = query;
  const search = { ...query, type, radiusKm, level, now, startedAt };
  const rows = shops
    .filter((shop) => !search.verified || shop.verification === 'verified')
    .filter((shop) => !search.businessId || shop.id === search.businessId)
    .flatMap((shop) => listShopRows(shop, search))
    .sort(compareRows);
  return search.perSeller ? foldRows(rows, search.perSeller) : rows;
}

/** A row of the API's response, reduced to the form that `bruteForce` returns. */
export const summarizeRow = (row) => ({
  id: row.id,
  businessId: row.business.id,
  branchId: row.branch.id,
  distanceM: row.distanceM,
  band: row.band,
  otherBranches: row.otherBranches,
  moreFromSeller: row.moreFromSeller ?? 0,
  boosted: row.boosted,
});

/** The nearest of `rows`, whatever is boosted. Of equally near rows, the first. */
export const findClosest = (rows) => rows.toSorted((a, b) => a.distanceM - b.distanceM)[0] ?? null;
