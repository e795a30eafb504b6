import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Menu, MenuRow } from '../../components/Menu';
import { Avatar } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useSession';
import { useEndSessionMutation } from '../../services/accountApi';
import { signedOut } from '../../store/sessionSlice';
import { Roles } from './Roles';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const me = useMe();
  const [endSession, { isLoading: isLeaving }] = useEndSessionMutation();
  const open = (screen) => () => navigation.navigate(screen);

  // The device forgets the session even when the server can't be told.
  const signOut = () => endSession().then(() => dispatch(signedOut()));

  return (
    <Screen title={t('common.tabs.Account')}>
      <Card label={t('account.editProfile')} onPress={open('Profile')}>
        <Row gap="md">
          <Avatar name={me.name} size={56} />
          <Stack gap="none" grow>
            <Text variant="heading">{me.name}</Text>
            <Text variant="small" tone="muted">
              {me.email}
            </Text>
          </Stack>
          <Icon name="create-outline" tone="accent" />
        </Row>
      </Card>
      <Roles />
      <Menu>
        <MenuRow
          icon="wallet-outline"
          title={t('account.wallet')}
          end={<Tag label={t('common.credits', { count: me.creditBalance })} />}
          onPress={open('Wallet')}
        />
        <MenuRow
          icon="megaphone-outline"
          title={t('account.requests')}
          onPress={open('Requests')}
        />
        <MenuRow icon="heart-outline" title={t('account.saved')} onPress={open('Saved')} />
        {me.isReviewer && (
          <MenuRow
            icon="shield-checkmark-outline"
            title={t('account.reviews')}
            onPress={open('Reviews')}
          />
        )}
      </Menu>
      <Menu>
        <MenuRow icon="settings-outline" title={t('account.settings')} onPress={open('Settings')} />
        <MenuRow
          icon="log-out-outline"
          title={t('account.signOut')}
          arrow={false}
          disabled={isLeaving}
          onPress={signOut}
        />
      </Menu>
    </Screen>
  );
}
