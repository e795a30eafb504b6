import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { expire, newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { listNotificationKinds } from '@askaround/test/helpers/notifications.js';
import { cancelRequestByStaff } from '../../src/demand/removal.js';

const api = await startTestApi();
after(api.close);

/** A request whose buyer accepted the seller's offer and declined the rival's. */
async function createMatchedRequest() {
  const town = newTown(api);
  const [buyer, owner] = [await api.signIn(), await town.seller('Ember')];
  const rival = await town.seller('Ladle', { products: ['Party jollof rice'] });
  const request = await untilScored(api, await town.ask(buyer));
  await rival.offer(request);
  const order = await buyer.post(`/offers/${(await owner.offer(request)).id}/accept`, {});
  return {
    buyer,
    owner,
    rival,
    request,
    cancelOrder: (client = owner) => client.post(`/orders/${order.id}/cancel`),
    reopenRequest: () => buyer.post(`/requests/${request.id}/reopen`),
  };
}

for (const role of ['owner', 'buyer']) {
  test(`a request says that the ${role} cancelled its order`, async () => {
    const market = await createMatchedRequest();
    await market.cancelOrder(market[role]);
    const { orderCancelledBy } = await market.buyer.get(`/requests/${market.request.id}`);
    assert.equal(orderCancelledBy, role);
  });
}

test('a request can’t be reopened while its order stands', async () => {
  const { reopenRequest } = await createMatchedRequest();
  await assertApiError(reopenRequest(), 'request_not_reopenable');
});

test('a reopened request takes a new offer through to a second order', async () => {
  const { buyer, rival, request, cancelOrder, reopenRequest } = await createMatchedRequest();
  await cancelOrder();
  assert.equal((await reopenRequest()).status, 'open');
  const order = await buyer.post(`/offers/${(await rival.offer(request)).id}/accept`, {});
  assert.equal(order.status, 'placed');
  await assertApiError(reopenRequest(), 'request_not_reopenable');
});

test('a reopened request notifies its matches again', async () => {
  const { rival, cancelOrder, reopenRequest } = await createMatchedRequest();
  await cancelOrder();
  await untilScored(api, await reopenRequest());
  assert.deepEqual(await listNotificationKinds(rival), ['request_matched', 'offer_declined']);
});

test('a request whose time ran out meanwhile is open after reopening', async () => {
  const { request, cancelOrder, reopenRequest } = await createMatchedRequest();
  await expire(api, request);
  await cancelOrder();
  assert.equal((await reopenRequest()).status, 'open');
});

test('a Stay whose check-in has passed can’t be reopened', async () => {
  const { request, cancelOrder, reopenRequest } = await createMatchedRequest();
  await cancelOrder();
  const extras = { checkIn: '2020-01-01', checkOut: '2020-01-03' };
  await api.db.rows('UPDATE requests SET extras = $2 WHERE id = $1', [request.id, extras]);
  await assertApiError(reopenRequest(), 'stay_dates_passed');
});

test('a request that staff removed can’t be reopened', async () => {
  const { request, cancelOrder, reopenRequest } = await createMatchedRequest();
  await cancelOrder();
  await cancelRequestByStaff(api, request.id);
  await assertApiError(reopenRequest(), 'request_not_reopenable');
});

test('a request that staff removed is hidden from a business that answered it', async () => {
  const { rival, request } = await createMatchedRequest();
  await cancelRequestByStaff(api, request.id);
  await assertApiError(rival.get(`/requests/${request.id}`), 'not_found');
  const { items } = await rival.get('/offers', { businessId: rival.business.id });
  assert.equal(items[0].requestText, null);
});
