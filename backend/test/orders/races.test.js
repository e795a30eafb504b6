import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { untilScored } from '@askaround/test/helpers/demand.js';
import { waitForLockWaiters } from '@askaround/test/helpers/locks.js';
import {
  askFor,
  hire,
  offerOn,
  openShop,
  orderFrom,
  routeThrough,
  scan,
  showCode,
  stockOf,
} from '@askaround/test/helpers/orders.js';
import { createOrderInTransit, createParties, takeBackOrder } from './fixtures.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

/**
 * Holds a row until every call has begun its own transaction and queued behind it, in the order
 * given, so that they always overlap. Resolves to "ok" or the refusal's code for each.
 */
async function raceOver(table, { id }, calls, meanwhile) {
  const outcomes = [];
  await api.db.transaction(async (db) => {
    await db.rows(`SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
    for (const call of calls) {
      outcomes.push(
        call().then(
          () => 'ok',
          ({ code }) => code,
        ),
      );
      await waitForLockWaiters(api.db, outcomes.length);
    }
    if (meanwhile) await db.rows(meanwhile, [id]);
  });
  return Promise.all(outcomes);
}

const accepting = (offer) => () => buyer.post(`/offers/${offer.id}/accept`);
const cancelling = (order, person) => () => person.post(`/orders/${order.id}/cancel`);
const salesOf = async ({ id, owner }) => (await owner.get('/orders', { businessId: id })).items;

// The matcher writes to a new request too, and would be counted among the calls that wait for it.
const quietRequest = async () => untilScored(api, await askFor(buyer));

async function openOffer() {
  const [seller, request] = [await openShop(api), await quietRequest()];
  return { seller, request, offer: await offerOn(request, seller) };
}

test('accepts that race make one order', async () => {
  const { seller, request, offer } = await openOffer();
  const rival = await openShop(api);
  const offers = [offer, await offerOn(request, rival), offer];
  const outcomes = await raceOver('requests', request, offers.map(accepting));
  assert.deepEqual(outcomes, ['ok', 'request_not_open', 'request_not_open']);
  assert.deepEqual([(await salesOf(seller)).length, (await salesOf(rival)).length], [1, 0]);
});

const ENDINGS = {
  withdrawal: ({ seller, offer }) => seller.owner.post(`/offers/${offer.id}/withdraw`),
  cancellation: ({ request }) => buyer.post(`/requests/${request.id}/cancel`),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`of an accept and a ${name}, only the first succeeds`, async () => {
    for (const acceptsFirst of [true, false]) {
      const deal = await openOffer();
      const calls = [accepting(deal.offer), () => end(deal)];
      if (!acceptsFirst) calls.reverse();
      const [first, second] = await raceOver('requests', deal.request, calls);
      assert.equal(first, 'ok');
      assert.match(second, /^(request_not_open|offer_not_live)$/);
      assert.equal((await salesOf(deal.seller)).length, acceptsFirst ? 1 : 0);
    }
  });
}

test('an offer or request that expires while an accept waits makes no order', async () => {
  const expiries = {
    offer_not_live: 'UPDATE offers SET valid_until = clock_timestamp() WHERE request_id = $1',
    request_not_open: 'UPDATE requests SET expires_at = clock_timestamp() WHERE id = $1',
  };
  for (const [code, expire] of Object.entries(expiries)) {
    const { seller, request, offer } = await openOffer();
    assert.deepEqual(await raceOver('requests', request, [accepting(offer)], expire), [code]);
    assert.deepEqual(await salesOf(seller), []);
  }
});

test('the last unit sells once, directly or through an offer', async () => {
  const seller = await openShop(api, { stock: 1 });
  const offer = await offerOn(await quietRequest(), seller, { productId: seller.product.id });
  const others = [await api.signIn(), await api.signIn()];
  const calls = [...others.map((other) => () => orderFrom(seller, other)), accepting(offer)];
  assert.deepEqual(await raceOver('products', seller.product, calls), [
    'ok',
    'sold_out',
    'sold_out',
  ]);
  assert.deepEqual([(await salesOf(seller)).length, await stockOf(api, seller)], [1, 0]);
});

test('a price that changes while an order waits is refused', async () => {
  const seller = await openShop(api);
  const reprice = 'UPDATE products SET price = price + 1 WHERE id = $1';
  const calls = [() => orderFrom(seller, buyer)];
  assert.deepEqual(await raceOver('products', seller.product, calls, reprice), ['price_changed']);
});

test('a code confirms once', async () => {
  const seller = await openShop(api);
  const courier = await hire(seller, await api.signIn());
  const order = await routeThrough(seller, await orderFrom(seller, buyer), courier);
  const code = await showCode(order, seller.owner);
  const scanning = () => scan(order, courier, code);
  assert.deepEqual(await raceOver('orders', order, [scanning, scanning]), [
    'ok',
    'wrong_handoff_code',
  ]);
  assert.equal((await buyer.get(`/orders/${order.id}`)).status, 'in_transit');
});

test('when both sides cancel at once, stock returns once', async () => {
  const seller = await openShop(api, { stock: 5 });
  const order = await orderFrom(seller, buyer, { quantity: 2 });
  const calls = [cancelling(order, buyer), cancelling(order, seller.owner)];
  assert.deepEqual(await raceOver('orders', order, calls), ['ok', 'order_finished']);
  assert.equal(await stockOf(api, seller), 5);
});

test('of a cancel and a scan, only the first succeeds, and stock follows it', async () => {
  for (const [status, stock] of [
    ['cancelled', 1],
    ['delivered', 0],
  ]) {
    const seller = await openShop(api, { stock: 1 });
    const order = await orderFrom(seller, buyer);
    const code = await showCode(order, seller.owner);
    const calls = [cancelling(order, seller.owner), () => scan(order, buyer, code)];
    if (status === 'delivered') calls.reverse();
    assert.deepEqual(await raceOver('orders', order, calls), ['ok', 'order_finished']);
    assert.deepEqual(
      [(await salesOf(seller))[0].status, await stockOf(api, seller)],
      [status, stock],
    );
  }
});

test('a courier who scans while being removed keeps the order and the membership', async () => {
  const seller = await openShop(api);
  const courier = await hire(seller, await api.signIn());
  const order = await routeThrough(seller, await orderFrom(seller, buyer), courier);
  const code = await showCode(order, seller.owner);
  const calls = [() => scan(order, courier, code), () => seller.owner.delete(courier.memberPath)];
  assert.deepEqual(await raceOver('orders', order, calls), ['ok', 'courier_holds_order']);
  assert.equal((await courier.get('/me/memberships')).items.length, 1);
});

test('neither side can delete their account from under an order that is being placed', async () => {
  const [seller, customer] = [await openShop(api), await api.signIn()];
  const leaving = [customer, seller.owner].map((person) => () => person.delete('/me'));
  const calls = [() => orderFrom(seller, customer), ...leaving];
  const outcomes = await raceOver('products', seller.product, calls);
  assert.deepEqual(outcomes, ['ok', 'open_orders', 'open_orders']);
});

for (const [winner, expectedCode] of [
  ['take-back', 'wrong_handoff_code'],
  ['scan', 'order_finished'],
]) {
  test(`a ${winner} that wins the race between a take-back and the last scan stands`, async () => {
    const parties = await createParties(api);
    const order = await createOrderInTransit(parties);
    const code = await showCode(order, parties.courier);
    const calls = [
      () => takeBackOrder(parties.owner, order),
      () => scan(order, parties.buyer, code),
    ];
    if (winner === 'scan') calls.reverse();
    assert.deepEqual(await raceOver('orders', order, calls), ['ok', expectedCode]);
  });
}
