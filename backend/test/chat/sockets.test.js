import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { emitWithAck, startThread } from '@askaround/test/helpers/chat.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';

// A message waits here on its way in, for as long as a test wants.
let gate;
const api = await startTestApi({
  rateLimits: { assertWithinLimit() {}, consumeQuota: async () => gate },
});
after(api.close);

test('a handshake needs a live session', async () => {
  for (const token of [undefined, 'wrong', { not: 'text' }]) {
    await assert.rejects(
      api.stranger.connect({ auth: { token } }),
      (error) => error.data.code === 'signed_out',
    );
  }
});

test('every event is answered, in the device’s language', async () => {
  const { connect, token } = await api.signIn();
  const socket = await connect({ auth: { token, language: 'fr' } });
  assert.match(
    (await assertApiError(emitWithAck(socket, 'no:such', {}), 'not_found')).message,
    /n’existe pas/,
  );
  for (const event of ['message:send', 'message:read', 'message:react']) {
    socket.emit(event);
    for (const payload of [null, 7, 'text', [], { messageId: 1 }, Buffer.alloc(4)]) {
      await assertApiError(emitWithAck(socket, event, payload), 'invalid_input');
    }
  }
});

test('a session that expires is refused and its socket closed', async () => {
  const { buyer } = await startThread(await api.signIn(), await api.signIn());
  await api.db.rows(`UPDATE sessions SET used_at = now() - interval '31 days' WHERE user_id = $1`, [
    buyer.user.id,
  ]);
  await assertApiError(buyer.say('Hello'), 'signed_out');
  await waitUntil(() => assert.ok(buyer.socket.disconnected));
});

test('a full queue refuses at once, and works again when it has drained', async () => {
  const { buyer } = await startThread(await api.signIn(), await api.signIn());
  let open;
  gate = new Promise((resolve) => (open = resolve));
  const first = buyer.say('First');
  const waiting = Array.from({ length: 999 }, () =>
    assertApiError(buyer.react({ id: randomUUID() }, null), 'not_found'),
  );

  assert.match((await assertApiError(buyer.say('Too many'), 'too_many_events')).message, /1,000/);
  open();
  await Promise.all([first, ...waiting]);
  assert.equal((await buyer.say('Second')).number, 2);
});
