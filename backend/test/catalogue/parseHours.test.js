import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSchedule, DAYS, formatTime, toOpenRanges } from '@askaround/common/schedule';
import { scheduleSchema } from '@askaround/common/schemas/schedule';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { parseHours } from '../../src/catalogue/hours/parseHours.js';

const SEEDED = { seed: 14, numRuns: 300 };
const WEEKDAYS = 'mon tue wed thu fri';
const SIX_DAYS = `${WEEKDAYS} sat`;
const EVERY_DAY = `${SIX_DAYS} sun`;

/** Expands `{'mon tue': '08:00-13:00 14:00-18:00'}` into a schedule. */
const expandSchedule = (hoursByDays) =>
  createSchedule((day) =>
    Object.entries(hoursByDays)
      .filter(([days]) => days.includes(day))
      .flatMap(([, hours]) => hours.split(' ').map((interval) => interval.split('-'))),
  );

const UNAMBIGUOUS = {
  'Mon-Sat 8am-6pm': { [SIX_DAYS]: '08:00-18:00' },
  'Daily 9:00–22:00': { [EVERY_DAY]: '09:00-22:00' },
  'Open 24 hours': { [EVERY_DAY]: '00:00-24:00' },
  'lun-ven 9h-18h': { [WEEKDAYS]: '09:00-18:00' },
  '24/7': { [EVERY_DAY]: '00:00-24:00' },
  '24h/24, 7j/7': { [EVERY_DAY]: '00:00-24:00' },
  'Open all day and night': { [EVERY_DAY]: '00:00-24:00' },
  'Mon–Sat, 8:00–18:00': { [SIX_DAYS]: '08:00-18:00' },
  'lun.–sam., 8 h–18 h': { [SIX_DAYS]: '08:00-18:00' },
  'Du lundi au samedi de 8h30 à 12h et de 14h à 18h': { [SIX_DAYS]: '08:30-12:00 14:00-18:00' },
  'Weekdays 9-5pm': { [WEEKDAYS]: '09:00-17:00' },
  'MON TO FRI 0800-1700HRS': { [WEEKDAYS]: '08:00-17:00' },
  '8.30 a.m. - 6 p.m., closed on Sundays': { [SIX_DAYS]: '08:30-18:00' },
  '8am-5pm Mon-Fri, 9am-1pm Sat': { [WEEKDAYS]: '08:00-17:00', sat: '09:00-13:00' },
  'Fri & Sat noon till midnight': { 'fri sat': '12:00-24:00' },
  'Sa-Mo 18:00-02:00; PH off': { 'sat sun mon': '18:00-02:00' },
  'Fr 18:00-26:00': { fri: '18:00-02:00' },
  'Daily 9am-10pm, Sun 10am-6pm': { [SIX_DAYS]: '09:00-22:00', sun: '10:00-18:00' },
  'Mo-Fr 19:00-22:00; Mo-Fr 12:00-14:00': { [WEEKDAYS]: '12:00-14:00 19:00-22:00' },
};

const UNKNOWN = [
  '',
  'By appointment',
  'Mon–Fri 9–5',
  'Mon-Fri 09:00-05:00',
  '7-11',
  '7-9pm',
  'Mo-Sa 10:30-22:00; Su 10:30-9:00',
  'We 19:00-17:00',
  'Mon-Sat',
  'Closed Sunday',
  'Mon-Sat 10:00-20:00 by appointment only',
  'Jan-Mar 09:00-20:00',
  'Daily 8am-12pm, Sun 2pm-6pm',
  'Mon-Fri 8am-6pm closed 1pm-2pm',
  'Closed Sunday, Mon-Sat 8am-6pm',
  'Mon-Sat 8am-6pm except Friday 1pm-2pm',
  'Mo-Sa 09:00-22:00, 09:00-18:00',
  'Mon 11:99-23:30',
  '2020-2021',
];

for (const [text, expected] of Object.entries(UNAMBIGUOUS)) {
  test(`"${text}" is parsed into a schedule`, () => {
    assert.deepEqual(parseHours(text), expandSchedule(expected));
  });
}

for (const text of UNKNOWN) {
  test(`"${text}" gives no schedule`, () => assert.equal(parseHours(text), null));
}

test('daytime hours in OpenStreetMap’s syntax agree with its reference parser', () => {
  const monday = new Date(2030, 0, 7);
  const toMinutes = (date) => (date - monday) / 60_000;
  const osmDay = (index) =>
    DAYS[index % 7].slice(0, 2).replace(/./, (letter) => letter.toUpperCase());
  const rule = fc.record({
    firstDay: fc.nat(6),
    dayCount: fc.integer({ min: 2, max: 7 }),
    opens: fc.nat(47).map((quarter) => formatTime(quarter * 15)),
    closes: fc.integer({ min: 52, max: 96 }).map((quarter) => formatTime(quarter * 15)),
  });

  function assertAgreement({ firstDay, dayCount, opens, closes }) {
    const text = `${osmDay(firstDay)}-${osmDay(firstDay + dayCount - 1)} ${opens}-${closes}`;
    const expected = new OpeningHours(text)
      .getOpenIntervals(monday, new Date(2030, 0, 14))
      .map(([start, end]) => ({ start: toMinutes(start), end: toMinutes(end) }));
    assert.deepEqual(toOpenRanges(parseHours(text)), expected, text);
  }
  fc.assert(fc.property(rule, assertAgreement), SEEDED);
});

test('any text gives null or a schedule that the API accepts', () => {
  const time = fc.stringMatching(/^\d{1,2}([:.h]?[0-6][05])?(am|pm)?$/);
  const interval = fc.tuple(time, time).map((times) => times.join('-'));
  const word = fc.constantFrom('mon', 'sat-tue', 'daily', 'closed', '24/7', ',', ';', '-');
  const texts = fc.array(fc.oneof(interval, word, fc.string()), { maxLength: 4 });
  function isValid(parts) {
    const schedule = parseHours(parts.join(' '));
    return scheduleSchema.nullable().safeParse(schedule).success;
  }
  fc.assert(fc.property(texts, isValid), { ...SEEDED, numRuns: 5000 });
});
