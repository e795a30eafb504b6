import { ALL_DAY, createSchedule } from '@askaround/common/schedule';

const createPreset = (openDayCount, interval) =>
  createSchedule((_day, dayIndex) => (dayIndex < openDayCount ? [interval] : []));

/** Common weeks, by their wording key. `unknown` clears the schedule. */
export const PRESETS = {
  weekdays: createPreset(5, ['09:00', '17:00']),
  sixDays: createPreset(6, ['08:00', '18:00']),
  everyDay: createPreset(7, ['08:00', '22:00']),
  always: createPreset(7, ALL_DAY),
  unknown: null,
};
