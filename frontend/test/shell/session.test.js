import { screen } from '@testing-library/react-native';
import { press, settle, type } from '../helpers/gestures';
import { ME, refuse, renderApp } from '../helpers/renderApp';

const SIGNED_OUT = { session: { token: null, user: null, businessId: null } };
const SUSPENDED = { ...ME, suspendedAt: '2027-03-01T10:00:00Z', suspensionReason: 'Fake listings' };

const neverRespond = () => new Promise(() => {});
const findSignInButton = () => screen.findByRole('button', { name: 'Email me a code' });

async function requestCode() {
  await type('Email', ME.email);
  await press('Email me a code');
}

describe('the code step', () => {
  const renderSignIn = (reply = {}) =>
    renderApp('/', { storage: SIGNED_OUT, replies: { 'POST /auth/email-code': reply } });

  test('survives a restart', async () => {
    const { restart } = await renderSignIn();
    await requestCode();
    await restart();
    expect(await screen.findByText(/We sent a code to ada@example.test/)).toBeOnTheScreen();
  });

  test('closes once its codes have expired', async () => {
    const { restart } = await renderSignIn();
    await requestCode();
    jest.setSystemTime(Date.now() + 3600_000);
    await restart();
    expect(await screen.findByDisplayValue(ME.email)).toBeOnTheScreen();
  });

  test('can be opened when the address has had all its codes', async () => {
    await renderSignIn(refuse(429, { code: 'too_many_codes', message: 'Use the last one.' }));
    await requestCode();
    await press('I already have a code');
    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });
});

describe('signing out on a stalled connection', () => {
  async function signOut() {
    const app = await renderApp('/account', { replies: { 'POST /auth/sign-out': neverRespond } });
    await press('Sign out');
    return app;
  }

  test('is immediate, and holds after a restart', async () => {
    const { restart } = await signOut();
    await restart();
    expect(await findSignInButton()).toBeOnTheScreen();
  });

  test('reaches the server once after a restart', async () => {
    const { restart, script, callsTo } = await signOut();
    script['POST /auth/sign-out'] = {};
    await restart();
    await settle();
    await restart();
    const tokens = callsTo('POST /auth/sign-out').map(({ headers }) => headers.Authorization);
    expect(tokens).toEqual(['Bearer token', 'Bearer token']);
  });
});

test.each([
  ['fr', 'Se déconnecter', 'en', 'Home'],
  ['en', 'Sign out', 'fr', 'Accueil'],
])(
  'after an account in %s signs out, the next keeps its own language',
  async (first, signOutLabel, second, homeLabel) => {
    const nextUser = { ...ME, id: 'next', language: second };
    const { script, callsTo } = await renderApp('/account', {
      me: { language: first },
      replies: {
        'POST /auth/email-code': {},
        'POST /auth/verify': { token: 'next', user: nextUser },
      },
    });
    await press(signOutLabel);
    script['GET /me'] = nextUser;
    await requestCode();
    await type('Six-digit code', '123456');
    await press('Sign in');
    expect(await screen.findByRole('tab', { name: homeLabel })).toBeOnTheScreen();
    expect(callsTo('PATCH /me')).toEqual([]);
  },
);

test('an expired session says so', async () => {
  await renderApp('/account', { replies: { 'GET /me': refuse(401, { code: 'signed_out' }) } });
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

describe('a suspended account', () => {
  test('sees the reason as soon as a call is refused', async () => {
    const { script } = await renderApp('/account/profile');
    await type('Name', 'Ada');
    script['GET /me'] = SUSPENDED;
    script['PATCH /me'] = refuse(403, { code: 'account_suspended' });
    await press('Save');
    expect(await screen.findByText('Reason: Fake listings')).toBeOnTheScreen();
  });

  test('can sign out', async () => {
    await renderApp('/', { me: SUSPENDED });
    await press('Sign out');
    expect(await findSignInButton()).toBeOnTheScreen();
  });

  test('returns to the app when it is restored', async () => {
    const { script, socket } = await renderApp('/', { me: SUSPENDED });
    await screen.findByText('Reason: Fake listings');
    script['GET /me'] = ME;
    await settle(() => socket.receive('stale', { tags: ['Me'] }));
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
