import { LANGUAGES } from '@askaround/common/languages';
import { LIMITS } from '@askaround/common/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { perform } from './perform.js';
import { explain, refusal } from './refusal.js';

const languageOf = ({ handshake }) =>
  LANGUAGES.find((language) => language === handshake.auth.language) ?? LANGUAGES[0];

/** Sends an event to every device of these people, once the transaction has committed. */
export function announce({ db, io }, userIds, event, payload) {
  const rooms = userIds.filter(Boolean);
  // With no rooms, Socket.IO would send to everyone.
  if (rooms.length > 0) db.afterCommit(() => io.to(rooms).emit(event, payload));
}

/** Closes the sockets of a user or of one session, on every API process. */
export const disconnect = ({ db, io }, userOrSessionId) =>
  db.afterCommit(() => io.in(userOrSessionId).disconnectSockets(true));

export function createSocketServer(services, httpServer, pool) {
  const { db, log, settings, domains, authenticate } = services;
  const events = new Map(domains.flatMap((domain) => Object.entries(domain.events ?? {})));
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: settings.ALLOWED_ORIGINS },
    maxHttpBufferSize: LIMITS.jsonBytes,
    adapter: createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'socket relay') }),
  });

  async function answer(socket, name, body) {
    const language = languageOf(socket);
    try {
      if (!events.has(name)) throw refusal('not_found');
      // Asked each time, because a session can end while its socket is open.
      const user = await authenticate(db, socket.handshake.auth.token);
      return (await perform(events.get(name), services, { user, language, body })) ?? {};
    } catch (thrown) {
      const { status, retryAfter, error } = explain(thrown, language, log);
      return { error: { ...error, status, retryAfter } };
    }
  }

  io.use(async (socket, next) => {
    try {
      socket.data.user = await authenticate(db, socket.handshake.auth.token);
      next();
    } catch (thrown) {
      const { error } = explain(thrown, languageOf(socket), log);
      next(Object.assign(new Error(error.message), { data: error }));
    }
  });

  io.on('connection', (socket) => {
    socket.join([socket.data.user.id, socket.data.user.sessionId]);
    // One event at a time, so that a device's messages are stored in the order it sent them.
    let queue = Promise.resolve();
    socket.onAny((name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      queue = queue.then(() => answer(socket, name, args[0])).then(acknowledge);
    });
  });
  return io;
}
