import { RAISE_CREDITS, RAISE_HOURS } from '@askaround/common/credits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMinutesLeft } from '../../hooks/useDeadline';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { useRaiseRequestMutation } from '../../services/requestsApi';

/** Offers to raise an open request, or says until when it is raised. */
export function RaiseRequest({ request, buttonKind }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { creditBalance } = useMe();
  const [raiseRequest] = useRaiseRequestMutation();
  const raise = useAction(() => raiseRequest(request.id).unwrap());
  const endsWithRequest = useMinutesLeft(request.expiresAt) < RAISE_HOURS * 60;
  const formatCredits = (count) => t('common.credits', { count });

  if (request.raised) {
    const end = Math.min(Date.parse(request.raisedUntil), Date.parse(request.expiresAt));
    const time = format.dateTime(new Date(end));
    return <Notice tint="orange" icon="arrow-up" text={t('requests.raise.until', { time })} />;
  }
  const isBalanceError = raise.error?.code === 'not_enough_credits';
  return (
    <Stack gap="sm">
      {!isBalanceError && <ErrorNotice {...raise} />}
      {isBalanceError && creditBalance < RAISE_CREDITS && (
        <Notice
          role="alert"
          tint="red"
          icon="wallet-outline"
          text={raise.error.message}
          action={{
            label: t('requests.raise.topUp'),
            onPress: () => navigation.navigate('Wallet'),
          }}
        />
      )}
      <Text variant="small" tone="muted" center>
        {t(endsWithRequest ? 'requests.raise.shortHint' : 'requests.raise.hint', {
          hours: RAISE_HOURS,
          time: format.dateTime(request.expiresAt),
          credits: formatCredits(creditBalance),
        })}
      </Text>
      <Button
        kind={buttonKind}
        icon="arrow-up"
        label={t('requests.raise.action', { credits: formatCredits(RAISE_CREDITS) })}
        busy={raise.busy}
        onPress={raise.run}
      />
    </Stack>
  );
}
