import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { aiStandIn } from '@askaround/dev-server/standIns/ai.js';
import { product } from '@askaround/test/helpers/catalogue.js';
import { newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { waitForDueJobs } from '@askaround/test/helpers/notifications.js';

const ai = { ...aiStandIn };
const api = await startTestApi({ ai });
after(api.close);
const buyer = await api.signIn();

const title = 'Party jollof rice';

const patchProduct = (seller, changes) =>
  seller.patch(`/products/${seller.business.products[0].id}`, changes);

const CHANGES = {
  'lists a fitting product': {
    applyChange: (seller) =>
      seller.post(`/businesses/${seller.business.id}/products`, {
        title,
        category: 'food',
        price: 100,
      }),
  },
  'renames a product': { applyChange: (seller) => patchProduct(seller, { title }) },
  'restocks a product': {
    createShop: () => ({ products: [product(title, { stock: 0 })] }),
    applyChange: (seller) => patchProduct(seller, { stock: 3 }),
  },
  'opens a branch in reach': {
    createShop: () => ({ branches: [50_000], products: [title] }),
    applyChange: (seller, { centre }) =>
      seller.post(`/businesses/${seller.business.id}/branches`, { name: 'New', ...centre }),
  },
};

for (const [scorer, embed] of Object.entries({ 'the AI': aiStandIn.embed, words: undefined })) {
  for (const [name, { createShop, applyChange }] of Object.entries(CHANGES)) {
    test(`a business that ${name} after a request is scored by ${scorer}`, async () => {
      ai.embed = embed;
      const town = newTown(api);
      const seller = await town.seller('Ember', createShop?.());
      const request = await untilScored(api, await town.ask(buyer, { text: title }));
      await applyChange(seller, town);
      await waitForDueJobs(api);
      assert.equal((await seller.get(`/requests/${request.id}`)).score, 1);
    });
  }
}

test('a business that lists an unrelated product keeps a score of 0', async () => {
  const town = newTown(api);
  const seller = await town.seller('Ember');
  const request = await untilScored(api, await town.ask(buyer, { text: title }));
  await patchProduct(seller, { title: 'Bottled water' });
  await waitForDueJobs(api);
  assert.equal((await seller.get(`/requests/${request.id}`)).score, 0);
});
