import { statement } from '../sql/statement.js';

// The text index can skip along a few whole terms, but reads every entry under a prefix.
const MAX_COMPLETIONS = 12;

const findTerms = statement(`
  SELECT term, uses, item_uses FROM vocabulary WHERE term = ANY (ask.terms)
  UNION ALL
  SELECT completion.* FROM unnest(ask.prefixes) AS prefix, LATERAL (
    SELECT term, uses, item_uses FROM vocabulary
    WHERE term > prefix AND term < prefix || chr(1114111)
    ORDER BY term LIMIT ${MAX_COMPLETIONS + 1}
  ) AS completion`);

const withParts = (word) => [word, ...word.parts.flatMap(withParts)];

/** The terms in use that these words could match, each in the form that `queryFor` gives. */
export async function lookUp(db, words) {
  const all = words.flatMap(withParts);
  const found = await findTerms(db, {
    terms: all.flatMap((word) => word.forms),
    prefixes: all.flatMap((word) => word.prefix ?? []),
  });
  // Terms hold only letters, marks, digits and points, so quotes are all that they need.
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

/**
 * How to ask for listings that have all these words, or null if there is a word that none has:
 *
 * - `wordQuery`: the tsquery
 * - `uses`: the most listings that can match
 * - `namesItems`: false if a word is found only in sellers' names and descriptions
 */
export function queryFor(words, known) {
  const each = words.map((word) => waysToMatch(word, known));
  if (each.some((ways) => ways.length === 0)) return null;
  return {
    wordQuery: each.map((ways) => `(${ways.map((way) => way.wordQuery).join('|')})`).join('&'),
    namesItems: each.every((ways) => ways.some((way) => way.namesItems)),
    uses: Math.min(...each.map((ways) => ways.reduce((sum, way) => sum + way.uses, 0))),
  };
}
