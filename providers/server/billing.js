import { readFile } from 'node:fs/promises';
import { email, id } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { createAppleStore } from './src/billing/apple.js';
import { createGoogleStore } from './src/billing/google.js';

const keyFileSchema = z.object({ client_email: z.string(), private_key: z.string() });

function readTestAccounts(list = '') {
  const { data } = z.array(z.union([id, email])).safeParse(list.split(/[\s,]+/).filter(Boolean));
  if (!data) throw new Error('BILLING_TEST_ACCOUNTS must list email addresses or account ids');
  return data;
}

async function readServiceAccount(path) {
  if (!path) throw new Error('GOOGLE_PLAY_PACKAGE needs GOOGLE_PLAY_KEY_FILE');
  const text = await readFile(path, 'utf8');
  try {
    const key = keyFileSchema.parse(JSON.parse(text));
    return { email: key.client_email, privateKey: key.private_key };
  } catch {
    // The parser's own message would quote the key.
    throw new Error('GOOGLE_PLAY_KEY_FILE must be the JSON key of a service account');
  }
}

/** The plug-in for BILLING_PROVIDER: receipt checks for whichever app stores are set up. */
export default async function createBilling(env) {
  const readSetting = (name) => env[name]?.trim();
  const [bundleId, packageName] = [
    readSetting('APPLE_BUNDLE_ID'),
    readSetting('GOOGLE_PLAY_PACKAGE'),
  ];
  if (!bundleId && !packageName) throw new Error('set APPLE_BUNDLE_ID or GOOGLE_PLAY_PACKAGE');
  const testAccounts = readTestAccounts(readSetting('BILLING_TEST_ACCOUNTS'));

  const stores = new Map();
  if (bundleId) stores.set('apple', createAppleStore({ bundleId, testAccounts }));
  if (packageName) {
    const serviceAccount = await readServiceAccount(readSetting('GOOGLE_PLAY_KEY_FILE'));
    stores.set('google', await createGoogleStore({ packageName, serviceAccount, testAccounts }));
  }
  return stores;
}
