import { LIMITS } from '@askaround/common/limits';
import { SEARCH_DEFAULTS } from '@askaround/common/schemas/search';
import { refusal } from '../core/refusal.js';
import { firstEffort, greaterEffort, noteUses } from './effort.js';
import { attemptFor } from './sql/attempt.js';
import { positionsAfter, startAt } from './sql/order.js';
import { filterQueriesFor, placeQueriesFor } from './tags.js';
import { askFor } from './words/tsquery.js';

const WIDEST_M = LIMITS.radiusKm * 1000;
const NEAR_CIRCLES_M = [2000, 4000, 8000];

/** A query with its defaults, and its `words` as the statements take them. */
export function toSearch(query, words = []) {
  const { type = SEARCH_DEFAULTS.type, radiusKm = SEARCH_DEFAULTS.radiusKm } = query;
  return { ...query, ...askFor(words), type, words, radiusM: Math.round(radiusKm * 1000) };
}

const toRow = ([id, metres, boosted, businessId, slot, seq, endsFold]) => ({
  id,
  metres,
  boosted,
  businessId,
  slot,
  seq,
  endsFold,
});

/** Runs the statement in sql/attempt.js once. Every effort that sifts at all sifts the boosts. */
function attempt(db, search, goal, effort) {
  const { assume, radiusM } = search;
  const { plain, boosted } = goal.positions;
  const siftM = effort.siftsAll ? WIDEST_M : Math.min(effort.siftM ?? radiusM, radiusM);
  const sifts = effort.boostedSource === 'sift';
  const tagQueries = sifts ? filterQueriesFor(search) : [];
  const run = attemptFor({
    type: search.type,
    plainSource: effort.plainSource,
    boostedSource: effort.boostedSource,
    hasWords: search.words.length > 0,
    tagCount: tagQueries.length,
    isResumed: Boolean(search.after) || plain.metres > 0 || boosted.metres > 0,
    hasDetails: goal.hasDetails,
    assumes: Boolean(assume),
    foldsBoosts: search.only === 'boosted',
  });
  const inputs = {
    widestM: WIDEST_M,
    siftM,
    tagQueries,
    plainMetres: plain.metres,
    plainId: plain.businessId,
    plainSlot: plain.slot,
    plainSeq: plain.seq,
    boostedMetres: boosted.metres,
    boostedId: boosted.businessId,
    boostedSlot: boosted.slot,
    boostedSeq: boosted.seq,
    assumedId: assume?.productId,
    assumedBusinessId: assume?.businessId,
    assumedBoosted: assume?.boosted,
  };
  const places = sifts ? placeQueriesFor(search, [...NEAR_CIRCLES_M, siftM, WIDEST_M]) : {};
  return run(db, inputs, places, goal, effort, search);
}

/** Makes attempts, each with more effort than the last, until one gives an exact answer. */
async function settle(db, search, goal) {
  let effort = firstEffort(search, goal);
  for (;;) {
    const [{ outcome, items, closest }] = await attempt(db, search, goal, effort);
    if (outcome.isTooOld) throw refusal('bad_cursor');
    noteUses(search.words, outcome.uses);
    if (!outcome.unfinished) {
      const rows = outcome.rows?.map(toRow) ?? [];
      return { ...outcome, rows, items, closest, isScarce: effort.plainSource === 'sift' };
    }
    effort = greaterEffort(search, goal, effort, outcome);
  }
}

/**
 * A search's next `wanted` bare `rows`. With `hasDetails`, only the last two of that many are given
 * bare. `items` is then all but the last as JSON text, and on page one so is the `closest` row.
 */
export function findRows(db, search, { wanted, hasDetails = false }) {
  const { after, radiusM, only } = search;
  const positions = positionsAfter(after, radiusM);
  if (only) positions[only === 'plain' ? 'boosted' : 'plain'] = startAt(WIDEST_M + 1);
  return settle(db, search, { positions, wanted, hasDetails, needsClosest: hasDetails && !after });
}

async function metresBeyond(db, search, { beyondM, frontierM, isScarce }) {
  if (beyondM && beyondM <= frontierM) return beyondM;
  if (frontierM > WIDEST_M) return null;

  const positions = { plain: startAt(frontierM), boosted: startAt(frontierM) };
  const goal = {
    positions,
    wanted: 1,
    hasDetails: false,
    needsClosest: true,
    isBeyondRadius: true,
  };
  return (await settle(db, { ...search, isScarce, radiusM: WIDEST_M }, goal)).closestM;
}

/** After `findRows` gave a last page: the nearest row out of range, and a radius to reach it. */
export async function widerSearch(db, search, lastPage) {
  const distanceM = await metresBeyond(db, search, lastPage);
  return distanceM && { distanceM, radiusKm: Math.ceil(distanceM / 1000) };
}
