// The order of results, worked out the slow and obvious way from catalogue lines. It shares only
// the splitting of text into terms with the product, so that the two can check each other.
import { termsOf } from '@askaround/common/words';

const COUNT_CAP = 100;

function haversine(from, to) {
  const [lat1, lng1, lat2, lng2] = [from.lat, from.lng, to.lat, to.lng].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const h =
    Math.sin((lat2 - lat1) / 2) ** 2 +
    Math.cos(lat1) * Math.cos(lat2) * Math.sin((lng2 - lng1) / 2) ** 2;
  return Math.round(2 * 6_371_008.8 * Math.asin(Math.min(1, Math.sqrt(h))));
}

function hasWords(words, ...texts) {
  if (words.length === 0) return true;
  const terms = texts.flatMap((text) => termsOf(text));
  return (
    words.slice(0, -1).every((word) => terms.includes(word)) &&
    terms.some((term) => term.startsWith(words.at(-1)))
  );
}

const isVisible = (shop, item) =>
  item.active && item.stock !== 0 && (item.category !== 'cash' || shop.verification === 'verified');

const passesFilters = (item, { category, minPrice, maxPrice }) =>
  (!category || item.category === category) &&
  item.price >= (minPrice ?? 0) &&
  item.price <= (maxPrice ?? Infinity);

const matchesWords = (shop, item, { words }) =>
  hasWords(words, item.title, item.description, shop.name);

const isBoosted = (item, { now }) => new Date(item.boostedUntil ?? 0) > new Date(now);
const isSoldAt = (item, place) => item.branchIds?.includes(place.branchId) ?? true;

const rowAt = (shop, place, places) => ({
  businessId: shop.id,
  ...place,
  band: Math.floor(place.distanceM / 2000),
  otherBranches: Math.min(places.length - 1, COUNT_CAP),
  moreFromSeller: 0,
});

function itemRows(shop, places, items, search) {
  const turnOf = new Map(places.map((place, turn) => [place.branchId, turn]));
  return items
    .filter((item) => matchesWords(shop, item, search))
    .flatMap((item) => {
      const selling = places.filter((place) => isSoldAt(item, place));
      if (selling.length === 0) return [];
      return { id: item.id, ...rowAt(shop, selling[0], selling), boosted: isBoosted(item, search) };
    })
    .sort((a, b) => turnOf.get(a.branchId) - turnOf.get(b.branchId));
}

function sellerRows(shop, places, items, search) {
  if (search.category && !shop.categories.includes(search.category)) return [];
  const passing = items.filter((item) => matchesWords(shop, item, search));
  const visible = shop.products.filter((item) => isVisible(shop, item));
  const { minPrice, maxPrice } = search;
  const hasMatch =
    hasWords(search.words, shop.name, shop.description) ||
    visible.some((item) => matchesWords(shop, item, search));
  const hasPrice =
    (minPrice ?? maxPrice) == null ||
    visible.some((item) => passesFilters(item, { minPrice, maxPrice }));
  if (!hasMatch || !hasPrice) return [];

  const nearest = places.filter((place) => place.distanceM === places[0].distanceM);
  const withBoost = nearest.find((place) =>
    passing.some((item) => isBoosted(item, search) && isSoldAt(item, place)),
  );
  return { id: shop.id, ...rowAt(shop, withBoost ?? nearest[0], places), boosted: !!withBoost };
}

// The sort is stable, so one seller's ties stay in its line's order: by branch, then by product.
const byRank = (a, b) =>
  a.band - b.band ||
  b.boosted - a.boosted ||
  a.distanceM - b.distanceM ||
  (a.businessId > b.businessId) - (a.businessId < b.businessId);

function fold(rows, perSeller) {
  const keptOf = {};
  return rows.filter((row) => {
    if (row.boosted) return true;
    const kept = (keptOf[row.businessId] ??= []);
    if (kept.length < perSeller) return kept.push(row);
    kept.at(-1).moreFromSeller = Math.min(kept.at(-1).moreFromSeller + 1, COUNT_CAP);
    return false;
  });
}

/**
 * Every row of a search, on all its pages. It takes the parameters of `GET /search`, and `now`
 * for the clock. All the words of `q` must match: none is dropped or corrected.
 */
export function bruteForce(shops, given) {
  const search = { now: Date.now(), words: termsOf(given.q ?? ''), ...given };
  const isSellers = search.type === 'businesses';
  const rows = shops
    .filter((shop) => !search.verified || shop.verification === 'verified')
    .filter((shop) => !search.businessId || shop.id === search.businessId)
    .flatMap((shop) => {
      const places = shop.branches
        .map((branch) => ({ branchId: branch.id, distanceM: haversine(search, branch) }))
        .filter((place) => place.distanceM <= (search.radiusKm ?? 25) * 1000)
        .sort((a, b) => a.distanceM - b.distanceM);
      if (places.length === 0) return [];
      const items = shop.products.filter(
        (item) => isVisible(shop, item) && passesFilters(item, search),
      );
      return (isSellers ? sellerRows : itemRows)(shop, places, items, search);
    })
    .sort(byRank);
  return search.perSeller && !isSellers ? fold(rows, search.perSeller) : rows;
}

/** A row of the API's reply, cut down to the form that `bruteForce` gives. */
export const outline = (row) => ({
  id: row.id,
  businessId: row.business.id,
  branchId: row.branch.id,
  distanceM: row.distanceM,
  band: row.band,
  otherBranches: Math.min(row.otherBranches, COUNT_CAP),
  moreFromSeller: Math.min(row.moreFromSeller ?? 0, COUNT_CAP),
  boosted: row.boosted,
});

/** The nearest of these rows, whatever is boosted. Of several as near, the first listed. */
export const closestOf = (rows) => rows.toSorted((a, b) => a.distanceM - b.distanceM)[0] ?? null;
