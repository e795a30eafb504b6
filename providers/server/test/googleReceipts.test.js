import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pollStoreRefunds } from '@askaround/backend/src/credits/storeRefunds.js';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { createGoogleStore } from '../src/billing/google.js';
import { startPlayServer } from './helpers/playServer.js';

const play = await startPlayServer();
const testAccounts = [];
const store = await createGoogleStore({ ...play.options, testAccounts });
const api = await startTestApi({ billing: new Map([['google', store]]) });
after(api.close);
after(play.close);

const createSale = (client, given, receipt) =>
  play.sell({ obfuscatedExternalAccountId: client.user.id, ...given }, receipt);
const topUp = (client, sale) => client.post('/credits/topup', sale);

test('a purchase is credited, then consumed, and counts once', async () => {
  const buyer = await api.signIn();
  const sale = createSale(buyer, {}, 'odd/token?with#signs');

  const line = await topUp(buyer, sale);
  assert.equal(line.balance, 50);
  await waitUntil(() => assert.equal(sale.record.consumptionState, 1));
  assert.deepEqual(await topUp(buyer, sale), line);
});

test('several packs in one purchase are all credited', async () => {
  const buyer = await api.signIn();
  assert.equal((await topUp(buyer, createSale(buyer, { quantity: 3 }))).balance, 150);
});

test('a purchase waits, unconsumed, for the account that made it', async () => {
  const [buyer, other] = await Promise.all([api.signIn(), api.signIn()]);
  const sale = createSale(buyer);

  await assertApiError(topUp(other, sale), 'bought_by_other_account');
  assert.equal(sale.record.consumptionState, 0);
  assert.equal((await topUp(buyer, sale)).balance, 50);
});

test('a pending purchase is credited once it is paid', async () => {
  const buyer = await api.signIn();
  const sale = createSale(buyer, { purchaseState: 2 });

  await assertApiError(topUp(buyer, sale), 'payment_pending');
  sale.record.purchaseState = 0;
  assert.equal((await topUp(buyer, sale)).balance, 50);
});

test('cancelled, unknown and relabelled purchases are refused', async () => {
  const buyer = await api.signIn();
  for (const sale of [
    createSale(buyer, { purchaseState: 1 }),
    createSale(buyer, { productId: 'something_cheaper' }),
    { ...createSale(buyer), packId: 'credits_500' },
    { ...createSale(buyer), receipt: 'unknown' },
    { ...createSale(buyer), receipt: '..' },
  ]) {
    await assertApiError(topUp(buyer, sale), 'bad_receipt');
  }
  assert.equal((await buyer.get('/credits')).balance, 0);
});

test('a test purchase counts only for a listed account', async () => {
  const tester = await api.signIn();
  const sale = createSale(tester, { purchaseType: 0 });

  await assertApiError(topUp(tester, sale), 'bad_receipt');
  testAccounts.push(tester.user.id);
  assert.equal((await topUp(tester, sale)).balance, 50);
});

test('a test account can be listed by its email, once that is proven', async () => {
  const tester = await api.signIn();
  const sale = createSale(tester, { purchaseType: 0 });
  const setProven = (isProven) =>
    api.db.rows('UPDATE users SET email_is_proven = $2 WHERE id = $1', [tester.user.id, isProven]);
  testAccounts.push(tester.user.email);

  await setProven(false);
  await assertApiError(topUp(tester, sale), 'bad_receipt');
  await setProven(true);
  assert.equal((await topUp(tester, sale)).balance, 50);
});

test('polling takes back each voided purchase once, through every page', async () => {
  const buyer = await api.signIn();
  const sales = Array.from({ length: 5 }, () => createSale(buyer));
  for (const sale of sales) await topUp(buyer, sale);
  assert.deepEqual(await store.listRefunds(), []);

  for (const sale of sales.slice(0, 3)) play.refund(sale);
  await pollStoreRefunds(api);
  await pollStoreRefunds(api);
  assert.equal((await buyer.get('/credits')).balance, 100);
});

test('while Google is down the answer is 503, and the receipt stays good', async () => {
  const buyer = await api.signIn();
  const sale = createSale(buyer);

  play.outage = true;
  assert.equal((await assertApiError(topUp(buyer, sale), 'top_ups_unavailable')).status, 503);
  play.outage = false;
  assert.equal((await topUp(buyer, sale)).balance, 50);
});

test('finishing a purchase that the phone has consumed is no failure', async () => {
  await assert.doesNotReject(store.finish(play.sell({ consumptionState: 1 })));
});

test('an access token is reused until Google refuses it', async (t) => {
  const quiet = await startPlayServer();
  t.after(quiet.close);
  const { verify } = await createGoogleStore({ ...quiet.options, testAccounts });
  const sale = quiet.sell();

  await verify(sale);
  await verify(sale);
  assert.equal(quiet.tokens.size, 1);

  quiet.tokens.clear();
  await assert.rejects(verify(sale), /401/);
  assert.equal((await verify(sale)).status, 'paid');
});
