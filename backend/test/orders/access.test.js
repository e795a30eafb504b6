import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import {
  askFor,
  handOver,
  hire,
  offerOn,
  openShop,
  orderFrom,
  routeThrough,
  scan,
  showCode,
} from '@askaround/test/helpers/orders.js';

const api = await startTestApi();
after(api.close);

async function meet() {
  const [seller, buyer] = [await openShop(api), await api.signIn()];
  return { seller, owner: seller.owner, buyer, courier: await hire(seller, await api.signIn()) };
}

const listed = async (person, query) =>
  (await person.get('/orders', query)).items.map(({ id }) => id);

test('buyer, owner and courier each list their own orders, newest first and by status', async () => {
  const { seller, owner, buyer, courier } = await meet();
  const place = () => orderFrom(seller, buyer);
  const orders = [
    await place(),
    await handOver(await routeThrough(seller, await place(), courier), owner, courier),
    await handOver(await place(), owner, buyer),
    await buyer.post(`/orders/${(await place()).id}/cancel`),
  ];
  for (const { id, status } of orders) {
    assert.deepEqual(await listed(buyer, { status }), [id]);
    assert.deepEqual(await listed(owner, { businessId: seller.id, status }), [id]);
  }
  assert.deepEqual(await listed(courier, { role: 'courier' }), [orders[1].id]);
  assert.deepEqual(await listed(courier, { role: 'courier', status: 'placed' }), []);
  assert.deepEqual(await listed(owner, { role: 'courier' }), []);
  assert.deepEqual(await listed(owner), []);

  const first = await buyer.get('/orders', { limit: 3 });
  const second = await buyer.get('/orders', { limit: 3, cursor: first.nextCursor });
  assert.deepEqual(
    [...first.items, ...second.items].map((order) => order.status),
    ['cancelled', 'delivered', 'in_transit', 'placed'],
  );
  assert.equal(second.nextCursor, null);
});

test('nobody outside an order can read or move it, not even the business’s other couriers', async () => {
  const { seller, owner, buyer, courier } = await meet();
  const offer = await offerOn(await askFor(buyer), seller);
  const order = await buyer.post(`/offers/${offer.id}/accept`);
  const code = await showCode(order, owner);

  for (const outsider of [courier, (await openShop(api)).owner]) {
    await assertApiError(outsider.get(`/orders/${order.id}`), 'not_found');
    await assertApiError(outsider.get(`/offers/${offer.id}/order`), 'not_found');
    await assertApiError(outsider.get('/orders', { businessId: seller.id }), 'forbidden');
    await assertApiError(outsider.post(`/orders/${order.id}/cancel`), 'not_found');
    await assertApiError(routeThrough({ owner: outsider }, order, courier), 'not_found');
    await assertApiError(showCode(order, outsider), 'not_found');
    await assertApiError(scan(order, outsider, code), 'wrong_handoff_code');
    for (const role of ['buyer', 'owner', 'courier']) {
      assert.deepEqual(await listed(outsider, { role }), []);
    }
  }
  await assertApiError(api.stranger.get(`/orders/${order.id}`), 'signed_out');
  assert.deepEqual(await buyer.get(`/orders/${order.id}`), order);
});

test('a business gets the address that the buyer typed, but not their position, email or phone', async () => {
  const { seller, owner, buyer, courier } = await meet();
  await buyer.patch('/me', { phone: '+2348012345678' });
  const offer = await offerOn(await askFor(buyer, { lat: 6.617, lng: 3.347 }), seller);
  const order = await buyer.post(`/offers/${offer.id}/accept`, { note: '4 Palm Close' });

  const replies = [
    await routeThrough(seller, order, courier),
    await handOver(order, owner, courier),
    await owner.get(`/orders/${order.id}`),
    await owner.get('/orders', { businessId: seller.id }),
    await courier.get('/orders', { role: 'courier' }),
    await owner.post(`/orders/${order.id}/cancel`),
  ];
  for (const reply of replies.map((each) => JSON.stringify(each))) {
    assert.match(reply, /4 Palm Close/);
    assert.doesNotMatch(reply, /\b6\.617|\b3\.347|@|2348012345678|token/);
  }
  assert.equal((await courier.get(`/orders/${order.id}`)).note, '');
});
