import { prepared } from '../core/database.js';
import { emitToUsers } from '../core/sockets.js';
import { NOTIFICATION_KINDS } from './kinds.js';
import { queueNotificationMail } from './mail.js';
import { joinTextParts, NOTIFICATION_COLUMNS, toNotificationView } from './views.js';

const RETENTION_DAYS = 30;

// The lock skips a recipient who is deleted concurrently, where the foreign key would fail.
const UPSERT_NOTIFICATION = prepared(`
  WITH recipient AS (
    SELECT id, language, notifications AS channels FROM users WHERE id = $1 FOR KEY SHARE
  ), stored AS (
    INSERT INTO notifications (user_id, kind, role, business_id, subject_id, detail, expires_at,
                               is_mail_pending)
    SELECT id, $2, $3, $4, $5, $6, coalesce($7, now() + interval '${RETENTION_DAYS} days'),
           NOT $8 AND channels @> '{"email": true}'
    FROM recipient
    ON CONFLICT (subject_id, user_id, kind, coalesce(business_id, user_id)) DO UPDATE
    SET (seq, detail, is_read, is_mail_pending, created_at, expires_at) =
        (excluded.seq, excluded.detail, false, excluded.is_mail_pending, now(), excluded.expires_at)
    RETURNING ${NOTIFICATION_COLUMNS}, is_mail_pending
  )
  SELECT stored.*, language, channels FROM stored, recipient`);

const formatDetail = ({ number, title, quantity, reason }) =>
  joinTextParts([number && `#${number}`, quantity > 1 ? `${quantity} × ${title}` : title, reason]);

// Saves a job for each chat message. The mail job checks the other API processes.
const isConnectedLocally = (io, userId) => io.of('/').adapter.rooms.has(userId);

/**
 * Notifies a user, in the caller's transaction.
 *
 * - `kind`: a key of `NOTIFICATION_KINDS`, which determines what `subjectId` refers to.
 * - `role`: `buyer`, `owner` or `courier`, the recipient's part in the event.
 * - `businessId`: the business involved, if any. Required for the `owner` role.
 * - `values`: `{number?, title?, quantity?, reason?}`. They are stored and mailed, so they must not hold a
 *   buyer's name or text, which would outlive the buyer's account.
 * - `expiresAt`: when the notification stops being relevant, if sooner than `RETENTION_DAYS`.
 */
export async function notifyUser(ctx, notification) {
  const { userId, kind, role, businessId, subjectId, values = {}, expiresAt } = notification;
  if (!NOTIFICATION_KINDS[kind]) throw new Error(`Unknown notification kind: ${kind}`);

  const row = await ctx.db.row(UPSERT_NOTIFICATION, [
    userId,
    kind,
    role,
    businessId,
    subjectId,
    formatDetail(values),
    expiresAt,
    isConnectedLocally(ctx.io, userId),
  ]);
  if (!row) return;

  const { language, channels, isMailPending, ...stored } = row;
  emitToUsers(ctx, [userId], 'notification:new', {
    ...toNotificationView(stored, language),
    alert: channels.phone,
  });
  if (isMailPending) await queueNotificationMail(ctx.db, userId);
}
