import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getOpenStatus, isTemporarilyClosed } from '@askaround/common/openStatus';
import { createSchedule, formatTime } from '@askaround/common/schedule';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import fc from 'fast-check';
import { up as parseStoredHours } from '../../migrations/019_parse_hours.js';
import { toScheduleColumns } from '../../src/catalogue/branchColumns.js';
import { listUtcOffsets } from '../../src/catalogue/timeZones.js';
import { newSeller } from './seller.js';

// The zone of this process, which plays both the server and the phone, must not matter.
process.env.TZ = 'Europe/London';

const api = await startTestApi();
after(api.close);
const seller = await newSeller(api);

const NAIROBI = { lat: -1.2864, lng: 36.8172 };
const DAYTIME = createSchedule(() => [['08:00', '18:00']]);

async function patchDaytimeBranch(changes) {
  const { id } = await seller.addBranch(100, { hours: 'Daily 8am-6pm' });
  return seller.patch(`/branches/${id}`, changes);
}

test('typed hours set the schedule, and their text is kept', async () => {
  const { hours, schedule } = await seller.addBranch(100, { hours: 'Daily 8am-6pm' });
  assert.deepEqual({ hours, schedule }, { hours: 'Daily 8am-6pm', schedule: DAYTIME });
});

test('typed hours that are ambiguous clear the schedule', async () => {
  assert.equal((await patchDaytimeBranch({ hours: 'Mon–Fri 9–5' })).schedule, null);
});

test('a schedule that is sent with typed hours takes precedence', async () => {
  const branch = await patchDaytimeBranch({ hours: 'Open 24 hours', schedule: null });
  assert.deepEqual([branch.hours, branch.schedule], ['Open 24 hours', null]);
});

test('an edit of another field keeps the schedule, phone and closure', async () => {
  const fields = {
    hours: 'Open 24 hours',
    schedule: DAYTIME,
    phone: '0005550001',
    closedUntil: '2099-01-01',
  };
  const branch = await seller.addBranch(100, fields);
  assert.deepEqual(await seller.patch(`/branches/${branch.id}`, { name: 'Sabo' }), {
    ...branch,
    ...fields,
    name: 'Sabo',
  });
});

test('a day that a schedule omits is closed', async () => {
  const { schedule } = await patchDaytimeBranch({ schedule: { mon: [['8:00', '18:00']] } });
  assert.deepEqual([schedule.mon, schedule.tue], [[['08:00', '18:00']], []]);
});

test('an invalid schedule, date or phone is refused at its field', async () => {
  const invalidValues = {
    schedule: [
      'daily',
      [],
      { monday: [] },
      { mon: [['08:00']] },
      { mon: [['24:00', '02:00']] },
      { mon: [['08:00', '24:30']] },
      { mon: [['8am', '6pm']] },
    ],
    closedUntil: ['soon', '2030-02-30', '01/02/2030', '0000-01-01', 20300102],
    phone: ['call me', '123', 8012345678],
  };
  for (const [field, values] of Object.entries(invalidValues)) {
    for (const value of values) {
      const { fields } = await assertApiError(
        seller.addBranch(100, { [field]: value }),
        'invalid_input',
      );
      assert.ok(Object.keys(fields)[0].startsWith(field), JSON.stringify(value));
    }
  }
});

test('a schedule is applied to all branches of its own business only', async () => {
  const chain = await newSeller(api);
  const [source, sibling] = [await chain.addBranch(100), await chain.addBranch(200)];
  const unrelated = await seller.addBranch(100);
  await chain.patch(`/branches/${source.id}`, { schedule: DAYTIME, scheduleForAll: true });
  assert.deepEqual((await chain.get(`/branches/${sibling.id}`)).schedule, DAYTIME);
  assert.equal((await chain.get(`/branches/${unrelated.id}`)).schedule, null);
});

test('a branch that is moved to Nairobi is open by Nairobi’s clock', async () => {
  const branch = await patchDaytimeBranch(NAIROBI);
  const getStateAt = (time) => getOpenStatus(branch, Date.parse(`2030-01-07T${time}Z`)).state;
  assert.deepEqual(['04:59', '05:00', '15:00'].map(getStateAt), ['closed', 'open', 'closed']);
});

for (const [change, fetchedAt, opensAt] of [
  ['forward', '2030-02-01', '2030-03-10T08:00:00-04:00'],
  ['back', '2030-10-01', '2030-11-03T08:00:00-05:00'],
]) {
  test(`a New York branch cached before the clocks go ${change} opens by the wall clock`, () => {
    const branch = {
      schedule: DAYTIME,
      utcOffsets: listUtcOffsets('America/New_York', Date.parse(fetchedAt)),
    };
    assert.equal(getOpenStatus(branch, Date.parse(opensAt) - 1).state, 'closed');
    assert.equal(getOpenStatus(branch, Date.parse(opensAt)).state, 'open');
  });
}

test('a clock change is listed to the minute', () => {
  assert.deepEqual(listUtcOffsets('America/New_York', Date.parse('2030-02-01')), [
    { minutes: -300, until: '2030-03-10T07:00:00.000Z' },
    { minutes: -240 },
  ]);
});

test('the app and the database agree on whether a branch is open', async () => {
  const fetchedAt = Date.parse('2030-03-01');
  const time = (max) => fc.nat(max).map((halfHours) => formatTime(halfHours * 30));
  const sample = fc.record({
    schedule: fc.record(
      createSchedule(() => fc.array(fc.tuple(time(47), time(48)), { maxLength: 2 })),
    ),
    timeZone: fc.constantFrom(
      'Africa/Lagos',
      'America/New_York',
      'Europe/London',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    ),
    // The next 40 days hold the clock change of each zone that has one.
    now: fc.nat(40 * 96).map((quarters) => fetchedAt + quarters * 900_000),
  });

  async function assertAgreement({ schedule, timeZone, now }) {
    const closedUntil = new Date(now).toISOString().slice(0, 10);
    const expected = await api.db.row(
      'SELECT is_open_at($1, $2, $3) AS is_open, is_temporarily_closed($4, $2, $3) AS is_closed',
      [toScheduleColumns(schedule).open_minutes, timeZone, new Date(now), closedUntil],
    );
    const branch = { schedule, utcOffsets: listUtcOffsets(timeZone, fetchedAt) };
    assert.deepEqual(
      {
        isOpen: getOpenStatus(branch, now).state !== 'closed',
        isClosed: isTemporarilyClosed({ ...branch, closedUntil }, now),
      },
      expected,
    );
  }
  await fc.assert(fc.asyncProperty(sample, assertAgreement), { seed: 14, numRuns: 1000 });
});

test('a time zone that PostgreSQL lacks is replaced by its longitude’s', async () => {
  const { id } = await seller.addBranch(0, { lat: 2, lng: 45 });
  await api.db.rows(`UPDATE branches SET time_zone = 'Africa/Unknown' WHERE id = $1`, [id]);
  assert.deepEqual((await seller.get(`/branches/${id}`)).utcOffsets, [{ minutes: 180 }]);
});

test('the migration gives a stored branch its zone and schedule, and keeps its text', async () => {
  const branch = await seller.addBranch(0, { ...NAIROBI, hours: 'Daily 8am-6pm' });
  await api.db.transaction(async (db) => {
    await db.rows(
      'UPDATE branches SET (time_zone, schedule, open_minutes) = (DEFAULT, NULL, NULL) WHERE id = $1',
      [branch.id],
    );
    await parseStoredHours({ db: { query: db.rows, select: db.rows } });
  });
  const { timeZone, schedule, hours } = await seller.get(`/branches/${branch.id}`);
  assert.deepEqual([timeZone, schedule, hours], ['Africa/Nairobi', DAYTIME, 'Daily 8am-6pm']);
});
