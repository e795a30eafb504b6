import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';
import { TextButton } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { EmptyState, FailedState } from '../../components/EmptyState';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Picture } from '../../components/Pictures';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useMe } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { BlockedNotice } from './BlockedNotice';
import { Bubble } from './Bubble';
import { MESSAGE_BOX_HEIGHT, MessageBox } from './MessageBox';
import { MessageSheet } from './MessageSheet';
import { SendFailure } from './SendFailure';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useChatWording } from './useChatWording';

function LoadEarlier({ busy, error, run }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (error) return <ErrorNotice error={error} retry={run} />;
  if (!busy) return <TextButton label={t('chat.earlier')} onPress={run} />;
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={styles.busy}
    />
  );
}

function EmptyThread({ thread: { conversation, isLoaded, error, retry }, name }) {
  const { t } = useTranslation();
  if (!isLoaded) return error ? <FailedState error={error} retry={retry} /> : <ThreadSkeleton />;
  const isNameWithheld = conversation.side === 'business' && !conversation.buyer.name;
  const text = t(`chat.start.${isNameWithheld ? 'unnamedBuyer' : conversation.side}`, { name });
  return <EmptyState icon="chatbubbles" title={t('chat.start.title')} text={text} />;
}

/** The bubbles of a thread with `name`, above the message box. */
export function Messages({ thread, name }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { formatDay } = useChatWording();
  const me = useMe();
  const [selectedId, setSelectedId] = useState(null);
  const [photoUrl, setPhotoUrl] = useState(null);
  const { conversation, bubbles, earlier, error, isGone, isIncomplete, send, discard, retry } =
    thread;
  const selectedMessage = bubbles.find(({ _id }) => _id === selectedId);

  function renderInputToolbar({ onSend }) {
    if (isGone) return null;
    return (
      <View style={styles.footer}>
        {conversation.blocked ? (
          <BlockedNotice conversation={conversation} name={name} />
        ) : (
          <Deferred fallback={<View style={styles.messageBoxPlaceholder} />}>
            <MessageBox conversationId={conversation.id} onSend={onSend} />
          </Deferred>
        )}
      </View>
    );
  }

  const renderMessage = ({ currentMessage: message, nextMessage }) => (
    <>
      <Bubble
        message={message}
        otherName={name}
        endsRun={nextMessage.senderId !== message.senderId}
        onHold={setSelectedId}
        onOpenPhoto={setPhotoUrl}
      />
      {Boolean(message.refusal) && (
        <SendFailure message={message} onSend={send} onDiscard={discard} />
      )}
    </>
  );

  // Laid over the list, which would draw its own empty state upside down.
  const renderChatFooter = () =>
    bubbles.length === 0 && (
      <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.empty}>
        <EmptyThread thread={thread} name={name} />
      </ScrollView>
    );

  return (
    <>
      {(thread.isLoaded || bubbles.length > 0) && (error || isIncomplete) && (
        <View style={styles.notices}>
          <ErrorNotice error={error} retry={retry} />
          {isIncomplete && <Notice tint="grey" text={t('chat.incomplete')} />}
        </View>
      )}
      <GiftedChat
        messages={bubbles}
        user={{ _id: me.id }}
        onSend={([message]) => send(message)}
        colorScheme={dark ? 'dark' : 'light'}
        // The screen around it already keeps clear of the keyboard.
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ enabled: false }}
        isDayAnimationEnabled={false}
        listProps={{ contentContainerStyle: styles.list, onEndReachedThreshold: 1 }}
        loadEarlierMessagesProps={
          earlier && {
            isAvailable: true,
            isLoading: earlier.busy,
            isInfiniteScrollEnabled: !earlier.error,
            onPress: earlier.run,
          }
        }
        renderLoadEarlier={() => <LoadEarlier {...earlier} />}
        renderDay={({ createdAt }) => (
          <View style={styles.day}>
            <Tag tint="grey" label={formatDay(createdAt)} />
          </View>
        )}
        renderMessage={renderMessage}
        renderChatFooter={renderChatFooter}
        renderInputToolbar={renderInputToolbar}
      />
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          canReact={Boolean(selectedMessage.id) && !conversation.blocked}
          onClose={() => setSelectedId(null)}
        />
      )}
      {photoUrl && (
        <Sheet tall title={t('chat.photo')} onClose={() => setPhotoUrl(null)}>
          <Picture
            isPrivate
            url={photoUrl}
            label={t('chat.photo')}
            contentFit="contain"
            style={styles.photo}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  empty: { flexGrow: 1, paddingHorizontal: space.lg },
  day: { alignItems: 'center', paddingTop: space.xs, paddingBottom: space.md },
  busy: { height: TOUCH_SIZE },
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.xs },
  messageBoxPlaceholder: { height: MESSAGE_BOX_HEIGHT },
  photo: { flex: 1 },
});
