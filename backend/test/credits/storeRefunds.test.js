import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { billingStandIn } from '@askaround/dev-server/standIns/billing.js';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { getBalance, boost, topUp } from '@askaround/test/helpers/credits.js';
import { openShop } from '@askaround/test/helpers/orders.js';
import fc from 'fast-check';

const store = {
  ...billingStandIn.get('dev'),
  readNotification: async ({ refund }) =>
    refund && [{ ...refund, changedAt: new Date(refund.changedAt) }],
};
const api = await startTestApi({ billing: new Map([['dev', store]]) });
after(api.close);

const sendStoreNotification = (transactionId, isRefunded, changedAt) =>
  api.stranger.post('/credits/store-notifications', {
    refund: { transactionId, isRefunded, changedAt },
  });
const sendRefund = (receipt) => sendStoreNotification(receipt, true, 1);
const sendReversal = (receipt) => sendStoreNotification(receipt, false, 2);

/** An owner who bought 50 credits with `receipt`, and then a boost of each of `boostDays`. */
async function buyAndSpend(...boostDays) {
  const { owner, product } = await openShop(api);
  const receipt = randomUUID();
  await topUp(owner, { receipt });
  for (const days of boostDays) await boost(owner, product.id, days);
  return { owner, receipt };
}

test('a refunded pack loses its credits, and the ledger says why', async () => {
  const { owner, receipt } = await buyAndSpend();
  await topUp(owner, { packId: 'credits_150' });
  await sendRefund(receipt);

  const {
    balance,
    items: [{ kind, reason, amount }],
  } = await owner.get('/credits');
  assert.deepEqual([balance, kind, reason, amount], [150, 'refund', 'store_refund', -50]);
});

test('a refund of a spent pack stops at a balance of 0', async () => {
  for (const boostDays of [[3], [3, 1, 1]]) {
    const { owner, receipt } = await buyAndSpend(...boostDays);
    await sendRefund(receipt);
    assert.equal(await getBalance(owner), 0);
  }
});

test('a reversal gives back only what the refund took', async () => {
  const { owner, receipt } = await buyAndSpend(3);
  await sendRefund(receipt);
  await sendReversal(receipt);
  assert.equal(await getBalance(owner), 20);
});

test('a receipt refunded before it is redeemed is refused until the refund is reversed', async () => {
  const [buyer, receipt] = [await api.signIn(), randomUUID()];
  await sendRefund(receipt);
  await assertApiError(topUp(buyer, { receipt }), 'purchase_refunded');
  await sendReversal(receipt);
  assert.equal((await topUp(buyer, { receipt })).balance, 50);
});

test('a refund that races its top-up leaves no credits', async () => {
  const buyer = await api.signIn();
  const receipts = Array.from({ length: 10 }, () => randomUUID());
  const redeem = (receipt) =>
    topUp(buyer, { receipt }).catch(({ code }) => assert.equal(code, 'purchase_refunded'));
  await Promise.all(receipts.flatMap((receipt) => [redeem(receipt), sendRefund(receipt)]));
  assert.equal(await getBalance(buyer), 0);
});

test('a refund for a deleted account is acknowledged', async () => {
  const { owner, receipt } = await buyAndSpend();
  await owner.delete('/me');
  assert.deepEqual(await sendRefund(receipt), {});
});

test('a notification that no store authenticates is refused', async () => {
  await assertApiError(
    api.stranger.post('/credits/store-notifications', {}),
    'bad_store_notification',
  );
});

test('however notifications are repeated or reordered, the store’s latest one decides', async () => {
  const buyer = await api.signIn();
  await topUp(buyer, { packId: 'credits_500' });
  const isRefundAt = (changedAt) => changedAt % 3 !== 2;

  const property = fc.asyncProperty(fc.array(fc.nat(5), { minLength: 1 }), async (timestamps) => {
    const receipt = randomUUID();
    const { balance } = await topUp(buyer, { receipt });
    await Promise.all(
      timestamps.map((changedAt) =>
        sendStoreNotification(receipt, isRefundAt(changedAt), changedAt),
      ),
    );
    assert.equal(await getBalance(buyer), balance - (isRefundAt(Math.max(...timestamps)) ? 50 : 0));
  });
  await fc.assert(property, { seed: 17, numRuns: 25 });
});
