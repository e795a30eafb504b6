import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { startThread } from '@askaround/test/helpers/chat.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { openShop, orderFrom, stockOf } from '@askaround/test/helpers/orders.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { createOrderInTransit, createParties, fetchOrder } from '../orders/fixtures.js';

const api = await startTestApi();
after(api.close);

const createThread = async () => startThread(await api.signIn(), await api.signIn());
const listBlocks = async (client) => (await client.get('/me/blocks')).items;

async function blockBuyer(owner, order, body) {
  const { id } = await owner.post('/conversations', { orderId: order.id });
  return owner.put(`/conversations/${id}/block`, body);
}

test('a block made in an empty chat is lifted from the blocked list', async () => {
  const { buyer } = await createThread();
  await buyer.block();
  const [block] = await listBlocks(buyer);
  await buyer.delete(`/me/blocks/${block.id}`);
  assert.equal((await buyer.thread()).blocked, false);
});

test('the blocked list names the business, and not its owner’s user id', async () => {
  const { buyer, owner } = await createThread();
  await buyer.block();
  const [block] = await listBlocks(buyer);
  assert.equal(block.name, 'Ember Kitchen');
  assert.ok(!Object.values(block).includes(owner.user.id));
});

test('the blocked person can neither list nor lift the block', async () => {
  const { buyer, owner } = await createThread();
  await buyer.block();
  const [block] = await listBlocks(buyer);
  assert.deepEqual(await listBlocks(owner), []);
  await assertApiError(owner.delete(`/me/blocks/${block.id}`), 'not_found');
});

/** A thread in which the buyer blocked the owner, and then read the owner's `message`. */
async function readDuringBlock() {
  const { buyer, owner } = await createThread();
  const message = await owner.say('Are you there?');
  await buyer.block();
  await buyer.read(message);
  return { buyer, owner, message };
}

test('no read receipt passes through a block', async () => {
  const { buyer, owner } = await readDuringBlock();
  // Events arrive in order, so a receipt would precede this message.
  await buyer.unblock();
  await buyer.say('Yes');
  await waitUntil(() => assert.equal(owner.heard('message:new').length, 2));

  const { items, readByOther } = await owner.history();
  assert.deepEqual([items.at(-1).readAt, readByOther], [null, 0]);
  assert.deepEqual(owner.heard('message:read'), []);
});

test('reading during a block still clears the reader’s unread count', async () => {
  const { buyer } = await readDuringBlock();
  assert.equal((await buyer.thread()).unreadCount, 0);
});

test('receipts resume after an unblock', async () => {
  const { buyer, owner, message } = await readDuringBlock();
  await buyer.unblock();
  await buyer.read(message);
  assert.equal((await owner.history()).readByOther, message.number);
});

test('a block alone leaves the buyer’s orders placed', async () => {
  const seller = await openShop(api);
  const order = await orderFrom(seller, await api.signIn());
  assert.equal((await blockBuyer(seller.owner, order)).placedOrderCount, 1);
});

test('cancelOrders cancels all of the blocked buyer’s placed orders, returning their stock', async () => {
  const [seller, buyer] = [await openShop(api, { stock: 5 }), await api.signIn()];
  await orderFrom(seller, buyer, { quantity: 2 });
  const order = await orderFrom(seller, buyer, { quantity: 3 });
  await blockBuyer(seller.owner, order, { cancelOrders: true });
  const { items } = await buyer.get('/orders');
  assert.deepEqual(
    items.map(({ cancelledBy }) => cancelledBy),
    ['owner', 'owner'],
  );
  assert.equal(await stockOf(api, seller), 5);
});

test('cancelOrders leaves orders in transit, and those of other buyers and sellers', async () => {
  const parties = await createParties(api);
  const { seller, owner, buyer } = parties;
  const inTransit = await createOrderInTransit(parties);
  const otherBuyersOrder = await orderFrom(seller, await api.signIn());
  const otherSellersOrder = await orderFrom(await openShop(api), buyer);
  await blockBuyer(owner, inTransit, { cancelOrders: true });
  assert.equal((await fetchOrder(owner, inTransit)).status, 'in_transit');
  assert.equal((await fetchOrder(owner, otherBuyersOrder)).status, 'placed');
  assert.equal((await fetchOrder(buyer, otherSellersOrder)).status, 'placed');
});
