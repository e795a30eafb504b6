import { TIMEOUT_MS } from '@askaround/common/limits';
import { create } from 'axios';
import once from 'lodash/once';
import { io } from 'socket.io-client';

/** The app's two lines to the API at `address`: HTTP calls and a socket. */
export function createServer(address = 'http://localhost:4000') {
  const url = address.replace(/\/+$/, '');
  // Created at the first request, so that Axios is not evaluated before the first screen.
  const getClient = once(() => create({ baseURL: url, timeout: TIMEOUT_MS.api }));
  return {
    url,
    request: (config) => getClient().request(config),
    // WebSocket only, so that several API processes need no sticky sessions.
    connect: (auth) =>
      io(url, { auth, transports: ['websocket'], autoConnect: false, forceNew: true }),
  };
}
