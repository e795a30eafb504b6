import { fileURLToPath } from 'node:url';
import { connect, migrate } from '@askaround/backend/src/core/migrate.js';
import { runner } from 'node-pg-migrate';
import { createSandbox } from './sandbox.js';

const RELEASED_MIGRATION_COUNT = 12;

/**
 * Runs `seedSql` on the schema of release 1.0.0, then applies every later migration.
 * Returns `{client, close}`, where `client` is a `pg` client.
 */
export async function upgradeReleasedData(seedSql) {
  const { env, remove } = await createSandbox();
  const client = await connect(env.DATABASE_URL);
  await runner({
    dbClient: client,
    dir: fileURLToPath(new URL('../../backend/migrations', import.meta.url)),
    direction: 'up',
    count: RELEASED_MIGRATION_COUNT,
    migrationsTable: 'migrations',
    log() {},
  });
  await client.query(seedSql);
  await migrate(env.DATABASE_URL);
  return { client, close: () => client.end().then(remove) };
}
