import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Tile } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { useLedgerInfiniteQuery } from '../../services/creditsApi';
import { Packs } from './Packs';
import { Referral } from './Referral';

const LINE_LOOK = {
  topup: { icon: 'add', tint: 'teal' },
  referral: { icon: 'people', tint: 'purple' },
  refund: { icon: 'arrow-undo', tint: 'blue' },
  boost: { icon: 'flash', tint: 'orange' },
  raise: { icon: 'arrow-up', tint: 'orange' },
};

function Balance({ credits }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Tile icon="wallet" tint="teal" size={48} />
        <Text variant="display">{t('common.credits', { count: credits })}</Text>
      </Row>
      <Text variant="small" tone="muted">
        {t('credits.about')}
      </Text>
    </Card>
  );
}

function LedgerLine({ line: { kind, amount, createdAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card accessible style={styles.line}>
      <Row gap="md">
        <Tile {...LINE_LOOK[kind]} size={40} />
        <Stack gap="none" grow>
          <Text variant="strong">{t(`credits.kinds.${kind}`)}</Text>
          <Text variant="small" tone="muted">
            {format.date(createdAt, 'PPp')}
          </Text>
        </Stack>
        <Text variant="price" tone={amount > 0 ? 'accent' : 'text'}>
          {(amount > 0 ? '+' : '−') + format.number(Math.abs(amount))}
        </Text>
      </Row>
    </Card>
  );
}

export function WalletScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const ledger = useLedgerInfiniteQuery();
  const { balance = me.creditBalance, referral } = ledger.currentData?.pages[0] ?? {};
  return (
    <Screen title={t('credits.wallet')} scroll={false}>
      <PagedList
        query={ledger}
        header={
          <Stack gap="lg">
            <Balance credits={balance} />
            <Packs />
            <Referral status={referral} />
            <Text variant="heading" role="heading" aria-level={2}>
              {t('credits.history')}
            </Text>
          </Stack>
        }
        empty={<Text tone="muted">{t('credits.noHistory')}</Text>}
        renderItem={({ item }) => <LedgerLine line={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ line: { padding: space.md, paddingRight: space.lg } });
