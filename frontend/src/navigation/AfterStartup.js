import { useEffect, useState } from 'react';
import { useNetworkIdle } from '../hooks/useNetworkIdle';
import { useSocket, useSocketEvent } from '../hooks/useSocket';

export const CONNECT_TIMEOUT_MS = 3000;

/** Becomes true once the socket has connected, failed to, or timed out. */
function useIsSocketSettled() {
  const socket = useSocket();
  const [isSettled, setSettled] = useState(Boolean(socket?.connected));
  useSocketEvent('connect', () => setSettled(true));
  useSocketEvent('connect_error', () => setSettled(true));
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), CONNECT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}

/**
 * For queries that no screen waits for. Its children mount after the socket's first connection, which
 * would send those queries again, and never while a screen's own query is pending.
 */
export function AfterStartup({ children }) {
  const hasStarted = useNetworkIdle(useIsSocketSettled());
  return hasStarted ? children : null;
}
