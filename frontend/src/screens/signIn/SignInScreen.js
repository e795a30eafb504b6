import { emailCodeSchema, verifyCodeSchema } from '@askaround/common/schemas/accounts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { TextButton } from '../../components/Button';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/usePrompts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../services/accountApi';
import { Entrance } from './Entrance';
import { GoogleButton } from './GoogleButton';

function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const { google, SignInExtras } = useServices();
  const [sendCode] = useSendCodeMutation();
  const form = useSchemaForm({
    schema: emailCodeSchema,
    defaultValues: { email },
    onSubmit: (values) =>
      sendCode(values)
        .unwrap()
        .then(() => onSent(values.email)),
  });
  return (
    <Entrance title={t('signIn.title')} intro={t('signIn.intro')}>
      <TextField
        form={form}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} />
      {google && <GoogleButton google={google} />}
      {SignInExtras && <SignInExtras />}
    </Entrance>
  );
}

function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const { SignInExtras } = useServices();
  const toast = useToast();
  const [sendCode] = useSendCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const form = useSchemaForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: (values) => verifyCode(values).unwrap(),
  });
  const resend = useAction(async () => {
    await sendCode({ email }).unwrap();
    form.reset();
    toast(t('signIn.resent'));
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);

  return (
    <Entrance title={t('signIn.codeTitle')} intro={t('signIn.codeIntro', { email })}>
      <TextField
        form={form}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn.verify')} />
      <ErrorNotice {...resend} />
      <Row spread wrap>
        <TextButton label={t('signIn.changeEmail')} onPress={onBack} />
        <TextButton label={t('signIn.resend')} disabled={resend.busy} onPress={resend.run} />
      </Row>
      {SignInExtras && <SignInExtras email={email} />}
    </Entrance>
  );
}

export function SignInScreen() {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep email={email} onSent={(address) => setStep({ email: address, isSent: true })} />
  );
}
