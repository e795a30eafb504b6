import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Divider, Row, Stack } from '../../components/Layout';
import { CategoryTile } from '../../components/Pictures';
import { SellerName } from '../../components/results/RowParts';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { getStops, getHandoffAction } from '../../utils/orders';
import { useStopName } from './useStopName';

const STATUS_TINTS = { placed: 'gold', in_transit: 'blue', delivered: 'green', cancelled: 'grey' };

/** What is being bought. `lines` go under its title, and `tag` beside its price. */
export function ItemCard({ item, price, lines, tag, children, ...card }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card} {...card}>
      <Row gap="md" style={styles.main}>
        <CategoryTile category={item.category} url={item.photo} size={64} />
        <Stack gap="none" grow style={styles.texts}>
          <Text variant="strong" lines={3}>
            {item.title || t(`common.categories.${item.category}`)}
          </Text>
          {lines}
          <Row spread wrap>
            <Text variant="price" tone="accent">
              {format.price({ ...item, price })}
            </Text>
            {tag}
          </Row>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

/** An order's summary. With `onPress`, it also shows the user's part in the next handoff. */
export function OrderCard({ order, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getStopName = useStopName();
  const handoffAction = getHandoffAction(order, useMe().id);
  const stops = getStops(order);
  const summary = [t('orders.shortQuantity', { quantity: order.quantity }), order.branch?.name];
  return (
    <ItemCard
      item={order}
      price={order.total}
      onPress={onPress}
      tag={<Tag label={t(`orders.status.${order.status}`)} tint={STATUS_TINTS[order.status]} />}
      lines={
        <>
          {order.role !== 'owner' && (
            <SellerName business={{ ...order.business, name: getStopName(stops[0]) }} />
          )}
          {order.role !== 'buyer' && (
            <Text variant="small">{t('orders.forBuyer', { name: getStopName(stops.at(-1)) })}</Text>
          )}
          <Text variant="small" tone="muted">
            {summary.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small" tone="muted">
            {`${t('orders.number', { number: order.number })} · ${format.dateTime(order.createdAt)}`}
          </Text>
        </>
      }
    >
      {onPress && handoffAction && (
        <>
          <Divider />
          <Row style={styles.action}>
            <Text variant="label" tone="accent" grow>
              {t(`orders.turn.${handoffAction}.row`)}
            </Text>
            <Icon name="chevron-forward" size={16} tone="accent" />
          </Row>
        </>
      )}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  main: { alignItems: 'flex-start' },
  texts: { gap: 2 },
  action: { paddingTop: 2, paddingHorizontal: space.xs },
});
