import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useMe } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useProfileQuery } from '../../services/accountApi';
import { Entrance } from './Entrance';

/** Replaces every other screen while the account is suspended. */
export function SuspendedScreen() {
  const { t } = useTranslation();
  const { suspensionReason: reason } = useMe();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  // Reloads the profile, and so closes this screen, when staff restore the account.
  useProfileQuery();

  return (
    <Entrance title={t('signIn.suspended.title')} intro={t('signIn.suspended.intro')}>
      <Notice tint="red" icon="ban-outline" text={t('signIn.suspended.reason', { reason })} />
      <Button kind="secondary" label={t('account.signOut')} onPress={signOut.run} />
      <Button
        kind="danger"
        label={t('signIn.suspended.delete')}
        busy={deletion.busy}
        onPress={deletion.run}
      />
      <ErrorNotice {...deletion} />
    </Entrance>
  );
}
