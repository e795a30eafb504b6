import { emailCodeSchema, verifyCodeSchema } from '@askaround/common/schemas/accounts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { TextButton } from '../../components/Button';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useHasPassed } from '../../hooks/useDeadline';
import { useToast } from '../../hooks/usePrompts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../services/accountApi';
import { codeRequested, codeStepClosed } from '../../store/signInSlice';
import { Entrance } from './Entrance';
import { GoogleButton } from './GoogleButton';

function EmailStep({ email, hasSessionExpired, onSent }) {
  const { t } = useTranslation();
  const { google, SignInExtras } = useServices();
  const [sendCode, { originalArgs: lastRequest }] = useSendCodeMutation();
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
      {hasSessionExpired && (
        <Notice role="status" tint="gold" icon="time-outline" text={t('signIn.sessionExpired')} />
      )}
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
      {/* The mailbox may hold a code even though this request failed or was over the limit. */}
      {form.error?.canRetry && (
        <TextButton label={t('signIn.haveCode')} onPress={() => onSent(lastRequest.email)} />
      )}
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
  const dispatch = useDispatch();
  const { email, codeExpiresAt } = useSelector((state) => state.signIn);
  const expiredEmail = useSelector((state) => state.session.expired?.email);
  const hasCodeExpired = useHasPassed(codeExpiresAt);

  return codeExpiresAt && !hasCodeExpired ? (
    <CodeStep email={email} onBack={() => dispatch(codeStepClosed())} />
  ) : (
    <EmailStep
      email={email || (expiredEmail ?? '')}
      hasSessionExpired={Boolean(expiredEmail)}
      onSent={(address) => dispatch(codeRequested(address))}
    />
  );
}
