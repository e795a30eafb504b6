import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { OfferTag } from '../../components/demand/Tags';
import { Row, Stack } from '../../components/Layout';
import { Avatar } from '../../components/Pictures';
import { Distance } from '../../components/results/RowParts';
import { VerifiedTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../utils/results';

/** An offer in a few lines, each cut short so that it fits a slide of the carousel. */
export function OfferSummary({ offer, ...card }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { business, currency, status, termMonths } = offer;
  const detail = termMonths
    ? t('requests.loan.summary', {
        total: format.money(offer.totalRepayable, currency),
        term: t('requests.months', { count: termMonths }),
      })
    : dotted(offer.title, offer.note);

  return (
    <Card {...card}>
      <Row gap="md">
        <Avatar name={business.name} url={business.logoUrl} size={44} />
        <Stack gap="none" grow>
          <Row>
            <Text variant="strong" lines={1}>
              {business.name}
            </Text>
            {business.verified && <VerifiedTag />}
          </Row>
          <Row spread>
            <Text variant="small" tone="muted" lines={1}>
              {offer.branch?.name}
            </Text>
            {offer.branch && <Distance metres={offer.distanceM} />}
          </Row>
        </Stack>
      </Row>
      {Boolean(detail) && <Text lines={2}>{detail}</Text>}
      <Row spread>
        <Text variant="heading" tone="accent">
          {format.money(offer.price, currency)}
        </Text>
        {status === 'sent' ? (
          <Text variant="small" tone="muted" lines={1}>
            {format.left(offer.validUntil)}
          </Text>
        ) : (
          <OfferTag status={status} />
        )}
      </Row>
    </Card>
  );
}
