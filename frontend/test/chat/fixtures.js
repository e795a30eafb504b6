import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_ID } from 'react-native-gifted-chat';
import { press, settle, type } from '../helpers/gestures';
import { ME, page, renderApp } from '../helpers/renderApp';

export const CONVERSATION = {
  id: 'c1',
  side: 'buyer',
  buyer: { id: ME.id, name: ME.name },
  business: { id: 'b1', name: 'Ember Kitchen' },
};
export const HISTORY = 'GET /conversations/c1/messages';

export const createMessage = (number, body, more) => ({
  id: `m${number}`,
  conversationId: 'c1',
  clientId: `client${number}`,
  senderId: 'owner',
  sentAt: '2026-03-01T10:00:00Z',
  reactions: {},
  number,
  revision: number,
  body,
  ...more,
});
export const createHistory = (items, revision, more) =>
  page(items, { revision, readByOther: 0, ...more });
export const createStoredMessage = (number, { payload }) =>
  createMessage(number, '', { ...payload, senderId: ME.id });
export const getPayloads = (socket, event) => socket.emitted(event).map(({ payload }) => payload);
export const getSentBodies = (socket) =>
  getPayloads(socket, 'message:send').map(({ body }) => body);
export const getLastSend = (socket) => socket.emitted('message:send').at(-1);
export const queryTicks = (name) => screen.queryAllByRole('img', { name });

export async function openThread({ path = '/chat/c1', replies, ...options } = {}) {
  const app = await renderApp(path, {
    replies: { 'GET /conversations/c1': CONVERSATION, [HISTORY]: createHistory([], 0), ...replies },
    ...options,
  });
  const chat = await screen.findByTestId(TEST_ID.WRAPPER);
  await settle(() => fireEvent(chat, 'layout', { nativeEvent: { layout: { height: 700 } } }));
  return app;
}

export async function sendText(text) {
  await type('Message', text);
  await press('Send');
}
