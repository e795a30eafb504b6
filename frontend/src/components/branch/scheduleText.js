import { ALL_DAY, DAYS } from '@askaround/common/schedule';
import isEqual from 'lodash/isEqual';

export const isAllDay = (interval) => isEqual(interval, ALL_DAY);

/** A day's intervals, one per line, or "Closed". */
export function formatDayHours(intervals, t) {
  if (intervals.length === 0) return t('hours.status.closed');
  if (intervals.some(isAllDay)) return t('hours.allDay');
  return intervals.map((interval) => interval.join('–')).join('\n');
}

/** Runs of consecutive days with the same hours, as `[{days, intervals}]`. */
export function groupDays(schedule) {
  const groups = [];
  for (const day of DAYS) {
    const last = groups.at(-1);
    if (isEqual(last?.intervals, schedule[day])) last.days.push(day);
    else groups.push({ days: [day], intervals: schedule[day] });
  }
  return groups;
}

/** "Mon", "Mon–Fri" or "Every day", for consecutive days. */
export function formatDays(days, t) {
  if (days.length === DAYS.length) return t('hours.everyDay');
  const ends = days.length === 1 ? days : [days[0], days.at(-1)];
  return ends.map((day) => t(`hours.shortDays.${day}`)).join('–');
}
