// A helper that never settles blocks the whole suite, so each failure path must reject.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Server } from 'socket.io';
import { createClient } from '../helpers/client.js';
import { waitUntil } from '../helpers/waitUntil.js';

test('connect rejects when the transport closes during the handshake', async (t) => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const socketServer = new Server(httpServer).use((socket) => socket.conn.close());
  t.after(() => socketServer.close());

  const client = createClient(`http://127.0.0.1:${httpServer.address().port}`);

  await assert.rejects(client.connect(), /handshake aborted: transport close/);
});

test('waitUntil rejects when the check is still pending at the timeout', async () => {
  const slowCheck = () => sleep(1000);

  await assert.rejects(waitUntil(slowCheck, 10), /did not settle within timeoutMs=10/);
});

test('waitUntil rejects with the last error that the check threw', async () => {
  const failingCheck = () => assert.fail('rowCount is 0');

  await assert.rejects(waitUntil(failingCheck, 10), /rowCount is 0/);
});
