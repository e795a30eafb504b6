import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { boost, sendEvents, topUp } from '@askaround/test/helpers/credits.js';
import { openShop, orderFrom } from '@askaround/test/helpers/orders.js';
import fc from 'fast-check';
import { deleteExpiredStats } from '../../src/boosts/cleanup.js';

const api = await startTestApi();
after(api.close);
const buyers = await Promise.all([api.signIn(), api.signIn(), api.signIn()]);
const [ada, bola] = buyers;

const getStats = ({ owner, product }) => owner.get(`/products/${product.id}/stats`);
const toCounts = ({ impressions, opens, orders }) => [impressions, opens, orders];
const getTodaysCounts = async (seller) => toCounts((await getStats(seller)).days.at(-1));

test('a person counts once a day for each kind of event', async () => {
  const seller = await openShop(api);
  await sendEvents(ada, seller.product.id, 'impression', 'impression', 'open');
  await sendEvents(ada, seller.product.id, 'impression', 'open');
  await sendEvents(bola, seller.product.id, 'impression');
  assert.deepEqual(await getTodaysCounts(seller), [2, 1, 0]);
});

test('a person counts again on the next day', async () => {
  const seller = await openShop(api);
  await sendEvents(ada, seller.product.id, 'impression');
  await api.db.rows(`UPDATE counted_product_events SET expires_at = expires_at - interval '1 day'`);
  await api.db.rows('UPDATE product_stats SET date = date - 1');
  await sendEvents(ada, seller.product.id, 'impression');

  const { days } = await getStats(seller);
  assert.deepEqual(
    days.slice(-3).map(({ impressions }) => impressions),
    [0, 1, 1],
  );
});

test('the owner never counts', async () => {
  const seller = await openShop(api);
  await sendEvents(seller.owner, seller.product.id, 'impression', 'open');
  assert.deepEqual(await getTodaysCounts(seller), [0, 0, 0]);
});

test('orders count people, not orders', async () => {
  const seller = await openShop(api);
  for (const buyer of [ada, ada, bola]) await orderFrom(seller, buyer);
  assert.deepEqual(await getTodaysCounts(seller), [0, 0, 2]);
});

test('a client cannot claim an order', async () => {
  await assertApiError(sendEvents(ada, randomUUID(), 'order'), 'invalid_input');
});

test('a deleted product does not fail the rest of its batch', async () => {
  const seller = await openShop(api);
  const events = [randomUUID(), seller.product.id].map((productId) => ({
    productId,
    kind: 'open',
  }));
  await ada.post('/product-events', { events });
  assert.deepEqual(await getTodaysCounts(seller), [0, 1, 0]);
});

test('an oversized batch is refused with its limit', async () => {
  const call = sendEvents(ada, randomUUID(), ...Array(201).fill('open'));
  assert.match((await assertApiError(call, 'invalid_input')).message, /200/);
});

test('a boost’s totals leave out what happened earlier on its first day', async () => {
  const seller = await openShop(api);
  await sendEvents(ada, seller.product.id, 'impression');
  await topUp(seller.owner);
  await boost(seller.owner, seller.product.id);
  await sendEvents(bola, seller.product.id, 'impression', 'open');

  const { days, boosts } = await getStats(seller);
  assert.deepEqual([days.at(-1), ...boosts].map(toCounts), [
    [2, 1, 0],
    [1, 1, 0],
  ]);
});

test('an event is counted on the business’s local day', async () => {
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const seller = await openShop(api);
    await api.db.rows('UPDATE branches SET time_zone = $2 WHERE id = $1', [
      seller.branch.id,
      timeZone,
    ]);
    await sendEvents(ada, seller.product.id, 'impression');

    const { date, impressions } = (await getStats(seller)).days.at(-1);
    assert.deepEqual([date, impressions], [new Date().toLocaleDateString('sv', { timeZone }), 1]);
  }
});

test('who saw what is deleted once its day is over, and the counts stay', async () => {
  const seller = await openShop(api);
  const countDigests = async () =>
    (await api.db.row('SELECT count(*) FROM counted_product_events')).count;
  await api.db.rows('DELETE FROM counted_product_events');
  await sendEvents(ada, seller.product.id, 'impression');
  await deleteExpiredStats(api);
  assert.equal(await countDigests(), 1);

  await api.db.rows(`UPDATE counted_product_events SET expires_at = expires_at - interval '1 day'`);
  await deleteExpiredStats(api);
  assert.equal(await countDigests(), 0);
  assert.deepEqual(await getTodaysCounts(seller), [1, 0, 0]);
});

test('concurrent batches in any order count exactly the distinct people', async () => {
  const event = fc.record({ productIndex: fc.nat(3), kind: fc.constantFrom('impression', 'open') });
  const batch = fc.record({ buyerIndex: fc.nat(2), events: fc.array(event, { maxLength: 8 }) });

  const property = fc.asyncProperty(fc.array(batch, { minLength: 2 }), async (batches) => {
    const [{ ownerEmail, products }] = await loadShops(
      api,
      shop('Ember', { products: [...'ABCD'] }),
    );
    const toEvent = ({ productIndex, kind }) => ({ productId: products[productIndex].id, kind });
    await Promise.all(
      batches.map(({ buyerIndex, events }) =>
        buyers[buyerIndex].post('/product-events', { events: events.map(toEvent) }),
      ),
    );

    const expected = products.map(() => ({ impression: new Set(), open: new Set() }));
    for (const { buyerIndex, events } of batches) {
      for (const { productIndex, kind } of events) expected[productIndex][kind].add(buyerIndex);
    }
    const owner = await api.signIn(ownerEmail);
    assert.deepEqual(
      await Promise.all(products.map((product) => getTodaysCounts({ owner, product }))),
      expected.map(({ impression, open }) => [impression.size, open.size, 0]),
    );
  });
  await fc.assert(property, { seed: 15, numRuns: 20 });
});
