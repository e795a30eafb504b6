import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { newEmail, assertApiError } from '@askaround/test/helpers/client.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import {
  handOver,
  hire,
  openShop,
  orderFrom,
  routeThrough,
} from '@askaround/test/helpers/orders.js';
import { setBlocked } from '../../src/accounts/blocks.js';
import { sendInvitationMail } from '../../src/orders/invitationMail.js';

const api = await startTestApi();
after(api.close);
const seller = await openShop(api);
const { owner } = seller;
const members = `/businesses/${seller.id}/members`;

const invitationMailTo = (to) =>
  waitUntil(async () => {
    const { items } = await api.stranger.get('/dev/mail', { to });
    assert.match(items[0].subject, /invitation/);
    return items[0];
  });

test('someone with no account gets a mail, signs in, sees the invitation and accepts', async () => {
  const email = newEmail();
  const invitation = await owner.post(members, { email: ` ${email.toUpperCase()} ` });
  assert.deepEqual(await owner.post(members, { email }), invitation);
  assert.match((await invitationMailTo(email)).text, /Ember Kitchen/);

  const courier = await api.signIn(email);
  assert.deepEqual((await courier.get('/me/memberships')).items, [invitation]);
  const member = await courier.post(`${members}/accept`);
  assert.deepEqual([member.status, member.userId], ['accepted', courier.user.id]);
  assert.deepEqual((await owner.get(members, { status: 'accepted' })).items, [member]);
});

test('an invitation does not reveal whether the address has an account', async () => {
  const known = await api.signIn();
  await known.patch('/me', { name: 'Tunde', language: 'fr' });
  const invite = async (email) => ({ ...(await owner.post(members, { email })), id: 0, email: 0 });
  assert.deepEqual(await invite(known.user.email), await invite(newEmail()));
  assert.match((await invitationMailTo(known.user.email)).text, /vous invite/);
});

test('only the owner invites and lists, and only the two sides end a membership', async () => {
  const courier = await hire(seller, await api.signIn());
  const colleague = await hire(seller, await api.signIn());
  const rival = await openShop(api);
  await assertApiError(courier.post(members, { email: newEmail() }), 'forbidden');
  await assertApiError(courier.get(members), 'forbidden');
  await assertApiError(rival.owner.post(`${members}/accept`), 'not_found');
  await assertApiError(colleague.delete(courier.memberPath), 'not_found');
  await assertApiError(
    rival.owner.delete(courier.memberPath.replace(seller.id, rival.id)),
    'not_found',
  );
  await assertApiError(owner.post(members, { email: owner.user.email }), 'own_invitation');
});

test('an account that has not proven its address does not get its invitations', async () => {
  const person = await api.signIn();
  await owner.post(members, { email: person.user.email });
  await api.db.rows('UPDATE users SET email_is_proven = false WHERE id = $1', [person.user.id]);
  assert.deepEqual((await person.get('/me/memberships')).items, []);
  await assertApiError(person.post(`${members}/accept`), 'not_found');
});

test('a declined invitation cannot be accepted', async () => {
  const person = await api.signIn();
  const { id } = await owner.post(members, { email: person.user.email });
  await person.delete(`${members}/${id}`);
  assert.deepEqual((await person.get('/me/memberships')).items, []);
  await assertApiError(person.post(`${members}/accept`), 'not_found');
});

test('removing a courier takes them off legs to come, but waits while they hold an order', async () => {
  const buyer = await api.signIn();
  const first = await hire(seller, await api.signIn());
  const second = await hire(seller, await api.signIn());
  const order = await routeThrough(seller, await orderFrom(seller, buyer), first, second);
  await handOver(order, owner, first);

  await assertApiError(owner.delete(first.memberPath), 'courier_holds_order');
  await owner.delete(second.memberPath);
  await assertApiError(second.get(`/orders/${order.id}`), 'not_found');
  await assertApiError(routeThrough(seller, order, first, second), 'not_a_courier');
  assert.equal((await handOver(order, first, buyer)).status, 'delivered');
  await first.delete(first.memberPath);
});

test('a business has at most 200 members, even when invitations arrive together', async () => {
  const full = await openShop(api);
  await api.db.rows(
    `INSERT INTO members (business_id, email)
     SELECT $1, n || '@example.test' FROM generate_series(1, 199) n`,
    [full.id],
  );
  const invite = () => full.owner.post(`/businesses/${full.id}/members`, { email: newEmail() });
  const outcomes = await Promise.allSettled([invite(), invite(), invite()]);
  assert.equal(outcomes.filter((outcome) => outcome.value).length, 1);
  assert.match((await assertApiError(invite(), 'too_many_members')).message, /200/);
});

test('someone who has blocked the owner gets no invitation mail', async () => {
  const { user } = await api.signIn();
  await setBlocked(api.db, user.id, owner.user.id, true);
  const { id: memberId } = await owner.post(members, { email: user.email });
  await sendInvitationMail(api, { memberId, language: 'en' });
  assert.doesNotMatch(api.mail.sentTo(user.email)[0].subject, /invitation/);
});

test('inviting the same address again sends another mail', async () => {
  const email = newEmail();
  await owner.post(members, { email });
  await owner.post(members, { email });
  await waitUntil(() => assert.equal(api.mail.sentTo(email).length, 2));
});

test('an invitation mail does not open with the business’s name', async () => {
  const email = newEmail();
  await owner.post(members, { email });
  const { subject, text } = await invitationMailTo(email);
  assert.doesNotMatch(`${subject} ${text.split('\n')[0]}`, /Ember Kitchen/);
});

test('an invitation does not reveal the owner’s user id', async () => {
  const invitee = await api.signIn();
  await owner.post(members, { email: invitee.user.email });
  const [invitation] = (await invitee.get('/me/memberships')).items;
  assert.ok(!Object.values(invitation).includes(owner.user.id));
});

test('a blocked owner’s invitation can be neither seen nor accepted', async () => {
  const invitee = await api.signIn();
  await setBlocked(api.db, invitee.user.id, owner.user.id, true);
  await owner.post(members, { email: invitee.user.email });
  assert.deepEqual((await invitee.get('/me/memberships')).items, []);
  await assertApiError(invitee.post(`${members}/accept`), 'not_found');
});

test('a courier who has blocked the owner gets no new orders', async () => {
  const courier = await hire(seller, await api.signIn());
  await setBlocked(api.db, courier.user.id, owner.user.id, true);
  const order = await orderFrom(seller, await api.signIn());
  await assertApiError(routeThrough(seller, order, courier), 'blocked');
});
