import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { ORIGIN } from '../helpers/catalogue.js';
import { assertApiError, newEmail } from '../helpers/client.js';
import { assertMatchingWorks, createDeployment, createSeller } from '../helpers/deployment.js';
import { createDatabaseProxy } from '../helpers/tcpProxy.js';
import { waitUntil } from '../helpers/waitUntil.js';

async function startBehindProxy(t) {
  const { env, mail, start } = await createDeployment(t);
  const proxy = await createDatabaseProxy(t, env.DATABASE_URL);
  const api = await start({ DATABASE_URL: proxy.url });
  return { api, mail, proxy, seller: await createSeller(await mail.signIn(api.url)) };
}

test('a frozen database', async (t) => {
  const { api, mail, proxy, seller } = await startBehindProxy(t);
  const { owner } = seller;
  const callEachPool = () => [
    owner.get('/health'),
    owner.get('/search', ORIGIN),
    owner.patch('/me', { name: 'Ada' }),
  ];
  // Opens the connections that then freeze.
  await Promise.all(callEachPool());

  await t.test('gives 503 instead of hanging', async () => {
    proxy.freeze();
    await Promise.all(callEachPool().map((call) => assertApiError(call, 'unavailable')));
  });

  await t.test('serves calls again once it responds', async () => {
    proxy.restoreConnection();
    const [health] = await waitUntil(() => Promise.all(callEachPool()));
    assert.deepEqual(health, { ok: true });
  });

  await t.test('runs jobs again once it responds', async () =>
    assertMatchingWorks(seller, await mail.signIn(api.url)),
  );
});

test('a mail job that fails while the database is down is retried after the outage', async (t) => {
  const { api, mail, proxy, seller } = await startBehindProxy(t);
  const email = newEmail();
  const smtp = new EventEmitter();
  mail.hooks.beforeGreeting = () => new Promise(() => smtp.emit('hanging'));
  await Promise.all([
    once(smtp, 'hanging'),
    seller.owner.post(`/businesses/${seller.id}/members`, { email }),
  ]);

  proxy.cut();
  await waitUntil(() => assert.match(api.output(), /job worker is waiting for the database/));
  await assertApiError(seller.owner.get('/health'), 'unavailable');

  delete mail.hooks.beforeGreeting;
  proxy.restoreConnection();
  await waitUntil(() => assert.equal(mail.sentTo(email).length, 1));
});
