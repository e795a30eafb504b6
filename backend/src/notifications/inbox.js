import { readCursor, toSeqPage } from '../core/paging.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { resetMailInterval } from './mail.js';
import { IS_CURRENT, IS_UNREAD, NOTIFICATION_COLUMNS, toNotificationView } from './views.js';

const MAX_SUBJECT_IDS = 200;

/** The caller's notifications, newest first. */
export async function listNotifications({ db, user, language }, { limit, cursor }) {
  const rows = await db.rows(
    `SELECT ${NOTIFICATION_COLUMNS}, seq FROM notifications
     WHERE user_id = $1 AND ${IS_CURRENT} AND ($2::bigint IS NULL OR seq < $2)
     ORDER BY seq DESC LIMIT $3`,
    [user.id, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit, (row) => toNotificationView(row, language));
}

/**
 * The caller's unread notifications, of all kinds or only `kinds`: their `total`, the count for the
 * `buyer` (a courier's included) and by business id, and the newest `subjectIds` of each role.
 */
export async function summarizeUnreadNotifications({ db, user }, kinds) {
  const roles = await db.rows(
    `SELECT CASE WHEN role = 'owner' THEN business_id::text ELSE 'buyer' END AS key, count(*),
            (array_agg(subject_id ORDER BY seq DESC))[:${MAX_SUBJECT_IDS}] AS subject_ids
     FROM notifications
     WHERE user_id = $1 AND ${IS_UNREAD} AND ($2::text[] IS NULL OR kind = ANY ($2))
     GROUP BY key`,
    [user.id, kinds],
  );
  const { buyer = 0, ...businesses } = Object.fromEntries(
    roles.map((role) => [role.key, role.count]),
  );
  const total = roles.reduce((sum, { count }) => sum + count, 0);
  return { total, buyer, businesses, subjectIds: roles.flatMap((role) => role.subjectIds) };
}

/** Marks the caller's notifications as read. Each filter that is given narrows the set. */
export async function markNotificationsRead(ctx, { subjectId, businessId, kinds }) {
  // The caller is back in the app, so their next absence starts with an immediate mail.
  await resetMailInterval(ctx.db, ctx.user.id);
  const updated = await ctx.db.rows(
    `UPDATE notifications SET is_read = true
     WHERE user_id = $1 AND NOT is_read AND ($2::uuid IS NULL OR subject_id = $2)
       AND ($3::uuid IS NULL OR business_id = $3) AND ($4::text[] IS NULL OR kind = ANY ($4))
     RETURNING id`,
    [ctx.user.id, subjectId, businessId, kinds],
  );
  if (updated.length > 0) emitCacheInvalidation(ctx, [ctx.user.id], 'Notification');
}

/** Deletes the notifications about `subjectIds`, optionally only of `kinds` or for `userIds`. */
export async function deleteNotifications(ctx, { subjectIds, kinds, userIds }) {
  const deleted = await ctx.db.rows(
    `DELETE FROM notifications
     WHERE subject_id = ANY ($1) AND ($2::text[] IS NULL OR kind = ANY ($2))
       AND ($3::uuid[] IS NULL OR user_id = ANY ($3))
     RETURNING user_id`,
    [subjectIds, kinds, userIds],
  );
  const recipientIds = deleted.map(({ userId }) => userId);
  emitCacheInvalidation(ctx, recipientIds, 'Notification');
}

export const deleteExpiredNotifications = ({ db }) =>
  db.rows(
    `DELETE FROM notifications WHERE id IN (
       SELECT id FROM notifications WHERE NOT ${IS_CURRENT} LIMIT 10000)`,
  );
