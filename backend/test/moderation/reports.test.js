import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { askFor, openShop } from '@askaround/test/helpers/orders.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';
import { setReviewer } from '../../src/accounts/users.js';
import { api, createReport, listReportsOf, readReport, reviewer, sendMessage } from './fixtures.js';

async function openChat() {
  const [seller, buyer] = [await openShop(api), await api.signIn()];
  return {
    seller,
    buyer,
    conversation: await buyer.post('/conversations', { businessId: seller.id }),
  };
}

test('a report keeps the product as it was, after its owner deletes it', async () => {
  const { owner, product } = await openShop(api, { description: 'Pay first by transfer' });
  const report = await createReport(await api.signIn(), 'product', product, { note: 'Never came' });
  await owner.delete(`/products/${product.id}`);

  const { title, description, note, ownerEmail } = await readReport(report);
  assert.deepEqual(
    [title, description, note, ownerEmail],
    ['Jollof tray', 'Pay first by transfer', 'Never came', owner.user.email],
  );
});

test('one person has one open report of a subject', async () => {
  const [seller, buyer] = [await openShop(api), await api.signIn()];
  await Promise.all([1, 2, 3].map(() => createReport(buyer, 'business', seller)));
  assert.equal((await listReportsOf(seller)).length, 1);
});

test('"other" needs a note', async () => {
  const call = createReport(await api.signIn(), 'business', await openShop(api), {
    reason: 'other',
  });
  assert.equal((await assertApiError(call, 'invalid_input')).fields.note, 'Say what is wrong.');
});

test('nobody reports their own product', async () => {
  const { owner, product } = await openShop(api);
  await assertApiError(createReport(owner, 'product', product), 'own_report_subject');
});

test('nobody reports what they cannot see', async () => {
  const { buyer, conversation } = await openChat();
  const outsider = await api.signIn();
  const subjects = { conversation, request: await askFor(buyer), product: { id: randomUUID() } };
  for (const [subject, entity] of Object.entries(subjects)) {
    await assertApiError(createReport(outsider, subject, entity), 'not_found');
  }
});

test('a chat’s report is about the other person, and holds the messages so far', async () => {
  const { seller, buyer, conversation } = await openChat();
  await sendMessage(buyer, conversation, 'Send me your PIN');
  await sendMessage(seller.owner, conversation, 'No');
  const report = await createReport(seller.owner, 'conversation', conversation);
  await sendMessage(buyer, conversation, 'Sent afterwards');

  const { ownerId, messages } = await readReport(report);
  assert.equal(ownerId, buyer.user.id);
  assert.deepEqual(
    messages.map(({ fromReporter, body }) => [fromReporter, body]),
    [
      [false, 'Send me your PIN'],
      [true, 'No'],
    ],
  );
});

test('a reviewer can read a chat photo only once it is reported', async () => {
  const { seller, buyer, conversation } = await openChat();
  const { url: photoUrl } = await buyer.upload('chat', await jpeg());
  await sendMessage(buyer, conversation, 'Look', { photoUrl });

  assert.equal((await reviewer.send('get', photoUrl)).status, 404);
  await createReport(seller.owner, 'conversation', conversation);
  assert.equal((await reviewer.send('get', photoUrl)).status, 200);
});

test('a deleted reporter leaves the report, without their note or messages', async () => {
  const { buyer, conversation } = await openChat();
  await sendMessage(buyer, conversation, 'I live at 7 Herbert Way');
  const report = await createReport(buyer, 'conversation', conversation, { note: 'Call me' });
  await buyer.delete('/me');

  const { reporterEmail, note, messages } = await readReport(report);
  assert.deepEqual([reporterEmail, note, messages], [null, '', []]);
});

test('a reviewer can neither read nor decide a report about themselves', async () => {
  const { owner, product } = await openShop(api);
  await setReviewer(api.db, owner.user.email, true);
  const { id } = await createReport(await api.signIn(), 'product', product);

  const { items } = await owner.get('/reports', { limit: 50 });
  assert.equal(
    items.find((report) => report.id === id),
    undefined,
  );
  await assertApiError(owner.get(`/reports/${id}`), 'not_found');
  await assertApiError(owner.post(`/reports/${id}/decision`, { action: 'dismiss' }), 'not_found');
});
