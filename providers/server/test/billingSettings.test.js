import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { loadPlugin } from '@askaround/backend/src/core/plugins.js';

const folder = await mkdtemp(path.join(tmpdir(), 'askaround-keys-'));
after(() => rm(folder, { recursive: true }));

const load = (env) =>
  loadPlugin('BILLING_PROVIDER', { BILLING_PROVIDER: './providers/server/billing.js', ...env });

async function googleSettings(keyFileText) {
  const file = path.join(folder, 'key.json');
  await writeFile(file, keyFileText);
  return { GOOGLE_PLAY_PACKAGE: 'test.askaround', GOOGLE_PLAY_KEY_FILE: file };
}

test('the plug-in offers the stores that are set up', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const google = await googleSettings(
    JSON.stringify({
      client_email: 'billing@example.test',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  );
  const apple = { APPLE_BUNDLE_ID: 'test.askaround' };

  assert.deepEqual([...(await load(apple)).keys()], ['apple']);
  assert.deepEqual([...(await load({ ...apple, ...google })).keys()], ['apple', 'google']);
});

test('a missing or wrong setting is named at start-up', async () => {
  await assert.rejects(load({}), /set APPLE_BUNDLE_ID or GOOGLE_PLAY_PACKAGE/);
  await assert.rejects(load({ GOOGLE_PLAY_PACKAGE: 'a.b' }), /needs GOOGLE_PLAY_KEY_FILE/);
  await assert.rejects(load(await googleSettings('secret')), /JSON key of a service account$/);
  await assert.rejects(
    load({ APPLE_BUNDLE_ID: 'a.b', BILLING_TEST_ACCOUNTS: 'app-review' }),
    /BILLING_TEST_ACCOUNTS must list email addresses or account ids/,
  );
});

test('test accounts may mix email addresses and account ids', async () => {
  const BILLING_TEST_ACCOUNTS = `Review@Example.test, ${randomUUID()}`;
  assert.ok((await load({ APPLE_BUNDLE_ID: 'a.b', BILLING_TEST_ACCOUNTS })).has('apple'));
});
