import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError, newEmail } from '@askaround/test/helpers/client.js';
import { askFor, offerOn, openShop, orderFrom } from '@askaround/test/helpers/orders.js';
import { cancelOrder } from './fixtures.js';

const api = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
after(api.close);
const seller = await openShop(api);

async function createBuyerWithOpenOrders(orderCount) {
  const buyer = await api.signIn();
  for (let index = 0; index < orderCount; index += 1) await orderFrom(seller, buyer);
  return buyer;
}

test('concurrent orders from different sellers cannot exceed 50 open orders', async () => {
  const buyer = await createBuyerWithOpenOrders(49);
  const sellers = [seller, await openShop(api), await openShop(api)];
  const results = await Promise.allSettled(sellers.map((each) => orderFrom(each, buyer)));
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 1);
  const { message } = await assertApiError(orderFrom(seller, buyer), 'too_many_open_orders');
  assert.match(message, /50 open orders/);
});

test('at the limit, an offer can be accepted only after an order ends', async () => {
  const buyer = await createBuyerWithOpenOrders(49);
  const lastOrder = await orderFrom(seller, buyer);
  const offer = await offerOn(await askFor(buyer), seller);
  await assertApiError(buyer.post(`/offers/${offer.id}/accept`), 'too_many_open_orders');
  await cancelOrder(buyer, lastOrder);
  assert.equal((await buyer.post(`/offers/${offer.id}/accept`)).status, 'placed');
});

test('inviting and removing one address stops at its daily mail limit', async () => {
  const [email, path] = [newEmail(), `/businesses/${seller.id}/members`];
  for (let count = 0; count < 5; count += 1) {
    const { id } = await seller.owner.post(path, { email });
    await seller.owner.delete(`${path}/${id}`);
  }
  const { message } = await assertApiError(
    seller.owner.post(path, { email }),
    'too_many_repeat_invitations',
  );
  assert.match(message, /5 times a day/);
});

test('a mailbox gets 10 invitation mails a day from all owners together', async () => {
  const email = newEmail();
  const inviteFrom = ({ id, owner }) => owner.post(`/businesses/${id}/members`, { email });
  for (const shop of [await openShop(api), await openShop(api)]) {
    for (let count = 0; count < 5; count += 1) await inviteFrom(shop);
  }
  const { message } = await assertApiError(inviteFrom(seller), 'too_many_invitation_mails');
  assert.match(message, /10 invitation emails a day/);
});
