import { toScheduleColumns } from '../src/catalogue/branchColumns.js';
import { parseHours } from '../src/catalogue/hours/parseHours.js';
import { findTimeZone } from '../src/catalogue/timeZones.js';

const BATCH_ROWS = 5000;

const UPDATE_BRANCHES = `
  UPDATE branches
  SET time_zone = batch.time_zone, schedule = batch.schedule, open_minutes = batch.open_minutes
  FROM json_to_recordset($1)
    AS batch (id uuid, time_zone text, schedule jsonb, open_minutes int4multirange)
  WHERE branches.id = batch.id`;

/** Gives each branch its time zone, and a schedule if its `hours` are unambiguous. `hours` stays. */
export async function up({ db }) {
  await db.query('DECLARE stored CURSOR FOR SELECT id, lat, lng, hours FROM branches');
  let branches;
  do {
    branches = await db.select(`FETCH ${BATCH_ROWS} FROM stored`);
    const batch = branches.map((branch) => ({
      id: branch.id,
      time_zone: findTimeZone(branch),
      ...toScheduleColumns(parseHours(branch.hours)),
    }));
    await db.query(UPDATE_BRANCHES, [JSON.stringify(batch)]);
  } while (branches.length === BATCH_ROWS);
  await db.query('CLOSE stored');
}
