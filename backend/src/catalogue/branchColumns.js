import { toOpenRanges } from '@askaround/common/schedule';
import { findTimeZone } from './timeZones.js';

/** The `schedule` and `open_minutes` columns, which are always written together. */
export function toScheduleColumns(schedule) {
  if (!schedule) return { schedule: null, open_minutes: null };
  const ranges = toOpenRanges(schedule).map(({ start, end }) => `[${start},${end})`);
  return { schedule, open_minutes: `{${ranges.join(',')}}` };
}

/** The columns of `branches` for a branch as the API and catalogue files describe it. */
export const toBranchColumns = (branch) => ({
  name: branch.name,
  address: branch.address,
  lat: branch.lat,
  lng: branch.lng,
  phone: branch.phone ?? null,
  hours: branch.hours,
  closed_until: branch.closedUntil ?? null,
  time_zone: findTimeZone(branch),
  ...toScheduleColumns(branch.schedule),
});
