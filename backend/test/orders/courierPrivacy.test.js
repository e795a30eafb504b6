import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { askFor, handOver, offerOn, routeThrough } from '@askaround/test/helpers/orders.js';
import { cancelOrder, createParties, fetchOrder, takeBackOrder } from './fixtures.js';

const api = await startTestApi();
after(api.close);

const ADDRESS = '4 Palm Close';

/** An order with `ADDRESS` in its request and its note, held by the first of two couriers. */
async function startDelivery() {
  const parties = await createParties(api);
  const { seller, owner, buyer, courier, secondCourier } = parties;
  const offer = await offerOn(await askFor(buyer, { text: `Lunch to ${ADDRESS}` }), seller);
  const order = await buyer.post(`/offers/${offer.id}/accept`, { note: ADDRESS });
  await routeThrough(seller, order, courier, secondCourier);
  await handOver(order, owner, courier);
  return { ...parties, order };
}

async function canReadAddress(courier, order) {
  const responses = [
    await fetchOrder(courier, order),
    await courier.get('/orders', { role: 'courier' }),
    await courier.get('/notifications'),
  ];
  return JSON.stringify(responses).includes(ADDRESS);
}

test('couriers read the address while they hold the order or are yet to receive it', async () => {
  const { order, courier, secondCourier } = await startDelivery();
  assert.equal(await canReadAddress(courier, order), true);
  assert.equal(await canReadAddress(secondCourier, order), true);
});

const ENDINGS = {
  'handed on': ({ order, courier, secondCourier }) => handOver(order, courier, secondCourier),
  cancelled: ({ order, owner }) => cancelOrder(owner, order),
  'taken back': ({ order, owner }) => takeBackOrder(owner, order),
};

for (const [name, endDelivery] of Object.entries(ENDINGS)) {
  test(`a courier cannot read the address once the order is ${name}`, async () => {
    const delivery = await startDelivery();
    await endDelivery(delivery);
    assert.equal(await canReadAddress(delivery.courier, delivery.order), false);
  });
}

test('a removed courier cannot follow an order that they handed on', async () => {
  const { order, owner, courier, secondCourier } = await startDelivery();
  await handOver(order, courier, secondCourier);
  await owner.delete(courier.memberPath);
  await assertApiError(fetchOrder(courier, order), 'not_found');
  assert.deepEqual((await courier.get('/orders', { role: 'courier' })).items, []);
});

test('an order can be rerouted after an earlier courier has deleted their account', async () => {
  const { order, seller, buyer, courier, secondCourier } = await startDelivery();
  await handOver(order, courier, secondCourier);
  await courier.delete('/me');
  await routeThrough(seller, order, secondCourier);
  assert.equal((await handOver(order, secondCourier, buyer)).status, 'delivered');
});
