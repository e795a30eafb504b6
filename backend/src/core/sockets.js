import { LANGUAGES } from '@askaround/common/languages';
import { LIMITS } from '@askaround/common/limits';
import { Server } from 'socket.io';
import { authenticateCall, executeAction, validate } from './actions.js';
import { ApiError, toErrorResponse } from './apiError.js';
import { createRelay } from './relay.js';

const MAX_QUEUED_EVENTS = 1000;

const getLanguage = ({ handshake }) =>
  LANGUAGES.find((language) => language === handshake.auth.language) ?? LANGUAGES[0];

// A suspended account stays connected, to be told when it is restored. Its events are refused.
const authenticateConnection = (services, { handshake }) =>
  authenticateCall({ allowSuspended: true }, services, handshake.auth.token);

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

function handleConnection(services, events, socket) {
  const language = getLanguage(socket);
  let previous = Promise.resolve();
  let queuedCount = 0;

  async function executeEvent(action, body) {
    // Authenticated for each event, because a session can end while its socket is open.
    const caller = await authenticateCall(action, services, socket.handshake.auth.token);
    return executeAction(action, services, { ...caller, language, body });
  }

  // One event at a time, so that a device's messages are stored in the order it sent them.
  async function enqueueEvent(name, payload) {
    const action = events.get(name);
    if (!action) throw new ApiError('not_found');
    if (queuedCount >= MAX_QUEUED_EVENTS) {
      throw new ApiError('too_many_events', { limit: MAX_QUEUED_EVENTS }, { retryAfter: 1 });
    }
    // Checked before it waits, so that the queue holds only small bodies.
    const body = validate(action.body, payload ?? {}, language);
    const execute = () => executeEvent(action, body).finally(() => (queuedCount -= 1));
    queuedCount += 1;
    previous = previous.then(execute, execute);
    return previous;
  }

  function sendError(thrown, acknowledge) {
    const { status, retryAfter, error } = toErrorResponse(thrown, language, services.log);
    acknowledge?.({ error: { ...error, status, retryAfter } });
    if (error.code === 'signed_out') socket.disconnect(true);
  }

  socket.onAny((name, ...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    enqueueEvent(name, args[0]).then(
      (reply) => acknowledge?.(reply ?? {}),
      (thrown) => sendError(thrown, acknowledge),
    );
  });

  socket.join([socket.data.user.id, socket.data.user.sessionId]);
  // A sign-out during the handshake found no socket in those rooms to close.
  authenticateConnection(services, socket).catch(sendError);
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
      socket.data.user = (await authenticateConnection(services, socket)).user;
      next();
    } catch (thrown) {
      const { error } = toErrorResponse(thrown, getLanguage(socket), log);
      next(Object.assign(new Error(error.message), { data: error }));
    }
  });

  io.on('connection', (socket) => handleConnection(services, events, socket));
  return io;
}
