import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { metresBetween, pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import {
  branch,
  inDays,
  loadShops,
  ORIGIN,
  product,
  shop,
} from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const [near, far] = [branch(2000, { name: 'Marché Sabo' }), branch(9000, { name: 'Harbour' })];
const [ember] = await loadShops(
  api,
  shop('Ember', {
    verification: 'rejected',
    branches: [far, near],
    products: [
      product('Rice', { boostedUntil: inDays(-1) }),
      product('Fish', { at: [far], boosted: true }),
      product('Soup', { stock: 0, boosted: true }),
      product('Loan', { category: 'cash' }),
      product('Stew', { active: false }),
      product('Yam', { at: [] }),
    ],
  }),
);
const owner = await api.signIn(ember.ownerEmail);
const [rice, fish, ...hidden] = ember.products;

async function seen(path, query) {
  const { branch: shown, distanceM, branchCount, boosted } = await buyer.get(path, query);
  return [shown.id, distanceM, branchCount, boosted];
}

async function branchNames(query) {
  const { items } = await buyer.get(`/businesses/${ember.id}/branches`, query);
  return items.map(({ name }) => name);
}

test('a business is seen from its nearest branch, or the one asked for', async () => {
  const path = `/businesses/${ember.id}`;
  assert.deepEqual(await seen(path, ORIGIN), [near.id, 2000, 2, false]);
  assert.deepEqual(await seen(path, { ...ORIGIN, branchId: far.id }), [far.id, 9000, 2, true]);
  assert.deepEqual(await seen(path, { branchId: near.id }), [near.id, null, 2, false]);
});

test('a product is seen only from a branch that sells it', async () => {
  const atNear = { ...ORIGIN, branchId: near.id };
  assert.deepEqual(await seen(`/products/${rice.id}`, ORIGIN), [near.id, 2000, 2, false]);
  assert.deepEqual(await seen(`/products/${fish.id}`, atNear), [far.id, 9000, 1, true]);
  assert.deepEqual(await branchNames({ ...ORIGIN, productId: fish.id }), ['Harbour']);
});

test('the owner learns why each product is hidden', async () => {
  const views = await Promise.all(hidden.map(({ id }) => owner.get(`/products/${id}`)));
  assert.deepEqual(
    views.map((view) => view.hiddenBecause),
    ['out_of_stock', 'unverified', 'inactive', 'no_branch'],
  );
});

test('a rejection is shown only to the owner', async () => {
  const shared = await buyer.get(`/businesses/${ember.id}`);
  assert.deepEqual([shared.verification, 'rejectReason' in shared], ['none', false]);
  const own = await owner.get(`/businesses/${ember.id}`);
  assert.deepEqual([own.verification, own.productCount, own.isOwn], ['rejected', 6, true]);
});

test('branches go by name with no position, and can be narrowed by parts of words', async () => {
  assert.deepEqual(await branchNames(), ['Harbour', 'Marché Sabo']);
  assert.deepEqual(await branchNames({ q: ' sab  MARCHE ' }), ['Marché Sabo']);
  assert.deepEqual(await branchNames({ q: 'harbour, market' }), ['Harbour']);
  assert.deepEqual(await branchNames({ q: 'h%r\\' }), []);
});

test('a buyer who walks on between pages meets each branch once, nearest first', async () => {
  const spread = Array.from({ length: 130 }, (_, n) => branch((n % 40) * 700, { bearing: n * 47 }));
  const [chain] = await loadShops(api, shop('Chain', { branches: spread }));

  const rows = [];
  let cursor;
  do {
    const from = cursor ? pointAt(ORIGIN, 300, 90) : ORIGIN;
    const page = await buyer.get(`/businesses/${chain.id}/branches`, { ...from, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  assert.equal(new Set(rows.map(({ id }) => id)).size, 130);
  assert.deepEqual(
    rows.map(({ distanceM }) => distanceM),
    spread.map((each) => metresBetween(ORIGIN, each)).sort((a, b) => a - b),
  );
});

test('half a position, a bad cursor and unknown ids are refused', async () => {
  const branches = `/businesses/${ember.id}/branches`;
  await assertApiError(buyer.get(branches, { lat: 0 }), 'invalid_input');
  await assertApiError(buyer.get(branches, { lat: '', lng: 3 }), 'invalid_input');
  await assertApiError(buyer.get(branches, { cursor: 'MQ' }), 'bad_cursor');
  await assertApiError(buyer.get(branches, { productId: randomUUID() }), 'not_found');
  for (const kind of ['businesses', 'branches', 'products']) {
    await assertApiError(buyer.get(`/${kind}/${randomUUID()}`), 'not_found');
  }
});
