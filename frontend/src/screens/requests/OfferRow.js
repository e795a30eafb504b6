import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoanShortfallTag, OfferTag } from '../../components/demand/Tags';
import { TimeLeft } from '../../components/demand/TimeLeft';
import { Row } from '../../components/Layout';
import { Distance } from '../../components/results/RowParts';
import { VerifiedTag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

function useOfferDetail({ title, note, termMonths, totalRepayable, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!termMonths) return [title, note].filter(Boolean).join(' · ');
  return t('requests.loan.summary', {
    total: format.money(totalRepayable, currency),
    term: t('requests.months', { count: termMonths }),
  });
}

/** An offer in a few lines, with its price and distance in a column for comparison. */
export function OfferSummary({ offer, detailLines }) {
  const format = useFormat();
  const detail = useOfferDetail(offer);
  const { business, status } = offer;
  return (
    <>
      <Row spread>
        <Text variant="strong" lines={2} grow>
          {business.name}
        </Text>
        <Text variant="price" tone="accent" style={styles.price}>
          {format.price(offer)}
        </Text>
      </Row>
      {Boolean(detail) && (
        <Text variant="small" lines={detailLines}>
          {detail}
        </Text>
      )}
      <LoanShortfallTag offer={offer} />
      <Row spread>
        <Row wrap grow>
          {business.verified && <VerifiedTag />}
          {status === 'sent' ? (
            <TimeLeft deadline={offer.validUntil} />
          ) : (
            <OfferTag offer={offer} />
          )}
        </Row>
        {offer.branch && <Distance metres={offer.distanceM} />}
      </Row>
    </>
  );
}

export function OfferRow({ offer }) {
  const navigation = useNavigation();
  return (
    <Tap onPress={() => navigation.navigate('Offer', { offerId: offer.id })} style={styles.row}>
      <OfferSummary offer={offer} detailLines={offer.termMonths ? 2 : 1} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  price: { maxWidth: '55%', textAlign: 'right' },
});
