import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { readDevSettings } from '@askaround/dev-server/settings.js';
import { createHttpApp } from '../../src/core/http.js';

// The API treats this loopback address as any other machine's.
const OTHER_MACHINE = '127.0.0.2';
const [FORGED, CLIENT] = ['192.0.2.1', '192.0.2.2'];

/** The address that the API attributes to a call from `peer`, and the warnings that it logs. */
async function resolveClientAddress(t, { env, peer }) {
  const log = { info() {}, warn: t.mock.fn() };
  const route = { method: 'get', path: '/', isPublic: true, handle: ({ ip }) => ({ ip }) };
  const server = createHttpApp({ settings: readDevSettings(env), log }, [route]).listen(
    0,
    '127.0.0.1',
  );
  t.after(() => server.close());
  await once(server, 'listening');

  const request = get(`http://127.0.0.1:${server.address().port}`, {
    agent: false,
    localAddress: peer,
    headers: { 'X-Forwarded-For': `${FORGED}, ${CLIENT}` },
  });
  const [response] = await once(request, 'response');
  return { ...(await json(response)), warningCount: log.warn.mock.callCount() };
}

test('by default, a proxy on the same machine is trusted for the address that it appended', async (t) => {
  assert.deepEqual(await resolveClientAddress(t, { peer: '127.0.0.1' }), {
    ip: CLIENT,
    warningCount: 0,
  });
});

test('by default, another machine cannot choose its address, and is logged', async (t) => {
  assert.deepEqual(await resolveClientAddress(t, { peer: OTHER_MACHINE }), {
    ip: OTHER_MACHINE,
    warningCount: 1,
  });
});

for (const TRUSTED_PROXIES of ['1', OTHER_MACHINE, '10.0.0.0/8, 127.0.0.0/30']) {
  test(`TRUSTED_PROXIES=${TRUSTED_PROXIES} trusts a proxy on another machine`, async (t) => {
    const { ip } = await resolveClientAddress(t, { env: { TRUSTED_PROXIES }, peer: OTHER_MACHINE });
    assert.equal(ip, CLIENT);
  });
}

test('TRUSTED_PROXIES=0 trusts no proxy', async (t) => {
  const { ip } = await resolveClientAddress(t, {
    env: { TRUSTED_PROXIES: '0' },
    peer: '127.0.0.1',
  });
  assert.equal(ip, '127.0.0.1');
});

test('an invalid TRUSTED_PROXIES is named at start', () => {
  assert.throws(() => readDevSettings({ TRUSTED_PROXIES: 'true' }), /TRUSTED_PROXIES: must be IP/);
});
