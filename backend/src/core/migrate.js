import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SetupError } from './program.js';

const quiet = () => {};

/** Opens one connection, or throws a SetupError that names the address. */
export async function connect(connectionString) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new SetupError(
      `Cannot reach PostgreSQL at ${address} (${cause.message || cause.code}). ` +
        'Start it, or set DATABASE_URL to its address.',
      { cause },
    );
  }
}

/**
 * Runs the job queue's migrations, then all or the next `count` of ours. An advisory lock
 * serializes processes that start together.
 */
export async function migrate(connectionString, { count } = {}) {
  const client = await connect(connectionString);
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('askaround migrations'))`);
    await runMigrations({ connectionString, logger: new Logger(() => quiet) });
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
  } finally {
    await client.end();
  }
}
