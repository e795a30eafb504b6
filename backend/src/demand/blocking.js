import { deleteNotifications } from '../notifications/index.js';
import { IS_LIVE, IS_OPEN } from './states.js';
import { FEED_NOTIFICATION_KINDS } from './unread.js';

/**
 * Ends the live offers between two users after a block: those that `blockerId` received are
 * declined, and those that `blockerId` made are withdrawn.
 */
export async function endOffersBetween(ctx, blockerId, blockedId) {
  const { db } = ctx;
  // Every open request is locked, so a concurrent offer either commits first or sees the block.
  const requests = await db.rows(
    `SELECT id FROM requests WHERE buyer_id IN ($1, $2) AND ${IS_OPEN}
     ORDER BY id FOR NO KEY UPDATE`,
    [blockerId, blockedId],
  );
  const requestIds = requests.map(({ id }) => id);
  await db.rows(
    `UPDATE offers SET status = CASE WHEN buyer_id = $1 THEN 'declined' ELSE 'withdrawn' END
     FROM requests, businesses
     WHERE requests.id = request_id AND businesses.id = business_id AND request_id = ANY ($3)
       AND (buyer_id, owner_id) IN (($1, $2), ($2, $1)) AND ${IS_LIVE}`,
    [blockerId, blockedId, requestIds],
  );
  await deleteNotifications(ctx, {
    subjectIds: requestIds,
    kinds: FEED_NOTIFICATION_KINDS,
    userIds: [blockerId, blockedId],
  });
}
