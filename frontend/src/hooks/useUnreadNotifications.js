import { useUnreadNotificationsQuery } from '../services/notificationsApi';
import { useMe } from './useSession';

const NOTHING_UNREAD = { total: 0, buyer: 0, businesses: {}, subjectIds: [] };

/**
 * Unread counts in `total`, for the `buyer` and by business id, and the `subjectIds` that they
 * concern. The counts are zero while the `badge` setting is off.
 */
export function useUnreadNotifications() {
  const { data = NOTHING_UNREAD } = useUnreadNotificationsQuery();
  const { badge } = useMe().notifications;
  return badge ? data : { ...NOTHING_UNREAD, subjectIds: data.subjectIds };
}
