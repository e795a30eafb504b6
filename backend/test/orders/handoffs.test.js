import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import {
  handOver,
  hire,
  openShop,
  orderFrom,
  routeThrough,
  scan,
  showCode,
  stockOf,
} from '@askaround/test/helpers/orders.js';
import fc from 'fast-check';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();
const seller = await openShop(api, { stock: 1000 });
const { owner } = seller;
const couriers = await Promise.all(
  Array.from({ length: 6 }, async () => hire(seller, await api.signIn())),
);
const [ada, bayo] = couriers;

const carriedBy = async (...route) =>
  routeThrough(seller, await orderFrom(seller, buyer), ...route);
const cancel = (order, person) => person.post(`/orders/${order.id}/cancel`);

test('acceptance 8: two scans deliver an order, and a used code is refused', async () => {
  const order = await carriedBy(ada);
  const firstCode = await showCode(order, owner);
  assert.equal((await scan(order, ada, firstCode)).status, 'in_transit');
  await assertApiError(scan(order, buyer, firstCode), 'wrong_handoff_code');
  assert.equal((await handOver(order, ada, buyer)).status, 'delivered');

  const { message } = await assertApiError(scan(order, ada, firstCode), 'wrong_handoff_code');
  assert.equal(message, 'This code is not for this order');
});

test('another order’s code, or any other QR code, is not for this order', async () => {
  const [order, other] = [await carriedBy(), await carriedBy()];
  const code = await showCode(order, owner);
  for (const stray of [await showCode(other, owner), 'WIFI:S:Café;;', '7'.repeat(7089)]) {
    await assertApiError(scan(order, buyer, stray), 'wrong_handoff_code');
  }
  assert.equal((await scan(order, buyer, ` ${code.toUpperCase()}\n`)).status, 'delivered');
});

test('a code has 128 bits, is stored nowhere as it is, and gives way to a new one', async () => {
  const order = await carriedBy();
  const ask = () => owner.post(`/orders/${order.id}/code`, {}, { 'Idempotency-Key': order.id });
  const [old, fresh] = [await ask(), await ask()];
  assert.match(fresh.token, /^[0-9a-f]{32}$/);
  const stored = await api.db.rows(
    'SELECT handoffs::text FROM handoffs UNION ALL SELECT reply::text FROM stored_replies',
  );
  assert.ok(!JSON.stringify(stored).includes(fresh.token));

  await assertApiError(scan(order, buyer, old.token), 'wrong_handoff_code');
  assert.equal((await scan(order, buyer, fresh.token)).status, 'delivered');
});

test('a code lasts 24 hours', async () => {
  const order = await carriedBy();
  async function codeAged(age) {
    const code = await showCode(order, owner);
    await api.db.rows(
      'UPDATE handoffs SET expires_at = expires_at - $2::interval WHERE order_id = $1',
      [order.id, age],
    );
    return code;
  }
  await assertApiError(scan(order, buyer, await codeAged('24:00')), 'handoff_code_expired');
  assert.equal((await scan(order, buyer, await codeAged('23:55'))).status, 'delivered');
});

test('on any route, only the holder shows and only the next holder scans', async () => {
  const route = fc.shuffledSubarray(couriers, { maxLength: 5 });
  const property = fc.asyncProperty(route, route, async (abandoned, chosen) => {
    const order = await routeThrough(seller, await carriedBy(...abandoned), ...chosen);
    const holders = [owner, ...chosen, buyer];
    assert.equal(order.legs.length, chosen.length + 1);

    for (const [index, receiver] of holders.slice(1).entries()) {
      const code = await showCode(order, holders[index]);
      for (const other of holders) {
        if (other !== holders[index]) await assertApiError(showCode(order, other), 'not_holder');
        if (other !== receiver) await assertApiError(scan(order, other, code), 'not_next_holder');
      }
      const { status, legs } = await scan(order, receiver, code);
      assert.equal(status, receiver === buyer ? 'delivered' : 'in_transit');
      assert.equal(legs.filter((leg) => leg.confirmedAt).length, index + 1);
    }
  });
  await fc.assert(property, { seed: 8, numRuns: 10 });
});

test('couriers are accepted members, each once, on at most six legs', async () => {
  const order = await carriedBy();
  const invited = await api.signIn();
  await owner.post(`/businesses/${seller.id}/members`, { email: invited.user.email });
  const rival = await hire(await openShop(api), await api.signIn());
  for (const person of [invited, rival, owner]) {
    await assertApiError(routeThrough(seller, order, person), 'not_a_courier');
  }
  await assertApiError(routeThrough(seller, await orderFrom(seller, ada), ada), 'courier_is_buyer');
  await assertApiError(routeThrough(seller, order, ada, ada), 'invalid_input');
  const { message } = await assertApiError(
    routeThrough(seller, order, ...couriers),
    'invalid_input',
  );
  assert.match(message, /at most 6 legs/);
  await assertApiError(routeThrough({ owner: buyer }, order, ada), 'forbidden');
});

test('changing couriers voids the code of a changed leg, and leaves finished legs alone', async () => {
  const order = await carriedBy(bayo);
  const forBayo = await showCode(order, owner);
  await routeThrough(seller, order, ada);
  await assertApiError(scan(order, ada, forBayo), 'wrong_handoff_code');
  await assertApiError(bayo.get(`/orders/${order.id}`), 'not_found');

  const forAda = await showCode(order, owner);
  await routeThrough(seller, order, ada, bayo);
  const { legs } = await scan(order, ada, forAda);
  await assertApiError(routeThrough(seller, order, bayo, ada), 'courier_has_carried');
  await assertApiError(routeThrough(seller, order), 'courier_has_carried');
  assert.deepEqual((await routeThrough(seller, order, ada)).legs[0], legs[0]);
  assert.equal((await handOver(order, ada, buyer)).status, 'delivered');
});

test('either side cancels a placed order, and its stock returns once', async () => {
  const before = await stockOf(api, seller);
  for (const side of [buyer, owner]) {
    const order = await orderFrom(seller, buyer, { quantity: 4 });
    const code = await showCode(order, owner);
    assert.equal((await cancel(order, side)).status, 'cancelled');
    await assertApiError(cancel(order, side), 'order_finished');
    await assertApiError(scan(order, buyer, code), 'order_finished');
    await assertApiError(showCode(order, owner), 'order_finished');
    assert.equal(await stockOf(api, seller), before);
  }
});

test('cancelling returns nothing if stock was not tracked when the order was placed', async () => {
  const untracked = await openShop(api);
  const order = await orderFrom(untracked, buyer);
  await api.db.rows('UPDATE products SET stock = 3 WHERE business_id = $1', [untracked.id]);
  await cancel(order, buyer);
  assert.equal(await stockOf(api, untracked), 3);
});

test('an order can still be cancelled when its product’s stock is as high as it goes', async () => {
  const [full, most] = [await openShop(api, { stock: 1 }), 2 ** 31 - 1];
  const order = await orderFrom(full, buyer);
  await api.db.rows('UPDATE products SET stock = $2 WHERE business_id = $1', [full.id, most]);
  await cancel(order, buyer);
  assert.equal(await stockOf(api, full), most);
});

test('only the owner cancels in transit, and nobody once delivered', async () => {
  const order = await handOver(await carriedBy(ada), owner, ada);
  await assertApiError(cancel(order, buyer), 'order_in_transit');
  await assertApiError(cancel(order, ada), 'forbidden');
  assert.equal((await cancel(order, owner)).status, 'cancelled');
  await assertApiError(
    cancel(await handOver(await carriedBy(), owner, buyer), owner),
    'order_finished',
  );
});

test('the holder hears when their code is scanned', { timeout: 30_000 }, async (t) => {
  const order = await carriedBy();
  const socket = await owner.connect();
  t.after(() => socket.close());
  const [[event]] = await Promise.all([once(socket, 'stale'), handOver(order, owner, buyer)]);
  assert.ok(event.tags.includes('Order'));
});
