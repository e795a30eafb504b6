import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

const GOOGLE = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com',
};
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// Signing in and asking must both fit in the 15 seconds that the app waits.
const TIMEOUT_MS = 6000;
const RENEW_EARLY_MS = 60_000;

const STATE = { bought: 0, pending: 2 };
const CONSUMED = 1;
const TEST_PURCHASE = 0;
// What Google answers for a token that is malformed, unknown or too old.
const NO_SUCH_PURCHASE = [400, 404, 410];

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const purchaseSchema = z.object({
  purchaseState: z.int(),
  consumptionState: z.int(),
  productId: z.string().optional(),
  purchaseType: z.int().optional(),
  quantity: z.int().min(1).default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const send = (url, options) => fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });

async function bodyOf(response) {
  const body = await response.text();
  if (!response.ok) throw new Error(`Google answered ${response.status}: ${body.slice(0, 500)}`);
  return body;
}

/** Returns a function that calls Google as the service account. */
async function createClient({ email, privateKey }, tokenUrl) {
  const key = await importPKCS8(privateKey, 'RS256');
  let grant;

  async function signIn() {
    const now = Math.floor(Date.now() / 1000);
    const claims = { iss: email, scope: SCOPE, aud: tokenUrl, iat: now, exp: now + 3600 };
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .sign(key),
    });
    const response = await send(tokenUrl, { method: 'POST', body });
    const given = grantSchema.parse(JSON.parse(await bodyOf(response)));
    const renewAt = Date.now() + given.expires_in * 1000 - RENEW_EARLY_MS;
    return { token: given.access_token, renewAt };
  }

  return async (method, url) => {
    if (!grant || grant.renewAt <= Date.now()) grant = await signIn();
    const headers = { Authorization: `Bearer ${grant.token}` };
    const response = await send(url, { method, headers });
    if (response.status === 401) grant = undefined;
    return response;
  };
}

/** Checks and consumes one-time products through the Google Play Developer API. */
export async function createGoogleStore({
  packageName,
  serviceAccount,
  testAccounts,
  at = GOOGLE,
}) {
  const call = await createClient(serviceAccount, at.tokenUrl);
  const urlOf = ({ packId, receipt }) =>
    `${at.apiUrl}/androidpublisher/v3/applications/${packageName}` +
    `/purchases/products/${packId}/tokens/${encodeURIComponent(receipt)}`;

  async function lookUp(purchase) {
    // Encoding leaves dots alone, and in an address they would name another path.
    if (/^\.+$/.test(purchase.receipt)) return undefined;
    const response = await call('GET', urlOf(purchase));
    if (NO_SUCH_PURCHASE.includes(response.status)) return undefined;
    return purchaseSchema.parse(JSON.parse(await bodyOf(response)));
  }

  return {
    async verify(purchase) {
      const found = await lookUp(purchase);
      if (found?.purchaseState === STATE.pending) return { status: 'pending' };

      const accountId = found?.obfuscatedExternalAccountId;
      const isPaid =
        found?.purchaseState === STATE.bought &&
        (found.productId ?? purchase.packId) === purchase.packId &&
        (found.purchaseType !== TEST_PURCHASE || testAccounts.includes(accountId));
      if (!isPaid) return { status: 'invalid' };
      return {
        status: 'paid',
        transactionId: purchase.receipt,
        quantity: found.quantity,
        accountId,
      };
    },

    /** Consuming also acknowledges, without which Google refunds the buyer after three days. */
    async finish(purchase) {
      const found = await lookUp(purchase);
      // The phone consumes it too, and is often first.
      if (found?.purchaseState !== STATE.bought || found.consumptionState === CONSUMED) return;
      await bodyOf(await call('POST', `${urlOf(purchase)}:consume`));
    },
  };
}
