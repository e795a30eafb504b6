import { ApiError } from '../core/apiError.js';
import { digest, keyedDigest } from '../core/secrets.js';

const SIGNED_URL_TTL_MS = 5 * 60_000;

/**
 * Throws `not_found` unless `file` is public, a later domain's `mayRead` allows the caller, or the
 * caller uploaded it. A removed listing picture is gone for its uploader too.
 */
export async function requireReader(ctx, file) {
  if (file.isPublic) return;
  if (file.ownerId === ctx.user.id && file.purpose !== 'listing') return;
  for (const domain of ctx.domains) if (await domain.mayRead?.(ctx, file)) return;
  throw new ApiError('not_found');
}

const computeSignature = (settings, file, until) => keyedDigest(settings, 'media', file.id, until);

/** A URL that works briefly with no token, for viewers that can't send a header. */
export function createSignedUrl(settings, file) {
  const until = Date.now() + SIGNED_URL_TTL_MS;
  return `${file.url}?until=${until}&signature=${computeSignature(settings, file, until)}`;
}

// Digests are compared, so the time that it takes says nothing about the signature.
export const hasValidSignature = (settings, file, { until, signature = '' }) =>
  until > Date.now() && digest(signature) === digest(computeSignature(settings, file, until));
