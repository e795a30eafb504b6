import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useConversationList } from '../../hooks/useConversationList';
import { useBusinessId } from '../../hooks/useSession';
import { selectOutbox } from '../../store/outboxSlice';
import { itemsOf } from '../../utils/pages';
import { ConversationRow } from './ConversationRow';

/** Threads with an unsent message come first, refused ones on top, even if the list didn't load. */
function withUnsent(listed, queue) {
  const unsent = sortBy([...queue].reverse(), ({ refusal }) => !refusal).map((message) => ({
    ...(listed.find(({ id }) => id === message.conversationId) ?? message.conversation),
    lastMessage: message,
    lastMessageAt: message.sentAt,
  }));
  return uniqBy([...unsent, ...listed], 'id');
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const query = useConversationList();
  const queue = useSelector((state) => selectOutbox(state).queue);
  const { currentData } = query;
  const items = useMemo(() => withUnsent(itemsOf(currentData), queue), [currentData, queue]);
  const advice = t(useBusinessId() ? 'chat.none.selling' : 'chat.none.buying');

  return (
    <Screen title={t('common.tabs.Chats')} scroll={false}>
      <PagedList
        query={query}
        items={items}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        empty={<EmptyState icon="chatbubbles" title={t('chat.none.title')} text={advice} />}
      />
    </Screen>
  );
}
