import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, loadShops, ORIGIN, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';

const api = await startTestApi();
after(api.close);

/** A buyer who has saved rice, sold at 2 km and 9 km, and then beans, sold only at 9 km. */
async function saveTwo() {
  const far = branch(9000);
  const [rice, beans] = [product('Rice'), product('Beans', { at: [far] })];
  const [ember] = await loadShops(
    api,
    shop('Ember', { branches: [2000, far], products: [rice, beans] }),
  );
  const buyer = await api.signIn();
  for (const { id } of [rice, rice, beans]) await buyer.put(`/saved/${id}`);
  return { buyer, owner: await api.signIn(ember.ownerEmail), rice, beans };
}

test('saved products page newest first, each from the nearest branch that sells it', async () => {
  const { buyer } = await saveTwo();
  const first = await buyer.get('/saved', { ...ORIGIN, limit: 1 });
  const second = await buyer.get('/saved', { ...ORIGIN, cursor: first.nextCursor });

  const rows = [...first.items, ...second.items].map((row) => `${row.title} ${row.distanceM}`);
  assert.deepEqual(rows, ['Beans 9000', 'Rice 2000']);
  for (const noPosition of [{}, { lat: 6 }]) {
    assert.equal((await buyer.get('/saved', noPosition)).items[0].distanceM, null);
  }
});

test('a list belongs to its own account', async () => {
  const { buyer, owner, rice } = await saveTwo();
  await owner.delete(`/saved/${rice.id}`);
  assert.deepEqual((await owner.get('/saved')).items, []);
  assert.deepEqual(await buyer.get(`/saved/${rice.id}`), { saved: true });

  await buyer.delete(`/saved/${rice.id}`);
  assert.deepEqual(await buyer.get(`/saved/${rice.id}`), { saved: false });
});

test('a product that its owner has turned off is neither listed nor saved', async () => {
  const { buyer, owner, rice } = await saveTwo();
  await owner.patch(`/products/${rice.id}`, { active: false });
  assert.deepEqual(
    (await buyer.get('/saved')).items.map(({ title }) => title),
    ['Beans'],
  );
  await assertApiError(buyer.put(`/saved/${rice.id}`), 'not_found');
});

test('a saved product is measured from the nearest branch that is not sold out', async () => {
  const { buyer, owner, rice } = await saveTwo();
  const nearest = (await buyer.get(`/products/${rice.id}`, ORIGIN)).branch;
  await owner.patch(`/products/${rice.id}`, { soldOutBranchIds: [nearest.id] });
  assert.equal((await buyer.get('/saved', ORIGIN)).items[1].distanceM, 9000);
});

test('a sold-out product stays in the list as unavailable, and a deleted one leaves it', async () => {
  const { buyer, owner, rice, beans } = await saveTwo();
  await owner.patch(`/products/${rice.id}`, { stock: 0 });
  await owner.delete(`/products/${beans.id}`);

  const { items } = await buyer.get('/saved');
  assert.deepEqual(
    items.map(({ title, available }) => [title, available]),
    [['Rice', false]],
  );
  await assertApiError(buyer.put(`/saved/${randomUUID()}`), 'not_found');
});
