import { ApiError } from '../core/apiError.js';
import { digest, keyedDigest } from '../core/secrets.js';

const LINK_LASTS_MS = 5 * 60_000;

export const isPublic = (file) => file.purpose === 'listing';

/** The uploader may read a file, and so may anyone whom a later domain vouches for. */
export async function requireReader(ctx, file) {
  if (isPublic(file) || file.ownerId === ctx.user.id) return;
  for (const domain of ctx.domains) if (await domain.mayRead?.(ctx, file)) return;
  throw new ApiError('not_found');
}

const signatureOf = (settings, file, until) => keyedDigest(settings, 'media', file.id, until);

/** An address that works briefly with no token, for viewers that can't send a header. */
export function signedUrl(settings, file) {
  const until = Date.now() + LINK_LASTS_MS;
  return `${file.url}?until=${until}&signature=${signatureOf(settings, file, until)}`;
}

// Digests are compared, so the time that it takes says nothing about the signature.
export const isSigned = (settings, file, { until, signature = '' }) =>
  until > Date.now() && digest(signature) === digest(signatureOf(settings, file, until));
