import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSchedule } from '@askaround/common/schedule';
import { branch, product } from '@askaround/test/helpers/catalogue.js';
import { createShop, listRowNames, startSearchApi } from './support.js';

const { search, listResults, replaceCatalogue } = await startSearchApi();

const listConditions = async (q) =>
  (await search(q)).conditions.map(({ kind, value, queryWithout }) => [kind, value, queryWithout]);

function testConditions(name, cases) {
  test(name, async () => {
    await replaceCatalogue();
    for (const [q, ...expected] of cases) assert.deepEqual(await listConditions(q), expected, q);
  });
}

testConditions('a price in the words becomes a condition', [
  ['shoes under 5000', ['maxPrice', 500_000, 'shoes']],
  ['shoes for less than ₦5,000 please', ['maxPrice', 500_000, 'shoes please']],
  ['shoes below 5000 naira', ['maxPrice', 500_000, 'shoes']],
  ['chaussures à moins de 5k', ['maxPrice', 500_000, 'chaussures']],
  ['riz moins de 15 000', ['maxPrice', 1_500_000, 'riz']],
  ['car over 1.5 million', ['minPrice', 150_000_000, 'car']],
  ['phone between 50k and 90k', ['minPrice', 5_000_000, 'phone'], ['maxPrice', 9_000_000, 'phone']],
]);

testConditions('a size, an age or a model is not a price', [
  ['rice under 50 kg'],
  ['tv over 43inch'],
  ['toys for under 5 years'],
  ['iphone 15 pro max 256'],
  ['air max 90'],
  ['bus for up to 18 people'],
]);

testConditions('opening hours in the words become conditions', [
  ['pharmacy open now', ['openNow', true, 'pharmacy']],
  ['pharmacie ouverte maintenant', ['openNow', true, 'pharmacie']],
  ['24 hour pharmacy', ['alwaysOpen', true, 'pharmacy']],
  ['pharmacie 24h/24', ['alwaysOpen', true, 'pharmacie']],
  ['open toe sandals'],
]);

test('a price condition filters the rows', async () => {
  await replaceCatalogue(
    createShop(100, [product('Leather shoes', { price: 4_000_000 })]),
    createShop(900, [product('Canvas shoes', { price: 400_000 })]),
  );
  assert.deepEqual(await listResults('shoes under 5000'), {
    matches: ['Canvas shoes'],
    related: [],
  });
});

test('for a seller, the words and the price hold for the same item', async () => {
  await replaceCatalogue(
    createShop(100, [
      product('Laptop', { price: 31_000_000 }),
      product('Mouse', { price: 500_000 }),
    ]),
  );
  assert.deepEqual(listRowNames(await search('laptop under 25000', { type: 'businesses' })), []);
});

test('an hours condition filters the rows', async () => {
  const schedule = createSchedule(() => [['00:00', '24:00']]);
  await replaceCatalogue(
    createShop(100, [], { name: 'Day Pharmacy' }),
    createShop(900, [], { name: 'Night Pharmacy', branches: [branch(900, { schedule })] }),
  );
  for (const q of ['pharmacy open now', '24 hour pharmacy']) {
    assert.deepEqual(listRowNames(await search(q, { type: 'all' })), ['Night Pharmacy']);
  }
});

const loadPlaces = () =>
  replaceCatalogue(
    createShop(100, ['Room in Yaba', 'School shoes', 'Lekki flat', 'Aspirin']),
    createShop(300, ['Paracetamol'], {
      name: 'MedPlus',
      branches: [
        branch(300, { name: 'Main', address: '4 School Close, Computer Village' }),
        branch(900, { name: 'Yaba' }),
        branch(500_000, { name: 'Lekki' }),
      ],
    }),
  );

test('a place chooses the branch that a row comes from', async () => {
  await loadPlaces();
  for (const q of ['medplus yaba', 'yaba', 'painkiller in Yaba', 'un antidouleur à Yaba']) {
    const { items } = await search(q, { type: 'all' });
    const rows = items.map((row) => [row.business.name, row.branch.name, row.related]);
    assert.deepEqual(rows, [['MedPlus', 'Yaba', false]], q);
  }
});

test('a place condition has the name as typed, and is removed with its preposition', async () => {
  await loadPlaces();
  assert.deepEqual(await listConditions('aspirin at Computer Village today'), [
    ['place', 'Computer Village', 'aspirin today'],
  ]);
});

test('an everyday word in an address is not a place', async () => {
  await loadPlaces();
  assert.deepEqual(await listConditions('shoes for school'), []);
});

test('a place with no branch within 100 km is an ordinary word, and never the thing', async () => {
  await loadPlaces();
  assert.deepEqual((await listResults('flat in lekki')).matches, ['Lekki flat']);
  for (const q of ['dentist in lekki', 'dentist near Lekki', 'un dentiste à Lekki']) {
    assert.deepEqual(listRowNames(await search(q)), [], q);
  }
});

test('a brand that its own branches are named after is not a place', async () => {
  const branches = [branch(100), branch(800, { name: 'Subway' }), branch(900, { name: 'Subway' })];
  await replaceCatalogue(createShop(100, [], { name: 'Subway', branches }));
  const { items, conditions } = await search('subway', { type: 'all' });
  assert.deepEqual([items[0].distanceM, conditions], [100, []]);
});

test('a place inside a seller’s whole name is not a condition', async () => {
  await replaceCatalogue(
    createShop(100, [], { name: 'Pride of Yaba' }),
    createShop(800, [], { branches: [800, 900].map((metres) => branch(metres, { name: 'Yaba' })) }),
  );
  assert.deepEqual(listRowNames(await search('Pride of Yaba', { type: 'all' })), ['Pride of Yaba']);
});
