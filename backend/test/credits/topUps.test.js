import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { getBalance, topUp } from '@askaround/test/helpers/credits.js';

const api = await startTestApi();
after(api.close);

test('each pack adds its credits, and the ledger pages newest first', async () => {
  const buyer = await api.signIn();
  assert.equal(await getBalance(buyer), 0);
  for (const { id } of (await buyer.get('/credits/packs')).items) {
    await topUp(buyer, { packId: id, credits: 9999 });
  }

  const first = await buyer.get('/credits', { limit: 2 });
  const second = await buyer.get('/credits', { limit: 2, cursor: first.nextCursor });
  const lines = [...first.items, ...second.items].map(({ kind, amount }) => `${kind} ${amount}`);
  assert.deepEqual(lines, ['topup 500', 'topup 150', 'topup 50']);
  assert.deepEqual([first.balance, second.nextCursor], [700, null]);
  assert.equal((await buyer.get('/me')).creditBalance, 700);
});

test('a receipt replayed in parallel counts once', async () => {
  const buyer = await api.signIn();
  const receipt = randomUUID();
  const lines = await Promise.all(Array.from({ length: 8 }, () => topUp(buyer, { receipt })));

  assert.equal(new Set(lines.map(({ id }) => id)).size, 1);
  assert.equal(await getBalance(buyer), 50);
});

test('of several accounts that race with one receipt, one is credited', async () => {
  const rivals = await Promise.all(Array.from({ length: 4 }, () => api.signIn()));
  const receipt = randomUUID();
  const outcomes = await Promise.allSettled(rivals.map((rival) => topUp(rival, { receipt })));

  const codes = outcomes.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(codes, Array(3).fill('already_credited'));
  assert.deepEqual((await Promise.all(rivals.map(getBalance))).sort(), [0, 0, 0, 50]);
});

test('a receipt stays used after its account is deleted', async () => {
  const buyer = await api.signIn();
  const receipt = randomUUID();
  await topUp(buyer, { receipt });
  await buyer.delete('/me');

  await assertApiError(topUp(await api.signIn(buyer.user.email), { receipt }), 'already_credited');
});

test('an unknown pack or store, or no receipt, is refused', async () => {
  const buyer = await api.signIn();
  assert.ok(
    (await assertApiError(topUp(buyer, { packId: 'free' }), 'invalid_input')).fields.packId,
  );
  assert.ok((await assertApiError(topUp(buyer, { receipt: ' ' }), 'invalid_input')).fields.receipt);
  await assertApiError(topUp(buyer, { store: 'constructor' }), 'unknown_store');
  assert.equal(await getBalance(buyer), 0);
});

test('without a billing plug-in, top-ups are unavailable', async (t) => {
  const bare = await startTestApi({ billing: undefined });
  t.after(bare.close);
  const buyer = await bare.signIn();

  assert.deepEqual((await buyer.get('/credits/packs')).stores, []);
  assert.equal((await assertApiError(topUp(buyer), 'top_ups_unavailable')).status, 503);
});
