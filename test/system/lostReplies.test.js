import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '../helpers/api.js';
import { ACTIONS, CALLS, makeCall } from '../helpers/callTable.js';
import { waitForLockWaiters } from '../helpers/locks.js';
import { openMarket } from '../helpers/market.js';

const api = await startTestApi();
after(api.close);

const settleWrite = (client, idempotencyKey) => client.post('/writes/settle', { idempotencyKey });
const renameUser = (client, key) =>
  client.patch('/me', { name: 'Ada' }, { 'Idempotency-Key': key });

test('settling waits for the outcome of a write that is in progress', async () => {
  const client = await api.signIn();
  const calls = [];
  await api.db.transaction(async (db) => {
    await db.rows('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [client.user.id]);
    calls.push(renameUser(client, 'slow'));
    await waitForLockWaiters(api.db, 1);
    calls.push(settleWrite(client, 'slow'));
    await waitForLockWaiters(api.db, 2);
  });
  const [reply, outcome] = await Promise.all(calls);
  assert.deepEqual(outcome, { committed: true, reply });
});

test('a user cannot read the outcome of another user’s key', async () => {
  await renameUser(await api.signIn(), 'shared');
  assert.deepEqual(await settleWrite(await api.signIn(), 'shared'), {
    committed: false,
    reply: null,
  });
});

test('a retried upload is stored once', async () => {
  const client = await api.signIn();
  const upload = () => client.upload('document', '%PDF-1.4', { 'Idempotency-Key': 'lost' });
  assert.deepEqual(await upload(), await upload());
});

const storesResponse = ({ method, isPublic, skipIdempotency, transaction = true }) =>
  method && method !== 'get' && !isPublic && !skipIdempotency && transaction;

for (const [name, { actor, sample }] of Object.entries(CALLS)) {
  // The table has no multipart sample.
  if (!storesResponse(ACTIONS[name]) || name === 'POST /media') continue;

  test(name, async (t) => {
    const market = await openMarket(api);
    const [client, input] = [market[actor], sample(market)];
    const send = (key) => makeCall(client, name, input, { 'Idempotency-Key': key });

    await t.test('is refused when it arrives after being settled', async () => {
      assert.equal((await settleWrite(client, 'late')).committed, false);
      assert.match((await send('late')).text, /key_reused/);
    });

    const lostResponse = await send('lost');

    await t.test('gives a retry the same response', async () => {
      assert.deepEqual(await send('lost'), lostResponse);
    });

    await t.test('settles as committed only if it succeeded', async () => {
      assert.equal((await settleWrite(client, 'lost')).committed, lostResponse.status === 200);
    });
  });
}
