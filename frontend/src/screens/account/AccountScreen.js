import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Menu, MenuRow } from '../../components/Menu';
import { UnreadTag } from '../../components/notifications/UnreadTag';
import { Avatar } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications';
import { Roles } from './Roles';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  const unread = useUnreadNotifications();
  const navigateTo = (screen) => () => navigation.navigate(screen);

  return (
    <Screen title={t('common.tabs.Account')}>
      <Card label={t('account.editProfile')} onPress={navigateTo('Profile')}>
        <Row gap="md">
          <Avatar name={me.name} size={56} />
          <Stack gap="none" grow>
            <Text variant="heading" lines={2}>
              {me.name}
            </Text>
            <Text variant="small" tone="muted" lines={1}>
              {me.email}
            </Text>
          </Stack>
          <Icon name="create-outline" tone="accent" />
        </Row>
      </Card>
      <Roles />
      <Menu>
        <MenuRow
          icon="notifications-outline"
          title={t('notifications.title')}
          end={<UnreadTag count={unread.total} />}
          onPress={navigateTo('Notifications')}
        />
        <MenuRow
          icon="wallet-outline"
          title={t('account.wallet')}
          end={<Tag label={t('common.credits', { count: me.creditBalance })} />}
          onPress={navigateTo('Wallet')}
        />
        <MenuRow
          icon="megaphone-outline"
          title={t('account.requests')}
          onPress={navigateTo('Requests')}
        />
        <MenuRow icon="heart-outline" title={t('account.saved')} onPress={navigateTo('Saved')} />
        {me.isReviewer && (
          <MenuRow
            icon="shield-checkmark-outline"
            title={t('verification.queue.title')}
            onPress={navigateTo('Reviews')}
          />
        )}
      </Menu>
      <Menu>
        <MenuRow
          icon="settings-outline"
          title={t('account.settings')}
          onPress={navigateTo('Settings')}
        />
        <MenuRow
          icon="log-out-outline"
          title={t('account.signOut')}
          arrow={false}
          disabled={signOut.busy}
          onPress={signOut.run}
        />
      </Menu>
    </Screen>
  );
}
