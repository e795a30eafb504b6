import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { joinThread } from '@askaround/test/helpers/chat.js';
import { newTown, untilScored } from '@askaround/test/helpers/demand.js';

const api = await startTestApi();
after(api.close);

/** A buyer with an open request and a seller who matches it, both connected to their thread. */
async function createMarket() {
  const town = newTown(api);
  const seller = await town.seller('Ember', { products: ['Party jollof rice'] });
  const buyer = await api.signIn();
  const { id } = await buyer.post('/conversations', { businessId: seller.business.id });
  return {
    town,
    buyer: await joinThread(buyer, id),
    seller: await joinThread(seller, id),
    request: await town.ask(buyer),
  };
}

const getOfferStatus = async (client, offer) => (await client.get(`/offers/${offer.id}`)).status;

for (const [blocker, expectedStatus] of [
  ['buyer', 'declined'],
  ['seller', 'withdrawn'],
]) {
  test(`a block by the ${blocker} shows the live offer as ${expectedStatus} to both`, async () => {
    const market = await createMarket();
    const offer = await market.seller.offer(market.request);
    await market[blocker].block();
    assert.equal(await getOfferStatus(market.buyer, offer), expectedStatus);
    assert.equal(await getOfferStatus(market.seller, offer), expectedStatus);
  });
}

test('a block leaves offers with other people live', async () => {
  const { town, buyer, seller, request } = await createMarket();
  const otherSellerOffer = await (await town.seller('Ladle')).offer(request);
  const otherBuyerOffer = await seller.offer(await town.ask(await api.signIn()));
  await buyer.block();
  assert.equal(await getOfferStatus(buyer, otherSellerOffer), 'sent');
  assert.equal(await getOfferStatus(seller, otherBuyerOffer), 'sent');
});

test('a block leaves an accepted offer accepted', async () => {
  const { buyer, seller, request } = await createMarket();
  const offer = await seller.offer(request);
  await buyer.post(`/offers/${offer.id}/accept`, {});
  await buyer.block();
  assert.equal(await getOfferStatus(buyer, offer), 'accepted');
});

test('the business can offer again after the block is lifted', async () => {
  const { buyer, seller, request } = await createMarket();
  await seller.offer(request);
  await buyer.block();
  await buyer.unblock();
  assert.equal((await seller.offer(request)).status, 'sent');
});

test('the business’s view of an answered request reports the block', async () => {
  const { buyer, seller, request } = await createMarket();
  const isBlocked = async () => (await seller.get(`/requests/${request.id}`)).blocked;
  await seller.offer(request);
  assert.equal(await isBlocked(), false);
  await buyer.block();
  assert.equal(await isBlocked(), true);
});

test('the unread count excludes a blocked buyer’s request', async () => {
  const { buyer, seller, request } = await createMarket();
  const getUnreadCount = async () =>
    (await seller.get('/requests/feed/unread', { businessId: seller.business.id })).unread;
  await untilScored(api, request);
  assert.equal(await getUnreadCount(), 1);
  await buyer.block();
  assert.equal(await getUnreadCount(), 0);
});

test('offers made concurrently with a block do not stay live', async () => {
  const { town, buyer, seller } = await createMarket();
  const requests = await Promise.all(Array.from({ length: 6 }, () => town.ask(buyer)));
  await seller.offer(requests.pop());
  await Promise.all([
    Promise.allSettled(requests.map((request) => seller.offer(request))),
    buyer.block(),
  ]);
  const { items } = await seller.get('/offers', { businessId: seller.business.id });
  assert.deepEqual([...new Set(items.map(({ status }) => status))], ['declined']);
});
