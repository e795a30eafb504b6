import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { boost, topUp } from '@askaround/test/helpers/credits.js';

const api = await startTestApi();
after(api.close);

let towns = 0;
const newTown = () => ({ lat: 10, lng: towns++ });

const buyersAround = (from) =>
  [0, 72, 144, 216, 288].map((bearing) => pointAt(from, 1000, bearing));

/** Sellers with a branch right beside each of the preview's buyers. */
const rivals = (from, count, given) =>
  Array.from({ length: count }, () =>
    shop('Rival', {
      branches: buyersAround(from).map((buyer) => branch(10, { from: buyer })),
      products: [product('Stew', given)],
    }),
  );

/** Loads a shop among others, and previews its last product. */
async function previewOf(given, ...others) {
  const [ember] = await loadShops(api, shop('Ember', given), ...others);
  const owner = await api.signIn(ember.ownerEmail);
  const path = `/products/${ember.products.at(-1).id}/boost-preview`;
  return { owner, path, ...(await owner.get(path)) };
}

const ranksOf = ({ branches: [{ rank, boostedRank, gains }] }) => [rank, boostedRank, gains];

test('the ranks are those that buyers’ searches give, before the boost and after', async () => {
  const from = newTown();
  const scattered = Array.from({ length: 45 }, (_, index) =>
    shop('Rival', {
      branches: [branch(50 * index, { from, bearing: 37 * index ** 2 })],
      products: [product('Stew', { boosted: index % 4 === 0 })],
    }),
  );
  const preview = await previewOf({ from, branches: [0] }, scattered);
  const { owner, product: tray } = preview;

  async function middleRank() {
    const searches = buyersAround(from).map((buyer) =>
      owner.get('/search', { ...buyer, category: 'food', perSeller: 3, limit: 50 }),
    );
    const ranks = (await Promise.all(searches)).map(
      ({ items }) => items.findIndex(({ id }) => id === tray.id) + 1,
    );
    return ranks.sort((a, b) => a - b)[2];
  }
  const before = await middleRank();
  await topUp(owner);
  await boost(owner, tray.id);

  assert.deepEqual(ranksOf(preview), [before, await middleRank(), true]);
  assert.deepEqual((await owner.get(preview.path)).branches, preview.branches);
});

test('closer boosts stay ahead, and other categories don’t count', async () => {
  const from = newTown();
  const preview = await previewOf(
    { from, branches: [0] },
    rivals(from, 6),
    rivals(from, 2, { boosted: true }),
    rivals(from, 3, { boosted: true, category: 'stuffs' }),
  );
  assert.deepEqual(ranksOf(preview), [9, 3, true]);
  assert.equal(preview.branches[0].otherBoosts, 2);
});

test('a product that is first, or behind boosts alone, gains nothing', async () => {
  assert.deepEqual(ranksOf(await previewOf({ from: newTown() })), [1, 1, false]);
  const from = newTown();
  const behind = await previewOf({ from, branches: [0] }, rivals(from, 1, { boosted: true }));
  assert.deepEqual(ranksOf(behind), [2, 2, false]);
});

test('ranks stop at 100', async () => {
  for (const [count, rank] of [
    [99, 100],
    [100, null],
  ]) {
    const from = newTown();
    const preview = await previewOf({ from, branches: [0] }, rivals(from, count));
    assert.deepEqual([...ranksOf(preview), preview.branches[0].folded], [rank, 1, true, false]);
  }
});

test('a seller’s fourth item is folded away until it is boosted', async () => {
  const preview = await previewOf({ from: newTown(), products: ['A', 'B', 'C', 'D'] });
  assert.deepEqual([...ranksOf(preview), preview.branches[0].folded], [null, 1, true, true]);
});

test('it covers five of the branches that sell the product', async () => {
  const from = newTown();
  const branches = [...'ABCDEFGH'].map((name, index) => branch(5000 * index, { from, name }));
  const preview = await previewOf({
    branches,
    products: [product('Tray', { at: branches.slice(2) })],
  });
  assert.equal(preview.branches.map(({ name }) => name).join(''), 'CDEFG');
  assert.equal(preview.product.branchCount, 6);
});

test('a hidden product says why, and only its owner may look', async () => {
  const preview = await previewOf({ from: newTown(), products: [product('Tray', { stock: 0 })] });
  assert.deepEqual([preview.product.hiddenBecause, preview.branches], ['out_of_stock', []]);
  await assertApiError((await api.signIn()).get(preview.path), 'forbidden');
});
