import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { usePlaceName } from '../../hooks/usePlaceName';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { Card } from '../Card';
import { Divider, Row, Stack } from '../Layout';
import { CategoryTile, Picture, Tile } from '../Pictures';
import { Fact } from '../Section';
import { Sheet } from '../Sheet';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { ExtrasFacts } from './Facts';
import { DirectedTag, RaisedTag, RequestTag } from './Tags';

function Photo({ url, number }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('common.photos.photo', { number });
  return (
    <>
      <Tap label={label} onPress={() => setOpen(true)}>
        <Tile icon="image-outline" tint="grey" size={56} url={url} isPrivate />
      </Tap>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Picture url={url} isPrivate label={label} contentFit="contain" style={styles.large} />
        </Sheet>
      )}
    </>
  );
}

/** Where a request is and whom it reaches, which only its buyer sees. */
function AreaFacts({ request: { lat, lng, radiusKm, reachCount, directedBusinessName } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const place = usePlaceName(useMemo(() => ({ lat, lng }), [lat, lng]));
  const distance = format.distance(radiusKm * 1000);
  return (
    <>
      <Fact
        label={t('requests.place')}
        value={place === null ? `${lat}, ${lng}` : (place ?? '…')}
      />
      <Fact label={t('requests.radius')} value={t('requests.within', { distance })} />
      {reachCount > 0 && (
        <Fact
          label={t('requests.reach')}
          value={t('requests.businessCount', { count: reachCount })}
        />
      )}
      {Boolean(directedBusinessName) && (
        <Fact label={t('requests.asked')} value={directedBusinessName} />
      )}
    </>
  );
}

/** A whole request: with its area for the buyer, and its distance for a business. */
export function RequestCard({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { category, status, photos, budget, currency, radiusKm, distanceM } = request;
  const age = useTimeAgo(request.createdAt);
  return (
    <Card gap="md">
      <Row gap="md">
        <CategoryTile category={category} size={48} />
        <Stack gap="xs" grow>
          <Text variant="small" tone="muted">
            {t(`common.categories.${category}`)} · {age}
          </Text>
          <Row wrap gap="xs">
            <RequestTag request={{ status, orderCancelledBy: request.orderCancelledBy }} />
            {request.directed && <DirectedTag />}
            {request.raised && <RaisedTag />}
          </Row>
        </Stack>
      </Row>
      <Text variant="heading">{request.text}</Text>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((url, index) => (
            <Photo key={url} url={url} number={index + 1} />
          ))}
        </Row>
      )}
      <Divider />
      <Stack gap="xs">
        <ExtrasFacts extras={request.extras} currency={currency} />
        {budget !== null && (
          <Fact label={t('requests.budget')} value={format.money(budget, currency)} />
        )}
        {Boolean(radiusKm) && <AreaFacts request={request} />}
        {Boolean(distanceM) && (
          <Fact
            label={t('requests.distance')}
            value={t('requests.about', { distance: format.distance(distanceM) })}
          />
        )}
        {status === 'open' && (
          <Fact label={t('requests.openUntil')} value={format.dateTime(request.expiresAt)} />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ large: { width: '100%', aspectRatio: 1 } });
