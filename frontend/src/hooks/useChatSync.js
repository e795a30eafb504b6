import throttle from 'lodash/throttle';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { messageArrived, receiptArrived, refreshSummaries } from '../services/chatApi';
import { useOutboxSender } from './useOutboxSender';
import { useMe } from './useSession';
import { useSocketEvent } from './useSocket';

const SUMMARIES_THROTTLE_MS = 500;

/** Sends the queue, and keeps threads and unread counts up to date, whichever screen is open. */
export function useChatSync() {
  const dispatch = useDispatch();
  const me = useMe();
  const refresh = useMemo(
    () => throttle(() => dispatch(refreshSummaries()), SUMMARIES_THROTTLE_MS),
    [dispatch],
  );

  useOutboxSender();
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
