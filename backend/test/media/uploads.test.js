import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { canvas, jpeg } from '@askaround/test/helpers/pictures.js';
import sharp from 'sharp';
import { cleanContent } from '../../src/media/content.js';
import { queueEncode } from '../../src/media/encodeQueue.js';

const api = await startTestApi();
after(api.close);
const [owner, other] = await Promise.all([api.signIn(), api.signIn()]);

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
const getStatus = async (client, url) => (await client.send('get', url)).status;
const describeFile = async (url) =>
  sharp(await (await api.stranger.send('get', url)).arrayBuffer()).metadata();

test('a sideways photo with GPS tags is stored upright, resized and untagged', async () => {
  const photo = await canvas(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 36/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { url } = await owner.upload('listing', photo);

  const { width, height, exif, orientation } = await describeFile(url);
  assert.deepEqual([width, height, exif, orientation], [960, 1280, undefined, undefined]);
  assert.equal((await describeFile(`${url}?size=thumb`)).height, 320);
});

test('the type comes from the content', async () => {
  const webp = await owner.upload('listing', await canvas().webp().toBuffer());
  assert.equal(webp.contentType, 'image/webp');
  assert.equal((await owner.upload('document', PDF)).contentType, 'application/pdf');
  await assertApiError(owner.upload('listing', PDF), 'file_type');
  await assertApiError(
    owner.upload('listing', '<svg xmlns="http://www.w3.org/2000/svg"/>'),
    'file_type',
  );
  await assertApiError(owner.upload('listing', (await jpeg()).subarray(0, 40)), 'file_damaged');
  await assertApiError(owner.post('/media', { purpose: 'listing' }), 'file_missing');
});

for (const [shade, fill, expectedCorner] of [
  ['dark', '#111111', [255, 255, 255]],
  ['white', '#ffffff', [24, 33, 43]],
]) {
  test(`a ${shade} logo on a transparent background gets a background that contrasts`, async () => {
    const svg = `<svg width="64" height="64"><circle cx="32" cy="32" r="16" fill="${fill}"/></svg>`;
    const { url } = await owner.upload('listing', await sharp(Buffer.from(svg)).png().toBuffer());
    const thumb = sharp(await (await owner.send('get', `${url}?size=thumb`)).arrayBuffer());
    assert.equal((await thumb.metadata()).hasAlpha, false);
    assert.deepEqual([...(await thumb.raw().toBuffer()).subarray(0, 3)], expectedCorner);
  });
}

test('a photograph sent as a PNG is stored as a JPEG', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const photo = sharp({ create: { width: 600, height: 400, channels: 3, noise } });
  const { contentType } = await owner.upload('listing', await photo.png().toBuffer());
  assert.equal(contentType, 'image/jpeg');
});

test('a large picture that is cut short is refused as damaged', async () => {
  const photo = await jpeg(3000, 2000);
  await assertApiError(
    owner.upload('listing', photo.subarray(0, photo.length / 2)),
    'file_damaged',
  );
});

test('a progressive CMYK picture has a lower pixel limit, since it takes more memory', async () => {
  const photo = await canvas().toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
  // Only the header is read: its height and width follow the SOF2 marker.
  const sizeIndex = photo.indexOf(Buffer.from([0xff, 0xc2])) + 5;
  photo.writeUInt16BE(7000, sizeIndex);
  photo.writeUInt16BE(7000, sizeIndex + 2);
  await assertApiError(owner.upload('listing', photo), 'too_many_pixels');
});

test('another user’s picture does not wait behind one user’s large ones', async () => {
  const [large, small] = await Promise.all([jpeg(3000, 2000), jpeg()]);
  const finished = [];
  const clean = (bytes, ownerId) =>
    cleanContent(bytes, 'listing', ownerId).then(() => finished.push(ownerId));
  await Promise.all([
    ...Array.from({ length: 4 }, () => clean(large, 'flooder')),
    clean(large, 'large'),
    clean(small, 'small'),
  ]);
  assert.deepEqual(finished.slice(-2), ['flooder', 'flooder']);
});

test('one user can queue at most 60 MB of pictures', async () => {
  const picture = { bytes: Buffer.alloc(10 * 2 ** 20), pixelCount: 1 };
  const queued = Array.from({ length: 6 }, () => queueEncode('flooder', picture));
  await assert.rejects(queueEncode('flooder', picture), { code: 'upload_queue_full' });
  await Promise.all(queued);
});

test('a private file needs its reader’s token or a signed address', async () => {
  const { url } = await owner.upload('document', PDF);
  assert.equal(await getStatus(owner, url), 200);
  assert.equal(await getStatus(other, url), 404);
  assert.equal(await getStatus(api.stranger, url), 401);
  await assertApiError(other.get(`${url}/link`), 'not_found');

  const link = await owner.get(`${url}/link`);
  assert.equal(await getStatus(api.stranger, link.url), 200);
  assert.equal(await getStatus(api.stranger, link.url.replace('until=1', 'until=2')), 401);
});

test('a retried upload is stored once', async () => {
  const headers = { 'Idempotency-Key': 'one-upload' };
  const first = await owner.upload('chat', await jpeg(), headers);
  assert.deepEqual(await owner.upload('chat', await jpeg(), headers), first);
  await assertApiError(owner.upload('chat', await jpeg(10, 10), headers), 'key_reused');
});

test('an upload that loses a race with deleting the account is refused', async () => {
  const leaver = await api.signIn();
  let outcome;
  await api.db.transaction(async (db) => {
    await db.rows('DELETE FROM users WHERE id = $1', [leaver.user.id]);
    outcome = assertApiError(leaver.upload('document', PDF), 'not_found');
    await waitUntil(async () =>
      assert.ok(
        await db.row('SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))'),
      ),
    );
  });
  await outcome;
});
