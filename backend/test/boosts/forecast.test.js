import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { boost, topUp } from '@askaround/test/helpers/credits.js';
import fc from 'fast-check';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const bearing = fc.noBias(fc.nat(359_999)).map((thousandths) => thousandths / 1000);
const rarelyTrue = fc.noBias(fc.nat(4)).map((value) => value === 0);
const branchSpec = fc.record({
  metres: fc.oneof(fc.constant(0), { arbitrary: fc.noBias(fc.nat(3300)), weight: 9 }),
  bearing,
  isClosed: rarelyTrue,
});
const productSpec = fc.record({
  boosted: rarelyTrue,
  fields: fc.constantFrom({}, {}, {}, {}, { stock: 0 }, { category: 'stuffs' }),
  availability: fc.constantFrom('everywhere', 'at', 'soldOutAt'),
  branchIndex: fc.nat(),
});
const shopSpec = fc.record({
  branches: fc.array(branchSpec, { minLength: 1, maxLength: 3 }),
  products: fc.array(productSpec, { maxLength: 6 }),
});
// The worst ranks are at the edge, so half of the buyers stand there.
const buyerSpec = fc.tuple(fc.oneof(fc.constant(1000), fc.noBias(fc.nat(1000))), bearing);

function buildShop(from, spec) {
  const branches = spec.branches.map(({ metres, isClosed, ...rest }) =>
    branch(metres, { from, ...rest, closedUntil: isClosed ? '2099-01-01' : null }),
  );
  const products = spec.products.map(({ boosted, fields, availability, branchIndex }) =>
    product('Stew', {
      boosted,
      ...fields,
      ...(availability !== 'everywhere' && {
        [availability]: [branches[branchIndex % branches.length]],
      }),
    }),
  );
  return shop('Shop', { branches, products });
}

async function searchRank(position, productId) {
  const rows = [];
  let cursor;
  do {
    const page = await buyer.get('/search', {
      ...position,
      category: 'food',
      perSeller: 3,
      radiusKm: 2,
      limit: 50,
      cursor,
    });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows.findIndex(({ id }) => id === productId) + 1 || Infinity;
}

let townCount = 0;

/** Loads a market around a shop whose last product is forecast, and signs in that shop's owner. */
async function loadMarket(ownSpec, rivalSpecs) {
  const centre = { lat: 10, lng: townCount++ / 5 };
  const own = buildShop(centre, ownSpec);
  const target = product('Tray', { category: 'food' });
  own.branches.unshift(branch(0, { from: centre }));
  own.products.push(target);
  await loadShops(
    api,
    own,
    rivalSpecs.map((spec) => buildShop(centre, spec)),
  );
  return { centre, productId: target.id, owner: await api.signIn(own.ownerEmail) };
}

test('any buyer within 1 km finds the product inside the forecast range, boosted or not', async () => {
  const rivalSpecs = fc.array(shopSpec, { minLength: 8, maxLength: 30, size: 'max' });
  const buyerSpecs = fc.array(buyerSpec, { minLength: 15, maxLength: 15 });

  const property = fc.asyncProperty(
    shopSpec,
    rivalSpecs,
    buyerSpecs,
    async (own, rivals, buyers) => {
      const { centre, productId, owner } = await loadMarket(own, rivals);
      const [forecast] = (await owner.get(`/products/${productId}/boost-preview`)).branches;

      async function assertRanksWithin({ best, worst }) {
        for (const offset of buyers) {
          const rank = await searchRank(pointAt(centre, ...offset), productId);
          const isWithin = rank >= (best ?? Infinity) && rank <= (worst ?? Infinity);
          assert.ok(isWithin, `rank ${rank} at [${offset}] is outside ${best} to ${worst}`);
        }
      }
      await assertRanksWithin(forecast.rankRange);
      await topUp(owner);
      await boost(owner, productId);
      await assertRanksWithin(forecast.boostedRankRange);
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.TEST_SEED ?? 15),
    numRuns: 25,
    endOnFailure: true,
  });
});

test('both ends of the range are ranks that a buyer really gets', async () => {
  const rivals = [1100, 1300, 1500, 1700, 1900, 1990].map((metres, index) => ({
    branches: [{ metres, bearing: 36 }],
    products: [{ boosted: index >= 2, availability: 'everywhere' }],
  }));
  const { centre, productId, owner } = await loadMarket({ branches: [], products: [] }, rivals);
  const [forecast] = (await owner.get(`/products/${productId}/boost-preview`)).branches;
  const searchRange = async () => ({
    best: await searchRank(pointAt(centre, 1000, 216), productId),
    worst: await searchRank(pointAt(centre, 1000, 36), productId),
  });

  const withoutBoost = await searchRange();
  await topUp(owner);
  await boost(owner, productId);
  const expected = [
    { best: 1, worst: 7 },
    { best: 1, worst: 5 },
  ];
  assert.deepEqual([withoutBoost, await searchRange()], expected);
  assert.deepEqual([forecast.rankRange, forecast.boostedRankRange], expected);
});
