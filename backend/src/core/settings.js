import { existsSync } from 'node:fs';
import { z } from 'zod';
import { SetupError } from './program.js';

const text = z.string().trim();
const list = text.transform((value) => value.split(/[\s,]+/).filter(Boolean));
const createIntegerSchema = (min, max) => z.coerce.number().int().min(min).max(max);
const origin = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const schema = z.object({
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must look like postgres://user@host/database'),
  APP_SECRET: text.min(16, 'must be at least 16 random characters'),
  SMTP_URL: text.regex(/^smtps?:\/\//, 'must look like smtps://user:password@host:465'),
  MAIL_FROM: text.includes('@', 'must hold an email address'),
  MEDIA_DIR: text,
  CURRENCY: text
    .toUpperCase()
    .pipe(z.enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code such as NGN')),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  HOST: text.optional(),
  ALLOWED_ORIGINS: list.pipe(z.array(origin)).default([]),
  // A client on another machine cannot connect from these addresses, so it cannot forge its own.
  TRUSTED_PROXIES: z
    .union(
      [createIntegerSchema(0, 10), list.pipe(z.array(network))],
      'must be IP addresses, CIDR ranges or a number of proxies',
    )
    .default(['127.0.0.1', '::1']),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 500).default(10),
  LOG_LEVEL: text
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  MATCH_THRESHOLD: z.coerce.number().min(0).max(1).default(0.55),
  LOCAL_WORDS_FILE: z.string().trim().refine(existsSync, 'must be the path of a file').optional(),
  GOOGLE_CLIENT_IDS: list.default([]),
});

function parseSettings(settingsSchema, env) {
  const { data, error } = settingsSchema.safeParse(env);
  if (data) return data;
  const problems = error.issues.map(({ path: [name], message }) =>
    env[name] === undefined ? `${name} is missing` : `${name}: ${message}`,
  );
  throw new SetupError(`Check the environment or .env: ${problems.join('; ')}.`);
}

export const readSettings = (env) => parseSettings(schema, env);

export const readDatabaseUrl = (env) =>
  parseSettings(schema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
