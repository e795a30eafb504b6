import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ChipGroup } from '../../components/Chip';
import { LegalMenu } from '../../components/LegalLinks';
import { Menu, MenuRow } from '../../components/Menu';
import { SwitchRow } from '../../components/SwitchRow';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useSession';
import { useUpdateProfileMutation } from '../../services/accountApi';
import { preferred } from '../../store/preferencesSlice';

// Each in its own language, so that anyone can find theirs.
const LANGUAGE_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];
const THEMES = ['system', 'light', 'dark'];
const CHANNELS = ['badge', 'phone', 'email'];

function Preference({ name, ...choice }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const label = t(`account.${name}`);
  return (
    <Section title={label}>
      <ChipGroup
        label={label}
        onChange={(value) => dispatch(preferred({ [name]: value }))}
        {...choice}
      />
    </Section>
  );
}

function NotificationChannels() {
  const { t } = useTranslation();
  const { notifications } = useMe();
  const [updateProfile] = useUpdateProfileMutation();
  const change = useAction((changed) => updateProfile({ notifications: changed }).unwrap());
  return (
    <Section title={t('notifications.title')}>
      <Menu>
        {CHANNELS.map((channel) => (
          <SwitchRow
            key={channel}
            title={t(`account.notify.${channel}.title`)}
            detail={t(`account.notify.${channel}.detail`)}
            value={notifications[channel]}
            disabled={change.busy}
            onChange={(isOn) => change.run({ [channel]: isOn })}
          />
        ))}
      </Menu>
      <ErrorNotice {...change} />
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const theme = useSelector((state) => state.preferences.theme);
  const deletion = useAccountDeletion();
  return (
    <Screen title={t('account.settings')} footer={deletion.error && <ErrorNotice {...deletion} />}>
      <Preference name="language" value={i18n.language} options={LANGUAGE_NAMES} />
      <Preference
        name="theme"
        value={theme}
        options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
      />
      <NotificationChannels />
      <LegalMenu />
      <Menu>
        <MenuRow
          icon="ban-outline"
          title={t('chat.blockedList.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <MenuRow
          icon="library-outline"
          title={t('account.credits.title')}
          onPress={() => navigation.navigate('DataCredits')}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          title={t('account.delete.action')}
          arrow={false}
          onPress={deletion.run}
        />
      </Menu>
    </Screen>
  );
}
