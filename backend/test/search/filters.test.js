import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAYS } from '@askaround/common/schedule';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { searchPage } from '../../src/search/page.js';
import { openTown, listTitles } from './pages.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const createDailySchedule = (...hours) => Object.fromEntries(DAYS.map((day) => [day, hours]));
const ALWAYS_OPEN = createDailySchedule(['00:00', '24:00']);

const listDistances = ({ items }) => items.map((row) => row.distanceM);

test('openNow shows items and sellers from their nearest open branch', async () => {
  const { search } = await openTown(api, buyer, (from) => {
    const branches = [
      branch(100, { from, schedule: createDailySchedule() }),
      branch(200, { from, schedule: null }),
      branch(900, { from, schedule: ALWAYS_OPEN }),
    ];
    return [['Pharmacy', { branches }]];
  });

  assert.deepEqual(listDistances(await search()), [100]);
  assert.deepEqual(listDistances(await search({ openNow: true })), [900]);
  assert.deepEqual(listDistances(await search({ openNow: true, type: 'businesses' })), [900]);
});

test('a branch that closes between two pages causes no repeat and no gap', async () => {
  const branches = [
    branch(100, { schedule: createDailySchedule(['08:00', '20:00']) }),
    branch(900, { schedule: ALWAYS_OPEN }),
  ];
  await openTown(api, buyer, [['Pharmacy', { branches, products: [...'ABC'] }]], ORIGIN);
  const searchAt = (time, cursor) => {
    const startedAt = `2030-01-09T${time}:00+01:00`;
    return searchPage(api.searchDb, { ...ORIGIN, openNow: true, limit: 2, startedAt, cursor });
  };

  const first = await searchAt('19:59');
  const second = await searchAt('20:01', first.nextCursor);

  assert.deepEqual([first, second].flatMap(listTitles), [...'ABC']);
  assert.deepEqual(listDistances(await searchAt('20:01')), [900, 900]);
});

test('branchId shows the items of a business from that branch', async () => {
  const { search, shops } = await openTown(api, buyer, [['Chain', { branches: [100, 900] }]]);
  const [{ id, branches }] = shops;

  assert.deepEqual(
    listDistances(await search({ businessId: id, branchId: branches[1].id })),
    [900],
  );
});

for (const [path, query] of [
  ['/search', { type: 'all' }],
  ['/search', { type: 'businesses' }],
  ['/flow', {}],
]) {
  test(`a blocked seller leaves ${path} ${query.type ?? ''} only for the buyer who blocked it`, async () => {
    const { from, shops } = await openTown(api, buyer, [['Shop', {}]]);
    const blocker = await api.signIn();
    const conversation = await blocker.post('/conversations', { businessId: shops[0].id });

    await blocker.put(`/conversations/${conversation.id}/block`);

    assert.deepEqual(listDistances(await blocker.get(path, { ...from, ...query })), []);
    assert.deepEqual(listDistances(await buyer.get(path, { ...from, ...query })), [100]);
  });
}
