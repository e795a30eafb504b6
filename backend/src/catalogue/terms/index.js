// Builds the tsvector columns that search reads. Write them with the text that they come from.
import { extractTerms, listTokenTerms } from '@askaround/common/words';
import { isNoun, splitClauses } from './clauses.js';
import { SERVICE_LEXEME, toCategoryLexeme, toNameLexeme } from './lexemes.js';
import { listAbsenceEntries, listPairEntries, weighTitleTokens } from './title.js';
import { isFunctionWord, tokenizeText } from './tokens.js';
import { ACTION_TERMS, STOP_WORDS } from './wordLists.js';

const PACKAGED_CATEGORIES = ['food', 'bulk'];
const SERVICE_CATEGORIES = ['services', 'move'];

const isActionHead = ({ term, weight }) =>
  weight === 'A' && ACTION_TERMS.has(term.replace(/s$/, ''));

// Lexemes hold no quote or backslash, so they need no escaping.
const formatVector = (entries) =>
  entries.map(([lexeme, weight, position = 1]) => `'${lexeme}':${position}${weight}`).join(' ');

const listWordEntries = (tokens) =>
  tokens
    .filter((token) => !isFunctionWord(token))
    .flatMap(({ text, weight }) => listTokenTerms(text).map((term) => [term, weight]));

/**
 * `titleTerms` has the title, weighted by `weighTitleTokens`, and the category. `descriptionTerms`
 * has the same lexemes and the description's, so one index finds words that are spread over both.
 */
export function buildProductTerms({ title, description = '', category }) {
  const isPackaged = PACKAGED_CATEGORIES.includes(category);
  const tokens = weighTitleTokens(tokenizeText(title, { isPackaged }));
  const entries = [
    ...listWordEntries(tokens),
    ...listPairEntries(tokens),
    ...listAbsenceEntries(tokens),
    [toCategoryLexeme(category), 'A'],
  ];
  if (SERVICE_CATEGORIES.includes(category) || tokens.some(isActionHead)) {
    entries.push([SERVICE_LEXEME, 'B']);
  }
  const lexemes = [
    ...entries.map(([lexeme]) => lexeme),
    ...extractTerms(description).filter((term) => !STOP_WORDS.has(term)),
  ];
  return { titleTerms: formatVector(entries), descriptionTerms: `'${lexemes.join("' '")}'` };
}

/** The whole name, and any start that is all filler: the "Just For You" of "Just For You Salon". */
function listNameEntries(tokens) {
  const start = tokens.slice(0, Math.max(0, tokens.findIndex(isNoun)));
  const names = start.length > 1 && start.some(isFunctionWord) ? [tokens, start] : [tokens];
  return names.map((name) => [toNameLexeme(name), 'A']);
}

/** The name has weight A, the description's main clauses B, and its subordinate clauses C. */
export function buildBusinessTerms({ name, description = '', categories }) {
  const nameTokens = tokenizeText(name).tokens.map((token) => ({ ...token, weight: 'A' }));
  const descriptionTokens = splitClauses(tokenizeText(description).tokens).flatMap((clause) =>
    clause.tokens.map((token) => ({ ...token, weight: clause.isSubordinate ? 'C' : 'B' })),
  );
  return formatVector([
    ...listNameEntries(nameTokens),
    ...[nameTokens, descriptionTokens].flatMap(listWordEntries),
    ...listPairEntries(nameTokens),
    ...categories.map((category) => [toCategoryLexeme(category), 'A']),
  ]);
}

/**
 * The name and address with their positions, for phrase queries. Weight A marks where the name of
 * a place can start: after punctuation or a house number.
 */
export function buildBranchTerms({ name, address = '' }) {
  const { tokens } = tokenizeText(`${name}\n${address}`);
  return formatVector(
    tokens.flatMap(({ text, boundary }, index) => {
      const startsPlace = index === 0 || boundary || /^\d/.test(tokens[index - 1].term);
      return listTokenTerms(text).map((term) => [term, startsPlace ? 'A' : 'B', index + 1]);
    }),
  );
}
