import { LIMITS } from '@askaround/common/limits';
import last from 'lodash/last';

/**
 * A thread as the app holds it. `messages` are keyed by number and shown from `from` on, and every
 * message and reaction up to `revision` is known.
 */
export const toThread = ({ items, revision, readByOther }) => ({
  messages: Object.fromEntries(items.map((message) => [message.number, message])),
  revision,
  readByOther,
});

/** How far back a page of history reaches. */
export const reachOf = ({ items, nextCursor }) => ({ from: last(items)?.number ?? 1, nextCursor });

/** Copies can arrive twice and in any order, so the later revision wins. */
export function keepMessages(thread, messages) {
  for (const message of messages) {
    const known = thread.messages[message.number];
    if (!known || known.revision < message.revision) thread.messages[message.number] = message;
  }
}

export function mergeThread(thread, { messages, revision, readByOther, ...reach }) {
  keepMessages(thread, Object.values(messages));
  Object.assign(thread, reach, {
    revision: Math.max(thread.revision, revision),
    readByOther: Math.max(thread.readByOther, readByOther),
  });
}

/** The displayed messages of `thread`, oldest first. */
const listMessages = (thread) =>
  Object.values(thread?.messages ?? {}).filter(({ number }) => number >= thread.from);

/** A copy of `thread` with only its latest page of messages, and no cursor to earlier ones. */
export function trimToLatestPage(thread) {
  const items = listMessages(thread).slice(-LIMITS.pageRows);
  return { ...toThread({ ...thread, items }), from: thread.from };
}

const keyOf = ({ senderId, clientId }) => `${senderId} ${clientId}`;

const toBubble = (message, status) => ({
  ...message,
  status,
  _id: keyOf(message),
  text: message.body,
  createdAt: new Date(message.sentAt),
  user: { _id: message.senderId },
});

export const statusOfQueued = ({ refusal }) => (refusal ? 'refused' : 'pending');

/** Stored and queued messages as Gifted Chat takes them: newest first, and each only once. */
export function toBubbles(thread, queued, userId) {
  const stored = listMessages(thread);
  const storedKeys = new Set(stored.map(keyOf));
  const statusOf = ({ senderId, number }) =>
    senderId === userId && (number <= thread.readByOther ? 'read' : 'sent');
  return [
    ...stored.map((message) => toBubble(message, statusOf(message))),
    ...queued
      .filter((message) => !storedKeys.has(keyOf(message)))
      .map((message) => toBubble(message, statusOfQueued(message))),
  ].reverse();
}
