import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { makeStyles } from '../../hooks/useTheme';
import { getCurrentLeg, getStops } from '../../utils/orders';
import { Marker } from './Marker';
import { useStopName } from './useStopName';

const ROLE_ICONS = { owner: 'storefront', courier: 'bicycle', buyer: 'home' };

function Stop({ stop, next, isHolder }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const name = useStopName()(stop);
  const isMe = useMe().id === stop.userId;
  const role = t(`orders.roles.${stop.role}`);
  return (
    <Row role="listitem" gap="md" style={styles.stop}>
      <View style={styles.track}>
        <Marker icon={ROLE_ICONS[stop.role]} filled={stop.role === 'owner' || stop.receivedAt} />
        {next && <View style={[styles.leg, next.receivedAt && styles.travelled]} />}
      </View>
      <Stack gap="none" grow style={next && styles.beforeNext}>
        <Row wrap spread style={styles.name}>
          <Text variant="strong">{isMe ? t('orders.you', { name }) : name}</Text>
          {isHolder && <Tag label={t('orders.hasIt')} />}
        </Row>
        <Text variant="small" tone="muted">
          {stop.receivedAt
            ? t('orders.received', { role, time: format.dateTime(stop.receivedAt) })
            : role}
        </Text>
      </Stack>
    </Row>
  );
}

/** An order's way from the seller to the buyer. Each line between two stops is one leg. */
export function Timeline({ order }) {
  const stops = getStops(order);
  const holderId = getCurrentLeg(order)?.fromUserId;
  return (
    <Card role="list" gap="none">
      {stops.map((stop, index) => (
        <Stop key={index} stop={stop} next={stops[index + 1]} isHolder={stop.userId === holderId} />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stop: { alignItems: 'stretch' },
  track: { alignItems: 'center', paddingTop: 3 },
  leg: { flex: 1, width: 2, marginTop: 3, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.accent },
  beforeNext: { paddingBottom: space.xl },
  name: { rowGap: 0 },
}));
