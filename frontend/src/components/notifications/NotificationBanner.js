import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TOUCH_SIZE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNotificationAlerts } from '../../hooks/useNotificationAlerts';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { makeStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';

const VISIBLE_MS = 6000;

/** Shows the latest incoming notification over the header of any screen. A tap opens it. */
export function NotificationBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const [notification, setNotification] = useState(null);
  useNotificationAlerts(setNotification);
  useAnnouncement(notification?.title);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  function handlePress() {
    setNotification(null);
    openNotification(notification);
  }

  if (!notification) return null;
  return (
    <Tap
      label={notification.title}
      onPress={handlePress}
      style={[styles.banner, { top: insets.top + space.sm }]}
    >
      <Icon name="notifications" size={18} tone="accent" />
      <Text variant="label" grow>
        {notification.title}
      </Text>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    // Leaves the header's back button and action uncovered.
    left: TOUCH_SIZE + space.sm,
    right: TOUCH_SIZE + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE + space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
