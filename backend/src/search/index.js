// The interface of the search. Other domains import nothing else from it but words/index.js.
import { findRows } from './ranking.js';
import { createSearch } from './search.js';

export { firstPageSchema, rowPositionSchema } from './cursor.js';
export { readResultRows } from './details.js';
export { compareRows } from './order.js';
export { routes } from './routes.js';
export { findSellersInRange } from './sellersInRange.js';
export { createSearch, findRows };

/** The first `limit` items of a search without words, in result order and without details. */
export async function rankItems(db, { limit, ...query }) {
  const { rows } = await findRows(db, await createSearch(db, query), { limit });
  return rows;
}

// Ended boosts change no result, but would stay in the partial indexes of boosted rows. Each
// product has a transaction of its own, so that no seller waits for the others.
async function clearExpiredBoosts({ db }) {
  const products = await db.rows(
    'SELECT id, business_id FROM products WHERE upper(boost_periods) <= boosts_kept_since()',
  );
  for (const { id, businessId } of products) {
    await db.transaction(async (transaction) => {
      // Edits lock the business before its product, so the opposite order could deadlock.
      await transaction.rows('SELECT FROM businesses WHERE id = $1 FOR NO KEY UPDATE', [
        businessId,
      ]);
      await transaction.rows('SELECT refresh_boost_columns($1)', [id]);
    });
  }
}

export const tasks = { cleanup_search: clearExpiredBoosts };

export const schedule = ['17 * * * * cleanup_search'];
