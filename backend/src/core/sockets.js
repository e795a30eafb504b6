import { LANGUAGES } from '@askaround/common/languages';
import { LIMITS } from '@askaround/common/limits';
import { Server } from 'socket.io';
import { executeAction, validate } from './actions.js';
import { ApiError, toErrorResponse } from './apiError.js';
import { createRelay } from './relay.js';

const WAITING_EVENTS = 1000;

const languageOf = ({ handshake }) =>
  LANGUAGES.find((language) => language === handshake.auth.language) ?? LANGUAGES[0];

const identify = ({ db, authenticate }, socket) => authenticate(db, socket.handshake.auth.token);

/** Sends an event to every device of these people, once the transaction has committed. */
export function emitToUsers({ db, io }, userIds, event, payload) {
  const rooms = userIds.filter(Boolean);
  // With no rooms, Socket.IO would send to everyone.
  if (rooms.length > 0) db.afterCommit(() => io.to(rooms).emit(event, payload));
}

/** Tells these people's apps to fetch the data under these tags again. */
export const emitCacheInvalidation = (ctx, userIds, ...tags) =>
  emitToUsers(ctx, userIds, 'stale', { tags });

/** Closes the sockets of a user or of one session, on every API process. */
export const disconnect = ({ db, io }, userOrSessionId) =>
  db.afterCommit(() => io.in(userOrSessionId).disconnectSockets(true));

function serve(services, events, socket) {
  const language = languageOf(socket);
  let previous = Promise.resolve();
  let waiting = 0;

  async function run(action, body) {
    // Asked each time, because a session can end while its socket is open.
    const user = await identify(services, socket);
    return executeAction(action, services, { user, language, body });
  }

  // One event at a time, so that a device's messages are stored in the order it sent them.
  async function enqueue(name, sent) {
    const action = events.get(name);
    if (!action) throw new ApiError('not_found');
    if (waiting >= WAITING_EVENTS) {
      throw new ApiError('too_many_events', { limit: WAITING_EVENTS }, { retryAfter: 1 });
    }
    // Checked before it waits, so that the queue holds only small bodies.
    const body = validate(action.body, sent ?? {}, language);
    const turn = () => run(action, body).finally(() => (waiting -= 1));
    waiting += 1;
    previous = previous.then(turn, turn);
    return previous;
  }

  function refuse(thrown, acknowledge) {
    const { status, retryAfter, error } = toErrorResponse(thrown, language, services.log);
    acknowledge?.({ error: { ...error, status, retryAfter } });
    if (error.code === 'signed_out') socket.disconnect(true);
  }

  socket.onAny((name, ...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    enqueue(name, args[0]).then(
      (reply) => acknowledge?.(reply ?? {}),
      (thrown) => refuse(thrown, acknowledge),
    );
  });

  socket.join([socket.data.user.id, socket.data.user.sessionId]);
  // A sign-out during the handshake found no socket in those rooms to close.
  identify(services, socket).catch(refuse);
}

export function createSocketServer(services, httpServer, pool) {
  const { log, settings, domains } = services;
  const events = new Map(domains.flatMap((domain) => Object.entries(domain.events ?? {})));
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: settings.ALLOWED_ORIGINS },
    maxHttpBufferSize: LIMITS.jsonBytes,
    adapter: createRelay(pool, log, restartConnections),
  });

  // Events and sign-outs may have gone unheard. A device whose transport closes connects again
  // by itself, shows its token again and fetches what it missed.
  function restartConnections() {
    for (const socket of io.of('/').sockets.values()) socket.conn.close();
  }

  io.use(async (socket, next) => {
    try {
      socket.data.user = await identify(services, socket);
      next();
    } catch (thrown) {
      const { error } = toErrorResponse(thrown, languageOf(socket), log);
      next(Object.assign(new Error(error.message), { data: error }));
    }
  });

  io.on('connection', (socket) => serve(services, events, socket));
  return io;
}
