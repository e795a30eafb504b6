import pLimit from 'p-limit';
import { ApiError } from './apiError.js';

// The share of the connection pool that one user's transactions can hold.
const POOL_SHARE = 0.25;
// With one statement timeout added, this still ends within the app's request timeout.
const MAX_WAIT_SECONDS = 9;

/**
 * Returns `queueWrite(userId, write)`. One user's writes contend for the same rows, so those beyond
 * the user's share wait here, where they hold no connection.
 */
export function createWriteQueue(poolSize) {
  const queues = new Map();

  return async function queueWrite(userId, write) {
    const queue = queues.get(userId) ?? { run: pLimit(Math.ceil(poolSize * POOL_SHARE)), size: 0 };
    queues.set(userId, queue);
    const deadline = Date.now() + MAX_WAIT_SECONDS * 1000;

    queue.size += 1;
    try {
      return await queue.run(() => {
        if (Date.now() <= deadline) return write();
        throw new ApiError('write_queue_timeout', { limit: MAX_WAIT_SECONDS }, { retryAfter: 1 });
      });
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queues.delete(userId);
    }
  };
}
