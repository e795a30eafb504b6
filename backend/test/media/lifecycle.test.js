import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { openMarket } from '@askaround/test/helpers/market.js';
import { openShop, orderFrom } from '@askaround/test/helpers/orders.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { deleteOrphanFiles, deleteUnusedUploads, GRACE_DAYS } from '../../src/media/cleanup.js';
import { writeSizes } from '../../src/media/fileStorage.js';
import { UPLOAD_REFERENCES } from '../../src/media/references.js';
import { DAILY_QUOTA_BYTES, requireOwnUploads } from '../../src/media/uploads.js';

const api = await startTestApi();
after(api.close);
const picture = await jpeg();
const market = await openMarket(api);

const getStatus = async (client, url) => (await client.send('get', url)).status;
const uploadListingPhoto = async (client) => (await client.upload('listing', picture)).url;
const getOwnerDir = (ownerId) => path.join(api.settings.MEDIA_DIR, ownerId);
const isOnDisk = (client, url) =>
  existsSync(path.join(getOwnerDir(client.user.id), `${path.basename(url)}.full`));

/** Runs the cleanup job now, and again as if `dayCount` days later. */
async function runCleanupOver(dayCount) {
  await deleteUnusedUploads(api);
  await backdateUnusedMarks(dayCount);
  await deleteUnusedUploads(api);
}

const backdateUnusedMarks = (dayCount) =>
  api.db.rows(`UPDATE uploads SET unused_since = unused_since - $1 * interval '24 hours'`, [
    dayCount,
  ]);

async function openShopWithPhoto() {
  const seller = await openShop(api);
  const url = await uploadListingPhoto(seller.owner);
  const productPath = `/products/${seller.product.id}`;
  await seller.owner.patch(productPath, { photos: [url] });
  return { ...seller, url, productPath };
}

const reportProduct = ({ product }) =>
  market.buyer.post('/reports', { subject: 'product', subjectId: product.id, reason: 'scam' });

test('a deleted product’s photo is not served, even to its owner', async () => {
  const { owner, url, productPath } = await openShopWithPhoto();
  assert.equal(await getStatus(api.stranger, url), 200);
  await owner.delete(productPath);
  assert.equal(await getStatus(api.stranger, `${url}?size=thumb`), 404);
  assert.equal(await getStatus(owner, url), 404);
});

test('a photo removed from a product is served again once it is put back', async () => {
  const { owner, url, productPath } = await openShopWithPhoto();
  await owner.patch(productPath, { photos: [] });
  assert.equal(await getStatus(api.stranger, url), 404);
  await owner.patch(productPath, { photos: [url] });
  assert.equal(await getStatus(api.stranger, url), 200);
});

test('a deleted product’s photo stays while it is the business’s logo', async () => {
  const { id, owner, url, productPath } = await openShopWithPhoto();
  await owner.patch(`/businesses/${id}`, { logoUrl: url });
  await owner.delete(productPath);
  await runCleanupOver(GRACE_DAYS + 1);
  assert.equal(await getStatus(api.stranger, url), 200);
});

test('a deleted product’s photo stays while an order shows it', async () => {
  const seller = await openShopWithPhoto();
  await orderFrom(seller, market.buyer);
  await seller.owner.delete(seller.productPath);
  await runCleanupOver(GRACE_DAYS + 1);
  assert.equal(await getStatus(market.buyer, seller.url), 200);
});

test('a reported product’s photo outlasts its deletion for reviewers only', async () => {
  const seller = await openShopWithPhoto();
  await reportProduct(seller);
  await seller.owner.delete(seller.productPath);
  await runCleanupOver(GRACE_DAYS + 1);
  assert.equal(await getStatus(market.reviewer, seller.url), 200);
  assert.equal(await getStatus(api.stranger, seller.url), 404);
});

test('cleanup keeps the files of products, requests, messages and applications', async () => {
  const { url } = await openShopWithPhoto();
  await runCleanupOver(GRACE_DAYS + 1);
  assert.equal(await getStatus(api.stranger, url), 200);
  assert.equal(await getStatus(market.buyer, market.photoUrl), 200);
  assert.equal(await getStatus(market.buyer, market.message.photoUrl), 200);
  assert.equal(await getStatus(market.owner, market.docUrls[0]), 200);
});

test('every column that is named like a picture or holds an upload URL is a known reference', async () => {
  const columns = await api.db.rows(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name <> 'reply'`,
  );
  const found = [];
  for (const { tableName, columnName } of columns) {
    const holdsUrl = await api.db.row(
      `SELECT FROM "${tableName}" WHERE "${columnName}"::text LIKE '%/media/%' LIMIT 1`,
    );
    if (holdsUrl || /photo|logo|_urls?$/.test(columnName)) found.push(`${tableName}.${columnName}`);
  }
  const expected = UPLOAD_REFERENCES.map(({ table, column }) => `${table}.${column}`);
  assert.deepEqual(found.sort(), expected.sort());
});

test('an unused upload is kept for the grace period, then deleted with its files', async () => {
  const owner = await api.signIn();
  const url = await uploadListingPhoto(owner);
  await runCleanupOver(GRACE_DAYS - 1);
  assert.equal(await getStatus(owner, url), 200);
  await runCleanupOver(2);
  assert.equal(await getStatus(owner, url), 404);
  assert.deepEqual(await readdir(getOwnerDir(owner.user.id)), []);
});

test('the grace period starts when an upload stops being used', async () => {
  const { owner, url, productPath } = await openShopWithPhoto();
  await runCleanupOver(365);
  await owner.delete(productPath);
  await runCleanupOver(GRACE_DAYS - 1);
  assert.equal(isOnDisk(owner, url), true);
  await runCleanupOver(2);
  assert.equal(isOnDisk(owner, url), false);
});

test('an expired upload that is being attached while cleanup runs is kept', async () => {
  const { id, owner } = await openShop(api);
  const url = await uploadListingPhoto(owner);
  await deleteUnusedUploads(api);
  await backdateUnusedMarks(GRACE_DAYS + 1);

  let cleanup;
  await api.db.transaction(async (db) => {
    await requireOwnUploads({ db, user: owner.user }, [url], 'listing', 'logoUrl');
    await db.rows('UPDATE businesses SET logo_url = $1 WHERE id = $2', [url, id]);
    cleanup = deleteUnusedUploads(api);
    const selectWaiter =
      'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    await waitUntil(async () => assert.ok(await db.row(selectWaiter)));
  });
  await cleanup;
  assert.equal(await getStatus(api.stranger, url), 200);
});

for (const [description, { ageDays, isKnownUser = true, isKept }] of Object.entries({
  'an old file with no row is deleted': { ageDays: GRACE_DAYS + 1, isKept: false },
  'a recent file with no row is kept': { ageDays: 1, isKept: true },
  'a file of another database’s user is kept': { ageDays: 365, isKnownUser: false, isKept: true },
})) {
  test(description, async () => {
    const ownerDir = getOwnerDir(isKnownUser ? market.buyer.user.id : randomUUID());
    const filePath = path.join(ownerDir, `${randomUUID()}.full`);
    await mkdir(ownerDir, { recursive: true });
    await writeFile(filePath, picture);
    await utimes(filePath, 0, Date.now() / 1000 - ageDays * 86_400);
    await deleteOrphanFiles(api);
    assert.equal(existsSync(filePath), isKept);
  });
}

test('an old file that has a row is not an orphan', async () => {
  const { buyer, photoUrl } = market;
  await utimes(path.join(getOwnerDir(buyer.user.id), `${path.basename(photoUrl)}.full`), 0, 0);
  await deleteOrphanFiles(api);
  assert.equal(isOnDisk(buyer, photoUrl), true);
});

test('a write that fails part-way leaves no file', async () => {
  async function* failAfterOneChunk() {
    yield picture;
    throw new Error('ENOSPC');
  }
  const file = { id: randomUUID(), ownerId: randomUUID() };
  const sizes = { full: picture, thumb: failAfterOneChunk() };
  await assert.rejects(writeSizes(api.settings, file, sizes), { code: 'storage_unavailable' });
  assert.deepEqual(await readdir(getOwnerDir(file.ownerId)), []);
});

async function signInNearQuota(remainingBytes, age = '0') {
  const owner = await api.signIn();
  await api.db.rows(
    `INSERT INTO uploads (owner_id, purpose, content_type, byte_count, created_at)
     VALUES ($1, 'chat', 'image/jpeg', $2, now() - $3::interval)`,
    [owner.user.id, DAILY_QUOTA_BYTES - remainingBytes, age],
  );
  return owner;
}

test('concurrent uploads cannot pass the daily byte quota together', async () => {
  const pdf = Buffer.from('%PDF-1.4'.padEnd(1000));
  const owner = await signInNearQuota(2500);
  const uploads = Array.from({ length: 5 }, () => owner.upload('document', pdf));
  const results = await Promise.allSettled(uploads);
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 2);
  await assertApiError(owner.upload('document', pdf), 'upload_quota_exceeded');
});

test('uploads older than a day do not count against the quota', async () => {
  const owner = await signInNearQuota(0, '25 hours');
  assert.equal(await getStatus(owner, await uploadListingPhoto(owner)), 200);
});
