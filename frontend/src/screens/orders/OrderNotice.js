import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { isHoldingCancelledOrder } from '../../utils/orders';

/** Says who cancelled an order or took it back, and tells its courier to return the goods. */
export function OrderNotice({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: userId } = useMe();
  const { role, status, cancelledBy, cancelledAt, takenBackAt, legs } = order;

  if (status === 'cancelled') {
    // `cancelledAt` is null for an order that was cancelled in release 1.0.0.
    const text = cancelledAt
      ? t(`orders.cancelledBy.${cancelledBy === role ? 'me' : cancelledBy}`, {
          time: format.dateTime(cancelledAt),
        })
      : t('orders.cancelledBy.unknown');
    return (
      <>
        <Notice tint="grey" icon="close-circle-outline" text={text} />
        {isHoldingCancelledOrder(order, userId) && <ReturnGoodsNotice />}
      </>
    );
  }

  const isOffRoute = role === 'courier' && !legs.some((leg) => leg.toUserId === userId);
  if (takenBackAt && (status === 'placed' || isOffRoute)) {
    const key = role === 'owner' ? 'orders.takeBack.doneByMe' : 'orders.takeBack.done';
    return (
      <>
        <Notice
          tint="grey"
          icon="arrow-undo-outline"
          text={t(key, { time: format.dateTime(takenBackAt) })}
        />
        {isOffRoute && <ReturnGoodsNotice />}
      </>
    );
  }
  return <Notice icon="wallet-outline" text={t('orders.payDirectly')} />;
}

function ReturnGoodsNotice() {
  const { t } = useTranslation();
  return <Notice tint="gold" icon="storefront-outline" text={t('orders.returnGoods')} />;
}
