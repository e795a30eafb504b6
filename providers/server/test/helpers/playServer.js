import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';

const EMAIL = 'billing@example.test';
const PURCHASE_PATH =
  /^\/androidpublisher\/v3\/applications\/test\.askaround\/purchases\/products\/(\w+)\/tokens\/([^/:?]+)(:consume)?$/;
const VOIDED_PATH = '/androidpublisher/v3/applications/test.askaround/purchases/voidedpurchases';
const VOIDED_PAGE_SIZE = 2;

/** Google's token and purchase calls on loopback, as its documents describe them. */
export async function startPlayServer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const play = { purchases: new Map(), voided: [], tokens: new Set(), outage: false };

  async function grantToken(request) {
    const form = new URLSearchParams(await text(request));
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
      algorithms: ['RS256'],
      issuer: EMAIL,
      audience: play.options.endpoints.tokenUrl,
    });
    const isRight =
      request.headers['content-type'].startsWith('application/x-www-form-urlencoded') &&
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      payload.exp - payload.iat <= 3600;
    if (!isRight) return [400];
    const token = randomUUID();
    play.tokens.add(`Bearer ${token}`);
    return [200, { access_token: token, expires_in: 3599, token_type: 'Bearer' }];
  }

  // Google omits empty fields, and sends 64-bit integers as strings.
  function listVoided(pageToken) {
    if (play.voided.length === 0) return {};
    const end = Number(pageToken) + VOIDED_PAGE_SIZE;
    return {
      voidedPurchases: play.voided.slice(Number(pageToken), end),
      ...(end < play.voided.length && { tokenPagination: { nextPageToken: String(end) } }),
    };
  }

  async function handleRequest(request) {
    if (play.outage) return [503];
    if (request.url === '/token') return grantToken(request).catch(() => [400]);
    if (!play.tokens.has(request.headers.authorization)) return [401];
    const { pathname, searchParams } = new URL(request.url, apiUrl);
    if (pathname === VOIDED_PATH) return [200, listVoided(searchParams.get('token'))];
    const [, sku, token = '', isConsume] = PURCHASE_PATH.exec(request.url) ?? [];
    const purchase = play.purchases.get(`${sku} ${decodeURIComponent(token)}`);
    if (!purchase || request.method !== (isConsume ? 'POST' : 'GET')) return [400];
    if (!isConsume) return [200, purchase];
    if (purchase.consumptionState === 1) return [400];
    Object.assign(purchase, { consumptionState: 1, acknowledgementState: 1 });
    return [204];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await handleRequest(request);
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;

  return Object.assign(play, {
    options: {
      packageName: 'test.askaround',
      serviceAccount: {
        email: EMAIL,
        privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      },
      endpoints: { apiUrl, tokenUrl: `${apiUrl}/token` },
    },
    /** Records a sale of the smallest pack. `record` is what Google holds about it. */
    sell(given, receipt = randomUUID()) {
      const record = { purchaseState: 0, consumptionState: 0, acknowledgementState: 0, ...given };
      play.purchases.set(`credits_50 ${receipt}`, record);
      return { packId: 'credits_50', store: 'google', receipt, record };
    },
    refund({ receipt, record }) {
      record.purchaseState = 1;
      play.voided.push({ purchaseToken: receipt, voidedTimeMillis: String(Date.now()) });
    },
    close: () => void server.close().closeAllConnections(),
  });
}
