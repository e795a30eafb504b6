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

/** The first message number of a page of history, and the cursor to earlier ones. */
export const getHistoryRange = ({ items, nextCursor }) => ({
  from: last(items)?.number ?? 1,
  nextCursor,
});

/** Copies can arrive twice and in any order, so the later revision wins. */
export function upsertMessages(thread, messages) {
  for (const message of messages) {
    const known = thread.messages[message.number];
    if (!known || known.revision < message.revision) thread.messages[message.number] = message;
  }
}

export function mergeThread(thread, { messages, revision, readByOther, ...historyRange }) {
  upsertMessages(thread, Object.values(messages));
  Object.assign(thread, historyRange, {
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

/** A copy of `thread` that includes `message`. Without a `thread`, it holds only that message. */
export function withMessage(thread, message) {
  const copy = { from: message.number, revision: 0, readByOther: 0, ...thread };
  copy.messages = { ...thread?.messages };
  upsertMessages(copy, [message]);
  return copy;
}

/** `withMessage` for the last message of `row`, a conversation in the list of user `userId`. */
export function withListedMessage(thread, row, userId) {
  const { read, ...message } = row.lastMessage;
  const copy = withMessage(thread, {
    ...message,
    conversationId: row.id,
    sentAt: row.lastMessageAt,
  });
  copy.from = Math.min(copy.from, message.number);
  if (read && message.senderId === userId) {
    copy.readByOther = Math.max(copy.readByOther, message.number);
  }
  return copy;
}

/** Whether `thread` lacks any message before its latest one. Numbers start at 1 and have no gaps. */
export function isMissingMessages(thread) {
  const messages = listMessages(thread);
  return messages.length > 0 && last(messages).number > messages.length;
}

const getMessageKey = ({ senderId, clientId }) => `${senderId} ${clientId}`;

const toBubble = (message, status) => ({
  ...message,
  status,
  _id: getMessageKey(message),
  text: message.body,
  createdAt: new Date(message.sentAt),
  user: { _id: message.senderId },
});

export const getQueuedStatus = ({ refusal }) => (refusal ? 'refused' : 'pending');

/** Stored and queued messages as Gifted Chat takes them: newest first, and each only once. */
export function toBubbles(thread, queued, userId) {
  const stored = listMessages(thread);
  const storedKeys = new Set(stored.map(getMessageKey));
  const getStoredStatus = ({ senderId, number }) =>
    senderId === userId && (number <= thread.readByOther ? 'read' : 'sent');
  return [
    ...stored.map((message) => toBubble(message, getStoredStatus(message))),
    ...queued
      .filter((message) => !storedKeys.has(getMessageKey(message)))
      .map((message) => toBubble(message, getQueuedStatus(message))),
  ].reverse();
}
