import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { metresBetween, pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { expire, newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import fc from 'fast-check';
import { setBlocked } from '../../src/accounts/blocks.js';
import { readFeed } from '../../src/demand/feed.js';
import { findCellCentre } from '../../src/demand/reach.js';
import { retireExpiredRequests } from '../../src/demand/settle.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

async function wholeFeed(seller, limit, cursor) {
  const { items, nextCursor } = await seller.feed({ limit, cursor });
  return nextCursor ? [...items, ...(await wholeFeed(seller, limit, nextCursor))] : items;
}
const idsOf = (rows) => rows.map(({ id }) => id);

test('acceptance 3: a 5 km Food request reaches a Food business at 3 km, not one at 8 km', async () => {
  const town = newTown(api);
  const near = await town.seller('Near', { branches: [9000, 3000] });
  const edge = await town.seller('Edge', { branches: [5000] });
  const outsiders = [
    await town.seller('Just past', { branches: [5001] }),
    await town.seller('Far', { branches: [8000] }),
    await town.seller('Tailor', { categories: ['services'] }),
    await town.seller('No branch yet', { branches: [], products: [] }),
  ];
  const request = await town.ask(buyer, { radiusKm: 5 });

  const [row] = (await near.feed()).items;
  assert.deepEqual([row.id, row.distanceM], [request.id, 3000]);
  assert.deepEqual(idsOf((await edge.feed()).items), [request.id]);
  for (const seller of outsiders) assert.deepEqual((await seller.feed()).items, []);
  await assertApiError(edge.feed({ businessId: near.business.id }), 'forbidden');
});

test('raised requests come first, then matches by score, then the rest by newest', async () => {
  const town = newTown(api);
  const seller = await town.seller('Ember', { products: ['Party jollof rice'] });
  const ask = async (text) => untilScored(api, await town.ask(buyer, { text }));
  const raised = await ask('A birthday cake');
  const [best, good] = [await ask('Party jollof rice'), await ask('Smoky jollof rice')];
  const [older, newer] = [await ask('Fresh catfish'), await ask('Two crates of eggs')];
  await buyer.post('/credits/topup', { packId: 'credits_50', store: 'dev', receipt: raised.id });
  await buyer.post('/credits/spend', { kind: 'raise', requestId: raised.id });

  for (const limit of [1, 2, 20]) {
    const rows = await wholeFeed(seller, limit);
    assert.deepEqual(idsOf(rows), idsOf([raised, best, good, newer, older]));
    assert.deepEqual(
      rows.map(({ score }) => Math.round(score * 100)),
      [0, 100, 67, 0, 0],
    );
  }
  await api.db.rows('UPDATE requests SET raised_until = now() WHERE id = $1', [raised.id]);
  assert.equal((await seller.feed()).items.at(-1).id, raised.id);
  await assertApiError(seller.feed({ cursor: 'nonsense' }), 'bad_cursor');
});

test('a feed leaves out expired requests, the owner’s own and those of blocked people', async () => {
  const town = newTown(api);
  const [seller, nuisance] = [await town.seller(), await api.signIn()];
  const [open, expired] = [await town.ask(buyer), await town.ask(buyer)];
  await Promise.all([town.ask(seller), town.ask(nuisance), expire(api, expired)]);
  await setBlocked(api.db, seller.user.id, nuisance.user.id, true);
  assert.deepEqual(idsOf((await seller.feed()).items), [open.id]);

  await retireExpiredRequests(api.db);
  assert.deepEqual(idsOf((await seller.feed()).items), [open.id]);
  assert.equal((await buyer.get(`/requests/${expired.id}`)).status, 'expired');
});

test('a chain’s feed agrees with measuring every branch, also at the date line and a pole', async () => {
  const spot = fc.record({ metres: fc.nat(30_000), bearing: fc.nat(359), km: fc.nat(7) });
  const centres = [newTown(api).centre, { lat: -16.8, lng: 179.995 }, { lat: 89.95, lng: 0 }];
  for (const [seed, from] of centres.entries()) {
    const spots = fc.sample(fc.noBias(spot), { seed, numRuns: 120 });
    const branches = spots
      .slice(30)
      .map(({ metres, bearing }) => branch(metres, { from, bearing }));
    const town = newTown(api);
    const chain = await town.seller('Chain', { branches });

    const expected = [];
    for (const { metres, bearing, km } of spots.slice(0, 30)) {
      const where = pointAt(from, metres * 1.3, bearing);
      const request = await town.ask(buyer, { ...where, radiusKm: km + 1 });
      const cell = await findCellCentre(api.db, where);
      const nearest = Math.min(...branches.map((each) => metresBetween(cell, each)));
      if (nearest > request.radiusKm * 1000) continue;
      expected.unshift([request.id, Math.ceil(nearest / 500) * 500]);
    }
    assert.ok(expected.length > 5 && expected.length < 30);
    const rows = await wholeFeed(chain, 7);
    assert.deepEqual(
      rows.map(({ id, distanceM }) => [id, distanceM]),
      expected,
    );
  }
});

/** Wraps `db` so that `callback` runs after the feed's statement that reads the matches. */
const interceptMatchesRead = (db, callback) => ({
  ...db,
  transaction: (work) => db.transaction((inner) => work(interceptMatchesRead(inner, callback))),
  async rows(sql, values) {
    const rows = await db.rows(sql, values);
    if (sql.text?.includes('FROM request_matches JOIN requests')) await callback();
    return rows;
  },
});

test('a request that is matched while the feed is being read stays in the feed', async (t) => {
  const town = newTown(api);
  const { business, user } = await town.seller('Ember', { products: ['Bicycle'] });
  const request = await untilScored(api, await town.ask(buyer));
  const insertMatch = t.mock.fn(() =>
    api.db.rows(
      `INSERT INTO request_matches (request_id, request_seq, business_id, score)
       SELECT id, seq, $2, 0.9 FROM requests WHERE id = $1`,
      [request.id, business.id],
    ),
  );
  const ctx = { db: interceptMatchesRead(api.db, insertMatch), user };

  const { items } = await readFeed(ctx, { businessId: business.id, limit: 20 });

  assert.equal(insertMatch.mock.callCount(), 1);
  assert.deepEqual(
    items.map(({ id }) => id),
    [request.id],
  );
});

test('a business learns of a request live, and never where or who its buyer is', async (t) => {
  const town = newTown(api);
  const where = { lat: 70.123, lng: -50.457 };
  const seller = await town.seller('Ember', {
    branches: [branch(1234, { from: where, bearing: 45, name: 'Main' })],
    products: ['Party jollof rice'],
  });
  const socket = await seller.connect();
  t.after(() => socket.close());
  const events = [];
  socket.onAny((...event) => events.push(event));

  const [request] = [await town.ask(buyer, where), await town.ask(buyer, where)];
  await waitUntil(() => assert.ok(events.some(([name]) => name === 'request:match')));
  assert.deepEqual(events[0], ['stale', { tags: ['Demand'] }]);

  const offer = await seller.offer(request);
  const page = await seller.feed({ limit: 1 });
  const seen = JSON.stringify([
    events,
    offer,
    page,
    Buffer.from(page.nextCursor, 'base64url').toString(),
    await seller.get(`/requests/${request.id}`),
    await seller.post(`/offers/${offer.id}/withdraw`),
  ]);
  assert.doesNotMatch(seen, /70\.12[23]|-50\.4[56]/);
  assert.ok(!seen.includes(buyer.user.email) && !seen.includes(buyer.user.id));
  assert.deepEqual([...new Set(seen.match(/"distanceM":\d+/g))], ['"distanceM":1500']);
  assert.equal((await buyer.get(`/offers/${offer.id}`)).distanceM, 1234);
});

test('a feed measures from the nearest branch that is not temporarily closed', async () => {
  const town = newTown(api);
  const closed = branch(500, { from: town.centre, closedUntil: '2999-01-01' });
  const seller = await town.seller('Ember', { branches: [closed, 3000] });
  const wide = await town.ask(buyer, { radiusKm: 5 });
  await town.ask(buyer, { radiusKm: 2 });
  const { items } = await seller.feed();
  assert.deepEqual(
    items.map(({ id, distanceM }) => [id, distanceM]),
    [[wide.id, 3000]],
  );
});

test('a business that staff have hidden sees no request and can make no offer', async () => {
  const town = newTown(api);
  const seller = await town.seller('Ember');
  const request = await town.ask(buyer);
  await api.db.rows('UPDATE businesses SET hidden_by_staff = true WHERE id = $1', [
    seller.business.id,
  ]);
  assert.deepEqual((await seller.feed()).items, []);
  await assertApiError(seller.get(`/requests/${request.id}`), 'not_found');
  await assertApiError(seller.offer(request), 'not_found');
});
