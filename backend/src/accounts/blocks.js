import { ApiError } from '../core/apiError.js';
import { readCursor, toSeqPage } from '../core/paging.js';

/** SQL that is true when either of two user ids, given as SQL expressions, has blocked the other. */
export const blockedSql = (userId, otherId) => `EXISTS (
  SELECT FROM blocks
  WHERE (blocker_id, blocked_id) IN ((${userId}, ${otherId}), (${otherId}, ${userId})))`;

/** Throws unless the two users may exchange messages, offers and orders. */
export async function requireCanDeal(db, userId, otherId) {
  if (userId === otherId) throw new ApiError('own_business');
  const { blocked } = await db.row(`SELECT ${blockedSql('$1', '$2')} AS blocked`, [
    userId,
    otherId,
  ]);
  if (blocked) throw new ApiError('blocked');
}

/** Adds or removes a block. `displayName` labels a new one in the blocker's list. */
export function setBlocked(db, blockerId, blockedId, isBlocked, displayName = '') {
  const userIds = [blockerId, blockedId];
  if (!isBlocked) {
    return db.rows('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', userIds);
  }
  return db.rows(
    `INSERT INTO blocks (blocker_id, blocked_id, display_name) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [...userIds, displayName],
  );
}

/** A page of the caller's blocks, newest first. */
export async function listBlocks({ db, user }, { limit, cursor }) {
  const rows = await db.rows(
    `SELECT id, seq, display_name AS name, created_at FROM blocks
     WHERE blocker_id = $1 AND ($2::bigint IS NULL OR seq < $2)
     ORDER BY seq DESC LIMIT $3`,
    [user.id, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit);
}
