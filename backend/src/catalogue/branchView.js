import { listUtcOffsets } from './timeZones.js';

/** SQL select list over `branches` for `toBranchView`. The prefix keeps it unambiguous in joins. */
export const BRANCH_COLUMNS = `
  branches.id AS branch_id, branches.name AS branch_name, branches.address AS branch_address,
  branches.lat AS branch_lat, branches.lng AS branch_lng, branches.phone AS branch_phone,
  branches.hours AS branch_hours, branches.schedule AS branch_schedule,
  branches.time_zone AS branch_time_zone,
  to_char(branches.closed_until, 'YYYY-MM-DD') AS branch_closed_until`;

/** The public branch in a row that has `BRANCH_COLUMNS`, or null if an outer join found none. */
export function toBranchView(row) {
  if (!row.branchId) return null;
  return {
    id: row.branchId,
    name: row.branchName,
    address: row.branchAddress,
    lat: row.branchLat,
    lng: row.branchLng,
    phone: row.branchPhone,
    hours: row.branchHours,
    schedule: row.branchSchedule,
    closedUntil: row.branchClosedUntil,
    timeZone: row.branchTimeZone,
    utcOffsets: listUtcOffsets(row.branchTimeZone),
  };
}
