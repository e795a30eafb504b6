import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { isPermanentRejection } from './mail.js';

const RETRY_INTERVAL_MS = 2000;

// Without batching, a failure to record a job's result is an unhandled rejection. With it, the
// runner shuts down, and `superviseRunner` starts another.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

const createLogger = (log) =>
  new Logger(() => (level, message) => {
    log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
  });

/** Runs `tasks`, a list of `[name, handler]`, until `stop()`, through any database outage. */
async function startWorker(services, pgPool, { tasks, ...options }) {
  const { log } = services;
  let isStopping = false;

  async function retryUntilStopped(operation) {
    while (!isStopping) {
      try {
        return await operation();
      } catch (err) {
        log.warn({ err }, 'job worker is waiting for the database');
        await sleep(RETRY_INTERVAL_MS);
      }
    }
  }

  const toGraphileTask = (handler) => async (payload) => {
    try {
      await handler(services, payload);
    } finally {
      // graphile-worker tries only once to record the result.
      await retryUntilStopped(() => pgPool.query('SELECT'));
    }
  };

  const startRunner = () =>
    run({
      ...options,
      pgPool,
      preset: PRESET,
      noHandleSignals: true,
      logger: createLogger(log),
      taskList: Object.fromEntries(tasks.map(([name, handler]) => [name, toGraphileTask(handler)])),
    });

  let requestStop;
  const stopRequest = new Promise((resolve) => (requestStop = resolve));

  async function superviseRunner(firstRunner) {
    for (let runner = firstRunner; runner; runner = await retryUntilStopped(startRunner)) {
      await Promise.race([runner.promise, stopRequest]);
      if (isStopping) await Promise.allSettled([runner.stop(), runner.promise]);
    }
  }

  const supervision = superviseRunner(await startRunner());
  return {
    stop() {
      isStopping = true;
      requestStop();
      return supervision;
    },
  };
}

const discardRejectedMail = (handler) => async (services, payload) => {
  try {
    await handler(services, payload);
  } catch (error) {
    if (!isPermanentRejection(error)) throw error;
    services.log.warn({ responseCode: error.responseCode }, 'mail permanently rejected');
  }
};

/** Starts the domains' jobs. Mail has its own worker, so that slow SMTP delays no other job. */
export async function startWorkers(services, pgPool) {
  const { domains } = services;
  const collectTasks = (name) => domains.flatMap((domain) => Object.entries(domain[name] ?? {}));

  const workers = await Promise.all([
    startWorker(services, pgPool, {
      concurrency: 3,
      tasks: collectTasks('tasks'),
      crontab: domains.flatMap((domain) => domain.schedule ?? []).join('\n'),
    }),
    startWorker(services, pgPool, {
      concurrency: 5,
      tasks: collectTasks('mailTasks').map(([name, task]) => [name, discardRejectedMail(task)]),
      parsedCronItems: [],
    }),
  ]);
  return { stop: () => Promise.all(workers.map((worker) => worker.stop())) };
}
