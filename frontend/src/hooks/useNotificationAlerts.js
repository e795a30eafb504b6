import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { addAlertOpenListener, requestAlertPermission, showAlert } from '../services/alerts';
import { api } from '../services/api';
import { useMarkNotificationsReadMutation } from '../services/notificationsApi';
import { useOpenNotification } from './useOpenNotification';
import { useBusinessId, useMe } from './useSession';
import { useSocketEvent } from './useSocket';
import { useUnreadNotifications } from './useUnreadNotifications';
import { useViewedSubjectId } from './useViewedSubjectId';

/** Asks for permission to show alerts, once the user has a reason to accept. */
export function useAlertPermission() {
  const { t } = useTranslation();
  const { subjectIds } = useUnreadNotifications();
  const expectsAlerts = Boolean(useBusinessId()) || subjectIds.length > 0;
  const needsPermission = useMe().notifications.phone && expectsAlerts;
  useEffect(() => {
    if (needsPermission) requestAlertPermission(t('notifications.title')).catch(noop);
  }, [needsPermission, t]);
}

/** Marks the notifications about the open screen as read. */
export function useMarkViewedNotificationsRead() {
  const [markRead] = useMarkNotificationsReadMutation();
  const { subjectIds } = useUnreadNotifications();
  const viewedSubjectId = useViewedSubjectId();
  useEffect(() => {
    if (subjectIds.includes(viewedSubjectId)) markRead({ subjectId: viewedSubjectId });
  }, [subjectIds, viewedSubjectId, markRead]);
}

/**
 * Handles incoming notifications. One about the open screen is marked as read. Any other goes to
 * `showBanner`, or to the operating system while the app is in the background.
 */
export function useNotificationAlerts(showBanner) {
  const dispatch = useDispatch();
  const openNotification = useOpenNotification();
  const [markRead] = useMarkNotificationsReadMutation();
  const viewedSubjectId = useViewedSubjectId();

  useEffect(() => addAlertOpenListener(openNotification), [openNotification]);

  useSocketEvent('notification:new', (notification) => {
    const { id, title, body, subjectId, alert } = notification;
    if (subjectId === viewedSubjectId) return void markRead({ subjectId });
    dispatch(api.util.invalidateTags(['Notification']));
    if (!alert) return;
    if (AppState.currentState !== 'background') showBanner(notification);
    else showAlert({ id, title, body, data: notification }).catch(noop);
  });
}
