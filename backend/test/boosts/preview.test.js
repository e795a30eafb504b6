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

const getBuyerPositions = (from) =>
  [0, 72, 144, 216, 288].map((bearing) => pointAt(from, 1000, bearing));

/** Sellers with a branch right beside each of the preview's buyers. */
const createRivals = (from, count, given) =>
  Array.from({ length: count }, () =>
    shop('Rival', {
      branches: getBuyerPositions(from).map((buyer) => branch(10, { from: buyer })),
      products: [product('Stew', given)],
    }),
  );

/** Loads a shop among others, and previews its last product. */
async function loadAndPreview(given, ...others) {
  const [ember] = await loadShops(api, shop('Ember', given), ...others);
  const owner = await api.signIn(ember.ownerEmail);
  const path = `/products/${ember.products.at(-1).id}/boost-preview`;
  return { owner, path, ...(await owner.get(path)) };
}

const getRanks = ({ branches: [{ rank, boostedRank, gains }] }) => [rank, boostedRank, gains];

test('rank and boostedRank are the medians of five buyers’ searches, before the boost and after', async () => {
  const from = newTown();
  const scattered = Array.from({ length: 45 }, (_, index) =>
    shop('Rival', {
      branches: [branch(50 * index, { from, bearing: 37 * index ** 2 })],
      products: [product('Stew', { boosted: index % 4 === 0 })],
    }),
  );
  const preview = await loadAndPreview({ from, branches: [0] }, scattered);
  const { owner, product: tray } = preview;

  async function searchMedianRank() {
    const searches = getBuyerPositions(from).map((buyer) =>
      owner.get('/search', { ...buyer, category: 'food', perSeller: 3, limit: 50 }),
    );
    const ranks = (await Promise.all(searches)).map(
      ({ items }) => items.findIndex(({ id }) => id === tray.id) + 1,
    );
    return ranks.sort((a, b) => a - b)[2];
  }
  const before = await searchMedianRank();
  await topUp(owner);
  await boost(owner, tray.id);

  assert.deepEqual(getRanks(preview), [before, await searchMedianRank(), true]);
  assert.deepEqual((await owner.get(preview.path)).branches, preview.branches);
});

test('closer boosts stay ahead, and other categories don’t count', async () => {
  const from = newTown();
  const preview = await loadAndPreview(
    { from, branches: [0] },
    createRivals(from, 6),
    createRivals(from, 2, { boosted: true }),
    createRivals(from, 3, { boosted: true, category: 'stuffs' }),
  );
  assert.deepEqual(getRanks(preview), [9, 3, true]);
  assert.equal(preview.branches[0].otherBoosts, 2);
});

test('a product that is first for every buyer gains nothing', async () => {
  assert.deepEqual(getRanks(await loadAndPreview({ from: newTown() })), [1, 1, false]);
});

test('a gain for buyers near the door counts, even if the median does not move', async () => {
  const from = newTown();
  const behind = await loadAndPreview(
    { from, branches: [0] },
    createRivals(from, 1, { boosted: true }),
  );
  assert.deepEqual(getRanks(behind), [2, 2, true]);
});

test('ranks stop at 100', async () => {
  for (const [count, rank] of [
    [99, 100],
    [100, null],
  ]) {
    const from = newTown();
    const preview = await loadAndPreview({ from, branches: [0] }, createRivals(from, count));
    assert.deepEqual([...getRanks(preview), preview.branches[0].folded], [rank, 1, true, false]);
  }
});

test('a seller’s fourth item is folded away until it is boosted', async () => {
  const preview = await loadAndPreview({ from: newTown(), products: ['A', 'B', 'C', 'D'] });
  assert.deepEqual([...getRanks(preview), preview.branches[0].folded], [null, 1, true, true]);
});

test('it covers five of the branches that sell the product', async () => {
  const from = newTown();
  const branches = [...'ABCDEFGH'].map((name, index) => branch(5000 * index, { from, name }));
  const preview = await loadAndPreview({
    branches,
    products: [product('Tray', { at: branches.slice(2) })],
  });
  assert.equal(preview.branches.map(({ name }) => name).join(''), 'CDEFG');
  assert.equal(preview.product.branchCount, 6);
});

test('a hidden product says why, and only its owner may look', async () => {
  const preview = await loadAndPreview({
    from: newTown(),
    products: [product('Tray', { stock: 0 })],
  });
  assert.deepEqual([preview.product.hiddenBecause, preview.branches], ['out_of_stock', []]);
  await assertApiError((await api.signIn()).get(preview.path), 'forbidden');
});
