import { useDeferredValue, useMemo } from 'react';
import { useServices } from '../hooks/useServices';
import { useToken } from '../hooks/useSession';
import { SocketContext } from '../hooks/useSocket';
import { i18n } from '../services/i18n';

/** Creates one socket for each session, after the first render. `useSocketConnection` opens it. */
export function SocketProvider({ children }) {
  const { server } = useServices();
  const token = useToken();
  const hasRendered = useDeferredValue(true, false);
  const socket = useMemo(() => {
    if (!hasRendered || !token) return null;
    return server.connect((send) => send({ token, language: i18n.language }));
  }, [hasRendered, server, token]);
  return <SocketContext value={socket}>{children}</SocketContext>;
}
