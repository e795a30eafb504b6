import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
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

/** Why a call failed, with Retry when trying again could help. Draws nothing without an error. */
export function ErrorNotice({ error, retry }) {
  const { t } = useTranslation();
  useAnnouncement(error?.message);
  if (!error) return null;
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

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.md },
  text: { paddingVertical: space.md },
  action: { maxWidth: '45%' },
});
