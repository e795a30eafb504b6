import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { inDays } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { topUp } from '@askaround/test/helpers/credits.js';
import { expire, newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { recordEvents } from '@askaround/test/helpers/notifications.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';

const api = await startTestApi();
after(api.close);
const [buyer, other] = await Promise.all([api.signIn(), api.signIn()]);
const { ask } = newTown(api);

const day = (days) => inDays(days).slice(0, 10);
const daysOpen = ({ createdAt, expiresAt }) => (new Date(expiresAt) - new Date(createdAt)) / 864e5;
const raise = (client, { id }) => client.post('/credits/spend', { kind: 'raise', requestId: id });

test('a request gets its defaults, and its position is kept to three decimals', async () => {
  const request = await ask(buyer, { category: ' FOOD', lat: 6.60184, lng: -3.35159 });
  assert.deepEqual(
    [request.status, request.category, request.lat, request.lng, request.radiusKm, request.budget],
    ['open', 'food', 6.602, -3.352, 10, null],
  );
  assert.equal(daysOpen(request), 7);
  assert.deepEqual(await buyer.get(`/requests/${request.id}`), request);
  await assertApiError(other.get(`/requests/${request.id}`), 'not_found');
});

test('input past a limit is refused beside its field', async () => {
  const faults = [
    [{ text: ' too short ' }, /10/],
    [{ text: 'a'.repeat(501) }, /500/],
    [{ radiusKm: 101 }, /100/],
    [{ expiryDays: 31 }, /30/],
    [{ budget: -1 }, /0/],
    [{ photos: ['a', 'b', 'c', 'd', 'e'] }, /4/],
    [{ lat: '' }, /required/],
  ];
  for (const [given, limit] of faults) {
    const { fields } = await assertApiError(ask(buyer, given), 'invalid_input');
    assert.match(fields[Object.keys(given)[0]], limit);
  }
});

test('extras may be left out, and are checked when given', async () => {
  const valid = {
    stay: { checkIn: day(1), checkOut: day(3) },
    move: { pickup: 'Ikeja', dropoff: 'Yaba' },
    cash: { amount: 100_000, termMonths: 6 },
    swap: { offering: 'A bicycle' },
  };
  for (const [category, extras] of Object.entries(valid)) {
    assert.deepEqual((await ask(buyer, { category })).extras, {});
    const request = await ask(buyer, { category, extras: { ...extras, lat: 6.6 } });
    assert.deepEqual(request.extras, extras);
    const { fields } = await assertApiError(
      ask(buyer, { category, extras: { a: 1 } }),
      'invalid_input',
    );
    assert.deepEqual(
      Object.keys(fields),
      Object.keys(extras).map((name) => `extras.${name}`),
    );
  }
  const stay = (checkIn, checkOut) =>
    ask(buyer, { category: 'stay', extras: { checkIn, checkOut } });
  await assertApiError(stay(day(3), day(3)), 'invalid_input');
  await assertApiError(stay(day(-5), day(3)), 'date_passed');
});

test('the list has open requests first, each once across pages', async () => {
  const client = await api.signIn();
  const ids = [];
  for (let count = 0; count < 5; count += 1) ids.push((await ask(client)).id);
  await client.post(`/requests/${ids[4]}/close`);
  await expire(api, { id: ids[2] });

  const first = await client.get('/requests', { limit: 3 });
  const second = await client.get('/requests', { limit: 3, cursor: first.nextCursor });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id, status }) => `${ids.indexOf(id)} ${status}`),
    ['3 open', '1 open', '0 open', '4 closed', '2 expired'],
  );
  assert.equal(second.nextCursor, null);
});

test('closing or cancelling declines the offers, once, and only the buyer may', async () => {
  const town = newTown(api);
  const seller = await town.seller();
  for (const [action, status] of Object.entries({ close: 'closed', cancel: 'cancelled' })) {
    const request = await town.ask(buyer);
    await seller.offer(request);
    const path = `/requests/${request.id}/${action}`;
    await assertApiError(seller.post(path), 'not_found');
    const ended = await buyer.post(path);
    assert.deepEqual([ended.status, ended.offers[0].status], [status, 'declined']);
    await assertApiError(buyer.post(path), 'request_not_open');
  }
  assert.deepEqual((await seller.feed()).items, []);
});

test('a first request pays a pending referral, once', async () => {
  const [referrer, newcomer] = await Promise.all([api.signIn(), api.signIn()]);
  await newcomer.post('/me/referral', { code: referrer.user.referralCode });
  await Promise.all([ask(newcomer), ask(newcomer)]);
  assert.equal((await referrer.get('/credits')).balance, 20);
  assert.equal((await newcomer.get('/credits')).balance, 20);
});

test('a raise lasts 48 hours and needs credits and an open request that is not raised', async () => {
  const client = await api.signIn();
  const [request, expired] = [await ask(client), await ask(client)];
  await expire(api, expired);
  await assertApiError(raise(client, request), 'not_enough_credits');
  assert.equal((await client.get(`/requests/${request.id}`)).raised, false);

  await client.post('/credits/topup', { packId: 'credits_50', store: 'dev', receipt: request.id });
  await assertApiError(raise(client, expired), 'request_not_open');
  await assertApiError(raise(client, await ask(buyer)), 'not_found');
  await Promise.allSettled([raise(client, request), raise(client, request)]);
  await assertApiError(raise(client, request), 'already_raised');

  const { raised, raisedUntil, createdAt } = await client.get(`/requests/${request.id}`);
  assert.equal(raised, true);
  assert.equal(Math.round((new Date(raisedUntil) - new Date(createdAt)) / 36e5), 48);
  assert.equal((await client.get('/credits')).balance, 45);
});

test('a raise ends with its request', async () => {
  const client = await api.signIn();
  await topUp(client);
  const request = await ask(client, { expiryDays: 1 });
  assert.equal((await raise(client, request)).raisedUntil, request.expiresAt);
});

test('the reach counts the businesses whose feed holds the request, before and after posting', async () => {
  const town = newTown(api);
  const own = await town.seller('Own');
  await town.seller('Near');
  await town.seller('Far', { branches: [11_000] });
  await town.seller('Tailor', { categories: ['services'] });
  const preview = await own.get('/requests/reach', { ...town.centre, category: 'food' });
  const request = await town.ask(own);
  assert.deepEqual([preview.reachCount, request.reachCount], [1, 1]);

  await town.seller('Opened later');
  assert.equal((await own.get(`/requests/${request.id}`)).reachCount, 2);
});

for (const [timeZone, position] of Object.entries({
  'Pacific/Kiritimati': { lat: 1.87, lng: -157.43 },
  'Africa/Lagos': { lat: 6.6, lng: 3.35 },
  'Pacific/Honolulu': { lat: 21.31, lng: -157.86 },
})) {
  test(`a Stay in ${timeZone} can begin on the local today, and not the day before`, async () => {
    const askFromDay = (offset) => {
      const checkIn = new Date(inDays(offset)).toLocaleDateString('en-CA', { timeZone });
      return ask(buyer, { ...position, category: 'stay', extras: { checkIn, checkOut: day(5) } });
    };
    assert.equal((await askFromDay(0)).status, 'open');
    await assertApiError(askFromDay(-1), 'date_passed');
  });
}

test('a photo is for those who may see the request', async () => {
  const town = newTown(api);
  const [near, bidder] = [await town.seller(), await town.seller()];
  const far = await town.seller('Far', { branches: [11_000] });
  const tailor = await town.seller('Tailor', { categories: ['services'] });
  const { url } = await buyer.upload('request', await jpeg());
  const statuses = (...clients) =>
    Promise.all(clients.map(async (client) => (await client.send('get', url)).status));

  assert.deepEqual(await statuses(near), [404]);
  await assertApiError(town.ask(other, { photos: [url] }), 'not_your_upload');
  const request = await town.ask(buyer, { photos: [url] });
  assert.deepEqual(await statuses(near, far, tailor, other), [200, 404, 404, 404]);

  await bidder.offer(request);
  await buyer.post(`/requests/${request.id}/close`);
  assert.deepEqual(await statuses(buyer, bidder, near), [200, 200, 404]);
});

test('deleting an account takes its requests, their vectors and the offers on them', async () => {
  const town = newTown(api);
  const [leaver, seller] = [await api.signIn(), await town.seller()];
  const request = await untilScored(api, await town.ask(leaver, { text: 'A cake for Bisi' }));
  const offer = await seller.offer(request);
  assert.doesNotMatch(JSON.stringify(offer), /Bisi/);
  const vectors = () => api.db.rows('SELECT FROM embeddings WHERE request_id = $1', [request.id]);
  assert.equal((await vectors()).length, 1);

  await leaver.delete('/me');
  assert.deepEqual([(await seller.feed()).items, await vectors()], [[], []]);
  await assertApiError(seller.get(`/offers/${offer.id}`), 'not_found');
});

test('deleting an account reloads the feeds that held its request', async (t) => {
  const town = newTown(api);
  const [leaver, seller] = [await api.signIn(), await town.seller()];
  await untilScored(api, await town.ask(leaver));
  const invalidations = await recordEvents(t, seller, 'stale');
  await leaver.delete('/me');
  await waitUntil(() => assert.deepEqual(invalidations, [{ tags: ['Demand'] }]));
});
