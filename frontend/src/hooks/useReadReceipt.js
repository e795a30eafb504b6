import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { insist } from '../services/chatSocket';
import { useSocket } from './useSocket';

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the thread read up to this message, but only while the person can see it. */
export function useReadReceipt({ id: messageId, conversationId, readAt } = {}) {
  const socket = useSocket();
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useEffect(() => {
    if (!socket || !messageId || readAt || !isFocused || !isInFront) return undefined;
    return insist(socket, 'message:read', { conversationId, messageId }, noop);
  }, [socket, conversationId, messageId, readAt, isFocused, isInFront]);
}
