import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnline } from '../hooks/useOnline';
import { useTheme } from '../hooks/useTheme';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A tinted line of news, with an optional `action` of `{label, onPress}`. */
export function Notice({
  text,
  icon = 'information-circle-outline',
  tint = 'teal',
  action,
  ...rest
}) {
  const { ground, ink } = useTheme().tints[tint];
  return (
    <Row style={[styles.notice, { backgroundColor: ground }]} {...rest}>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="small" grow style={styles.text}>
        {text}
      </Text>
      {action && (
        <Stack style={styles.action}>
          <TextButton {...action} />
        </Stack>
      )}
    </Row>
  );
}

function ErrorMessage({ error, retry }) {
  const { t } = useTranslation();
  const isExplainedByOfflineBanner = !useOnline() && error.reloadsOnReconnect;
  useAnnouncement(isExplainedByOfflineBanner ? undefined : error.message);
  if (isExplainedByOfflineBanner) return null;
  if (error.code === 'already_done') {
    return <Notice role="alert" tint="gold" icon="checkmark-circle-outline" text={error.message} />;
  }
  const action = error.canRetry && retry && { label: t('common.retry'), onPress: retry };
  return (
    <Notice
      role="alert"
      tint="red"
      icon="alert-circle-outline"
      text={error.message}
      action={action}
    />
  );
}

/** Why a call failed, with Retry when trying again could help. Renders nothing without an error. */
export const ErrorNotice = ({ error, retry }) =>
  error ? <ErrorMessage error={error} retry={retry} /> : null;

/** In place of one section of a screen that could not be loaded. */
export function FailedSection({ error, retry }) {
  const { t } = useTranslation();
  if (!useOnline() && error?.reloadsOnReconnect) {
    return <Notice tint="grey" icon="cloud-offline-outline" text={t('common.notLoaded.text')} />;
  }
  return <ErrorNotice error={error} retry={retry} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.md },
  text: { paddingVertical: space.md },
  action: { maxWidth: '45%' },
});
