import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useMarkNotificationsReadMutation } from '../services/notificationsApi';
import { switchedTo } from '../store/sessionSlice';
import { getNotificationRoute } from '../utils/notificationRoutes';

/** Returns a function that opens a notification's subject, in the role that it concerns. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationsReadMutation();
  return useCallback(
    (notification) => {
      const { role, businessId, subjectId } = notification;
      const { name, params } = getNotificationRoute(notification);
      markRead({ subjectId });
      dispatch(switchedTo(role === 'owner' ? businessId : null));
      navigation.navigate(name, params);
    },
    [dispatch, navigation, markRead],
  );
}
