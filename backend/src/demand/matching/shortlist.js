import { IS_VISIBLE } from '../../catalogue/visibility.js';

// Small embedding models refuse more than a few hundred tokens.
const MAX_TEXT_CHARS = 500;

const selectText = (heading) =>
  `left(concat_ws('. ', ${heading}, nullif(description, '')), ${MAX_TEXT_CHARS})`;

// Reads several times each business's equal share, to use the capacity that small ones leave.
const sampleListings = (db, category, businesses, maxTexts) =>
  db.rows(
    `SELECT businesses.id AS business_id, product_id
     FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, distance_rank)
     JOIN businesses USING (id), LATERAL (
       SELECT NULL::uuid AS product_id, 0 AS rank
       UNION ALL (
         SELECT products.id, row_number() OVER (ORDER BY products.seq DESC) FROM products
         WHERE business_id = businesses.id AND category = $2 AND ${IS_VISIBLE}
         ORDER BY products.seq DESC LIMIT $3)
     ) AS listing
     ORDER BY rank, distance_rank LIMIT $4`,
    [
      businesses.map(({ id }) => id),
      category,
      Math.ceil((4 * maxTexts) / businesses.length),
      maxTexts,
    ],
  );

/**
 * Up to `maxTexts` texts to compare with a request, most promising first: `{businessId, text}`.
 * `wordMatches` come first, then other listings, newest first. Both parts are round-robin over
 * `businesses`, nearest first, so that a large business can't fill the list.
 */
export async function buildShortlist(db, { category, businesses, wordMatches, maxTexts }) {
  const distanceRanks = new Map(businesses.map(({ id }, index) => [id, index]));
  const sortedMatches = wordMatches.toSorted(
    (a, b) =>
      b.isMatch - a.isMatch ||
      a.rankInBusiness - b.rankInBusiness ||
      b.share - a.share ||
      distanceRanks.get(a.businessId) - distanceRanks.get(b.businessId),
  );
  const listings = [
    ...sortedMatches,
    ...(await sampleListings(db, category, businesses.slice(0, maxTexts), maxTexts)),
  ];
  const distinct = new Map(listings.map((each) => [each.productId ?? each.businessId, each]));
  const chosen = [...distinct.values()].slice(0, maxTexts);
  return db.rows(
    `SELECT business_id, text
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS chosen (business_id, product_id, rank),
     LATERAL (
       SELECT ${selectText('title')} AS text FROM products WHERE id = product_id
       UNION ALL
       SELECT ${selectText('name')} FROM businesses WHERE id = business_id AND product_id IS NULL
     ) AS texts
     ORDER BY rank`,
    [chosen.map(({ businessId }) => businessId), chosen.map(({ productId }) => productId)],
  );
}
