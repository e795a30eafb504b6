import { setImmediate } from 'node:timers/promises';
import { executeAction } from './actions.js';

const TOKENS_REMEMBERED = 10_000;

/**
 * Runs a rate-limited read whose reply is the same for everyone, as `(token, call) => reply`.
 *
 * No reply goes out until the session and the limit have been checked. But when a token passed its
 * last check here, the read starts alongside the new one. Each pass earns one such start, so
 * someone who has since signed out or reached the limit wastes one read and is refused as usual.
 */
export function sharedRead({ rate, ...action }, services) {
  const { db, authenticate, rateLimits } = services;
  const passed = new Set();

  async function admit(token) {
    const { id, tally } = await authenticate(db, token, rate);
    await rateLimits.consumeQuota(rate, id, tally);
    if (passed.size === TOKENS_REMEMBERED) passed.clear();
    passed.add(token);
    return id;
  }

  return async (token, call) => {
    const read = () => Promise.allSettled([executeAction(action, services, call)]);
    const early = passed.delete(token) && read();
    // The read takes longer than the check, so its statement is sent first.
    await setImmediate();
    const userId = await admit(token);

    const [{ value, reason }] = await (early || read());
    if (!reason) return value;
    if (reason.code === 'invalid_input') await rateLimits.refundQuota(rate, userId);
    throw reason;
  };
}
