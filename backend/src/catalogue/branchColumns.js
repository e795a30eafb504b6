import { toOpenRanges } from '@askaround/common/schedule';
import { parseHours } from './hours/parseHours.js';
import { buildBranchTerms } from './terms/index.js';
import { findTimeZone } from './timeZones.js';

/** The `schedule` and `open_minutes` columns, which are always written together. */
export function toScheduleColumns(schedule) {
  if (!schedule) return { schedule: null, open_minutes: null };
  const ranges = toOpenRanges(schedule).map(({ start, end }) => `[${start},${end})`);
  return { schedule, open_minutes: `{${ranges.join(',')}}` };
}

/**
 * The columns of `branches` for a branch as the API and catalogue files describe it. When
 * `schedule` is undefined, it is parsed from `hours`.
 */
export const toBranchColumns = ({ hours = '', schedule = parseHours(hours), ...branch }) => ({
  name: branch.name,
  address: branch.address,
  lat: branch.lat,
  lng: branch.lng,
  phone: branch.phone,
  hours,
  closed_until: branch.closedUntil,
  time_zone: findTimeZone(branch),
  terms: buildBranchTerms(branch),
  ...toScheduleColumns(schedule),
});
