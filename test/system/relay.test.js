import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { startTestApi } from '../helpers/api.js';
import { joinThread, startThread } from '../helpers/chat.js';
import { createClient, signIn } from '../helpers/client.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { spawnApi } from '../helpers/processes.js';

const near = await startTestApi();
const far = await spawnApi(near.env);
after(() => far.stop().then(near.close));

const LISTENERS = `FROM pg_stat_activity
  WHERE datname = current_database() AND query = 'LISTEN "socket.io#/"'`;

const bothListen = () =>
  waitUntil(async () => assert.equal((await near.db.rows(`SELECT ${LISTENERS}`)).length, 2));

async function threadAcrossProcesses() {
  await bothListen();
  return startThread(await near.signIn(), await signIn(far.url));
}

test('signing out closes that session’s sockets on every process, and no others', async () => {
  const { id, buyer, owner } = await threadAcrossProcesses();
  const sameSession = await createClient(far.url, buyer.token).connect();
  const otherPhone = await joinThread(await signIn(far.url, buyer.user.email), id);

  const closed = [buyer.socket, sameSession].map((socket) => once(socket, 'disconnect'));
  await buyer.post('/auth/sign-out');
  for (const [reason] of await Promise.all(closed)) assert.equal(reason, 'io server disconnect');

  const message = await owner.say('Still there?');
  await waitUntil(() => assert.deepEqual(otherPhone.heard('message:new'), [message]));
});

test('a burst of events crosses over in order', async () => {
  const { owner } = await threadAcrossProcesses();
  const burst = Array.from({ length: 500 }, (_, index) => `"${index}" \\ 自転車`);
  for (const text of burst) near.io.to(owner.user.id).emit('filler', text);
  await waitUntil(() => assert.deepEqual(owner.heard('filler'), burst));
});

test('events of every size around NOTIFY’s limit cross over', async () => {
  const { owner } = await threadAcrossProcesses();
  const sizes = Array.from({ length: 150 }, (_, index) => 7720 + index);
  for (const size of sizes) near.io.to(owner.user.id).emit('filler', 'x'.repeat(size));
  const arrived = () => owner.heard('filler').map(({ length }) => length);
  await waitUntil(() => assert.deepEqual(arrived().sort(), sizes));
});

test('an event whose connection is cut while it is published still arrives', async () => {
  const { owner } = await threadAcrossProcesses();
  const large = 'x'.repeat(9000);
  await near.db.transaction(async (db) => {
    await db.rows('LOCK socket_io_attachments');
    near.io.to(owner.user.id).emit('filler', large);
    const cut = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'
        AND query LIKE 'INSERT INTO socket_io_attachments%'`;
    await waitUntil(async () => assert.ok(await near.db.row(cut)));
  });
  await waitUntil(() => assert.deepEqual(owner.heard('filler'), [large]));
});

test('after each cut of LISTEN, devices are made to reconnect and events flow again', async () => {
  const { id, buyer, owner } = await threadAcrossProcesses();
  let people = [buyer, owner];
  // As many cuts as the pool has connections, so that leaking one each time would show.
  for (let cut = 1; cut <= 5; cut += 1) {
    const closed = people.map(({ socket }) => once(socket, 'disconnect'));
    await near.db.rows(`SELECT pg_terminate_backend(pid) ${LISTENERS}`);
    for (const [reason] of await Promise.all(closed)) assert.equal(reason, 'transport close');

    people = await Promise.all(people.map((person) => joinThread(person, id)));
    const message = await people[0].say(`After cut ${cut}`);
    await waitUntil(() => assert.deepEqual(people[1].heard('message:new'), [message]));
  }
  assert.equal(await far.stop(), 0);
});
