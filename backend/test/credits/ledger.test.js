import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, ORIGIN, shop } from '@askaround/test/helpers/catalogue.js';
import { boost, topUp } from '@askaround/test/helpers/credits.js';
import fc from 'fast-check';

const api = await startTestApi();
after(api.close);

const ACTIONS = {
  topUp: (actor, _other, pick) => topUp(actor, { receipt: `${actor.user.id} ${pick}` }),
  borrowReceipt: (actor, other, pick) => topUp(actor, { receipt: `${other.user.id} ${pick}` }),
  refer: (actor, other) => actor.post('/me/referral', { code: other.user.referralCode }),
  boost: (actor, _other, pick) => boost(actor, actor.products[pick].id, [1, 3, 7][pick]),
  removeProduct: (actor, _other, pick) => actor.delete(`/products/${actor.products[pick].id}`),
  // In sequence, so that a refund does not depend on the order in which concurrent calls commit.
  async removeBoostedProduct(actor, other, pick) {
    await ACTIONS.topUp(actor, other, pick);
    await boost(actor, actor.products[pick].id, 3);
    await ACTIONS.removeProduct(actor, other, pick);
  },
  async raise(actor) {
    const request = { category: 'stuffs', text: 'A second-hand bicycle', ...ORIGIN };
    const { id } = await actor.post('/requests', request);
    await actor.post('/credits/spend', { kind: 'raise', requestId: id });
  },
};

const step = fc.record({
  action: fc.constantFrom('topUp', 'boost', 'boost', ...Object.keys(ACTIONS)),
  who: fc.nat(1),
  pick: fc.nat(2),
});
const bursts = fc.array(fc.array(step, { minLength: 1, maxLength: 6 }), {
  minLength: 3,
  maxLength: 6,
});

async function newSeller() {
  const [{ ownerEmail, products }] = await loadShops(
    api,
    shop('Shop', { products: ['Rice', 'Beans', 'Yam'] }),
  );
  return { ...(await api.signIn(ownerEmail)), products };
}

test('whatever happens at once, a balance is the sum of its ledger and never below 0', async () => {
  const kindsSeen = new Set();
  const property = fc.asyncProperty(bursts, async (plan) => {
    const pair = [await newSeller(), await newSeller()];
    const run = ({ action, who, pick }) =>
      ACTIONS[action](pair[who], pair[1 - who], pick).catch((error) => {
        assert.ok(error.status < 500, error.message);
      });
    for (const burst of plan) await Promise.all(burst.map(run));

    for (const seller of pair) {
      const { balance, items } = await seller.get('/credits', { limit: 50 });
      let sum = 0;
      for (const { kind, amount } of items.toReversed()) {
        kindsSeen.add(kind);
        sum += amount;
        assert.ok(sum >= 0);
      }
      assert.equal(balance, sum);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
  assert.deepEqual([...kindsSeen].sort(), ['boost', 'raise', 'referral', 'refund', 'topup']);
});
