import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { metresBetween, pointAt } from '@askaround/common/distance';
import { getRadiusReaching } from '@askaround/common/requestRadius';
import { newTown } from '@askaround/test/helpers/demand.js';
import fc from 'fast-check';
import { findCellCentre } from '../../src/demand/reach.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const arbitraryDegrees = (max) =>
  fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
const arbitraryPosition = fc.record({ lat: arbitraryDegrees(84), lng: arbitraryDegrees(180) });
const arbitraryOffset = (min, max) => fc.noBias(fc.tuple(fc.integer({ min, max }), fc.nat(359)));

test('every cell extends 249 m from its centre in every direction', () =>
  fc.assert(
    fc.asyncProperty(arbitraryPosition, fc.nat(7), async (position, octant) => {
      const centre = await findCellCentre(api.db, position);
      assert.deepEqual(await findCellCentre(api.db, pointAt(centre, 249, octant * 45)), centre);
    }),
    { seed: 1, numRuns: 300 },
  ));

test('getRadiusReaching covers the offset between a buyer and the centre of their cell', () =>
  fc.assert(
    fc.asyncProperty(
      arbitraryPosition,
      arbitraryOffset(9000, 99_000),
      async (position, [metres, bearing]) => {
        const centre = await findCellCentre(api.db, position);
        const seller = pointAt(position, metres, bearing);
        assert.ok(metresBetween(centre, seller) <= getRadiusReaching(metres) * 1000);
      },
    ),
    { seed: 2, numRuns: 300 },
  ));

/** Everything that a business can observe about where a request is. */
async function observeRequest(seller, request) {
  const { items } = await seller.feed({ limit: 50 });
  const toErrorCode = ({ code }) => ({ code });
  const detail = await seller.get(`/requests/${request.id}`).catch(toErrorCode);
  const offer = await seller.offer(request).catch(toErrorCode);
  return {
    feedDistanceM: items.find(({ id }) => id === request.id)?.distanceM,
    detail: [detail.code, detail.distanceM],
    offer: [offer.code, offer.distanceM, offer.branchId],
  };
}

test('wherever a business moves its branches, two buyers in one cell look the same', async () => {
  const town = newTown(api);
  const seller = await town.seller('Prober', { branches: [100, 200] });
  const arbitraryPair = (min, max) =>
    fc.tuple(arbitraryOffset(min, max), arbitraryOffset(min, max));
  const feedDistances = new Set();

  await fc.assert(
    fc.asyncProperty(arbitraryPair(0, 249), arbitraryPair(1250, 2600), async (buyers, branches) => {
      for (const [index, { id }] of seller.business.branches.entries()) {
        await seller.patch(`/branches/${id}`, pointAt(town.centre, ...branches[index]));
      }
      const observations = [];
      for (const offset of buyers) {
        const request = await town.ask(buyer, { ...pointAt(town.centre, ...offset), radiusKm: 2 });
        observations.push(await observeRequest(seller, request));
      }
      assert.deepEqual(observations[0], observations[1]);
      feedDistances.add(observations[0].feedDistanceM);
    }),
    { seed: 3, numRuns: 20, endOnFailure: true },
  );
  assert.deepEqual(feedDistances, new Set([1500, 2000, undefined]));
});
