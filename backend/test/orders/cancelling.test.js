import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { askFor, offerOn, openShop, orderFrom, stockOf } from '@askaround/test/helpers/orders.js';
import fc from 'fast-check';
import {
  cancelOrder,
  createOrderInTransit,
  createParties,
  fetchOrder,
  listNotificationKinds,
} from './fixtures.js';

const api = await startTestApi();
after(api.close);
const parties = await createParties(api);
const { seller, owner, buyer, courier } = parties;

const backdateHandoffs = (order, interval) =>
  api.db.rows(
    'UPDATE handoffs SET confirmed_at = confirmed_at - $2::interval WHERE order_id = $1',
    [order.id, interval],
  );

const setStock = (shop, stock) => shop.owner.patch(`/products/${shop.product.id}`, { stock });

/** An order for 3, placed before the owner set the product's stock to 0. */
async function orderBeforeStockIsZeroed(initialStock = 10) {
  const shop = await openShop(api, { stock: initialStock });
  const order = await orderFrom(shop, buyer, { quantity: 3 });
  await setStock(shop, 0);
  return { shop, order };
}

for (const [role, otherRole] of [
  ['buyer', 'owner'],
  ['owner', 'buyer'],
]) {
  test(`an order records that the ${role} cancelled it, and when`, async () => {
    const order = await cancelOrder(parties[role], await orderFrom(seller, buyer));
    assert.equal(order.cancelledBy, role);
    assert.ok(new Date(order.cancelledAt) >= new Date(order.createdAt));
  });

  test(`a cancellation by the ${role} notifies only the ${otherRole}`, async () => {
    const order = await cancelOrder(parties[role], await orderFrom(seller, buyer));
    const isNotified = async (client) =>
      (await listNotificationKinds(client, order)).includes('order_cancelled');
    assert.equal(await isNotified(parties[otherRole]), true);
    assert.equal(await isNotified(parties[role]), false);
  });
}

test('the courier who holds an order is notified of its cancellation', async () => {
  const order = await cancelOrder(owner, await createOrderInTransit(parties));
  assert.equal((await listNotificationKinds(courier, order))[0], 'order_cancelled');
});

test('the buyer cannot cancel within 24 hours of a handoff', async () => {
  const order = await createOrderInTransit(parties);
  await backdateHandoffs(order, '23:55');
  const { message } = await assertApiError(cancelOrder(buyer, order), 'order_in_transit');
  assert.match(message, /24 hours/);
});

test('the buyer of an abandoned order can cancel it and delete their account', async () => {
  const abandonedBuyer = await api.signIn();
  const order = await createOrderInTransit({ ...parties, buyer: abandonedBuyer });
  await backdateHandoffs(order, '24:00');
  assert.equal((await cancelOrder(abandonedBuyer, order)).status, 'cancelled');
  await abandonedBuyer.delete('/me');
  assert.equal((await fetchOrder(owner, order)).buyer, null);
});

test('a request can be reopened after the seller cancels its order', async () => {
  const request = await askFor(buyer);
  const offer = await offerOn(request, seller);
  await cancelOrder(owner, await buyer.post(`/offers/${offer.id}/accept`));
  assert.equal((await buyer.post(`/requests/${request.id}/reopen`)).status, 'open');
});

test('an open order reports that its product is out of stock', async () => {
  const { shop, order } = await orderBeforeStockIsZeroed();
  assert.equal(order.isOutOfStock, false);
  assert.equal((await fetchOrder(shop.owner, order)).isOutOfStock, true);
});

for (const [restock, expectedStock] of [
  [undefined, 0],
  [false, 0],
  [true, 3],
]) {
  test(`stock set to 0 becomes ${expectedStock} when the owner cancels with restock: ${restock}`, async () => {
    const { shop, order } = await orderBeforeStockIsZeroed();
    await cancelOrder(shop.owner, order, { restock });
    assert.equal(await stockOf(api, shop), expectedStock);
  });
}

test('a buyer cannot restock a product that the owner set to 0', async () => {
  const { shop, order } = await orderBeforeStockIsZeroed();
  await cancelOrder(buyer, order, { restock: true });
  assert.equal(await stockOf(api, shop), 0);
});

test('stock stays 0 if the owner set it so after an order took the last unit', async () => {
  const { shop, order } = await orderBeforeStockIsZeroed(3);
  await cancelOrder(buyer, order);
  assert.equal(await stockOf(api, shop), 0);
});

test('orders that deplete the stock return all of it, in any order of cancellation', async () => {
  const shop = await openShop(api);
  const quantities = [1, 2, 3];
  const permutation = fc.shuffledSubarray(quantities, { minLength: quantities.length });
  const property = fc.asyncProperty(permutation, permutation, async (placed, cancelled) => {
    await setStock(shop, 6);
    const ordersByQuantity = {};
    for (const quantity of placed)
      ordersByQuantity[quantity] = await orderFrom(shop, buyer, { quantity });
    for (const quantity of cancelled) await cancelOrder(buyer, ordersByQuantity[quantity]);
    assert.equal(await stockOf(api, shop), 6);
  });
  await fc.assert(property, { seed: 5, numRuns: 8 });
});
