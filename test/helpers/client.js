import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/** Calls the API as one person. Refusals throw, with `status`, `code`, `message` and `fields`. */
export function createClient(url, token) {
  /** The bare Response. */
  function send(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + path, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
  }

  const call = (method) => async (path, body, headers) => {
    const response = await send(method, path, body, headers);
    const reply = await response.json();
    if (response.ok) return reply;
    throw Object.assign(new Error(reply.error.message), reply.error, { status: response.status });
  };

  return {
    url,
    token,
    send,
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
    get(path, query = {}, headers) {
      const given = Object.entries(query).filter(([, value]) => value != null);
      const search = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
      return call('get')(path + search, undefined, headers);
    },
    upload(purpose, bytes, headers) {
      const form = new FormData();
      form.set('purpose', purpose);
      form.set('file', new Blob([bytes]), 'upload');
      return call('post')('/media', form, headers);
    },
    connect: (options) =>
      new Promise((resolve, reject) => {
        const defaults = { transports: ['websocket'], reconnection: false, forceNew: true };
        const socket = io(url, { auth: { token }, ...defaults, ...options });
        socket.once('connect', () => resolve(socket));
        socket.once('connect_error', reject);
        // A transport that closes during the handshake emits 'disconnect', not 'connect_error'.
        socket.once('disconnect', (reason) => reject(new Error(`handshake aborted: ${reason}`)));
      }),
  };
}

export const newEmail = () => `${randomUUID()}@example.test`;

/** Signs in to a dev API through its mailbox. The client also carries its `user`. */
export async function signIn(url, email = newEmail()) {
  const stranger = createClient(url);
  await stranger.post('/auth/email-code', { email });
  const { items } = await stranger.get('/dev/mail', { to: email });
  const [code] = items.find(({ subject }) => subject.includes('sign-in code')).text.match(/\d{6}/);
  const { token, user } = await stranger.post('/auth/verify', { email, code });
  return { ...createClient(url, token), user };
}

/** Asserts that `call` rejects with the API error `code`, and returns the error. */
export async function assertApiError(call, code) {
  const error = await call.then(
    (reply) => assert.fail(`expected ${code}, got ${JSON.stringify(reply)}`),
    (thrown) => thrown,
  );
  assert.equal(error.code, code, `expected ${code}, got ${error.code}: ${error.message}`);
  return error;
}
