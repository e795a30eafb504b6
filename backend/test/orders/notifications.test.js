import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import {
  askFor,
  offerOn,
  openShop,
  orderFrom,
  routeThrough,
} from '@askaround/test/helpers/orders.js';
import { createParties, listNotificationKinds } from './fixtures.js';

const api = await startTestApi();
after(api.close);
const { seller, owner, buyer, courier } = await createParties(api);

test('a new order is counted under the owner’s business', async () => {
  const shop = await openShop(api);
  await orderFrom(shop, buyer);
  const { businesses } = await shop.owner.get('/notifications/unread');
  assert.deepEqual(businesses, { [shop.id]: 1 });
});

test('an accepted offer notifies the owner once', async () => {
  const offer = await offerOn(await askFor(buyer), seller);
  const order = await buyer.post(`/offers/${offer.id}/accept`);
  assert.deepEqual(await listNotificationKinds(owner, order), ['offer_accepted']);
});

test('only the order that takes the last stock says so', async () => {
  const shop = await openShop(api, { stock: 5 });
  await orderFrom(shop, buyer, { quantity: 4 });
  assert.deepEqual(await listNotificationKinds(shop.owner, shop.product), []);
  await orderFrom(shop, buyer);
  assert.deepEqual(await listNotificationKinds(shop.owner, shop.product), ['last_stock_taken']);
});

test('a courier has a notification for as long as they are assigned', async () => {
  const order = await routeThrough(seller, await orderFrom(seller, buyer), courier);
  assert.deepEqual(await listNotificationKinds(courier, order), ['order_assigned']);
  await routeThrough(seller, order);
  assert.deepEqual(await listNotificationKinds(courier, order), []);
});
