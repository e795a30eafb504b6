import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAYS } from '@askaround/common/schedule';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, inDays } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { askFor, offerOn, openShop, orderFrom } from '@askaround/test/helpers/orders.js';
import { fetchOrder } from './fixtures.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const updateBranch = (seller, changes) =>
  seller.owner.patch(`/branches/${seller.branch.id}`, changes);
const closeBranch = (seller) => updateBranch(seller, { closedUntil: inDays(3).slice(0, 10) });

test('a branch that is closed until a date takes no orders', async () => {
  const seller = await openShop(api);
  await closeBranch(seller);
  await assertApiError(orderFrom(seller, buyer), 'branch_closed');
});

test('an offer cannot be accepted while its branch is closed until a date', async () => {
  const seller = await openShop(api);
  const offer = await offerOn(await askFor(buyer), seller);
  await closeBranch(seller);
  await assertApiError(buyer.post(`/offers/${offer.id}/accept`), 'offer_not_live');
});

test('a branch takes orders on the day that it reopens', async () => {
  const seller = await openShop(api);
  await api.db.rows(
    'UPDATE branches SET closed_until = (now() AT TIME ZONE time_zone)::date WHERE id = $1',
    [seller.branch.id],
  );
  assert.equal((await orderFrom(seller, buyer)).status, 'placed');
});

test('a branch takes orders outside its opening hours', async () => {
  const seller = await openShop(api);
  await updateBranch(seller, { schedule: Object.fromEntries(DAYS.map((day) => [day, []])) });
  assert.equal((await orderFrom(seller, buyer)).status, 'placed');
});

test('an item that is sold out at one branch is ordered only from another', async () => {
  const branches = [branch(100), branch(900)];
  const seller = await openShop(api, {}, { branches });
  await seller.owner.patch(`/products/${seller.product.id}`, {
    soldOutBranchIds: [branches[0].id],
  });
  await assertApiError(orderFrom(seller, buyer), 'sold_out_at_branch');
  const order = await orderFrom(seller, buyer, { branchId: branches[1].id });
  assert.equal(order.branch.id, branches[1].id);
});

for (const table of ['products', 'businesses']) {
  test(`${table} hidden by staff take no orders`, async () => {
    const seller = await openShop(api);
    await api.db.rows(`UPDATE ${table} SET hidden_by_staff = true WHERE id IN ($1, $2)`, [
      seller.id,
      seller.product.id,
    ]);
    await assertApiError(orderFrom(seller, buyer), 'not_on_sale');
  });
}

test('an order has its branch’s current phone and position', async () => {
  const seller = await openShop(api);
  const order = await orderFrom(seller, buyer);
  await updateBranch(seller, { phone: '+2348012345678' });
  const { phone, lat, lng } = (await fetchOrder(buyer, order)).branch;
  assert.deepEqual([phone, lat, lng], ['+2348012345678', seller.branch.lat, seller.branch.lng]);
});
