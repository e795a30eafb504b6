import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '@askaround/backend/src/core/database.js';
import { createTcpProxy } from '../helpers/tcpProxy.js';
import { ORIGIN } from '../helpers/catalogue.js';
import { ask } from '../helpers/chat.js';
import { createClient } from '../helpers/client.js';
import { boost, topUp } from '../helpers/credits.js';
import { createDeployment } from '../helpers/deployment.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { orderFrom } from '../helpers/orders.js';
import { jpeg } from '../helpers/pictures.js';

const STOCK = 1_000_000;
const LOAD_ENDS_AFTER_MS = 240_000;

/** Repeats each job against either API, retrying under one key as a person who taps Retry would. */
function startLoad(jobs, urls) {
  const done = Object.fromEntries(Object.keys(jobs).map((name) => [name, []]));
  const failures = [];
  const deadline = Date.now() + LOAD_ENDS_AFTER_MS;
  let isRunning = true;

  const workers = Object.entries(jobs).map(async ([name, job]) => {
    let key;
    for (let turn = 0; (isRunning || key) && Date.now() < deadline; turn++) {
      key ??= randomUUID();
      try {
        done[name].push(await job(urls[turn % urls.length], { 'Idempotency-Key': key }, key));
        key = undefined;
      } catch (failure) {
        failures.push(failure);
      }
      await sleep(name === 'message' || name === 'signIn' ? 600 : 250);
    }
  });

  return {
    done,
    failures,
    async allSucceedAgain() {
      const before = Object.values(done).map((replies) => replies.length);
      await waitUntil(() => {
        const stuck = Object.keys(done).filter(
          (name, index) => done[name].length < before[index] + 2,
        );
        assert.deepEqual(stuck, [], `${stuck}: ${failures.at(-1)}`);
      }, 60_000);
    },
    stop() {
      isRunning = false;
      return Promise.all(workers);
    },
  };
}

/** A media folder behind a link, which can be pointed at a plain file in one step. */
async function breakableFolder(parent) {
  const inside = (name) => path.join(parent, name);
  await mkdir(inside('disk'));
  await writeFile(inside('broken'), '');
  async function pointAt(name) {
    await rm(inside('next'), { force: true });
    await symlink(inside(name), inside('next'));
    await rename(inside('next'), inside('media'));
  }
  await pointAt('disk');
  return {
    path: inside('media'),
    cut: () => pointAt('broken'),
    restoreConnection: () => pointAt('disk'),
  };
}

test('under load, nothing acknowledged is lost to a fault, and service returns by itself', async (t) => {
  const { env, mail, start } = await createDeployment(t);
  const { hostname, port } = new URL(env.DATABASE_URL);
  const proxy = await createTcpProxy(Number(port || 5432), hostname);
  t.after(proxy.close);
  const folder = await breakableFolder(env.MEDIA_DIR);
  const settings = {
    DATABASE_URL: Object.assign(new URL(env.DATABASE_URL), { host: `127.0.0.1:${proxy.port}` })
      .href,
    MEDIA_DIR: folder.path,
    BILLING_PROVIDER: './test/helpers/billingPlugin.js',
  };
  const apis = await Promise.all([start(settings), start(settings)]);
  const urls = apis.map((api) => api.url);

  const [owner, buyer] = await Promise.all(urls.map((url) => mail.signIn(url)));
  const { id } = await owner.post('/businesses', { name: 'Ember', categories: ['food'] });
  const branch = await owner.post(`/businesses/${id}/branches`, { name: 'Sabo', ...ORIGIN });
  const product = await owner.post(`/businesses/${id}/products`, {
    title: 'Rice',
    category: 'food',
    price: 100,
    stock: STOCK,
  });
  const conversation = await buyer.post('/conversations', { businessId: id });
  const picture = await jpeg();
  const as = ({ token }, url) => createClient(url, token);

  const load = startLoad(
    {
      topUp: (url, headers, key) => topUp(as(owner, url), { receipt: key }, headers),
      boost: (url, headers) => boost(as(owner, url), product.id, 1, headers),
      order: (url, headers) => orderFrom({ product, branch }, as(buyer, url), {}, headers),
      upload: (url, headers) => as(buyer, url).upload('listing', picture, headers),
      search: (url) => as(buyer, url).get('/search', { ...ORIGIN, q: 'rice' }),
      signIn: (url) => mail.signIn(url),
      async message(url, _headers, clientId) {
        const socket = await as(buyer, url).connect();
        const draft = { conversationId: conversation.id, clientId, body: 'Hello' };
        return (await ask(socket, 'message:send', draft).finally(() => socket.close())).message;
      },
    },
    urls,
  );

  async function survive(cut, restoreConnection, isNoticed) {
    await load.allSucceedAgain();
    const seen = load.failures.length;
    await cut();
    await waitUntil(() => assert.ok(load.failures.slice(seen).filter(isNoticed).length >= 3));
    await restoreConnection();
  }
  const refusedWith =
    (expected) =>
    ({ code }) =>
      code === expected;

  await survive(
    () => apis[0].stop('SIGKILL'),
    () => start({ ...settings, PORT: String(apis[0].port) }),
    ({ status }) => !status,
  );
  await survive(proxy.cut, proxy.restoreConnection, refusedWith('unavailable'));
  await survive(mail.stop, mail.start, refusedWith('mail_unavailable'));
  await survive(folder.cut, folder.restoreConnection, refusedWith('storage_unavailable'));
  await load.allSucceedAgain();
  await load.stop();

  for (const { status, code, message } of load.failures.filter((failure) => failure.status)) {
    if (code !== 'not_enough_credits') assert.match(`${status} ${message}`, /^503 .*Try again/);
  }
  for (const url of urls) assert.deepEqual(await createClient(url).get('/health'), { ok: true });

  const db = openDatabase(env.DATABASE_URL);
  t.after(db.close);
  const { done } = load;
  const idsOf = (rows) => rows.map((row) => row.id).sort();
  const stored = async (table) => idsOf(await db.rows(`SELECT id FROM ${table}`));
  assert.deepEqual(await stored('orders'), idsOf(done.order));
  assert.deepEqual(await stored('messages'), idsOf(done.message));
  assert.deepEqual(await stored('credit_lines'), idsOf([...done.topUp, ...done.boost]));
  assert.equal((await stored('boosts')).length, done.boost.length);
  assert.equal((await stored('uploads')).length, done.upload.length);
  assert.equal((await owner.get(`/products/${product.id}`)).stock, STOCK - done.order.length);
  for (const { url } of done.upload) assert.equal((await buyer.send('get', url)).status, 200);
  for (const client of done.signIn) assert.equal((await client.get('/me')).id, client.user.id);
  assert.ok(done.search.every(({ items }) => items[0].id === product.id));
  assert.deepEqual(
    await db.rows(
      `SELECT id FROM users WHERE credit_balance <> (SELECT coalesce(sum(amount), 0) FROM credit_lines WHERE user_id = users.id)`,
    ),
    [],
  );

  // Jobs run again too.
  await buyer.post('/requests', { ...ORIGIN, category: 'food', text: 'I need some rice' });
  await waitUntil(async () =>
    assert.ok((await owner.get('/requests/feed', { businessId: id })).items[0].score > 0),
  );
});
