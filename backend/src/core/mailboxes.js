import normalizeEmail from 'validator/lib/normalizeEmail.js';
import { countCall } from './rateLimits.js';
import { keyedDigest } from './secrets.js';

/** The mailbox that `email` delivers to, which is the same for all its aliases. */
export const normalizeMailbox = (email) =>
  // validator removes a `+tag` only for the providers that it knows.
  normalizeEmail(email.replace(/(?<=.)\+[^@]*@/, '@')) || email;

/**
 * Counts one mail to the mailbox of `email` against the rate limit of `code`, whoever sends it, and
 * throws that error past the limit. In a transaction, a rollback undoes the count.
 * With `senderId`, only that user's mails are counted.
 */
export async function consumeRecipientQuota(
  { db, settings, rateLimits },
  code,
  email,
  senderId = '',
) {
  const key = keyedDigest(settings, 'mailbox', senderId + normalizeMailbox(email));
  rateLimits.assertWithinLimit(await countCall(db, code, key));
}
