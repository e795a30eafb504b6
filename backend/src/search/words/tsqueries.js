// Builds tsquery text. Null stands for a query that nothing matches. Lexemes hold no quote or
// backslash, so quoting them is enough.
import { SERVICE_LEXEME, toAbsenceLexeme } from '../../catalogue/terms/lexemes.js';

const joinQueries = (queries, operator) =>
  queries.length > 1 ? `(${queries.join(operator)})` : queries[0];

export const matchAll = (queries) => (queries.includes(null) ? null : joinQueries(queries, ' & '));

export const matchAny = (queries) => joinQueries(queries.filter(Boolean), ' | ') ?? null;

/** Splitting in halves keeps the text near n log n, where listing each choice would take n². */
export function matchAllButOne(queries) {
  if (queries.length <= 2) return matchAny(queries);
  const middle = Math.ceil(queries.length / 2);
  const [left, right] = [queries.slice(0, middle), queries.slice(middle)];
  return matchAny([
    matchAll([matchAllButOne(left), ...right]),
    matchAll(right.length > 1 ? [...left, matchAllButOne(right)] : left),
  ]);
}

/** A trailing `*` makes `lexeme` a prefix. */
export function matchLexeme(lexeme, weights = '') {
  const flags = (lexeme.endsWith('*') ? '*' : '') + weights;
  return `'${lexeme.replace('*', '')}'${flags && `:${flags}`}`;
}

const matchPart = (terms, weights) => matchAny(terms.map((term) => matchLexeme(term, weights)));

const matchVariant = (parts, weights) => matchAll(parts.map((terms) => matchPart(terms, weights)));

const matchVariants = (variants, weights) =>
  matchAny(variants.map((parts) => matchVariant(parts, weights)));

export const matchWord = (word) => matchVariants(word.variants);

export const matchInMainClause = (word) => matchVariants(word.variants, 'AB');

/** A phrase is the head if it is in the main clause and any of its parts is the head. */
function matchAsHead(parts) {
  const anyPartIsHead = matchPart(parts.flat(), 'A');
  return parts.length > 1 ? matchAll([matchVariant(parts, 'AB'), anyPartIsHead]) : anyPartIsHead;
}

/** For `title_terms`: the title names this thing. */
export const matchThing = ({ variants, thing }) =>
  matchAny([
    matchVariants(variants.slice(0, thing.looseVariantCount), 'AB'),
    ...variants.slice(thing.looseVariantCount).map(matchAsHead),
    thing.isService && matchAll([matchVariants(variants, 'AB'), matchLexeme(SERVICE_LEXEME)]),
  ]);

/** For `title_terms`: the title lacks this word, or says that the thing is without it. */
export function matchAbsence(word) {
  const absenceLexemes = word.variants.flat(2).map(toAbsenceLexeme);
  return matchAny([`!${matchWord(word)}`, matchPart(absenceLexemes)]);
}
