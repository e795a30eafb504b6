import { openDatabase } from '@askaround/backend/src/core/database.js';
import { migrate } from '@askaround/backend/src/core/migrate.js';
import { createDatabaseIfMissing } from '../databases.js';
import { deferTermIndexing } from '../deferTermIndexing.js';

const REPORT_EVERY_MS = 2000;

const describe = (totals) =>
  Object.entries(totals)
    .map(([kind, count]) => `${kind} ${count.toLocaleString('en')}`)
    .join(', ');

/** Migrates, runs `load(db, listeners)` with progress shown, and leaves it all ready to search. */
export async function bulkLoad(url, load) {
  await createDatabaseIfMissing(url);
  await migrate(url);
  const started = Date.now();
  let reported = 0;
  function onProgress(totals) {
    if (Date.now() - reported < REPORT_EVERY_MS) return;
    reported = Date.now();
    console.log(`Loading: ${describe(totals)}`);
  }

  const db = openDatabase(url, { statement_timeout: 0 });
  try {
    const totals = await deferTermIndexing(db, (transaction) =>
      load(transaction, { onProgress, onStored: () => console.log('Indexing') }),
    );
    console.log('Analysing');
    await db.rows('VACUUM ANALYZE');
    console.log(`Loaded in ${Math.ceil((Date.now() - started) / 1000)} s: ${describe(totals)}`);
  } finally {
    await db.close();
  }
}
