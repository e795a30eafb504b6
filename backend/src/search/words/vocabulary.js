import { MAX_COMPLETIONS, termsInUse } from '../sql/rarestWords.js';
import { createStatement } from '../sql/statement.js';

const findTerms = createStatement(termsInUse('params.terms', 'params.prefixes'));

const withParts = (word) => [word, ...word.parts.flatMap(withParts)];

/** The terms in use that these words could match, each in the form that `queryFor` gives. */
export async function lookUp(db, words) {
  const all = words.flatMap(withParts);
  const found = await findTerms(db, {
    terms: all.flatMap((word) => word.forms),
    prefixes: all.flatMap((word) => word.prefix ?? []),
  });
  return new Map(
    found.map(({ term, uses, itemUses }) => [
      term,
      { wordQuery: `'${term}'`, uses, namesItems: itemUses > 0 },
    ]),
  );
}

function waysToMatch({ forms, prefix, parts }, known) {
  const completions = [...known.keys()].filter((term) => prefix && term.startsWith(prefix));
  const isOpen = completions.length > MAX_COMPLETIONS;
  const terms = new Set([
    ...forms.filter((form) => known.has(form)),
    ...(isOpen ? [] : completions),
  ]);
  return [
    ...[...terms].map((term) => known.get(term)),
    isOpen && { wordQuery: `'${prefix}':*`, uses: Infinity, namesItems: true },
    parts.length > 0 && queryFor(parts, known),
  ].filter(Boolean);
}

/** Joins queries, in the form that `queryFor` gives, into one for listings that match any. */
export const anyOf = (queries) => ({
  wordQuery: `(${queries.map((query) => query.wordQuery).join('|')})`,
  uses: queries.reduce((sum, query) => sum + query.uses, 0),
  namesItems: queries.some((query) => query.namesItems),
});

/**
 * How to ask for listings that have all these words, or null if there is a word that none has:
 *
 * - `wordQuery`: the tsquery
 * - `uses`: the most listings that can match
 * - `namesItems`: false if a word is found only in sellers' names and descriptions
 */
export function queryFor(words, known) {
  const each = words.map((word) => anyOf(waysToMatch(word, known)));
  const uses = Math.min(...each.map((query) => query.uses));
  if (uses === 0) return null;
  return {
    wordQuery: each.map((query) => query.wordQuery).join('&'),
    uses,
    namesItems: each.every((query) => query.namesItems),
  };
}
