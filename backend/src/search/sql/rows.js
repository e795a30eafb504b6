// The rows that one `seller` brings to a search. Its branches inside the horizon are in
// `seller.slots` and `seller.metres`, nearest first, and a row is shown from the `nth` of them.
// An item's `listing` is where it is stored, which saves its details a second look in the index.
import { ANY_PRICE, ITEM_PASSES, MATCHES, sellerPasses } from './conditions.js';

export const OWN_LISTINGS = `listings
  WHERE listings.business_id = seller.id AND seq BETWEEN seller.first_seq AND seller.last_seq`;

// A set in the select list is made one value at a time, so this stops at the first branch found.
const FARTHER_BRANCH = `CASE WHEN few_slots IS NULL
  THEN (SELECT nth FROM (SELECT generate_series(2, cardinality(seller.slots)) AS nth) AS branch
        WHERE is_sold_at(listings.sold_at, seller.slots[nth]) LIMIT 1)
  ELSE (SELECT array_position(seller.slots, unnest(few_slots)) ORDER BY 1 LIMIT 1) END`;

function items({ boosted, folds, isBoosted }) {
  const passing = `${OWN_LISTINGS} AND ${ITEM_PASSES} AND ${boosted ? '' : 'NOT'} ${isBoosted}`;
  // The second half is read only if the nearest branch doesn't sell enough.
  return `
    SELECT product_id AS id, listing, seq, nth, ${boosted} AS boosted,
      ${boosted ? 'false' : 'row_number() OVER (ROWS CURRENT ROW) = ask.perSeller'} AS ends_fold
    FROM (
      (SELECT product_id, ctid AS listing, seq, 1 AS nth
       FROM ${passing} AND is_sold_at(sold_at, seller.slots[1]) ORDER BY seq)
      UNION ALL
      (SELECT * FROM (
         SELECT product_id, ctid, seq, ${FARTHER_BRANCH} AS nth
         FROM ${passing} AND cardinality(seller.slots) > 1
           AND NOT is_sold_at(sold_at, seller.slots[1])
         ORDER BY nth, seq OFFSET 0
       ) AS farther WHERE nth IS NOT NULL)
      ${folds ? 'OFFSET ask.skipPerSeller LIMIT ask.perSeller' : ''}
    ) AS kept`;
}

const nearestWithBoost = (isBoosted) => `(
  SELECT nth FROM (SELECT unnest(array_positions(seller.metres, seller.metres[1])) AS nth) AS tied
  WHERE EXISTS (
    SELECT FROM ${OWN_LISTINGS} AND ${ITEM_PASSES} AND ${isBoosted}
      AND is_sold_at(sold_at, seller.slots[nth]) OFFSET 0)
  LIMIT 1)`;

// A walk meets only sellers of the right category.
const businesses = ({ boosted, isBoosted, isWalked }) => `
  SELECT seller.id, NULL::tid AS listing, 0 AS seq, coalesce(nth, 1) AS nth, ${boosted} AS boosted,
    false AS ends_fold
  FROM (SELECT ${nearestWithBoost(isBoosted)} AS nth OFFSET 0) AS with_boost
  WHERE nth IS ${boosted ? 'NOT NULL' : 'NULL'}
    AND (${isWalked} AND ask.verified IS NOT TRUE OR ${sellerPasses('seller.id')})
    AND (ask.wordQuery IS NULL AND ${ANY_PRICE}
      OR EXISTS (SELECT FROM ${OWN_LISTINGS} AND ${MATCHES.businesses} OFFSET 0))`;

export const ROWS = { items, businesses };
