import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getOpenStatus } from '../src/openStatus.js';
import { ALL_DAY, createSchedule, DAYS } from '../src/schedule.js';

/** The status at a local day and time of the week that starts on Monday 7 January 2030. */
function getStatusAt(schedule, day, time, closedUntil = null) {
  const date = String(7 + DAYS.indexOf(day)).padStart(2, '0');
  const branch = { schedule, closedUntil, utcOffsets: [{ minutes: 60 }] };
  return getOpenStatus(branch, Date.parse(`2030-01-${date}T${time}:00+01:00`));
}

const MONDAY_ONLY = { mon: [['08:00', '18:00']] };

test('a Friday night is open on Saturday morning', () => {
  const status = getStatusAt({ fri: [['18:00', '02:00']] }, 'sat', '01:00');
  assert.deepEqual(status, { state: 'open', time: '02:00' });
});

test('a Sunday night runs on into Monday morning', () => {
  const schedule = { sun: [['22:00', '03:00']] };
  assert.deepEqual(getStatusAt(schedule, 'sun', '23:50'), { state: 'open', time: '03:00' });
  assert.deepEqual(getStatusAt(schedule, 'mon', '02:00'), { state: 'open', time: '03:00' });
});

test('a split day is closed during its break, and opens the same day', () => {
  const schedule = {
    mon: [
      ['08:00', '13:00'],
      ['14:00', '18:00'],
    ],
  };
  assert.deepEqual(getStatusAt(schedule, 'mon', '13:30'), { state: 'closed', time: '14:00' });
});

test('the opening minute is open, and the closing minute is closed', () => {
  const times = ['07:59', '08:00', '17:29', '17:30', '17:59', '18:00'];
  assert.deepEqual(
    times.map((time) => getStatusAt(MONDAY_ONLY, 'mon', time).state),
    ['closed', 'open', 'open', 'closingSoon', 'closingSoon', 'closed'],
  );
});

test('an opening a week ahead names its day', () => {
  assert.deepEqual(getStatusAt(MONDAY_ONLY, 'mon', '19:00'), {
    state: 'closed',
    day: 'mon',
    time: '08:00',
  });
});

test('a branch that never closes is not closing soon at the end of the week', () => {
  assert.deepEqual(
    getStatusAt(
      createSchedule(() => [ALL_DAY]),
      'sun',
      '23:50',
    ),
    { state: 'openAllDay' },
  );
});

test('an interval that ends at its start lasts 24 hours', () => {
  assert.deepEqual(getStatusAt({ mon: [['08:00', '08:00']] }, 'tue', '06:00'), {
    state: 'open',
    time: '08:00',
  });
});

test('a week with no hours is closed, with no opening', () => {
  assert.deepEqual(
    getStatusAt(
      createSchedule(() => []),
      'mon',
      '12:00',
    ),
    { state: 'closed' },
  );
});

test('unknown hours are neither open nor closed', () => {
  assert.equal(getStatusAt(null, 'mon', '12:00'), null);
});

test('a temporary closure ends at local midnight', () => {
  const schedule = createSchedule(() => [ALL_DAY]);
  assert.equal(getStatusAt(schedule, 'mon', '23:59', '2030-01-08').state, 'temporarilyClosed');
  assert.equal(getStatusAt(schedule, 'tue', '00:00', '2030-01-08').state, 'openAllDay');
});
