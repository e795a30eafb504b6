import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { connect, migrate } from '@askaround/backend/src/core/migrate.js';

const DOWNTIME_MS = 10 * 60_000;
const ISO_TIME = /\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:\d\d)/g;

/** Parses `json` with each ISO time moved by `offsetMs`, and written in UTC to the millisecond. */
export const parseWithShiftedTimes = (json, offsetMs) =>
  JSON.parse(json.replace(ISO_TIME, (time) => new Date(Date.parse(time) + offsetMs).toISOString()));

// Triggers are off, because the dump already holds the rows that they derive.
async function loadDump(client, dump, offsetMs) {
  const { rows: tables } = await client.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const { rows: timeColumns } = await client.query(
    `SELECT attrelid::regclass AS table, attname AS column
     FROM pg_attribute JOIN pg_stat_user_tables ON relid = attrelid
     WHERE atttypid = 'timestamptz'::regtype`,
  );

  for (const { name } of tables) await client.query(`ALTER TABLE ${name} DISABLE TRIGGER USER`);
  await client.query(dump);
  for (const { table, column } of timeColumns) {
    await client.query(`UPDATE ${table} SET ${column} = ${column} + $1 * interval '1 ms'`, [
      offsetMs,
    ]);
  }
  for (const { name } of tables) await client.query(`ALTER TABLE ${name} ENABLE TRIGGER USER`);
}

/**
 * Fills an empty database and media folder as release `version` stored them, with every time moved
 * so that it stopped ten minutes ago. Returns the fixture's manifest, and the `responses` that the
 * release gave for this data.
 */
export async function restoreRelease(version, { DATABASE_URL, MEDIA_DIR }) {
  const readFixture = (name) =>
    readFile(new URL(`../fixtures/release-${version}/${name}`, import.meta.url), 'utf8');
  const manifest = JSON.parse(await readFixture('manifest.json'));
  const offsetMs = Date.now() - DOWNTIME_MS - Date.parse(manifest.recordedAt);

  await migrate(DATABASE_URL, { count: manifest.migrationCount });
  const client = await connect(DATABASE_URL);
  await loadDump(client, await readFixture('data.sql'), offsetMs).finally(() => client.end());

  for (const [name, base64] of Object.entries(manifest.files)) {
    const filePath = path.join(MEDIA_DIR, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, base64, 'base64');
  }

  const lines = (await readFixture('responses.jsonl')).trim().split('\n');
  return { ...manifest, responses: lines.map((line) => parseWithShiftedTimes(line, offsetMs)) };
}
