import { screen } from '@testing-library/react-native';
import { press, settle } from '../helpers/gestures';
import { createMemorySocket } from '../helpers/memorySocket';
import { ME, page, renderApp } from '../helpers/renderApp';
import { readStoredSlice } from '../helpers/storage';
import {
  CONVERSATION,
  createMessage,
  getLastSend,
  HISTORY,
  openThread,
  queryTicks,
  sendText,
} from './fixtures';

const UNREACHABLE = { 'GET /conversations/c1': null, [HISTORY]: null };

async function closeApp(sliceName) {
  const storage = { [sliceName]: await readStoredSlice(sliceName) };
  await screen.unmountAsync();
  return storage;
}

async function openList(lastMessage) {
  const row = { ...CONVERSATION, lastMessage, lastMessageAt: lastMessage.sentAt };
  const app = await renderApp('/chats', { replies: { 'GET /conversations': page([row]) } });
  await screen.findByText('Ember Kitchen');
  return app;
}

test.each([
  ['a buyer', null, { side: 'buyer' }],
  ['a business', 'b1', { businessId: 'b1' }],
])('%s requests only its own chats and unread count', async (_role, businessId, expected) => {
  const replies = { 'GET /conversations': page([]) };
  const { callsTo } = await renderApp('/chats', { businessId, replies });
  await screen.findByText('No chats yet');
  expect(callsTo('GET /conversations')[0].params).toEqual(expected);
  expect(callsTo('GET /conversations/unread')[0].params).toEqual(expected);
});

test('opening a thread does not reload the list', async () => {
  const { callsTo } = await openList(createMessage(1, 'Hello'));
  await settle();
  const callCount = callsTo('GET /conversations').length;
  await press(/Ember Kitchen/);
  await settle();
  expect(callsTo(HISTORY)).toHaveLength(1);
  expect(callsTo('GET /conversations')).toHaveLength(callCount);
});

test('a row’s time becomes “Yesterday” at midnight', async () => {
  const sentAt = new Date(2027, 2, 1, 23, 59);
  jest.setSystemTime(sentAt);
  await openList(createMessage(1, 'Hello', { sentAt: sentAt.toISOString() }));
  expect(screen.getByText('23:59')).toBeVisible();
  await settle(undefined, 60_000);
  expect(screen.getByText('Yesterday')).toBeVisible();
});

test('a message queued as a buyer is not listed under a business', async () => {
  await openThread({ socket: createMemorySocket({ isCut: true }) });
  await sendText('Queued');
  const storage = await closeApp('outbox');
  await renderApp('/chats', {
    storage,
    businessId: 'b2',
    replies: { 'GET /conversations': page([]) },
  });
  expect(await screen.findByText('No chats yet')).toBeVisible();
});

test('a chat opened from a product names it in the first message', async () => {
  const product = { id: 'p1', title: 'Jollof tray' };
  const { socket } = await openThread({
    path: '/chat?businessId=b1&productId=p1',
    replies: { 'POST /conversations': { ...CONVERSATION, product } },
  });
  await sendText('Is it spicy?');
  expect(getLastSend(socket).payload.productId).toBe('p1');
  expect(screen.getAllByText('About Jollof tray')).toHaveLength(1);
});

test('messages that arrive while a thread is closed are in it after an offline restart', async () => {
  const messages = [createMessage(1, 'Theirs'), createMessage(2, 'Mine', { senderId: ME.id })];
  const { socket } = await openList(messages[1]);
  for (const message of messages) await settle(() => socket.receive('message:new', message));

  await openThread({ storage: await closeApp('chatCache'), replies: UNREACHABLE });
  expect(screen.getByText('Theirs')).toBeVisible();
  expect(screen.getByText('Mine')).toBeVisible();
  expect(screen.queryByText(/^Other messages will load/)).toBeNull();
});

test('offline, a thread that was never loaded shows its row’s message and says that more exist', async () => {
  await openList(createMessage(7, 'Latest', { senderId: ME.id, read: true }));

  await openThread({ storage: await closeApp('chatCache'), replies: UNREACHABLE });
  expect(screen.getByText('Latest')).toBeVisible();
  expect(queryTicks('Read')).toHaveLength(1);
  expect(screen.getByText(/^Other messages will load/)).toBeVisible();
});
