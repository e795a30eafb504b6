import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { waitForDueJobs } from '@askaround/test/helpers/notifications.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { matchRequest } from '../../src/demand/matching/jobs.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const RICE = { products: ['Party jollof rice'] };

const emailsTo = ({ user, business }) =>
  api.mail.sentTo(user.email).filter(({ text }) => text.includes(business.name));
const unreadOf = async (seller) =>
  (await seller.get('/requests/feed/unread', { businessId: seller.business.id })).unread;

async function listen(t, seller) {
  const socket = await seller.connect();
  t.after(() => socket.close());
  const events = [];
  socket.on('request:match', (event) => events.push(event));
  // Events arrive in order, so an answer to this means that every earlier one has come.
  return () => socket.emitWithAck('ping').then(() => events);
}

test('the best 50 are notified, the nearer first among equals', async () => {
  const town = newTown(api);
  const open = (metres, title) =>
    shop('Kitchen', { from: town.centre, branches: [metres], products: [title] });
  const weak = open(50, 'Smoky jollof rice');
  const strong = Array.from({ length: 52 }, (_, index) => open(100 + index, 'Party jollof rice'));
  await loadShops(api, weak, strong);
  const request = await town.ask(buyer);
  await waitForDueJobs(api);

  const { matches, notified } = await api.db.row(
    `SELECT count(*) AS matches,
            array_agg(business_id) FILTER (WHERE notified_at IS NOT NULL) AS notified
     FROM request_matches WHERE request_id = $1`,
    [request.id],
  );
  const best = strong.slice(0, 50).map(({ id }) => id);
  assert.deepEqual([matches, notified.sort()], [53, best.sort()]);
});

test('a connected owner gets one event and a badge, however often the job runs', async (t) => {
  const town = newTown(api);
  const seller = await town.seller('Ember', RICE);
  const businessId = seller.business.id;
  const heard = await listen(t, seller);
  const { id: requestId, text, category } = await town.ask(buyer);
  await Promise.all([1, 2, 3].map(() => matchRequest(api, { requestId })));
  await waitForDueJobs(api);

  await waitUntil(async () =>
    assert.deepEqual(await heard(), [
      { requestId, businessId, category, text, score: 1, distanceM: 500, alert: true },
    ]),
  );
  assert.deepEqual([await unreadOf(seller), emailsTo(seller)], [1, []]);
  await assertApiError(buyer.post('/requests/feed/read', { businessId }), 'forbidden');
  await seller.post('/requests/feed/read', { businessId });
  assert.equal(await unreadOf(seller), 0);
});

test('an owner who is away gets at most one email an hour, in their language', async () => {
  const town = newTown(api);
  const seller = await town.seller('Ember', RICE);
  await seller.patch('/me', { language: 'fr' });
  await Promise.all([town.ask(buyer), town.ask(buyer), town.ask(buyer)]);
  await waitForDueJobs(api);
  assert.deepEqual([await unreadOf(seller), emailsTo(seller).length], [3, 1]);
  assert.match(emailsTo(seller)[0].text, /acheteur proche/);

  await api.db.rows(`UPDATE notification_mails SET sent_at = now() - interval '61 minutes'`);
  await town.ask(buyer);
  await waitForDueJobs(api);
  assert.equal(emailsTo(seller).length, 2);
});

test('settings turn off the badge, the phone’s alert and the email', async (t) => {
  const town = newTown(api);
  const [muted, away] = [await town.seller('Ember', RICE), await town.seller('Ladle', RICE)];
  await muted.patch('/me', { notifications: { phone: false } });
  await away.patch('/me', { notifications: { badge: false, email: false } });
  const heard = await listen(t, muted);
  await town.ask(buyer);
  await waitForDueJobs(api);

  await waitUntil(async () => assert.equal((await heard())[0].alert, false));
  assert.deepEqual([await unreadOf(muted), await unreadOf(away), emailsTo(away)], [1, 0, []]);
  assert.equal((await away.feed()).items[0].score, 1);
});

const REMOVALS = {
  'is cancelled': (client, { id }) => client.post(`/requests/${id}/cancel`),
  'is deleted with its account': (client) => client.delete('/me'),
};

for (const [name, removeRequest] of Object.entries(REMOVALS)) {
  test(`a match’s notification goes when its request ${name}`, async () => {
    const town = newTown(api);
    const [seller, client] = [await town.seller('Ember', RICE), await api.signIn()];
    const request = await untilScored(api, await town.ask(client));
    assert.equal(await unreadOf(seller), 1);
    await removeRequest(client, request);
    assert.deepEqual((await seller.get('/notifications')).items, []);
  });
}
