import { screen } from '@testing-library/react-native';
import {
  addNotificationResponseReceivedListener,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { AppState } from 'react-native';
import { press, settle } from '../helpers/gestures';
import { ME, page, renderApp } from '../helpers/renderApp';
import { demand, NOW } from './samples';

const MATCH = {
  id: 'n1',
  subject: 'request',
  subjectId: 'r1',
  role: 'owner',
  businessId: 'b1',
  title: 'A buyer asked you for an offer',
  body: 'Ember',
  createdAt: NOW.toISOString(),
  alert: true,
};
const UNREAD = { total: 3, buyer: 1, businesses: { b1: 2 }, subjectIds: ['o1', 'o2', 'o3'] };

beforeEach(() => {
  jest.setSystemTime(NOW);
  AppState.currentState = 'active';
});

const renderWithUnread = (path, options) =>
  renderApp(path, {
    ...options,
    replies: {
      'GET /businesses': page([{ id: 'b1', name: 'Ember' }]),
      'GET /notifications': page([MATCH]),
      'GET /notifications/unread': UNREAD,
      'POST /notifications/read': UNREAD,
      'GET /requests/r1': demand(),
    },
  });

async function receiveOnScreen(path, notification) {
  const app = await renderWithUnread(path);
  await screen.findAllByRole('heading');
  await settle(() => app.socket.receive('notification:new', notification));
  return app;
}

test('each role shows its count, and the Account tab their total', async () => {
  await renderWithUnread('/account');
  expect(await screen.findByRole('radio', { name: 'Ember' })).toHaveTextContent(/2 new/);
  expect(screen.getByRole('radio', { name: 'Buyer' })).toHaveTextContent(/1 new/);
  expect(screen.getByRole('tab', { name: 'Account, 3 new' })).toBeOnTheScreen();
});

test('the badge setting hides the counts', async () => {
  await renderWithUnread('/account', {
    me: { notifications: { ...ME.notifications, badge: false } },
  });
  await screen.findByText('Ember');
  expect(screen.queryByText(/\d new/)).toBeNull();
  expect(screen.getByRole('tab', { name: 'Account' })).toBeOnTheScreen();
});

test('in the foreground, a banner opens the subject', async () => {
  await receiveOnScreen('/account', MATCH);
  await press(MATCH.title);
  expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
});

test('in the background, a system notification opens the subject', async () => {
  AppState.currentState = 'background';
  await receiveOnScreen('/account', MATCH);
  const [request] = scheduleNotificationAsync.mock.lastCall;
  expect(request.content).toMatchObject({ title: MATCH.title, body: 'Ember' });

  const [handleTap] = addNotificationResponseReceivedListener.mock.lastCall;
  await settle(() => handleTap({ notification: { request } }));
  expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
});

test('no banner shows when alerts are off', async () => {
  await receiveOnScreen('/account', { ...MATCH, alert: false });
  expect(screen.queryByText(MATCH.title)).toBeNull();
});

test('a notification about the open screen is marked as read instead of shown', async () => {
  const { callsTo } = await receiveOnScreen('/demand/r1', MATCH);
  expect(callsTo('POST /notifications/read')).toMatchObject([{ body: { subjectId: 'r1' } }]);
  expect(screen.queryByText(MATCH.title)).toBeNull();
});

test('Mark all as read sends no filter', async () => {
  const { callsTo } = await renderWithUnread('/account/notifications');
  await press('Mark all as read');
  expect(callsTo('POST /notifications/read').map(({ body }) => body)).toEqual([{}]);
});
