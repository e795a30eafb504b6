import { PREVIEW_RADIUS_M } from '@askaround/common/credits';
import { BAND_M } from '@askaround/common/distance';
import { ITEMS_PER_SELLER } from '@askaround/common/searchConstants';
import { IS_VISIBLE, TAKES_ORDERS_FOR_PRODUCT } from '../catalogue/visibility.js';
import { rankItems } from '../search/index.js';

// The product is in each buyer's first band, so nothing beyond that band can precede it.
const RIVAL_RADIUS_M = PREVIEW_RADIUS_M + BAND_M;
const MAX_RIVAL_ITEMS = 2000;
const MAX_BRANCHES_PER_SELLER = 100;

// Folding shows at most $7 unboosted items of a seller, so no branch needs more than that.
const LIST_BRANCHES = `
  WITH boosted AS MATERIALIZED (
    SELECT business_id, array_agg(id) AS ids FROM products WHERE id = ANY ($5) GROUP BY business_id
  )
  SELECT branches.business_id, branches.slot, branches.lat, branches.lng,
         EXISTS (
           SELECT FROM products
           WHERE id = $6 AND business_id = businesses.id AND ${TAKES_ORDERS_FOR_PRODUCT}
         ) AS sells_product,
         to_json(ARRAY(
           SELECT seq FROM products
           WHERE id = ANY (boosted.ids) AND id <> $6 AND ${TAKES_ORDERS_FOR_PRODUCT}
         )) AS boosted_seqs,
         to_json(ARRAY(
           SELECT seq FROM products
           WHERE business_id = businesses.id AND category = $8
             AND id <> ALL (array_append(boosted.ids, $6))
             AND ${IS_VISIBLE} AND ${TAKES_ORDERS_FOR_PRODUCT}
           ORDER BY seq LIMIT $7
         )) AS unboosted_seqs
  FROM businesses
  CROSS JOIN LATERAL (
    SELECT * FROM branches
    WHERE business_id = businesses.id AND metres_between(point, point_at($1, $2)) <= $3
    ORDER BY metres_between(point, point_at($1, $2)), slot LIMIT ${MAX_BRANCHES_PER_SELLER}
  ) AS branches
  LEFT JOIN boosted ON boosted.business_id = businesses.id
  WHERE businesses.id = ANY ($4)`;

/**
 * The branches whose items can precede `product` for a buyer near `centre`, and those that sell it:
 * `{businessId, slot, lat, lng, sellsProduct, boostedSeqs, unboostedSeqs}`. The two lists identify
 * a branch's other items in the product's category.
 */
export async function listCompetingBranches(db, { lat, lng }, { id, businessId, category }) {
  const items = await rankItems(db, {
    lat,
    lng,
    category,
    radiusKm: RIVAL_RADIUS_M / 1000,
    perSeller: 1,
    limit: MAX_RIVAL_ITEMS,
  });
  const businessIds = [businessId, ...items.map((item) => item.businessId)];
  const boostedIds = items.filter((item) => item.boosted).map((item) => item.productId);
  return db.rows(LIST_BRANCHES, [
    ...[lat, lng, RIVAL_RADIUS_M, businessIds],
    ...[boostedIds, id, ITEMS_PER_SELLER, category],
  ]);
}
