import { LIMITS } from '@askaround/common/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { AppState } from 'react-native';
import { outboxSlice } from '../../src/store/outboxSlice';
import { signedOut } from '../../src/store/sessionSlice';
import { toBubbles, toThread, trimToLatestPage } from '../../src/utils/chatThread';
import { press, settle, type } from '../helpers/gestures';
import { createMemorySocket } from '../helpers/memorySocket';
import { ME, page, refuse, renderApp } from '../helpers/renderApp';
import { readStoredSlice } from '../helpers/storage';
import {
  CONVERSATION,
  createHistory,
  createMessage,
  createStoredMessage,
  getLastSend,
  getPayloads,
  getSentBodies,
  HISTORY,
  openThread,
  queryTicks,
  sendText,
} from './fixtures';

function setAppState(state) {
  AppState.currentState = state;
  for (const [name, listener] of AppState.addEventListener.mock.calls) {
    if (name === 'change') listener(state);
  }
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  setAppState('active');
});

test('acceptance 9: messages wait offline, go in order, and are ticked once read', async () => {
  const { socket } = await openThread();
  await settle(socket.cut);
  await sendText('First');
  await sendText('Second');
  expect(queryTicks('Pending')).toHaveLength(2);

  await settle(socket.restoreConnection);
  expect(getSentBodies(socket)).toEqual(['First']);
  for (const number of [1, 2]) {
    await settle(() =>
      getLastSend(socket).acknowledge({
        message: createStoredMessage(number, getLastSend(socket)),
      }),
    );
  }
  expect(getSentBodies(socket)).toEqual(['First', 'Second']);
  expect(queryTicks('Sent')).toHaveLength(2);

  const receipt = { conversationId: 'c1', number: 1, readerId: 'owner' };
  await settle(() => socket.receive('message:read', receipt));
  await settle(() => socket.receive('message:read', { ...receipt, number: 2, readerId: ME.id }));
  expect([queryTicks('Read').length, queryTicks('Sent').length]).toEqual([1, 1]);
});

test('a message resent after its acknowledgement was lost is one bubble', async () => {
  const { socket } = await openThread();
  await sendText('Once');
  const copy = createStoredMessage(1, getLastSend(socket));
  await settle(() => socket.receive('message:new', copy), 20_000);
  expect(screen.getAllByText('Once')).toHaveLength(1);

  const [first, again] = getPayloads(socket, 'message:send');
  expect(again).toEqual(first);
  await settle(() => getLastSend(socket).acknowledge({ message: copy }), 60_000);
  expect(screen.getAllByText('Once')).toHaveLength(1);
  expect(getSentBodies(socket)).toHaveLength(2);
});

test('a refused message says why, keeps its text and holds nothing up', async () => {
  const { socket } = await openThread();
  await sendText('Refused');
  await sendText('Next');
  await settle(() =>
    getLastSend(socket).acknowledge({ error: { status: 403, message: 'No way.' } }),
  );
  expect(screen.getByText('No way.')).toBeVisible();
  expect(screen.getByText('Refused')).toBeVisible();

  await press('Send again');
  await settle(() =>
    getLastSend(socket).acknowledge({ message: createStoredMessage(1, getLastSend(socket)) }),
  );
  expect(getSentBodies(socket)).toEqual(['Refused', 'Next', 'Refused']);
  expect(screen.queryByText('No way.')).toBeNull();
});

test('over the rate limit, the queue waits as long as it is told', async () => {
  const { socket } = await openThread();
  await sendText('Eager');
  const error = { status: 429, retryAfter: 30 };
  await settle(() => getLastSend(socket).acknowledge({ error }), 29_000);
  expect(getSentBodies(socket)).toEqual(['Eager']);
  await settle(undefined, 2000);
  expect(getSentBodies(socket)).toEqual(['Eager', 'Eager']);
});

test('an overlong message names the limit and stays in the box', async () => {
  await openThread();
  await type('Message', 'a'.repeat(2001));
  expect(screen.getByText(/2,000 characters/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('a message that was waiting when the session expired', () => {
  let storage;
  beforeEach(async () => {
    const { socket } = await openThread();
    await sendText('Private');
    await settle(() => getLastSend(socket).acknowledge({ error: { status: 401 } }));
    await settle(() => socket.receive('connect_error', { data: { code: 'signed_out' } }));
    await screen.findByRole('button', { name: 'Email me a code' });
    storage = { outbox: JSON.parse(await AsyncStorage.getItem('outbox')) };
    await screen.unmountAsync();
  });

  test('is neither shown nor sent for another account', async () => {
    const replies = { 'GET /conversations': page([]) };
    const { socket } = await renderApp('/chats', { storage, replies, me: { id: 'other' } });
    expect(await screen.findByText('No chats yet')).toBeVisible();
    expect(getSentBodies(socket)).toEqual([]);
  });

  test('is listed offline and then sent for the same account', async () => {
    const socket = createMemorySocket({ isCut: true });
    await renderApp('/chats', { storage, socket });
    expect(await screen.findByText('You: Private')).toBeVisible();
    await settle(socket.restoreConnection);
    expect(getSentBodies(socket)).toEqual(['Private']);
  });

  test('is erased when its own account is deleted', () => {
    const afterDeleting = (userId) =>
      outboxSlice.reducer(storage.outbox, signedOut({ forGood: true, userId }));
    expect(afterDeleting('other')[ME.id].queue).toHaveLength(1);
    expect(afterDeleting(ME.id)).toEqual({});
  });

  test('can still be read when its thread is gone', async () => {
    const gone = refuse(404, { code: 'not_found', message: 'Gone.' });
    await openThread({ storage, replies: { 'GET /conversations/c1': gone, [HISTORY]: gone } });
    expect(screen.getByText('Private')).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('a thread that was opened before a restart', () => {
  const UNREACHABLE = { 'GET /conversations/c1': null, [HISTORY]: null };
  const readChatCache = () => readStoredSlice('chatCache');
  let storage;

  beforeEach(async () => {
    const lastMessage = createMessage(2, 'Received live');
    const listed = { ...CONVERSATION, lastMessage, lastMessageAt: lastMessage.sentAt };
    const { socket } = await openThread({
      replies: {
        [HISTORY]: createHistory([createMessage(1, 'Fetched')], 1),
        'GET /conversations': page([listed]),
      },
    });
    await settle(() => socket.receive('message:new', lastMessage));
    storage = { chatCache: await readChatCache() };
    await screen.unmountAsync();
  });

  test('is listed while the API is unreachable', async () => {
    await renderApp('/chats', { storage });
    expect(await screen.findByText('Ember Kitchen')).toBeOnTheScreen();
  });

  test('shows its messages while the API is unreachable', async () => {
    await openThread({ storage, replies: UNREACHABLE });
    expect(screen.getByText('Fetched')).toBeOnTheScreen();
    expect(screen.getByText('Received live')).toBeOnTheScreen();
  });

  test('shows the server’s messages after a reconnect', async () => {
    const socket = createMemorySocket({ isCut: true });
    const { script } = await openThread({ storage, socket, replies: UNREACHABLE });
    script[HISTORY] = createHistory([createMessage(3, 'Missed')], 3);
    await settle(socket.restoreConnection);
    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('is removed from the device when the server has deleted it', async () => {
    const notFound = refuse(404, { code: 'not_found', message: 'Gone.' });
    await renderApp('/chat/c1', { storage, replies: { [HISTORY]: notFound } });
    await screen.findByText('Gone.');
    await settle();
    expect((await readChatCache()).map(({ key }) => key)).toEqual(['list']);
  });

  test('is removed from the device at sign-out', async () => {
    const { socket } = await openThread({ storage });
    await settle(() => socket.receive('connect_error', { data: { code: 'signed_out' } }), 1000);
    expect(await readChatCache()).toEqual([]);
  });
});

test('the saved copy of a long thread holds only its latest page', () => {
  const items = range(1, 121).map((number) => createMessage(number, 'Hello'));
  const thread = { ...toThread(createHistory(items, 120)), from: 1 };
  const numbers = toBubbles(trimToLatestPage(thread), [], ME.id).map(({ number }) => number);
  expect(numbers).toEqual(range(120, 120 - LIMITS.pageRows));
});

test('a reconnect fetches the messages, reactions and reads that were missed', async () => {
  const mine = createMessage(1, 'Price?', { senderId: ME.id });
  const { socket, script, callsTo } = await openThread({
    replies: { [HISTORY]: createHistory([mine], 1) },
  });
  await settle(socket.cut);
  const reacted = { ...mine, revision: 3, reactions: { owner: '👍' } };
  script[HISTORY] = createHistory([createMessage(2, 'Ten'), reacted], 3, { readByOther: 1 });
  const earlierCalls = callsTo(HISTORY).length;
  await settle(socket.restoreConnection);

  expect(callsTo(HISTORY)[earlierCalls].params.since).toBe(1);
  expect(screen.getByText('Ten')).toBeVisible();
  expect(screen.getByLabelText('Ember Kitchen reacted with 👍')).toBeVisible();
  expect(queryTicks('Read')).toHaveLength(1);
});

test('a skipped event is fetched, and takes its own place in the order', async () => {
  const { socket, script } = await openThread();
  script[HISTORY] = createHistory([createMessage(1, 'Line 1'), createMessage(2, 'Line 2')], 2);
  await settle(() => socket.receive('message:new', createMessage(2, 'Line 2')));
  const fromTheBottom = screen.getAllByText(/^Line/).map(({ props }) => props.children);
  expect(fromTheBottom).toEqual(['Line 2', 'Line 1']);
});

test('messages are read only while the thread is focused and the app is in front', async () => {
  const { socket } = await openThread({
    replies: { [HISTORY]: createHistory([createMessage(1, 'A')], 1) },
  });
  const readIds = () => getPayloads(socket, 'message:read').map(({ messageId }) => messageId);

  await settle(() => setAppState('background'));
  await settle(() => socket.receive('message:new', createMessage(2, 'B')));
  expect(readIds()).toEqual(['m1']);
  await settle(() => setAppState('active'));
  expect(readIds()).toEqual(['m1', 'm2']);

  await press('Chat options');
  await press('View business');
  await settle(() => socket.receive('message:new', createMessage(3, 'C')));
  expect(readIds()).toEqual(['m1', 'm2']);
});
