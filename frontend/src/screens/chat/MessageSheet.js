import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { radius, TOUCH_SIZE } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/usePrompts';
import { useMe } from '../../hooks/useSession';
import { useSocket } from '../../hooks/useSocket';
import { makeStyles } from '../../hooks/useTheme';
import { messageArrived } from '../../services/chatApi';
import { emitWithAck } from '../../services/chatSocket';

const REACTIONS = { like: '👍', love: '❤️', laugh: '😂', surprise: '😮', sad: '😢', thanks: '🙏' };

/** What a long press offers. Choosing one's own reaction again takes it back. */
export function MessageSheet({ message, canReact, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const socket = useSocket();
  const toast = useToast();
  const me = useMe();
  const ownEmoji = message.reactions?.[me.id];

  const react = useAction(async (emoji) => {
    const reaction = await emitWithAck(socket, 'message:react', { messageId: message.id, emoji });
    dispatch(messageArrived(reaction.message));
    onClose();
  });

  async function copyText() {
    if (await setStringAsync(message.body)) toast(t('chat.copied'));
    onClose();
  }

  function viewProduct() {
    onClose();
    navigation.navigate('Product', { productId: message.product.id });
  }

  return (
    <Sheet title={t(canReact ? 'chat.messageActions' : 'chat.message')} onClose={onClose}>
      <Text tone="muted" lines={2}>
        {message.body || t('chat.photo')}
      </Text>
      {canReact && (
        <Row spread gap="xs">
          {Object.entries(REACTIONS).map(([name, emoji]) => (
            <Tap
              key={name}
              role="checkbox"
              aria-checked={emoji === ownEmoji}
              label={t(`chat.reactions.${name}`)}
              disabled={react.busy}
              onPress={() => react.run(emoji === ownEmoji ? null : emoji)}
              style={[styles.choice, emoji === ownEmoji && styles.chosen]}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Tap>
          ))}
        </Row>
      )}
      <ErrorNotice {...react} />
      {Boolean(message.body) && (
        <Button kind="secondary" icon="copy-outline" label={t('chat.copy')} onPress={copyText} />
      )}
      {message.product && (
        <Button
          kind="secondary"
          icon="pricetag-outline"
          label={t('chat.viewProduct')}
          onPress={viewProduct}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    height: 54,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderWidth: 2, borderColor: colors.accent, backgroundColor: tints.teal.ground },
  emoji: { fontSize: 24, lineHeight: 32 },
}));
