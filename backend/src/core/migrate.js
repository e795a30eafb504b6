import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SetupError } from './program.js';

const quiet = () => {};

/** One connection, or a one-line account of which address failed. */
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

/** Brings our tables and the queue's up to date. Processes that start together take turns. */
export async function migrate(connectionString) {
  const client = await connect(connectionString);
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('askaround migrations'))`);
    await runMigrations({ connectionString, logger: new Logger(() => quiet) });
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
  } finally {
    await client.end();
  }
}
