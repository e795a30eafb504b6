import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { product } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import fc from 'fast-check';
import { writeCursor } from '../../src/core/paging.js';
import { findSellersInRange } from '../../src/search/index.js';
import { openTown, readPages, listRows, listTitles } from './pages.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const PRICES = [0, 1, 9, 10, 19, 99, 100, 109, 110, 1500, 1599, 99_999, 10 ** 12 - 1, 10 ** 12];
const { search, from, shops } = await openTown(api, buyer, [
  ['Ember', { verification: 'verified', branches: [1240, 3000], products: ['Jollof', 'Suya'] }],
  [
    'Pennies',
    {
      branches: [5000],
      categories: ['stuffs'],
      products: PRICES.map((price) => product('Coin', { price })),
    },
  ],
]);

test('rows have the documented fields', async () => {
  const [{ id, branches, products }] = shops;
  const business = { id, name: 'Ember', verified: true };
  const placed = {
    related: false,
    boosted: false,
    distanceM: 1240,
    band: 0,
    otherBranches: 1,
    branch: {
      ...branches[0],
      phone: null,
      schedule: null,
      closedUntil: null,
      timeZone: 'Pacific/Honolulu',
      utcOffsets: [{ minutes: -600 }],
    },
  };
  const row = {
    kind: 'item',
    id: products[0].id,
    title: 'Jollof',
    price: 1000,
    currency: api.settings.CURRENCY,
    category: 'food',
    photo: null,
    moreFromSeller: 0,
    business,
    ...placed,
  };
  assert.deepEqual(await search({ q: 'jollof' }), {
    items: [row],
    nextCursor: null,
    relatedCursor: null,
    conditions: [],
    closest: row,
    searchedFor: null,
    wider: null,
  });
  assert.deepEqual((await search({ type: 'businesses', verified: true })).items, [
    {
      kind: 'business',
      id,
      business: { ...business, logoUrl: null, categories: ['food'] },
      ...placed,
    },
  ]);
});

test('filters take any case, and blank ones are not set', async () => {
  assert.deepEqual(listTitles(await search({ category: 'FOOD', verified: 'True' })), [
    'Jollof',
    'Suya',
  ]);
  const names =
    'q type category radiusKm verified openNow minPrice maxPrice businessId perSeller limit cursor';
  const blanks = Object.fromEntries(names.split(' ').map((name) => [name, '']));
  assert.deepEqual(await search(blanks), await search());
});

test('a price range includes both of its ends', async () => {
  for (const [index, minPrice] of PRICES.entries()) {
    for (const expected of [1, 4, Infinity].map((count) => PRICES.slice(index, index + count))) {
      const { items } = await search({ q: 'coin', minPrice, maxPrice: expected.at(-1) });
      assert.deepEqual(
        items.map((row) => row.price),
        expected,
      );
    }
  }
});

test('bad input is refused, naming the field and its limit', async () => {
  for (const [query, message] of [
    [{ lat: '' }, /^lat: .*required/],
    [{ lng: 181 }, /^lng: .*180/],
    [{ lat: 'north' }, /^lat: .*number/],
    [{ radiusKm: 101 }, /^radiusKm: .*100/],
    [{ limit: 51 }, /^limit: .*50/],
    [{ q: 'a'.repeat(501) }, /^q: .*500/],
    [{ category: 'pets' }, /^category: .*food/],
    [{ minPrice: 2, maxPrice: 1 }, /^maxPrice: .*lowest/],
  ]) {
    assert.match((await assertApiError(search(query), 'invalid_input')).message, message);
  }
  await assertApiError(api.stranger.get('/search', from), 'signed_out');
});

test('a cursor that is cut short, or over a day old, is refused', async () => {
  const { nextCursor } = await search({ limit: 1 });
  await assertApiError(search({ cursor: nextCursor.slice(0, -8) }), 'bad_cursor');

  const fields = JSON.parse(Buffer.from(nextCursor, 'base64url'));
  const hoursOld = (hours) => ({
    limit: 1,
    cursor: writeCursor({ ...fields, boostClock: new Date(Date.now() - hours * 3_600_000) }),
  });
  assert.deepEqual(listTitles(await search(hoursOld(23))), ['Suya']);
  await assertApiError(search(hoursOld(25)), 'bad_cursor');
});

test('someone who has just searched is refused once signed out, whatever they ask', async () => {
  for (const query of [from, { ...from, radiusKm: 101 }]) {
    const leaver = await api.signIn();
    await leaver.get('/search', from);
    await leaver.post('/auth/sign-out');
    await assertApiError(leaver.get('/search', query), 'signed_out');
  }
});

test('any text can be searched and paged', async () => {
  const noise = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.string({ unit: 'binary', maxLength: 240, size: 'max' }),
    fc.string({
      unit: fc.constantFrom(...`ab1 '"\\:*&|!()<->.%_\0ﷺ㌀`),
      maxLength: 490,
      size: 'max',
    }),
  );
  const findsCoins = fc.asyncProperty(noise, async (text) => {
    const rows = listRows(
      await readPages(search, { q: `coin for ${text}`, category: 'stuffs', limit: 10 }),
    );
    assert.equal(rows.length, PRICES.length);
  });
  await fc.assert(findsCoins, { seed: 1, numRuns: 80 });
});

test('findSellersInRange gives each seller of a category at its nearest distance', async () => {
  const findSellers = (category, radiusKm) =>
    findSellersInRange(api.db, { ...from, category, radiusKm });

  const sellers = await findSellers('food', 10);

  assert.deepEqual(
    sellers.map((row) => [row.businessId, row.metres]),
    [[shops[0].id, 1240]],
  );
  assert.equal((await findSellers('stuffs', 5)).length, 1);
  assert.deepEqual(await findSellers('stuffs', 4), []);
});
