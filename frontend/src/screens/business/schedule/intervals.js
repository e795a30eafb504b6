import { formatTime, MINUTES_PER_DAY, parseTime } from '@askaround/common/schedule';

const LUNCH_BREAK = ['13:00', '14:00'];
const BREAK_MINUTES = 60;
const ADDED_MINUTES = 180;

/**
 * A day's intervals with one more, or null if the day has no room for it. A single interval that
 * spans lunch is split there; otherwise the new one follows the last.
 */
export function addInterval(intervals) {
  const [opens, closes] = intervals.at(-1);
  const [breakStart, breakEnd] = LUNCH_BREAK;
  const isOvernight = closes <= opens;
  if (intervals.length === 1 && opens < breakStart && (closes > breakEnd || isOvernight)) {
    return [
      [opens, breakStart],
      [breakEnd, closes],
    ];
  }
  const start = parseTime(closes) + BREAK_MINUTES;
  if (isOvernight || start >= MINUTES_PER_DAY) return null;
  const end = Math.min(start + ADDED_MINUTES, MINUTES_PER_DAY);
  return [...intervals, [formatTime(start), formatTime(end)]];
}
