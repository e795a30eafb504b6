import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { joinThread, readAll, startThread } from '@askaround/test/helpers/chat.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import fc from 'fast-check';

const api = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
after(api.close);

const newThread = async () => startThread(await api.signIn(), await api.signIn());
const bodies = (messages) => messages.map(({ body }) => body);
const count = (length) => Array.from({ length }, (_, index) => index + 1);

test('a message reaches both people as it was typed', async () => {
  const { buyer, owner } = await newThread();
  const typed = `<b>50% off</b>'; --\n自転車 👍🏽`;
  const message = await buyer.say(`  ${typed}\0 `);

  assert.deepEqual(
    [message.body, message.senderId, message.number, message.readAt, message.reactions],
    [typed, buyer.user.id, 1, null, {}],
  );
  for (const person of [buyer, owner]) {
    await waitUntil(() => assert.deepEqual(person.heard('message:new'), [message]));
    assert.deepEqual((await person.history()).items, [message]);
  }
});

test('an empty or overlong message is refused with the reason', async () => {
  const { buyer } = await newThread();
  assert.match(
    (await assertApiError(buyer.say(' \n'), 'invalid_input')).message,
    /Write a message/,
  );
  assert.match(
    (await assertApiError(buyer.say('a'.repeat(2001)), 'invalid_input')).message,
    /2,000/,
  );
  assert.equal((await buyer.say('a'.repeat(2000), { photoUrl: null })).number, 1);
});

test('a message resent after its acknowledgement was lost is one row and one event', async () => {
  const { id, buyer, owner } = await newThread();
  const devices = await Promise.all(count(5).map(() => joinThread(buyer, id)));
  const copies = await Promise.all(devices.map((each) => each.say('Once', { clientId: 'c1' })));
  copies.push(await buyer.say('Changed', { clientId: 'c1' }));
  for (const copy of copies) assert.deepEqual(copy, copies[0]);
  assert.equal((await owner.thread()).unreadCount, 1);

  await owner.say('Mine', { clientId: 'c1' });
  assert.deepEqual(bodies((await owner.history()).items), ['Mine', 'Once']);
  await waitUntil(() => assert.deepEqual(bodies(owner.heard('message:new')), ['Once', 'Mine']));
});

test('a repeat gets its stored message when over the limit or since blocked', async () => {
  const { buyer, owner } = await newThread();
  const [first] = await Promise.all(count(120).map((n) => buyer.say(`${n}`)));
  const resend = () => buyer.say('1', { clientId: first.clientId });

  const { message, retryAfter } = await assertApiError(buyer.say('121'), 'too_many_messages');
  assert.match(message, /120 messages a minute/);
  assert.ok(retryAfter > 0);
  assert.deepEqual(await resend(), first);
  await owner.block();
  assert.deepEqual(await resend(), first);
});

test('messages sent at once get gapless numbers, in each sender’s order', async () => {
  const { buyer, owner } = await newThread();
  await Promise.all(count(25).flatMap((n) => [buyer.say(`${n}`), owner.say(`${n}`)]));

  const thread = (await readAll(buyer.history, { limit: 10 })).reverse();
  assert.deepEqual(
    thread.map(({ number }) => number),
    count(50),
  );
  for (const { user } of [buyer, owner]) {
    const own = thread.filter(({ senderId }) => senderId === user.id);
    assert.deepEqual(bodies(own).map(Number), count(25));
  }
  await assertApiError(buyer.history({ cursor: 'nonsense' }), 'bad_cursor');
});

test('only a receipt marks messages read, and only up to the one that it names', async () => {
  const { buyer, owner } = await newThread();
  const [, second, third] = await Promise.all(count(3).map((n) => buyer.say(`${n}`)));
  await owner.history();
  await buyer.read(third);
  assert.equal((await owner.thread()).unreadCount, 3);

  const receipt = await owner.read(second);
  await waitUntil(() => assert.deepEqual(buyer.heard('message:read'), [receipt]));
  assert.deepEqual(
    (await buyer.history()).items.map(({ readAt }) => readAt),
    [null, receipt.readAt, receipt.readAt],
  );
});

test('unread counts agree with the messages after any mix of sending and reading', async () => {
  const { buyer, owner } = await newThread();
  const sent = [await buyer.say('Hello')];
  const step = fc.tuple(fc.boolean(), fc.option(fc.nat(4), { freq: 2 }));

  async function act([asBuyer, back]) {
    const person = asBuyer ? buyer : owner;
    if (back === null) sent.push(await person.say('More'));
    else await person.read(sent.at(-1 - back) ?? sent[0]);
  }
  const countsHold = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
    await Promise.all(steps.map(act));
    const thread = await readAll(buyer.history, { limit: 50 });
    for (const person of [buyer, owner]) {
      const unread = thread.filter((each) => each.senderId !== person.user.id && !each.readAt);
      assert.deepEqual(await person.get('/conversations/unread'), { unreadCount: unread.length });
    }
  });
  await fc.assert(countsHold, { seed: 7, numRuns: 20 });
});

test('each person has one reaction, which can be changed or taken back', async () => {
  const { buyer, owner } = await newThread();
  const message = await buyer.say('Deal?');
  await buyer.react(message, '🙏');
  for (const emoji of ['👍🏽', '🇳🇬', '1️⃣', '👩🏾‍🍳', '❤️']) await owner.react(message, emoji);
  for (const wrong of ['ok', '👍👍', '1']) {
    await assertApiError(owner.react(message, wrong), 'invalid_input');
  }
  const both = { [buyer.user.id]: '🙏', [owner.user.id]: '❤️' };
  await waitUntil(() =>
    assert.deepEqual(buyer.heard('message:react').at(-1).message.reactions, both),
  );

  await owner.react(message, null);
  assert.deepEqual((await buyer.history()).items[0].reactions, { [buyer.user.id]: '🙏' });
});

test('a device that was away fetches the messages, reactions and reads that it missed', async () => {
  const { buyer, owner } = await newThread();
  const [old, unchanged] = await Promise.all([buyer.say('Old'), buyer.say('Unchanged')]);
  const { revision: since } = await buyer.history();

  await owner.read(unchanged);
  await owner.say('New');
  await owner.react(old, '👍');
  await owner.say('Newer');

  const missed = await readAll(buyer.history, { since, limit: 2 });
  assert.deepEqual(bodies(missed), ['New', 'Old', 'Newer']);
  assert.deepEqual(missed[1].reactions, { [owner.user.id]: '👍' });
  assert.deepEqual(await buyer.history({ since: since + 3 }), {
    items: [],
    nextCursor: null,
    revision: since + 3,
    readByOther: unchanged.number,
  });
});
