import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { bruteForce, closestOf, outline } from '@askaround/test/helpers/bruteForce.js';
import { branch, inDays, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import fc from 'fast-check';
import { searchPage } from '../../src/search/page.js';
import { rankRows } from '../../src/search/ranking.js';
import { readPages, rowsOf, times } from './pages.js';

const api = await startTestApi();
after(api.close);

const ORIGINS = [
  { lat: 6.6, lng: 3.35 },
  { lat: 0, lng: 0 },
  { lat: 60, lng: -90 },
  { lat: -16.8, lng: 179.995 },
  { lat: 89.99, lng: 0 },
  { lat: -90, lng: 45 },
];
const CATEGORIES = ['food', 'stuffs', 'cash'];
const WORDS = ['rice', 'lamp', 'drum', 'ricotta'];

const often = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, other);
const sometimes = (value) => often(undefined, value);
const list = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: 'max' });
const phrase = (minLength) =>
  fc.shuffledSubarray(WORDS, { minLength, maxLength: 2 }).map((words) => words.join(' '));
const price = fc.oneof(fc.constantFrom(0, 9, 10, 999, 1000, 1050, 10 ** 12), fc.nat(20_000));

// Band edges and radii come up often, so that there are many ties.
const metres = fc.oneof(
  fc.constantFrom(0, 100, 1999, 2000, 4000, 5000, 5001, 25_000),
  fc.nat(6000),
  fc.nat(30_000),
  fc.nat(120_000),
);

const productPlan = fc.record({
  title: phrase(1),
  description: often('', phrase(1)),
  category: fc.constantFrom(...CATEGORIES),
  price,
  stock: often(null, fc.nat(1)),
  active: often(true, fc.boolean()),
  boostDays: sometimes(fc.constantFrom(-2, -0.5, 1, 7)),
  soldAt: fc.option(list(fc.nat(), 1, 3), { freq: 2 }),
});

const shopPlan = fc.record({
  id: fc.uuid({ version: 4 }),
  name: often('Trader', phrase(1)),
  description: often('', phrase(1)),
  categories: fc.subarray(CATEGORIES, { minLength: 1 }),
  verification: fc.constantFrom('none', 'pending', 'verified'),
  branches: fc
    .constantFrom(1, 1, 4, 30)
    .chain((most) => list(fc.tuple(metres, fc.nat(359)), 1, most)),
  products: list(productPlan, 0, 10),
});

const searchPlan = fc.record({
  type: often('items', fc.constant('businesses')),
  q: fc.option(phrase(1), { freq: 2, nil: undefined }),
  category: sometimes(fc.constantFrom(...CATEGORIES)),
  radiusKm: fc.constantFrom(1, 2, 5, 25, 100),
  verified: sometimes(fc.constant(true)),
  prices: fc.tuple(sometimes(price), sometimes(price)).filter(([min, max]) => !(min > max)),
  shopIndex: sometimes(sometimes(fc.nat())),
  perSeller: fc.constantFrom(undefined, 1, 3),
  limit: fc.constantFrom(3, 7, 20, 50),
});

function buildShop({ branches: places, products, ...given }, from) {
  const branches = places.map(([distance, bearing]) => branch(distance, { from, bearing }));
  return shop(given.name, {
    ...given,
    branches,
    products: products.map(({ boostDays, soldAt, ...item }) =>
      product(item.title, {
        ...item,
        boostedUntil: boostDays ? inDays(boostDays) : null,
        at: soldAt && [...new Set(soldAt.map((index) => branches[index % branches.length]))],
      }),
    ),
  });
}

// The search goes about common, middling and rare words differently. This shop, which is out of
// everyone's range, makes some of each.
const stock = times(5100, (index) => (index < 300 ? 'rice lamp drum' : 'rice lamp'));
const [warehouse] = await loadShops(
  api,
  shop('Warehouse', { from: { lat: 30, lng: 100 }, products: stock }),
);

/** Checks each of many searches in each of several random markets. */
function inRandomMarkets({ seed, numRuns, searches }, check) {
  const market = fc.uniqueArray(shopPlan, {
    selector: ({ id }) => id,
    minLength: 1,
    maxLength: 70,
    size: 'max',
  });
  const property = fc.asyncProperty(
    fc.constantFrom(...ORIGINS),
    market,
    list(searchPlan, searches, searches),
    async (origin, shopPlans, searchPlans) => {
      await api.db.rows('DELETE FROM businesses WHERE id <> $1', [warehouse.id]);
      const shops = await loadShops(
        api,
        shopPlans.map((plan) => buildShop(plan, origin)),
      );
      for (const {
        prices: [minPrice, maxPrice],
        shopIndex,
        ...plan
      } of searchPlans) {
        const businessId = shops[shopIndex % shops.length]?.id;
        await check(shops, { ...origin, ...plan, minPrice, maxPrice, businessId });
      }
    },
  );
  return fc.assert(property, { seed, numRuns, unbiased: true, endOnFailure: true });
}

const search = (query) => searchPage(api.db, query).then(JSON.parse);

function assertPages(pages, shops, query) {
  const [{ searchedFor, closest }] = pages;
  if (searchedFor) assert.deepEqual(bruteForce(shops, query), [], 'words changed needlessly');
  const expected = bruteForce(shops, { ...query, q: searchedFor ?? query.q });
  assert.deepEqual(rowsOf(pages).map(outline), expected);
  assert.deepEqual(closest && outline(closest), closestOf(expected));
  assert.equal(pages.length, Math.max(1, Math.ceil(expected.length / query.limit)));
}

test('every page of a random search agrees with brute force', () =>
  inRandomMarkets({ seed: 1, numRuns: 20, searches: 20 }, async (shops, query) => {
    const pages = await readPages(search, query);
    assertPages(pages, shops, query);

    const { searchedFor, wider, items } = pages.at(-1);
    const widest = bruteForce(shops, { ...query, q: searchedFor ?? query.q, radiusKm: 100 });
    const beyond = closestOf(widest.filter((row) => row.distanceM > query.radiusKm * 1000));
    // An empty search may also point to a match for fewer of its words.
    if (beyond || items.length > 0 || !query.q) assert.equal(wider?.distanceM, beyond?.distanceM);
    for (const q of items.length === 0 ? (query.q?.split(' ').slice(-1) ?? []) : []) {
      assert.deepEqual(bruteForce(shops, { ...query, q }), [], 'a word could have been dropped');
    }
  }));

test('pages hold still while the buyer walks and boosts end, start or are bought', () =>
  inRandomMarkets({ seed: 2, numRuns: 25, searches: 1 }, async (shops, plan) => {
    const query = { ...plan, limit: 7, radiusKm: 25, businessId: undefined };
    const pages = await readPages(search, query, async (page) => {
      if (page <= 3) {
        const chosen = `SELECT id FROM products WHERE seq > ${stock.length} AND seq % 5 = ${page}`;
        await api.db.rows(`
          UPDATE boosts SET ends_at = now() WHERE ends_at > now() AND product_id IN (${chosen})`);
        await api.db.rows(`
          INSERT INTO boosts (product_id, starts_at, ends_at)
          SELECT id, now(), now() + interval '1 day' FROM products
          WHERE seq > ${stock.length} AND seq % 7 = ${page}`);
      }
      return pointAt(query, 300 * page, 90);
    });
    assertPages(pages, shops, query);
  }));

test('assuming that a product is boosted, or is not, ranks it as if that were so', () =>
  inRandomMarkets({ seed: 3, numRuns: 8, searches: 10 }, async (shops, plan) => {
    const query = { ...plan, type: 'items', q: undefined, businessId: undefined };
    const rows = bruteForce(shops, { ...query, perSeller: undefined });
    for (const { id, businessId, boosted } of rows.filter((_, index) => index % 25 === 0)) {
      const flip = (item) =>
        item.id === id ? { ...item, boostedUntil: boosted ? null : inDays(1) } : item;
      const imagined = shops.map((each) => ({ ...each, products: each.products.map(flip) }));
      const assume = { productId: id, businessId, boosted: !boosted };
      assert.deepEqual(
        (await rankRows(api.db, { ...query, assume })).map((row) => row.id),
        bruteForce(imagined, query)
          .slice(0, query.limit)
          .map((row) => row.id),
      );
    }
  }));
