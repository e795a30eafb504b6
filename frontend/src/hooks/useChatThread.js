import { randomUUID } from 'expo-crypto';
import last from 'lodash/last';
import pick from 'lodash/pick';
import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  earlierPageArrived,
  useChatThreadQuery,
  useConversationQuery,
  useEarlierMessagesMutation,
} from '../services/chatApi';
import { chatCacheSlice } from '../store/offlineCacheSlices';
import { messageDequeued, messageQueued, selectOutbox } from '../store/outboxSlice';
import { toBubbles, trimToLatestPage } from '../utils/chatThread';
import { itemsOf } from '../utils/pages';
import { useAction } from './useAction';
import { useConversationList } from './useConversationList';
import { useOfflineCache } from './useOfflineCache';
import { useReadReceipt } from './useReadReceipt';
import { useMe } from './useSession';

/** Saves the thread's latest page. Returns the saved `{conversation, thread}` while offline. */
function useSavedThread(id, conversation, history) {
  const thread = history.currentData;
  const data = useMemo(
    () => conversation && thread && { conversation, thread: trimToLatestPage(thread) },
    [conversation, thread],
  );
  return useOfflineCache(chatCacheSlice, { query: history, key: id, data });
}

/** An open thread: who it is with, its stored and queued messages, and what can be done with them. */
export function useChatThread(id) {
  const dispatch = useDispatch();
  const { id: userId } = useMe();
  const details = useConversationQuery(id);
  const history = useChatThreadQuery(id);
  const [fetchEarlier] = useEarlierMessagesMutation();
  // Also saves the list, so that a thread opened from a product can be reached offline.
  const listed = itemsOf(useConversationList().currentData).find((row) => row.id === id);
  const saved = useSavedThread(id, details.currentData, history);
  const queued = useSelector(
    (state) => selectOutbox(state).queue.filter(({ conversationId }) => conversationId === id),
    shallowEqual,
  );

  const error = [history, details].find((query) => query.error && !query.isFetching)?.error;
  const isGone = error?.code === 'not_found';
  const thread = isGone ? undefined : (history.currentData ?? saved?.thread);
  const conversation =
    details.currentData ?? listed ?? saved?.conversation ?? last(queued)?.conversation;
  const bubbles = useMemo(() => toBubbles(thread, queued, userId), [thread, queued, userId]);
  useReadReceipt(bubbles.find(({ senderId }) => senderId !== userId));

  const earlier = useAction(async () => {
    const place = { id, cursor: thread.nextCursor };
    dispatch(earlierPageArrived(place, await fetchEarlier(place).unwrap()));
  });

  /** Queues a new message, or a refused one again under its own `clientId`. */
  const send = ({ body, photoUrl, clientId = randomUUID() }) =>
    dispatch(
      messageQueued({
        conversationId: id,
        senderId: userId,
        clientId,
        body,
        photoUrl,
        sentAt: new Date().toISOString(),
        // So that the thread can be listed and opened after a restart with no connection.
        conversation: pick(conversation, 'id', 'side', 'buyer', 'business'),
      }),
    );

  return {
    conversation,
    bubbles,
    error,
    isGone,
    isLoaded: Boolean(thread),
    earlier: thread?.nextCursor ? earlier : null,
    send,
    discard: (message) => dispatch(messageDequeued(pick(message, 'senderId', 'clientId'))),
    retry: () => [details, history].forEach((query) => query.refetch()),
  };
}
