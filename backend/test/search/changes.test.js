import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pointAt } from '@askaround/common/distance';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { product } from '@askaround/test/helpers/catalogue.js';
import { waitUntil } from '@askaround/test/helpers/waitUntil.js';
import { tasks } from '../../src/search/index.js';
import { openTown, times, listTitles } from './pages.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const OWN = 'WHERE business_id = $1';
const ONE_PRODUCT = `(SELECT id FROM products ${OWN} ORDER BY seq LIMIT 1)`;
const setProduct = (change) => `UPDATE products SET ${change} WHERE id = ${ONE_PRODUCT}`;
const setBusiness = (change) => `UPDATE businesses SET ${change} WHERE id = $1`;
const setBranch = (change) => `UPDATE branches SET ${change} ${OWN} AND slot = 0`;
const BOOST = `INSERT INTO boosts (product_id, starts_at, ends_at)
  VALUES (${ONE_PRODUCT}, now(), now() + interval '1 day')`;

const describeRows = ({ items }) =>
  items.map((row) => `${row.title} ${row.distanceM}${row.boosted ? ' boosted' : ''}`);

async function openShop() {
  const town = await openTown(api, buyer, [
    ['Shop', { branches: [100, 900], products: ['Yam', product('Loan', { category: 'cash' })] }],
  ]);
  const [shop] = town.shops;
  return { ...town, shop, owner: await api.signIn(shop.ownerEmail) };
}

for (const [name, sql, query, before, afterwards] of [
  ['acceptance 12: a deleted product', `DELETE FROM products ${OWN}`, {}, ['Yam 100'], []],
  ['a product that sells out', setProduct('stock = 0'), {}, ['Yam 100'], []],
  ['a paused product', setProduct('active = false'), { q: 'yam' }, ['Yam 100'], []],
  ['a product hidden by staff', setProduct('hidden_by_staff = true'), {}, ['Yam 100'], []],
  [
    'a business hidden by staff',
    setBusiness('hidden_by_staff = true'),
    { type: 'all' },
    ['Yam 100'],
    [],
  ],
  ['a new price', setProduct('price = 5'), { q: 'yam', maxPrice: 9 }, [], ['Yam 100']],
  ['a new category', setProduct(`category = 'bulk'`), { category: 'bulk' }, [], ['Yam 100']],
  ['a product taken from a branch', setProduct(`sold_at = B'01'`), {}, ['Yam 100'], ['Yam 900']],
  [
    'a product sold out at a branch',
    setProduct(`sold_out_at = B'1'`),
    {},
    ['Yam 100'],
    ['Yam 900'],
  ],
  [
    'verification',
    setBusiness(`verification = 'verified'`),
    { verified: true },
    [],
    ['Yam 100', 'Loan 100'],
  ],
  ['a moved branch', setBranch('lat = lat + 0.1'), {}, ['Yam 100'], ['Yam 900']],
  ['a closed branch', setBranch('closed_until = current_date + 3'), {}, ['Yam 100'], ['Yam 900']],
  ['a removed branch', `DELETE FROM branches ${OWN} AND slot = 0`, {}, ['Yam 100'], ['Yam 900']],
  ['a boost', BOOST, {}, ['Yam 100'], ['Yam 100 boosted']],
  [
    'a deleted owner',
    'DELETE FROM users WHERE id = (SELECT owner_id FROM businesses WHERE id = $1)',
    {},
    ['Yam 100'],
    [],
  ],
]) {
  test(`${name} changes the very next search`, async () => {
    const { search, shop } = await openShop();
    assert.deepEqual(describeRows(await search(query)), before);

    await api.db.rows(sql, [shop.id]);

    assert.deepEqual(describeRows(await search(query)), afterwards);
  });
}

test('a new title is found by the very next search', async () => {
  const { search, shop, owner } = await openShop();

  await owner.patch(`/products/${shop.products[0].id}`, { title: 'Tuber' });

  assert.deepEqual(listTitles(await search({ q: 'tuber' })), ['Tuber']);
});

test('a new business name is found by the very next search', async () => {
  const { search, shop, owner } = await openShop();

  await owner.patch(`/businesses/${shop.id}`, { name: 'Zenith' });

  assert.deepEqual(listTitles(await search({ q: 'zenith', type: 'businesses' })), ['Zenith']);
});

test('names, logos and addresses are returned whatever characters they hold', async () => {
  const { search, shop } = await openShop();
  const text = 'a"},\\ %s\n\u0001é🍠';
  for (const sql of [
    setProduct('title = $2, photos = ARRAY[$2]'),
    setBusiness('name = $2, logo_url = $2'),
    setBranch('name = $2, address = $2, hours = $2'),
  ]) {
    await api.db.rows(sql, [shop.id, text]);
  }
  const [{ title, photo, business, branch }] = (await search()).items;
  const { logoUrl } = (await search({ type: 'businesses' })).closest.business;
  assert.deepEqual(
    [title, photo, business.name, logoUrl, branch.name, branch.address, branch.hours],
    times(7, () => text),
  );
});

test('a branch that is added while a boost is being bought shows the boosted item', async () => {
  const { search, shop, owner, from } = await openShop();
  const countLockWaits = async () =>
    (
      await api.db.rows(`SELECT pid FROM pg_stat_activity
                        WHERE datname = current_database() AND wait_event_type = 'Lock'`)
    ).length;

  const { adding } = await api.db.transaction(async (db) => {
    await db.rows(BOOST, [shop.id]);
    const body = { name: 'Kiosk', ...pointAt(from, 20, 0) };
    const adding = owner.post(`/businesses/${shop.id}/branches`, body);
    await waitUntil(countLockWaits);
    return { adding };
  });
  await adding;

  assert.deepEqual(describeRows(await search()), ['Yam 20 boosted']);
});

test('a seller does not wait for another who is listing the same words', async () => {
  const [first, second] = [await openShop(), await openShop()];
  const listing = { title: 'Yam', category: 'food', price: 1 };

  const added = await api.db.transaction(async (db) => {
    await db.rows(`DELETE FROM products ${OWN}`, [first.shop.id]);
    return second.owner.post(`/businesses/${second.shop.id}/products`, listing);
  });

  assert.equal(added.title, 'Yam');
});

test('cleanup clears a boost that ended over a day ago, and keeps a live one', async () => {
  const [expired, live] = [await openShop(), await openShop()];
  await api.db.rows(BOOST, [live.shop.id]);
  await api.db.rows(setProduct(`boost_periods = '{[2020-01-01, 2020-01-02)}'`), [expired.shop.id]);
  await api.db.rows(setBranch('has_boost = true'), [expired.shop.id]);

  await tasks.cleanup_search(api);

  const marked = await api.db.rows(
    'SELECT DISTINCT business_id FROM branches WHERE has_boost AND business_id = ANY ($1)',
    [[expired.shop.id, live.shop.id]],
  );
  assert.deepEqual(marked, [{ businessId: live.shop.id }]);
});
