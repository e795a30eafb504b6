import { RAISE_CREDITS, RAISE_HOURS } from '@askaround/common/credits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Menu, MenuRow } from '../../components/Menu';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useConfirm } from '../../hooks/usePrompts';
import { useMe } from '../../hooks/useSession';
import { useEndRequestMutation, useRaiseRequestMutation } from '../../services/requestsApi';

const ENDINGS = {
  close: { icon: 'checkmark-done-outline' },
  cancel: { icon: 'close-circle-outline', tone: 'danger' },
};

export function Raise({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { creditBalance } = useMe();
  const [raiseRequest] = useRaiseRequestMutation();
  const raise = useAction(() => raiseRequest(request.id).unwrap());
  const credits = (count) => t('common.credits', { count });

  if (request.raised) {
    const time = format.dateTime(request.raisedUntil);
    return <Notice tint="orange" icon="arrow-up" text={t('requests.raise.until', { time })} />;
  }
  const wasShort = raise.error?.code === 'not_enough_credits';
  return (
    <>
      {!wasShort && <ErrorNotice {...raise} />}
      {wasShort && creditBalance < RAISE_CREDITS && (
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
        {t('requests.raise.hint', { hours: RAISE_HOURS, credits: credits(creditBalance) })}
      </Text>
      <Button
        kind="boost"
        icon="arrow-up"
        label={t('requests.raise.action', { credits: credits(RAISE_CREDITS) })}
        busy={raise.busy}
        onPress={raise.run}
      />
    </>
  );
}

export function Endings({ request: { id } }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [endRequest] = useEndRequestMutation();
  const end = useAction((how) => endRequest({ id, how }).unwrap());

  async function ask(how) {
    const isSure = await confirm({
      title: t(`requests.${how}.title`),
      text: t('requests.endWarning'),
      action: t(`requests.${how}.action`),
      dismiss: t('requests.keep'),
      danger: how === 'cancel',
    });
    if (isSure) await end.run(how);
  }

  return (
    <Stack gap="sm">
      <ErrorNotice {...end} />
      <Menu>
        {Object.entries(ENDINGS).map(([how, look]) => (
          <MenuRow
            key={how}
            title={t(`requests.${how}.action`)}
            detail={t(`requests.${how}.detail`)}
            arrow={false}
            disabled={end.busy}
            onPress={() => ask(how)}
            {...look}
          />
        ))}
      </Menu>
    </Stack>
  );
}
