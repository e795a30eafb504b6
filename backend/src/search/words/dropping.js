import { IS_SOLD_IN_RANGE, MATCHES } from '../sql/conditions.js';
import { statement } from '../sql/statement.js';
import { tagQuery } from '../tags.js';
import { holds } from './question.js';
import { queryFor } from './vocabulary.js';

export const MAX_WORDS = 16;

// Each word outweighs all the differences of rank, so more words always win.
const SCORE = Array.from({ length: MAX_WORDS }, (_, rank) => {
  const weight = 2 ** MAX_WORDS + 2 ** (MAX_WORDS - 1 - rank);
  return `CASE WHEN words @@ ask.wordQueries[${rank + 1}] THEN ${weight} ELSE 0 END`;
}).join(' + ');

const FIRST_HELD = `CASE ${Array.from(
  { length: MAX_WORDS },
  (_, rank) => `WHEN words @@ ask.wordQueries[${rank + 1}] THEN ${rank}`,
).join(' ')} END`;

const findBest = statement(`
  SELECT tsvector_to_array(words) AS terms FROM (
    SELECT business_id, sold_at, words FROM listings
    WHERE words @@ ask.wordQuery AND tags @@ ask.tagQuery
      AND metres_between(area, ask.origin) <= ask.radiusM
      AND (ask.businessId IS NULL OR business_id = ask.businessId)
      AND CASE ask.type WHEN 'items' THEN ${MATCHES.items} ELSE ${MATCHES.businesses} END
    ORDER BY ${FIRST_HELD}, ${SCORE} DESC, area <-> ask.origin OFFSET 0
  ) AS listings
  WHERE ${IS_SOLD_IN_RANGE} LIMIT 1`);

const anyOf = (queries) => `(${queries.join('|')})`;

/**
 * Smaller sets of words to try when not all of them match together, best first. The best keeps the
 * word that names the thing, or failing that the next in rank, and as many others as match with it.
 */
export async function* fewerWords(db, search, words, known) {
  const ranked = words.toSorted((a, b) => a.rank - b.rank);
  const wordQueries = ranked.map(({ spellings }) =>
    anyOf(spellings.map((spelling) => queryFor([spelling], known).wordQuery)),
  );
  const asked = { ...search, wordQueries, tagQuery: tagQuery(search, search.radiusM) };

  async function* bestAmong(wordQuery) {
    for (const { terms } of await findBest(db, { ...asked, wordQuery })) {
      yield words.flatMap(({ spellings }) => spellings.find((word) => holds(terms, word)) ?? []);
    }
  }

  for (const [index, { spellings }] of ranked.entries()) {
    const [head, ...others] = wordQueries.slice(index);
    if (others.length > 0) yield* bestAmong(`${head}&${anyOf(others)}`);
    yield* spellings.map((spelling) => [spelling]);
  }
}
