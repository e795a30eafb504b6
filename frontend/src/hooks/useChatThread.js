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
import { randomUUID } from '../services/randomUuid';
import { chatCacheSlice } from '../store/offlineCacheSlices';
import { messageDequeued, messageQueued, selectOutbox } from '../store/outboxSlice';
import {
  isMissingMessages,
  toBubbles,
  trimToLatestPage,
  withListedMessage,
} from '../utils/chatThread';
import { itemsOf } from '../utils/pages';
import { isGone as isGoneError } from '../utils/queries';
import { useAction } from './useAction';
import { useConversationList } from './useConversationList';
import { useOfflineCache } from './useOfflineCache';
import { useOnline } from './useOnline';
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
  const list = useConversationList({ refetchOnMountOrArgChange: false });
  const listed = itemsOf(list.currentData).find((row) => row.id === id);
  const saved = useSavedThread(id, details.currentData, history);
  const queued = useSelector(
    (state) => selectOutbox(state).queue.filter(({ conversationId }) => conversationId === id),
    shallowEqual,
  );

  const error = [history, details].find((query) => query.error && !query.isFetching)?.error;
  const isGone = isGoneError(error);
  const isUnreachable = !useOnline() || Boolean(history.error?.canRetry);
  const knownThread = isGone ? undefined : (history.currentData ?? saved?.thread);
  // The list can be newer than the thread. Its rows lack `number` if release 1.0.0 cached them.
  const thread = useMemo(
    () =>
      isUnreachable && listed?.lastMessage.number
        ? withListedMessage(knownThread, listed, userId)
        : knownThread,
    [isUnreachable, knownThread, listed, userId],
  );
  const conversation =
    details.currentData ?? listed ?? saved?.conversation ?? last(queued)?.conversation;
  const bubbles = useMemo(() => toBubbles(thread, queued, userId), [thread, queued, userId]);
  useReadReceipt(bubbles.find(({ senderId }) => senderId !== userId));

  const earlier = useAction(async () => {
    const page = { id, cursor: thread.nextCursor };
    dispatch(earlierPageArrived(page, await fetchEarlier(page).unwrap()));
  });

  /** Queues a new message, or a rejected one again under its own `clientId`. */
  const send = ({ body, photoId, photoUrl, product, clientId = randomUUID() }) =>
    dispatch(
      messageQueued({
        conversationId: id,
        senderId: userId,
        clientId,
        body,
        photoId,
        // A local photo is uploaded again, since the server deletes uploads that stay unused.
        photoUrl: photoId ? undefined : photoUrl,
        product,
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
    isIncomplete: isUnreachable && isMissingMessages(thread),
    earlier: thread?.nextCursor ? earlier : null,
    send,
    discard: (message) => dispatch(messageDequeued(pick(message, 'senderId', 'clientId'))),
    retry: () => [details, history].forEach((query) => query.refetch()),
  };
}
