import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import {
  askFor,
  handOver,
  hire,
  offerOn,
  openShop,
  orderFrom,
  routeThrough,
} from '@askaround/test/helpers/orders.js';
import { setSuspension } from '../../src/accounts/users.js';
import { createParties } from './fixtures.js';

const api = await startTestApi();
after(api.close);

/** Sends an Idempotency-Key with each write, as the app does, so that replies get stored. */
async function named(client, name) {
  await client.patch('/me', { name });
  const keyed = (write) => (path, body) => write(path, body, { 'Idempotency-Key': randomUUID() });
  return { ...client, name, post: keyed(client.post), put: keyed(client.put) };
}

/** An order in transit, in which everything that a person typed holds their unique name. */
async function orderInTransit() {
  const [ownerName, buyerName] = [randomUUID(), randomUUID()];
  const branches = [branch(500, { name: ownerName, address: ownerName, hours: ownerName })];
  const seller = await openShop(api, {}, { name: ownerName, categories: ['move'], branches });
  seller.owner = await named(seller.owner, ownerName);
  const buyer = await named(await api.signIn(), buyerName);
  const courier = await hire(seller, await named(await api.signIn(), randomUUID()));

  const extras = { pickup: buyerName, dropoff: `Not ${buyerName}` };
  const request = await askFor(buyer, { category: 'move', text: buyerName, extras });
  const offer = await offerOn(request, seller, { note: ownerName });
  const order = await buyer.post(`/offers/${offer.id}/accept`, { note: buyerName });
  await routeThrough(seller, order, courier);
  await handOver(order, seller.owner, courier);
  return { order, people: { buyer, owner: seller.owner, courier } };
}

async function isMentioned({ name, user }) {
  const rows = await api.db.rows(
    `SELECT orders::text FROM orders UNION ALL SELECT members::text FROM members
     UNION ALL SELECT reply::text FROM stored_replies`,
  );
  return [name, user.email].some((trace) => JSON.stringify(rows).includes(trace));
}

for (const role of ['buyer', 'owner', 'courier']) {
  test(`the ${role} can leave once the order ends, and the others keep it anonymised`, async () => {
    const { order, people } = await orderInTransit();
    const { [role]: leaver, ...others } = people;
    await assertApiError(leaver.delete('/me'), 'open_orders');

    await handOver(order, people.courier, people.buyer);
    assert.equal(await isMentioned(leaver), true);
    await leaver.delete('/me');
    assert.equal(await isMentioned(leaver), false);

    for (const [otherRole, other] of Object.entries(others)) {
      const [kept] = (await other.get('/orders', { role: otherRole })).items;
      assert.deepEqual([kept.id, kept.status, kept.total], [order.id, 'delivered', 5000]);
      assert.doesNotMatch(JSON.stringify(kept), new RegExp(`${leaver.name}|${leaver.user.id}`));
    }
  });
}

test('an invitation that was never answered goes with the account', async () => {
  const seller = await openShop(api);
  const owner = await named(seller.owner, 'Ngozi');
  const invited = await named(await api.signIn(), randomUUID());
  await owner.post(`/businesses/${seller.id}/members`, { email: invited.user.email });
  await invited.delete('/me');
  assert.equal(await isMentioned(invited), false);
});

test('deleting a suspended account cancels its open orders', async () => {
  const { order, people } = await orderInTransit();
  await setSuspension(api, people.buyer.user.id, 'Fraud');
  await people.buyer.delete('/me');
  assert.equal((await people.owner.get(`/orders/${order.id}`)).cancelledBy, 'buyer');
});

test('a business with an open order cannot be deleted', async () => {
  const { order, people } = await orderInTransit();
  await assertApiError(people.owner.delete(`/businesses/${order.businessId}`), 'open_orders');
});

test('the buyer keeps a finished order of a deleted business, anonymised', async () => {
  const { order, people } = await orderInTransit();
  await handOver(order, people.courier, people.buyer);
  await people.owner.delete(`/businesses/${order.businessId}`);
  const { status, total, business, branch } = await people.buyer.get(`/orders/${order.id}`);
  assert.deepEqual([status, total, business, branch], ['delivered', 5000, null, null]);
});

test('deleting a suspended courier’s account reroutes the orders yet to reach them', async () => {
  const { seller, buyer, courier } = await createParties(api);
  const order = await routeThrough(seller, await orderFrom(seller, buyer), courier);
  await setSuspension(api, courier.user.id, 'Fraud');
  await courier.delete('/me');
  assert.equal((await handOver(order, seller.owner, buyer)).status, 'delivered');
});
