import {
  matchAbsence,
  matchAll,
  matchAny,
  matchLexeme,
  matchThing,
  matchVariants,
  matchWord,
} from './tsqueries.js';

const MAX_RELATED_LEVELS = 4;

const selectWords = (words, ...roles) => words.filter((word) => roles.includes(word.role));

/** Words are correlated, so each more frequent one narrows the estimate less than the last. */
function estimateFrequency(counts, total) {
  const [rarest, ...others] = counts.toSorted((a, b) => a - b);
  const getShare = (count, index) => Math.min(1, count / Math.max(1, total)) ** (1 / (index + 1.5));
  return Math.ceil(others.map(getShare).reduce((product, share) => product * share, rarest));
}

/**
 * The level of items whose title passes `title` and that have all of `words` somewhere, with
 * `item: null` if there can be none. Without `title`, the words may be in the description alone.
 */
function buildItemLevel(interpretation, { title, titleCount = Infinity, words }) {
  const ownWords = words.filter((word) => word.role === 'head' || !word.isSellerName);
  const sellerWords = words.filter((word) => !ownWords.includes(word) && word.productCount === 0);
  const sharedWords = words.filter((word) => !ownWords.includes(word) && word.productCount > 0);
  const titleQueries = [...(title === undefined ? [] : [title]), ...listExclusions(interpretation)];
  const needsDescription = title === undefined || ownWords.length > 1;
  const queries = Object.entries({
    title: matchAll(titleQueries),
    description: needsDescription ? matchAll(ownWords.map(matchWord)) : undefined,
    seller: matchAll(sellerWords.map(matchWord)),
    allText: matchAll(sharedWords.map(matchWord)),
  }).filter(([, query]) => query !== undefined);

  const counts = ownWords.map((word) =>
    word.role === 'head' ? Math.min(titleCount, word.productCount) : word.productCount,
  );
  const frequency = estimateFrequency(counts, interpretation.productTotal);
  const isPossible = frequency > 0 && queries.every(([, query]) => query);
  return {
    item: isPossible ? Object.fromEntries(queries) : null,
    seller: null,
    frequency,
    searchedFor: describeWords(interpretation, words),
  };
}

const listExclusions = ({ words }) =>
  selectWords(words, 'excluded').filter(matchWord).map(matchAbsence);

/** The words that a level uses, or null if those are the words as typed. */
function describeWords({ words, isAmended }, usedWords) {
  const usedTexts = new Set(usedWords.map((word) => word.text));
  const texts = [
    ...new Set(words.filter((word) => word.role !== 'excluded').map(({ text }) => text)),
  ];
  const kept = texts.filter((text) => usedTexts.has(text));
  return isAmended || kept.length < texts.length ? kept.join(' ') : null;
}

/** A seller is the thing if its name or a main clause of its description says so. */
function buildSellerQuery({ sellerName }, words) {
  const matchInSeller = (word) =>
    word.sellerCount > 0 ? matchVariants(word.variants, word.role === 'head' ? 'AB' : '') : null;
  return matchAny([matchAll(words.map(matchInSeller)), sellerName && matchLexeme(sellerName)]);
}

/** One word that stands for any of `words`. */
const mergeWords = (words) => ({
  variants: words.flatMap((word) => word.variants),
  productCount: words.reduce((sum, word) => sum + word.productCount, 0),
});

function buildThingLevels(interpretation) {
  const { thing, objectThing } = interpretation;
  const words = selectWords(interpretation.words, 'head', 'object', 'main', 'subordinate');
  const [head] = selectWords(words, 'head');
  const essentialWords = selectWords(words, 'head', 'object');
  const optionalWords = selectWords(words, 'main', 'subordinate').filter(
    (word) => word.productCount > 0,
  );
  const buildLevel = (named, usedWords) =>
    buildItemLevel(interpretation, { ...named, title: matchThing(named), words: usedWords });
  const buildFewerWordsLevel = (...kept) => buildLevel(thing, [...essentialWords, ...kept]);

  const matches = buildLevel(thing, words);
  const sellerQuery = buildSellerQuery(interpretation, words);
  const sellerCount = Math.min(...words.map((word) => word.sellerCount));
  return [
    {
      ...matches,
      seller: sellerQuery && { terms: sellerQuery },
      frequency: matches.frequency + sellerCount,
    },
    buildItemLevel(interpretation, { ...thing, title: matchWord(head), words }),
    { ...matches, item: sellerQuery && { seller: sellerQuery }, frequency: sellerCount },
    buildFewerWordsLevel(...selectWords(optionalWords, 'main')),
    optionalWords.length > 1 && buildFewerWordsLevel(mergeWords(optionalWords)),
    buildFewerWordsLevel(),
    objectThing &&
      buildLevel(
        objectThing,
        words
          .filter((word) => word !== head)
          .map((word) => (word.role === 'object' ? { ...word, role: 'head' } : word)),
      ),
    buildItemLevel(interpretation, { words }),
  ];
}

function buildSellerNameLevels(sellerName) {
  const level = { item: null, seller: null, frequency: 1, searchedFor: null };
  const query = matchLexeme(sellerName);
  return [
    { ...level, seller: { terms: query } },
    { ...level, item: { seller: query } },
  ];
}

function buildUnfilteredLevel(interpretation) {
  const title = matchAll(listExclusions(interpretation));
  return { item: title ? { title } : {}, seller: {}, frequency: Infinity, searchedFor: null };
}

function listCandidateLevels(interpretation) {
  if (interpretation.thing) return buildThingLevels(interpretation);
  if (interpretation.sellerName) return buildSellerNameLevels(interpretation.sellerName);
  return [buildUnfilteredLevel(interpretation)];
}

/**
 * The `filters` that a search's words set, and its `levels`: the matches, and then related rows,
 * closest in meaning first. A level has:
 *
 * - `item`: null, or tsqueries that must all hold: `title` on `title_terms`, `description` on
 *   `description_terms`, `seller` on `businesses.terms`, and `allText` on the three together
 * - `seller`: null, `{}` for every seller, or `{terms}`, a tsquery on `businesses.terms`
 * - `frequency`: an estimate of how many rows the indexed queries match
 * - `searchedFor`: the words used, if any were corrected or dropped
 */
export function buildLevels(interpretation) {
  const [matches, ...candidates] = listCandidateLevels(interpretation);
  const seenItems = new Set([JSON.stringify(matches.item)]);
  const related = candidates.filter((level) => {
    const key = JSON.stringify(level?.item);
    return level?.item && !seenItems.has(key) && seenItems.add(key);
  });
  return {
    filters: interpretation.filters,
    levels: [matches, ...related.slice(0, MAX_RELATED_LEVELS)],
  };
}
