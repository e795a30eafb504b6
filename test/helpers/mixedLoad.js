import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ORIGIN } from './catalogue.js';
import { joinThread } from './chat.js';
import { createClient } from './client.js';
import { boost, topUp } from './credits.js';
import { orderFrom } from './orders.js';
import { jpeg } from './pictures.js';
import { waitUntil } from './waitUntil.js';

const MAX_DURATION_MS = 120_000;
// Keeps every operation within its rate limit.
const CALL_INTERVAL_MS = 600;

/** One call of each kind between `seller` and `buyer`, as `(apiUrl, idempotencyKey) => reply`. */
export async function createOperations({ seller, buyer, mail }) {
  const conversation = await buyer.post('/conversations', { businessId: seller.id });
  const picture = await jpeg();
  const asOwner = (url) => createClient(url, seller.owner.token);
  const asBuyer = (url) => createClient(url, buyer.token);
  const toHeaders = (key) => ({ 'Idempotency-Key': key });
  await topUp(seller.owner, { packId: 'credits_500' });

  return {
    topUp: (url, key) => topUp(asOwner(url), { receipt: key }, toHeaders(key)),
    boost: (url, key) => boost(asOwner(url), seller.product.id, 1, toHeaders(key)),
    upload: (url, key) => asBuyer(url).upload('listing', picture, toHeaders(key)),
    search: (url) => asBuyer(url).get('/search', { ...ORIGIN, q: 'rice' }),
    signIn: (url) => mail.signIn(url),
    async order(url, key) {
      const { id } = await orderFrom(seller, asBuyer(url), {}, toHeaders(key));
      return asBuyer(url).post(`/orders/${id}/cancel`, {}, toHeaders(`cancel ${key}`));
    },
    async message(url, clientId) {
      const thread = await joinThread(asBuyer(url), conversation.id);
      return thread.say('Hello', { clientId }).finally(() => thread.socket.close());
    },
  };
}

/** Repeats each of `operations` against `urls` in turn, and retries a failure with the same key. */
export function startLoad(operations, urls) {
  const replies = Object.fromEntries(Object.keys(operations).map((name) => [name, []]));
  const failures = [];
  const deadline = Date.now() + MAX_DURATION_MS;
  let isRunning = true;

  const workers = Object.entries(operations).map(async ([name, operation]) => {
    let key;
    for (let index = 0; (isRunning || key) && Date.now() < deadline; index++) {
      key ??= randomUUID();
      try {
        replies[name].push(await operation(urls[index % urls.length], key));
        key = undefined;
      } catch (failure) {
        failures.push(failure);
      }
      await sleep(CALL_INTERVAL_MS);
    }
  });

  return {
    replies,
    failures,
    /** Resolves once every operation has succeeded twice more. */
    async waitForProgress() {
      const initialCounts = Object.values(replies).map(({ length }) => length);
      await waitUntil(() => {
        const stalled = Object.keys(replies).filter(
          (name, index) => replies[name].length < initialCounts[index] + 2,
        );
        assert.deepEqual(stalled, [], `${stalled}: ${failures.at(-1)}`);
      }, 60_000);
    },
    stop() {
      isRunning = false;
      return Promise.all(workers);
    },
  };
}
