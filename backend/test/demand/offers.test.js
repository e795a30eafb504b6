import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, inDays, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { readAll } from '@askaround/test/helpers/chat.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { expire, newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { setBlocked } from '../../src/accounts/blocks.js';
import { lockRequest } from '../../src/demand/states.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const accept = (offer, client = buyer) => client.post(`/offers/${offer.id}/accept`, {});
const statusOf = async (offer) => (await buyer.get(`/offers/${offer.id}`)).status;
const winnersOf = async (calls) =>
  (await Promise.allSettled(calls)).filter(({ status, reason }) => {
    assert.ok(status === 'fulfilled' || reason.status === 409, reason?.message);
    return status === 'fulfilled';
  }).length;

async function market(given) {
  const town = newTown(api);
  const [seller, rival] = [await town.seller('Ember', given), await town.seller('Ladle', given)];
  return { town, seller, rival, request: await town.ask(buyer) };
}

test('acceptance 6: accepting one offer declines the other and matches the request', async () => {
  const { seller, rival, request } = await market();
  const [first, second] = [await seller.offer(request), await rival.offer(request, { price: 10 })];
  await assertApiError(accept(first, seller), 'not_found');
  await accept(first);

  const { status, offers } = await buyer.get(`/requests/${request.id}`);
  assert.equal(status, 'matched');
  assert.deepEqual(
    offers.map((offer) => `${offer.business.name} ${offer.status}`),
    ['Ember accepted', 'Ladle declined'],
  );
  await assertApiError(accept(second), 'request_not_open');
  await assertApiError(seller.post(`/offers/${first.id}/withdraw`), 'offer_not_live');
});

test('a business sees only its own offers', async () => {
  const { seller, rival, request } = await market();
  const offer = await seller.offer(request);
  assert.deepEqual((await rival.get(`/requests/${request.id}`)).offers, []);
  await assertApiError(rival.get(`/offers/${offer.id}`), 'not_found');
  await assertApiError(rival.post(`/offers/${offer.id}/withdraw`), 'not_found');
  await assertApiError(buyer.post(`/offers/${offer.id}/withdraw`), 'forbidden');
  await assertApiError(rival.offer(request, { businessId: seller.business.id }), 'forbidden');
});

test('a business has one live offer on a request, and may replace one that has ended', async () => {
  const { seller, request } = await market();
  assert.equal(await winnersOf([seller.offer(request), seller.offer(request)]), 1);
  const [{ offer: first }] = (await seller.feed()).items;
  assert.equal((await seller.post(`/offers/${first.id}/withdraw`)).status, 'withdrawn');

  const second = await seller.offer(request);
  await assertApiError(seller.offer(request), 'already_offered');
  await api.db.rows('UPDATE offers SET valid_until = now() WHERE id = $1', [second.id]);
  assert.equal(await statusOf(second), 'expired');
  await assertApiError(accept(second), 'offer_not_live');
  assert.equal((await seller.offer(request)).status, 'sent');
});

test('an offer is valid no longer than its request', async () => {
  const { seller, rival, request } = await market();
  await assertApiError(
    seller.offer(request, { validUntil: '0000-01-01T00:00:00Z' }),
    'date_passed',
  );
  const tomorrow = inDays(1);
  assert.equal((await seller.offer(request, { validUntil: tomorrow })).validUntil, tomorrow);
  const offer = await rival.offer(request, { validUntil: inDays(90) });
  assert.equal(offer.validUntil, request.expiresAt);

  await expire(api, request);
  await assertApiError(accept(offer), 'request_not_open');
  await assertApiError(seller.offer(request), 'request_not_open');
});

test('an offer needs the category, a branch in reach, and a buyer who may be dealt with', async () => {
  const { town, seller, request } = await market();
  await assertApiError(
    (await town.seller('Far', { branches: [10_001] })).offer(request),
    'not_found',
  );
  await assertApiError(
    (await town.seller('Inn', { categories: ['stay'] })).offer(request),
    'not_found',
  );
  await assertApiError(seller.offer(await town.ask(seller)), 'own_business');
  await setBlocked(api.db, buyer.user.id, seller.user.id, true);
  await assertApiError(seller.offer(request), 'blocked');
});

test('a linked product comes from the nearest branch in reach that sells it', async () => {
  const town = newTown(api);
  const branches = [1000, 4000, 20_000].map((metres) => branch(metres, { from: town.centre }));
  const products = [
    product('Rice tray', { at: branches.slice(1) }),
    product('Beans', { at: [branches[2]] }),
    product('Sold out', { stock: 0 }),
  ];
  const [seller, rival] = [await town.seller('Ember', { branches, products }), await town.seller()];
  const request = await town.ask(buyer);
  const link = ({ id }, at) => seller.offer(request, { productId: id, branchId: at?.id });

  const choices = { businessId: seller.business.id, category: 'food' };
  const { items } = await seller.get('/offers/products', choices);
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Beans', 'Rice tray'],
  );
  await assertApiError(rival.get('/offers/products', choices), 'forbidden');

  await assertApiError(link(products[1]), 'branch_out_of_reach');
  await assertApiError(link(products[0], branches[0]), 'branch_out_of_reach');
  await assertApiError(link(products[2]), 'product_not_offerable');
  await assertApiError(link(rival.business.products[0]), 'product_not_offerable');
  const offer = await link(products[0]);
  assert.deepEqual([offer.title, offer.branchId], ['Rice tray', branches[1].id]);
});

test('a loan comes from a verified business and states its terms', async () => {
  const town = newTown(api);
  const stranger = await town.seller('Quick', { categories: ['cash'] });
  const lender = await town.seller('Union', { categories: ['cash'], verification: 'verified' });
  const request = await town.ask(buyer, { category: 'cash' });
  const terms = { price: 100_000, termMonths: 6, totalRepayable: 112_000 };

  await assertApiError(stranger.offer(request, terms), 'unverified_lender');
  const { message } = await assertApiError(lender.offer(request), 'loan_terms_missing');
  assert.match(message, /termMonths, totalRepayable/);
  await assertApiError(
    lender.offer(request, { ...terms, totalRepayable: 99_999 }),
    'invalid_input',
  );

  await lender.offer(request, terms);
  const [offer] = (await buyer.get(`/requests/${request.id}`)).offers;
  assert.deepEqual(offer, { ...offer, ...terms });
  await lender.patch(`/businesses/${lender.business.id}`, { name: 'Another name' });
  await assertApiError(accept(offer), 'unverified_lender');
});

test('a loan of zero is refused', async () => {
  const town = newTown(api);
  const lender = await town.seller('Union', { categories: ['cash'], verification: 'verified' });
  const request = await town.ask(buyer, { category: 'cash' });
  const terms = { price: 0, termMonths: 6, totalRepayable: 0 };
  await assertApiError(lender.offer(request, terms), 'loan_amount_zero');
});

test('a loan for less than was asked is listed after a full one that costs more', async () => {
  const town = newTown(api);
  const extras = { amount: 100_000, termMonths: 6 };
  const request = await town.ask(buyer, { category: 'cash', extras });
  for (const price of [10_000, 100_000]) {
    const lender = await town.seller('Union', { categories: ['cash'], verification: 'verified' });
    await lender.offer(request, { price, termMonths: 6, totalRepayable: price + 500 });
  }
  const { offers } = await buyer.get(`/requests/${request.id}`);
  assert.deepEqual(
    offers.map(({ price }) => price),
    [100_000, 10_000],
  );
});

test('a request returns every one of 250 offers', async () => {
  const town = newTown(api);
  const shops = await loadShops(
    api,
    Array.from({ length: 250 }, () => shop('Stall', { from: town.centre })),
  );
  const request = await town.ask(buyer);
  await api.db.rows(
    `INSERT INTO offers (request_id, business_id, branch_id, price, currency, valid_until)
     SELECT $1, business_id, id, 100, 'NGN', $2 FROM branches WHERE business_id = ANY ($3)`,
    [request.id, request.expiresAt, shops.map(({ id }) => id)],
  );
  assert.equal((await buyer.get(`/requests/${request.id}`)).offers.length, 250);
});

test('a business can make 20 offers on one request', async () => {
  const { seller, request } = await market();
  for (let count = 0; count < 20; count += 1) {
    await seller.post(`/offers/${(await seller.offer(request)).id}/withdraw`);
  }
  assert.match((await assertApiError(seller.offer(request), 'too_many_offers')).message, /20/);
});

test('a business’s list of offers has a lost one as declined, newest first across pages', async () => {
  const { town, seller, rival, request } = await market();
  await rival.offer(request);
  await accept(await seller.offer(request));
  await rival.offer(await town.ask(buyer, { text: 'A birthday cake' }));

  const query = { businessId: rival.business.id, limit: 1 };
  const offers = await readAll((page) => rival.get('/offers', page), query);
  assert.deepEqual(
    offers.map(({ requestText, status }) => [requestText, status]),
    [
      ['A birthday cake', 'sent'],
      ['Party jollof rice', 'declined'],
    ],
  );
  const declined = await rival.get('/offers', { ...query, status: 'declined' });
  assert.deepEqual(declined.items, [offers[1]]);
});

test('an offer skips a branch that is closed or has sold the product out', async () => {
  const town = newTown(api);
  const branches = [100, 200, 300].map((metres) => branch(metres, { from: town.centre }));
  branches[0].closedUntil = '2999-01-01';
  const tray = product('Rice tray', { soldOutAt: [branches[1]] });
  const seller = await town.seller('Ember', { branches, products: [tray] });
  const offer = await seller.offer(await town.ask(buyer), { productId: tray.id });
  assert.equal(offer.branchId, branches[2].id);
});

test('a business whose branches in reach are all closed is told so', async () => {
  const town = newTown(api);
  const branches = [branch(100, { from: town.centre, closedUntil: '2999-01-01' })];
  const seller = await town.seller('Ember', { branches });
  await assertApiError(seller.offer(await town.ask(buyer)), 'branches_closed');
});

test('of an accept and another accept, a withdrawal or a cancellation, one wins', async () => {
  const { town, seller, rival } = await market();
  const rivals = [
    ({ second }) => accept(second),
    ({ first }) => accept(first),
    ({ first }) => seller.post(`/offers/${first.id}/withdraw`),
    ({ request }) => buyer.post(`/requests/${request.id}/cancel`),
  ];
  for (const against of [...rivals, ...rivals, ...rivals]) {
    const request = await town.ask(buyer);
    const [first, second] = [await seller.offer(request), await rival.offer(request)];
    assert.equal(await winnersOf([accept(first), against({ request, first, second })]), 1);

    const { status, offers } = await buyer.get(`/requests/${request.id}`);
    const accepted = offers.filter((offer) => offer.status === 'accepted');
    assert.equal(accepted.length, status === 'matched' ? 1 : 0);
  }
});

test('an offer that expires while its accept waits for a lock is not accepted', async () => {
  const { seller, request } = await market();
  const offer = await seller.offer(await untilScored(api, request));
  let refusal;
  await api.db.transaction(async (db) => {
    await lockRequest(db, request.id);
    refusal = assertApiError(accept(offer), 'offer_not_live');
    const { pid } = await db.row('SELECT pg_backend_pid() AS pid');
    const waiting = 'SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))';
    await waitUntil(async () => assert.ok(await api.db.row(waiting, [pid])));
    await db.rows('UPDATE offers SET valid_until = clock_timestamp() WHERE id = $1', [offer.id]);
  });
  await refusal;
});
