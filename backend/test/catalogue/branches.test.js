import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import fc from 'fast-check';
import { newSeller } from './seller.js';

const api = await startTestApi();
after(api.close);

const distancesOf = async (seller) =>
  Object.fromEntries((await seller.search()).map((row) => [row.title, row.distanceM]));

test('adding, moving and removing a branch show in the very next search', async () => {
  const seller = await newSeller(api);
  await seller.addProduct('Rice');
  assert.deepEqual(await distancesOf(seller), {});
  await seller.addBranch(9000);
  const { id } = await seller.addBranch(2000, { hours: 'Daily' });
  assert.deepEqual(await distancesOf(seller), { Rice: 2000 });

  await seller.patch(`/branches/${id}`, { name: 'Sabo', ...pointAt(ORIGIN, 500, 90) });
  const [{ distanceM, branch }] = await seller.search();
  assert.deepEqual([distanceM, branch.name, branch.hours], [500, 'Sabo', 'Daily']);

  await seller.delete(`/branches/${id}`);
  assert.deepEqual(await distancesOf(seller), { Rice: 9000 });
  await assertApiError(seller.delete(`/branches/${id}`), 'not_found');
});

test('a new branch inherits nothing from a removed one, but can take the whole range', async () => {
  const seller = await newSeller(api);
  const old = await seller.addBranch(100);
  const fish = await seller.addProduct('Fish', { branchIds: [old.id] });
  const sellsFish = async () => (await seller.get(`/products/${fish.id}`)).branchIds;

  await seller.delete(`/branches/${old.id}`);
  await seller.addBranch(200);
  assert.deepEqual(await sellsFish(), []);
  const full = await seller.addBranch(300, { wholeRange: true });
  assert.deepEqual(await sellsFish(), [full.id]);
});

test('the owner is told which products a removal would leave with no branch', async () => {
  const seller = await newSeller(api);
  const [first, second] = [await seller.addBranch(100), await seller.addBranch(200)];
  await seller.addProduct('Everywhere');
  await seller.addProduct('Both', { branchIds: [first.id, second.id] });
  await seller.addProduct('First', { branchIds: [first.id] });
  await seller.addProduct('Second', { branchIds: [second.id] });
  const preview = (query) => seller.get(`/branches/${first.id}/removal`, query);
  const outline = ({ count, items }) => [count, ...items.map(({ title }) => title)];

  assert.deepEqual(outline(await preview()), [1, 'First']);
  await seller.delete(`/branches/${second.id}`);
  const page = await preview({ limit: 2 });
  assert.deepEqual(outline(page), [3, 'Everywhere', 'Both']);
  assert.deepEqual(outline(await preview({ cursor: page.nextCursor })), [3, 'First']);
});

test('zero is a position, and a blank or impossible one is refused at its field', async () => {
  const seller = await newSeller(api);
  const { lat, lng } = await seller.addBranch(0, { lat: 0, lng: '0' });
  assert.deepEqual([lat, lng], [0, 0]);
  for (const wrong of ['', null, undefined, 91, 'north']) {
    const { fields } = await assertApiError(seller.addBranch(0, { lat: wrong }), 'invalid_input');
    assert.deepEqual(Object.keys(fields), ['lat']);
  }
});

test('after any run of changes, search shows each product from the nearest branch that sells it', async () => {
  const step = fc.record({
    kind: fc.constantFrom('add', 'add', 'addWithRange', 'remove', 'move', 'choose', 'everywhere'),
    pick: fc.nat(255),
  });

  async function agreesWithModel(steps) {
    const seller = await newSeller(api);
    const products = [
      await seller.addProduct('A', { branchIds: [] }),
      await seller.patch(`/products/${(await seller.addProduct('B')).id}`, { branchIds: [] }),
    ];
    assert.equal(products[0].branchIds, null);
    const metresTo = new Map();

    for (const [index, { kind, pick }] of steps.entries()) {
      const [ids, metres, product] = [[...metresTo.keys()], pick * 50, products[index % 2]];
      const picked = ids[pick % ids.length];
      if (kind.startsWith('add')) {
        const { id } = await seller.addBranch(metres, { wholeRange: kind === 'addWithRange' });
        metresTo.set(id, metres);
        if (kind === 'addWithRange') for (const each of products) each.branchIds?.push(id);
      } else if (kind === 'remove' && picked) {
        await seller.delete(`/branches/${picked}`);
        metresTo.delete(picked);
      } else if (kind === 'move' && picked) {
        await seller.patch(`/branches/${picked}`, pointAt(ORIGIN, metres, 0));
        metresTo.set(picked, metres);
      } else {
        product.branchIds = kind === 'choose' ? ids.filter((_, bit) => (pick >> bit) & 1) : null;
        await seller.patch(`/products/${product.id}`, { branchIds: product.branchIds });
      }

      const expected = products.flatMap(({ title, branchIds }) => {
        const selling = [...metresTo].filter(([id]) => branchIds?.includes(id) ?? true);
        return selling.length > 0 ? [[title, Math.min(...selling.map(([, away]) => away))]] : [];
      });
      assert.deepEqual(await distancesOf(seller), Object.fromEntries(expected));
    }
  }
  const runs = fc.array(step, { minLength: 8, maxLength: 16 });
  await fc.assert(fc.asyncProperty(runs, agreesWithModel), { seed: 3, numRuns: 12 });
});
