import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ExtrasFacts, LoanFacts } from '../../components/demand/Facts';
import { Divider, Stack } from '../../components/Layout';
import { Fact, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** Text that someone typed, which can be long and is worth copying. Draws nothing if it is empty. */
function Passage({ label, text }) {
  if (!text) return null;
  return (
    <>
      <Stack gap="none">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Stack>
      <Divider />
    </>
  );
}

export function OrderDetails({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, loan, currency, quantity, requestText } = order;
  return (
    <Section title={t('orders.details')}>
      <Card gap="md">
        <Passage label={t('orders.note')} text={order.note} />
        <Passage
          label={t('orders.branch')}
          text={[branch?.name, branch?.address, branch?.hours].filter(Boolean).join('\n')}
        />
        <Passage label={t('orders.request')} text={requestText !== order.title && requestText} />
        <Passage label={t('orders.offerNote')} text={order.offerNote} />
        {loan ? (
          <LoanFacts {...loan} price={loan.amount} currency={currency} />
        ) : (
          <>
            <ExtrasFacts extras={order.extras} currency={currency} />
            {quantity > 1 && (
              <Fact
                label={t('orders.quantity')}
                value={`${format.number(quantity)} × ${format.money(order.unitPrice, currency)}`}
              />
            )}
            <Fact label={t('orders.total')} value={format.money(order.total, currency)} />
          </>
        )}
      </Card>
    </Section>
  );
}
