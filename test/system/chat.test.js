import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { joinThread, readAll, startThread } from '../helpers/chat.js';
import { createClient, signIn } from '../helpers/client.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { spawnApi } from '../helpers/processes.js';
import { createSandbox } from '../helpers/sandbox.js';

const EACH = 500;

const sandbox = await createSandbox();
const [doomed, survivor] = await Promise.all([spawnApi(sandbox.env), spawnApi(sandbox.env)]);
after(() => Promise.all([doomed.stop(), survivor.stop()]).then(sandbox.remove));

/** Follows the protocol as a phone does: resend until answered, and catch up on each connection. */
function createPhone({ token }, conversationId, servers) {
  const connections = [];
  const fetched = [];
  let tries = 0;
  const heard = () => connections.flatMap((connection) => connection.heard('message:new'));

  function shown() {
    const byId = new Map([...fetched, ...heard()].map((message) => [message.id, message]));
    return [...byId.values()].sort((one, other) => one.number - other.number);
  }

  async function connect() {
    if (connections.at(-1)?.socket.connected) return connections.at(-1);
    const { url } = servers[tries++ % servers.length];
    const connection = await joinThread(createClient(url, token), conversationId);
    connections.push(connection);
    const since = shown().filter(({ revision }, index) => revision === index + 1).length;
    fetched.push(...(await readAll(connection.history, { since, limit: 50 })));
    return connection;
  }

  async function send(body, whileInFlight) {
    const connection = await waitUntil(connect);
    const answer = connection.say(body, { clientId: body });
    whileInFlight?.(connection.socket);
    await answer.catch((error) => {
      if (connection.socket.connected) throw error;
      return send(body);
    });
  }
  return { connections, send, heard, shown, connect: () => waitUntil(connect) };
}

test('1,000 messages survive dropped connections and a killed process', async () => {
  const { id, buyer, owner } = await startThread(
    await signIn(doomed.url),
    await signIn(survivor.url),
  );
  const phones = {
    buyer: createPhone(buyer, id, [doomed, survivor]),
    owner: createPhone(owner, id, [survivor, doomed]),
  };
  const scriptOf = (side) => Array.from({ length: EACH }, (_, index) => `${side} ${index}`);

  let killed;
  function disturb(index, socket) {
    if (index % 23 === 22) setImmediate(() => socket.io.engine.close());
    else if (index > 300 && socket.io.uri === doomed.url) killed ??= doomed.stop('SIGKILL');
  }
  await Promise.all(
    Object.entries(phones).map(async ([side, phone]) => {
      for (const [index, body] of scriptOf(side).entries()) {
        await phone.send(body, (socket) => disturb(index, socket));
      }
    }),
  );
  assert.equal(await killed, null);

  const stored = (await readAll(owner.history, { limit: 50 })).reverse();
  assert.equal(stored.at(-1).number, 2 * EACH);
  for (const [side, phone] of Object.entries(phones)) {
    const bodies = stored.map(({ body }) => body).filter((body) => body.startsWith(side));
    assert.deepEqual(bodies, scriptOf(side));

    await phone.connect();
    await waitUntil(() => assert.deepEqual(phone.shown(), stored));
    const live = phone.heard().map((message) => message.id);
    assert.equal(new Set(live).size, live.length);
    assert.ok(phone.connections.length > 20);
  }
});
