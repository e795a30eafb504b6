import { Logger, run } from 'graphile-worker';

/** Adds a job. Inside a transaction, the job exists only if that commits. */
export const enqueue = (db, task, payload, { key = null, runAt = null } = {}) =>
  db.rows('SELECT 1 FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => $4)', [
    task,
    JSON.stringify(payload),
    key,
    runAt,
  ]);

export function startWorker(services, pgPool) {
  const { domains, log } = services;
  const tasks = domains.flatMap((domain) => Object.entries(domain.tasks ?? {}));
  return run({
    pgPool,
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      tasks.map(([name, task]) => [name, async (payload) => void (await task(services, payload))]),
    ),
    crontab: domains.flatMap((domain) => domain.schedule ?? []).join('\n'),
    logger: new Logger(() => (level, message) => {
      log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
    }),
  });
}
