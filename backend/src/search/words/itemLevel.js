import { selectWords } from './roles.js';
import { matchAbsence, matchAll, matchWord } from './tsqueries.js';

/** The expected size of the intersection of independent sets, and at least 1 if none is empty. */
export function estimateFrequency(counts, total) {
  const [first = 0, ...others] = counts;
  const shares = others.map((count) => Math.min(1, count / Math.max(1, total)));
  return Math.ceil(shares.reduce((product, share) => product * share, first));
}

/** The text of `usedWords`, or null if those are the words as typed. */
function describeWords({ words, isAmended }, usedWords) {
  const listTexts = (list) => [...new Set(list.map((word) => word.text))];
  const typedTexts = listTexts(words.filter((word) => word.role !== 'excluded'));
  const usedTexts = listTexts(usedWords);
  return isAmended || usedTexts.length < typedTexts.length ? usedTexts.join(' ') : null;
}

export const listExclusions = ({ words }) =>
  selectWords(words, 'excluded').filter(matchWord).map(matchAbsence);

/**
 * The level of items that have all of `words`. Its `item` is null if the counts show that there is
 * none. A word is looked for in the title and description, unless it is in one of these:
 *
 * - `titleConditions`: `{query, count, word}`: a tsquery for the title, how many titles pass it, and
 *   any word that it guarantees
 * - `sellerWords`: words that the seller must have
 */
export function buildItemLevel(interpretation, { words, titleConditions = [], sellerWords = [] }) {
  const productWords = words.filter((word) => !sellerWords.includes(word));
  const textWords = productWords.filter(
    (word) => !titleConditions.some((condition) => condition.word === word),
  );
  const queryLists = {
    title: [...titleConditions.map(({ query }) => query), ...listExclusions(interpretation)],
    // This repeats the title's words, so that its index alone narrows the search.
    description: textWords.length > 0 ? productWords.map(matchWord) : [],
    seller: sellerWords.map(matchWord),
  };
  const queries = Object.entries(queryLists)
    .filter(([, list]) => list.length > 0)
    .map(([field, list]) => [field, matchAll(list)]);

  const frequency = estimateFrequency(
    [...titleConditions.map(({ count }) => count), ...textWords.map((word) => word.productCount)],
    interpretation.productTotal,
  );
  const canMatch = frequency > 0 && queries.every(([, query]) => query !== null);
  return {
    item: canMatch ? Object.fromEntries(queries) : null,
    seller: null,
    frequency,
    searchedFor: describeWords(interpretation, words),
  };
}
