import { IS_VISIBLE } from '../../catalogue/visibility.js';

const BUSINESSES_READ = 5000;
const PRODUCTS_READ = 50_000;
const TEXTS_COMPARED = 2000;
// Small embedding models refuse more than a few hundred tokens.
const TEXT_CHARS = 500;

const BUSINESS_TERMS = '(name_terms || description_terms)';

const termsFor = ({ forms, parts }) => [...forms, ...parts.flatMap(termsFor)];

const sharedWith = (terms) => `CASE WHEN ${terms} && $3
  THEN (SELECT count(*) FROM unnest(${terms}) term WHERE term = ANY ($3)) ELSE 0 END`;

const textOf = (heading) =>
  `left(concat_ws('. ', ${heading}, nullif(description, '')), ${TEXT_CHARS})`;

/**
 * The texts worth comparing with a request, most promising first: `{businessId, text, terms}`.
 * Businesses take turns, each starting with what shares the most words, so that a large one can't
 * fill the list.
 */
export const shortlist = (db, request, businesses) =>
  db.rows(
    `WITH sellers AS (
       SELECT businesses.*, nearness
       FROM unnest($1::uuid[]) WITH ORDINALITY AS given (id, nearness) JOIN businesses USING (id)
       ORDER BY nearness
     ), candidates AS (
       SELECT id AS business_id, nearness, NULL::uuid AS product_id,
              ${sharedWith(BUSINESS_TERMS)} AS shared
       FROM sellers
       UNION ALL (
         SELECT sellers.id, nearness, products.id, shared
         FROM sellers, LATERAL (
           SELECT products.id, ${sharedWith('terms')} AS shared
           FROM products JOIN businesses ON businesses.id = business_id
           WHERE business_id = sellers.id AND category = $2 AND ${IS_VISIBLE} OFFSET 0
         ) products
         LIMIT ${PRODUCTS_READ}
       )
     ), turns AS (
       SELECT *, row_number() OVER (PARTITION BY nearness ORDER BY shared DESC, product_id) AS turn
       FROM candidates
     ), chosen AS (
       SELECT *, shared > 0 AND turn <= 3 AS promising FROM turns
       ORDER BY promising DESC, turn, shared DESC, nearness LIMIT ${TEXTS_COMPARED}
     )
     SELECT business_id, text, terms FROM chosen, LATERAL (
       SELECT ${textOf('title')} AS text, terms FROM products WHERE id = product_id
       UNION ALL
       SELECT ${textOf('name')}, ${BUSINESS_TERMS} FROM businesses
       WHERE id = chosen.business_id AND product_id IS NULL
     ) texts
     ORDER BY promising DESC, turn, shared DESC, nearness`,
    [
      businesses.slice(0, BUSINESSES_READ).map(({ id }) => id),
      request.category,
      request.words.flatMap(termsFor),
    ],
  );
