import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bandOf, metresBetween, pointAt } from '../src/distance.js';

const at = (lat, lng) => ({ lat, lng });

test('distances are haversine, in whole metres', () => {
  assert.equal(metresBetween(at(60, 10), at(60, 10.03)), 1668);
  assert.equal(metresBetween(at(60, 10), at(60.017, 10)), 1890);
  assert.equal(metresBetween(at(0, 32.5), at(0, 32.51)), 1112);
  assert.equal(metresBetween(at(51.550249, -0.132918), at(51.550249, -0.132918)), 0);
});

test('the date line, the poles and the far side of the Earth are no special cases', () => {
  assert.equal(metresBetween(at(-16.8, 179.995), at(-16.8, -179.995)), 1064);
  assert.equal(metresBetween(at(89.99, 0), at(89.99, 180)), 2224);
  assert.equal(metresBetween(at(10, 20), at(-10, -160)), 20_015_114);
});

test('2,000 m starts the second band', () => {
  assert.deepEqual([0, 1999, 2000, 3999, 4000].map(bandOf), [0, 0, 1, 1, 2]);
});

test('a point set at a distance measures that distance, both ways', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const position = fc.record({ lat: degrees(89.9), lng: degrees(180) });
  const property = fc.property(position, fc.nat(100_000), fc.nat(359), (from, metres, bearing) => {
    const to = pointAt(from, metres, bearing);
    assert.deepEqual([metresBetween(from, to), metresBetween(to, from)], [metres, metres]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
