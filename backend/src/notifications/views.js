import { NOTIFICATION_KINDS } from './kinds.js';

export const IS_CURRENT = 'notifications.expires_at > now()';
export const IS_UNREAD = `(NOT notifications.is_read AND ${IS_CURRENT})`;

// The business's name is not stored, so it follows a rename and is erased with the business.
export const NOTIFICATION_COLUMNS = `notifications.id, kind, role, business_id, subject_id, detail,
  is_read, notifications.created_at,
  (SELECT name FROM businesses WHERE businesses.id = business_id) AS business_name`;

export const joinTextParts = (parts) => parts.filter(Boolean).join(' · ');

/** Converts a row of `NOTIFICATION_COLUMNS`. `title` is our wording, and `body` is users' text. */
export function toNotificationView({ businessName, detail, ...notification }, language) {
  const definition = NOTIFICATION_KINDS[notification.kind];
  return {
    ...notification,
    subject: definition.subject,
    title: definition[language],
    body: joinTextParts([businessName, detail]),
  };
}
