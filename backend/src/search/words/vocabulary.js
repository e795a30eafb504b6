import { statement } from '../sql/statement.js';
import { toTsquery } from './tsquery.js';

// The text index can skip along a few whole terms, but reads every entry under a prefix.
const MAX_COMPLETIONS = 12;

/** A word that so few listings have is quickest found by reading them all. */
export const RARE_USES = 1500;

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

/** The `indexQueries` for a sift: the rarest few words, since the rest are quicker to check after. */
export async function rarestOf(db, words) {
  if (words.length === 0) return {};
  const known = await lookUp(db, words);
  const [rarest, ...others] = words
    .map((word) => queryFor([word], known) ?? { wordQuery: toTsquery(word), uses: 0 })
    .sort((a, b) => a.uses - b.uses);
  const helpers = others.filter(({ uses }) => rarest.uses > RARE_USES && uses < Infinity);
  const asked = [rarest, ...helpers.slice(0, 2)];
  return { indexQueries: [asked.map((query) => query.wordQuery).join('&')] };
}
