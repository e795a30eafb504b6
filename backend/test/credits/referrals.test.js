import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { getBalance, topUp } from '@askaround/test/helpers/credits.js';
import { keyedDigest } from '../../src/core/secrets.js';

const api = await startTestApi();
after(api.close);

const signInUsers = (count) => Promise.all(Array.from({ length: count }, () => api.signIn()));
const enterCode = (host, guest) => guest.post('/me/referral', { code: host.user.referralCode });
const postRequest = (buyer) =>
  buyer.post('/requests', { category: 'food', text: 'Lunch for twelve people', ...ORIGIN });
const getStatus = async (client) => (await client.get('/credits')).referral;

const getAwards = (...clients) =>
  Promise.all(
    clients.map(async (client) => {
      const { items } = await client.get('/credits');
      return items.filter(({ kind }) => kind === 'referral').map(({ amount }) => amount);
    }),
  );

test('acceptance 2: a first top-up after entering a code puts +20 in both ledgers', async () => {
  const [host, guest] = await signInUsers(2);
  assert.equal(await getStatus(guest), 'open');
  assert.equal((await enterCode(host, guest)).referredBy, host.user.id);
  assert.equal(await getStatus(guest), 'pending');
  assert.deepEqual(await getAwards(host, guest), [[], []]);

  assert.equal((await topUp(guest)).balance, 70);
  assert.deepEqual(await getAwards(host, guest), [[20], [20]]);
  assert.equal(await getBalance(host), 20);
  assert.equal(await getStatus(guest), 'settled');
});

test('a first request pays the referral too', async () => {
  const [host, guest] = await signInUsers(2);
  await enterCode(host, guest);
  await postRequest(guest);
  assert.deepEqual(await getAwards(host, guest), [[20], [20]]);
});

test('top-ups and requests in parallel pay a referral once', async () => {
  const [host, guest] = await signInUsers(2);
  await enterCode(host, guest);
  await Promise.all([1, 2, 3, 4].flatMap(() => [topUp(guest), postRequest(guest)]));
  assert.deepEqual(await getAwards(host, guest), [[20], [20]]);
});

test('a code that races the first top-up is either paid or refused', async () => {
  for (let round = 0; round < 5; round++) {
    const [host, guest] = await signInUsers(2);
    const [, entry] = await Promise.allSettled([topUp(guest), enterCode(host, guest)]);
    const award = entry.reason?.code === 'referral_too_late' ? [] : [20];
    assert.deepEqual(await getAwards(host, guest), [award, award]);
  }
});

test('a code pasted with spaces or in another case is accepted', async () => {
  const [host, guest] = await signInUsers(2);
  const code = ` ${host.user.referralCode.toLowerCase().replace(/..../, '$& ')}\n`;
  assert.equal((await guest.post('/me/referral', { code })).referredBy, host.user.id);
});

test('an own, unknown or second code is refused beside the field', async () => {
  const [host, other, guest] = await signInUsers(3);
  assert.ok((await assertApiError(enterCode(guest, guest), 'own_referral_code')).fields.code);
  await assertApiError(guest.post('/me/referral', { code: 'NOBODY' }), 'unknown_referral_code');
  await enterCode(host, guest);
  await assertApiError(enterCode(other, guest), 'already_referred');
});

test('a code comes too late after the first top-up or request', async () => {
  const [host, payer, asker] = await signInUsers(3);
  await Promise.all([topUp(payer), postRequest(asker)]);
  await assertApiError(enterCode(host, payer), 'referral_too_late');
  await assertApiError(enterCode(host, asker), 'referral_too_late');
});

test('people cannot refer one another in a ring, even at the same moment', async () => {
  for (const size of [2, 3]) {
    const ring = await signInUsers(size);
    const entries = ring.map((guest, index) => enterCode(ring.at(index - 1), guest));
    const codes = (await Promise.allSettled(entries)).flatMap(({ reason }) => reason?.code ?? []);
    assert.deepEqual(codes, ['referral_loop']);
  }
});

test('deleting an account and signing up again earns no second award', async () => {
  const [host, guest] = await signInUsers(2);
  await enterCode(host, guest);
  await topUp(guest);
  await guest.delete('/me');

  const again = await api.signIn(guest.user.email);
  await assertApiError(enterCode(host, again), 'referral_too_late');
  await topUp(again);
  assert.deepEqual(await getAwards(host, again), [[20], []]);
});

test('a top-up goes through when the referrer has left', async () => {
  const [host, guest] = await signInUsers(2);
  await enterCode(host, guest);
  await host.delete('/me');
  assert.equal((await topUp(guest)).balance, 50);
});

for (const [address, alias] of [
  ['ada@example.test', 'ada+1@example.test'],
  ['ada.obi@gmail.com', 'a.daobi+shop@googlemail.com'],
]) {
  test(`${alias} cannot enter the code of ${address}`, async () => {
    await assertApiError(
      enterCode(await api.signIn(address), await api.signIn(alias)),
      'own_referral_code',
    );
  });
}

test('outside Gmail, a dot makes a different mailbox', async () => {
  const [host, guest] = [
    await api.signIn('j.doe@example.test'),
    await api.signIn('jdoe@example.test'),
  ];
  assert.equal((await enterCode(host, guest)).referredBy, host.user.id);
});

test('the aliases of one mailbox earn one award between them', async () => {
  const host = await api.signIn();
  const aliases = await Promise.all([1, 2, 3].map((tag) => api.signIn(`bola+${tag}@example.test`)));
  for (const alias of aliases) await enterCode(host, alias);
  await Promise.all(aliases.map(postRequest));
  assert.deepEqual(await getAwards(host), [[20]]);
  assert.deepEqual((await getAwards(...aliases)).flat(), [20]);
});

test('an address that release 1.0.0 settled stays settled, with its aliases', async () => {
  const storedDigest = keyedDigest(api.settings, 'referral', 'kemi.lawal@gmail.com');
  await api.db.rows('INSERT INTO settled_referrals VALUES ($1)', [storedDigest]);
  for (const email of ['kemi.lawal@gmail.com', 'kemi.lawal+2@gmail.com']) {
    assert.equal(await getStatus(await api.signIn(email)), 'settled');
  }
});

test('a code can be entered 20 times a day, and refused entries use none of them', async (t) => {
  const limitedApi = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
  t.after(limitedApi.close);
  const host = await limitedApi.signIn();
  await assertApiError(enterCode(host, host), 'own_referral_code');
  for (let count = 0; count < 20; count++) await enterCode(host, await limitedApi.signIn());

  const { message } = await assertApiError(
    enterCode(host, await limitedApi.signIn()),
    'too_many_referrals',
  );
  assert.match(message, /20 times a day/);
});
