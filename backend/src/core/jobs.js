/** Adds a job. Inside a transaction, the job exists only if that commits. */
export const enqueue = (db, task, payload, { key = null, runAt = null } = {}) =>
  db.rows('SELECT 1 FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => $4)', [
    task,
    JSON.stringify(payload),
    key,
    runAt,
  ]);

/**
 * Releases the jobs of a worker that was killed or lost its connection, which graphile-worker
 * would leave locked for four hours. A job that runs for longer than this timeout runs again.
 */
export const unlockAbandonedJobs = (db) =>
  db.rows(`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '5 minutes'))`);
