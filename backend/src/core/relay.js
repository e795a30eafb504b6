import { setTimeout as sleep } from 'node:timers/promises';
import { TIMEOUT_MS } from '@askaround/common/limits';
import { createAdapter } from '@socket.io/postgres-adapter';

// NOTIFY refuses a payload of exactly 8,000 bytes, which the adapter's default would give it.
const NOTIFY_BYTES = 7999;
const RETRY_AFTER_MS = [50, 500, 2000];

const NOTIFY_ONE = 'SELECT pg_notify($1, $2)';
const NOTIFY_ALL = 'SELECT pg_notify(value ->> 0, value ->> 1) FROM json_array_elements($1)';

/**
 * The Socket.IO adapter that carries events between API processes through PostgreSQL.
 * `onListening` runs each time that this process starts to hear the others. Whatever they sent
 * before then is lost.
 */
export function createRelay(pool, log, onListening) {
  // The adapter calls this only for the connection that it listens on.
  async function connect() {
    const client = await pool.connect();
    // It replaces a connection that was cut, but never gives its place in the pool back.
    client.once('end', () => client.release(true));
    // Its one query on this connection is LISTEN.
    client.once('drain', onListening);
    return client;
  }

  // The adapter would drop an event at the first failure.
  async function persist(text, values, [wait, ...laterWaits] = RETRY_AFTER_MS) {
    try {
      return await pool.query({ text, values, query_timeout: TIMEOUT_MS.sql });
    } catch (error) {
      if (!wait || pool.ending) throw error;
      await sleep(wait);
      return persist(text, values, laterWaits);
    }
  }

  // It would publish on several connections at once, where events overtake one another. Here one
  // statement runs at a time, and takes all that are waiting so that a busy process keeps up.
  const waiting = [];
  let latest = Promise.resolve();
  const flush = () => persist(NOTIFY_ALL, [JSON.stringify(waiting.splice(0))]);

  function query(text, values) {
    if (text !== NOTIFY_ONE) return persist(text, values);
    if (waiting.length === 0) latest = latest.then(flush, flush);
    waiting.push(values);
    return latest;
  }

  return createAdapter(
    { connect, query },
    { payloadThreshold: NOTIFY_BYTES, errorHandler: (err) => log.warn({ err }, 'socket relay') },
  );
}
