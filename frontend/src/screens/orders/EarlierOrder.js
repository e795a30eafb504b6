import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useOrderQuery, useUpdateOrderNoteMutation } from '../../services/ordersApi';
import { OrderCard } from './OrderCard';

/**
 * Replaces the checkout form when an attempt whose response was lost turns out to have placed
 * `orderId`. `note` is the form's current note, which can be applied to that order.
 */
export function EarlierOrder({ orderId, note, onOrderAgain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOrderQuery({ orderId });
  const [updateNote] = useUpdateOrderNoteMutation();

  const openOrder = () => navigation.replace('Order', { orderId });
  const noteUpdate = useAction(async () => {
    await updateNote({ orderId, note }).unwrap();
    openOrder();
  });
  const order = query.currentData;
  const hasNewNote = Boolean(order?.isOpen && note && note !== order.note);

  const footer = (
    <>
      <ErrorNotice {...noteUpdate} />
      {hasNewNote && (
        <Button
          label={t('orders.earlier.applyNote')}
          busy={noteUpdate.busy}
          onPress={noteUpdate.run}
        />
      )}
      <Button
        kind={hasNewNote ? 'secondary' : 'primary'}
        label={t('orders.earlier.open')}
        onPress={openOrder}
      />
      {onOrderAgain && (
        <Button kind="secondary" label={t('orders.earlier.orderAgain')} onPress={onOrderAgain} />
      )}
    </>
  );
  return (
    <Screen title={t('orders.checkout.title')} footer={footer}>
      <Notice
        role="alert"
        tint="gold"
        icon="checkmark-circle-outline"
        text={t('orders.earlier.text')}
      />
      <Loaded query={query} rows={1}>
        {(loaded) => <OrderCard order={loaded} />}
      </Loaded>
    </Screen>
  );
}
