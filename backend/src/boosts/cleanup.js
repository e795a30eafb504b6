import { STATS_RETENTION_DAYS } from './stats.js';

const BATCH_ROWS = 20_000;

// A whole day's rows expire at once, which one statement could not delete within its timeout.
async function deleteInBatches(db, table, condition) {
  let deleted;
  do {
    deleted = await db.row(
      `WITH batch AS (
         DELETE FROM ${table}
         WHERE ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT $1))
         RETURNING true
       )
       SELECT count(*) FROM batch`,
      [BATCH_ROWS],
    );
  } while (deleted.count === BATCH_ROWS);
}

export async function deleteExpiredStats({ db }) {
  await deleteInBatches(db, 'counted_product_events', 'expires_at < now()');
  await deleteInBatches(db, 'product_stats', `date < current_date - ${STATS_RETENTION_DAYS}`);
}
