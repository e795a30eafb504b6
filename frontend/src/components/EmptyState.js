import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useOnline } from '../hooks/useOnline';
import { isGone } from '../utils/queries';
import { Button } from './Button';
import { Stack } from './Layout';
import { Tile } from './Pictures';
import { Text } from './Text';

/** Says why there is nothing here. Its children are the buttons for what to do next. */
export function EmptyState({ icon, tint = 'teal', title, text, children, ...rest }) {
  return (
    <Stack gap="lg" style={styles.state} {...rest}>
      <Stack gap="sm" style={styles.message}>
        <Tile icon={icon} tint={tint} size={72} />
        <Text variant="heading" center style={styles.title}>
          {title}
        </Text>
        {Boolean(text) && (
          <Text tone="muted" center>
            {text}
          </Text>
        )}
      </Stack>
      {children && <Stack>{children}</Stack>}
    </Stack>
  );
}

function GoneState({ error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      role="alert"
      tint="grey"
      icon="eye-off"
      title={t('common.gone')}
      text={error.message}
    >
      {navigation.canGoBack() && (
        <Button kind="secondary" label={t('common.goBack')} onPress={navigation.goBack} />
      )}
    </EmptyState>
  );
}

/** In place of content that could not be loaded, so that a failure never looks like "nothing". */
export function FailedState({ error, retry }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (isGone(error)) return <GoneState error={error} />;
  if (!isOnline && error.reloadsOnReconnect) {
    return (
      <EmptyState
        tint="grey"
        icon="cloud-offline"
        title={t('common.notLoaded.title')}
        text={t('common.notLoaded.text')}
      />
    );
  }
  return (
    <EmptyState
      role="alert"
      tint="red"
      icon={error.code === 'unreachable' ? 'cloud-offline' : 'alert-circle'}
      title={t('common.loadFailed')}
      text={error.message}
    >
      <Button kind="secondary" label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  message: { alignItems: 'center' },
  title: { marginTop: space.sm },
});
