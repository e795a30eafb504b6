import { ApiError } from '../core/apiError.js';

/** SQL that is true when either of two user ids, given as SQL, has blocked the other. */
export const blockedSql = (one, other) => `EXISTS (
  SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((${one}, ${other}), (${other}, ${one})))`;

/** Refuses a message, offer or order between two people who may not deal with each other. */
export async function requireCanDeal(db, userId, otherId) {
  if (userId === otherId) throw new ApiError('own_business');
  const { blocked } = await db.row(`SELECT ${blockedSql('$1', '$2')} AS blocked`, [
    userId,
    otherId,
  ]);
  if (blocked) throw new ApiError('blocked');
}

export const setBlocked = (db, blockerId, blockedId, isBlocked) =>
  db.rows(
    isBlocked
      ? 'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING'
      : 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
