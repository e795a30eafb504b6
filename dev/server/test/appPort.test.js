import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import { chooseAppPort } from '../appPort.js';

const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
await once(server, 'listening');
after(() => server.close());
const takenPort = server.address().port;

test('a default port that is taken gives way to a later one', async () => {
  assert.ok((await chooseAppPort(undefined, takenPort)) > takenPort);
});

test('APP_PORT is used when it is free', async () => {
  const freePort = await chooseAppPort(undefined, takenPort);
  assert.equal(await chooseAppPort(String(freePort)), freePort);
});

test('an APP_PORT that is taken is refused', () =>
  assert.rejects(chooseAppPort(String(takenPort)), new RegExp(`Port ${takenPort} is in use`)));

test('an APP_PORT that is not a port number is refused', () =>
  assert.rejects(chooseAppPort('eighty'), /APP_PORT must be a port number/));
