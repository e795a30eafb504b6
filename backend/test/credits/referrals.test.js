import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { balanceOf, topUp } from '@askaround/test/helpers/credits.js';

const api = await startTestApi();
after(api.close);

const people = (count) => Promise.all(Array.from({ length: count }, () => api.signIn()));
const refer = (host, guest) => guest.post('/me/referral', { code: host.user.referralCode });
const postRequest = (buyer) =>
  buyer.post('/requests', { category: 'food', text: 'Lunch for twelve people', ...ORIGIN });
const statusOf = async (client) => (await client.get('/credits')).referral;

const awardsOf = (...clients) =>
  Promise.all(
    clients.map(async (client) => {
      const { items } = await client.get('/credits');
      return items.filter(({ kind }) => kind === 'referral').map(({ amount }) => amount);
    }),
  );

test('acceptance 2: a first top-up after entering a code puts +20 in both ledgers', async () => {
  const [host, guest] = await people(2);
  assert.equal(await statusOf(guest), 'open');
  assert.equal((await refer(host, guest)).referredBy, host.user.id);
  assert.equal(await statusOf(guest), 'pending');
  assert.deepEqual(await awardsOf(host, guest), [[], []]);

  assert.equal((await topUp(guest)).balance, 70);
  assert.deepEqual(await awardsOf(host, guest), [[20], [20]]);
  assert.equal(await balanceOf(host), 20);
  assert.equal(await statusOf(guest), 'settled');
});

test('a first request pays the referral too', async () => {
  const [host, guest] = await people(2);
  await refer(host, guest);
  await postRequest(guest);
  assert.deepEqual(await awardsOf(host, guest), [[20], [20]]);
});

test('top-ups and requests in parallel pay a referral once', async () => {
  const [host, guest] = await people(2);
  await refer(host, guest);
  await Promise.all([1, 2, 3, 4].flatMap(() => [topUp(guest), postRequest(guest)]));
  assert.deepEqual(await awardsOf(host, guest), [[20], [20]]);
});

test('a code that races the first top-up is either paid or refused', async () => {
  for (let round = 0; round < 5; round++) {
    const [host, guest] = await people(2);
    const [, entry] = await Promise.allSettled([topUp(guest), refer(host, guest)]);
    const award = entry.reason?.code === 'referral_too_late' ? [] : [20];
    assert.deepEqual(await awardsOf(host, guest), [award, award]);
  }
});

test('a code pasted with spaces or in another case is accepted', async () => {
  const [host, guest] = await people(2);
  const code = ` ${host.user.referralCode.toLowerCase().replace(/..../, '$& ')}\n`;
  assert.equal((await guest.post('/me/referral', { code })).referredBy, host.user.id);
});

test('an own, unknown or second code is refused beside the field', async () => {
  const [host, other, guest] = await people(3);
  assert.ok((await assertApiError(refer(guest, guest), 'own_referral_code')).fields.code);
  await assertApiError(guest.post('/me/referral', { code: 'NOBODY' }), 'unknown_referral_code');
  await refer(host, guest);
  await assertApiError(refer(other, guest), 'already_referred');
});

test('a code comes too late after the first top-up or request', async () => {
  const [host, payer, asker] = await people(3);
  await Promise.all([topUp(payer), postRequest(asker)]);
  await assertApiError(refer(host, payer), 'referral_too_late');
  await assertApiError(refer(host, asker), 'referral_too_late');
});

test('people cannot refer one another in a ring, even at the same moment', async () => {
  for (const size of [2, 3]) {
    const ring = await people(size);
    const entries = ring.map((guest, index) => refer(ring.at(index - 1), guest));
    const codes = (await Promise.allSettled(entries)).flatMap(({ reason }) => reason?.code ?? []);
    assert.deepEqual(codes, ['referral_loop']);
  }
});

test('deleting an account and signing up again earns no second award', async () => {
  const [host, guest] = await people(2);
  await refer(host, guest);
  await topUp(guest);
  await guest.delete('/me');

  const again = await api.signIn(guest.user.email);
  await assertApiError(refer(host, again), 'referral_too_late');
  await topUp(again);
  assert.deepEqual(await awardsOf(host, again), [[20], []]);
});

test('a top-up goes through when the referrer has left', async () => {
  const [host, guest] = await people(2);
  await refer(host, guest);
  await host.delete('/me');
  assert.equal((await topUp(guest)).balance, 50);
});
