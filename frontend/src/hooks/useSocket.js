import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../services/api';
import { i18n } from '../services/i18n';
import { refreshAfterDisconnection } from '../store/queryRefresh';
import { endRejectedSession } from '../store/sessionSlice';
import { revokeQueuedTokens } from '../store/tokensToRevokeSlice';
import { useToken } from './useSession';

const RECONNECT_DELAY_MS = 2000;

export const SocketContext = createContext(null);

/** The signed-in person's socket. It is null until the first screen has been drawn. */
export const useSocket = () => useContext(SocketContext);

export function useSocketEvent(name, handler) {
  const socket = useSocket();
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload) => onEvent(payload);
    socket?.on(name, listener);
    return () => void socket?.off(name, listener);
  }, [socket, name]);
}

/** Keeps the socket open while someone is signed in, and their data fresh through it. */
export function useSocketConnection() {
  const socket = useSocket();
  const token = useToken();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!socket) return undefined;
    let timer;

    function handleDisconnection(cause) {
      if (cause?.data?.code === 'signed_out') dispatch(endRejectedSession(token));
      // Socket.IO gives up when it is the server that refused or closed the connection.
      else if (!socket.active) timer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    // The language of error messages is set in the handshake.
    const reconnect = () => socket.disconnect().connect();
    i18n.on('languageChanged', reconnect);

    socket.on('disconnect', handleDisconnection).on('connect_error', handleDisconnection);
    socket.on('stale', ({ tags }) => dispatch(api.util.invalidateTags(tags)));
    socket.on('connect', () => {
      dispatch(revokeQueuedTokens());
      // Also on the first connection, since screens start to load before it is open.
      dispatch(refreshAfterDisconnection());
    });
    socket.connect();
    return () => {
      i18n.off('languageChanged', reconnect);
      clearTimeout(timer);
      socket.off().disconnect();
    };
  }, [socket, token, dispatch]);

  return socket;
}
