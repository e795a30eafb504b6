import { enqueue } from '../core/jobs.js';
import { NOTIFICATION_KINDS } from './kinds.js';
import { composeNotificationMail } from './mailText.js';
import { IS_UNREAD, NOTIFICATION_COLUMNS } from './views.js';

const TASK = 'batch_notification_mail';
const DEFAULT_MAIL_INTERVAL_MINUTES = 15;

export const queueNotificationMail = (db, userId) => enqueue(db, TASK, { userId });

/** Lets the user's next notification be mailed at once. */
export const resetMailInterval = (db, userId) =>
  db.rows('DELETE FROM notification_mails WHERE user_id = $1', [userId]);

const findMailRecipient = (db, userId) =>
  db.row(`SELECT email, language FROM users WHERE id = $1 AND notifications @> '{"email": true}'`, [
    userId,
  ]);

/** The shortest mail interval of the user's pending notifications, or null if there are none. */
async function getPendingInterval(db, userId) {
  const rows = await db.rows(
    `SELECT DISTINCT kind FROM notifications WHERE user_id = $1 AND is_mail_pending AND ${IS_UNREAD}`,
    [userId],
  );
  const intervals = rows.map(
    ({ kind }) => NOTIFICATION_KINDS[kind].mailIntervalMinutes ?? DEFAULT_MAIL_INTERVAL_MINUTES,
  );
  return intervals.length > 0 ? Math.min(...intervals) : null;
}

/** Records a mail as sent now, unless one was sent within `intervalMinutes`. Locks the record. */
const claimMailSlot = (db, userId, intervalMinutes) =>
  db.row(
    `INSERT INTO notification_mails AS previous (user_id) VALUES ($1)
     ON CONFLICT (user_id) DO UPDATE SET sent_at = now()
     WHERE previous.sent_at + make_interval(mins => $2) <= now()
     RETURNING sent_at`,
    [userId, intervalMinutes],
  );

async function scheduleNextBatch(db, userId, intervalMinutes) {
  const { runAt } = await db.row(
    'SELECT sent_at + make_interval(mins => $2) AS run_at FROM notification_mails WHERE user_id = $1',
    [userId, intervalMinutes],
  );
  await enqueue(db, TASK, { userId }, { key: `${TASK} ${userId}`, runAt });
}

const takePendingNotifications = (db, userId) =>
  db.rows(
    `WITH taken AS (
       UPDATE notifications SET is_mail_pending = false
       WHERE user_id = $1 AND is_mail_pending AND ${IS_UNREAD}
       RETURNING ${NOTIFICATION_COLUMNS}, seq
     )
     SELECT * FROM taken ORDER BY seq`,
    [userId],
  );

/**
 * Mails a user's pending notifications as one message: at once if no mail was sent recently, and
 * otherwise when the interval ends. Nothing is mailed to a user who is connected or has opted out.
 */
export async function batchNotificationMail(services, { userId }) {
  const sockets = await services.io.in(userId).fetchSockets();
  await services.db.transaction(async (db) => {
    const recipient = await findMailRecipient(db, userId);
    if (!recipient || sockets.length > 0) return takePendingNotifications(db, userId);

    const intervalMinutes = await getPendingInterval(db, userId);
    if (intervalMinutes === null) return;
    if (!(await claimMailSlot(db, userId, intervalMinutes))) {
      return scheduleNextBatch(db, userId, intervalMinutes);
    }
    const rows = await takePendingNotifications(db, userId);
    if (rows.length === 0) return;
    const content = composeNotificationMail(rows, recipient.language);
    await enqueue(db, 'send_notification_mail', { userId, content });
  });
}

// The address is read on each attempt, so that a retry respects a deletion or an opt-out.
export async function sendNotificationMail({ db, mail }, { userId, content }) {
  const recipient = await findMailRecipient(db, userId);
  if (recipient) await mail.send({ to: recipient.email, ...content });
}
