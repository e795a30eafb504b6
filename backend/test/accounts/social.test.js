import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { createClient, newEmail, assertApiError } from '@askaround/test/helpers/client.js';
import { startIdentityProvider } from '@askaround/test/helpers/identityProvider.js';
import { generateKeyPair } from 'jose';

const google = await startIdentityProvider();
const api = await startTestApi(google.apiOptions);
after(() => Promise.all([api.close(), google.close()]));

const present = (idToken, { stranger } = api) =>
  stranger.post('/auth/social', { provider: 'google', idToken });

async function tokenFor(claims, key) {
  const { nonce } = await api.stranger.post('/auth/nonce');
  return google.issue(
    { nonce, sub: randomUUID(), email: `${randomUUID()}@gmail.com`, ...claims },
    key,
  );
}

const signInAs = async (claims, key) => present(await tokenFor(claims, key));

test('an identity keeps its account when its email changes', async () => {
  const first = await signInAs({
    sub: 'steady',
    iss: 'accounts.google.com',
    email_verified: 'true',
  });
  const second = await signInAs({ sub: 'steady' });
  assert.equal(second.user.id, first.user.id);
  assert.equal(second.user.authId, 'google:steady');
});

test('a token is refused unless everything about it is right', async () => {
  const faults = [
    { iss: 'https://elsewhere.test' },
    { aud: 'another-app' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'made up' },
    { nonce: undefined },
    { email_verified: false },
  ];
  for (const fault of faults) await assertApiError(signInAs(fault), 'bad_id_token');
  await assertApiError(signInAs({}, (await generateKeyPair('RS256')).privateKey), 'bad_id_token');
  await assertApiError(present('not.a.token'), 'bad_id_token');
});

test('a token signs in once', async () => {
  const idToken = await tokenFor();
  await present(idToken);
  await assertApiError(present(idToken), 'bad_id_token');
});

test('an identity joins an existing account only when Google runs its mailbox', async () => {
  const gmail = await api.signIn('ada@gmail.com');
  assert.equal((await signInAs({ email: 'Ada@Gmail.com' })).user.id, gmail.user.id);

  const { user } = await api.signIn();
  await assertApiError(signInAs({ email: user.email }), 'use_email_code');
  assert.equal((await signInAs({ email: user.email, hd: 'example.test' })).user.id, user.id);
});

test('whoever claimed an email without proof is shut out once its owner signs in', async () => {
  const claim = { sub: 'former holder', email: newEmail() };
  const { token } = await signInAs(claim);
  await api.signIn(claim.email);
  await assertApiError(createClient(api.url, token).get('/me'), 'signed_out');
  await assertApiError(signInAs(claim), 'use_email_code');
});

test('it is unavailable with no client ids, or while the keys cannot be fetched', async (t) => {
  const away = await startIdentityProvider();
  away.close();
  for (const options of [{}, away.apiOptions]) {
    const other = await startTestApi(options);
    t.after(other.close);
    assert.equal(
      (await assertApiError(present(await tokenFor(), other), 'social_unavailable')).status,
      503,
    );
  }
});
