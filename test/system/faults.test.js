import assert from 'node:assert/strict';
import { mkdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '@askaround/backend/src/core/database.js';
import { assertMatchingWorks, createDeployment, createSeller } from '../helpers/deployment.js';
import { createOperations, startLoad } from '../helpers/mixedLoad.js';
import { createDatabaseProxy } from '../helpers/tcpProxy.js';
import { waitUntil } from '../helpers/waitUntil.js';

// `errorCode` is what the API reports during the fault. A killed process reports nothing.
const FAULTS = {
  'a killed API process': {
    inject: ({ apis }) => apis[0].stop('SIGKILL'),
    repair: ({ apis, startApi }) => startApi({ PORT: String(apis[0].port) }),
  },
  'a lost database connection': {
    errorCode: 'unavailable',
    inject: ({ proxy }) => proxy.cut(),
    repair: ({ proxy }) => proxy.restoreConnection(),
  },
  'a stopped mail server': {
    errorCode: 'mail_unavailable',
    inject: ({ mail }) => mail.stop(),
    repair: ({ mail }) => mail.start(),
  },
  'an unwritable media folder': {
    errorCode: 'storage_unavailable',
    inject: ({ mediaLink }) => mediaLink.setTarget('file'),
    repair: ({ mediaLink }) => mediaLink.setTarget('folder'),
  },
};

/** A symbolic link in `parent`, whose target switches atomically between a folder and a file. */
async function createMediaLink(parent) {
  const resolve = (name) => path.join(parent, name);
  await mkdir(resolve('folder'));
  await writeFile(resolve('file'), '');
  async function setTarget(name) {
    await rm(resolve('next'), { force: true });
    await symlink(resolve(name), resolve('next'));
    await rename(resolve('next'), resolve('media'));
  }
  await setTarget('folder');
  return { path: resolve('media'), setTarget };
}

/** Two production API processes on one database, with a seller and a buyer. */
async function startCluster(t) {
  const { env, mail, start } = await createDeployment(t);
  const proxy = await createDatabaseProxy(t, env.DATABASE_URL);
  const mediaLink = await createMediaLink(env.MEDIA_DIR);
  const startApi = (settings) =>
    start({
      DATABASE_URL: proxy.url,
      MEDIA_DIR: mediaLink.path,
      BILLING_PROVIDER: './test/helpers/billingPlugin.js',
      ...settings,
    });
  const apis = await Promise.all([startApi(), startApi()]);
  const [owner, buyer] = await Promise.all(apis.map(({ url }) => mail.signIn(url)));
  const db = openDatabase(env.DATABASE_URL);
  t.after(db.close);
  return { apis, startApi, db, mail, proxy, mediaLink, buyer, seller: await createSeller(owner) };
}

async function runLoadThroughFault(cluster, { inject, repair, errorCode }) {
  const urls = cluster.apis.map(({ url }) => url);
  const load = startLoad(await createOperations(cluster), urls);
  const isCausedByFault = ({ status, code }) => (errorCode ? code === errorCode : !status);

  await load.waitForProgress();
  await inject(cluster);
  await waitUntil(() => assert.ok(load.failures.filter(isCausedByFault).length >= 3));
  await repair(cluster);
  await load.waitForProgress();
  await load.stop();
  return load;
}

const getSortedIds = (rows) => rows.map(({ id }) => id).sort();

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`service under load recovers from ${name}`, async (t) => {
    const cluster = await startCluster(t);
    const { db, seller, buyer } = cluster;
    const { replies, failures } = await runLoadThroughFault(cluster, fault);
    const getStoredIds = async (table) => getSortedIds(await db.rows(`SELECT id FROM ${table}`));

    await t.test('every error response was a 503', () => {
      assert.deepEqual(
        failures.filter(({ status }) => status && status !== 503),
        [],
      );
    });

    await t.test('each acknowledged write is stored exactly once', async () => {
      assert.deepEqual(await getStoredIds('orders'), getSortedIds(replies.order));
      assert.deepEqual(await getStoredIds('messages'), getSortedIds(replies.message));
      assert.equal((await getStoredIds('boosts')).length, replies.boost.length);
      assert.equal((await getStoredIds('uploads')).length, replies.upload.length);
    });

    await t.test('the balance reflects each top-up and boost once', async () => {
      const expected = 500 + 50 * replies.topUp.length - 10 * replies.boost.length;
      assert.equal((await seller.owner.get('/credits')).balance, expected);
      assert.equal((await db.row('SELECT sum(amount) FROM credit_lines')).sum, expected);
    });

    await t.test('each cancelled order returned the stock that it took', async () => {
      const { stock } = await seller.owner.get(`/products/${seller.product.id}`);
      assert.equal(stock, seller.product.stock);
    });

    await t.test('each acknowledged upload is served', async () => {
      for (const { url } of replies.upload)
        assert.equal((await buyer.send('get', url)).status, 200);
    });

    await t.test('each issued session works', async () => {
      for (const client of replies.signIn)
        assert.equal((await client.get('/me')).id, client.user.id);
    });

    await t.test('no search missed the product', () => {
      const firstIds = new Set(replies.search.map(({ items }) => items[0]?.id));
      assert.deepEqual([...firstIds], [seller.product.id]);
    });

    await t.test('jobs run again', () => assertMatchingWorks(seller, buyer));
  });
}
