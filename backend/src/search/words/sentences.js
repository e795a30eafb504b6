import { isUnspaced } from '@askaround/common/words';
import { countNouns, splitClauses } from '../../catalogue/terms/clauses.js';
import { isFunctionWord, tokenizeText } from '../../catalogue/terms/tokens.js';
import { GRAMMAR, readSections } from '../../catalogue/terms/wordLists.js';

const compilePatterns = (lines) => new RegExp(`(?<= )(?:${lines.join('|')})(?= )`, 'g');
const PHRASES = readSections('phrases.txt');
const ASKING = compilePatterns(PHRASES.asking);
const FILLER = compilePatterns(PHRASES.filler);
const [ASKING_MARK, FILLER_MARK] = ['>', '|'];

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

function segmentToken(token) {
  if (!isUnspaced(token.text)) return [token];
  const segments = Array.from(segmenter.segment(token.text), ({ segment }) => segment);
  return segments.map((text) => ({ ...token, text, term: text }));
}

/** Removes filler. The token after an asking phrase gets `isAsked`, and starts a sentence. */
function removeFiller(tokens) {
  const marks = ` ${tokens.map((token) => token.term).join(' ')} `
    .replace(ASKING, (phrase) => phrase.replace(/\S+/g, ASKING_MARK))
    .replace(FILLER, (phrase) => phrase.replace(/\S+/g, FILLER_MARK))
    .trim()
    .split(' ');
  return tokens.flatMap((token, index) => {
    if (marks[index] !== token.term) return [];
    const isAsked = marks[index - 1] === ASKING_MARK;
    return isAsked ? { ...token, isAsked, boundary: 'sentence' } : token;
  });
}

/** The sentence that follows an asking phrase, or else the first with a noun. */
function findMainSentenceIndex(tokens) {
  const askedIndexes = tokens.filter((token) => token.isAsked).map((token) => token.sentenceIndex);
  const contentTokens = tokens.filter((token) => !isFunctionWord(token));
  const nouns = contentTokens.filter((token) => token.kind !== 'modifier');
  const askedNoun = nouns.find((token) => askedIndexes.includes(token.sentenceIndex));
  return (askedNoun ?? nouns[0] ?? contentTokens[0])?.sentenceIndex;
}

// "No 5" is a number, and not a negation.
const isNegation = (token, index, tokens) =>
  GRAMMAR.negations.has(token.term) && !/^\d/.test(tokens[index + 1]?.term);

/**
 * A buyer's tokens without filler. Each gains:
 *
 * - `clauseIndex`, `clauseNounCount` and `isSubordinate`, from `splitClauses`
 * - `isContext`: it is outside the sentence that asks for the thing
 * - `isNegated`: it follows "without" or the like in its clause
 */
export function parseSentences(tokens) {
  const clauses = splitClauses(removeFiller(tokens.flatMap(segmentToken)));
  const parsed = clauses.flatMap(({ tokens: clauseTokens, ...clause }, clauseIndex) => {
    const clauseNounCount = countNouns(clauseTokens);
    const negationIndex = clauseTokens.findIndex(isNegation);
    return clauseTokens.map((token, index) => ({
      ...token,
      ...clause,
      clauseIndex,
      clauseNounCount,
      kind: index === negationIndex ? 'link' : token.kind,
      isNegated: negationIndex >= 0 && index > negationIndex,
    }));
  });
  const mainIndex = findMainSentenceIndex(parsed);
  return parsed.map((token) => ({
    ...token,
    isContext: mainIndex !== undefined && token.sentenceIndex !== mainIndex,
  }));
}

/** The distinct terms of a text, without filler and function words. */
export function listKeywords(text) {
  const tokens = parseSentences(tokenizeText(text).tokens);
  return [...new Set(tokens.filter((token) => !isFunctionWord(token)).map(({ term }) => term))];
}
