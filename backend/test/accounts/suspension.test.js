import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { ACTIONS, CALLS, makeCall } from '@askaround/test/helpers/callTable.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { openMarket } from '@askaround/test/helpers/market.js';
import { setSuspension } from '../../src/accounts/users.js';

const REASON = 'Listing goods that do not exist';

const api = await startTestApi();
after(api.close);

async function signInSuspended() {
  const client = await api.signIn();
  await setSuspension(api, client.user.id, REASON);
  return client;
}

test('a suspended account can only read why, sign out and delete itself', async () => {
  const allowed = [
    'GET /me',
    'GET /me/moderation',
    'DELETE /me',
    'POST /auth/sign-out',
    'POST /writes/settle',
  ];
  const market = await openMarket(api);
  await setSuspension(api, market.owner.user.id, REASON);

  const names = Object.keys(ACTIONS).filter(
    (name) => !ACTIONS[name].isPublic && !allowed.includes(name),
  );
  for (const name of names) {
    // A socket event is validated before it is authenticated.
    const input = ACTIONS[name].method ? { id: randomUUID() } : CALLS[name].sample(market);
    const { text } = await makeCall(market.owner, name, input);
    assert.match(text, /account_suspended/, name);
  }
});

test('a suspended account cannot read private files', async () => {
  const client = await api.signIn();
  const { url } = await client.upload('document', '%PDF-1.4');
  await setSuspension(api, client.user.id, REASON);
  await assertApiError(client.get(url), 'account_suspended');
});

test('the refusal gives the reason', async () => {
  const client = await signInSuspended();
  const { message } = await assertApiError(client.get('/credits'), 'account_suspended');
  assert.ok(message.endsWith(REASON));
});

test('a new sign-in shows the reason', async () => {
  const { user } = await api.signIn((await signInSuspended()).user.email);
  assert.equal(user.suspensionReason, REASON);
});

test('a suspended account can sign out', async () => {
  const client = await signInSuspended();
  await client.post('/auth/sign-out');
  await assertApiError(client.get('/me'), 'signed_out');
});

test('a suspended account can be deleted, even with open orders', async () => {
  const { owner } = await openMarket(api);
  await setSuspension(api, owner.user.id, REASON);
  await owner.delete('/me');
  await assertApiError(owner.get('/me'), 'signed_out');
});

test('a connected app is told when its account is restored', async (t) => {
  const client = await signInSuspended();
  const socket = await client.connect();
  t.after(() => socket.close());
  const [[{ tags }]] = await Promise.all([
    once(socket, 'stale'),
    setSuspension(api, client.user.id, null),
  ]);
  assert.deepEqual(tags, ['Me']);
  assert.equal((await client.get('/credits')).balance, 0);
});
