import { IS_VISIBLE } from '../../catalogue/visibility.js';
import { analyzeText } from './analysis.js';
import { namesThing } from './head.js';
import { toInterpretation } from './interpretation.js';
import { selectWords } from './roles.js';
import { matchAll, matchAny, matchInMainClause, matchThing, matchWord } from './tsqueries.js';

const LISTINGS_PER_BUSINESS = 3;

// Of two listings that have as many of the words, the shorter is more likely to be about them.
// `IS TRUE` keeps the planner from the GIN index, since most listings may have one of the words.
const FIND_LISTINGS = `
  SELECT businesses.id AS business_id, best.*
  FROM businesses, LATERAL (
    SELECT product_id, is_match, word_count, row_number() OVER (
      ORDER BY is_match DESC, word_count DESC, length(listing.terms), seq
    ) AS rank_in_business
    FROM (
      SELECT id AS product_id, seq, description_terms AS terms,
             (title_terms @@ $3 AND description_terms @@ $4) IS TRUE AS is_match
      FROM products
      WHERE business_id = businesses.id AND category = $7 AND (description_terms @@ $2) IS TRUE
        AND ${IS_VISIBLE}
      UNION ALL
      SELECT NULL, 0, businesses.terms, (businesses.terms @@ $5) IS TRUE
      WHERE businesses.terms @@ $2
    ) AS listing, LATERAL (
      SELECT count(*) AS word_count FROM unnest($6::tsquery[]) AS word WHERE listing.terms @@ word
    ) AS counted
    ORDER BY rank_in_business LIMIT ${LISTINGS_PER_BUSINESS}
  ) AS best
  WHERE businesses.id = ANY ($1)`;

/** A request may list several things, and a seller of any can answer: "rice, beans and oil". */
function markListedHeads(analysis) {
  const words = analysis.words.map((word, index, all) => {
    const endsMainClause = !word.isSubordinate && all[index + 1]?.clauseIndex !== word.clauseIndex;
    const sharesClauseWithHead = all.some(
      (other) => other.role === 'head' && other.clauseIndex === word.clauseIndex,
    );
    const isListed =
      word.role === 'detail' && word.kind === 'noun' && endsMainClause && !sharesClauseWithHead;
    return isListed && namesThing(word) ? { ...word, role: 'head' } : word;
  });
  return { ...analysis, words };
}

/**
 * The best few listings of each business that share words with a request:
 *
 * - `businessId`, and `productId`, which is null for the business's own name and description
 * - `rankInBusiness`: from 1
 * - `isMatch`: it is the thing that was asked for
 * - `share`: the fraction of the request's other words that it has
 */
export async function findListingsForRequest(db, request, { businessIds, localWordsFile }) {
  const { text, language, lat, lng, radiusKm } = request;
  const options = {
    language,
    lat,
    lng,
    radiusM: radiusKm * 1000,
    localWordsFile,
  };
  const analysis = markListedHeads(await analyzeText(db, text, options));
  const words = toInterpretation(analysis).words.filter((word) => word.role !== 'excluded');
  const wordQueries = words.map(matchWord).filter(Boolean);
  if (wordQueries.length === 0) return [];

  // In Services, "my generator is noisy" asks for whoever services generators.
  const isService = request.category === 'services';
  const heads = selectWords(words, 'head').map((head) =>
    isService ? { ...head, thing: { ...head.thing, isService } } : head,
  );
  const objectQueries = selectWords(words, 'object').map(matchWord);
  const listings = await db.rows(FIND_LISTINGS, [
    businessIds,
    matchAny(wordQueries),
    matchAny(heads.map(matchThing)),
    matchAll([matchAny(heads.map(matchWord)), ...objectQueries]),
    matchAll([matchAny(heads.map(matchInMainClause)), ...objectQueries]),
    wordQueries,
    request.category,
  ]);
  return listings.map(({ wordCount, ...listing }) => ({
    ...listing,
    share: words.length > 1 ? Math.min(1, (wordCount - listing.isMatch) / (words.length - 1)) : 1,
  }));
}
