import { deleteExpiredNotifications } from './inbox.js';
import { batchNotificationMail, sendNotificationMail } from './mail.js';

export {
  summarizeUnreadNotifications,
  deleteNotifications,
  markNotificationsRead,
} from './inbox.js';
export { notifyUser } from './notifyUser.js';
export { routes } from './routes.js';

export const tasks = {
  batch_notification_mail: batchNotificationMail,
  cleanup_notifications: deleteExpiredNotifications,
};

export const mailTasks = { send_notification_mail: sendNotificationMail };

export const schedule = ['*/10 * * * * cleanup_notifications'];
