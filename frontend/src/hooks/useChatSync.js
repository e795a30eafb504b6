import pick from 'lodash/pick';
import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  messageArrived,
  receiptArrived,
  refreshChats,
  refreshSummaries,
} from '../services/chatApi';
import { insist } from '../services/chatSocket';
import { messageDequeued, messageRefused, selectOutbox } from '../store/outboxSlice';
import { useMe } from './useSession';
import { useSocket, useSocketEvent } from './useSocket';

const SUMMARIES_EVERY_MS = 500;

/** Sends the oldest waiting message. The next starts only once that is answered, which keeps order. */
function useQueueSender() {
  const dispatch = useDispatch();
  const socket = useSocket();
  const next = useSelector((state) => selectOutbox(state).queue.find(({ refusal }) => !refusal));

  useEffect(() => {
    if (!next) return undefined;
    const payload = pick(next, 'conversationId', 'clientId', 'body', 'photoUrl');
    return insist(socket, 'message:send', payload, ({ message, error }) => {
      if (error) {
        dispatch(messageRefused({ ...next, refusal: error.message }));
      } else {
        dispatch(messageArrived(message));
        dispatch(messageDequeued(next));
      }
    });
  }, [dispatch, socket, next]);
}

/** Sends the queue, and keeps threads and unread counts up to date, whichever screen is open. */
export function useChatSync() {
  const dispatch = useDispatch();
  const me = useMe();
  const refresh = useMemo(
    () => throttle(() => dispatch(refreshSummaries()), SUMMARIES_EVERY_MS),
    [dispatch],
  );

  useQueueSender();
  // Even the first connection can open after a thread has loaded, with a message in between.
  useSocketEvent('connect', () => dispatch(refreshChats()));
  useSocketEvent('message:react', ({ message }) => dispatch(messageArrived(message)));
  useSocketEvent('message:new', (message) => {
    dispatch(messageArrived(message));
    refresh();
  });
  useSocketEvent('message:read', (receipt) => {
    if (receipt.readerId !== me.id) dispatch(receiptArrived(receipt));
    refresh();
  });
}
