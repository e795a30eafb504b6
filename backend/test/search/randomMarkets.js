import { DAYS } from '@askaround/common/schedule';
import { branch, inDays, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import fc from 'fast-check';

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

const withDefault = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, other);
const makeOptional = (value) => withDefault(undefined, value);
const makeList = (item, minLength, maxLength) =>
  fc.array(item, { minLength, maxLength, size: 'max' });

const phrase = fc
  .tuple(fc.shuffledSubarray(WORDS, { minLength: 1, maxLength: 2 }), fc.constantFrom(' ', ' for '))
  .map(([words, separator]) => words.join(separator));
const price = fc.oneof(fc.constantFrom(0, 9, 10, 999, 1000, 1050, 10 ** 12), fc.nat(20_000));

// Band edges and radii come up often, so that there are many ties.
const metres = fc.oneof(
  fc.constantFrom(0, 100, 1999, 2000, 4000, 5000, 5001, 25_000),
  fc.nat(6000),
  fc.nat(30_000),
  fc.nat(120_000),
);

const dailyHours = fc.constantFrom(
  [],
  [['00:00', '24:00']],
  [['18:00', '02:00']],
  [
    ['08:00', '13:00'],
    ['14:00', '18:00'],
  ],
);

const branchPlan = fc.record({
  metres,
  bearing: fc.nat(359),
  schedule: fc.option(fc.record(Object.fromEntries(DAYS.map((day) => [day, dailyHours])))),
  closedUntil: withDefault(null, fc.constantFrom('2030-01-01', '2030-01-10', '2030-02-01')),
});

const productPlan = fc.record({
  title: phrase,
  description: withDefault('', phrase),
  category: fc.constantFrom(...CATEGORIES),
  price,
  stock: withDefault(null, fc.nat(1)),
  active: withDefault(true, fc.boolean()),
  boostDays: makeOptional(fc.constantFrom(-2, -0.5, 1, 7)),
  soldAt: fc.option(fc.oneof(makeList(fc.nat(), 1, 3), makeList(fc.nat(), 1, 40)), { freq: 2 }),
  soldOutAt: withDefault([], makeList(fc.nat(), 1, 10)),
});

const shopPlan = fc.record({
  id: fc.uuid({ version: 4 }),
  name: withDefault('Trader', phrase),
  description: withDefault('', phrase),
  categories: fc.subarray(CATEGORIES, { minLength: 1 }),
  verification: fc.constantFrom('none', 'pending', 'verified'),
  branches: fc.constantFrom(1, 1, 4, 30).chain((maxCount) => makeList(branchPlan, 1, maxCount)),
  products: makeList(productPlan, 0, 10),
});

const searchPlan = fc.record({
  type: fc.constantFrom('items', 'businesses', 'all'),
  q: fc.option(phrase, { freq: 2, nil: undefined }),
  category: makeOptional(fc.constantFrom(...CATEGORIES)),
  radiusKm: fc.constantFrom(1, 2, 5, 25, 100),
  verified: makeOptional(fc.constant(true)),
  openNow: makeOptional(fc.constant(true)),
  startedAt: fc.nat(7 * 24).map((hour) => new Date(Date.UTC(2030, 0, 7, hour)).toISOString()),
  prices: fc.tuple(makeOptional(price), makeOptional(price)).filter(([min, max]) => !(min > max)),
  shopIndex: makeOptional(makeOptional(fc.nat())),
  perSeller: fc.constantFrom(undefined, 1, 3),
  limit: fc.constantFrom(3, 7, 20, 50),
});

function buildShop(plan, from) {
  const branches = plan.branches.map(({ metres, ...given }) => branch(metres, { from, ...given }));
  const pickBranches = (indexes) => [
    ...new Set(indexes.map((index) => branches[index % branches.length])),
  ];
  const products = plan.products.map(({ boostDays, soldAt, soldOutAt, ...item }) =>
    product(item.title, {
      ...item,
      boostedUntil: boostDays ? inDays(boostDays) : null,
      at: soldAt && pickBranches(soldAt),
      soldOutBranchIds: pickBranches(soldOutAt).map(({ id }) => id),
    }),
  );
  return shop(plan.name, { ...plan, branches, products });
}

/** Runs `check(shops, query)` for `searchCount` searches in each of `numRuns` random markets. */
export function checkRandomMarkets(api, { seed, numRuns, searchCount }, check) {
  const market = fc.uniqueArray(shopPlan, {
    selector: ({ id }) => id,
    minLength: 1,
    maxLength: 70,
    size: 'max',
  });
  const property = fc.asyncProperty(
    fc.constantFrom(...ORIGINS),
    market,
    makeList(searchPlan, searchCount, searchCount),
    async (origin, shopPlans, searchPlans) => {
      await api.db.rows('DELETE FROM businesses');
      const shops = shopPlans.map((plan) => buildShop(plan, origin));
      await loadShops(api, shops);
      for (const { prices, shopIndex, ...plan } of searchPlans) {
        const [minPrice, maxPrice] = prices;
        const businessId = shops[shopIndex % shops.length]?.id;
        await check(shops, { ...origin, ...plan, minPrice, maxPrice, businessId });
      }
    },
  );
  return fc.assert(property, { seed, numRuns, unbiased: true, endOnFailure: true });
}
