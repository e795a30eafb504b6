import { tagQueriesFor } from '../tags.js';
import { IS_SOLD_IN_RANGE, isInIndex, MATCHES, sellerPasses } from './conditions.js';
import { createStatementCache } from './statement.js';

export const MAX_WORDS = 8;

const eachWord = (sql) =>
  Array.from({ length: MAX_WORDS }, (_, rank) =>
    sql(`words @@ params.wordQueries[${rank + 1}]`, rank),
  );

const FIRST_HELD = `CASE ${eachWord((has, rank) => `WHEN ${has} THEN ${rank}`).join(' ')} END`;

// Each word outweighs all the differences of rank, so more words always win.
const weightOf = (rank) => 2 ** MAX_WORDS + 2 ** (MAX_WORDS - 1 - rank);
const SCORE = eachWord((has, rank) => `CASE WHEN ${has} THEN ${weightOf(rank)} ELSE 0 END`);

const statementFor = createStatementCache(
  ({ type, ...shape }) => `
    SELECT tsvector_to_array(words) AS terms,
      CASE WHEN seq > 0 THEN tsvector_to_array(seller_words) ELSE '{}' END AS borrowed_terms
    FROM (
      SELECT * FROM listings
      WHERE ${isInIndex(shape) || 'business_id = ANY (params.businessIds)'}
        AND metres_between(area, params.origin) <= params.radiusM AND ${MATCHES[type]}
      ORDER BY ${FIRST_HELD}, ${SCORE.join(' + ')} DESC, area <-> params.origin OFFSET 0
    ) AS listings
    WHERE ${IS_SOLD_IN_RANGE}
      ${type === 'businesses' ? `AND ${sellerPasses('listings.business_id')}` : ''}
    LIMIT 1`,
);

/**
 * Of the listings that pass a search, the one with the earliest of its `wordQueries` and then the
 * most of them: its `terms`, and the `borrowedTerms` that an item has only from its seller's name.
 * It looks either among some `businessIds`, or at what the text index gives for `indexQueries`.
 */
export async function findBestListing(db, search) {
  const { type, indexQueries = [], businessIds, radiusM } = search;
  const tagQueries = businessIds ? [] : tagQueriesFor(search, radiusM);
  const run = statementFor({ type, wordCount: indexQueries.length, tagCount: tagQueries.length });
  const [best] = await run(db, { ...search, tagQueries });
  return best;
}
