import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { askFor, offerOn, openShop, orderFrom } from '@askaround/test/helpers/orders.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import fc from 'fast-check';
import {
  api,
  createReport,
  decideReport,
  listReportsOf,
  readReport,
  reviewer,
  sendMessage,
} from './fixtures.js';

const buyer = await api.signIn();

async function countResults({ id: businessId }, type = 'items') {
  return (await buyer.get('/search', { ...ORIGIN, businessId, type })).items.length;
}

async function reportShop(subject) {
  const seller = await openShop(api);
  const report = await createReport(
    buyer,
    subject,
    subject === 'product' ? seller.product : seller,
  );
  return { seller, report };
}

test('a dismissal closes every report of the subject, and its owner learns nothing', async () => {
  const { seller, report } = await reportShop('product');
  await createReport(await api.signIn(), 'product', seller.product);
  await decideReport(report, 'dismiss');

  assert.equal((await listReportsOf(seller.product, 'closed')).length, 2);
  assert.deepEqual((await seller.owner.get('/me/moderation')).items, []);
  assert.equal(await countResults(seller), 1);
});

test('hiding and suspending need a reason', async () => {
  const { report } = await reportShop('product');
  for (const action of ['hide', 'suspend']) {
    assert.ok(
      (await assertApiError(decideReport(report, action, ' '), 'invalid_input')).fields.reason,
    );
  }
});

test('a hidden product leaves the search until staff show it again, whatever its owner does', async () => {
  const { seller, report } = await reportShop('product');
  await decideReport(report, 'hide');
  await seller.owner.patch(`/products/${seller.product.id}`, { active: true, title: 'Rice' });
  assert.equal(await countResults(seller), 0);

  await decideReport(report, 'unhide');
  assert.equal(await countResults(seller), 1);
});

test('a hidden product cannot be ordered', async () => {
  const { seller, report } = await reportShop('product');
  await decideReport(report, 'hide');
  await assertApiError(orderFrom(seller, buyer), 'not_on_sale');
});

test('a hidden business leaves the search with its products', async () => {
  const { seller, report } = await reportShop('business');
  await decideReport(report, 'hide');
  assert.deepEqual([await countResults(seller), await countResults(seller, 'businesses')], [0, 0]);
});

test('a hidden request is gone for businesses, for good', async () => {
  const [seller, request] = [await openShop(api), await askFor(buyer)];
  const report = await createReport(seller.owner, 'request', request);
  await decideReport(report, 'hide');

  await assertApiError(seller.owner.get(`/requests/${request.id}`), 'not_found');
  await assertApiError(decideReport(report, 'unhide'), 'decision_unavailable');
});

test('a hidden chat is closed until staff show it again', async () => {
  const seller = await openShop(api);
  const conversation = await buyer.post('/conversations', { businessId: seller.id });
  await sendMessage(buyer, conversation, 'Hello');
  const report = await createReport(buyer, 'conversation', conversation);
  const listMessages = () => seller.owner.get(`/conversations/${conversation.id}/messages`);

  await decideReport(report, 'hide');
  await assertApiError(listMessages(), 'conversation_closed');
  await decideReport(report, 'unhide');
  assert.equal((await listMessages()).items.length, 1);
});

test('a suspended account is refused with the reason until it is restored', async () => {
  const { seller, report } = await reportShop('product');
  await decideReport(report, 'suspend');
  const { message } = await assertApiError(seller.owner.get('/credits'), 'account_suspended');
  assert.match(message, /Advance-fee scam/);

  await decideReport(report, 'restore');
  assert.equal((await seller.owner.get('/credits')).balance, 0);
});

test('a suspension ends the account’s offers and requests', async () => {
  const [{ seller, report }, otherSeller] = [await reportShop('product'), await openShop(api)];
  const offer = await offerOn(await askFor(buyer), seller);
  const request = await askFor(seller.owner);
  await decideReport(report, 'suspend');

  assert.equal((await buyer.get(`/offers/${offer.id}`)).status, 'withdrawn');
  await assertApiError(otherSeller.owner.get(`/requests/${request.id}`), 'not_found');
});

test('the owner reads the reason, but not who reported or decided', async () => {
  const { seller, report } = await reportShop('product');
  await decideReport(report, 'hide');
  const [{ id, createdAt, ...notice }] = (await seller.owner.get('/me/moderation')).items;
  assert.deepEqual(notice, {
    action: 'hide',
    subject: 'product',
    title: 'Jollof tray',
    reason: 'Advance-fee scam',
  });
});

for (const action of ['hide', 'suspend']) {
  test(`an owner who is away is mailed the reason for "${action}"`, async () => {
    const { seller, report } = await reportShop('product');
    await decideReport(report, action);
    await waitUntil(async () => {
      const { items } = await api.stranger.get('/dev/mail', { to: seller.owner.user.email });
      assert.match(items[0].text, /Advance-fee scam/);
    });
  });
}

test('reviewers see who made each earlier decision about the account', async () => {
  const { seller, report } = await reportShop('product');
  await decideReport(report, 'hide');
  const { decisions } = await readReport(await createReport(buyer, 'business', seller));
  assert.deepEqual(
    decisions.map(({ action, reviewerEmail }) => [action, reviewerEmail]),
    [['hide', reviewer.user.email]],
  );
});

test('of two equal decisions at once, one is recorded', async () => {
  const { report } = await reportShop('product');
  const outcomes = await Promise.allSettled([1, 2].map(() => decideReport(report, 'hide')));
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.code ?? []),
    ['decision_unavailable'],
  );
});

test('after any decisions, a business shows only while neither hidden nor suspended', async () => {
  const toggles = fc.array(fc.constantFrom('hidden', 'suspended'), { minLength: 3, maxLength: 6 });
  const ACTIONS = { hidden: ['unhide', 'hide'], suspended: ['restore', 'suspend'] };

  const property = fc.asyncProperty(toggles, async (flags) => {
    const { seller, report } = await reportShop('business');
    const state = { hidden: false, suspended: false };
    for (const flag of flags) {
      state[flag] = !state[flag];
      await decideReport(report, ACTIONS[flag][Number(state[flag])]);
      assert.equal(await countResults(seller), state.hidden || state.suspended ? 0 : 1);
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 10 });
});
