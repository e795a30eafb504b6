import { once } from 'node:events';
import express from 'express';
import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

export const CLIENT_ID = 'askaround-test-client';

/** Google's part of a sign-in, on loopback. Its sign-in page at once approves `person`. */
export async function startIdentityProvider(person) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'current' }];

  const issue = (claims, key = privateKey) =>
    new SignJWT({
      iss: 'https://accounts.google.com',
      aud: CLIENT_ID,
      exp: Math.floor(Date.now() / 1000) + 600,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(key);

  const server = express()
    .get('/certs', (_request, response) => response.json({ keys }))
    .get('/authorize', async ({ query }, response) => {
      const idToken = await issue({ ...person, aud: query.client_id, nonce: query.nonce });
      response.redirect(
        `${query.redirect_uri}#${new URLSearchParams({ id_token: idToken, state: query.state })}`,
      );
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    issue,
    endpoints: { authorizationEndpoint: `${url}/authorize` },
    /** For startTestApi. */
    apiOptions: {
      env: { GOOGLE_CLIENT_IDS: `other-client, ${CLIENT_ID}` },
      googleKeys: createRemoteJWKSet(new URL(`${url}/certs`)),
    },
    close: () => server.close().closeAllConnections(),
  };
}
