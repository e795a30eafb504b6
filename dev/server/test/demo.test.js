import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { CATEGORIES } from '@askaround/common/categories';
import { startTestApi } from '../../../test/helpers/api.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { lineSchema } from '../catalogue/lineSchema.js';
import { IKEJA } from '../demo/market/builders.js';
import { demoMarket } from '../demo/market/index.js';
import { seedDemo } from '../demo/seedDemo.js';

let api, buyer;
before(async () => {
  api = await startTestApi({ env: { DEV_RATE_LIMITS: 'on' } });
  assert.equal(await seedDemo(api), true);
  buyer = await api.signIn('buyer@example.test');
});
after(() => api.close());

const search = async (query) => (await buyer.get('/search', { ...IKEJA, ...query })).items;

test('every demo business keeps the rules that an owner must', () => {
  for (const line of JSON.parse(JSON.stringify(demoMarket()))) {
    assert.equal(lineSchema.safeParse(line).error, undefined, line.name);
  }
});

test('each category has a boost, a chain and several bands', async () => {
  for (const category of CATEGORIES) {
    const rows = await search({ category, limit: 50 });
    const found = {
      boost: rows.some((row) => row.boosted),
      chain: rows.some((row) => row.otherBranches > 0),
      bands: rows.at(-1).band - rows[0].band >= 2,
    };
    assert.deepEqual(found, { boost: true, chain: true, bands: true }, category);
  }
});

test('"jollof rice" shows a boost ahead of the closest plate, and a folded seller', async () => {
  const rows = await search({ q: 'jollof rice', perSeller: 3, limit: 7 });
  assert.deepEqual(
    rows.map((row) => [row.business.name, row.distanceM, row.boosted, row.moreFromSeller]),
    [
      ['Ember Kitchen', 1240, true, 0],
      ['Pot & Ladle', 80, false, 0],
      ['Lagoon Grill', 1930, false, 0],
      ['Lagoon Grill', 1930, false, 0],
      ['Lagoon Grill', 1930, false, 4],
      ['Green Spoon', 3420, true, 0],
      ['Firewood Corner', 2130, false, 0],
    ],
  );
  const picture = await api.stranger.send('get', rows[0].photo);
  assert.equal(picture.headers.get('Content-Type'), 'image/jpeg');
  await picture.arrayBuffer();
});

test('the buyer has credits, offers to compare and an unread chat', async () => {
  assert.equal(buyer.user.creditBalance, 40);
  const [newest] = (await buyer.get('/requests')).items;
  assert.equal((await buyer.get(`/requests/${newest.id}`)).offers.length, 3);
  assert.ok((await buyer.get('/conversations/unread')).unreadCount > 0);
});

test('the owner has three branches, and a raised match leads the feed', async () => {
  const owner = await api.signIn('owner@example.test');
  const [ember] = (await owner.get('/businesses')).items;
  assert.deepEqual([ember.name, ember.branchCount], ['Ember Kitchen', 3]);
  await waitUntil(async () => {
    const { items } = await owner.get('/requests/feed', { businessId: ember.id });
    assert.equal(items.length, 3);
    assert.match(items[0].text, /Party jollof/);
    assert.ok(items[0].score >= api.settings.MATCH_THRESHOLD);
  });
});

test('the courier holds an order that the buyer can receive', async () => {
  const courier = await api.signIn('courier@example.test');
  const [order] = (await courier.get('/orders', { role: 'courier' })).items;
  const { token } = await courier.post(`/orders/${order.id}/code`);
  const received = await buyer.post('/handoffs/scan', { orderId: order.id, token });
  assert.deepEqual([order.status, received.status], ['in_transit', 'delivered']);
});

test('the reviewer has an application waiting', async () => {
  const reviewer = await api.signIn('reviewer@example.test');
  assert.equal((await reviewer.get('/verifications')).items.length, 1);
});

test('the reviewer has a report waiting', async () => {
  const reviewer = await api.signIn('reviewer@example.test');
  assert.equal((await reviewer.get('/reports')).items.length, 1);
});

test('the owner has a finished boost that beat the days before it', async () => {
  const owner = await api.signIn('owner@example.test');
  const charge = (await owner.get('/credits')).items.find(({ kind }) => kind === 'boost');
  const [{ running, impressions, comparison }] = (
    await owner.get(`/products/${charge.refId}/stats`)
  ).boosts;
  assert.deepEqual([running, impressions], [false, 145]);
  assert.ok(comparison.during.impressions > comparison.before.impressions);
});

test('the demo is added once, even after a part of it is deleted', async () => {
  await api.db.rows(`DELETE FROM users WHERE email = 'lagoon@example.test'`);
  assert.equal(await seedDemo(api), false);
  const { count } = await api.db.row('SELECT count(*) FROM businesses');
  assert.equal(count, demoMarket().length - 1);
});
