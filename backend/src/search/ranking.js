import { LIMITS } from '@askaround/common/limits';
import { SEARCH_DEFAULTS } from '@askaround/common/schemas/search';
import { nearestRows } from './nearest.js';
import { byRank, closestOf, endOfBand, resumeAt } from './order.js';
import { toPoint } from './space.js';

export const KINDS = ['boosted', 'plain'];

// Words that so few listings have are quicker to sift than to come upon by walking.
const RARE_USES = 2000;

/** What the steps of one search share. They fill in `clock` and `sifting` as they go. */
export function startSearch(query, { wordQuery, uses } = {}) {
  const { type = SEARCH_DEFAULTS.type, radiusKm = SEARCH_DEFAULTS.radiusKm } = query;
  return {
    ...query,
    type,
    wordQuery,
    origin: toPoint(query),
    radiusM: Math.round(radiusKm * 1000),
    isNarrowed: Boolean(wordQuery || query.verified || query.minPrice || query.maxPrice),
    sifting: new Set(uses <= RARE_USES ? KINDS : query.sifting),
  };
}

function nearestOfKind(db, search, kind, wanted, toM) {
  if (search.only && search.only !== kind) return [];
  return nearestRows(db, search, { kinds: [kind], wanted, toM, ...resumeAt(kind, search.after) });
}

// A boost that is only assumed is on no shelf, so its seller is asked apart from the others.
async function withAssumedBoost(db, search, boosted, wanted, toM) {
  const { businessId } = search.assume;
  const own = await nearestOfKind(db, { ...search, businessId }, 'boosted', wanted, toM);
  return [
    ...boosted.filter((row) => row.businessId < businessId),
    ...own,
    ...boosted.filter((row) => row.businessId > businessId),
  ];
}

/**
 * The next `wanted` rows in order, then some that may have gaps but do hold the closest row.
 * The first N rows are always among the N nearest plain ones and the N nearest boosted ones.
 */
export async function leadingRows(db, search, wanted) {
  const { radiusM, sifting, after, only, assume } = search;
  if (sifting.has('plain') && !after && !only && !assume) {
    const round = { kinds: KINDS, wanted, fromM: 0, toM: radiusM, batch: RARE_USES * 2 };
    return (await nearestRows(db, search, round)).sort(byRank);
  }

  const plain = await nearestOfKind(db, search, 'plain', wanted, radiusM);
  // A boost in a later band than these can't come before any of them.
  const toM = plain.length < wanted ? radiusM : Math.min(radiusM, endOfBand(plain.at(-1).metres));
  let boosted = await nearestOfKind(db, search, 'boosted', wanted, toM);
  if (assume?.boosted) boosted = await withAssumedBoost(db, search, boosted, wanted, toM);
  return [...boosted, ...plain].sort(byRank);
}

/** The nearest match beyond the radius, and a whole radius that reaches it. */
export async function widerSearch(db, search) {
  const rows = await nearestRows(db, search, {
    kinds: KINDS,
    wanted: 1,
    fromM: search.radiusM + 1,
    toM: LIMITS.radiusKm * 1000,
  });
  if (rows.length === 0) return null;
  const { metres } = closestOf(rows);
  return { distanceM: metres, radiusKm: Math.ceil(metres / 1000) };
}
