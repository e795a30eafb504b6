import { buildItemLevel, estimateFrequency, listExclusions } from './itemLevel.js';
import { selectWords } from './roles.js';
import {
  matchAll,
  matchAllButOne,
  matchAny,
  matchInMainClause,
  matchLexeme,
  matchThing,
  matchWord,
} from './tsqueries.js';

// Each level costs a search, and with more words than this the loose ones rarely have a row.
const MAX_WORDS_FOR_LOOSE_LEVELS = 4;

const requireThing = (word) => ({ word, query: matchThing(word), count: word.thing.namedCount });

const requireInTitle = (word) => ({
  word,
  query: word.role === 'compound' ? matchInMainClause(word) : matchWord(word),
  count: word.titleCount,
});

function requireAllButOneInTitle({ productTotal }, words) {
  const [, ...largestCounts] = words.map((word) => word.titleCount).sort((a, b) => a - b);
  return {
    query: matchAllButOne(words.map(matchWord)),
    count: estimateFrequency(largestCounts, productTotal),
  };
}

/** The title names the thing, with the other half of a compound name if there is one. */
const listNameConditions = (words) => [
  ...selectWords(words, 'head').map(requireThing),
  ...selectWords(words, 'compound').map(requireInTitle),
];

const selectByScope = (words, scope) =>
  selectWords(words, 'object', 'detail').filter((word) => word.scope === scope);

/** A seller is the thing if its name or a main clause of its description says so. */
function buildSellerQuery({ sellerName }, words) {
  const matchInSeller = (word) =>
    word.role === 'head' ? matchInMainClause(word) : matchWord(word);
  return matchAny([
    words.every((word) => word.sellerCount > 0) && matchAll(words.map(matchInSeller)),
    sellerName && matchLexeme(sellerName),
  ]);
}

/** The matches, and the related levels that also have every word. */
function buildAllWordsLevels(interpretation, words) {
  const [head] = selectWords(words, 'head');
  const sellerQuery = buildSellerQuery(interpretation, words);
  const sellerCount = estimateFrequency(
    words.map((word) => word.sellerCount),
    interpretation.sellerTotal,
  );
  const buildLevel = (titleConditions, sellerWords = selectByScope(words, 'seller')) =>
    buildItemLevel(interpretation, { words, titleConditions, sellerWords });

  const items = buildLevel([
    ...listNameConditions(words),
    ...selectByScope(words, 'title').map(requireInTitle),
  ]);
  const thingOrAllWords = matchAny([matchThing(head), matchAll(words.map(matchWord))]);
  const details = selectWords(words, 'compound', 'detail');
  const closeLevels = [
    {
      ...items,
      seller: sellerQuery && { terms: sellerQuery },
      frequency: items.frequency + sellerCount,
    },
    // The thing with its details only in the description, or something else: "Case for iPhone".
    buildLevel([{ word: head, query: thingOrAllWords, count: head.titleCount }]),
  ];
  if (words.length > MAX_WORDS_FOR_LOOSE_LEVELS) return closeLevels;

  const sellerHasDetail = details.length === 1 && details[0].sellerCount > 0;
  return [
    ...closeLevels,
    // The thing from a seller that has the other word: "samsung phone" at the Samsung Store.
    ...(sellerHasDetail ? [buildLevel([requireThing(head)], details)] : []),
    // Whatever a matching seller lists.
    { ...items, item: sellerQuery && { seller: sellerQuery }, frequency: sellerCount },
    // One word, even the thing, is only mentioned in the description.
    buildLevel(words.length > 1 ? [requireAllButOneInTitle(interpretation, words)] : []),
  ];
}

/** The related levels that name the thing, with fewer and fewer of the other words. */
function buildFewerWordsLevels(interpretation, words) {
  const nameWords = selectWords(words, 'head', 'object', 'compound');
  const knownWords = words.filter((word) => nameWords.includes(word) || word.titleCount > 0);
  const optionalWords = selectWords(knownWords, 'compound', 'detail');
  const buildLevel = (keptWords, ...conditions) =>
    buildItemLevel(interpretation, {
      words: keptWords,
      titleConditions: [...listNameConditions(keptWords), ...conditions],
    });

  return [
    optionalWords.length > 1
      ? buildLevel(
          selectWords(words, 'head', 'object'),
          requireAllButOneInTitle(interpretation, optionalWords),
        )
      : buildLevel(knownWords),
    buildLevel(nameWords),
  ];
}

/** The words anywhere, and then the head alone, or an action's object: jollof for its delivery. */
function buildFallbackLevels(interpretation, words) {
  const [word] = [...selectWords(words, 'object'), ...selectWords(words, 'head')];
  const objectWords = word.role === 'object' ? selectWords(words, 'object', 'detail') : [word];
  return [
    { words, titleConditions: [] },
    { words: objectWords, titleConditions: [requireThing(word)] },
    { words: [word], titleConditions: [requireThing(word)] },
    { words: [word], titleConditions: [requireInTitle(word)] },
  ].map((options) => ({ ...buildItemLevel(interpretation, options), isFallback: true }));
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
  const words = selectWords(interpretation.words, 'head', 'object', 'compound', 'detail');
  if (words.some((word) => word.role === 'head')) {
    return [
      ...buildAllWordsLevels(interpretation, words),
      ...buildFewerWordsLevels(interpretation, words),
      ...buildFallbackLevels(interpretation, words),
    ];
  }
  if (interpretation.sellerName) return buildSellerNameLevels(interpretation.sellerName);
  return [buildUnfilteredLevel(interpretation)];
}

/**
 * The `filters` that a search's words set, and its `levels`: the matches, and then related rows,
 * closest in meaning first. A level has:
 *
 * - `item`: null, or tsqueries that must all hold: `title` on `title_terms`, `description` on
 *   `description_terms`, and `seller` on `businesses.terms`
 * - `seller`: null, `{}` for every seller, or `{terms}`, a tsquery on `businesses.terms`
 * - `frequency`: an estimate of how many rows match
 * - `searchedFor`: the words used, if any were corrected or dropped
 * - `isFallback`: the level is for a search that finds nothing else
 */
export function buildLevels(interpretation) {
  const candidates = listCandidateLevels(interpretation);
  const itemKeys = candidates.map((level) => JSON.stringify(level.item));
  const levels = candidates.filter(
    (level, index) => index === 0 || (level.item && itemKeys.indexOf(itemKeys[index]) === index),
  );
  return { filters: interpretation.filters, levels };
}
