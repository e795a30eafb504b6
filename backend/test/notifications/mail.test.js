import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { joinThread } from '@askaround/test/helpers/chat.js';
import { startMailServer } from '@askaround/test/helpers/mailServer.js';
import { recordEvents, waitForDueJobs } from '@askaround/test/helpers/notifications.js';
import { askFor, offerOn, openShop, orderFrom } from '@askaround/test/helpers/orders.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { setReviewer } from '../../src/accounts/users.js';
import { createSmtpMail } from '../../src/core/mail.js';

const smtp = await startMailServer();
const mail = createSmtpMail({ SMTP_URL: smtp.url, MAIL_FROM: 'askaround@example.test' });
const api = await startTestApi({ mail });
api.signIn = (email) => smtp.signIn(api.url, email);
after(async () => {
  await api.close();
  await smtp.stop();
});

async function createMarket(business) {
  const seller = await openShop(api, {}, business);
  return { seller, owner: seller.owner, buyer: await api.signIn() };
}

/** The raw mails that a client has received after its sign-in code, once all due jobs have run. */
async function readMails(client) {
  await waitForDueJobs(api);
  return smtp.sentTo(client.user.email).slice(1);
}

const readSubjects = async (client) =>
  (await readMails(client)).map((raw) => /^Subject: (.*)$/m.exec(raw)[1]);

/** Moves the client's last mail and scheduled batch `minutes` into the past. */
async function advanceMinutes(client, minutes) {
  await waitForDueJobs(api);
  await api.db.rows(
    `WITH moved AS (
       UPDATE notification_mails SET sent_at = sent_at - make_interval(mins => $2) WHERE user_id = $1
     )
     SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at - make_interval(mins => $2))
     FROM graphile_worker.jobs WHERE key LIKE '%' || $1::uuid`,
    [client.user.id, minutes],
  );
}

const EVENTS = [
  ['owner', 'New order', ({ seller, buyer }) => orderFrom(seller, buyer)],
  [
    'owner',
    'A buyer nearby is asking for what you sell',
    ({ buyer }) => askFor(buyer, { text: 'Jollof tray' }),
  ],
  [
    'owner',
    'A buyer asked you for an offer',
    ({ seller, buyer }) => askFor(buyer, { productId: seller.product.id }),
  ],
  [
    'buyer',
    'New offer on your request',
    async ({ seller, buyer }) => offerOn(await askFor(buyer), seller),
  ],
  [
    'owner',
    'Your offer was accepted, and is now an order',
    async ({ seller, buyer }) => {
      const offer = await offerOn(await askFor(buyer), seller);
      await buyer.post(`/offers/${offer.id}/accept`);
    },
  ],
  [
    'owner',
    'Your offer was declined',
    async ({ seller, buyer }) => {
      const offer = await offerOn(await askFor(buyer), seller);
      await buyer.post(`/requests/${offer.requestId}/close`);
    },
  ],
  [
    'buyer',
    'An order was cancelled',
    async ({ seller, owner, buyer }) => {
      const order = await orderFrom(seller, buyer);
      await owner.post(`/orders/${order.id}/cancel`);
    },
  ],
  [
    'owner',
    'New message',
    async ({ seller, buyer }) => {
      const { id } = await buyer.post('/conversations', { businessId: seller.id });
      const thread = await joinThread(buyer, id);
      await thread.say('Are you open?');
      thread.socket.close();
    },
  ],
  [
    'owner',
    'Your business is verified',
    async ({ seller, owner, buyer: reviewer }) => {
      const { url } = await owner.upload('document', await jpeg());
      const { id } = await owner.post(`/businesses/${seller.id}/verification`, { docUrls: [url] });
      await setReviewer(api.db, reviewer.user.email, true);
      await reviewer.post(`/verifications/${id}/decision`, { approve: true });
    },
  ],
];

for (const [role, expectedSubject, causeEvent] of EVENTS) {
  test(`the ${role} who is away is mailed “${expectedSubject}” at once`, async () => {
    const market = await createMarket();
    await causeEvent(market);
    assert.deepEqual(await readSubjects(market[role]), [expectedSubject]);
  });

  test(`the email setting stops “${expectedSubject}”`, async () => {
    const market = await createMarket();
    await market[role].patch('/me', { notifications: { email: false } });
    await causeEvent(market);
    assert.deepEqual(await readSubjects(market[role]), []);
    assert.equal((await market[role].get('/notifications')).items[0].title, expectedSubject);
  });
}

/** An owner who was mailed about one order, and has two more waiting for the next batch. */
async function createPendingBatch() {
  const { seller, owner, buyer } = await createMarket();
  await orderFrom(seller, buyer);
  await waitForDueJobs(api);
  await Promise.all([orderFrom(seller, buyer), orderFrom(seller, buyer)]);
  return owner;
}

test('later notifications go out as one mail, 15 minutes after the first', async () => {
  const owner = await createPendingBatch();
  await advanceMinutes(owner, 10);
  assert.deepEqual(await readSubjects(owner), ['New order']);
  await advanceMinutes(owner, 5);
  assert.deepEqual(await readSubjects(owner), ['New order', '2 updates on Askaround']);
});

const BATCH_CANCELLATIONS = {
  'turns email off': (owner) => owner.patch('/me', { notifications: { email: false } }),
  'reads the notifications': (owner) => owner.post('/notifications/read'),
  'is connected by then': (owner, t) => recordEvents(t, owner, 'notification:new'),
};

for (const [name, cancelBatch] of Object.entries(BATCH_CANCELLATIONS)) {
  test(`a pending batch is dropped if its recipient ${name}`, async (t) => {
    const owner = await createPendingBatch();
    await cancelBatch(owner, t);
    await advanceMinutes(owner, 15);
    assert.deepEqual(await readSubjects(owner), ['New order']);
  });
}

test('a user who has been back in the app is mailed at once again', async () => {
  const { seller, owner, buyer } = await createMarket();
  await orderFrom(seller, buyer);
  await waitForDueJobs(api);
  await owner.post('/notifications/read');
  await orderFrom(seller, buyer);
  assert.deepEqual(await readSubjects(owner), ['New order', 'New order']);
});

test('a connected user gets an event and no mail', async (t) => {
  const { seller, owner, buyer } = await createMarket();
  const events = await recordEvents(t, owner, 'notification:new');
  await orderFrom(seller, buyer);
  await waitUntil(() => assert.equal(events.length, 1));
  assert.deepEqual(await readMails(owner), []);
});

test('a mail is in its recipient’s language', async () => {
  const { seller, owner, buyer } = await createMarket();
  await owner.patch('/me', { language: 'fr' });
  await orderFrom(seller, buyer);
  assert.deepEqual(await readSubjects(owner), ['Nouvelle commande']);
});

test('a business’s name stays inside one line of the body, after our words', async () => {
  const { seller, buyer } = await createMarket();
  const name = 'Ember\r\nBcc: eve@example.test';
  await api.db.rows('UPDATE businesses SET name = $2 WHERE id = $1', [seller.id, name]);
  await offerOn(await askFor(buyer), seller);
  const [raw] = await readMails(buyer);
  assert.deepEqual(
    raw.split('\r\n').filter((line) => /Ember|Bcc/.test(line)),
    ['New offer on your request (Ember Bcc: eve@example.test)'],
  );
});

test('a mail that the server defers is sent later, once', async (t) => {
  const { seller, owner, buyer } = await createMarket();
  const deferral = Object.assign(new Error('Try again later'), { responseCode: 451 });
  const beforeRecipient = t.mock.fn(
    async () => {},
    () => Promise.reject(deferral),
    { times: 1 },
  );
  smtp.hooks.beforeRecipient = beforeRecipient;
  await orderFrom(seller, buyer);
  assert.deepEqual(await readSubjects(owner), ['New order']);
  assert.equal(beforeRecipient.mock.callCount(), 2);
});
