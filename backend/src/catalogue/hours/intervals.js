import { formatTime, MINUTES_PER_DAY } from '@askaround/common/schedule';

const NOON = MINUTES_PER_DAY / 2;
// An overnight interval that ends later than this may be a mistyped afternoon: "09:00-05:00".
const LATEST_NIGHT_END = { afterMorningStart: 4 * 60, afterEveningStart: 8 * 60 };
// OpenStreetMap writes 02:00 on the next day as 26:00.
const MAX_HOUR = 30;

function parseClockTime(text) {
  const [, hours, minutes = '0'] = /^(\d\d??)(?:\D*(\d\d))?\D*$/.exec(text);
  const hour = Number(hours);
  return {
    hour,
    minute: Number(minutes),
    meridiem: /[ap]m/.exec(text)?.[0],
    is24Hour: hours.startsWith('0') || hour > 12 || text.includes('h'),
  };
}

// Other minutes suggest that the digits are not a time: "2020-2021".
const isRoundMinute = (minute) => (minute < 60 && minute % 5 === 0) || minute === 59;

const isValidTime = ({ hour, minute, meridiem }) =>
  isRoundMinute(minute) && hour <= (meridiem === 'am' ? 12 : MAX_HOUR);

/** The minutes since midnight that a time may mean: two values for a bare "5", and otherwise one. */
function listCandidates({ hour, minute, meridiem, is24Hour }) {
  const morning = (hour % 12) * 60 + minute;
  if (meridiem) return [meridiem === 'am' ? morning : morning + NOON];
  return is24Hour ? [hour * 60 + minute] : [morning, morning + NOON];
}

/** For "9am-5pm". With "9-5pm", exactly one candidate must end on the day that it starts. */
function resolve12HourInterval(opens, closes) {
  const pairs = listCandidates(opens).flatMap((start) =>
    listCandidates(closes).map((end) => [start, end || MINUTES_PER_DAY]),
  );
  if (pairs.length === 1 && closes.meridiem) return pairs[0];
  const sameDayPairs = pairs.filter(([start, end]) => start > 0 && start < end);
  return sameDayPairs.length === 1 ? sameDayPairs[0] : null;
}

function resolve24HourInterval(opens, closes) {
  const [start, end] = [opens, closes].map(({ hour, minute }) => hour * 60 + minute);
  const couldEndAfterNoon = end < NOON && end + NOON > start;
  if (!couldEndAfterNoon) return [start, end];
  // A 24-hour clock would have "09:00" for the end of "8:00-9:00".
  if (closes.hour < 10 && !closes.is24Hour) return null;
  const latestEnd = LATEST_NIGHT_END[opens.hour > 12 ? 'afterEveningStart' : 'afterMorningStart'];
  return end > start || end <= latestEnd ? [start, end] : null;
}

/** Whether a typed time, such as "08:00", "18:00" or "9h", can only be on the 24-hour clock. */
export function is24HourTime(text) {
  const { is24Hour, meridiem } = parseClockTime(text);
  return is24Hour && !meridiem;
}

/**
 * The schedule interval for two typed times, or null if they are invalid or ambiguous.
 * `uses24HourClock` says that some time in the same text shows that clock.
 */
export function resolveInterval(times, uses24HourClock) {
  const [opens, closes] = times.map(parseClockTime);
  if (!isValidTime(opens) || !isValidTime(closes) || opens.hour > 23) return null;
  const hasMeridiem = Boolean(opens.meridiem || closes.meridiem);
  if (!hasMeridiem && !uses24HourClock) return null;

  const resolve = hasMeridiem ? resolve12HourInterval : resolve24HourInterval;
  const [start, end] = resolve(opens, closes) ?? [];
  if (start === undefined || end - start > MINUTES_PER_DAY) return null;
  // A night that lasts past noon, as in "19:00-17:00", is a typo.
  if (end < start && end >= NOON) return null;
  return [formatTime(start), formatTime(end % MINUTES_PER_DAY || MINUTES_PER_DAY)];
}
