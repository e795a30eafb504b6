import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { useMakeHandoffCodeMutation } from '../../services/ordersApi';
import { stopsOf, turnOf } from '../../utils/orders';
import { useStopName } from './useStopName';

// With its margin, it fits a screen 320 wide.
const QR_SIZE = 224;

function useEndsOf(order, leg) {
  const [from, to] = stopsOf(order)
    .slice(leg.seq - 1)
    .map(useStopName());
  return { from, to };
}

/** Shows the holder's code until its leg is confirmed, and then says so. */
function CodeSheet({ order, leg, code, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const ends = useEndsOf(order, leg);
  return (
    <Sheet title={t('orders.code.title')} onClose={onClose}>
      {leg.confirmedAt ? (
        <EmptyState
          role="alert"
          icon="checkmark-circle"
          tint="green"
          title={t('orders.code.done', ends)}
        >
          <Button label={t('common.done')} onPress={onClose} />
        </EmptyState>
      ) : (
        <>
          <View accessible role="img" aria-label={t('orders.code.picture')} style={styles.paper}>
            <QRCode
              value={code.token}
              size={QR_SIZE}
              color={colors.ink}
              backgroundColor={colors.paper}
            />
          </View>
          <Text variant="strong" center>
            {t('orders.code.ask', ends)}
          </Text>
          <Text variant="small" tone="muted" center>
            {t('orders.code.rule', { time: format.dateTime(code.expiresAt) })}
          </Text>
        </>
      )}
    </Sheet>
  );
}

/** The foot of an order: the `leg` that is due, and the reader's part in it. */
export function Handoff({ order, leg, onCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ends = useEndsOf(order, leg);
  const turn = turnOf(order, useMe().id);
  const [makeCode] = useMakeHandoffCodeMutation();
  const show = useAction(async () => onCode(await makeCode(order.id).unwrap()));
  const button = {
    show: { icon: 'qr-code', busy: show.busy, onPress: show.run },
    scan: { icon: 'scan', onPress: () => navigation.navigate('Scan', { orderId: order.id }) },
  }[turn];

  return (
    <>
      <ErrorNotice {...show} />
      <Text variant="small" tone="muted" center>
        {t(turn ? `orders.turn.${turn}.hint` : 'orders.turn.others', ends)}
      </Text>
      {button && <Button label={t(`orders.turn.${turn}.action`)} {...button} />}
    </>
  );
}

/** The code that the holder opened. It is put away if its leg is replanned or the order cancelled. */
export function OpenCode({ order, code, onClose }) {
  const leg = order.status !== 'cancelled' && order.legs.find(({ id }) => id === code.handoffId);
  return leg && <CodeSheet order={order} leg={leg} code={code} onClose={onClose} />;
}

const useStyles = makeStyles(({ colors }) => ({
  // Scanners need a light margin four modules wide.
  paper: {
    alignSelf: 'center',
    padding: space.xxl,
    borderRadius: radius.lg,
    backgroundColor: colors.paper,
  },
}));
