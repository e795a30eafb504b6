import { listOwnerFiles, removeFileOlderThan, removeSizes } from './fileStorage.js';
import { IS_REFERENCED } from './references.js';

// Unsent drafts still refer to unused uploads, and so do recent database backups.
export const GRACE_DAYS = 14;

const BATCH_SIZE = 200;
const DAY_MS = 24 * 60 * 60_000;

/** Yields every `id` of `table` in batches, so that no statement nears the SQL timeout. */
async function* iterateIdBatches(db, table) {
  let lastId = null;
  for (;;) {
    const rows = await db.rows(
      `SELECT id FROM ${table} WHERE $1::uuid IS NULL OR id > $1 ORDER BY id LIMIT ${BATCH_SIZE}`,
      [lastId],
    );
    if (rows.length === 0) return;
    yield rows.map(({ id }) => id);
    lastId = rows.at(-1).id;
  }
}

/**
 * Starts the grace period of uploads that nothing references, and deletes those past it. A write
 * that references one concurrently resets `unused_since` under a row lock, which the DELETE then
 * rechecks.
 */
export async function deleteUnusedUploads({ db, settings }) {
  for await (const ids of iterateIdBatches(db, 'uploads')) {
    // Updates only the rows whose mark disagrees with their references.
    await db.rows(
      `UPDATE uploads SET unused_since = CASE WHEN unused_since IS NULL THEN now() END
       WHERE id = ANY ($1) AND (unused_since IS NULL) <> ${IS_REFERENCED}`,
      [ids],
    );
    const deleted = await db.rows(
      `DELETE FROM uploads
       WHERE id = ANY ($1) AND unused_since < now() - $2 * interval '24 hours'
         AND NOT ${IS_REFERENCED}
       RETURNING id, owner_id`,
      [ids, GRACE_DAYS],
    );
    for (const file of deleted) await removeSizes(settings, file);
  }
}

/**
 * Deletes old files that have no row, as a crash or rollback after a write leaves them. It reads
 * only the directories of this database's users, so a wrong DATABASE_URL cannot empty MEDIA_DIR.
 */
export async function deleteOrphanFiles({ db, settings }) {
  const cutoffMs = Date.now() - GRACE_DAYS * DAY_MS;
  for await (const ownerIds of iterateIdBatches(db, 'users')) {
    for (const ownerId of ownerIds) {
      const files = await listOwnerFiles(settings, ownerId);
      if (files.length === 0) continue;
      const rows = await db.rows('SELECT id FROM uploads WHERE owner_id = $1', [ownerId]);
      const uploadIds = new Set(rows.map(({ id }) => id));
      const orphans = files.filter(({ uploadId }) => !uploadIds.has(uploadId));
      for (const { filePath } of orphans) await removeFileOlderThan(filePath, cutoffMs);
    }
  }
}
