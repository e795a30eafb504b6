// How hard to look: which source each kind of row comes from, and how many candidates to take.
// Every choice here gives the same rows in the end, so it changes only the speed.
import { BAND_M } from '@askaround/common/distance';
import { FEW_USES } from './sql/rarestWords.js';

const LONGEST_WALK = 180;
const HITS_PER_SIFT = 300;
const TOWN_M = 25_000;
const COMMON_USES = 5000;
const WORDS_REMEMBERED = 2000;

// How many listings lately had the words of a search, for words that more than a few had.
const usesSeen = new Map();

const keyOf = (words) => words.map((word) => word.text).join();

export function noteUses(words, uses) {
  usesSeen.delete(keyOf(words));
  if (uses > FEW_USES) usesSeen.set(keyOf(words), uses);
  if (usesSeen.size > WORDS_REMEMBERED) usesSeen.delete(usesSeen.keys().next().value);
}

const batchFor = (wanted, rowsEach = 1) => 8 + Math.ceil((1.3 * wanted) / rowsEach);

// Past the edge of one town there may be another, of which this one tells nothing.
const widened = (metres, factor) =>
  Math.ceil(Math.min(metres * factor + BAND_M, Math.max(TOWN_M, 2 * metres)));

const isNarrowed = ({ words, verified, minPrice, maxPrice }) =>
  words.length > 0 || verified || (minPrice ?? maxPrice) != null;

/** The cheapest effort that usually meets a goal. */
export function firstEffort(search, { positions, wanted, isBeyondRadius }) {
  const { type, words, perSeller, businessId, isScarce, radiusM } = search;
  const from = (plainSource, boostedSource, rowsEach) => ({
    plainSource,
    boostedSource,
    plainBatch: batchFor(wanted, rowsEach),
    boostedBatch: batchFor(wanted),
  });

  if (businessId) return from('business', 'business');
  // What is left of a long sentence seldom fills a page, so it looks past the radius too.
  if (search.dropsWords && words.length > 2)
    return { ...from('sift', 'sift', 0.4), siftsAll: true };
  const uses = words.length > 0 ? (usesSeen.get(keyOf(words)) ?? 0) : Infinity;
  if (uses <= FEW_USES) return from('few', 'few');
  if (isScarce) {
    // Words or filters that ran out inside the radius will match little outside it.
    const isThin = isBeyondRadius && isNarrowed(search);
    return {
      ...from('sift', 'sift'),
      siftM: isThin ? radiusM : widened(positions.plain.metres, 2),
    };
  }
  if (uses <= COMMON_USES) return from('sift', 'sift', 0.4);
  if (isNarrowed(search)) return from('walk', 'sift', 0.4);
  return from('walk', 'walk', type === 'items' && perSeller !== 1 ? 2 : 0.8);
}

/** What to try after an attempt that fell short, going by how thick the matches were. */
export function greaterEffort(search, goal, effort, { unfinished, plainCount, plainFrontierM }) {
  const { wanted } = goal;
  // The words were not rare after all, and that has been noted.
  if (effort.plainSource === 'few') return firstEffort(search, goal);
  if (unfinished === 'boosted') {
    const isWalking = effort.boostedSource === 'walk' && effort.boostedBatch <= batchFor(wanted);
    const boostedSource = isWalking ? 'walk' : 'sift';
    return { ...effort, boostedSource, boostedBatch: 3 * effort.boostedBatch };
  }

  const isSifting = effort.plainSource === 'sift';
  const plainBatch = batchFor(1.2 * wanted, plainCount / effort.plainBatch);
  if (!isSifting && plainBatch <= LONGEST_WALK + wanted) return { ...effort, plainBatch };
  const rowsPerHit = search.type === 'businesses' && !isNarrowed(search) ? 0.12 : 0.5;
  return {
    ...effort,
    plainSource: 'sift',
    boostedSource: 'sift',
    plainBatch: isSifting ? 4 * effort.plainBatch : batchFor(wanted, rowsPerHit),
    siftM: widened(plainFrontierM, Math.max(2, Math.sqrt(HITS_PER_SIFT / (plainCount + 0.1)))),
  };
}
