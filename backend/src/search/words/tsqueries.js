// Builds tsquery text. Null stands for a query that nothing matches. Lexemes hold no quote or
// backslash, so quoting them is enough.
import { SERVICE_LEXEME, toAbsenceLexeme } from '../../catalogue/terms/lexemes.js';

const join = (queries, operator) =>
  queries.length > 1 ? `(${queries.join(operator)})` : queries[0];

export const matchAll = (queries) => (queries.includes(null) ? null : join(queries, ' & '));

export const matchAny = (queries) => join(queries.filter(Boolean), ' | ') ?? null;

/** A trailing `*` makes `lexeme` a prefix. */
export function matchLexeme(lexeme, weights = '') {
  const flags = (lexeme.endsWith('*') ? '*' : '') + weights;
  return `'${lexeme.replace('*', '')}'${flags && `:${flags}`}`;
}

const matchPart = (terms, weights) => matchAny(terms.map((term) => matchLexeme(term, weights)));

const matchVariant = (parts, weights) => matchAll(parts.map((terms) => matchPart(terms, weights)));

export const matchVariants = (variants, weights) =>
  matchAny(variants.map((parts) => matchVariant(parts, weights)));

export const matchWord = (word) => matchVariants(word.variants);

/** A phrase is the head if it is in the main clause and any of its parts is the head. */
function matchAsHead(parts) {
  const anyPartIsHead = matchPart(parts.flat(), 'A');
  return parts.length > 1 ? matchAll([matchVariant(parts, 'AB'), anyPartIsHead]) : anyPartIsHead;
}

/** For `title_terms`: the title names this thing. */
export const matchThing = ({ asHead, inMainClause, inServices }) =>
  matchAny([
    ...asHead.map(matchAsHead),
    matchVariants(inMainClause, 'AB'),
    matchAll([matchVariants(inServices, 'AB'), matchLexeme(SERVICE_LEXEME)]),
  ]);

/** For `title_terms`: the title lacks this word, or says that the thing is without it. */
export function matchAbsence(word) {
  const absenceLexemes = word.variants.flat(2).map(toAbsenceLexeme);
  return matchAny([`!${matchWord(word)}`, matchPart(absenceLexemes)]);
}
