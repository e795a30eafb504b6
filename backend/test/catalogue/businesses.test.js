import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@askaround/common/limits';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, ORIGIN, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';
import { newSeller } from './seller.js';

const api = await startTestApi();
after(api.close);

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/** Makes six calls at once where there is room for two, and returns a refusal's message. */
async function raceForLastTwo(call) {
  const outcomes = await Promise.allSettled(times(6, call));
  const refusals = outcomes.flatMap(({ reason }) => reason ?? []);
  assert.deepEqual(
    refusals.map(({ status }) => status),
    [409, 409, 409, 409],
  );
  return refusals[0].message;
}

test('an account keeps several businesses, and changes only what it sends', async () => {
  const seller = await newSeller(api, { categories: ['Food', 'food', 'BULK'], description: 'Hot' });
  await seller.post('/businesses', { name: 'Fixwell', categories: ['services'] });
  await newSeller(api, { name: 'Another’s' });
  const { items } = await seller.get('/businesses');
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Ember', 'Fixwell'],
  );
  assert.deepEqual(items[0].categories, ['food', 'bulk']);

  const { url: logoUrl } = await seller.upload('listing', await jpeg());
  assert.deepEqual(await seller.patch(seller.path, { logoUrl }), { ...seller.business, logoUrl });
  const unasked = { logoUrl: null, verification: 'verified' };
  assert.deepEqual(await seller.patch(seller.path, unasked), seller.business);
});

test('another account can neither change a business nor read its own lists', async () => {
  const [seller, other] = [await newSeller(api), await newSeller(api)];
  const [branch, product] = [await seller.addBranch(100), await seller.addProduct('Rice')];
  const calls = [
    ['patch', seller.path, { name: 'Mine' }],
    ['post', `${seller.path}/branches`, branch],
    ['post', `${seller.path}/products`, product],
    ['post', `${seller.path}/verification`, { docUrls: ['/media/any'] }],
    ['get', `${seller.path}/products`],
    ['get', `${seller.path}/branch-ids`],
    ['get', `/branches/${branch.id}/removal`],
    ['patch', `/branches/${branch.id}`, { name: 'Mine' }],
    ['delete', `/branches/${branch.id}`],
    ['patch', `/products/${product.id}`, { price: 1 }],
    ['delete', `/products/${product.id}`],
  ];
  for (const [method, ...call] of calls) {
    await assertApiError(other[method](...call), 'forbidden');
    await assertApiError(api.stranger[method](...call), 'signed_out');
  }
  assert.deepEqual(await seller.get(`/products/${product.id}`), product);
});

test('a business can’t use another’s branches or pictures', async () => {
  const [seller, other] = [await newSeller(api), await newSeller(api)];
  const { id } = await other.addBranch(100);
  const { url } = await other.upload('listing', await jpeg());
  await assertApiError(seller.addProduct('Rice', { branchIds: [id] }), 'unknown_branch');
  await assertApiError(seller.addProduct('Rice', { photos: [url] }), 'not_your_upload');
  await assertApiError(seller.patch(seller.path, { logoUrl: url }), 'not_your_upload');
  const rice = await seller.addProduct('Rice');
  await assertApiError(seller.patch(`/products/${rice.id}`, { photos: [url] }), 'not_your_upload');
});

test('a retried write makes one branch', async () => {
  const seller = await newSeller(api);
  const add = () =>
    seller.post(`${seller.path}/branches`, { name: 'Sabo', ...ORIGIN }, { 'Idempotency-Key': 'a' });
  await Promise.all(times(4, add));
  assert.equal((await seller.get(seller.path)).branchCount, 1);
});

test('a product saved while its branch is removed never passes to the next branch', async () => {
  const seller = await newSeller(api);
  for (let round = 0; round < 8; round += 1) {
    const { id } = await seller.addBranch(100);
    const [added] = await Promise.allSettled([
      seller.addProduct('Fish', { branchIds: [id] }),
      seller.delete(`/branches/${id}`),
    ]);
    await seller.addBranch(200);
    if (added.reason) assert.equal(added.reason.code, 'unknown_branch');
    else assert.deepEqual((await seller.get(`/products/${added.value.id}`)).branchIds, []);
  }
});

test('parallel calls can’t pass the limit on businesses', async () => {
  const owner = await api.signIn();
  const add = () => owner.post('/businesses', { name: 'Stall', categories: ['food'] });
  await Promise.all(times(LIMITS.businessesPerOwner - 2, add));
  assert.equal(await raceForLastTwo(add), 'An account can have at most 20 businesses.');
});

test('parallel calls can’t pass the limits on branches and products', async () => {
  const [chain] = await loadShops(
    api,
    shop('Chain', {
      branches: times(LIMITS.branchesPerBusiness - 2, (index) => index * 10),
      products: times(LIMITS.productsPerBusiness - 2, (index) => `Item ${index}`),
    }),
  );
  const owner = await api.signIn(chain.ownerEmail);
  const adding = (kind, body) => () => owner.post(`/businesses/${chain.id}/${kind}`, body);

  const addBranch = adding('branches', { name: 'Newest', ...ORIGIN });
  assert.equal(await raceForLastTwo(addBranch), 'A business can have at most 5,000 branches.');

  const { ids } = await owner.get(`/businesses/${chain.id}/branch-ids`);
  const rice = { title: 'Rice', category: 'food', price: 1, branchIds: ids.slice(1) };
  const message = await raceForLastTwo(adding('products', rice));
  assert.equal(message, 'A business can have at most 10,000 products.');
  const { items } = await owner.get(`/businesses/${chain.id}/products`);
  assert.equal(items[0].branchCount, 4999);
});
