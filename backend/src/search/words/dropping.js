import { findBestListing } from '../sql/bestListing.js';
import { RARE_USES } from '../sql/rarestWords.js';
import { listSellersIfFew } from '../sellers.js';
import { holds } from './question.js';
import { anyOf, queryFor } from './vocabulary.js';

const TRIAL_RADII_M = [1500, 4000];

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
 * The listing that has a common first word and the most of the others. One found close by sets the
 * number to beat, and a listing that beats n can't do it with only the n commonest words.
 */
async function bestWithCommon(db, search, ranked) {
  const [head, ...others] = ranked;
  const countIn = (found) => others.filter((word) => found && spellingIn(found.terms, word)).length;
  const needsTrial = Math.min(head.uses, anyOf(others).uses) > 4 * RARE_USES;

  let nearby;
  for (const radiusM of TRIAL_RADII_M.filter((metres) => needsTrial && metres < search.radiusM)) {
    nearby ??= await bestWith(db, { ...search, radiusM }, ranked, [[head], others]);
  }
  const rarer = others.toSorted((a, b) => b.uses - a.uses).slice(countIn(nearby));
  const rival = rarer.length > 0 && (await bestWith(db, search, ranked, [[head], rarer]));
  return countIn(rival) > countIn(nearby) ? rival : nearby;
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

  const businessIds = await listSellersIfFew(db, search);
  if (!businessIds) {
    yield* setsHeldBy(await bestWithCommon(db, search, left), words);
    yield* alone;
  }
  // With few sellers in range, or none that has even a common word, there is little to read.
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
