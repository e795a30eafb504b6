import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demoMarket } from '@askaround/dev-server/demo/market/index.js';
import { getRowName, listRowNames, startSearchApi } from './support.js';

const { api, search, replaceCatalogue } = await startSearchApi();
await replaceCatalogue(demoMarket());

function testFirstRow(name, getValue, cases) {
  test(name, async () => {
    for (const [q, expected] of cases) {
      for (const type of ['all', 'items']) {
        const [row] = (await search(q, { type })).items;
        assert.equal(row && getValue(row), expected, `${q} (${type})`);
      }
    }
  });
}

testFirstRow('everyday words for a category find its listings', (row) => row.category, [
  ['food near me', 'food'],
  ['restaurant', 'food'],
  ['somewhere to stay tonight', 'stay'],
  ['I need cash', 'cash'],
  ['borrow money', 'cash'],
]);

testFirstRow('a service keeps its object', getRowName, [
  ['phone repair', 'Phone screen replacement'],
  ['laptop repair', 'Laptop battery replacement'],
  ['generator repair', 'Generator servicing'],
  ['AC repair', 'Air conditioner servicing'],
]);

testFirstRow(
  'a service that nobody lists falls back to its object',
  (row) => /jollof/i.test(row.title),
  [['jollof rice delivery', true]],
);

testFirstRow('a trade finds its seller', (row) => row.business.name, [
  ['barber', 'Crown & Comb'],
  ['salon', 'Crown & Comb'],
  ['hairdresser', 'Crown & Comb'],
  ['dry cleaner', 'Fresh Fold Laundry'],
  ['I need someone to wash my clothes', 'Fresh Fold Laundry'],
  ['guest house', 'Runway Lodge'],
]);

testFirstRow('packaging finds a title that gives only its size', getRowName, [
  ['bag of rice', 'Long-grain rice, 50 kg'],
  ['keg of oil', 'Palm oil, 25 litres'],
]);

testFirstRow('synonyms and French words find the thing', getRowName, [
  ['couch', 'Three-seater sofa'],
  ['smartphone', 'Android phone, 128 GB'],
  ['plombier', 'Emergency plumber'],
  ['chaussures', 'Men’s running shoes'],
]);

testFirstRow('typos find the thing', getRowName, [
  ['shos', 'Men’s running shoes'],
  ['rcie', 'Jollof rice and chicken'],
  ['sandles', 'Leather sandals'],
  ['sharwama', 'Chicken shawarma'],
]);

test('a place alone finds the shops with a branch there', async () => {
  assert.deepEqual(listRowNames(await search('computer village', { type: 'businesses' })), [
    'Circuit Yard',
    'Screen Doctor',
    'Trade-Up Gadgets',
  ]);
});

test('a dish named with stop words is found once it is in stock', async () => {
  assert.deepEqual(listRowNames(await search('moi moi')), []);
  await api.db.rows(`UPDATE products SET stock = 5 WHERE title = 'Moi moi'`);
  assert.deepEqual(listRowNames(await search('moi moi')), ['Moi moi']);
});

test('the right thing out of range beats a wrong thing in range', async () => {
  const { items, wider } = await search('water pump', { radiusKm: 5, type: 'all' });
  assert.deepEqual([items, wider], [[], { distanceM: 7100, radiusKm: 8 }]);
});
