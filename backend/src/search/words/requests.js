import { IS_VISIBLE } from '../../catalogue/visibility.js';
import { analyzeText } from './analysis.js';
import { namesThing } from './head.js';
import { toInterpretation } from './interpretation.js';
import { selectWords } from './roles.js';
import { matchAll, matchAny, matchInMainClause, matchThing, matchWord } from './tsqueries.js';

const LISTINGS_PER_BUSINESS = 3;

// Of two listings that have as many of the words, the shorter is more likely to be about them.
// `IS TRUE` keeps the planner from the GIN index, where any of several words is in most listings.
const FIND_LISTINGS = `
  SELECT business_id, product_id, is_match, word_count, rank_in_business FROM (
    SELECT *, row_number() OVER (
      PARTITION BY business_id ORDER BY is_match DESC, word_count DESC, length(terms), seq
    ) AS rank_in_business
    FROM (
      SELECT business_id, products.id AS product_id, seq, products.description_terms AS terms,
             (title_terms @@ $3 AND products.description_terms @@ $4) IS TRUE AS is_match
      FROM products JOIN businesses ON businesses.id = business_id
      WHERE business_id = ANY ($1) AND category = $7
        AND (products.description_terms @@ $2) IS TRUE AND ${IS_VISIBLE}
      UNION ALL
      SELECT id, NULL, 0, terms, terms @@ $5 IS TRUE
      FROM businesses WHERE id = ANY ($1) AND terms @@ $2
    ) AS listing,
    LATERAL (
      SELECT count(*) AS word_count FROM unnest($6::tsquery[]) AS word WHERE terms @@ word
    ) AS counted
  ) AS ranked
  WHERE rank_in_business <= ${LISTINGS_PER_BUSINESS}`;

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
