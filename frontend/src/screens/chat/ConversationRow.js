import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Avatar } from '../../components/Pictures';
import { Tag, VerifiedTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { useMe } from '../../hooks/useSession';
import { makeStyles } from '../../hooks/useTheme';
import { getQueuedStatus } from '../../utils/chatThread';
import { StatusTick } from './StatusTick';
import { useChatWording } from './useChatWording';

function getMessageStatus(message) {
  if (!message.id) return getQueuedStatus(message);
  return message.read ? 'read' : 'sent';
}

function UnreadCount({ count }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('chat.unread', { count })} style={useStyles().count}>
      <Text variant="tag" tone="onBrand" center>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export const ConversationRow = memo(function ConversationRow({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { getOtherParty, formatTimeOrDay } = useChatWording();
  const { id, lastMessage, lastMessageAt, unreadCount, blockedByMe } = conversation;
  const { name, logoUrl, verified } = getOtherParty(conversation);
  const isMine = lastMessage.senderId === useMe().id;
  const isUnread = unreadCount > 0;
  const text = lastMessage.body.replace(/\s+/g, ' ') || t('chat.photo');

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Chat', { conversationId: id })}>
      <Row gap="md">
        <Avatar name={name} url={logoUrl} />
        <Stack gap="none" grow>
          <Row style={styles.top}>
            <Row grow wrap style={styles.names}>
              <Text variant="strong" lines={1}>
                {name}
              </Text>
              {verified && <VerifiedTag />}
              {blockedByMe && <Tag tint="grey" icon="ban" label={t('chat.blocked')} />}
            </Row>
            <Text variant={isUnread ? 'tag' : 'small'} tone={isUnread ? 'accent' : 'muted'}>
              {formatTimeOrDay(lastMessageAt)}
            </Text>
          </Row>
          {lastMessage.product && (
            <Text variant="small" tone="accent" lines={1}>
              {t('chat.aboutProduct', { title: lastMessage.product.title })}
            </Text>
          )}
          <Row gap="xs" style={styles.preview}>
            {isMine && <StatusTick status={getMessageStatus(lastMessage)} tone="muted" />}
            {Boolean(lastMessage.photoUrl) && <Icon name="image-outline" size={16} tone="muted" />}
            <Text
              variant={isUnread ? 'tag' : 'small'}
              tone={isUnread ? 'text' : 'muted'}
              lines={1}
              grow
            >
              {isMine ? t('chat.fromMe', { text }) : text}
            </Text>
            {isUnread && <UnreadCount count={unreadCount} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: space.md },
  top: { alignItems: 'baseline' },
  names: { rowGap: 2 },
  preview: { minHeight: 22, marginTop: 2 },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
