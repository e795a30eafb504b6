import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';

const api = await startTestApi();
after(api.close);
const stranger = await api.signIn();

async function createShop(productFields) {
  const [line] = await loadShops(
    api,
    shop('Ember', { products: [product('Rice', productFields)] }),
  );
  const [{ id: productId }] = line.products;
  return {
    businessId: line.id,
    productId,
    owner: await api.signIn(line.ownerEmail),
    businessPaths: [
      `/businesses/${line.id}`,
      `/businesses/${line.id}/branches`,
      `/branches/${line.branches[0].id}`,
    ],
    productPaths: [
      `/products/${productId}`,
      `/businesses/${line.id}/branches?productId=${productId}`,
    ],
  };
}

const hideByStaff = (table, id) =>
  api.db.rows(`UPDATE ${table} SET hidden_by_staff = true, hidden_reason = 'Scam' WHERE id = $1`, [
    id,
  ]);

async function assertOnlyOwnerReads(owner, paths) {
  for (const path of paths) {
    await assertApiError(stranger.get(path), 'not_found');
    await assert.doesNotReject(owner.get(path));
  }
}

for (const [state, fields] of Object.entries({
  'is turned off': { active: false },
  'is an unverified loan': { category: 'cash' },
  'is an unverified loan with no stock': { category: 'cash', stock: 0 },
  'has no branch': { at: [] },
})) {
  test(`only its owner can read a product that ${state}`, async () => {
    const { owner, productPaths } = await createShop(fields);
    await assertOnlyOwnerReads(owner, productPaths);
  });
}

test('a sold-out product stays readable, as unavailable', async () => {
  const { productId } = await createShop({ stock: 0 });
  const { available, hiddenBecause } = await stranger.get(`/products/${productId}`);
  assert.deepEqual([available, hiddenBecause], [false, undefined]);
});

test('only its owner can read a product that staff hid', async () => {
  const { owner, productId, productPaths } = await createShop();
  await hideByStaff('products', productId);
  await assertOnlyOwnerReads(owner, productPaths);
});

test('only its owner can read any part of a business that staff hid', async () => {
  const { owner, businessId, businessPaths, productPaths } = await createShop();
  await hideByStaff('businesses', businessId);
  await assertOnlyOwnerReads(owner, [...businessPaths, ...productPaths]);
});

test('an owner reads why staff hid a product, and can’t undo it', async () => {
  const { owner, productId } = await createShop();
  await hideByStaff('products', productId);
  const saved = await owner.patch(`/products/${productId}`, {
    active: true,
    hidden_by_staff: false,
  });
  assert.deepEqual([saved.hiddenBecause, saved.hiddenReason], ['hidden_by_staff', 'Scam']);
});

test('no catalogue call gives a stranger the owner’s user id', async () => {
  const { owner, businessPaths, productPaths } = await createShop();
  for (const path of [...businessPaths, ...productPaths]) {
    assert.ok(!JSON.stringify(await stranger.get(path)).includes(owner.user.id), path);
  }
});
