const FIND_TERM_INDEXES = `
  SELECT indexname AS name, indexdef AS definition FROM pg_indexes
  WHERE schemaname = current_schema AND indexname LIKE '%\\_terms'`;

const FIND_COUNT_TRIGGERS = `
  SELECT tgrelid::regclass AS table_name, tgname AS name FROM pg_trigger
  WHERE tgfoid = 'count_changed_terms'::regproc`;

async function runWithoutTermIndexes(db, work) {
  const indexes = await db.rows(FIND_TERM_INDEXES);
  const triggers = await db.rows(FIND_COUNT_TRIGGERS);
  async function alterTriggers(action) {
    for (const { tableName, name } of triggers) {
      await db.rows(`ALTER TABLE ${tableName} ${action} TRIGGER ${name}`);
    }
  }

  for (const { name } of indexes) await db.rows(`DROP INDEX ${name}`);
  await alterTriggers('DISABLE');
  const result = await work(db);
  await alterTriggers('ENABLE');
  await db.rows(`SET LOCAL maintenance_work_mem = '512MB'`);
  for (const { definition } of indexes) await db.rows(definition);
  await db.rows('SELECT rebuild_term_counts()');
  return result;
}

/**
 * Runs `load(db)`, whose transactions build the term indexes and counts at their end, which is much
 * faster than row by row. That locks the catalogue, so it is skipped if there are products already.
 */
export async function deferTermIndexing(database, load) {
  if (await database.row('SELECT FROM products LIMIT 1')) return load(database);
  const transaction = (work) => database.transaction((db) => runWithoutTermIndexes(db, work));
  return load({ ...database, transaction });
}
