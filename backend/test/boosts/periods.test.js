import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { inDays, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { getBalance, boost, topUp } from '@askaround/test/helpers/credits.js';

const api = await startTestApi();
after(api.close);

/** An owner with 50 credits. */
async function sellerOf(...products) {
  const [business] = await loadShops(api, shop('Ember', { products }));
  const owner = await api.signIn(business.ownerEmail);
  await topUp(owner);
  return { ...owner, business };
}

const hoursUntil = (time) => Math.round((Date.parse(time) - Date.now()) / 3_600_000);
const periodsOf = (...items) =>
  api.db.rows('SELECT starts_at, ends_at FROM boosts WHERE product_id = ANY($1) ORDER BY 1', [
    items.map(({ id }) => id),
  ]);

test('a boost costs 10 credits a day and starts at once, whenever the last one ended', async () => {
  const rice = product('Rice', { boostedUntil: inDays(-2) });
  const owner = await sellerOf(rice);
  const order = { kind: 'Boost', productId: rice.id, days: '3', amount: 1 };
  const line = await owner.post('/credits/spend', order);

  assert.deepEqual([line.kind, line.amount, line.refId, line.balance], ['boost', -30, rice.id, 20]);
  assert.equal(hoursUntil(line.boostedUntil), 72);
});

test('acceptance 10: credits from a year-old top-up can still be spent', async () => {
  const rice = product('Rice');
  const owner = await sellerOf(rice);
  await api.db.rows(
    `UPDATE credit_lines SET created_at = now() - interval '13 months' WHERE user_id = $1`,
    [owner.user.id],
  );

  assert.equal(await getBalance(owner), 50);
  assert.equal((await boost(owner, rice.id, 3)).balance, 20);
});

test('too small a balance buys nothing and loses nothing', async () => {
  const rice = product('Rice');
  const owner = await sellerOf(rice);

  const { message } = await assertApiError(boost(owner, rice.id, 7), 'not_enough_credits');
  assert.equal(message, 'Not enough credits');
  assert.equal(await getBalance(owner), 50);
  assert.deepEqual(await periodsOf(rice), []);
});

test('parallel spends never overdraw', async () => {
  const items = Array.from({ length: 9 }, () => product());
  const owner = await sellerOf(...items);
  const outcomes = await Promise.allSettled(items.map(({ id }) => boost(owner, id)));

  const codes = outcomes.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(codes, Array(4).fill('not_enough_credits'));
  assert.equal(await getBalance(owner), 0);
  assert.equal((await periodsOf(...items)).length, 5);
});

test('two boosts bought at once add up', async () => {
  const rice = product('Rice');
  const owner = await sellerOf(rice);
  await Promise.all([boost(owner, rice.id, 1), boost(owner, rice.id, 3)]);

  const [first, second] = await periodsOf(rice);
  assert.deepEqual(second.startsAt, first.endsAt);
  assert.equal(hoursUntil(second.endsAt), 96);
  assert.equal(await getBalance(owner), 10);
});

test('a retried spend counts once', async () => {
  const rice = product('Rice');
  const owner = await sellerOf(rice);
  const attempt = () => boost(owner, rice.id, 1, { 'Idempotency-Key': rice.id });
  const [first, ...retries] = await Promise.all([attempt(), attempt(), attempt()]);

  assert.deepEqual([...retries, await attempt()], [first, first, first]);
  assert.equal(await getBalance(owner), 40);
  assert.equal((await periodsOf(rice)).length, 1);
});

test('a product that buyers cannot see cannot be boosted', async () => {
  const hidden = [{ active: false }, { stock: 0 }, { category: 'cash' }].map((given) =>
    product('Item', given),
  );
  const rice = product('Rice');
  const owner = await sellerOf(rice, ...hidden);
  for (const { id } of hidden) await assertApiError(boost(owner, id), 'hidden_product_boost');

  await owner.delete(`/branches/${owner.business.branches[0].id}`);
  await assertApiError(boost(owner, rice.id), 'hidden_product_boost');
  assert.equal(await getBalance(owner), 50);
});

test('only the owner boosts, and only for 1, 3 or 7 days', async () => {
  const rice = product('Rice');
  const [owner, rival] = [await sellerOf(rice), await sellerOf()];

  await assertApiError(boost(rival, rice.id), 'forbidden');
  await assertApiError(boost(owner, randomUUID()), 'not_found');
  for (const days of [0, -1, 2, 1.5, 1e12, 'week']) {
    const { fields } = await assertApiError(boost(owner, rice.id, days), 'invalid_input');
    assert.equal(fields.days, 'Choose one of: 1, 3, 7.');
  }
  await assertApiError(owner.post('/credits/spend', { kind: 'refund' }), 'invalid_input');
});
