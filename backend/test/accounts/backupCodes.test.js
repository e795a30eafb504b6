import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { assertApiError, newEmail } from '@askaround/test/helpers/client.js';
import fc from 'fast-check';

const api = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
after(api.close);

const verifyCode = (email, code) => api.stranger.post('/auth/verify', { email, code });

function readLatestCodes(email) {
  const [{ text }] = api.mail.sentTo(email);
  return { code: /\d{6}/.exec(text)[0], backupCode: /\d{4}( \d{4}){3}/.exec(text)[0] };
}

async function requestCodes(email = newEmail()) {
  await api.stranger.post('/auth/email-code', { email });
  return { email, ...readLatestCodes(email) };
}

async function advanceMinutes(minutes) {
  for (const table of ['sign_in_codes', 'sign_in_backup_codes']) {
    await api.db.rows(`UPDATE ${table} SET expires_at = expires_at - make_interval(mins => $1)`, [
      minutes,
    ]);
  }
}

test('the owner signs in for the rest of the hour after five mails and five wrong guesses', async () => {
  const email = newEmail();
  for (let count = 0; count < 5; count++) await requestCodes(email);
  const { code, backupCode } = readLatestCodes(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let count = 0; count < 5; count++)
    await assertApiError(verifyCode(email, wrongCode), 'wrong_code');
  await assertApiError(requestCodes(email), 'too_many_codes');
  assert.match(
    (await assertApiError(verifyCode(email, code), 'code_expired')).message,
    /backup code/,
  );

  await advanceMinutes(59);
  assert.equal((await verifyCode(email, backupCode)).user.email, email);
});

test('no sequence of calls by a stranger invalidates a backup code', async () => {
  const strangerCalls = [
    requestCodes,
    (email) => verifyCode(email, '0'.repeat(6)),
    (email) => verifyCode(email, '0'.repeat(16)),
  ];
  const sequence = fc.array(fc.constantFrom(...strangerCalls), { minLength: 10, maxLength: 25 });
  const property = fc.asyncProperty(sequence, async (calls) => {
    const { email, backupCode } = await requestCodes();
    for (const call of calls) await Promise.allSettled([call(email)]);
    assert.equal((await verifyCode(email, backupCode)).user.email, email);
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test('a backup code expires after an hour', async () => {
  const { email, backupCode } = await requestCodes();
  await advanceMinutes(60);
  await assertApiError(verifyCode(email, backupCode), 'wrong_code');
});

test('a backup code works only for its own address', async () => {
  const [own, other] = [await requestCodes(), await requestCodes()];
  await assertApiError(verifyCode(other.email, own.backupCode), 'wrong_code');
});

for (const [first, second] of [
  ['code', 'backupCode'],
  ['backupCode', 'code'],
  ['backupCode', 'backupCode'],
]) {
  test(`a mail’s ${second} is refused after its ${first} has signed in`, async () => {
    const codes = await requestCodes();
    await verifyCode(codes.email, codes[first]);
    await assert.rejects(verifyCode(codes.email, codes[second]), { status: 400 });
  });
}
