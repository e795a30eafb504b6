import assert from 'node:assert/strict';
import { waitUntil } from './waitUntil.js';

/** Waits until exactly `expectedCount` statements are blocked by row locks. */
export const waitForLockWaiters = (db, expectedCount) =>
  waitUntil(async () => {
    const { count } = await db.row(
      `SELECT count(*) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`,
    );
    assert.equal(count, expectedCount);
  });
