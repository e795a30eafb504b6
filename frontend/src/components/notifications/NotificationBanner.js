import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TOUCH_SIZE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNotificationAlerts } from '../../hooks/useNotificationAlerts';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { makeStyles } from '../../hooks/useTheme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

const VISIBLE_MS = 5000;

/** Shows the latest incoming notification over the header of any screen. A tap opens it. */
export function NotificationBanner() {
  const { t } = useTranslation();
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
    <Row gap="none" style={[styles.banner, { top: insets.top + space.sm }]}>
      <Tap label={notification.title} onPress={handlePress} style={styles.content}>
        <Icon name="notifications" size={18} tone="accent" />
        <Text variant="strong" grow>
          {notification.title}
        </Text>
      </Tap>
      <IconButton
        icon="close"
        tone="muted"
        label={t('notifications.hide')}
        onPress={() => setNotification(null)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_SIZE + space.sm,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
}));
