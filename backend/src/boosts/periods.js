import { BOOST_CREDITS_PER_DAY, boostCost } from '@askaround/common/credits';
import { lockBusinessOf } from '../catalogue/owners.js';
import { readProduct } from '../catalogue/productViews.js';
import { ApiError } from '../core/apiError.js';
import { spendCredits } from '../credits/ledger.js';

/** Charges the owner for a boost that starts now, or when the product's last one ends. */
export async function buyBoost(ctx, { productId, days }) {
  const { db } = ctx;
  await lockBusinessOf(ctx, 'products', productId);
  // An order locks only the product, and could take the last of its stock.
  await db.rows('SELECT FROM products WHERE id = $1 FOR NO KEY UPDATE', [productId]);
  const product = await readProduct(ctx, productId);
  if (!product.available) throw new ApiError('hidden_product_boost');

  const line = await spendCredits(ctx, 'boost', boostCost(days), productId, {
    title: product.title,
    businessName: product.business.name,
  });
  // In hours, because a day by the calendar can have 23 or 25.
  const { endsAt } = await db.row(
    `INSERT INTO boosts (product_id, starts_at, ends_at, credits_per_day)
     SELECT $1, starts_at, starts_at + make_interval(hours => 24 * $2), $3
     FROM (
       SELECT greatest(clock_timestamp(), max(ends_at)) AS starts_at
       FROM boosts WHERE product_id = $1
     ) AS next_period
     RETURNING ends_at`,
    [productId, days, BOOST_CREDITS_PER_DAY],
  );
  return { ...line, boostedUntil: endsAt };
}
