// The lexemes that are not single words. Each has a space or a colon, which no term has.

const MAX_NAME_TERMS = 8;

/** Marks a listing of a service, as opposed to goods. */
export const SERVICE_LEXEME = 'kind:service';

export const toPairLexeme = (first, second) => `${first} ${second}`;

export const toCategoryLexeme = (category) => `category:${category}`;

/** Marks a title that says "without sugar" or "sugar-free". */
export const toAbsenceLexeme = (term) => `without:${term}`;

/** A seller's whole name. */
export function toNameLexeme(tokens) {
  const terms = tokens.slice(0, MAX_NAME_TERMS).map((token) => token.term);
  return `name:${terms.join(' ')}`;
}
