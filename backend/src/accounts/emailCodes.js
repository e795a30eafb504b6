import { randomInt } from 'node:crypto';
import { ApiError } from '../core/apiError.js';
import { keyedDigest } from '../core/secrets.js';

const VALID_MINUTES = 10;
const TRIES = 5;

const MAIL = {
  en: (code) => ({
    subject: 'Your Askaround sign-in code',
    text:
      `Your sign-in code is ${code}\n\n` +
      `It works once, for ${VALID_MINUTES} minutes. If you did not ask for it, ignore this email.`,
  }),
  fr: (code) => ({
    subject: 'Votre code de connexion Askaround',
    text:
      `Votre code de connexion est ${code}\n\n` +
      `Il est valable une fois, pendant ${VALID_MINUTES} minutes. ` +
      'Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  }),
};

export async function sendCode({ db, settings, mail, rateLimits, language }, email) {
  const emailDigest = keyedDigest(settings, 'email', email);
  await rateLimits.consumeQuota('too_many_codes', emailDigest);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // Sent before it is stored, so that a failure leaves the previous code working.
  try {
    await mail.send({ to: email, ...MAIL[language](code) });
  } catch (cause) {
    await rateLimits.refundQuota('too_many_codes', emailDigest);
    throw new ApiError('mail_unavailable', {}, { cause });
  }
  await db.rows(
    `INSERT INTO sign_in_codes (email_digest, code_digest, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_digest) DO UPDATE
     SET code_digest = excluded.code_digest, expires_at = excluded.expires_at, tries = 0`,
    [emailDigest, keyedDigest(settings, 'code', email, code), VALID_MINUTES],
  );
}

/** Counts the try and uses the code up in one statement, so parallel guesses gain nothing. */
export async function redeemCode({ db, settings }, email, code) {
  const attempt = await db.row(
    `UPDATE sign_in_codes SET tries = CASE WHEN code_digest = $2 THEN $3 ELSE tries + 1 END
     WHERE email_digest = $1 AND expires_at > now() AND tries < $3
     RETURNING code_digest = $2 AS is_right`,
    [keyedDigest(settings, 'email', email), keyedDigest(settings, 'code', email, code), TRIES],
  );
  if (attempt?.isRight) return;
  throw new ApiError(attempt ? 'wrong_code' : 'code_expired', {}, { field: 'code' });
}

export const deleteExpiredCodes = (db) =>
  db.rows('DELETE FROM sign_in_codes WHERE expires_at < now()');
