import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { isTestAccount } from './testAccounts.js';

const GOOGLE = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com',
};
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// The token request and the API request must both fit in the app's 15 s timeout.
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
const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: z.coerce.number() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).default({}),
});

const fetchWithTimeout = (url, options) =>
  fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });

async function readBody(response) {
  const body = await response.text();
  if (!response.ok) throw new Error(`Google answered ${response.status}: ${body.slice(0, 500)}`);
  return body;
}

/** Returns a function that calls Google as the service account. */
async function createClient({ email, privateKey }, tokenUrl) {
  const key = await importPKCS8(privateKey, 'RS256');
  let grant;

  async function fetchAccessToken() {
    const now = Math.floor(Date.now() / 1000);
    const claims = { iss: email, scope: SCOPE, aud: tokenUrl, iat: now, exp: now + 3600 };
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .sign(key),
    });
    const response = await fetchWithTimeout(tokenUrl, { method: 'POST', body });
    const issued = grantSchema.parse(JSON.parse(await readBody(response)));
    const renewAt = Date.now() + issued.expires_in * 1000 - RENEW_EARLY_MS;
    return { token: issued.access_token, renewAt };
  }

  return async (method, url) => {
    if (!grant || grant.renewAt <= Date.now()) grant = await fetchAccessToken();
    const headers = { Authorization: `Bearer ${grant.token}` };
    const response = await fetchWithTimeout(url, { method, headers });
    if (response.status === 401) grant = undefined;
    return response;
  };
}

/** Checks and consumes one-time products through the Google Play Developer API. */
export async function createGoogleStore({
  packageName,
  serviceAccount,
  testAccounts,
  endpoints = GOOGLE,
}) {
  const callApi = await createClient(serviceAccount, endpoints.tokenUrl);
  const purchasesUrl = `${endpoints.apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getPurchaseUrl = ({ packId, receipt }) =>
    `${purchasesUrl}/products/${packId}/tokens/${encodeURIComponent(receipt)}`;

  async function findPurchase(purchase) {
    // Encoding leaves dots alone, and in an address they would name another path.
    if (/^\.+$/.test(purchase.receipt)) return undefined;
    const response = await callApi('GET', getPurchaseUrl(purchase));
    if (NO_SUCH_PURCHASE.includes(response.status)) return undefined;
    return purchaseSchema.parse(JSON.parse(await readBody(response)));
  }

  return {
    async verify(purchase) {
      const found = await findPurchase(purchase);
      if (found?.purchaseState === STATE.pending) return { status: 'pending' };

      const accountId = found?.obfuscatedExternalAccountId;
      const isPaid =
        found?.purchaseState === STATE.bought &&
        (found.productId ?? purchase.packId) === purchase.packId &&
        (found.purchaseType !== TEST_PURCHASE ||
          isTestAccount(testAccounts, accountId, purchase.account));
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
      const found = await findPurchase(purchase);
      // The phone consumes it too, and is often first.
      if (found?.purchaseState !== STATE.bought || found.consumptionState === CONSUMED) return;
      await readBody(await callApi('POST', `${getPurchaseUrl(purchase)}:consume`));
    },

    /** Purchases voided in the last 30 days, which is Google's default and longest period. */
    async listRefunds() {
      const voided = [];
      let pageToken;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
        const response = await callApi('GET', `${purchasesUrl}/voidedpurchases${query}`);
        const page = voidedPageSchema.parse(JSON.parse(await readBody(response)));
        voided.push(...page.voidedPurchases);
        pageToken = page.tokenPagination.nextPageToken;
      } while (pageToken);
      return voided.map(({ purchaseToken, voidedTimeMillis }) => ({
        transactionId: purchaseToken,
        isRefunded: true,
        changedAt: new Date(voidedTimeMillis),
      }));
    },
  };
}
