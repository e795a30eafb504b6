import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { OfferTag, RaisedTag } from '../../components/demand/Tags';
import { Row, Stack } from '../../components/Layout';
import { CategoryTile } from '../../components/Pictures';
import { Distance } from '../../components/results/RowParts';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

export const DemandRow = memo(function DemandRow({ request, businessId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: requestId, category, score, offer, budget } = request;
  return (
    <Card
      onPress={() => navigation.navigate('MakeOffer', { requestId, businessId })}
      style={styles.card}
    >
      <CategoryTile category={category} url={request.photos[0]} isPrivate />
      <Stack gap="xs" grow>
        <Text variant="strong" lines={3}>
          {request.text}
        </Text>
        <Row wrap gap="xs">
          {request.raised && <RaisedTag />}
          {score > 0 ? (
            <Tag icon="sparkles" label={t('demand.match', { percent: Math.round(score * 100) })} />
          ) : (
            <Tag tint="grey" label={t('demand.noMatch')} />
          )}
          {offer && <OfferTag status={offer.status} isOwn />}
        </Row>
        {budget !== null && (
          <Text variant="label" tone="accent">
            {t('demand.budget', { amount: format.money(budget, request.currency) })}
          </Text>
        )}
        <Row spread>
          <Text variant="small" tone="muted">
            {t(`common.categories.${category}`)} · {format.ago(request.createdAt)}
          </Text>
          <Distance metres={request.distanceM} />
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: space.md },
});
