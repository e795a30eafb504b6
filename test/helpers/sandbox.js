import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readEnvironment } from '@askaround/backend/src/core/program.js';
import { createDatabase, dropDatabase, siblingUrl } from '@askaround/dev-server/databases.js';
import { readDevSettings } from '@askaround/dev-server/settings.js';

/** An empty database, on the server that DATABASE_URL names, and a media folder: `{env, remove}`. */
export async function createSandbox() {
  const { DATABASE_URL } = readDevSettings(readEnvironment());
  const env = {
    DATABASE_URL: siblingUrl(DATABASE_URL, `askaround_test_${randomBytes(6).toString('hex')}`),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'askaround-media-')),
    PORT: '0',
    DEV_RATE_LIMITS: 'off',
  };
  await createDatabase(env.DATABASE_URL);
  return {
    env,
    async remove() {
      await dropDatabase(env.DATABASE_URL);
      await rm(env.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
