import { buildItemLevel, listExclusions } from './itemLevel.js';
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

/** The title names the thing, with the other half of a compound name if there is one. */
const listNameQueries = (words) => [
  ...selectWords(words, 'head').map(matchThing),
  ...selectWords(words, 'compound').map(matchInMainClause),
];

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
  const titleWords = selectWords(words, 'detail').filter((word) => word.scope === 'title');
  const sellerQuery = buildSellerQuery(interpretation, words);
  const sellerCount = Math.min(...words.map((word) => word.sellerCount));
  const buildLevel = (...titleQueries) => buildItemLevel(interpretation, titleQueries, words);

  const items = buildLevel(...listNameQueries(words), ...titleWords.map(matchWord));
  return [
    {
      ...items,
      seller: sellerQuery && { terms: sellerQuery },
      frequency: items.frequency + sellerCount,
    },
    // The thing with its details only in the description, or something else: "Case for iPhone".
    buildLevel(matchAny([matchThing(head), matchAll(words.map(matchWord))])),
    // Whatever a matching seller lists.
    { ...items, item: sellerQuery && { seller: sellerQuery }, frequency: sellerCount },
    // A mention in the description.
    buildLevel(),
  ];
}

/** The related levels that name the thing, with fewer and fewer of the other words. */
function buildFewerWordsLevels(interpretation, words) {
  const nameWords = selectWords(words, 'head', 'object', 'compound');
  const knownWords = words.filter((word) => nameWords.includes(word) || word.productCount > 0);
  const details = selectWords(knownWords, 'detail');
  const buildLevel = (keptWords) =>
    buildItemLevel(interpretation, listNameQueries(keptWords), keptWords);

  const levels = [];
  if (details.length > 1) {
    const counts = details.map((word) => word.productCount).sort((a, b) => a - b);
    const query = matchAllButOne(details.map(matchWord));
    levels.push(buildLevel([...nameWords, { query, productCount: counts[0] + counts[1] }]));
  } else if (knownWords.length < words.length) {
    levels.push(buildLevel(knownWords));
  }
  levels.push(buildLevel(nameWords));

  // A compound falls back to its head, and an action to its object: "jollof delivery" to jollof.
  const [object] = selectWords(words, 'object');
  const fallback = object
    ? buildItemLevel(
        interpretation,
        [matchThing(object)],
        selectWords(knownWords, 'object', 'detail'),
      )
    : buildLevel(selectWords(words, 'head'));
  return [...levels, { ...fallback, isFallback: true }];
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
 *   `description_terms`, `seller` on `businesses.terms`, and `allText` on the three together
 * - `seller`: null, `{}` for every seller, or `{terms}`, a tsquery on `businesses.terms`
 * - `frequency`: an estimate of how many rows the indexed queries match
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
