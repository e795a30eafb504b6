import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';
import { newSeller } from './seller.js';

const api = await startTestApi();
after(api.close);

const titlesOf = (rows) => rows.map(({ title }) => title);
const topUp = (seller) =>
  seller.post('/credits/topup', { packId: 'credits_150', store: 'dev', receipt: randomUUID() });
const boost = (seller, productId, days) =>
  seller.post('/credits/spend', { kind: 'boost', productId, days });

test('a change to a product leaves the fields that it doesn’t send', async () => {
  const seller = await newSeller(api);
  const [{ id }] = [await seller.addBranch(100), await seller.addBranch(200)];
  const { url } = await seller.upload('listing', await jpeg());
  const given = { description: 'Smoky', stock: 4, photos: [url], branchIds: [id] };
  const rice = await seller.addProduct(' Rice ', { ...given, category: 'FOOD' });
  assert.deepEqual(rice, { ...rice, ...given, title: 'Rice', category: 'food', currency: 'NGN' });

  const path = `/products/${rice.id}`;
  assert.deepEqual(await seller.patch(path, { title: 'Jollof' }), { ...rice, title: 'Jollof' });
  const cleared = await seller.patch(path, { stock: null, branchIds: null });
  assert.deepEqual([cleared.stock, cleared.branchIds, cleared.branchCount], [null, null, 2]);
});

test('search finds a product by its new words and its seller’s new name', async () => {
  const seller = await newSeller(api);
  await seller.addBranch(100);
  const { id } = await seller.addProduct('Rice', { description: 'Smoky' });
  await seller.patch(`/products/${id}`, { title: 'Jollof' });
  await seller.patch(seller.path, { name: 'Lagoon' });

  for (const [q, found] of Object.entries({ jollof: 1, smoky: 1, lagoon: 1, rice: 0, ember: 0 })) {
    assert.equal((await seller.search({ q })).length, found, q);
  }
});

test('acceptance 12: a deleted product disappears from search', async () => {
  const seller = await newSeller(api);
  await seller.addBranch(100);
  await seller.addProduct('Rice');
  const { id } = await seller.addProduct('Beans');
  assert.equal((await seller.search()).length, 2);

  assert.deepEqual(await seller.delete(`/products/${id}`), { id, refunded: 0 });
  assert.deepEqual(titlesOf(await seller.search()), ['Rice']);
  await assertApiError(seller.get(`/products/${id}`), 'not_found');
});

test('the owner’s list is paged newest first, with hidden products and running boosts', async () => {
  const seller = await newSeller(api);
  await Promise.all([seller.addBranch(100), topUp(seller)]);
  const crepe = await seller.addProduct('Crêpe');
  await seller.addProduct('Beans', { active: false });
  await seller.addProduct('Yam');
  await boost(seller, crepe.id, 1);
  const { boostedUntil } = await boost(seller, crepe.id, 3);
  const list = (query) => seller.get(`${seller.path}/products`, query);

  const first = await list({ limit: 2 });
  assert.deepEqual(titlesOf(first.items), ['Yam', 'Beans']);
  assert.equal(first.items[1].hiddenBecause, 'inactive');
  const last = await list({ limit: 2, cursor: first.nextCursor });
  assert.deepEqual([last.items[0].boostedUntil, last.nextCursor], [boostedUntil, null]);
  assert.deepEqual(titlesOf((await list({ show: 'boosted' })).items), ['Crêpe']);
  assert.deepEqual(titlesOf((await list({ q: 'CREP' })).items), ['Crêpe']);
});

test('deleting a product refunds its unused whole days of boost, once', async () => {
  const seller = await newSeller(api);
  await Promise.all([seller.addBranch(100), topUp(seller)]);
  const { id } = await seller.addProduct('Rice');
  for (const days of [1, 3, 7]) await boost(seller, id, days);
  await api.db.rows(
    `UPDATE boosts SET starts_at = starts_at - $2::interval, ends_at = ends_at - $2::interval
     WHERE product_id = $1`,
    [id, '30 hours'],
  );

  const outcomes = await Promise.allSettled([1, 2, 3].map(() => seller.delete(`/products/${id}`)));
  const results = outcomes.map(({ value, reason }) => value?.refunded ?? reason.code);
  assert.deepEqual(results.sort(), [90, 'not_found', 'not_found']);
  const { balance, items } = await seller.get('/credits');
  assert.deepEqual([balance, items[0].kind, items[0].amount], [130, 'refund', 90]);
});

test('a boost that races a deletion is refused or refunded', async () => {
  const seller = await newSeller(api);
  await seller.addBranch(100);
  let { balance } = await topUp(seller);
  for (let round = 0; round < 6; round += 1) {
    const { id } = await seller.addProduct('Rice');
    const [boosted, deleted] = await Promise.allSettled([
      boost(seller, id, 7),
      seller.delete(`/products/${id}`),
    ]);
    if (boosted.reason) assert.equal(boosted.reason.code, 'not_found');
    else assert.ok(deleted.value.refunded >= 60);
    balance += (boosted.value?.amount ?? 0) + deleted.value.refunded;
  }
  assert.equal((await seller.get('/credits')).balance, balance);
});

test('bad input is refused at its field, and nothing is listed', async () => {
  const seller = await newSeller(api);
  const wrong = {
    title: [' ', 'x'.repeat(81), 7],
    category: ['cars', null],
    price: [-1, 12.5, '12,50', 10 ** 12 + 1, null],
    stock: [-1, 1.5, 2 ** 31],
    photos: [[...'1234567'], 'photo'],
    branchIds: ['all'],
  };
  for (const [field, values] of Object.entries(wrong)) {
    for (const value of values) {
      const adding = seller.addProduct('Rice', { [field]: value });
      assert.deepEqual(Object.keys((await assertApiError(adding, 'invalid_input')).fields), [
        field,
      ]);
    }
  }
  assert.equal((await seller.get(seller.path)).productCount, 0);
});

test('a product in a new category lists its seller in that category', async () => {
  const seller = await newSeller(api);
  await seller.addBranch(100);
  await seller.addProduct('Rice, 50 kg', { category: 'bulk' });
  assert.equal((await seller.search({ type: 'businesses', category: 'bulk' })).length, 1);
});

test('moving a product to another category adds that category to its business', async () => {
  const seller = await newSeller(api);
  const { id } = await seller.addProduct('Rice');
  await seller.patch(`/products/${id}`, { category: 'bulk' });
  assert.deepEqual((await seller.get(seller.path)).categories, ['food', 'bulk']);
});

test('the reply to a price change leaves out a long list of branch ids', async () => {
  const branches = Array.from({ length: 201 }, () => branch());
  const [chain] = await loadShops(
    api,
    shop('Chain', { branches, products: [product('Rice', { at: branches })] }),
  );
  const owner = await api.signIn(chain.ownerEmail);
  const path = `/products/${chain.products[0].id}`;
  assert.equal('branchIds' in (await owner.patch(path, { price: 5 })), false);
  assert.equal((await owner.get(path)).branchIds.length, 201);
});
