import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { openDatabase } from '@askaround/backend/src/core/database.js';
import { loadShops, ORIGIN, shop } from '../helpers/catalogue.js';
import { startThread } from '../helpers/chat.js';
import { createClient, newEmail, signIn } from '../helpers/client.js';
import { askFor } from '../helpers/orders.js';
import { canvas, jpeg } from '../helpers/pictures.js';
import { spawnApi } from '../helpers/processes.js';
import { createSandbox } from '../helpers/sandbox.js';

const sandbox = await createSandbox();
const api = await spawnApi({
  ...sandbox.env,
  DEV_RATE_LIMITS: 'on',
  NODE_OPTIONS: '--max-old-space-size=256',
});
const db = openDatabase(sandbox.env.DATABASE_URL, { statement_timeout: 0 });
after(async () => {
  await Promise.all([api.stop(), db.close()]);
  await sandbox.remove();
});

const person = () => signIn(api.url);
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

/** Asserts a refusal whose sentence states the limit. */
const states = (limit, call) =>
  assert.rejects(call, ({ status, message }) => {
    assert.match(`${status} ${message}`, new RegExp(`^4\\d\\d .*\\b${limit}\\b`));
    return true;
  });

/** Asserts that exactly `limit` calls get through. */
async function allows(limit, call) {
  for (let made = 0; made < limit; made += 10) await Promise.all(many(10, call));
  await states(limit, call());
}

test('search: characters, radius, page size and calls a minute', async () => {
  const buyer = await person();
  const search = (query) => buyer.get('/search', { ...ORIGIN, ...query });
  await states(500, search({ q: 'a'.repeat(501) }));
  await states(100, search({ radiusKm: 101 }));
  await states(1, search({ radiusKm: 0.5 }));
  await states(50, search({ limit: 51 }));
  await allows(300, () => search());
});

test('business: businesses, branches, products, members, photos and amounts', async () => {
  const owner = await person();
  await allows(20, () => owner.post('/businesses', { name: 'Stall', categories: ['food'] }));

  const big = await person();
  const [{ id, products }] = await loadShops(
    { db, settings: { CURRENCY: 'NGN' } },
    shop('Everywhere', {
      ownerEmail: big.user.email,
      branches: many(5000, (index) => 10 * index),
      products: many(10_000, (index) => `Item ${index}`),
    }),
  );
  await states('5,000', big.post(`/businesses/${id}/branches`, { name: 'More', ...ORIGIN }));
  await states(
    '10,000',
    big.post(`/businesses/${id}/products`, { title: 'More', category: 'food', price: 1 }),
  );
  await allows(200, () => big.post(`/businesses/${id}/members`, { email: newEmail() }));
  assert.equal((await big.get('/search', { ...ORIGIN, limit: 50 })).items.length, 50);

  const change = (changes) => big.patch(`/products/${products[0].id}`, changes);
  await states(6, change({ photos: many(7, () => `/media/${randomUUID()}`) }));
  await states(6, change({ photos: many(400_000, () => 0) }));
  await states('1,000,000,000,000', change({ price: 10 ** 12 + 1 }));
});

test('bodies: JSON, file size, pixels and uploads a day', async () => {
  const client = await person();
  await states('1 MB', client.patch('/me', { name: 'a'.repeat(2 ** 20) }));
  const inflating = await fetch(`${api.url}/auth/email-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(Buffer.alloc(300 * 2 ** 20, ' ')),
  });
  assert.equal(inflating.status, 413);

  await states('10 MB', client.upload('listing', Buffer.alloc(10 * 2 ** 20 + 1)));
  await states(
    '50 megapixels',
    client.upload('listing', await canvas(10_000, 5001).png().toBuffer()),
  );
  await client.upload('listing', await jpeg(10_000, 5000));

  const busy = await person();
  await allows(500, () => busy.upload('document', '%PDF-1.4'));
});

test('demand: requests and descriptions a day, and legs of an order', async () => {
  const buyer = await person();
  await allows(50, () => askFor(buyer, { category: 'swap' }));
  const { url: photoUrl } = await buyer.upload('request', await jpeg());
  await allows(50, () => buyer.post('/photo-description', { photoUrl }));
  await states(
    '6 legs',
    buyer.put(`/orders/${randomUUID()}/couriers`, { userIds: many(6, () => randomUUID()) }),
  );
});

test('chat: characters and messages a minute', async () => {
  const { buyer } = await startThread(await person(), await person());
  await states('2,000', buyer.say('a'.repeat(2001)));
  await allows(120, () => buyer.say('Hello'));
});

test('SQL that waits too long is given up, and the call can be retried', async () => {
  const client = await person();
  await db.transaction(async (holder) => {
    await holder.rows('SELECT FROM users WHERE id = $1 FOR UPDATE', [client.user.id]);
    await assert.rejects(client.patch('/me', { name: 'Ada' }), {
      status: 503,
      code: 'unavailable',
    });
  });
  assert.equal((await client.patch('/me', { name: 'Ada' })).name, 'Ada');
});

test('sign-in: attempts an hour from one network address', async () => {
  await db.rows('DELETE FROM rate_limits');
  await allows(600, () => createClient(api.url).post('/auth/nonce'));
});
