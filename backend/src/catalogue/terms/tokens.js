import { splitTokens, toTerm } from '@askaround/common/words';
import { detectLanguage } from './language.js';
import { GRAMMAR, removeElision, STOP_WORDS } from './wordLists.js';

// A word as written, or one punctuation mark. Marks between digits belong to the number.
const CHUNK = /(?:[^\s.,;:!?()|/+]|\.(?=[\p{L}\p{N}])|(?<=\d),(?=\d))+|[.,;:!?()|/+\n]/gu;
const SENTENCE_END = /^[.;!?\n]$/;
const SEPARATOR = /^[,:()|/+&–—-]$/;
const FRENCH_SPELLING = /[éèêàâçô]|^[dl]['’][aeiouh]/i;
const MODEL_NUMBER = /^[a-z]{0,2}\d|^[a-z]$/;
const ADJECTIVE = /-free$|^[a-z]{2,}[^be]ed$/;
const NON_LATIN = /[^\p{sc=Latin}\d.]/u;

const isNumber = (token) => /^\d/.test(token?.term ?? '');
const isQuantity = (token) => isNumber(token) || GRAMMAR.units.has(token?.term);
const isAbbreviation = ({ term }) =>
  /^[a-z]$/.test(term) || GRAMMAR.units.has(term) || GRAMMAR.abbreviations.has(term);

function scanTokens(text) {
  const tokens = [];
  let boundary = null;
  for (const { 0: chunk, index: start } of text.matchAll(CHUNK)) {
    if (chunk === '.' && tokens.length > 0 && isAbbreviation(tokens.at(-1))) continue;
    if (SENTENCE_END.test(chunk)) boundary = 'sentence';
    else if (SEPARATOR.test(chunk)) boundary ??= 'clause';
    const end = start + chunk.length;
    const hasFrenchSpelling = FRENCH_SPELLING.test(chunk.normalize());
    for (const folded of splitTokens(chunk)) {
      const term = toTerm(removeElision(folded));
      tokens.push({ text: folded, term, boundary, start, end, hasFrenchSpelling });
      boundary = null;
    }
  }
  return tokens;
}

function classifyToken(token, previous, next, { language, isPackaged }) {
  const { term, text, hasFrenchSpelling } = token;
  if ((language === 'fr' || hasFrenchSpelling) && GRAMMAR.frenchNouns.has(term)) return 'noun';
  if (term === 'in' && GRAMMAR.compoundsWithIn.has(previous?.term)) return 'stop';
  if (term === 'in' && /^[\d.]+$/.test(previous?.term)) return 'stop';
  if (GRAMMAR.links.has(term)) return 'link';
  if (GRAMMAR.conjunctions.has(term)) return 'conjunction';
  if (STOP_WORDS.has(term)) return 'stop';
  if (GRAMMAR.modifiers.has(term) || GRAMMAR.vagueWords.has(term)) return 'modifier';
  if (GRAMMAR.units.has(term) && isNumber(previous)) return 'modifier';
  if (MODEL_NUMBER.test(text) || ADJECTIVE.test(text)) return 'modifier';
  if (GRAMMAR.containers.has(term)) {
    return isPackaged || isQuantity(previous) || GRAMMAR.partitives.has(next?.term)
      ? 'weakNoun'
      : 'noun';
  }
  if (GRAMMAR.weakNouns.has(term) || GRAMMAR.brands.has(term)) return 'weakNoun';
  // The word order of other scripts is unknown, so none of their words rules out another.
  return NON_LATIN.test(term) ? 'weakNoun' : 'noun';
}

export const isFunctionWord = ({ kind }) => ['stop', 'link', 'conjunction'].includes(kind);

/**
 * Splits a text into `{tokens, language}`. A token has:
 *
 * - `text` and `term`: its folded form, with and without inner punctuation
 * - `start` and `end`: its offsets in the text
 * - `boundary`: 'sentence', 'clause' or null, for the punctuation before it
 * - `kind`: 'noun', 'weakNoun', 'modifier', 'link', 'conjunction' or 'stop'
 *
 * With `isPackaged`, a container is always packaging, as in "Party jollof tray".
 */
export function tokenizeText(text, { defaultLanguage = 'en', isPackaged = false } = {}) {
  const tokens = scanTokens(text);
  const language = detectLanguage(tokens, defaultLanguage);
  tokens.forEach((token, index) => {
    token.kind = classifyToken(token, tokens[index - 1], tokens[index + 1], {
      language,
      isPackaged,
    });
  });
  return { tokens, language };
}
