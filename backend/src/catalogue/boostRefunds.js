import { refundCredits } from '../credits/ledger.js';

/**
 * Refunds to the caller the unused whole days of a business's boosts, or with `productId` of one
 * product's. Returns the total. The caller holds the products' locks, and deletes them next.
 */
export async function refundUnusedBoosts(ctx, { businessId, productId }) {
  const refunds = await ctx.db.rows(
    `SELECT product_id, sum(
       credits_per_day * floor(extract(epoch FROM ends_at - greatest(starts_at, now())) / 86400)
     )::integer AS credits
     FROM boosts JOIN products ON products.id = product_id
     WHERE products.business_id = $1 AND ($2::uuid IS NULL OR product_id = $2) AND ends_at > now()
     GROUP BY product_id`,
    [businessId, productId],
  );
  let total = 0;
  for (const refund of refunds.filter(({ credits }) => credits > 0)) {
    await refundCredits(ctx, ctx.user.id, refund.credits, refund.productId);
    total += refund.credits;
  }
  return total;
}
