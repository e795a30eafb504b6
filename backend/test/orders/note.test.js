import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { orderFrom } from '@askaround/test/helpers/orders.js';
import { setBlocked } from '../../src/accounts/blocks.js';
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

const addAddress = (client, order) => client.patch(`/orders/${order.id}`, { note: '4 Palm Close' });

test('an address added in transit reaches the owner and the courier', async () => {
  const order = await addAddress(buyer, await createOrderInTransit(parties));
  for (const client of [owner, courier]) {
    assert.equal((await fetchOrder(client, order)).note, '4 Palm Close');
    assert.equal((await listNotificationKinds(client, order))[0], 'order_updated');
  }
});

test('only the buyer changes the note', async () => {
  const order = await createOrderInTransit(parties);
  await assertApiError(addAddress(owner, order), 'forbidden');
  await assertApiError(addAddress(courier, order), 'forbidden');
});

test('the note of a finished order cannot change', async () => {
  const order = await cancelOrder(buyer, await orderFrom(seller, buyer));
  await assertApiError(addAddress(buyer, order), 'order_finished');
});

test('a blocked buyer cannot write to the owner through the note', async () => {
  const blockedBuyer = await api.signIn();
  const order = await orderFrom(seller, blockedBuyer);
  await setBlocked(api.db, owner.user.id, blockedBuyer.user.id, true);
  await assertApiError(addAddress(blockedBuyer, order), 'blocked');
});
