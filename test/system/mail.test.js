import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSmtpMail } from '@askaround/backend/src/core/mail.js';
import { startTestApi } from '../helpers/api.js';
import { assertApiError, newEmail } from '../helpers/client.js';
import { assertMatchingWorks, createSeller } from '../helpers/deployment.js';
import { startMailServer } from '../helpers/mailServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

const smtp = await startMailServer();
const api = await startTestApi({
  mail: createSmtpMail({ SMTP_URL: smtp.url, MAIL_FROM: 'hello@example.test' }),
});
after(async () => {
  await api.close();
  await smtp.stop();
});
const seller = await createSeller(await smtp.signIn(api.url));

function setHook(t, name, hook) {
  smtp.hooks[name] = hook;
  t.after(() => delete smtp.hooks[name]);
}

/** Withholds every acknowledgement until the returned function is called, or the test ends. */
function holdAcknowledgements(t) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  setHook(t, 'beforeAcknowledgement', () => released);
  t.after(() => release());
  return release;
}

const rejectWithSmtpCode = (responseCode) =>
  Promise.reject(Object.assign(new Error('Rejected'), { responseCode }));

const requestCode = (email) => api.stranger.post('/auth/email-code', { email });
const verifyCode = (email) =>
  api.stranger.post('/auth/verify', { email, code: smtp.getSignInCode(email) });

async function inviteCourier() {
  const email = newEmail();
  await seller.owner.post(`/businesses/${seller.id}/members`, { email });
  return email;
}

const waitForEmptyMailQueue = () =>
  waitUntil(async () => {
    const jobs = await api.db.rows(
      `SELECT attempts FROM graphile_worker.jobs WHERE task_identifier = 'mail_invitation'`,
    );
    assert.deepEqual(jobs, []);
  });

test('a mail that is acknowledged after 7 s is sent once', async (t) => {
  setHook(t, 'beforeAcknowledgement', () => sleep(7000));
  const email = await inviteCourier();
  await waitForEmptyMailQueue();
  assert.equal(smtp.sentTo(email).length, 1);
});

test('a sign-in code works even if its mail is acknowledged after the call has timed out', async (t) => {
  const acknowledge = holdAcknowledgements(t);
  const email = newEmail();
  await assertApiError(requestCode(email), 'mail_unavailable');

  acknowledge();
  const { user } = await waitUntil(() => verifyCode(email));
  assert.equal(user.email, email);
});

test('a 550 is not retried', async (t) => {
  const reject = t.mock.fn(() => rejectWithSmtpCode(550));
  setHook(t, 'beforeRecipient', reject);
  await inviteCourier();
  await waitForEmptyMailQueue();
  assert.equal(reject.mock.callCount(), 1);
});

test('a 451 is retried', async (t) => {
  const rejectOnce = t.mock.fn(
    () => {},
    () => rejectWithSmtpCode(451),
    { times: 1 },
  );
  setHook(t, 'beforeRecipient', rejectOnce);
  const email = await inviteCourier();
  await waitForEmptyMailQueue();
  assert.equal(smtp.sentTo(email).length, 1);
});

test('a 550 for a sign-in code is reported at the email field', async (t) => {
  setHook(t, 'beforeRecipient', () => rejectWithSmtpCode(550));
  const { fields } = await assertApiError(requestCode(newEmail()), 'mail_rejected');
  assert.match(fields.email, /rejected/);
});

test('requests are matched while every mail worker hangs', async (t) => {
  const buyer = await smtp.signIn(api.url);
  holdAcknowledgements(t);
  await Promise.all(Array.from({ length: 10 }, inviteCourier));
  await assertMatchingWorks(seller, buyer);
});
