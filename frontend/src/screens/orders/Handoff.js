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
import { useCreateHandoffCodeMutation } from '../../services/ordersApi';
import { getStops, getHandoffAction } from '../../utils/orders';
import { useStopName } from './useStopName';

// With its margin, it fits a screen 320 wide.
const QR_SIZE = 224;

function useLegNames(order, leg) {
  const [from, to] = getStops(order)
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
  const names = useLegNames(order, leg);
  return (
    <Sheet title={t('orders.code.title')} onClose={onClose}>
      {leg.confirmedAt ? (
        <EmptyState
          role="alert"
          icon="checkmark-circle"
          tint="green"
          title={t('orders.code.done', names)}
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
            {t('orders.code.ask', names)}
          </Text>
          <Text variant="small" tone="muted" center>
            {t('orders.code.rule', { time: format.dateTime(code.expiresAt) })}
          </Text>
        </>
      )}
    </Sheet>
  );
}

/** An order's footer: the next `leg`, and the user's part in it. */
export function Handoff({ order, leg, onCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useLegNames(order, leg);
  const action = getHandoffAction(order, useMe().id);
  const [createCode] = useCreateHandoffCodeMutation();
  const show = useAction(async () => onCode(await createCode(order.id).unwrap()));
  const button = {
    show: { icon: 'qr-code', busy: show.busy, onPress: show.run },
    scan: { icon: 'scan', onPress: () => navigation.navigate('Scan', { orderId: order.id }) },
  }[action];

  return (
    <>
      <ErrorNotice {...show} />
      <Text variant="small" tone="muted" center>
        {t(action ? `orders.turn.${action}.hint` : 'orders.turn.others', names)}
      </Text>
      {button && <Button label={t(`orders.turn.${action}.action`)} {...button} />}
    </>
  );
}

/** The code that the holder opened. It closes if its leg is replaced or the order cancelled. */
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
