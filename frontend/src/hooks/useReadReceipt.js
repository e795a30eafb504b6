import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { emitWithRetry } from '../services/chatSocket';
import { useSocket } from './useSocket';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the thread read up to this message, but only while the person can see it. */
export function useReadReceipt({ id: messageId, conversationId, readAt } = {}) {
  const socket = useSocket();
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );

  useEffect(() => {
    if (!socket || !messageId || readAt || !isFocused || !isAppActive) return undefined;
    return emitWithRetry(socket, 'message:read', { conversationId, messageId }, noop);
  }, [socket, conversationId, messageId, readAt, isFocused, isAppActive]);
}
