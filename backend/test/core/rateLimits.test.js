import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LANGUAGES } from '@askaround/common/languages';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { ACTIONS } from '@askaround/test/helpers/callTable.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { getRateLimitCode } from '../../src/core/actions.js';
import { API_ERRORS } from '../../src/core/errors/index.js';
import { consumeRecipientQuota, normalizeMailbox } from '../../src/core/mailboxes.js';

const api = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
after(api.close);

async function signInWithOneWriteLeft() {
  const client = await api.signIn();
  await client.patch('/me', {});
  await api.db.rows('UPDATE rate_limits SET points = 599 WHERE key = $1', [
    `too_many_writes:${client.user.id}`,
  ]);
  return client;
}

test('every write has a rate limit, unless it says why not', () => {
  const unlimited = Object.entries(ACTIONS)
    .filter(
      ([, action]) => action.method !== 'get' && typeof action.rateLimitExemption !== 'string',
    )
    .filter(([, action]) => !API_ERRORS[getRateLimitCode(action)]?.rateLimit);
  assert.deepEqual(
    unlimited.map(([name]) => name),
    [],
  );
});

test('every rate limit is named in its message, in each language', () => {
  const unnamed = Object.entries(API_ERRORS).filter(
    ([, error]) =>
      error.rateLimit && LANGUAGES.some((language) => !error[language].includes('{limit}')),
  );
  assert.deepEqual(unnamed, []);
});

test('writes past the default limit are refused with the time to wait', async () => {
  const client = await signInWithOneWriteLeft();
  await client.patch('/me', { name: 'Ada' });
  const response = await client.send('patch', '/me', { name: 'Obi' });
  assert.match((await response.json()).error.message, /600 changes a minute/);
  assert.ok(Number(response.headers.get('Retry-After')) > 0);
});

test('the count restarts when its window ends', async () => {
  const client = await signInWithOneWriteLeft();
  await client.patch('/me', {});
  await api.db.rows('UPDATE rate_limits SET expire = expire - 60000');
  assert.equal((await client.patch('/me', { name: 'Ada' })).name, 'Ada');
});

test('invalid input is not counted', async () => {
  const client = await signInWithOneWriteLeft();
  await assertApiError(client.patch('/me', { name: '' }), 'invalid_input');
  assert.equal((await client.patch('/me', { name: 'Ada' })).name, 'Ada');
});

test('the last allowed write can be retried', async () => {
  const client = await signInWithOneWriteLeft();
  const rename = () => client.patch('/me', { name: 'Ada' }, { 'Idempotency-Key': 'rename' });
  assert.deepEqual(await rename(), await rename());
});

for (const [email, expected] of [
  ['ada+shop@example.test', 'ada@example.test'],
  ['a.da+1@googlemail.com', 'ada@gmail.com'],
  ['a.da@example.test', 'a.da@example.test'],
  ['+2348035550100@example.test', '+2348035550100@example.test'],
]) {
  test(`the mailbox of ${email} is ${expected}`, () =>
    assert.equal(normalizeMailbox(email), expected));
}

test('the aliases of a mailbox share its mail limit', async () => {
  const countMail = (email) => consumeRecipientQuota(api, 'too_many_codes', email);
  for (const tag of [1, 2, 3, 4, 5]) await countMail(`ada+${tag}@example.test`);
  await countMail('obi@example.test');
  await assertApiError(countMail('ada@example.test'), 'too_many_codes');
});
