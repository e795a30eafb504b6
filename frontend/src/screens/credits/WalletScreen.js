import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Tile } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useSession';
import { useLedgerInfiniteQuery } from '../../services/creditsApi';
import { LedgerLine } from './LedgerLine';
import { Packs } from './Packs';
import { Referral } from './Referral';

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
