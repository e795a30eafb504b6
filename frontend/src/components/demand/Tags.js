import { useTranslation } from 'react-i18next';
import { Tag } from '../Tag';

const TINTS = { open: 'teal', sent: 'teal', matched: 'green', accepted: 'green' };

/** A request's status, or how many offers it has while it is open. */
export function RequestTag({ request: { status, offerCount } }) {
  const { t } = useTranslation();
  const label =
    offerCount > 0
      ? t('requests.offerCount', { count: offerCount })
      : t(`requests.status.${status}`);
  return <Tag label={label} tint={TINTS[status] ?? 'grey'} />;
}

export function OfferTag({ status, isOwn }) {
  const { t } = useTranslation();
  const label = t(`${isOwn ? 'demand' : 'requests'}.offerStatus.${status}`);
  return <Tag label={label} tint={TINTS[status] ?? 'grey'} />;
}

export function RaisedTag() {
  const { t } = useTranslation();
  return <Tag label={t('requests.raised')} icon="arrow-up" tint="orange" />;
}
