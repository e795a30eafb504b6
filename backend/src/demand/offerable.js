import { requireOwner } from '../catalogue/owners.js';
import { containsWords } from '../catalogue/sql.js';
import { IS_VISIBLE } from '../catalogue/visibility.js';
import { readCursor, toSeqPage } from '../core/paging.js';

// The products that business $1 can link to an offer in category $2.
const OFFERABLE = `
  SELECT products.id, seq, category, title, price, currency, photos[1] AS photo
  FROM products JOIN businesses ON businesses.id = business_id
  WHERE business_id = $1 AND category = $2 AND ${IS_VISIBLE}`;

/** The lock delays a concurrent sell-out until a new offer is visible to its trigger. */
export const findOfferableProduct = (db, { businessId, category, productId }) =>
  db.row(`${OFFERABLE} AND products.id = $3 FOR SHARE OF products`, [
    businessId,
    category,
    productId,
  ]);

export async function listOfferableProducts(ctx, { businessId, category, q, limit, cursor }) {
  await requireOwner(ctx, businessId);
  const rows = await ctx.db.rows(
    `${OFFERABLE} AND ${containsWords('title', '$3')} AND ($4::bigint IS NULL OR seq < $4)
     ORDER BY seq DESC LIMIT $5`,
    [businessId, category, q, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit);
}
