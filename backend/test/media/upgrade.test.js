import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { restoreRelease } from '@askaround/test/helpers/releaseFixture.js';
import { createSandbox } from '@askaround/test/helpers/sandbox.js';
import { openDatabase } from '../../src/core/database.js';
import { migrate } from '../../src/core/migrate.js';
import { deleteUnusedUploads } from '../../src/media/cleanup.js';

const DUMP_URL = new URL('../../../test/fixtures/release-1.0.0/data.sql', import.meta.url);

test('cleanup keeps exactly the files that the data of release 1.0.0 refers to', async (t) => {
  const { env, remove } = await createSandbox();
  const { files } = await restoreRelease('1.0.0', env);
  await migrate(env.DATABASE_URL);
  const db = openDatabase(env.DATABASE_URL);
  t.after(() => db.close().then(remove));

  await deleteUnusedUploads({ db, settings: env });
  await db.rows(`UPDATE uploads SET unused_since = now() - interval '1 year'`);
  await deleteUnusedUploads({ db, settings: env });

  const dump = await readFile(DUMP_URL, 'utf8');
  const expected = Object.keys(files).filter((name) =>
    dump.includes(`/media/${path.parse(name).name}`),
  );
  const remaining = (await readdir(env.MEDIA_DIR, { recursive: true })).filter(path.extname);
  assert.notEqual(expected.length, 0);
  assert.deepEqual(remaining.sort(), expected.sort());
});
