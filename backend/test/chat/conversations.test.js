import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { joinThread, startThread } from '@askaround/test/helpers/chat.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { askFor, offerOn, openShop, orderFrom } from '@askaround/test/helpers/orders.js';
import { setConversationHidden } from '../../src/chat/index.js';

const api = await startTestApi();
after(api.close);

const createThread = async () => startThread(await api.signIn(), await api.signIn());

/** A thread that the business opened from an offer that it then withdrew. The buyer is Ada. */
async function openThreadFromOffer() {
  const [seller, buyer] = [await openShop(api), await api.signIn()];
  await buyer.patch('/me', { name: 'Ada' });
  const offer = await offerOn(await askFor(buyer), seller);
  await seller.owner.post(`/offers/${offer.id}/withdraw`);
  const opened = await seller.owner.post('/conversations', { offerId: offer.id });
  return {
    seller,
    opened,
    buyer: await joinThread(buyer, opened.id),
    owner: await joinThread(seller.owner, opened.id),
  };
}

async function openThreadFromProduct(product) {
  const [seller, buyer] = [await openShop(api, product), await api.signIn()];
  const productId = seller.product.id;
  const opened = await buyer.post('/conversations', { businessId: seller.id, productId });
  return { productId, opened, buyer: await joinThread(buyer, opened.id) };
}

test('a business that opens a chat does not get the buyer’s name', async () => {
  const { opened, owner } = await openThreadFromOffer();
  await owner.say('Hello');
  const [listed] = (await owner.get('/conversations')).items;
  const blocked = await owner.block();
  const [block] = (await owner.get('/me/blocks')).items;
  assert.deepEqual(
    [opened.buyer.name, listed.buyer.name, blocked.buyer.name, block.name],
    ['', '', '', ''],
  );
});

test('the business gets the buyer’s name once the buyer answers', async () => {
  const { buyer, owner } = await openThreadFromOffer();
  await buyer.say('Hello');
  assert.equal((await owner.thread()).buyer.name, 'Ada');
});

test('the business gets the buyer’s name once the buyer orders', async () => {
  const { seller, buyer, owner } = await openThreadFromOffer();
  await orderFrom(seller, buyer);
  assert.equal((await owner.thread()).buyer.name, 'Ada');
});

test('a chat begun from a product names it', async () => {
  const { productId, opened, buyer } = await openThreadFromProduct();
  const expected = { id: productId, title: 'Jollof tray' };
  assert.deepEqual(opened.product, expected);
  assert.deepEqual((await buyer.say('Is it spicy?', { productId })).product, expected);
});

test('a message does not reveal the title of a hidden product', async () => {
  const { productId, opened, buyer } = await openThreadFromProduct({ active: false });
  assert.equal(opened.product, null);
  assert.equal((await buyer.say('Hello', { productId })).product, null);
});

test('a message cannot name another business’s product', async () => {
  const { buyer } = await createThread();
  const { product } = await openShop(api);
  assert.equal((await buyer.say('Hello', { productId: product.id })).product, null);
});

test('each role lists and counts only its own chats', async () => {
  const [user, other] = [await api.signIn(), await api.signIn()];
  const buying = await startThread(user, other);
  const [first, second] = [await startThread(other, user), await startThread(other, user)];
  for (const sender of [buying.owner, first.buyer, second.buyer, second.buyer])
    await sender.say('Hello');

  for (const [filter, expectedIds, unreadCount] of [
    [{ side: 'buyer' }, [buying.id], 1],
    [{ businessId: first.business.id }, [first.id], 1],
    [{ businessId: second.business.id }, [second.id], 2],
    [{ side: 'business' }, [second.id, first.id], 3],
  ]) {
    const { items } = await user.get('/conversations', filter);
    assert.deepEqual(
      items.map(({ id }) => id),
      expectedIds,
    );
    assert.deepEqual(await user.get('/conversations/unread', filter), { unreadCount });
  }
});

test('a message is an unread notification until the thread is read', async () => {
  const { business, buyer, owner } = await createThread();
  const countUnread = async () => (await owner.get('/notifications/unread')).businesses;
  const message = await buyer.say('Hello');
  assert.deepEqual(await countUnread(), { [business.id]: 1 });
  await owner.read(message);
  assert.deepEqual(await countUnread(), {});
});

test('a chat hidden by staff is neither listed nor counted', async () => {
  const { id, buyer, owner } = await createThread();
  await owner.say('Pay me first');
  await setConversationHidden(api, id, true);
  assert.deepEqual((await buyer.get('/conversations')).items, []);
  assert.deepEqual(await buyer.get('/conversations/unread'), { unreadCount: 0 });
});

test('a chat hidden by staff refuses reads and writes until it is restored', async () => {
  const { id, owner } = await createThread();
  await setConversationHidden(api, id, true);
  await assertApiError(owner.history(), 'conversation_closed');
  await assertApiError(owner.say('Hello'), 'conversation_closed');
  await setConversationHidden(api, id, false);
  assert.equal((await owner.say('Hello')).number, 1);
});

test('a chat hidden by staff can still be blocked, without showing its last message', async () => {
  const { id, buyer, owner } = await createThread();
  await owner.say('Pay me first');
  await setConversationHidden(api, id, true);
  const { blockedByMe, lastMessage } = await buyer.block();
  assert.deepEqual([blockedByMe, lastMessage], [true, null]);
});

test('a stranger cannot open a chat with a business hidden by staff', async () => {
  const [{ id: businessId }, stranger] = [await openShop(api), await api.signIn()];
  await api.db.rows('UPDATE businesses SET hidden_by_staff = true WHERE id = $1', [businessId]);
  await assertApiError(stranger.post('/conversations', { businessId }), 'not_found');
});
