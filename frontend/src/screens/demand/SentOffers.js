import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { OfferTag } from '../../components/demand/Tags';
import { EmptyState } from '../../components/EmptyState';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { CategoryTile } from '../../components/Pictures';
import { Text } from '../../components/Text';
import { useOfferWithExpiry } from '../../hooks/useExpiry';
import { useFormat } from '../../hooks/useFormat';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { useSentOffersInfiniteQuery } from '../../services/demandApi';

const FILTERS = ['all', 'sent', 'accepted', 'declined'];

const SentOfferRow = memo(function SentOfferRow({ offer: loadedOffer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const offer = useOfferWithExpiry(loadedOffer);
  const { requestId, businessId } = offer;
  const age = useTimeAgo(offer.createdAt);
  return (
    <Card onPress={() => navigation.navigate('MakeOffer', { requestId, businessId })}>
      <Row gap="md">
        <CategoryTile category={offer.category} url={offer.photo} size={48} />
        <Stack gap="xs" grow>
          <Text variant="strong" lines={2}>
            {offer.requestText ?? t('demand.sent.removedRequest')}
          </Text>
          <Text variant="small" tone="muted" lines={2}>
            {[offer.title, age].filter(Boolean).join(' · ')}
          </Text>
          <Row spread wrap gap="xs">
            <Text variant="price" tone="accent">
              {format.price(offer)}
            </Text>
            <OfferTag offer={offer} isOwn />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});

/** The offers that a business has made, newest first. */
export function SentOffers({ businessId }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const query = useSentOffersInfiniteQuery({
    businessId,
    status: filter === 'all' ? undefined : filter,
  });
  const options = FILTERS.map((value) => ({ value, label: t(`demand.sent.filters.${value}`) }));
  return (
    <PagedList
      query={query}
      header={
        <ChipGroup
          label={t('demand.sent.filter')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
      renderItem={({ item }) => <SentOfferRow offer={item} />}
      empty={
        <EmptyState
          icon="pricetags"
          title={t('demand.sent.none')}
          text={t('demand.sent.noneText')}
        />
      }
    />
  );
}
