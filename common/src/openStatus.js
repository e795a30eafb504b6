import { DAYS, formatTime, MINUTES_PER_DAY, MINUTES_PER_WEEK, toOpenRanges } from './schedule.js';

const MINUTE_MS = 60_000;
const CLOSING_SOON_MINUTES = 30;
// The Unix epoch is a Thursday.
const EPOCH_MINUTE_OF_WEEK = 3 * MINUTES_PER_DAY;

/** A timestamp whose UTC fields read as the branch's wall clock at `now`. */
function toLocalTimestamp({ utcOffsets }, now) {
  const offset = utcOffsets.find(({ until }) => !until || now < Date.parse(until));
  return now + offset.minutes * MINUTE_MS;
}

/** The branch's local date at `now`, as `YYYY-MM-DD`. */
export const getLocalDate = (branch, now = Date.now()) =>
  new Date(toLocalTimestamp(branch, now)).toISOString().slice(0, 10);

/** Whether the branch's `closedUntil` is still ahead, so that it takes no orders. */
export const isTemporarilyClosed = (branch, now = Date.now()) =>
  Boolean(branch.closedUntil) && branch.closedUntil > getLocalDate(branch, now);

/** The open range that contains or next follows `minute`. It may extend into next week. */
function findNextRange(ranges, minute) {
  const [first] = ranges;
  const range = ranges.find(({ end }) => end > minute);
  if (!range) return { start: first.start + MINUTES_PER_WEEK, end: first.end + MINUTES_PER_WEEK };
  const continuesNextWeek = range.end === MINUTES_PER_WEEK && first.start === 0;
  return continuesNextWeek ? { start: range.start, end: first.end + MINUTES_PER_WEEK } : range;
}

/**
 * The status of a branch view at `now`, or null when its hours are unknown:
 * - `{state: 'temporarilyClosed', date}`
 * - `{state: 'openAllDay'}`, when it stays open for at least 24 hours
 * - `{state: 'open' | 'closingSoon', time}`, with the closing time
 * - `{state: 'closed', day?, time?}`, with the next opening if any; `day` is omitted for today
 */
export function getOpenStatus(branch, now = Date.now()) {
  if (isTemporarilyClosed(branch, now)) {
    return { state: 'temporarilyClosed', date: branch.closedUntil };
  }
  if (!branch.schedule) return null;
  const ranges = toOpenRanges(branch.schedule);
  if (ranges.length === 0) return { state: 'closed' };

  const localMinutes = Math.floor(toLocalTimestamp(branch, now) / MINUTE_MS);
  const minute = (localMinutes + EPOCH_MINUTE_OF_WEEK) % MINUTES_PER_WEEK;
  const { start, end } = findNextRange(ranges, minute);
  if (start > minute) {
    const dayIndex = Math.floor(start / MINUTES_PER_DAY);
    const isToday = dayIndex === Math.floor(minute / MINUTES_PER_DAY);
    const time = formatTime(start % MINUTES_PER_DAY);
    return { state: 'closed', time, ...(!isToday && { day: DAYS[dayIndex % DAYS.length] }) };
  }
  if (end - minute >= MINUTES_PER_DAY) return { state: 'openAllDay' };
  const state = end - minute <= CLOSING_SOON_MINUTES ? 'closingSoon' : 'open';
  return { state, time: formatTime(end % MINUTES_PER_DAY) };
}
