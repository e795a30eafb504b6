import { isFunctionWord } from './tokens.js';
import { GRAMMAR } from './wordLists.js';

export const isNoun = ({ kind }) => kind === 'noun';

export const countNouns = (tokens) => tokens.filter(isNoun).length;

const isConnective = ({ term }) =>
  GRAMMAR.links.has(term) || GRAMMAR.conjunctions.has(term) || GRAMMAR.partitives.has(term);

const startsClause = ({ boundary, kind }) => boundary || kind === 'link' || kind === 'conjunction';

/**
 * Groups tokens into clauses: `{tokens, sentenceIndex, isSubordinate}`. From the first link after a
 * noun, the rest of a sentence is subordinate: "Case | for iPhone | and iPad".
 */
export function splitClauses(tokens) {
  const clauses = [];
  let sentence = { index: 0, hasNoun: false, isSubordinate: false };
  for (const token of tokens) {
    if (token.boundary === 'sentence') {
      sentence = { index: sentence.index + 1, hasNoun: false, isSubordinate: false };
    }
    if (token.kind === 'link' && sentence.hasNoun) sentence.isSubordinate = true;
    if (token.kind === 'noun' || token.kind === 'weakNoun') sentence.hasNoun = true;
    if (clauses.length === 0 || startsClause(token)) {
      const { index: sentenceIndex, isSubordinate } = sentence;
      clauses.push({ tokens: [], sentenceIndex, isSubordinate });
    }
    clauses.at(-1).tokens.push(token);
  }
  return clauses;
}

/**
 * Whether a stop word may carry meaning beside its neighbour, as in "vitamin A", "IT support" and
 * "moi moi". A determiner before a word, as in "a plumber", does not.
 */
export function isStopWordPhrase(first, second) {
  if (second.boundary || GRAMMAR.determiners.has(first.term)) return false;
  const pair = [first, second];
  return pair.some(isFunctionWord) && !pair.some(isConnective);
}
