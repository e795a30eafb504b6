import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { newEmail, assertApiError } from '@askaround/test/helpers/client.js';

const api = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
after(api.close);

const verify = (email, code) => api.stranger.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(email = newEmail(), headers) {
  await api.stranger.post('/auth/email-code', { email }, headers);
  const [mail] = api.mail.sentTo(email);
  return { email, mail, code: mail.text.match(/\d{6}/)[0] };
}

test('an email and a code are accepted as people paste them', async () => {
  const { email, code } = await askForCode();
  const { user } = await verify(
    ` ${email.toUpperCase()}\n`,
    `\u200b${code.slice(0, 3)}\u00a0${code.slice(3)} `,
  );
  assert.deepEqual([user.email, user.creditBalance], [email, 0]);
  assert.match(user.referralCode, /^[A-Z2-9]{8}$/);
  assert.equal((await api.signIn(email)).user.id, user.id);
});

test('a code signs in once, even when sent twice at the same moment', async () => {
  const { email, code } = await askForCode();
  const outcomes = await Promise.allSettled([verify(email, code), verify(email, code)]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('a code ends after five tries or ten minutes', async () => {
  const guessed = await askForCode();
  for (let tries = 0; tries < 5; tries++)
    await assertApiError(verify(guessed.email, otherThan(guessed.code)), 'wrong_code');
  await assertApiError(verify(guessed.email, guessed.code), 'code_expired');

  const late = await askForCode();
  await api.db.rows(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
  await assertApiError(verify(late.email, late.code), 'code_expired');
});

test('an address gets five codes an hour, and hears so in its own language', async () => {
  const french = { 'Accept-Language': 'fr-CA,fr;q=0.9,en;q=0.5' };
  const { email, mail } = await askForCode(newEmail(), french);
  assert.match(mail.subject, /code de connexion/);
  for (let codes = 1; codes < 5; codes++) await askForCode(email);
  assert.match(
    (await assertApiError(askForCode(email, french), 'too_many_codes')).message,
    /5 codes par heure/,
  );
});

test('a session lasts 30 days from its last use, and ends at sign-out', async () => {
  const idle = (client, days) =>
    api.db.rows(
      'UPDATE sessions SET used_at = used_at - make_interval(days => $2) WHERE user_id = $1',
      [client.user.id, days],
    );
  const phone = await api.signIn();
  for (const days of [29, 29]) {
    await idle(phone, days);
    assert.equal((await phone.get('/me')).id, phone.user.id);
  }

  const laptop = await api.signIn(phone.user.email);
  await laptop.post('/auth/sign-out');
  await assertApiError(laptop.get('/me'), 'signed_out');
  await phone.get('/me');

  await idle(phone, 30);
  await assertApiError(phone.get('/me'), 'signed_out');
});

test('a profile change touches only what was sent', async () => {
  const client = await api.signIn();
  await client.patch('/me', { name: ' Ada ', phone: '+234 (803) 555-0100', creditBalance: 99 });
  const me = await client.patch('/me', { notifications: { email: false }, isReviewer: true });
  assert.deepEqual(
    [me.name, me.phone, me.creditBalance, me.isReviewer, me.notifications],
    ['Ada', '+2348035550100', 0, false, { badge: true, phone: true, email: false }],
  );
  assert.equal((await client.patch('/me', { phone: '' })).phone, null);
  const { fields } = await assertApiError(
    client.patch('/me', { phone: 'call me' }),
    'invalid_input',
  );
  assert.match(fields.phone, /6 to 15 digits/);
});
