import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { radius } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/usePrompts';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { CameraView, useCameraPermissions } from '../../services/camera';
import { useScanHandoffCodeMutation } from '../../services/ordersApi';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** Requests the permission on mount, and reads it again when the app returns from Settings. */
function useCameraAccess() {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && getPermission(),
    );
    return () => subscription.remove();
  }, [getPermission]);
  return { ...permission, requestPermission };
}

function CameraFault({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      icon="videocam-off"
      tint="red"
      title={t('orders.scan.failed')}
      text={t('orders.scan.failedText')}
    >
      <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

function CameraNeeded({ status, canAskAgain, hasFault, requestPermission }) {
  const { t } = useTranslation();
  if (hasFault) return <CameraFault onRetry={requestPermission} />;

  const howToAllow = Platform.select({ web: 'allowInBrowser', default: 'allowInSettings' });
  return (
    <EmptyState
      icon="camera"
      title={t('orders.scan.needsCamera')}
      text={t(`orders.scan.${status === 'denied' ? howToAllow : 'whyCamera'}`)}
    >
      {canAskAgain === false ? (
        <Button label={t('places.openSettings')} onPress={() => Linking.openSettings()} />
      ) : (
        <Button label={t('orders.scan.allow')} onPress={requestPermission} />
      )}
    </EmptyState>
  );
}

function Viewfinder({ busy, onRead }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) return <CameraFault onRetry={() => setFailed(false)} />;
  return (
    <>
      <View style={styles.viewfinder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={onRead}
          onMountError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.target}>
          {busy && (
            <ActivityIndicator
              accessibilityLabel={t('orders.scan.checking')}
              size="large"
              color={colors.paper}
            />
          )}
        </View>
      </View>
      <Text tone="muted" center>
        {t('orders.scan.hint')}
      </Text>
      <Text variant="small" tone="muted" center>
        {t('orders.scan.otherPhone')}
      </Text>
    </>
  );
}

export function ScanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const toast = useToast();
  const access = useCameraAccess();
  const [scanCode] = useScanHandoffCodeMutation();
  // The camera reports a code for as long as it sees it, so reading stops at the first.
  const [isReading, setReading] = useState(true);

  const confirm = useAction(async ({ data: token }) => {
    setReading(false);
    const { status } = await scanCode({ orderId, token }).unwrap();
    notificationAsync(NotificationFeedbackType.Success);
    toast(t(`orders.scan.confirmed.${status}`));
    if (navigation.isFocused()) navigation.popTo('Order', { orderId });
  });

  const footer = !isReading && confirm.error && (
    <>
      <ErrorNotice {...confirm} />
      <Button icon="scan" label={t('orders.scan.again')} onPress={() => setReading(true)} />
    </>
  );

  return (
    <Screen title={t('orders.scan.title')} footer={footer}>
      {access.granted ? (
        <Viewfinder busy={confirm.busy} onRead={isReading ? confirm.run : undefined} />
      ) : (
        <CameraNeeded {...access} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.ink,
  },
  target: {
    width: 220,
    height: 220,
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.paper,
    // Dims everything outside the frame.
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
}));
