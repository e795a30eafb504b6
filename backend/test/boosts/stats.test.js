import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { boost, topUp } from '@askaround/test/helpers/credits.js';
import { openShop } from '@askaround/test/helpers/orders.js';

const api = await startTestApi();
after(api.close);

const getStats = ({ owner, product }) => owner.get(`/products/${product.id}/stats`);

/** Noon UTC, `daysAgo` days before today. */
const getNoon = (daysAgo) => new Date(new Date().setUTCHours(12, 0, 0, 0) - daysAgo * 86_400_000);

/**
 * The stats of a product with a history. `unboosted` maps days ago to impressions, and each of
 * `boosts` runs from noon `from` days ago until noon `to` days ago.
 */
async function getStatsWithHistory({ trackedDays = 60, unboosted = {}, boosts }) {
  const seller = await openShop(api);
  const productId = seller.product.id;
  const insertCounts = (daysAgo, impressions, boostId) =>
    api.db.rows('INSERT INTO product_stats VALUES ($1, $2, $3, $4, 0, 0)', [
      productId,
      getNoon(daysAgo).toISOString(),
      boostId,
      impressions,
    ]);

  await api.db.rows(`UPDATE branches SET time_zone = 'UTC' WHERE id = $1`, [seller.branch.id]);
  await api.db.rows('UPDATE products SET tracked_since = $2 WHERE id = $1', [
    productId,
    getNoon(trackedDays),
  ]);
  for (const [daysAgo, impressions] of Object.entries(unboosted))
    await insertCounts(daysAgo, impressions);
  for (const { from, to, impressions = 0 } of boosts) {
    const { id } = await api.db.row(
      `INSERT INTO boosts (product_id, starts_at, ends_at, credits_per_day)
       VALUES ($1, $2, $3, 10) RETURNING id`,
      [productId, getNoon(from), getNoon(to)],
    );
    await insertCounts(from, impressions, id);
  }
  return getStats(seller);
}

const summarizeComparison = ({ comparison: { baselineDays, before, during } }) => ({
  baselineDays,
  before: before.impressions,
  during: during.impressions,
});

test('a new product has 28 empty days and no boosts', async () => {
  const { days, boosts } = await getStats(await openShop(api));
  const emptyDay = { impressions: 0, opens: 0, orders: 0, boosted: false };
  assert.deepEqual(
    days.map(({ date, ...counts }) => counts),
    Array(28).fill(emptyDay),
  );
  assert.deepEqual(boosts, []);
});

test('every day that a boost touches is marked', async () => {
  const { days } = await getStatsWithHistory({ boosts: [{ from: 3, to: 2 }] });
  assert.deepEqual(
    days.slice(-5).map(({ boosted }) => boosted),
    [false, true, true, false, false],
  );
});

test('a boost that has not started yet has no results', async () => {
  const seller = await openShop(api);
  await topUp(seller.owner);
  await boost(seller.owner, seller.product.id, 3);
  await boost(seller.owner, seller.product.id, 1);

  const { boosts } = await getStats(seller);
  assert.deepEqual(
    boosts.map(({ credits, running }) => [credits, running]),
    [[30, true]],
  );
});

test('a boost’s daily average is compared with the seven days before it', async () => {
  const { boosts } = await getStatsWithHistory({
    unboosted: { 13: 500, 12: 14, 6: 7, 5: 500, 1: 500 },
    boosts: [{ from: 5, to: 2, impressions: 90 }],
  });
  assert.deepEqual(boosts.map(summarizeComparison), [{ baselineDays: 7, before: 3, during: 30 }]);
});

test('an extension is compared with the days before the boost that it extends', async () => {
  const { boosts } = await getStatsWithHistory({
    unboosted: { 13: 14 },
    boosts: [
      { from: 6, to: 3, impressions: 90 },
      { from: 3, to: 2, impressions: 25 },
    ],
  });
  assert.deepEqual(summarizeComparison(boosts[0]), { baselineDays: 7, before: 2, during: 25 });
});

test('days before counting began do not lower the baseline', async () => {
  const { boosts } = await getStatsWithHistory({
    trackedDays: 9,
    unboosted: { 7: 30 },
    boosts: [{ from: 5, to: 2, impressions: 90 }],
  });
  assert.deepEqual(boosts.map(summarizeComparison), [{ baselineDays: 3, before: 10, during: 30 }]);
});

test('a boost that ended before counting began is left out', async () => {
  const { boosts } = await getStatsWithHistory({ trackedDays: 1, boosts: [{ from: 5, to: 2 }] });
  assert.deepEqual(boosts, []);
});

test('fewer than three earlier days give no comparison', async () => {
  const { boosts } = await getStatsWithHistory({
    trackedDays: 8,
    boosts: [{ from: 5, to: 2, impressions: 90 }],
  });
  assert.equal(boosts[0].comparison, null);
});

test('fewer than 20 impressions give no comparison', async () => {
  const { boosts } = await getStatsWithHistory({
    unboosted: { 6: 4 },
    boosts: [{ from: 5, to: 2, impressions: 15 }],
  });
  assert.equal(boosts[0].comparison, null);
});
