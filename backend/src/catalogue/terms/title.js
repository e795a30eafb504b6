import { splitCompound } from '@askaround/common/words';
import { countNouns, isNoun, isStopWordPhrase, splitClauses } from './clauses.js';
import { toAbsenceLexeme, toPairLexeme } from './lexemes.js';
import { GRAMMAR } from './wordLists.js';

function findNounBeforeContents(tokens) {
  const index = tokens.findIndex(({ term }, tokenIndex) => {
    const hasNumber = /^\d/.test(term) || /^[\d.]+$/.test(tokens[tokenIndex - 1]?.term);
    return hasNumber && GRAMMAR.contentUnits.has(term.replace(/^[\d.]+/, ''));
  });
  return index > 0 ? tokens.slice(0, index).findLast(isNoun) : undefined;
}

/** The head of a clause is its last noun and what trails it. French has the reverse order. */
function findHeadTokens({ tokens }, previousClause, language) {
  if (countNouns(tokens) === 0) return previousClause ? [] : tokens;
  // In "Jollof rice and chicken", the shorter clause only accompanies the longer.
  const isConjunct = previousClause && tokens[0].kind === 'conjunction';
  if (isConjunct && countNouns(tokens) < countNouns(previousClause.tokens)) return [];
  return language === 'fr'
    ? tokens.slice(0, tokens.findIndex(isNoun) + 1)
    : [...tokens.slice(tokens.findLastIndex(isNoun)), findNounBeforeContents(tokens)];
}

/**
 * Adds a tsvector `weight` to each token of a title: A if it names the thing, B elsewhere in a main
 * clause, and C in a subordinate one. "Leather case for iPhone" gives B, A, C, C.
 */
export function weighTitleTokens({ tokens, language }) {
  return splitClauses(tokens).flatMap((clause, index, clauses) => {
    const headTokens = findHeadTokens(clause, clauses[index - 1], language);
    return clause.tokens.map((token) => {
      if (clause.isSubordinate) return { ...token, weight: 'C' };
      return { ...token, weight: headTokens.includes(token) ? 'A' : 'B' };
    });
  });
}

/**
 * `[lexeme, weight]` for the adjacent tokens that a search looks up together: a stop word with its
 * neighbour ("vitamin a"), and the head with the noun before it ("sofa table").
 */
export function listPairEntries(tokens) {
  return tokens.slice(1).flatMap((second, index) => {
    const first = tokens[index];
    const endsName = isNoun(first) && first.weight === 'B' && second.weight === 'A';
    if (!endsName && !isStopWordPhrase(first, second)) return [];
    const weight = first.weight === 'A' ? 'A' : second.weight;
    return [[toPairLexeme(first.term, second.term), weight]];
  });
}

/** `[lexeme, weight]` for each thing that a title says is absent. */
export function listAbsenceEntries(tokens) {
  return tokens
    .flatMap(({ text, term }, index) => {
      if (text.endsWith('-free')) return splitCompound(text).slice(0, -1);
      const isNegated = GRAMMAR.negations.has(tokens[index - 1]?.term);
      return isNegated || tokens[index + 1]?.term === 'free' ? [term] : [];
    })
    .map((term) => [toAbsenceLexeme(term), 'C']);
}
