import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { listNotificationKinds } from '@askaround/test/helpers/notifications.js';
import { setBlocked } from '../../src/accounts/blocks.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const RICE = { products: ['Party jollof rice'] };

async function createMarket(sellerOptions) {
  const town = newTown(api);
  const seller = await town.seller('Ember', { ...RICE, ...sellerOptions });
  const [{ id: productId }] = seller.business.products;
  const rival = await town.seller('Ladle', RICE);
  return { seller, rival, productId, askSeller: () => town.ask(buyer, { productId }) };
}

test('the seller who was asked is notified of that, and not of a match as well', async () => {
  const { seller, rival, askSeller } = await createMarket();
  await untilScored(api, await askSeller());
  assert.deepEqual(await listNotificationKinds(seller), ['request_directed']);
  assert.deepEqual(await listNotificationKinds(rival), ['request_matched']);
});

test('only the seller who was asked sees that, with the product', async () => {
  const { seller, rival, productId, askSeller } = await createMarket();
  const path = `/requests/${(await askSeller()).id}`;
  const [asked, other] = [await seller.get(path), await rival.get(path)];
  assert.deepEqual([asked.directed, asked.directedProduct.id], [true, productId]);
  assert.deepEqual([other.directed, other.directedProduct], [false, null]);
});

test('a radius that does not reach the seller is refused beside that field', async () => {
  const { askSeller } = await createMarket({ branches: [12_000] });
  const { fields } = await assertApiError(askSeller(), 'seller_out_of_reach');
  assert.deepEqual(Object.keys(fields), ['radiusKm']);
});

test('a seller who has blocked the buyer can’t be asked', async () => {
  const { seller, askSeller } = await createMarket();
  await setBlocked(api.db, seller.user.id, buyer.user.id, true);
  await assertApiError(askSeller(), 'blocked');
});
