import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { CATEGORIES, DIRECT_ORDER_CATEGORIES } from '@askaround/common/categories';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, inDays } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import {
  askFor,
  handOver,
  offerOn,
  openShop,
  orderFrom,
  stockOf,
} from '@askaround/test/helpers/orders.js';
import { setBlocked } from '../../src/accounts/blocks.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const day = (offset) => inDays(offset).slice(0, 10);
const EXTRAS = {
  stay: { checkIn: day(10), checkOut: day(12) },
  move: { pickup: '3 Allen Avenue', dropoff: '9 Marina Road' },
  cash: { amount: 5000, termMonths: 6 },
  swap: { offering: 'A road bicycle' },
};

for (const category of CATEGORIES) {
  test(`a ${category} request becomes a delivered order`, async () => {
    const seller = await openShop(api, {}, { categories: [category], verification: 'verified' });
    const loan = category === 'cash' ? { termMonths: 6, totalRepayable: 5600 } : null;
    const request = await askFor(buyer, { category, extras: EXTRAS[category] });
    const offer = await offerOn(request, seller, loan);

    const order = await buyer.post(`/offers/${offer.id}/accept`, { note: ' 4 Palm Close ' });
    assert.deepEqual(
      [order.status, order.category, order.offerId, order.total, order.note, order.branch.name],
      ['placed', category, offer.id, 5000, '4 Palm Close', 'Sabo branch'],
    );
    assert.equal(order.title, request.text);
    assert.deepEqual(order.extras, EXTRAS[category] ?? {});
    assert.deepEqual(order.loan, loan && { amount: 5000, ...loan });
    assert.equal((await seller.owner.get(`/offers/${offer.id}/order`)).id, order.id);
    assert.equal((await handOver(order, seller.owner, buyer)).status, 'delivered');
  });
}

test('acceptance 6: accepting one of two offers declines the other and matches the request', async () => {
  const request = await askFor(buyer);
  const first = await offerOn(request, await openShop(api));
  const second = await offerOn(request, await openShop(api));
  await assertApiError((await api.signIn()).post(`/offers/${first.id}/accept`), 'not_found');
  await buyer.post(`/offers/${first.id}/accept`);

  const { status, offers } = await buyer.get(`/requests/${request.id}`);
  const statusOf = ({ id }) => offers.find((offer) => offer.id === id).status;
  assert.deepEqual(
    [status, statusOf(first), statusOf(second)],
    ['matched', 'accepted', 'declined'],
  );
});

test('an offer of a product takes one unit, and a sold-out one leaves the request open', async () => {
  const seller = await openShop(api, { stock: 1 });
  const requests = [await askFor(buyer), await askFor(buyer)];
  const [first, second] = await Promise.all(
    requests.map((request) => offerOn(request, seller, { productId: seller.product.id })),
  );
  assert.equal((await buyer.post(`/offers/${first.id}/accept`)).title, 'Jollof tray');
  assert.equal(await stockOf(api, seller), 0);
  await assertApiError(buyer.post(`/offers/${second.id}/accept`), 'offer_not_live');
  assert.equal((await buyer.get(`/requests/${requests[1].id}`)).status, 'open');
});

test('only Stuffs, Bulk and Food can be ordered directly', async () => {
  for (const category of CATEGORIES) {
    const seller = await openShop(api, {}, { categories: [category] });
    const placing = orderFrom(seller, buyer);
    if (DIRECT_ORDER_CATEGORIES.includes(category)) assert.equal((await placing).status, 'placed');
    else await assertApiError(placing, 'needs_request');
  }
});

test('an order keeps what was agreed after its product and branch are gone', async () => {
  const seller = await openShop(api, { price: 1850, stock: 9 });
  const order = await orderFrom(seller, buyer, { quantity: 3 });
  assert.deepEqual([order.title, order.unitPrice, order.total], ['Jollof tray', 1850, 5550]);

  await api.db.rows('DELETE FROM products WHERE business_id = $1', [seller.id]);
  await api.db.rows('DELETE FROM branches WHERE business_id = $1', [seller.id]);
  const { id, name, address, hours } = seller.branch;
  const expected = { ...order, productId: null, branch: { id, name, address, hours } };
  assert.deepEqual(await buyer.get(`/orders/${order.id}`), expected);
  assert.equal((await buyer.post(`/orders/${order.id}/cancel`)).status, 'cancelled');
});

test('a retried order takes its stock once', async () => {
  const seller = await openShop(api, { stock: 5 });
  const place = () => orderFrom(seller, buyer, { quantity: 2 }, { 'Idempotency-Key': seller.id });
  const [first, second] = await Promise.all([place(), place()]);
  assert.deepEqual(second, first);
  assert.equal(await stockOf(api, seller), 3);
});

test('an order that cannot be met is refused and takes nothing', async () => {
  const seller = await openShop(api, { stock: 2 });
  await assertApiError(orderFrom(seller, buyer, { unitPrice: 999 }), 'price_changed');
  await assertApiError(orderFrom(seller, buyer, { unitPrice: 1001 }), 'price_changed');
  await assertApiError(orderFrom(seller, seller.owner), 'own_business');
  for (const quantity of [0, -1, 1.5, '', 'two', 2 ** 31]) {
    await assertApiError(orderFrom(seller, buyer, { quantity }), 'invalid_input');
  }
  const { fields } = await assertApiError(
    orderFrom(seller, buyer, { quantity: 3 }),
    'not_enough_stock',
  );
  assert.equal(fields.quantity, 'Only 2 left in stock.');
  assert.equal(await stockOf(api, seller), 2);
});

test('a total may reach the limit on amounts but not pass it', async () => {
  const seller = await openShop(api, { price: 10 ** 11 });
  assert.equal((await orderFrom(seller, buyer, { quantity: 10 })).total, 10 ** 12);
  await assertApiError(orderFrom(seller, buyer, { quantity: 11 }), 'total_too_large');
  assert.equal((await orderFrom(await openShop(api, { price: 0 }), buyer)).total, 0);
});

test('a product must be active and sold at the branch', async () => {
  const branches = [branch(100), branch(900)];
  const elsewhere = await openShop(api, { at: [branches[1]] }, { branches });
  const other = await openShop(api);
  await assertApiError(orderFrom(elsewhere, buyer), 'not_on_sale');
  await assertApiError(orderFrom(other, buyer, { branchId: branches[0].id }), 'not_on_sale');
  await assertApiError(orderFrom(other, buyer, { productId: randomUUID() }), 'not_on_sale');
  await assertApiError(orderFrom(await openShop(api, { active: false }), buyer), 'not_on_sale');
});

test('a block stops new orders, while one under way is still handed over', async () => {
  const seller = await openShop(api);
  const order = await orderFrom(seller, buyer);
  const offer = await offerOn(await askFor(buyer), seller);
  await setBlocked(api.db, seller.owner.user.id, buyer.user.id, true);

  await assertApiError(orderFrom(seller, buyer), 'blocked');
  await assertApiError(buyer.post(`/offers/${offer.id}/accept`), 'blocked');
  assert.equal((await handOver(order, seller.owner, buyer)).status, 'delivered');
});

test('removing a branch withdraws its open offers and keeps the accepted ones', async () => {
  const seller = await openShop(api);
  const [open, accepted] = [
    await offerOn(await askFor(buyer), seller),
    await offerOn(await askFor(buyer), seller),
  ];
  const order = await buyer.post(`/offers/${accepted.id}/accept`);
  await seller.owner.delete(`/branches/${seller.branch.id}`);

  const { status, branch: from, distanceM } = await seller.owner.get(`/offers/${open.id}`);
  assert.deepEqual([status, from, distanceM], ['withdrawn', null, null]);
  await assertApiError(buyer.post(`/offers/${open.id}/accept`), 'offer_not_live');
  assert.equal((await buyer.get(`/requests/${accepted.requestId}`)).offers[0].status, 'accepted');
  assert.equal((await buyer.get(`/offers/${accepted.id}/order`)).id, order.id);
});

test('a stay’s dates may be sent as full times', async () => {
  const extras = { checkIn: inDays(10), checkOut: `${day(12)}T23:30:00-08:00` };
  assert.deepEqual((await askFor(buyer, { category: 'stay', extras })).extras, EXTRAS.stay);
});
