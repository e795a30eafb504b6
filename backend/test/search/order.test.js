import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, inDays, product } from '@askaround/test/helpers/catalogue.js';
import { openTown, readPages, listRows, times, listTitles } from './pages.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();
const town = (...given) => openTown(api, buyer, ...given);

const stall = (title, metres, given) => [
  title,
  { branches: [metres], products: [product(title, given)] },
];
const boosted = { boosted: true };
const keepMatches = (page) => ({ items: page.items.filter((row) => !row.related) });
const countIds = (rows) => [rows.length, new Set(rows.map((row) => row.id)).size];

for (const [name, from, places, distances] of [
  [
    'a degree of longitude is short in the north',
    [60, 10],
    [
      [60.017, 10],
      [60, 10.03],
    ],
    [1668, 1890],
  ],
  ['a shop across the date line is found', [-16.8, 179.995], [[-16.8, -179.995]], [1064]],
  ['a shop across the pole is found', [89.99, 0], [[89.99, 180]], [2224]],
  ['zero is a latitude', [0, 32.5], [[0, 32.51]], [1112]],
  ['a buyer in the shop is 0 m away', [51.550249, -0.132918], [[51.550249, -0.132918]], [0]],
]) {
  test(name, async () => {
    const shops = places.map(([lat, lng]) => ['Shop', { branches: [branch(0, { lat, lng })] }]);
    const { search } = await town(shops, { lat: from[0], lng: from[1] });
    for (const query of [{}, { q: 'item' }, { type: 'businesses' }]) {
      assert.deepEqual(
        (await search(query)).items.map((row) => row.distanceM),
        distances,
      );
    }
  });
}

test('a boost leads its own band and no other', async () => {
  const { search } = await town([
    stall('Next band', 2000, boosted),
    stall('Plain', 100),
    stall('Edge', 1999, boosted),
  ]);
  const page = await search();
  assert.deepEqual(listTitles(page), ['Edge', 'Plain', 'Next band']);
  assert.deepEqual(
    page.items.map((row) => row.band),
    [0, 0, 1],
  );
  assert.deepEqual(page.closest, page.items[1]);
});

test('thirty boosts at 3 km stay behind a plain item at 500 m', async () => {
  const { search } = await town([
    ...times(30, () => stall('Far', 3000, boosted)),
    stall('Near', 500),
  ]);
  assert.equal(listTitles(await search())[0], 'Near');
});

test('a boost at 1,900 m passes 500 nearer plain items', async () => {
  const { search } = await town([
    ...times(500, (index) => stall('Plain', 10 + index)),
    stall('Boost', 1900, boosted),
  ]);
  const page = await search({ limit: 1 });
  assert.deepEqual([listTitles(page), page.closest.distanceM], [['Boost'], 10]);
});

test('a boost counts only between its start and its end', async () => {
  const { search, shops } = await town([
    stall('Plain', 100),
    stall('Ended', 200, { boostedUntil: inDays(-0.01) }),
    stall('Later', 300, boosted),
  ]);
  await api.db.rows(`UPDATE boosts SET starts_at = $1 WHERE product_id = $2`, [
    inDays(1),
    shops[2].products[0].id,
  ]);
  assert.deepEqual(listTitles(await search()), ['Plain', 'Ended', 'Later']);
});

test('the radius includes its last metre, and the end offers one that finds more', async () => {
  const { search } = await town([
    stall('Inside', 5000),
    stall('Outside', 5001, boosted),
    stall('Too far', 100_001),
  ]);
  const page = await search({ radiusKm: 5 });
  assert.deepEqual([listTitles(page), page.wider], [['Inside'], { distanceM: 5001, radiusKm: 6 }]);
  assert.deepEqual((await search({ radiusKm: 1 })).wider, { distanceM: 5000, radiusKm: 5 });
  assert.equal((await search({ radiusKm: 6 })).wider, null);
});

test('acceptance 5: a seller shows its 2 km branch, and an item the 9 km one that sells it', async () => {
  const { search, shops } = await town((from) => {
    const far = branch(9000, { from });
    return [
      ['Chain', { branches: [far, 2000], products: [product('Drum', { at: [far], ...boosted })] }],
    ];
  });
  const [far, near] = shops[0].branches;
  const summary = ({ items }) =>
    items.map((row) => [row.branch.id, row.distanceM, row.otherBranches, row.boosted]);
  assert.deepEqual(summary(await search({ type: 'businesses' })), [[near.id, 2000, 1, false]]);
  assert.deepEqual(summary(await search()), [[far.id, 9000, 0, true]]);
});

test('in a chain of 150, an item counts only its other branches in range that have it', async () => {
  const { search } = await town((from) => {
    const inRange = times(149, (index) => branch(100 + index, { from }));
    const outOfRange = branch(9000, { from });
    const [nearest, other, soldOut] = inRange.slice(-3);
    const drum = product('Drum', {
      at: [nearest, other, soldOut, outOfRange],
      soldOutBranchIds: [soldOut.id],
    });
    return [['Chain', { branches: [...inRange, outOfRange], products: [drum, product('Lamp')] }]];
  });
  const { items } = await search({ radiusKm: 5 });
  assert.deepEqual(
    items.map((row) => [row.title, row.distanceM, row.otherBranches]),
    [
      ['Lamp', 100, 100],
      ['Drum', 246, 1],
    ],
  );
});

test('of two equally near branches, a seller shows the one that sells its boosted item', async () => {
  const { search } = await town((from) => {
    const east = branch(700, { from, bearing: 90, name: 'East' });
    return [
      ['Twins', { branches: [700, east], products: [product('Drum', { at: [east], ...boosted })] }],
    ];
  });
  const [row] = (await search({ type: 'businesses' })).items;
  assert.deepEqual([row.branch.name, row.boosted], ['East', true]);
});

test('a seller passes the words and the price with the same item', async () => {
  const products = [product('Laptop', { price: 310_000 }), product('Mouse', { price: 2000 })];
  const { search } = await town([['Laptop World', { products }]]);
  const findSellers = async (maxPrice) =>
    listTitles(await search({ type: 'businesses', q: 'laptop', maxPrice }).then(keepMatches));

  assert.deepEqual(await findSellers(25_000), []);
  assert.deepEqual(await findSellers(400_000), ['Laptop World']);
});

test('a seller is in the category of each of its items', async () => {
  const products = [product('Chair', { category: 'stuffs' })];
  const { search } = await town([['Canteen', { categories: ['food'], products }]]);

  assert.deepEqual(listTitles(await search({ type: 'businesses', category: 'stuffs' })), [
    'Canteen',
  ]);
});

test('in the one list, a seller has a row only when it has no item there', async () => {
  const { search } = await town([
    ['New Canteen', { branches: [80], products: [] }],
    ['Old Canteen', { branches: [200], products: ['Suya'] }],
  ]);

  const page = await search({ type: 'all', category: 'food' });

  assert.deepEqual(listTitles(page), ['New Canteen', 'Suya']);
  assert.deepEqual(
    page.items.map((row) => row.kind),
    ['business', 'item'],
  );
});

test('a boost never lifts a related row among the matches', async () => {
  const { search } = await town([stall('Cover for sofa', 100, boosted), stall('Sofa', 900)]);

  const matches = await search({ q: 'sofa' });
  const related = await search({ q: 'sofa', cursor: matches.relatedCursor });

  assert.deepEqual([matches, related].map(listTitles), [['Sofa'], ['Cover for sofa']]);
  assert.equal(related.relatedCursor, null);
});

test('a related cursor skips a frequent level that has no row in range', async () => {
  await town([['Warehouse', { products: times(250, () => 'Cover for piano') }]]);
  const { search } = await town([
    stall('Piano', 900),
    stall('Lamp', 100, { description: 'Lights a piano' }),
  ]);

  const { relatedCursor } = await search({ q: 'piano' });

  assert.deepEqual(listTitles(await search({ q: 'piano', cursor: relatedCursor })), ['Lamp']);
});

test('with no match in range, page one has related rows and the distance to a match', async () => {
  const { search } = await town([stall('Cover for sofa', 100), stall('Sofa', 7100)]);

  const { items, wider } = await search({ q: 'sofa', radiusKm: 5 });

  assert.deepEqual(
    items.map((row) => [row.title, row.related]),
    [['Cover for sofa', true]],
  );
  assert.deepEqual(wider, { distanceM: 7100, radiusKm: 8 });
});

test('items and shops on one pin each come once', async () => {
  const oneShop = await town([['Shop', { products: times(45, String) }]]);
  assert.deepEqual(countIds(listRows(await readPages(oneShop.search))), [45, 45]);
  const mall = await town(times(250, () => stall('Stall', 100)));
  assert.deepEqual(countIds(listRows(await readPages(mall.search))), [250, 250]);
});

test('300 chains of four branches are 300 sellers', async () => {
  const chain = (index) => ['Chain', { branches: times(4, (nth) => 10 * index + 1500 * nth) }];
  const { search } = await town(times(300, chain));
  assert.deepEqual(countIds(listRows(await readPages(search, { type: 'businesses' }))), [300, 300]);
});

test('a search of one business finds an item sold only at its hundredth branch', async () => {
  const { search, shops } = await town((from) => {
    const branches = times(100, (index) => branch(100 * (index + 1), { from }));
    return [['Chain', { branches, products: [product('Drum', { at: [branches.at(-1)] })] }]];
  });

  const { items } = await search({ businessId: shops[0].id });

  assert.deepEqual(
    items.map((row) => row.distanceM),
    [10_000],
  );
});

test('a buyer who moves 300 m while a boost ends sees no repeat and no gap', async () => {
  const plain = times(5, (index) => stall(`Plain ${index}`, 100 * index));
  const { search, from, shops } = await town([stall('Boost', 1500, boosted), ...plain]);
  const pages = await readPages(search, { limit: 3 }, async () => {
    await api.db.rows('UPDATE boosts SET ends_at = now() WHERE product_id = $1', [
      shops[0].products[0].id,
    ]);
    return pointAt(from, 300, 0);
  });
  assert.deepEqual(
    pages.flatMap(listTitles),
    shops.map(({ name }) => name),
  );
  assert.equal(listTitles(await search()).at(-1), 'Boost');
});

test('a boost that is being bought while page one is read leaves no gap', async () => {
  const { search, shops } = await town([['Shop', { products: [...'ABC'] }]]);
  const first = await api.db.transaction(async (db) => {
    await db.rows('INSERT INTO boosts (product_id, starts_at, ends_at) VALUES ($1, now(), $2)', [
      shops[0].products[2].id,
      inDays(1),
    ]);
    return search({ limit: 2 });
  });
  const second = await search({ limit: 2, cursor: first.nextCursor });
  assert.deepEqual([first, second].flatMap(listTitles), [...'ABC']);
  assert.deepEqual(listTitles(await search()), [...'CAB']);
});

test('folding keeps three items and every boost, and counts the rest up to 100', async () => {
  const { search, shops } = await town([
    ['Big', { products: [...times(150, String), product('Boost', boosted)] }],
    ['Small', { branches: [200], products: [...'ABCDE'] }],
  ]);
  const rows = listRows(await readPages(search, { perSeller: 3, limit: 2 }));
  assert.equal(
    rows.map((row) => `${row.title}+${row.moreFromSeller}`).join(' '),
    'Boost+0 0+0 1+0 2+100 A+0 B+0 C+2',
  );
  assert.deepEqual(listTitles(await search({ businessId: shops[1].id })), [...'ABCDE']);
});
