import assert from 'node:assert/strict';
import { waitUntil } from './waitUntil.js';

/** Waits until the only jobs left are those scheduled for later that have not been attempted. */
export const waitForDueJobs = ({ db }) =>
  waitUntil(async () => {
    const jobs = await db.rows(
      `SELECT task_identifier, last_error FROM graphile_worker.jobs
       WHERE run_at <= now() OR attempts > 0`,
    );
    assert.deepEqual(jobs, []);
  });

/** Waits until the user's app has connected, since an event sent before then is not delivered. */
export const waitForConnection = ({ io }, user) =>
  waitUntil(async () => assert.equal((await io.in(user.id).fetchSockets()).length, 1));

/** Connects `client` until test `t` ends. Returns a live array of the payloads of `eventName`. */
export async function recordEvents(t, client, eventName) {
  const socket = await client.connect();
  t.after(() => socket.close());
  const payloads = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** The kinds of a client's notifications, newest first. */
export const listNotificationKinds = async (client) =>
  (await client.get('/notifications')).items.map(({ kind }) => kind);
