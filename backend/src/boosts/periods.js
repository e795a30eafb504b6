import { BOOST_CREDITS_PER_DAY, boostCost } from '@askaround/common/credits';
import { requireOwner } from '../catalogue/owners.js';
import { HIDDEN_BECAUSE } from '../catalogue/visibility.js';
import { refusal } from '../core/refusal.js';
import { spendCredits } from '../credits/ledger.js';

/** Charges the owner for a boost that starts now, or when the product's last one ends. */
export async function buyBoost(ctx, { productId, days }) {
  const { db } = ctx;
  const product = await db.row(
    `SELECT business_id, ${HIDDEN_BECAUSE} AS hidden_because
     FROM products JOIN businesses ON businesses.id = business_id
     WHERE products.id = $1 FOR NO KEY UPDATE OF products`,
    [productId],
  );
  if (!product) throw refusal('not_found');
  await requireOwner(ctx, product.businessId);
  if (product.hiddenBecause) throw refusal('hidden_product_boost');

  const line = await spendCredits(ctx, 'boost', boostCost(days), productId);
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
