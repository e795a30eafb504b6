import {
  createSchedule,
  DAYS,
  MAX_INTERVALS_PER_DAY,
  toOpenRanges,
} from '@askaround/common/schedule';
import { is24HourTime, resolveInterval } from './intervals.js';
import { tokenizeHours } from './tokenize.js';

const EVERY_DAY = [...DAYS.keys()];

/** Merges adjacent tokens into `{days}` and `{intervals}` groups. Null if a time is ambiguous. */
function groupTokens(tokens) {
  const uses24HourClock = tokens.some(
    ({ times, isAllDay }) => !isAllDay && times?.some(is24HourTime),
  );
  const groups = [];
  for (const { days, times, isAllDay } of tokens) {
    const previous = groups.at(-1);
    const interval = times && (isAllDay ? times : resolveInterval(times, uses24HourClock));
    if (times && !interval) return null;

    if (days && previous?.days) previous.days.push(...days);
    else if (days) groups.push({ days });
    else if (interval && previous?.intervals?.length) previous.intervals.push(interval);
    else groups.push({ intervals: interval ? [interval] : [] });
  }
  return groups;
}

/** Pairs days with the hours before or after them, as `{days, intervals}`. Null if one is unpaired. */
function pairGroups(groups) {
  // Leading hours with no days, as in "8am-6pm, closed Sunday", apply to every day.
  const lacksFirstDays = groups.length % 2 === 1 && groups[0].intervals?.length > 0;
  const paired = lacksFirstDays ? [{ days: EVERY_DAY }, ...groups] : groups;
  const rules = [];
  for (let index = 0; index < paired.length; index += 2) {
    rules.push({ ...paired[index], ...paired[index + 1] });
  }
  return rules.every(({ days, intervals }) => days && intervals) ? rules : null;
}

const coversDays = (rule, other) => other.days.every((day) => rule.days.includes(day));

function hasOverlap(intervals, otherIntervals) {
  const otherRanges = toOpenRanges({ mon: otherIntervals });
  return toOpenRanges({ mon: intervals }).some(({ start, end }) =>
    otherRanges.some((other) => start < other.end && other.start < end),
  );
}

/** The rule for a day that both rules name, or null if `later` could either add or replace. */
function combineRules(earlier, later) {
  const conflicts = later.intervals.length === 0 || hasOverlap(earlier.intervals, later.intervals);
  // An exception: "Daily 9:00-22:00, Sun 10:00-18:00".
  if (conflicts && coversDays(earlier, later) && !coversDays(later, earlier)) return later;
  // A second shift: "Mon-Fri 12:00-14:00, Mon-Sat 19:00-22:00".
  if (!conflicts && coversDays(later, earlier) && earlier.intervals.length > 0) {
    return { days: later.days, intervals: [...earlier.intervals, ...later.intervals] };
  }
  return null;
}

/** One day's intervals, or null if its rules contradict each other. A day with no rule is closed. */
function resolveDay(rules, dayIndex) {
  const dayRules = rules.filter(({ days }) => days.includes(dayIndex));
  if (dayRules.length === 0) return [];
  const rule = dayRules.reduce((earlier, later) => earlier && combineRules(earlier, later));
  if (!rule || rule.intervals.length > MAX_INTERVALS_PER_DAY) return null;
  const { intervals } = rule;
  const overlaps = intervals.some((interval, index) =>
    hasOverlap([interval], intervals.slice(0, index)),
  );
  return overlaps ? null : intervals.toSorted();
}

/**
 * The schedule for hours typed in English, French or OpenStreetMap's syntax. Null unless the text
 * has exactly one interpretation, because a wrong "Open" is worse than none.
 */
export function parseHours(text) {
  const tokens = tokenizeHours(text);
  const groups = tokens && groupTokens(tokens);
  const rules = groups && pairGroups(groups);
  if (!rules) return null;
  const schedule = createSchedule((_day, dayIndex) => resolveDay(rules, dayIndex));
  const days = Object.values(schedule);
  return days.every(Boolean) && days.some((intervals) => intervals.length > 0) ? schedule : null;
}
