import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { canvas, jpeg } from '@askaround/test/helpers/pictures.js';
import sharp from 'sharp';

const api = await startTestApi();
after(api.close);
const [owner, other] = await Promise.all([api.signIn(), api.signIn()]);

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
const statusOf = async (client, url) => (await client.send('get', url)).status;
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

test('a private file needs its reader’s token or a signed address', async () => {
  const { url } = await owner.upload('document', PDF);
  assert.equal(await statusOf(owner, url), 200);
  assert.equal(await statusOf(other, url), 404);
  assert.equal(await statusOf(api.stranger, url), 401);
  await assertApiError(other.get(`${url}/link`), 'not_found');

  const link = await owner.get(`${url}/link`);
  assert.equal(await statusOf(api.stranger, link.url), 200);
  assert.equal(await statusOf(api.stranger, link.url.replace('until=1', 'until=2')), 401);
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
