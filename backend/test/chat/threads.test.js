import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { joinThread, readAll, startThread } from '@askaround/test/helpers/chat.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';

const api = await startTestApi();
after(api.close);

const newThread = async () => startThread(await api.signIn(), await api.signIn());
const listOf = (person) => readAll((query) => person.get('/conversations', query), { limit: 2 });

test('a buyer and a business have one thread, listed once it holds a message', async () => {
  const { business, owner } = await newThread();
  const buyer = await api.signIn();
  await buyer.patch('/me', { name: 'Ada', phone: '+2348012345678' });
  const open = (person, businessId = business.id) => person.post('/conversations', { businessId });

  const [first, ...others] = await Promise.all([buyer, buyer, buyer].map((each) => open(each)));
  for (const other of others) assert.equal(other.id, first.id);
  await assertApiError(open(owner), 'own_business');
  await assertApiError(open(buyer, randomUUID()), 'not_found');
  await assertApiError(buyer.post('/conversations', {}), 'invalid_input');
  assert.deepEqual(await listOf(owner), []);

  await (await joinThread(buyer, first.id)).say('Open today?');
  const [row] = await listOf(owner);
  assert.deepEqual(
    [row.side, row.buyer, row.unreadCount, row.lastMessage.body],
    ['business', { id: buyer.user.id, name: 'Ada' }, 1, 'Open today?'],
  );
});

test('either party to an offer or order opens its thread, and nobody else', async () => {
  const { business, owner, buyer: outsider } = await newThread();
  const buyer = await api.signIn();
  const place = { name: 'Sabo', address: '1 Market Road', hours: '', ...ORIGIN };
  await owner.post(`/businesses/${business.id}/branches`, place);
  const need = { category: 'food', text: 'Jollof rice for ten', ...ORIGIN };
  const request = await buyer.post('/requests', need);
  const terms = { requestId: request.id, businessId: business.id, price: 900, note: 'A tray' };
  const offer = await owner.post('/offers', terms);

  const thread = await owner.post('/conversations', { offerId: offer.id });
  assert.deepEqual([thread.buyerId, thread.businessId], [buyer.user.id, business.id]);

  const order = await buyer.post(`/offers/${offer.id}/accept`, {});
  for (const subject of [{ offerId: offer.id }, { orderId: order.id }]) {
    assert.equal((await owner.post('/conversations', subject)).id, thread.id);
    assert.equal((await buyer.post('/conversations', subject)).id, thread.id);
    await assertApiError(outsider.post('/conversations', subject), 'not_found');
  }
});

test('one list holds a person’s threads as buyer and as owner, latest first', async () => {
  const [me, other] = await Promise.all([api.signIn(), api.signIn()]);
  const threads = [];
  for (const buying of [true, false, true, false, false]) {
    const { id, buyer, owner } = await (buying ? startThread(me, other) : startThread(other, me));
    threads.unshift({ id, writer: buying ? owner : buyer });
    await threads[0].writer.say('Hello');
  }
  threads.unshift(threads.pop());
  await threads[0].writer.say('Still there?');

  assert.deepEqual(
    (await listOf(me)).map(({ id, unreadCount }) => [id, unreadCount]),
    threads.map(({ id }, index) => [id, index === 0 ? 2 : 1]),
  );
  assert.deepEqual(await me.get('/conversations/unread'), { unreadCount: 6 });
});

test('nobody outside a thread can read it, write in it or fetch its photos', async () => {
  const { id, business, buyer, owner } = await newThread();
  const outsider = await joinThread(await api.signIn(), id);
  const ownThread = await outsider.post('/conversations', { businessId: business.id });
  const elsewhere = await joinThread(outsider, ownThread.id);
  const { url: photoUrl } = await buyer.upload('chat', await jpeg());
  const photoStatus = async (client) => (await client.send('get', photoUrl)).status;

  assert.equal(await photoStatus(owner), 404);
  const message = await buyer.say(undefined, { photoUrl });
  assert.deepEqual(
    await Promise.all([buyer, owner, outsider, api.stranger].map(photoStatus)),
    [200, 200, 404, 401],
  );

  const attempts = [
    outsider.thread(),
    outsider.history(),
    outsider.history({ since: 0 }),
    outsider.say('Hello', { clientId: message.clientId }),
    outsider.read(message),
    outsider.react(message, '👍'),
    outsider.block(),
    outsider.get(`${photoUrl}/link`),
    elsewhere.read(message),
  ];
  await Promise.all(attempts.map((attempt) => assertApiError(attempt, 'not_found')));
  await assertApiError(elsewhere.say('', { photoUrl }), 'not_your_upload');

  const own = await elsewhere.say('Hello');
  await waitUntil(() => assert.deepEqual(outsider.heard('message:new'), [own]));
});

test('a block stops both sides until the person who made it lifts it', async () => {
  const { buyer, owner } = await newThread();
  const message = await buyer.say('Before');
  const stateOf = ({ blocked, blockedByMe }) => [blocked, blockedByMe];

  assert.deepEqual(stateOf(await owner.block()), [true, true]);
  const expectedEvents = [{ tags: ['Conversation', 'Request', 'Demand', 'Member'] }];
  await waitUntil(() => assert.deepEqual(buyer.heard('stale'), expectedEvents));
  assert.deepEqual(stateOf(await buyer.unblock()), [true, false]);
  for (const person of [buyer, owner]) {
    await assertApiError(person.say('During'), 'blocked');
    await assertApiError(person.react(message, '👍'), 'blocked');
    assert.deepEqual((await person.history()).items, [message]);
  }

  assert.deepEqual(stateOf(await owner.unblock()), [false, false]);
  assert.equal((await buyer.say('After')).number, 2);
});

test('deleting an account removes its threads and tells the other side', async () => {
  const { id, buyer, owner } = await newThread();
  await buyer.say('I am Ada');
  await owner.say('Hello Ada');

  await buyer.delete('/me');
  assert.deepEqual(await api.db.rows('SELECT FROM messages WHERE conversation_id = $1', [id]), []);
  assert.deepEqual(await owner.get('/conversations/unread'), { unreadCount: 0 });
  await waitUntil(() => assert.deepEqual(owner.heard('stale').at(-1), { tags: ['Conversation'] }));
});
