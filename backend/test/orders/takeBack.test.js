import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import {
  handOver,
  orderFrom,
  routeThrough,
  scan,
  showCode,
} from '@askaround/test/helpers/orders.js';
import fc from 'fast-check';
import {
  createOrderInTransit,
  createParties,
  fetchOrder,
  listNotificationKinds,
  takeBackOrder,
} from './fixtures.js';

const api = await startTestApi();
after(api.close);
const parties = await createParties(api);
const { seller, owner, buyer, courier, secondCourier } = parties;

const createTakenBackOrder = async () => takeBackOrder(owner, await createOrderInTransit(parties));

test('the owner delivers an order that was taken back', async () => {
  const order = await createTakenBackOrder();
  assert.equal(order.status, 'placed');
  assert.equal((await handOver(order, owner, buyer)).status, 'delivered');
});

test('the owner reassigns an order that was taken back', async () => {
  const order = await routeThrough(seller, await createTakenBackOrder(), secondCourier);
  await handOver(order, owner, secondCourier);
  assert.equal((await handOver(order, secondCourier, buyer)).status, 'delivered');
});

test('taking an order back voids the courier’s code', async () => {
  const order = await createOrderInTransit(parties);
  const token = await showCode(order, courier);
  await takeBackOrder(owner, order);
  await assertApiError(scan(order, buyer, token), 'wrong_handoff_code');
  await assertApiError(showCode(order, courier), 'not_holder');
});

test('the courier and the buyer are told that the order was taken back', async () => {
  const order = await createTakenBackOrder();
  assert.ok(order.takenBackAt);
  for (const client of [courier, buyer]) {
    assert.deepEqual(await listNotificationKinds(client, order), ['order_taken_back']);
    assert.equal((await fetchOrder(client, order)).takenBackAt, order.takenBackAt);
  }
});

test('only the owner takes an order back', async () => {
  const order = await createOrderInTransit(parties);
  await assertApiError(takeBackOrder(buyer, order), 'forbidden');
  await assertApiError(takeBackOrder(courier, order), 'forbidden');
});

test('only an order in transit can be taken back', async () => {
  const order = await orderFrom(seller, buyer);
  await assertApiError(takeBackOrder(owner, order), 'order_not_in_transit');
  await handOver(order, owner, buyer);
  await assertApiError(takeBackOrder(owner, order), 'order_finished');
});

test('an unresponsive courier can be removed once the order is taken back', async () => {
  const others = await createParties(api);
  await takeBackOrder(others.owner, await createOrderInTransit(others));
  await others.owner.delete(others.courier.memberPath);
  assert.deepEqual((await others.courier.get('/me/memberships')).items, []);
});

test('after any sequence of take-backs, the order follows only its last route', async () => {
  const route = fc.shuffledSubarray([courier, secondCourier], { minLength: 1 });
  const property = fc.asyncProperty(
    fc.array(route, { maxLength: 3 }),
    route,
    async (abandonedRoutes, lastRoute) => {
      const order = await orderFrom(seller, buyer);
      for (const couriers of abandonedRoutes) {
        await routeThrough(seller, order, ...couriers);
        await handOver(order, owner, couriers[0]);
        await takeBackOrder(owner, order);
      }
      await routeThrough(seller, order, ...lastRoute);
      const receivers = [...lastRoute, buyer];
      for (const [index, receiver] of receivers.entries()) {
        await handOver(order, receivers[index - 1] ?? owner, receiver);
      }

      const { status, legs } = await fetchOrder(buyer, order);
      assert.equal(status, 'delivered');
      assert.deepEqual(
        legs.map((leg) => leg.toUserId),
        receivers.map(({ user }) => user.id),
      );
    },
  );
  await fc.assert(property, { seed: 16, numRuns: 8 });
});
