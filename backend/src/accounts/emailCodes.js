import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { BACKUP_CODE_DIGITS, CODE_DIGITS } from '@askaround/common/schemas/accounts';
import { ApiError } from '../core/apiError.js';
import { isPermanentRejection } from '../core/mail.js';
import { keyedDigest } from '../core/secrets.js';
import { composeSignInMail } from './signInMail.js';

// Anyone can use up a short code's attempts and an address's hourly mails. So each mail also has a
// backup code, which is too long to guess, needs no attempt limit, and lasts the whole hour.
const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

// Shorter than the app's request timeout.
const DELIVERY_TIMEOUT_MS = 12_000;

const generateDigits = (length) => Array.from({ length }, () => randomInt(10)).join('');

const digestEmail = (settings, email) => keyedDigest(settings, 'email', email);
const digestCode = (settings, email, code) => keyedDigest(settings, 'code', email, code);

const storeCodes = ({ db, settings }, email, { code, backupCode }) =>
  db.rows(
    `WITH backup AS (
       INSERT INTO sign_in_backup_codes (digest, code_digest) VALUES ($4, $2))
     INSERT INTO sign_in_codes (email_digest, code_digest, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_digest) DO UPDATE
     SET code_digest = excluded.code_digest, expires_at = excluded.expires_at, tries = 0`,
    [
      digestEmail(settings, email),
      digestCode(settings, email, code),
      CODE_LIFETIME_MINUTES,
      digestCode(settings, email, backupCode),
    ],
  );

// The codes are stored after the mail is accepted, so that a failure leaves the previous code valid.
async function deliverCodes(ctx, email) {
  const { settings, mail, rateLimits, language } = ctx;
  const codes = {
    code: generateDigits(CODE_DIGITS),
    backupCode: generateDigits(BACKUP_CODE_DIGITS),
  };
  const message = composeSignInMail(language, { ...codes, minutes: CODE_LIFETIME_MINUTES });
  try {
    await mail.send({ to: email, ...message });
  } catch (cause) {
    await rateLimits.refundQuota('too_many_codes', digestEmail(settings, email));
    throw isPermanentRejection(cause)
      ? new ApiError('mail_rejected', {}, { field: 'email', cause })
      : new ApiError('mail_unavailable', {}, { cause });
  }
  await storeCodes(ctx, email, codes);
}

async function rejectAfterDeliveryTimeout() {
  await sleep(DELIVERY_TIMEOUT_MS, undefined, { ref: false });
  throw new ApiError('mail_unavailable');
}

/** Delivery continues after a timeout, so that a code which arrives late still works. */
export async function sendCode(ctx, email) {
  await ctx.rateLimits.consumeQuota('too_many_codes', digestEmail(ctx.settings, email));
  await Promise.race([deliverCodes(ctx, email), rejectAfterDeliveryTimeout()]);
}

// One statement counts the attempt and consumes the code, so parallel guesses gain nothing.
const attemptShortCode = (db, emailDigest, codeDigest) =>
  db.row(
    `WITH attempt AS (
       UPDATE sign_in_codes SET tries = CASE WHEN code_digest = $2 THEN $3 ELSE tries + 1 END
       WHERE email_digest = $1 AND expires_at > now() AND tries < $3
       RETURNING code_digest = $2 AS is_correct
     ), backup AS (
       DELETE FROM sign_in_backup_codes USING attempt WHERE is_correct AND code_digest = $2)
     SELECT is_correct FROM attempt`,
    [emailDigest, codeDigest, MAX_CODE_ATTEMPTS],
  );

const attemptBackupCode = (db, emailDigest, backupDigest) =>
  db.row(
    `WITH backup AS (
       DELETE FROM sign_in_backup_codes WHERE digest = $2 AND expires_at > now()
       RETURNING code_digest
     ), short_code AS (
       DELETE FROM sign_in_codes
       WHERE email_digest = $1 AND code_digest IN (SELECT code_digest FROM backup))
     SELECT EXISTS (SELECT FROM backup) AS is_correct`,
    [emailDigest, backupDigest],
  );

/** Consumes both codes of the mail that `code` came in, or throws. */
export async function redeemCode({ db, settings }, email, code) {
  const attemptCode = code.length === BACKUP_CODE_DIGITS ? attemptBackupCode : attemptShortCode;
  const attempt = await attemptCode(
    db,
    digestEmail(settings, email),
    digestCode(settings, email, code),
  );
  if (attempt?.isCorrect) return;
  throw new ApiError(attempt ? 'wrong_code' : 'code_expired', {}, { field: 'code' });
}

export async function deleteExpiredCodes(db) {
  await db.rows('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await db.rows('DELETE FROM sign_in_backup_codes WHERE expires_at < now()');
}
