import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useSocialNonceMutation, useSocialSignInMutation } from '../../services/accountApi';
import { askGoogle } from '../../services/googleSignIn';

// In a browser, Google's pop-up returns to this screen, which then closes it.
maybeCompleteAuthSession();

export function GoogleButton({ google }) {
  const { t } = useTranslation();
  const [getNonce] = useSocialNonceMutation();
  const [signIn] = useSocialSignInMutation();
  const action = useAction(async () => {
    const { nonce } = await getNonce().unwrap();
    const idToken = await askGoogle(google, nonce).catch((cause) => {
      throw new Error(t('signIn.googleFailed'), { cause });
    });
    if (idToken) await signIn({ provider: 'google', idToken }).unwrap();
  });
  return (
    <>
      <Button
        kind="secondary"
        icon="logo-google"
        label={t('signIn.google')}
        busy={action.busy}
        onPress={action.run}
      />
      <ErrorNotice {...action} />
    </>
  );
}
