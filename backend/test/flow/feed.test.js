import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { bruteForce } from '@askaround/test/helpers/bruteForce.js';
import { branch, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { boost, topUp } from '@askaround/test/helpers/credits.js';
import fc from 'fast-check';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

// Each case gets a town of its own, far out of range of the others.
let towns = 0;
const newTown = () => ({ lat: 10, lng: towns++ });

const items = (letter, count, given) =>
  Array.from({ length: count }, (_, index) => product(`${letter}${index + 1}`, given));
const titlesOf = (cards) => cards.map(({ title }) => title).join(' ');

async function scroll(query, cursor) {
  const page = await buyer.get('/flow', { ...query, cursor });
  if (!page.nextCursor) return page.items;
  assert.equal(page.items.length, query.limit ?? 20);
  assert.ok(page.nextCursor.length < 1000);
  return [...page.items, ...(await scroll(query, page.nextCursor))];
}

test('sellers take turns, nearest first, so one big shop cannot fill the feed', async () => {
  const from = newTown();
  await loadShops(
    api,
    shop('Far', { from, branches: [9000], products: items('C', 1) }),
    shop('Big', { from, branches: [50], products: items('A', 5) }),
    shop('Near', { from, branches: [700], products: items('B', 2) }),
    shop('Out of range', { from, branches: [25_001], products: items('X', 1, { boosted: true }) }),
  );
  assert.equal(titlesOf(await scroll({ ...from, limit: 3 })), 'A1 B1 C1 A2 B2 A3 A4 A5');
});

test('every fourth card is a boost, or a plain card until one may return', async () => {
  const from = newTown();
  await loadShops(
    api,
    shop('Plain', { from, products: items('P', 32) }),
    shop('Keen', { from, branches: [3000], products: items('A', 2, { boosted: true }) }),
    shop('Far', { from, branches: [20_000], products: items('B', 1, { boosted: true }) }),
  );
  const slots = (await scroll(from)).filter((_, index) => index % 4 === 3);
  assert.equal(titlesOf(slots), 'A1 B1 A2 P13 P17 P21 A1 B1 A2');
});

test('a buyer who moves, and a boost that starts, cause no repeat and no gap', async () => {
  const from = newTown();
  const [seller] = await loadShops(api, shop('Shop', { from, products: items('A', 6) }));
  const first = await buyer.get('/flow', { ...from, limit: 2 });

  const owner = await api.signIn(seller.ownerEmail);
  await topUp(owner);
  await boost(owner, seller.products[0].id);
  assert.equal(titlesOf(await scroll(newTown(), first.nextCursor)), 'A3 A4 A5 A6');
  assert.equal(titlesOf(await scroll(from)), 'A2 A3 A4 A1 A5 A6');
});

test('an empty place gives an empty page, and bad input a refusal', async () => {
  const from = newTown();
  assert.deepEqual(await buyer.get('/flow', from), { items: [], nextCursor: null });
  await assertApiError(buyer.get('/flow', { lat: '', lng: 3 }), 'invalid_input');
  await assertApiError(buyer.get('/flow', { ...from, limit: 51 }), 'invalid_input');
  await assertApiError(buyer.get('/flow', { ...from, cursor: 'e30' }), 'bad_cursor');
});

/** Search rows, reordered so that every seller's nth item comes before anyone's next. */
function inTurns(rows) {
  const turnOf = (row) => rows.filter((other) => other.businessId === row.businessId).indexOf(row);
  return rows.toSorted((a, b) => turnOf(a) - turnOf(b));
}

/** The whole feed, worked out the slow way from every row in range. */
function expectedFeed(rows) {
  const plain = inTurns(rows.filter((row) => !row.boosted));
  const boosts = inTurns(rows.filter((row) => row.boosted));
  const cards = [];
  while (plain.length > 0) {
    const [longestUnseen] = boosts.toSorted((a, b) => cards.lastIndexOf(a) - cards.lastIndexOf(b));
    const mayShow = cards.length % 4 === 3 && !cards.slice(-20).includes(longestUnseen);
    cards.push((mayShow && longestUnseen) || plain.shift());
  }
  return [...cards, ...boosts.filter((row) => !cards.includes(row))];
}

const anyItem = fc.record({ boostDraw: fc.nat(9), soldAt: fc.nat(5), stock: fc.nat(9) });
const anySeller = fc.record({
  distances: fc.array(fc.constantFrom(100, 900, 1999, 2000, 7000, 25_000, 25_001), {
    minLength: 1,
    maxLength: 3,
  }),
  range: fc.array(anyItem, { maxLength: 30, size: 'max' }),
});

test('any catalogue, at any page size, gives the feed that the rules describe', async () => {
  const property = fc.asyncProperty(
    fc.array(anySeller, { maxLength: 8 }),
    fc.constantFrom(0, 1, 2, 5, 10),
    fc.constantFrom(1, 3, 4, 7, 20, 50),
    async (sellers, boostsInTen, limit) => {
      const from = newTown();
      const shops = sellers.map(({ distances, range }) => {
        const branches = distances.map((metres) => branch(metres, { from }));
        const products = range.map(({ boostDraw, soldAt, stock }) =>
          product('Item', {
            stock,
            boosted: 9 - boostDraw < boostsInTen,
            at: branches[soldAt] && [branches[soldAt]],
          }),
        );
        return shop('Shop', { branches, products });
      });
      await loadShops(api, shops);

      const outline = ({ id, boosted, distanceM }) => ({ id, boosted, distanceM });
      assert.deepEqual(
        (await scroll({ ...from, limit })).map(outline),
        expectedFeed(bruteForce(shops, from)).map(outline),
      );
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 40, endOnFailure: true });
});
