import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../Card';
import { Divider, Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { CategoryTile } from '../Pictures';
import { Fact } from '../Section';
import { Text } from '../Text';
import { LoanFacts } from './Facts';
import { LoanShortfallTag, OfferTag } from './Tags';

/** A whole offer, for its buyer or, with `isOwn`, for the business that made it. */
export function OfferCard({ offer, isOwn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, note, status, endReason } = offer;
  return (
    <Card gap="md">
      <Row gap="md">
        <CategoryTile category={offer.category} url={offer.photo} size={72} />
        <Stack gap="xs" grow>
          {Boolean(title) && <Text variant="strong">{title}</Text>}
          <Text variant="title" tone="accent">
            {format.price(offer)}
          </Text>
          <Row>
            <OfferTag offer={offer} isOwn={isOwn} />
          </Row>
        </Stack>
      </Row>
      <LoanShortfallTag offer={offer} />
      {Boolean(endReason) && (
        <Notice tint="grey" text={t(`requests.offer.endReasons.${endReason}`)} />
      )}
      {Boolean(note) && <Text>{note}</Text>}
      <Divider />
      <Stack gap="xs">
        {offer.termMonths !== null && <LoanFacts {...offer} />}
        {offer.branch && <Fact label={t('requests.offer.from')} value={offer.branch.name} />}
        {status === 'sent' && (
          <Fact label={t('requests.offer.validUntil')} value={format.dateTime(offer.validUntil)} />
        )}
      </Stack>
    </Card>
  );
}
