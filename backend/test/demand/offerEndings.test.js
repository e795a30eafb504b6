import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { product } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { newTown } from '@askaround/test/helpers/demand.js';
import { listNotificationKinds, recordEvents } from '@askaround/test/helpers/notifications.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';

const api = await startTestApi();
after(api.close);

/** A live offer that links a product with one unit in stock. */
async function createLinkedOffer() {
  const town = newTown(api);
  const tray = product('Meat pie', { stock: 1 });
  const [seller, buyer] = [await town.seller('Ember', { products: [tray] }), await api.signIn()];
  const request = await town.ask(buyer);
  const offer = await seller.offer(request, { productId: tray.id });
  return { town, seller, buyer, request, offer, productPath: `/products/${tray.id}` };
}

const hideByStaff = (table, id) =>
  api.db.rows(`UPDATE ${table} SET hidden_by_staff = true WHERE id = $1`, [id]);

const CHANGES = [
  [
    'its product is deleted',
    'product_unavailable',
    ({ seller, productPath }) => seller.delete(productPath),
  ],
  [
    'its product’s stock is set to 0',
    'product_unavailable',
    ({ seller, productPath }) => seller.patch(productPath, { stock: 0 }),
  ],
  [
    'its product is switched off',
    'product_unavailable',
    ({ seller, productPath }) => seller.patch(productPath, { active: false }),
  ],
  [
    'its product sells out at its branch',
    'product_unavailable',
    ({ seller, productPath, offer }) =>
      seller.patch(productPath, { soldOutBranchIds: [offer.branchId] }),
  ],
  [
    'an order takes the last unit',
    'product_unavailable',
    ({ buyer, offer: { productId, branchId } }) =>
      buyer.post('/orders', { productId, branchId, quantity: 1, unitPrice: 1000 }),
  ],
  [
    'staff hide its product',
    'product_unavailable',
    ({ offer }) => hideByStaff('products', offer.productId),
  ],
  [
    'its branch closes',
    'branch_closed',
    ({ seller, offer }) =>
      seller.patch(`/branches/${offer.branchId}`, { closedUntil: offer.validUntil.slice(0, 10) }),
  ],
  [
    'staff hide its business',
    'business_unavailable',
    ({ offer }) => hideByStaff('businesses', offer.businessId),
  ],
];

for (const [name, expectedReason, applyChange] of CHANGES) {
  test(`an offer is withdrawn when ${name}`, async () => {
    const market = await createLinkedOffer();
    const path = `/offers/${market.offer.id}`;
    await applyChange(market);
    const { status, endReason } = await market.buyer.get(path);
    assert.deepEqual([status, endReason], ['withdrawn', expectedReason]);
    await assertApiError(market.buyer.post(`${path}/accept`, {}), 'offer_not_live');
  });
}

test('an offer survives a change of its product’s price and stock', async () => {
  const { seller, buyer, offer, productPath } = await createLinkedOffer();
  await seller.patch(productPath, { price: 2000, stock: 5 });
  assert.equal((await buyer.get(`/offers/${offer.id}`)).status, 'sent');
});

test('an offer that takes the last unit stays accepted', async () => {
  const { buyer, offer } = await createLinkedOffer();
  await buyer.post(`/offers/${offer.id}/accept`, {});
  assert.equal((await buyer.get(`/offers/${offer.id}`)).status, 'accepted');
});

for (const target of ['product', 'account']) {
  test(`the buyer’s request reloads when the seller deletes the ${target}`, async (t) => {
    const { seller, buyer, productPath } = await createLinkedOffer();
    const invalidations = await recordEvents(t, buyer, 'stale');
    await seller.delete(target === 'product' ? productPath : '/me');
    await waitUntil(() => assert.ok(invalidations.some(({ tags }) => tags.includes('Request'))));
  });
}

test('the buyer is notified of an offer', async () => {
  const { buyer } = await createLinkedOffer();
  assert.deepEqual(await listNotificationKinds(buyer), ['offer_received']);
});

test('a business is notified when the buyer accepts a rival’s offer', async () => {
  const { town, seller, buyer, request } = await createLinkedOffer();
  const rivalOffer = await (await town.seller('Ladle')).offer(request);
  await buyer.post(`/offers/${rivalOffer.id}/accept`, {});
  assert.deepEqual(await listNotificationKinds(seller), ['offer_declined']);
});
