import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, settle, type } from '../helpers/gestures';
import { ME, refuse, renderApp } from '../helpers/renderApp';

const getSignInReplies = (user) => ({
  'POST /auth/email-code': {},
  'POST /auth/verify': { token: 'new', user },
  'PATCH /me': ME,
});

const renderSignedOut = (path, user = ME) =>
  renderApp(path, {
    storage: { session: { token: null, user: null, businessId: null } },
    replies: getSignInReplies(user),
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

test('after signing out, the next sign-in does not reopen the link', async () => {
  await renderSignedOut('/account');
  await signIn();
  await press('Sign out');
  await signIn();
  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

describe('a link that starts the app with an expired session', () => {
  async function renderExpired(user = ME) {
    const { script } = await renderApp('/account/settings', {
      replies: { ...getSignInReplies(user), 'GET /me': refuse(401, { code: 'signed_out' }) },
    });
    await screen.findByRole('button', { name: 'Email me a code' });
    script['GET /me'] = user;
  }

  test('opens after the same user signs in', async () => {
    await renderExpired();
    await signIn();
    expect(await findHeading('Settings')).toBeOnTheScreen();
  });

  test('does not open for another user', async () => {
    await renderExpired({ ...ME, id: 'other' });
    await signIn();
    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  test('is replaced by a later link', async () => {
    await renderExpired();
    await receiveLink('askaround://chats');
    await signIn();
    expect(await findSelectedTab('Chats')).toBeOnTheScreen();
  });
});
