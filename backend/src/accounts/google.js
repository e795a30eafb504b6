import { email } from '@askaround/common/schemas/fields';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { ApiError } from '../core/apiError.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Where Google publishes its signing keys. Nothing is fetched until someone signs in with it. */
export const googleKeys = createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs'));

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email,
  email_verified: z.literal([true, 'true']),
  hd: z.string().optional(),
});

/** Checks an id token, and returns who it names. */
export async function readGoogleToken({ settings, googleKeys }, idToken) {
  if (settings.GOOGLE_CLIENT_IDS.length === 0) throw new ApiError('social_unavailable');

  let outage;
  const findKey = (header) =>
    googleKeys(header).catch((cause) => {
      const isTokensFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (!isTokensFault) outage = new ApiError('social_unavailable', {}, { cause });
      throw cause;
    });

  try {
    const { payload } = await jwtVerify(idToken, findKey, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: settings.GOOGLE_CLIENT_IDS,
      requiredClaims: ['exp'],
    });
    const claims = claimsSchema.parse(payload);
    return {
      authId: `google:${claims.sub}`,
      email: claims.email,
      nonce: claims.nonce,
      // Any other mailbox may have changed hands since Google checked it.
      provesEmail: claims.email.endsWith('@gmail.com') || Boolean(claims.hd),
    };
  } catch {
    throw outage ?? new ApiError('bad_id_token');
  }
}
