import { selectWords } from './roles.js';
import { matchAbsence, matchAll, matchWord } from './tsqueries.js';

/** Words are correlated, so each more frequent one narrows the estimate less than the last. */
function estimateFrequency(counts, total) {
  const [rarest = 0, ...others] = counts.toSorted((a, b) => a - b);
  const getShare = (count, index) => Math.min(1, count / Math.max(1, total)) ** (1 / (index + 1.5));
  return Math.ceil(others.map(getShare).reduce((product, share) => product * share, rarest));
}

/** The text of `usedWords`, or null if those are the words as typed. */
function describeWords({ words, isAmended }, usedWords) {
  const listTexts = (list) => [...new Set(list.flatMap((word) => word.text ?? []))];
  const typedTexts = listTexts(words.filter((word) => word.role !== 'excluded'));
  const usedTexts = listTexts(usedWords);
  return isAmended || usedTexts.length < typedTexts.length ? usedTexts.join(' ') : null;
}

export const listExclusions = ({ words }) =>
  selectWords(words, 'excluded').filter(matchWord).map(matchAbsence);

/**
 * The level of items whose title passes all of `titleQueries`, and that have all of `words`
 * somewhere. Its `item` is null if the vocabulary shows that there is none.
 */
export function buildItemLevel(interpretation, titleQueries, words) {
  const sellerWords = words.filter((word) => word.scope === 'seller' && word.role === 'detail');
  const productWords = words.filter((word) => !sellerWords.includes(word));
  const hasTitleQuery = titleQueries.length > 0;
  const queryLists = {
    title: [...titleQueries, ...listExclusions(interpretation)],
    description: hasTitleQuery && productWords.length === 1 ? [] : productWords.map(matchWord),
    seller: sellerWords.filter((word) => word.productCount === 0).map(matchWord),
    allText: sellerWords.filter((word) => word.productCount > 0).map(matchWord),
  };
  const queries = Object.entries(queryLists)
    .filter(([, list]) => list.length > 0)
    .map(([field, list]) => [field, matchAll(list)]);

  const frequency = estimateFrequency(
    productWords.map((word) =>
      hasTitleQuery && word.role === 'head' ? word.thing.titleCount : word.productCount,
    ),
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
