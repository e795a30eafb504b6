import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { readSettings } from '@askaround/backend/src/core/settings.js';

const DEFAULTS = {
  DATABASE_URL: `postgres://${encodeURIComponent(userInfo().username)}@localhost/askaround`,
  APP_SECRET: 'for development only, never a secret',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Askaround <hello@example.test>',
  MEDIA_DIR: fileURLToPath(new URL('../../.data/media', import.meta.url)),
  CURRENCY: 'NGN',
  HOST: '127.0.0.1',
};

const THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Production's settings, with a default for each. */
export function readDevSettings(env) {
  const settings = readSettings({ ...DEFAULTS, ...env });
  return { ...settings, ALLOWED_ORIGINS: [...settings.ALLOWED_ORIGINS, THIS_MACHINE] };
}
