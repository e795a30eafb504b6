import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useHasPassed } from '../../hooks/useDeadline';
import { useFormat } from '../../hooks/useFormat';
import { useCancelOrderMutation } from '../../services/ordersApi';

/** Also asks an owner whether to restock, when that would put the product back on sale. */
function CancelSheet({ order, onConfirm, onClose }) {
  const { t } = useTranslation();
  const needsRestockChoice = order.role === 'owner' && order.isOutOfStock;
  const choices = needsRestockChoice
    ? [
        { label: t('orders.cancel.restock', { quantity: order.quantity }), restock: true },
        { label: t('orders.cancel.noRestock'), restock: false },
      ]
    : [{ label: t('orders.cancel.confirm') }];

  return (
    <Sheet title={t('orders.cancel.title')} onClose={onClose}>
      <Text tone="muted">{t('orders.cancel.text')}</Text>
      {needsRestockChoice && <Text>{t('orders.cancel.restockQuestion')}</Text>}
      {choices.map(({ label, restock }) => (
        <Button key={label} kind="danger" label={label} onPress={() => onConfirm(restock)} />
      ))}
      <Button kind="secondary" label={t('orders.cancel.keep')} onPress={onClose} />
    </Sheet>
  );
}

export function CancelOrderButton({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isConfirming, setConfirming] = useState(false);
  const [cancelOrder] = useCancelOrderMutation();
  const cancellation = useAction((restock) => {
    setConfirming(false);
    return cancelOrder({ orderId: order.id, restock }).unwrap();
  });

  const { role, status, isOpen, buyerCanCancelAt } = order;
  const isHandoffOverdue = useHasPassed(buyerCanCancelAt);
  const mustWait = role === 'buyer' && status === 'in_transit' && !isHandoffOverdue;
  const canCancel = isOpen && role !== 'courier' && !mustWait;

  // The error stays visible if the refetched order turns out not to be cancellable.
  return (
    <>
      {status !== 'cancelled' && <ErrorNotice {...cancellation} />}
      {mustWait && (
        <Text variant="small" tone="muted" center>
          {t('orders.cancel.availableAt', { time: format.dateTime(buyerCanCancelAt) })}
        </Text>
      )}
      {canCancel && (
        <Button
          kind="danger"
          label={t('orders.cancel.action')}
          busy={cancellation.busy}
          onPress={() => setConfirming(true)}
        />
      )}
      {canCancel && isConfirming && (
        <CancelSheet
          order={order}
          onConfirm={cancellation.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
