import { LIMITS } from '@askaround/common/limits';
import { SEARCH_DEFAULTS } from '@askaround/common/schemas/search';
import { advance, fill, openStream } from './nearest.js';
import { byRank, closestOf, endOfBand, resumeAt } from './order.js';
import { RARE_USES } from './words/vocabulary.js';

const KINDS = ['plain', 'boosted'];
const WIDEST_M = LIMITS.radiusKm * 1000;

/** What the steps of one search share. They update `clock`, `isScarce` and `streams` as they go. */
export function startSearch(query, { wordQuery, indexQuery, uses = Infinity } = {}) {
  const { type = SEARCH_DEFAULTS.type, radiusKm = SEARCH_DEFAULTS.radiusKm } = query;
  const radiusM = Math.round(radiusKm * 1000);
  const isRare = uses <= RARE_USES && !query.businessId;
  return {
    ...query,
    type,
    wordQuery,
    indexQuery,
    uses,
    radiusM,
    isNarrowed: Boolean(wordQuery || query.verified) || (query.minPrice ?? query.maxPrice) != null,
    isRare,
    isScarce: isRare || Boolean(query.isScarce),
    streams: KINDS.map((kind) => openStream(kind, resumeAt(kind, { after: query.after, radiusM }))),
  };
}

// A boost that is only assumed is in no index, so its seller is asked apart from the others.
async function withAssumedBoost(db, search, rows, goal) {
  const { businessId } = search.assume;
  const own = openStream('boosted', resumeAt('boosted', search));
  await fill(db, { ...search, businessId }, [own], goal);
  return [
    ...rows.filter((row) => row.businessId < businessId),
    ...own.rows,
    ...rows.filter((row) => row.businessId > businessId),
  ];
}

/**
 * The next `wanted` rows in order, then some that may have gaps but do hold the closest row.
 * The first N rows are always among the N nearest plain ones and the N nearest boosted ones.
 */
export async function leadingRows(db, search, wanted) {
  const { radiusM, streams, only, assume } = search;
  const [plain, boosted] = streams;
  if (search.isRare) {
    // Such a search often ends on this page, so the one trip also looks beyond the radius.
    await advance(db, search, streams, {
      source: 'sift',
      toM: WIDEST_M,
      wanted,
      batch: 2 * wanted,
    });
  }
  if (only !== 'boosted')
    await fill(db, search, only ? [plain] : streams, { wanted, toM: radiusM });

  // A boost in a later band than these plain rows can't come before any of them.
  const lastM = plain.rows[wanted - 1]?.metres ?? radiusM;
  const goal = { wanted, toM: endOfBand(lastM, radiusM) };
  if (only !== 'plain') await fill(db, search, [boosted], goal);
  if (assume?.boosted) boosted.rows = await withAssumedBoost(db, search, boosted.rows, goal);

  return [...boosted.rows, ...plain.rows].filter((row) => row.metres <= radiusM).sort(byRank);
}

/** After the last page: the nearest row beyond the radius, and a whole radius that reaches it. */
export async function widerSearch(db, search) {
  const { radiusM, streams } = search;
  const beyond = () => streams.flatMap(({ rows }) => rows.filter((row) => row.metres > radiusM));
  for (const [index, { rows }] of streams.entries()) {
    await fill(db, search, streams.slice(index), {
      wanted: rows.filter((row) => row.metres <= radiusM).length + 1,
      toM: (closestOf(beyond())?.metres ?? WIDEST_M + 1) - 1,
    });
  }
  const distanceM = closestOf(beyond())?.metres;
  return distanceM ? { distanceM, radiusKm: Math.ceil(distanceM / 1000) } : null;
}
