import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { enqueue, unlockAbandonedJobs } from '@askaround/backend/src/core/jobs.js';
import { startTestApi } from '../helpers/api.js';
import { waitUntil } from '../helpers/waitUntil.js';

const labels = [];
const api = await startTestApi({
  domains: [{ tasks: { record_label: (_services, { label }) => labels.push(label) } }],
});
after(api.close);

const waitForLabel = (label) => waitUntil(() => assert.ok(labels.includes(label)));

const enqueueLocked = (label, lockAge) =>
  api.db.transaction(async (db) => {
    await enqueue(db, 'record_label', { label }, { key: label });
    await db.rows(
      `UPDATE graphile_worker._private_jobs SET locked_by = key, locked_at = now() - $2::interval
       WHERE key = $1`,
      [label, lockAge],
    );
  });

test('only a job that has been locked for over five minutes is run again', async () => {
  await enqueueLocked('running', '4 minutes');
  await enqueueLocked('abandoned', '6 minutes');
  await unlockAbandonedJobs(api.db);
  await waitForLabel('abandoned');
  const { lockedBy } = await api.db.row(
    `SELECT locked_by FROM graphile_worker.jobs WHERE key = 'running'`,
  );
  assert.equal(lockedBy, 'running');
});

test('a worker that fails to record a result is replaced', async (t) => {
  const warn = t.mock.method(api.log, 'warn');
  await api.db.pool.query(`
    CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'injected'; END $$;
    CREATE TRIGGER fail BEFORE DELETE ON graphile_worker._private_jobs EXECUTE FUNCTION fail()`);
  await enqueue(api.db, 'record_label', { label: 'unrecorded' });
  await waitUntil(() =>
    assert.ok(warn.mock.calls.some((call) => /Failed to complete/.test(call.arguments[0]))),
  );

  await api.db.rows('DROP FUNCTION fail CASCADE');
  await enqueue(api.db, 'record_label', { label: 'later' });
  await waitForLabel('later');
});
