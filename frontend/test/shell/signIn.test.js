import { screen } from '@testing-library/react-native';
import { press, type } from '../helpers/gestures';
import { ME, refuse, renderApp } from '../helpers/renderApp';

const SIGNED_OUT = { session: { token: null, user: null, businessId: null } };

test('a first sign-in asks for a name, and keeps it when the referral code is refused', async () => {
  const { callsTo } = await renderApp('/', {
    storage: SIGNED_OUT,
    replies: {
      'POST /auth/email-code': {},
      'POST /auth/verify': { token: 'new', user: { ...ME, name: '' } },
      'POST /me/referral': refuse(400, { message: 'Unknown', fields: { code: 'No such code.' } }),
      'PATCH /me': ME,
    },
  });
  await type('Email', ' Ada@Example.test');
  await press('Email me a code');
  await type('Six-digit code', '123 456');
  await press('Sign in');

  await type('Your name', 'Ada Obi');
  expect(callsTo('POST /auth/verify')[0].body).toEqual({ email: ME.email, code: '123456' });
  await type('Referral code', 'nope');
  await press('Get started');
  expect(await screen.findByText('No such code.')).toBeOnTheScreen();

  await type('Referral code', '');
  await press('Get started');
  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
  expect(callsTo('PATCH /me')[0]).toMatchObject({
    body: { name: 'Ada Obi' },
    headers: { Authorization: 'Bearer new' },
  });
});

test('a first sign-in continues when a lost referral code turns out to be entered', async () => {
  await renderApp('/', {
    me: { name: '' },
    replies: { 'GET /me': ME, 'PATCH /me': ME, 'POST /writes/settle': { committed: true } },
  });
  await type('Your name', 'Ada Obi');
  for (const code of ['OBI23456', 'OBI23457']) {
    await type('Referral code', code);
    await press('Get started');
  }
  expect(await screen.findByRole('tab', { name: 'Account' })).toBeOnTheScreen();
});

test('a 401 returns to Sign in', async () => {
  await renderApp('/account', { replies: { 'GET /me': refuse(401, { code: 'signed_out' }) } });
  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

test('Retry sends a write again under the same key, and a changed write gets a new one', async () => {
  const { callsTo } = await renderApp('/account/profile');
  await type('Name', 'Ada O.');
  await press('Save');
  await press('Retry');
  await type('Name', 'Ada');
  await press('Save');

  const [first, retried, changed] = callsTo('PATCH /me').map(
    (call) => call.headers['Idempotency-Key'],
  );
  expect(retried).toBe(first);
  expect(changed).toEqual(expect.not.stringContaining(first));
});
