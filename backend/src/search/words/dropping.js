import { IS_SOLD_IN_RANGE, MATCHES } from '../sql/conditions.js';
import { statement } from '../sql/statement.js';
import { tagQuery } from '../tags.js';
import { holds } from './question.js';
import { queryFor } from './vocabulary.js';

export const MAX_WORDS = 16;

// About as many listings as are worth scoring in one trip. It changes only the speed.
const FEW = 4000;
const TRIAL_RADII_M = [1500, 4000];

const eachWord = (sql) =>
  Array.from({ length: MAX_WORDS }, (_, rank) =>
    sql(`words @@ ask.wordQueries[${rank + 1}]`, rank),
  );

const FIRST_HELD = `CASE ${eachWord((has, rank) => `WHEN ${has} THEN ${rank}`).join(' ')} END`;

// Each word outweighs all the differences of rank, so more words always win.
const weightOf = (rank) => 2 ** MAX_WORDS + 2 ** (MAX_WORDS - 1 - rank);
const SCORE = eachWord((has, rank) => `CASE WHEN ${has} THEN ${weightOf(rank)} ELSE 0 END`);

const findBest = statement(`
  SELECT tsvector_to_array(words) AS terms,
    (SELECT terms FROM products WHERE id = product_id) AS own_terms
  FROM (
    SELECT business_id, product_id, sold_at, words FROM listings
    WHERE words @@ ask.wordQuery AND words @@ ask.secondQuery AND tags @@ ask.tagQuery
      AND metres_between(area, ask.origin) <= ask.radiusM
      AND (ask.businessId IS NULL OR business_id = ask.businessId)
      AND CASE ask.type WHEN 'items' THEN ${MATCHES.items} ELSE ${MATCHES.businesses} END
    ORDER BY ${FIRST_HELD}, ${SCORE.join(' + ')} DESC, area <-> ask.origin OFFSET 0
  ) AS listings
  WHERE ${IS_SOLD_IN_RANGE} LIMIT 1`);

const anyOf = (choices) => `(${choices.map((choice) => choice.wordQuery).join('|')})`;
const usesOf = (choices) => choices.reduce((sum, choice) => sum + choice.uses, 0);
const spellingIn = (terms, { spellings }) => spellings.find((word) => holds(terms, word));

/** The listing in range with the best of the `ranked` words, of those that have one of each group. */
async function bestWith(db, search, ranked, [first, second = first], radiusM = search.radiusM) {
  const asked = { ...search, radiusM, wordQuery: anyOf(first), secondQuery: anyOf(second) };
  const wordQueries = ranked.map((word) => word.wordQuery);
  const [best] = await findBest(db, { ...asked, wordQueries, tagQuery: tagQuery(asked, radiusM) });
  return best;
}

/**
 * The listing that has a common first word and the most of the others. One found close by sets the
 * number to beat, and a listing that beats n can't do it with only the n commonest words.
 */
async function bestWithCommon(db, search, ranked) {
  const [head, ...others] = ranked;
  const countIn = (found) => others.filter((word) => found && spellingIn(found.terms, word)).length;

  let nearby;
  for (const radiusM of usesOf(others) > FEW ? TRIAL_RADII_M : []) {
    if (radiusM >= search.radiusM) break;
    nearby ??= await bestWith(db, search, ranked, [[head], others], radiusM);
  }
  const rarer = others.toSorted((a, b) => b.uses - a.uses).slice(countIn(nearby));
  const rival = rarer.length > 0 && (await bestWith(db, search, ranked, [[head], rarer]));
  return countIn(rival) > countIn(nearby) ? rival : nearby;
}

// A colour or a guessed spelling that is only in the seller's name is there by chance: "Black Iron
// Burger" has no black beds.
const wordsIn = ({ terms, ownTerms }, words) =>
  words.flatMap((word) => {
    const spelling = spellingIn(terms, word);
    const isChance = (word.isModifier || spelling?.text !== word.text) && ownTerms;
    return spelling ? { ...spelling, isChance: isChance && !holds(ownTerms, spelling) } : [];
  });

/**
 * Smaller sets of words to try when not all of them match together, best first. The best keeps the
 * word that names the thing, or failing that the next in rank, and as many others as match with it.
 */
export async function* fewerWords(db, search, words, known) {
  const ranked = words
    .map((word) => {
      const queries = word.spellings.map((spelling) => queryFor([spelling], known));
      const namesItems = queries.some((query) => query.namesItems);
      return { ...word, wordQuery: anyOf(queries), uses: usesOf(queries), namesItems };
    })
    .sort((a, b) => a.isModifier - b.isModifier || b.namesItems - a.namesItems || a.rank - b.rank);

  function* keep(best) {
    const held = best ? wordsIn(best, words) : [];
    yield* [held.filter((word) => !word.isChance), held].filter((set) => set.length > 0);
  }

  const rare = ranked.filter((_, index) => usesOf(ranked.slice(0, index + 1)) <= FEW);
  if (rare.length > 0) yield* keep(await bestWith(db, search, ranked, [rare]));

  const [common, ...rest] = ranked.slice(rare.length);
  if (rest.length > 0) yield* keep(await bestWithCommon(db, search, [common, ...rest]));
  if (common) yield* common.spellings.map((spelling) => [spelling]);
  // Where not even a common word finds anything, there is little to read.
  if (rest.length > 0) yield* keep(await bestWith(db, search, rest, [rest]));
  // Nothing is in range, but this may be a little beyond it.
  if (rare.length > 0) yield rare[0].spellings.slice(0, 1);
}
