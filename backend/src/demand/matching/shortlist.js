import { IS_VISIBLE } from '../../catalogue/visibility.js';

const TEXTS_COMPARED = 2000;
// Small embedding models refuse more than a few hundred tokens.
const TEXT_CHARS = 500;

const textOf = (heading) =>
  `left(concat_ws('. ', ${heading}, nullif(description, '')), ${TEXT_CHARS})`;

// Reads several times each business's equal share, to use the capacity that small ones leave.
const sampleListings = (db, category, businesses) =>
  db.rows(
    `SELECT businesses.id AS business_id, product_id
     FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, distance_rank)
     JOIN businesses USING (id), LATERAL (
       SELECT NULL::uuid AS product_id, 0 AS rank
       UNION ALL (
         SELECT products.id, row_number() OVER (ORDER BY seq) FROM products
         WHERE business_id = businesses.id AND category = $2 AND ${IS_VISIBLE}
         ORDER BY seq LIMIT $3)
     ) AS listing
     ORDER BY rank, distance_rank LIMIT ${TEXTS_COMPARED}`,
    [businesses.map(({ id }) => id), category, Math.ceil((4 * TEXTS_COMPARED) / businesses.length)],
  );

/**
 * The texts to compare with a request, most promising first: `{businessId, text}`. Listings that
 * share its words lead, and any others fill what room is left. In both, businesses take turns,
 * nearest first, so that a large one can't fill the list.
 */
export async function shortlist(db, category, businesses, withWords) {
  const nearness = new Map(businesses.map(({ id }, index) => [id, index]));
  const leading = withWords.toSorted(
    (one, other) =>
      other.namesIt - one.namesIt ||
      one.turn - other.turn ||
      other.share - one.share ||
      nearness.get(one.businessId) - nearness.get(other.businessId),
  );
  const listings = [
    ...leading,
    ...(await sampleListings(db, category, businesses.slice(0, TEXTS_COMPARED))),
  ];
  const distinct = new Map(listings.map((each) => [each.productId ?? each.businessId, each]));
  const chosen = [...distinct.values()].slice(0, TEXTS_COMPARED);
  return db.rows(
    `SELECT business_id, text
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS chosen (business_id, product_id, place),
     LATERAL (
       SELECT ${textOf('title')} AS text FROM products WHERE id = product_id
       UNION ALL
       SELECT ${textOf('name')} FROM businesses WHERE id = business_id AND product_id IS NULL
     ) AS texts
     ORDER BY place`,
    [chosen.map(({ businessId }) => businessId), chosen.map(({ productId }) => productId)],
  );
}
