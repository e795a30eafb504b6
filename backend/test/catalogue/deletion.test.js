import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { getBalance, boost, topUp } from '@askaround/test/helpers/credits.js';
import { openMarket } from '@askaround/test/helpers/market.js';
import { openShop, orderFrom } from '@askaround/test/helpers/orders.js';

const api = await startTestApi();
after(api.close);

const deleteBusiness = (seller, headers) =>
  seller.owner.delete(`/businesses/${seller.id}`, undefined, headers);

/** A market with one of everything, whose business has been deleted. */
async function createDeletedMarket() {
  const market = await openMarket(api);
  const { items } = await market.buyer.get('/orders', { role: 'buyer' });
  for (const { id } of items) await market.owner.post(`/orders/${id}/cancel`);
  await deleteBusiness(market.seller);
  return market;
}

test('a deleted business leaves no page and no search result', async () => {
  const { seller, buyer } = await createDeletedMarket();
  for (const path of [
    `/businesses/${seller.id}`,
    `/branches/${seller.branch.id}`,
    `/products/${seller.product.id}`,
  ]) {
    await assertApiError(seller.owner.get(path), 'not_found');
  }
  assert.deepEqual((await buyer.get('/search', { ...ORIGIN, businessId: seller.id })).items, []);
});

test('a buyer keeps a finished order with a deleted business', async () => {
  const { buyer, order } = await createDeletedMarket();
  const { title, total, status } = await buyer.get(`/orders/${order.id}`);
  assert.deepEqual([title, total, status], [order.title, order.total, 'cancelled']);
});

test('the owner’s other business stays', async () => {
  const seller = await openShop(api);
  await seller.owner.post('/businesses', { name: 'Second', categories: ['food'] });
  await deleteBusiness(seller);
  const { items } = await seller.owner.get('/businesses');
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Second'],
  );
});

test('a business with an open order can’t be deleted', async () => {
  const seller = await openShop(api);
  await orderFrom(seller, await api.signIn());
  await assertApiError(deleteBusiness(seller), 'open_orders');
});

test('of a deletion and a concurrent order, exactly one succeeds', async () => {
  for (let round = 0; round < 5; round += 1) {
    const [seller, buyer] = await Promise.all([openShop(api), api.signIn()]);
    const outcomes = await Promise.allSettled([orderFrom(seller, buyer), deleteBusiness(seller)]);
    const codes = outcomes.map(({ reason }) => reason?.code ?? 'ok').join();
    assert.match(codes, /^(ok,open_orders|not_on_sale,ok)$/);
  }
});

test('a retried deletion refunds the unused whole days of a boost once', async () => {
  const seller = await openShop(api);
  await topUp(seller.owner);
  await boost(seller.owner, seller.product.id, 3);
  const headers = { 'Idempotency-Key': 'delete-business' };
  const replies = [await deleteBusiness(seller, headers), await deleteBusiness(seller, headers)];
  assert.deepEqual(
    replies.map(({ refunded }) => refunded),
    [20, 20],
  );
  assert.equal(await getBalance(seller.owner), 40);
});
