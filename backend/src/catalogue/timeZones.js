import lookUpTimeZone from '@photostructure/tz-lookup';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
// No zone changes its offset and changes it back within a week.
const SAMPLE_INTERVAL_MS = 7 * DAY_MS;
const HORIZON_MS = 26 * SAMPLE_INTERVAL_MS;

const formatters = new Map();
const offsetCache = new Map();

/** Throws a RangeError for a zone that Node's ICU data lacks. */
function getFormatter(timeZone) {
  if (!formatters.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    formatters.set(timeZone, formatter);
  }
  return formatters.get(timeZone);
}

/** The IANA zone at a position, or its longitude's whole-hour zone if Node doesn't know that one. */
export function findTimeZone({ lat, lng }) {
  const timeZone = lookUpTimeZone(lat, lng);
  try {
    getFormatter(timeZone);
    return timeZone;
  } catch {
    // Etc/GMT names have the sign inverted.
    return `Etc/GMT${lng > 0 ? '-' : '+'}${Math.round(Math.abs(lng) / 15)}`;
  }
}

function getUtcOffset(timeZone, timestamp) {
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(getFormatter(timeZone).format(timestamp));
  if (!match) return 0;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Binary search for the first minute in `(from, to]` whose offset differs from that at `from`. */
function findTransition(timeZone, from, to) {
  const offsetBefore = getUtcOffset(timeZone, from);
  let [low, high] = [from / MINUTE_MS, to / MINUTE_MS];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getUtcOffset(timeZone, middle * MINUTE_MS) === offsetBefore) low = middle;
    else high = middle;
  }
  return high * MINUTE_MS;
}

function computeUtcOffsets(timeZone, start) {
  const offsets = [{ minutes: getUtcOffset(timeZone, start) }];
  for (let from = start; from < start + HORIZON_MS; from += SAMPLE_INTERVAL_MS) {
    const to = from + SAMPLE_INTERVAL_MS;
    const minutes = getUtcOffset(timeZone, to);
    if (minutes === offsets.at(-1).minutes) continue;
    offsets.at(-1).until = new Date(findTransition(timeZone, from, to)).toISOString();
    offsets.push({ minutes });
  }
  return offsets;
}

/**
 * The zone's UTC offsets from today to half a year ahead, as `[{minutes, until}, …, {minutes}]`.
 * With them a phone computes a branch's local time offline, without time-zone data of its own.
 */
export function listUtcOffsets(timeZone, now = Date.now()) {
  const today = now - (now % DAY_MS);
  if (offsetCache.get(timeZone)?.today !== today) {
    offsetCache.set(timeZone, { today, offsets: computeUtcOffsets(timeZone, today) });
  }
  return offsetCache.get(timeZone).offsets;
}
