import { setTimeout as sleep } from 'node:timers/promises';
import { WAIT_MS } from '@askaround/common/limits';
import { createAdapter } from '@socket.io/postgres-adapter';

// NOTIFY refuses a payload of exactly 8,000 bytes, which the adapter's default would give it.
const NOTIFY_BYTES = 7999;
const RETRY_AFTER_MS = [50, 500, 2000];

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

  async function persist(statement, [wait, ...laterWaits]) {
    try {
      return await pool.query(statement);
    } catch (error) {
      if (!wait || pool.ending) throw error;
      await sleep(wait);
      return persist(statement, laterWaits);
    }
  }

  // Left alone, it publishes on several connections at once, where events overtake one another,
  // and drops an event at the first failure.
  let previous = Promise.resolve();
  function query(text, values) {
    const run = () => persist({ text, values, query_timeout: WAIT_MS.sql }, RETRY_AFTER_MS);
    previous = previous.then(run, run);
    return previous;
  }

  return createAdapter(
    { connect, query },
    { payloadThreshold: NOTIFY_BYTES, errorHandler: (err) => log.warn({ err }, 'socket relay') },
  );
}
