import { screen } from '@testing-library/react-native';
import { CONNECT_TIMEOUT_MS } from '../../src/navigation/AfterStartup';
import { settle } from '../helpers/gestures';
import { createMemorySocket } from '../helpers/memorySocket';
import { ME, page, renderApp } from '../helpers/renderApp';

const REPLIES = { 'GET /search': page([]), 'GET /conversations/unread': { unreadCount: 2 } };

const findChatsBadge = (waitOptions) =>
  screen.findByRole('tab', { name: 'Chats, 2 new' }, waitOptions);

/** Opens Home with a socket that stays in its handshake until `finishHandshake` is called. */
async function openHome(replies) {
  const socket = createMemorySocket();
  const { connect } = socket;
  socket.connect = () => socket;
  const app = await renderApp('/', { socket, replies: { ...REPLIES, ...replies } });
  await screen.findByText('Sellers near you');
  await settle();
  return { ...app, finishHandshake: () => settle(connect) };
}

test.each([
  'GET /me',
  'GET /me/memberships',
  'GET /notifications/unread',
  'GET /conversations/unread',
])('a start sends %s once', async (endpoint) => {
  const { callsTo, finishHandshake } = await openHome();
  await finishHandshake();
  await settle(undefined, CONNECT_TIMEOUT_MS);
  expect(callsTo(endpoint)).toHaveLength(1);
});

describe('tab badges', () => {
  test('load without the timeout when the socket is refused', async () => {
    const { socket } = await openHome();
    await settle(() => socket.receive('connect_error'));
    expect(await findChatsBadge({ timeout: CONNECT_TIMEOUT_MS / 2 })).toBeOnTheScreen();
  });

  test('load when the socket’s handshake hangs', async () => {
    await openHome();
    expect(await findChatsBadge()).toBeOnTheScreen();
  });

  test('wait for a pending search', async () => {
    let resolveSearch;
    const searchReply = new Promise((resolve) => (resolveSearch = resolve));
    const { callsTo, finishHandshake } = await openHome({ 'GET /search': () => searchReply });
    await finishHandshake();
    await settle(undefined, CONNECT_TIMEOUT_MS);
    expect(callsTo('GET /conversations/unread')).toEqual([]);

    resolveSearch(page([]));
    expect(await findChatsBadge()).toBeOnTheScreen();
  });
});

test('an unchanged profile does not re-render the screens that show it', async () => {
  const { socket, finishHandshake } = await openHome({ 'GET /me': () => ({ ...ME }) });
  await finishHandshake();
  await findChatsBadge();
  const { props: propsBeforeReload } = screen.getByText('40 credits');
  await settle(() => socket.receive('stale', { tags: ['Me'] }));
  expect(screen.getByText('40 credits').props).toBe(propsBeforeReload);
});
