import { getLoanShortfall } from '@askaround/common/offerOrder';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Row } from '../Layout';
import { Tag } from '../Tag';

const TINTS = { open: 'teal', sent: 'teal', matched: 'green', accepted: 'green' };

/** A request's status, or how many offers it has while it is open. */
export function RequestTag({ request: { status, offerCount, orderCancelledBy } }) {
  const { t } = useTranslation();
  if (orderCancelledBy) return <Tag label={t('requests.orderCancelled')} tint="gold" />;
  const label =
    offerCount > 0
      ? t('requests.offerCount', { count: offerCount })
      : t(`requests.status.${status}`);
  return <Tag label={label} tint={TINTS[status] ?? 'grey'} />;
}

export function OfferTag({ offer: { status, endReason }, isOwn }) {
  const { t } = useTranslation();
  if (endReason === 'order_cancelled')
    return <Tag label={t('requests.orderCancelled')} tint="grey" />;
  const label = t(`${isOwn ? 'demand' : 'requests'}.offerStatus.${status}`);
  return <Tag label={label} tint={TINTS[status] ?? 'grey'} />;
}

/** A line of its own on a loan that lends less than was requested, and nothing on other offers. */
export function LoanShortfallTag({ offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shortfall = getLoanShortfall(offer);
  if (shortfall === 0) return null;
  const amount = format.money(shortfall, offer.currency);
  return (
    <Row>
      <Tag tint="gold" icon="alert-circle" label={t('requests.loan.shortfall', { amount })} />
    </Row>
  );
}

export function DirectedTag() {
  const { t } = useTranslation();
  return <Tag label={t('demand.directed')} icon="person" tint="indigo" />;
}

export function RaisedTag() {
  const { t } = useTranslation();
  return <Tag label={t('requests.raised')} icon="arrow-up" tint="orange" />;
}
