import { REFERRAL_CREDITS } from '@askaround/common/credits';
import { referralSchema } from '@askaround/common/schemas/accounts';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { IconButton, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { useToast } from '../../hooks/usePrompts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import { makeStyles } from '../../hooks/useTheme';
import { useEnterReferralMutation } from '../../services/accountApi';

const AWARD = { credits: REFERRAL_CREDITS };

function EnterCodeSheet({ onClose }) {
  const { t } = useTranslation();
  const [enterReferral] = useEnterReferralMutation();
  const form = useSchemaForm({
    schema: referralSchema,
    defaultValues: { code: '' },
    onSubmit: (values) => enterReferral(values).unwrap().then(onClose),
  });
  return (
    <Sheet title={t('credits.referral.enter')} onClose={onClose}>
      <TextField
        form={form}
        name="code"
        label={t('signIn.welcome.referral')}
        hint={t('signIn.welcome.referralHint', AWARD)}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

/** The person's own code to pass on, and while `status` is "open", a way to enter another's. */
export function Referral({ status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { referralCode: code } = useMe();
  const [isEntering, setEntering] = useState(false);

  const copy = async () => (await setStringAsync(code)) && toast(t('credits.referral.copied'));

  // Browsers reject both when they can't share and when the person closes the sheet.
  const share = () =>
    Share.share({ message: t('credits.referral.message', { code, ...AWARD }) }).catch(
      (error) => error.name === 'AbortError' || toast(t('credits.referral.cannotShare')),
    );

  const enter = status === 'open' && (
    <TextButton label={t('credits.referral.enter')} onPress={() => setEntering(true)} />
  );
  return (
    <Section title={t('credits.referral.title')} action={enter}>
      <Card gap="md">
        <Text variant="small" tone="muted">
          {t('credits.referral.rule', AWARD)}
        </Text>
        <Row gap="none" style={styles.box}>
          <Text variant="heading" tone="accent" grow selectable style={styles.code}>
            {code}
          </Text>
          <IconButton icon="copy-outline" label={t('credits.referral.copy')} onPress={copy} />
          <IconButton icon="share-outline" label={t('credits.referral.share')} onPress={share} />
        </Row>
      </Card>
      {status === 'pending' && (
        <Notice icon="gift-outline" text={t('credits.referral.pending', AWARD)} />
      )}
      {isEntering && <EnterCodeSheet onClose={() => setEntering(false)} />}
    </Section>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  box: {
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: tints.teal.ground,
  },
  code: { letterSpacing: 2 },
}));
