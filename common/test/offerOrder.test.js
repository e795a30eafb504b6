import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compareOffersByCost } from '../src/offerOrder.js';

const sortPrices = (category, prices) =>
  prices
    .map((price) => ({ category, price }))
    .sort(compareOffersByCost)
    .map(({ price }) => price);

test('an offer whose price is still to be agreed sorts after priced ones', () => {
  assert.deepEqual(sortPrices('services', [0, 900, 500]), [500, 900, 0]);
});

test('a straight swap sorts before a swap that costs money', () => {
  assert.deepEqual(sortPrices('swap', [500, 0]), [0, 500]);
});

test('a loan of the requested amount sorts before any smaller one, whatever each costs', () => {
  const arbitraryLoan = (min, max) =>
    fc.tuple(fc.integer({ min, max }), fc.nat(5000)).map(([price, interest]) => ({
      category: 'cash',
      requestedAmount: 1000,
      price,
      totalRepayable: price + interest,
    }));
  fc.assert(
    fc.property(
      arbitraryLoan(1000, 2000),
      arbitraryLoan(1, 999),
      (full, smaller) => compareOffersByCost(full, smaller) < 0,
    ),
    { seed: 1 },
  );
});
