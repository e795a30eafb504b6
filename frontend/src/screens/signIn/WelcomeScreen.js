import { REFERRAL_CREDITS } from '@askaround/common/credits';
import { welcomeSchema } from '@askaround/common/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useEnterReferralMutation, useUpdateProfileMutation } from '../../services/accountApi';
import { Entrance } from './Entrance';

/** Shown after the first sign-in, until the account has a name. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  const [enterReferral] = useEnterReferralMutation();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm({
    schema: welcomeSchema,
    defaultValues: { name: '', code: '' },
    async onSubmit({ name, code }) {
      if (code && !me.referredBy) {
        const { error } = await enterReferral({ code });
        // An earlier attempt whose response was lost may have entered a code.
        if (error && !['already_done', 'already_referred'].includes(error.code)) throw error;
      }
      await updateProfile({ name }).unwrap();
    },
  });
  return (
    <Entrance title={t('signIn.welcome.title')} intro={t('signIn.welcome.intro')}>
      <TextField
        form={form}
        name="name"
        label={t('signIn.welcome.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="code"
        optional
        label={t('signIn.welcome.referral')}
        hint={t('signIn.welcome.referralHint', { credits: REFERRAL_CREDITS })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton form={form} label={t('signIn.welcome.start')} />
      <TextButton label={t('account.signOut')} disabled={signOut.busy} onPress={signOut.run} />
    </Entrance>
  );
}
