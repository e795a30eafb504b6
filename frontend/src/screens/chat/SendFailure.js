import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

/** Under a message that the server rejected: the error, with Discard and Send again. */
export function SendFailure({ message, onSend, onDiscard }) {
  const { t } = useTranslation();
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="small" tone="danger" style={styles.reason}>
        {message.refusal}
      </Text>
      <Row gap="lg">
        <TextButton tone="muted" label={t('chat.discard')} onPress={() => onDiscard(message)} />
        <TextButton icon="refresh" label={t('chat.sendAgain')} onPress={() => onSend(message)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end' },
  reason: { maxWidth: '82%', textAlign: 'right' },
});
