import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createShop, startSearchApi } from './support.js';

const { listResults, replaceCatalogue } = await startSearchApi();

/** Each case is `[q, expectedName, ...nearerProducts]`. The expected seller lists nothing. */
function testOnlySeller(name, cases) {
  test(name, async () => {
    for (const [q, expectedName, ...nearerProducts] of cases) {
      await replaceCatalogue(
        createShop(100, nearerProducts),
        createShop(900, [], { name: expectedName }),
      );
      for (const type of ['all', 'businesses']) {
        assert.deepEqual((await listResults(q, { type })).matches, [expectedName], q);
      }
    }
  });
}

testOnlySeller('a seller is found by its name, whatever words it is made of', [
  ['Zenith Bank', 'Zenith Bank', 'Power bank'],
  ['The Place', 'The Place', 'Place mats'],
  ['The Place', 'The Place Restaurant', 'Place mats'],
  ['Just For You', 'Just For You', 'Gift box'],
  ['just for you', 'Just For You Boutique', 'Gift box'],
  ['Best Buy', 'Best Buy', 'Yoga mat'],
  ['Doctors Without Borders', 'Doctors Without Borders'],
]);

testOnlySeller('a trade finds its sellers under any of its names', [
  ['chemist', 'Grace Pharmacy', 'Chemistry textbook'],
  ['petrol station', 'Northgate Filling Station', 'Radio station adverts'],
  ['pharmacie', 'Grace Pharmacy', 'Pharmacy lamp'],
  ['quincaillerie', 'Ade Hardware Store'],
  ['shoe shop', 'Stride Footwear', 'Shop sign'],
]);

test('a seller is what its description offers, and not whom it serves', async () => {
  await replaceCatalogue(
    createShop(100, [], { name: 'Harvest', description: 'Grains for caterers.' }),
    createShop(900, [], { name: 'Feast', description: 'Catering for weddings.' }),
  );
  assert.deepEqual((await listResults('caterer', { type: 'all' })).matches, ['Feast']);
});

test('the items of a matching seller are related', async () => {
  await replaceCatalogue(createShop(100, ['Paracetamol'], { name: 'Grace Pharmacy' }));
  assert.deepEqual(await listResults('pharmacy', { type: 'all' }), {
    matches: ['Grace Pharmacy'],
    related: ['Paracetamol'],
  });
});

test('the name of a category means the category', async () => {
  await replaceCatalogue(
    createShop(100, ['Dog food', 'Hotel slippers'], { name: 'Pet Food World' }),
    createShop(900, ['Amala'], { categories: ['food'] }),
    createShop(950, ['Double room'], { name: 'Palm Guest House', categories: ['stay'] }),
  );
  for (const [q, expectedName] of [
    ['food', 'Amala'],
    ['nourriture', 'Amala'],
    ['hotel', 'Double room'],
    ['dog food', 'Dog food'],
  ]) {
    assert.deepEqual((await listResults(q, { type: 'all' })).matches, [expectedName], q);
  }
});
