import { isInIndex } from '../../search/sql/conditions.js';
import { createStatement } from '../../search/sql/statement.js';
import { tagQueriesFor } from '../../search/tags.js';
import { wordsOf } from '../../search/words/question.js';
import { anyOf, lookUp, queryFor } from '../../search/words/vocabulary.js';

const WORDS_USED = 8;
const LISTINGS_PER_BUSINESS = 3;

// `wordQuery` is the word that names the thing. Of two listings that hold as many words, the
// shorter is more likely to be about them.
const findListings = createStatement(`
  SELECT * FROM (
    SELECT business_id, product_id, names_it, held, row_number() OVER (
      PARTITION BY business_id ORDER BY names_it DESC, held DESC, size, seq) AS turn
    FROM (
      SELECT business_id, product_id, seq, length(words) AS size,
             words @@ params.wordQuery IS TRUE AS names_it,
             (SELECT count(*) FROM unnest(params.wordQueries) AS word WHERE words @@ word) AS held
      FROM listings WHERE ${isInIndex({ wordCount: 1, tagCount: 2 })} OFFSET 0
    ) AS found
  ) AS ranked
  WHERE turn <= ${LISTINGS_PER_BUSINESS}`);

/**
 * Each business's best few listings that share words with a request, from the search's text index:
 * `{businessId, productId, turn, namesIt, share}`. `turn` counts from 1 for its best, `namesIt`
 * says that it has the word which names the thing, and `share` is its part of the other words.
 */
export async function listingsWithWords(db, request, businesses) {
  const words = wordsOf(request.text, request)
    .sort((one, other) => one.rank - other.rank)
    .slice(0, WORDS_USED);
  const known = await lookUp(db, words);
  const queries = words.map((word) => queryFor([word], known));
  const inUse = queries.filter(Boolean);
  if (inUse.length === 0) return [];

  const listings = await findListings(db, {
    wordQuery: queries[0]?.wordQuery,
    wordQueries: inUse.map(({ wordQuery }) => wordQuery),
    indexQueries: [anyOf(inUse).wordQuery],
    tagQueries: tagQueriesFor(request, request.radiusKm * 1000),
  });
  const inReach = new Set(businesses.map(({ id }) => id));
  const otherWords = words.length - 1;
  return listings
    .filter(({ businessId }) => inReach.has(businessId))
    .map(({ held, ...listing }) => ({
      ...listing,
      share: otherWords > 0 ? (held - listing.namesIt) / otherWords : 1,
    }));
}

/** Naming the thing scores the threshold, and the other words take it from there up to 1. */
export const scoreByWords = (listings, threshold) =>
  new Map(
    listings
      .filter(({ turn, namesIt }) => turn === 1 && namesIt)
      .map(({ businessId, share }) => [businessId, threshold + (1 - threshold) * share]),
  );
