import { z } from 'zod';
import { SetupError } from './program.js';

const word = z.string().trim();
const list = word.transform((value) => value.split(/[\s,]+/).filter(Boolean));
const whole = (min, max) => z.coerce.number().int().min(min).max(max);
const origin = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

const schema = z.object({
  DATABASE_URL: word.regex(/^postgres(ql)?:\/\//, 'must look like postgres://user@host/database'),
  APP_SECRET: word.min(16, 'must be at least 16 random characters'),
  SMTP_URL: word.regex(/^smtps?:\/\//, 'must look like smtps://user:password@host:465'),
  MAIL_FROM: word.includes('@', 'must hold an email address'),
  MEDIA_DIR: word,
  CURRENCY: word
    .toUpperCase()
    .pipe(z.enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code such as NGN')),
  PORT: whole(0, 65_535).default(4000),
  HOST: word.optional(),
  ALLOWED_ORIGINS: list.pipe(z.array(origin)).default([]),
  TRUSTED_PROXIES: whole(0, 10).default(0),
  DATABASE_POOL_SIZE: whole(2, 500).default(10),
  LOG_LEVEL: word
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  MATCH_THRESHOLD: z.coerce.number().min(0).max(1).default(0.55),
  GOOGLE_CLIENT_IDS: list.default([]),
});

function read(wanted, env) {
  const { data, error } = wanted.safeParse(env);
  if (data) return data;
  const faults = error.issues.map(({ path: [name], message }) =>
    env[name] === undefined ? `${name} is missing` : `${name}: ${message}`,
  );
  throw new SetupError(`Check the environment or .env: ${faults.join('; ')}.`);
}

export const readSettings = (env) => read(schema, env);

export const readDatabaseUrl = (env) => read(schema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
