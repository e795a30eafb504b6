import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { boost, topUp } from '@askaround/test/helpers/credits.js';
import { askFor, openShop } from '@askaround/test/helpers/orders.js';

const api = await startTestApi();
after(api.close);

async function getDescriptions(client) {
  const { items } = await client.get('/credits');
  return items.map(({ kind, title, businessName }) => [kind, title, businessName]);
}

test('a boost and its refund name the product and business, after the product is deleted', async () => {
  const { owner, product } = await openShop(api);
  await topUp(owner);
  await boost(owner, product.id, 3);
  await owner.delete(`/products/${product.id}`);

  assert.deepEqual(await getDescriptions(owner), [
    ['refund', 'Jollof tray', 'Ember Kitchen'],
    ['boost', 'Jollof tray', 'Ember Kitchen'],
    ['topup', null, null],
  ]);
});

test('a raise names its request', async () => {
  const buyer = await api.signIn();
  await topUp(buyer);
  await buyer.post('/credits/spend', { kind: 'raise', requestId: (await askFor(buyer)).id });
  assert.deepEqual((await getDescriptions(buyer))[0], ['raise', 'Lunch for twelve', null]);
});
