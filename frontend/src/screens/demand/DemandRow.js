import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DirectedTag, OfferTag, RaisedTag, RequestTag } from '../../components/demand/Tags';
import { Row, Stack } from '../../components/Layout';
import { CategoryTile } from '../../components/Pictures';
import { Distance } from '../../components/results/RowParts';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useRequestWithExpiry } from '../../hooks/useExpiry';
import { useFormat } from '../../hooks/useFormat';
import { useTimeAgo } from '../../hooks/useTimeAgo';

function RelevanceTag({ request }) {
  const { t } = useTranslation();
  if (request.status !== 'open') return <RequestTag request={request} />;
  if (request.directed) return <DirectedTag />;
  if (request.score === 0) return <Tag tint="grey" label={t('demand.noMatch')} />;
  const percent = Math.round(request.score * 100);
  return <Tag icon="sparkles" label={t('demand.match', { percent })} />;
}

export const DemandRow = memo(function DemandRow({ request: loadedRequest, businessId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const request = useRequestWithExpiry(loadedRequest);
  const { id: requestId, category, offer, budget } = request;
  const age = useTimeAgo(request.createdAt);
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
          <RelevanceTag request={request} />
          {offer && <OfferTag offer={offer} isOwn />}
        </Row>
        {budget !== null && (
          <Text variant="label" tone="accent">
            {t('demand.budget', { amount: format.money(budget, request.currency) })}
          </Text>
        )}
        <Row spread>
          <Text variant="small" tone="muted">
            {t(`common.categories.${category}`)} · {age}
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
