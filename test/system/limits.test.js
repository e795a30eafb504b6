import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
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

const createUser = () => signIn(api.url);
const times = (length, create) => Array.from({ length }, (_, index) => create(index));

/** Asserts that `call` is refused with a message that names `limit`. */
const assertNamesLimit = (limit, call) =>
  assert.rejects(call, ({ status, message }) => {
    assert.match(`${status} ${message}`, new RegExp(`^4\\d\\d .*\\b${limit}\\b`));
    return true;
  });

/** Asserts that `makeCall` succeeds exactly `limit` times, a multiple of ten. */
async function assertAllowsExactly(limit, makeCall) {
  for (let count = 0; count < limit; count += 10) await Promise.all(times(10, makeCall));
  await assertNamesLimit(limit, makeCall());
}

describe('search', () => {
  for (const [name, limit, query] of [
    ['at most 500 characters', 500, { q: 'a'.repeat(501) }],
    ['at most 100 km', 100, { radiusKm: 101 }],
    ['at least 1 km', 1, { radiusKm: 0.5 }],
    ['at most 50 rows a page', 50, { limit: 51 }],
  ]) {
    test(name, async () => {
      const buyer = await createUser();
      await assertNamesLimit(limit, buyer.get('/search', { ...ORIGIN, ...query }));
    });
  }

  test('300 a minute', async () => {
    const buyer = await createUser();
    await assertAllowsExactly(300, () => buyer.get('/search', ORIGIN));
  });
});

test('an owner has at most 20 businesses', async () => {
  const owner = await createUser();
  await assertAllowsExactly(20, () =>
    owner.post('/businesses', { name: 'Stall', categories: ['food'] }),
  );
});

describe('the largest business', () => {
  let owner;
  let business;
  before(async () => {
    owner = await createUser();
    [business] = await loadShops(
      { db, settings: { CURRENCY: 'NGN' } },
      shop('Everywhere', {
        ownerEmail: owner.user.email,
        branches: times(5000, (index) => 10 * index),
        products: times(10_000, (index) => `Item ${index}`),
      }),
    );
  });
  const addTo = (list, body) => owner.post(`/businesses/${business.id}/${list}`, body);
  const editProduct = (changes) => owner.patch(`/products/${business.products[0].id}`, changes);

  test('has 5,000 branches', () =>
    assertNamesLimit('5,000', addTo('branches', { name: 'More', ...ORIGIN })));

  test('has 10,000 products', () =>
    assertNamesLimit('10,000', addTo('products', { title: 'More', category: 'food', price: 1 })));

  test('has 200 couriers', () =>
    assertAllowsExactly(200, () => addTo('members', { email: newEmail() })));

  test('can be searched', async () => {
    assert.equal((await owner.get('/search', { ...ORIGIN, limit: 50 })).items.length, 50);
  });

  test('has 6 photos a product', () =>
    assertNamesLimit(6, editProduct({ photos: times(7, () => `/media/${randomUUID()}`) })));

  test('is refused a huge invalid list within the memory limit', () =>
    assertNamesLimit(6, editProduct({ photos: times(400_000, () => 0) })));

  test('has prices up to 10¹²', () =>
    assertNamesLimit('1,000,000,000,000', editProduct({ price: 10 ** 12 + 1 })));
});

describe('bodies', () => {
  let client;
  before(async () => (client = await createUser()));

  test('1 MB of JSON', () =>
    assertNamesLimit('1 MB', client.patch('/me', { name: 'a'.repeat(2 ** 20) })));

  test('1 MB of JSON after decompression', async () => {
    const response = await fetch(`${api.url}/auth/email-code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(Buffer.alloc(300 * 2 ** 20, ' ')),
    });
    assert.equal(response.status, 413);
  });

  test('10 MB a file', () =>
    assertNamesLimit('10 MB', client.upload('listing', Buffer.alloc(10 * 2 ** 20 + 1))));

  test('50 megapixels a picture', async () => {
    await client.upload('listing', await jpeg(10_000, 5000));
    const oversized = await canvas(10_000, 5001).png().toBuffer();
    await assertNamesLimit('50 megapixels', client.upload('listing', oversized));
  });

  test('500 uploads a day', async () => {
    const uploader = await createUser();
    await assertAllowsExactly(500, () => uploader.upload('document', '%PDF-1.4'));
  });
});

describe('requests', () => {
  test('50 a day', async () => {
    const buyer = await createUser();
    await assertAllowsExactly(50, () => askFor(buyer, { category: 'swap' }));
  });

  test('50 photo descriptions a day', async () => {
    const buyer = await createUser();
    const { url: photoUrl } = await buyer.upload('request', await jpeg());
    await assertAllowsExactly(50, () => buyer.post('/photo-description', { photoUrl }));
  });
});

test('an order has at most 6 legs', async () => {
  const owner = await createUser();
  const userIds = times(6, () => randomUUID());
  await assertNamesLimit('6 legs', owner.put(`/orders/${randomUUID()}/couriers`, { userIds }));
});

describe('chat', () => {
  const openThread = async () => startThread(await createUser(), await createUser());

  test('2,000 characters a message', async () => {
    const { buyer } = await openThread();
    await assertNamesLimit('2,000', buyer.say('a'.repeat(2001)));
  });

  test('120 messages a minute', async () => {
    const { buyer } = await openThread();
    await assertAllowsExactly(120, () => buyer.say('Hello'));
  });
});

test('a statement that times out gives 503, and the call can be retried', async () => {
  const client = await createUser();
  await db.transaction(async (holder) => {
    await holder.rows('SELECT FROM users WHERE id = $1 FOR UPDATE', [client.user.id]);
    await assert.rejects(client.patch('/me', { name: 'Ada' }), {
      status: 503,
      code: 'unavailable',
    });
  });
  assert.equal((await client.patch('/me', { name: 'Ada' })).name, 'Ada');
});

test('a network address has 600 sign-in calls an hour', async () => {
  await db.rows('DELETE FROM rate_limits');
  await assertAllowsExactly(600, () => createClient(api.url).post('/auth/nonce'));
});
