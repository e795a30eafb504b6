// A schedule is `{mon: [['08:00', '13:00'], ['14:00', '18:00']], …, sun: []}` in a branch's local
// time. An interval whose end is at or before its start runs past midnight.

export const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const MINUTES_PER_DAY = 1440;
export const MINUTES_PER_WEEK = DAYS.length * MINUTES_PER_DAY;
export const MAX_INTERVALS_PER_DAY = 6;
export const ALL_DAY = ['00:00', '24:00'];

/** Minutes since midnight for `HH:MM`. */
export const parseTime = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** `HH:MM` for minutes since midnight. */
export const formatTime = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** Builds a schedule from `getIntervals(day, dayIndex)`. */
export const createSchedule = (getIntervals) =>
  Object.fromEntries(DAYS.map((day, dayIndex) => [day, getIntervals(day, dayIndex)]));

function toWeekRanges([opens, closes], dayIndex) {
  const midnight = dayIndex * MINUTES_PER_DAY;
  const start = midnight + parseTime(opens);
  const end = midnight + parseTime(closes) + (closes <= opens ? MINUTES_PER_DAY : 0);
  if (end <= MINUTES_PER_WEEK) return [{ start, end }];
  return [
    { start, end: MINUTES_PER_WEEK },
    { start: 0, end: end - MINUTES_PER_WEEK },
  ];
}

/**
 * The schedule as sorted, merged `{start, end}` ranges of minutes since Monday 00:00, with `end`
 * exclusive. A Sunday night is split at the end of the week.
 */
export function toOpenRanges(schedule) {
  const ranges = DAYS.flatMap((day, dayIndex) =>
    (schedule[day] ?? []).flatMap((interval) => toWeekRanges(interval, dayIndex)),
  );
  const merged = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push(range);
  }
  return merged;
}
