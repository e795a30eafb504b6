import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/**
 * Calls `check` until it stops throwing, and returns its result. Rejects after `timeoutMs`, even if
 * a call to `check` is still pending.
 */
export function waitUntil(check, timeoutMs = 30_000) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  let lastError = new Error(`check did not settle within timeoutMs=${timeoutMs}`);

  async function pollCheck() {
    while (!timeoutSignal.aborted) {
      try {
        return await check();
      } catch (error) {
        lastError = error;
        await sleep(POLL_INTERVAL_MS);
      }
    }
  }

  async function rejectOnTimeout() {
    await once(timeoutSignal, 'abort');
    throw lastError;
  }

  return Promise.race([pollCheck(), rejectOnTimeout()]);
}
