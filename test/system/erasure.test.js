import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { startTestApi } from '../helpers/api.js';
import { joinThread } from '../helpers/chat.js';
import { assertApiError } from '../helpers/client.js';
import { openMarket } from '../helpers/market.js';
import { handOver, orderFrom } from '../helpers/orders.js';

const api = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
after(api.close);

const asTheAppDoes = () => ({ 'Idempotency-Key': randomUUID() });

async function tablesHolding(values) {
  const tables = await api.db.rows(
    `SELECT format('%I.%I', schemaname, relname) AS name FROM pg_stat_user_tables`,
  );
  const found = [];
  for (const { name } of tables) {
    const row = await api.db.row(`SELECT FROM ${name} AS whole WHERE whole::text ILIKE ANY ($1)`, [
      values.map((value) => `%${value}%`),
    ]);
    if (row) found.push(name);
  }
  return found;
}

/** A market in which everyone has a name and phone, and has typed them wherever people do. */
async function livedInMarket() {
  const market = await openMarket(api);
  const { seller, buyer, owner, courier, reviewer, conversation, application } = market;
  for (const client of [buyer, owner, courier, reviewer]) {
    const name = `Z${randomUUID().replace(/[\d-]/g, '')}quorra`;
    client.user = await client.patch(
      '/me',
      { name, phone: `234${randomInt(1e9, 1e10)}` },
      asTheAppDoes(),
    );
  }
  const signature = ({ user }) => `${user.name} ${user.phone} ${user.email}`;

  await reviewer.post(
    `/verifications/${application.id}/decision`,
    { approve: true },
    asTheAppDoes(),
  );
  await owner.patch(`/businesses/${seller.id}`, {
    name: `${owner.user.name} Foods`,
    description: signature(owner),
  });
  for (const client of [buyer, owner]) {
    await client.post('/conversations', { orderId: market.order.id }, asTheAppDoes());
    await (await joinThread(client, conversation.id)).say(signature(client));
  }

  const delivered = await orderFrom(seller, buyer, { note: signature(buyer) }, asTheAppDoes());
  await owner.put(
    `/orders/${delivered.id}/couriers`,
    { userIds: [courier.user.id] },
    asTheAppDoes(),
  );
  await handOver(delivered, owner, courier);
  await handOver(delivered, courier, buyer);
  for (const { id } of [market.order, market.offerOrder])
    await owner.post(`/orders/${id}/cancel`, {}, asTheAppDoes());
  return { ...market, delivered };
}

for (const role of ['buyer', 'owner', 'courier', 'reviewer']) {
  test(`nothing personal is left of a deleted ${role}`, async () => {
    const market = await livedInMarket();
    const leaver = market[role];
    const { id, name, phone, email } = leaver.user;
    assert.ok((await tablesHolding([name])).includes('public.users'));
    const closed = once(await leaver.connect(), 'disconnect');

    await leaver.delete('/me', undefined, asTheAppDoes());

    await closed;
    await assertApiError(leaver.get('/me'), 'signed_out');
    assert.deepEqual(await tablesHolding([name, phone, email]), []);
    assert.ok(!(await readdir(api.env.MEDIA_DIR)).includes(id));

    const kept = await market[role === 'buyer' ? 'owner' : 'buyer'].get(
      `/orders/${market.delivered.id}`,
    );
    assert.deepEqual([kept.title, kept.status], ['Jollof tray', 'delivered']);
  });
}
