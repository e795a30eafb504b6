import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, settle, type } from '../helpers/gestures';
import { ME, renderApp } from '../helpers/renderApp';

const renderSignedOut = (path, user = ME) =>
  renderApp(path, {
    storage: { session: { token: null, user: null, businessId: null } },
    replies: {
      'POST /auth/email-code': {},
      'POST /auth/verify': { token: 'new', user },
      'PATCH /me': ME,
    },
  });

async function signIn() {
  await type('Email', ME.email);
  await press('Email me a code');
  await type('Six-digit code', '123456');
  await press('Sign in');
}

/** Delivers `url` to the running app. */
async function receiveLink(url) {
  await screen.findByLabelText('Email');
  // In development builds, React Navigation logs the action that it defers as unhandled.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await settle(() => listener({ url }));
  consoleError.mockRestore();
}

const expireSession = (socket) =>
  settle(() => socket.receive('connect_error', { data: { code: 'signed_out' } }), 1000);

const findHeading = (name) => screen.findByRole('heading', { name });
const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true });

test('a link that starts the app opens after sign-in', async () => {
  await renderSignedOut('/account/settings');
  await signIn();
  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('a link opens after first-time profile set-up', async () => {
  await renderSignedOut('/account/settings', { ...ME, name: '' });
  await signIn();
  await type('Your name', ME.name);
  await press('Get started');
  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('a link received by the running app opens after sign-in, with its params', async () => {
  await renderSignedOut(null);
  await receiveLink('askaround://search?q=rice');
  await signIn();
  expect(await screen.findByDisplayValue('rice')).toBeOnTheScreen();
});

test('a link received by the running app has the tabs to go back to', async () => {
  await renderSignedOut(null);
  await receiveLink('askaround://account/settings');
  await signIn();
  await press('Back');
  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

test('a later link replaces the one that started the app', async () => {
  await renderSignedOut('/account/settings');
  await receiveLink('askaround://chats');
  await signIn();
  expect(await findSelectedTab('Chats')).toBeOnTheScreen();
});

test('the next sign-in does not reopen the linked screen', async () => {
  const { socket } = await renderSignedOut('/account/settings');
  await signIn();
  await findHeading('Settings');
  await expireSession(socket);
  await signIn();
  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});
