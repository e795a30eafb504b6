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

/** Threads with an unsent message come first, rejected ones on top, even if the list didn't load. */
function prependUnsent(listed, queue) {
  const unsent = sortBy([...queue].reverse(), ({ refusal }) => !refusal).map((message) => ({
    ...(listed.find(({ id }) => id === message.conversationId) ?? message.conversation),
    lastMessage: message,
    lastMessageAt: message.sentAt,
  }));
  return uniqBy([...unsent, ...listed], 'id');
}

const belongsToRole = ({ side, business }, businessId) =>
  businessId ? side === 'business' && business.id === businessId : side === 'buyer';

export function ChatsScreen() {
  const { t } = useTranslation();
  const businessId = useBusinessId();
  const query = useConversationList();
  const queue = useSelector((state) => selectOutbox(state).queue);
  const { currentData } = query;
  const items = useMemo(
    () =>
      prependUnsent(itemsOf(currentData), queue).filter((row) => belongsToRole(row, businessId)),
    [currentData, queue, businessId],
  );
  const emptyText = t(businessId ? 'chat.none.selling' : 'chat.none.buying');

  return (
    <Screen title={t('common.tabs.Chats')} scroll={false} avoidsKeyboard={false}>
      <PagedList
        query={query}
        items={items}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        empty={<EmptyState icon="chatbubbles" title={t('chat.none.title')} text={emptyText} />}
      />
    </Screen>
  );
}
