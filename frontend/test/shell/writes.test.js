import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { api } from '../../src/services/api';
import { endRetryWindow } from '../../src/services/writes';
import { openStore } from '../../src/store';
import { signedIn } from '../../src/store/sessionSlice';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({ testWrite: build.mutation({ query: (call) => call }) }),
});

/** A model of the API's idempotency keys. `failures` says what happens to the next requests. */
function createServerModel() {
  const replies = new Map();
  const delayedRequests = [];

  function handle({ url, data, headers }) {
    if (url === '/writes/settle') {
      const reply = replies.get(data.idempotencyKey) ?? null;
      replies.set(data.idempotencyKey, reply);
      return { committed: Boolean(reply), reply };
    }
    const key = headers['Idempotency-Key'];
    if (!replies.has(key)) {
      server.committed.push(data.value);
      replies.set(key, data);
    }
    return replies.get(key);
  }

  const server = {
    committed: [],
    failures: [],
    deliverDelayedRequests: () => delayedRequests.splice(0).forEach(handle),
    async request(request) {
      if (request.url === '/health') return { data: { ok: true } };
      const failure = server.failures.shift();
      if (failure === 'delayed request') delayedRequests.push(request);
      const data = failure === 'delayed request' || handle(request);
      if (failure) throw new Error(failure);
      if (data) return { data };
      return Promise.reject({ response: { status: 409, data: { error: { code: 'key_reused' } } } });
    },
  };
  return server;
}

async function startClient() {
  await AsyncStorage.clear();
  const server = createServerModel();
  let store = await openStore({ server });
  store.dispatch(signedIn({ token: 'token', user: { id: 'me', language: 'en' } }));
  return {
    server,
    send({ value, failures = [], ...call }) {
      server.failures = [...failures];
      const request = { method: 'post', url: '/things', body: { value }, ...call };
      return store.dispatch(endpoints.testWrite.initiate(request));
    },
    stay() {},
    navigate: endRetryWindow,
    async restart() {
      endRetryWindow();
      store = await openStore({ server });
    },
  };
}

test.each(['post', 'patch', 'put', 'delete'])('a retried %s is committed once', async (method) => {
  const { server, send } = await startClient();
  await send({ method, value: 1, failures: ['lost response'] });
  expect(await send({ method, value: 1 })).toEqual({ data: { value: 1 } });
  expect(server.committed).toEqual([1]);
});

test.each([
  ['an edit', 'stay', 2],
  ['leaving the screen', 'navigate', 1],
  ['a restart', 'restart', 1],
])('after a lost response and %s, a post reports the earlier one', async (_name, step, value) => {
  const client = await startClient();
  await client.send({ value: 1, failures: ['lost response'] });
  await client[step]();
  const { error } = await client.send({ value });
  expect(error).toMatchObject({ code: 'already_done', reply: { value: 1 } });
  expect(client.server.committed).toEqual([1]);
});

test('once the earlier post is reported, the user can send a second', async () => {
  const { server, send } = await startClient();
  await send({ value: 1, failures: ['lost response'] });
  await send({ value: 2 });
  await send({ value: 2 });
  expect(server.committed).toEqual([1, 2]);
});

test('a replaced attempt that arrives late is not committed', async () => {
  const { server, send } = await startClient();
  await send({ value: 1, failures: ['delayed request'] });
  await send({ value: 2 });
  server.deliverDelayedRequests();
  expect(server.committed).toEqual([2]);
});

test('a write waits for the outcome of one in flight with the same subject', async () => {
  const { server, send } = await startClient();
  const [, second] = await Promise.all([
    send({ value: 1, failures: ['lost response'] }),
    send({ value: 2 }),
  ]);
  expect(second.error.code).toBe('already_done');
  expect(server.committed).toEqual([1]);
});

test('a write with another subject is sent at once', async () => {
  const { server, send } = await startClient();
  await send({ subject: 'rice', value: 1, failures: ['lost response'] });
  await send({ subject: 'beans', value: 2 });
  expect(server.committed).toEqual([1, 2]);
});

describe('after any sequence of failures, edits, navigations and restarts', () => {
  const attempt = fc.record({
    value: fc.integer({ min: 1, max: 2 }),
    failures: fc.array(fc.constantFrom(null, 'lost response', 'delayed request'), { maxLength: 2 }),
    nextStep: fc.constantFrom('stay', 'stay', 'navigate', 'restart'),
    deliversDelayed: fc.boolean(),
  });

  /** Ends with one attempt on a working network, after which every delayed request arrives. */
  async function runAttempts(method, attempts) {
    const client = await startClient();
    const results = [];
    for (const { nextStep, deliversDelayed, ...write } of attempts) {
      results.push(await client.send({ method, ...write }));
      if (deliversDelayed) client.server.deliverDelayedRequests();
      await client[nextStep]();
    }
    results.push(await client.send({ method, value: 1 }));
    client.server.deliverDelayedRequests();
    return { results, committed: client.server.committed };
  }

  const assertForAll = (check) =>
    fc.assert(fc.asyncProperty(fc.array(attempt), check), { seed: 1 });

  test('the user is told of exactly the posts that were committed', () =>
    assertForAll(async (attempts) => {
      const { results, committed } = await runAttempts('post', attempts);
      const reported = results.flatMap(({ data, error }) => (data ?? error.reply)?.value ?? []);
      expect(reported).toEqual(committed);
    }));

  test('the last patch succeeds and is the last committed', () =>
    assertForAll(async (attempts) => {
      const { results, committed } = await runAttempts('patch', attempts);
      expect([results.at(-1), committed.at(-1)]).toEqual([{ data: { value: 1 } }, 1]);
    }));
});
