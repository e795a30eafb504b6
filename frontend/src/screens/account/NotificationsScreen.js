import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Tile } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications';
import {
  useMarkNotificationsReadMutation,
  useNotificationsInfiniteQuery,
} from '../../services/notificationsApi';

const ICONS_BY_SUBJECT = {
  order: 'receipt',
  request: 'megaphone',
  conversation: 'chatbubble',
  product: 'pricetags',
  verification: 'shield-checkmark',
  moderation: 'flag',
};

const NotificationRow = memo(function NotificationRow({ notification, onOpen }) {
  const { t } = useTranslation();
  const { subject, title, body, isRead, createdAt } = notification;
  const age = useTimeAgo(createdAt);
  return (
    <Card onPress={() => onOpen(notification)}>
      <Row gap="md">
        <Tile
          icon={ICONS_BY_SUBJECT[subject] ?? 'notifications'}
          tint={isRead ? 'grey' : 'teal'}
          size={44}
        />
        <Stack gap="xs" grow>
          <Text variant={isRead ? 'body' : 'strong'}>{title}</Text>
          {Boolean(body) && (
            <Text variant="small" lines={3}>
              {body}
            </Text>
          )}
          <Row spread>
            <Text variant="small" tone="muted">
              {age}
            </Text>
            {!isRead && <Tag label={t('notifications.unread')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});

export function NotificationsScreen() {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const { subjectIds } = useUnreadNotifications();
  const [markRead] = useMarkNotificationsReadMutation();
  const markAllRead = useAction(() => markRead({}).unwrap());
  const markAllButton = (
    <IconButton
      icon="checkmark-done"
      tone="onBrand"
      label={t('notifications.markAllRead')}
      disabled={markAllRead.busy}
      onPress={markAllRead.run}
    />
  );
  return (
    <Screen
      title={t('notifications.title')}
      action={subjectIds.length > 0 && markAllButton}
      scroll={false}
    >
      <PagedList
        query={useNotificationsInfiniteQuery()}
        header={markAllRead.error && <ErrorNotice {...markAllRead} />}
        renderItem={({ item }) => <NotificationRow notification={item} onOpen={openNotification} />}
        empty={
          <EmptyState
            icon="notifications"
            title={t('notifications.none.title')}
            text={t('notifications.none.text')}
          />
        }
      />
    </Screen>
  );
}
