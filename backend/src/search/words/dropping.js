import { findBestListing } from '../sql/bestListing.js';
import { RARE_USES } from '../sql/rarestWords.js';
import { listSellersIfFew } from '../sellers.js';
import { holds } from './question.js';
import { anyOf, queryFor } from './vocabulary.js';

const SAMPLE_RADII_M = [1500, 4000, 10_000];

const spellingIn = (terms, { spellings }) => spellings.find((word) => holds(terms, word));

/** The listing with the best of the `ranked` words, of those that have one from each group. */
function bestWith(db, search, ranked, groups) {
  const queries = groups.map((group) => anyOf(group).wordQuery);
  return findBestListing(db, {
    ...search,
    wordQueries: ranked.map((word) => word.wordQuery),
    wordQuery: queries.join('&'),
    indexQueries: search.businessIds ? [] : queries,
  });
}

/**
 * Alternative queries, one of which matches every listing with more than `matchCount` of `words`:
 * it has either all of the `matchCount + 1` most frequent words, or one of the others.
 */
function buildQueriesAbove(matchCount, words) {
  const byFrequency = words.toSorted((a, b) => b.uses - a.uses);
  const mostFrequent = byFrequency.slice(0, matchCount + 1).map((word) => word.wordQuery);
  return [{ wordQuery: mostFrequent.join('&') }, ...byFrequency.slice(matchCount + 1)];
}

/**
 * Finds the listing with the first of the `ranked` words, which is frequent, and the most of the
 * others. A sample from a small radius gives a lower bound that narrows the full query.
 */
async function findBestWithFrequentWord(db, search, ranked) {
  const [head, ...others] = ranked;
  const countMatches = (listing) =>
    others.filter((word) => listing && spellingIn(listing.terms, word)).length;
  const needsSample = Math.min(head.uses, anyOf(others).uses) > 4 * RARE_USES;
  const sampleRadii = needsSample ? SAMPLE_RADII_M.filter((metres) => metres < search.radiusM) : [];

  let sample;
  for (const radiusM of sampleRadii) {
    sample ??= await bestWith(db, { ...search, radiusM }, ranked, [[head], others]);
  }
  const sampleCount = countMatches(sample);
  if (sampleCount === others.length) return sample;

  const best = await bestWith(db, search, ranked, [[head], buildQueriesAbove(sampleCount, others)]);
  return countMatches(best) > sampleCount ? best : sample;
}

/**
 * The words that a listing has, first without those that it has by chance. A colour or a guessed
 * spelling is one if it is only in the seller's name: "Black Iron Burger" has no black beds.
 */
function setsHeldBy(listing, words) {
  if (!listing) return [];
  const own = listing.terms.filter((term) => !listing.borrowedTerms.includes(term));
  const [meant, held] = [[], []];
  for (const word of words) {
    const spelling = spellingIn(listing.terms, word);
    if (!spelling) continue;
    held.push(spelling);
    const isSure = !word.isModifier && spelling.text === word.text;
    if (isSure || holds(own, spelling)) meant.push(spelling);
  }
  return [meant, held].filter((set) => set.length > 0);
}

const byImportance = (a, b) =>
  a.isModifier - b.isModifier || b.namesItems - a.namesItems || a.rank - b.rank;

async function* setsInRange(db, search, words, ranked) {
  const rare = ranked.filter((_, index) => anyOf(ranked.slice(0, index + 1)).uses <= RARE_USES);
  if (rare.length > 0) yield* setsHeldBy(await bestWith(db, search, ranked, [rare]), words);

  const left = ranked.slice(rare.length);
  if (left.length === 0) return;
  const [common, ...rest] = left;
  const alone = common.spellings.map((spelling) => [spelling]);
  if (rest.length === 0) return yield* alone;

  yield* setsHeldBy(await findBestWithFrequentWord(db, search, left), words);
  yield* alone;

  // No listing in range has this frequent word, so there are probably few sellers to read.
  const businessIds = await listSellersIfFew(db, search);
  yield* setsHeldBy(await bestWith(db, { ...search, businessIds }, left, [left]), words);
}

/**
 * Smaller sets of words to try when not all of them match together, best first. The best keeps the
 * word that names the thing, or failing that the next in rank, and as many others as match with it.
 */
export async function* fewerWords(db, search, words, known) {
  if (words.length === 0) return;
  const ranked = words
    .map((word) => ({ ...word, ...anyOf(word.spellings.map((one) => queryFor([one], known))) }))
    .sort(byImportance);
  yield* setsInRange(db, search, words, ranked);
  // Nothing is in range, but the thing itself may be a little beyond it.
  yield ranked[0].spellings.slice(0, 1);
}
