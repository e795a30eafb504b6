import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LANGUAGES } from '@askaround/common/languages';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { readAll } from '@askaround/test/helpers/chat.js';
import { listNotificationKinds, recordEvents } from '@askaround/test/helpers/notifications.js';
import { openShop } from '@askaround/test/helpers/orders.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { notifyUser } from '../../src/notifications/index.js';
import { NOTIFICATION_KINDS } from '../../src/notifications/kinds.js';

const api = await startTestApi();
after(api.close);

/** An owner, and a function that notifies them and returns the notification's `subjectId`. */
async function createRecipient() {
  const { id: businessId, owner } = await openShop(api);
  async function notifyOwner({ subjectId = randomUUID(), ...fields } = {}, ctx = api) {
    const defaults = { userId: owner.user.id, kind: 'order_placed', role: 'owner', businessId };
    await notifyUser(ctx, { ...defaults, subjectId, ...fields });
    return subjectId;
  }
  return { owner, businessId, notifyOwner, getUnread: () => owner.get('/notifications/unread') };
}

test('every kind has a title in every language', () => {
  const untranslated = Object.entries(NOTIFICATION_KINDS).filter(([, titles]) =>
    LANGUAGES.some((language) => !titles[language]),
  );
  assert.deepEqual(untranslated, []);
});

test('unread notifications are counted by role, a courier’s under the buyer', async () => {
  const { businessId, notifyOwner, getUnread } = await createRecipient();
  for (const role of ['owner', 'buyer', 'courier']) await notifyOwner({ role });
  const { subjectIds, ...counts } = await getUnread();
  assert.deepEqual(counts, { total: 3, buyer: 2, businesses: { [businessId]: 1 } });
});

test('marking one subject as read leaves the others unread', async () => {
  const { owner, notifyOwner, getUnread } = await createRecipient();
  const [readId, unreadId] = [await notifyOwner(), await notifyOwner()];
  await owner.post('/notifications/read', { subjectId: readId });
  assert.deepEqual((await getUnread()).subjectIds, [unreadId]);
});

test('marking a subject as read leaves it unread for its other recipient', async () => {
  const [reader, other] = [await createRecipient(), await createRecipient()];
  const subjectId = await other.notifyOwner({ subjectId: await reader.notifyOwner() });
  await reader.owner.post('/notifications/read', { subjectId });
  assert.equal((await other.getUnread()).total, 1);
});

test('a repeated event makes its one notification the newest, and unread again', async () => {
  const { owner, notifyOwner } = await createRecipient();
  const [repeatedId, otherId] = [await notifyOwner(), await notifyOwner()];
  await owner.post('/notifications/read');
  await notifyOwner({ subjectId: repeatedId });
  const items = await readAll((query) => owner.get('/notifications', query), { limit: 1 });
  assert.deepEqual(
    items.map(({ subjectId, isRead }) => [subjectId, isRead]),
    [
      [repeatedId, false],
      [otherId, true],
    ],
  );
});

test('a notification names its business and its values', async () => {
  const { owner, notifyOwner } = await createRecipient();
  await notifyOwner({ values: { number: 7, title: 'Meat pie', quantity: 3 } });
  const { items } = await owner.get('/notifications');
  assert.equal(items[0].body, 'Ember Kitchen · #7 · 3 × Meat pie');
});

test('an expired notification is neither listed nor counted', async () => {
  const { owner, notifyOwner, getUnread } = await createRecipient();
  await notifyOwner({ expiresAt: new Date(0) });
  assert.deepEqual([await listNotificationKinds(owner), (await getUnread()).total], [[], 0]);
});

test('a transaction that rolls back notifies nobody', async () => {
  const { owner, notifyOwner } = await createRecipient();
  const transaction = api.db.transaction(async (db) => {
    await notifyOwner({}, { ...api, db });
    throw new Error('rollback');
  });
  await assert.rejects(transaction, /rollback/);
  assert.deepEqual(await listNotificationKinds(owner), []);
});

for (const phone of [true, false]) {
  test(`an event’s alert follows the phone setting of ${phone}`, async (t) => {
    const { owner, notifyOwner } = await createRecipient();
    await owner.patch('/me', { notifications: { phone } });
    const events = await recordEvents(t, owner, 'notification:new');
    await notifyOwner();
    await waitUntil(() => assert.equal(events[0].alert, phone));
  });
}
