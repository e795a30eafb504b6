import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ExtrasFacts, LoanFacts } from '../../components/demand/Facts';
import { Divider, Stack } from '../../components/Layout';
import { Fact, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { EditNoteButton } from './EditNoteButton';

/** Selectable user text with its label. Renders nothing without `text` or an `action`. */
function LabelledText({ label, text, action }) {
  if (!text && !action) return null;
  return (
    <>
      <Stack gap="none">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        {Boolean(text) && <Text selectable>{text}</Text>}
        {action}
      </Stack>
      <Divider />
    </>
  );
}

export function OrderDetails({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, loan, currency, quantity, requestText } = order;
  const formatPrice = (price) => format.price({ price, currency, category });
  const editButton = order.role === 'buyer' && order.isOpen && <EditNoteButton order={order} />;
  return (
    <Section title={t('orders.details')}>
      <Card gap="md">
        <LabelledText label={t('orders.note')} text={order.note} action={editButton} />
        <LabelledText
          label={t('orders.request')}
          text={requestText !== order.title && requestText}
        />
        <LabelledText label={t('orders.offerNote')} text={order.offerNote} />
        {loan ? (
          <LoanFacts {...loan} price={loan.amount} currency={currency} />
        ) : (
          <>
            <ExtrasFacts extras={order.extras} currency={currency} />
            {quantity > 1 && (
              <Fact
                label={t('orders.quantity')}
                value={`${format.number(quantity)} × ${formatPrice(order.unitPrice)}`}
              />
            )}
            <Fact label={t('orders.total')} value={formatPrice(order.total)} />
          </>
        )}
      </Card>
    </Section>
  );
}
