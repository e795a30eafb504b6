import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { product } from '@askaround/test/helpers/catalogue.js';
import fc from 'fast-check';
import { tasks } from '../../src/search/index.js';
import { openTown, times } from './pages.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

const OWN = 'WHERE business_id = $1';
const ONE_PRODUCT = `(SELECT id FROM products ${OWN} ORDER BY seq LIMIT 1)`;
const setProduct = (change) => `UPDATE products SET ${change} WHERE id = ${ONE_PRODUCT}`;
const setBusiness = (change) => `UPDATE businesses SET ${change} WHERE id = $1`;
const MOVE = `UPDATE branches SET lat = lat + 0.1 ${OWN} AND slot = 0`;
const BOOST = `INSERT INTO boosts (product_id, starts_at, ends_at)
  VALUES (${ONE_PRODUCT}, now(), now() + interval '1 day')`;

for (const [name, sql, query, before, afterwards] of [
  ['acceptance 12: a deleted product', `DELETE FROM products ${OWN}`, {}, ['Yam 100'], []],
  ['a product that sells out', setProduct('stock = 0'), {}, ['Yam 100'], []],
  ['a paused product', setProduct('active = false'), { q: 'yam' }, ['Yam 100'], []],
  ['a new price', setProduct('price = 5'), { q: 'yam', maxPrice: 9 }, [], ['Yam 100']],
  ['a new category', setProduct(`category = 'bulk'`), { category: 'bulk' }, [], ['Yam 100']],
  ['a new title', setProduct(`title = 'YAM'`), {}, ['Yam 100'], ['YAM 100']],
  ['a new word', setProduct(`terms = '{tuber}'`), { q: 'tuber' }, [], ['Yam 100']],
  ['a product taken from a branch', setProduct(`sold_at = B'01'`), {}, ['Yam 100'], ['Yam 900']],
  ['a new name', setBusiness(`name_terms = '{zenith}'`), { q: 'zenith' }, [], ['Yam 100']],
  [
    'verification',
    setBusiness(`verification = 'verified'`),
    { verified: true },
    [],
    ['Yam 100', 'Loan 100'],
  ],
  ['a moved branch', MOVE, {}, ['Yam 100'], ['Yam 900']],
  ['a closed branch', `DELETE FROM branches ${OWN} AND slot = 0`, {}, ['Yam 100'], ['Yam 900']],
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
    const { search, shops } = await openTown(api, buyer, [
      ['Shop', { branches: [100, 900], products: ['Yam', product('Loan', { category: 'cash' })] }],
    ]);
    const read = async () =>
      (await search(query)).items.map(
        (row) => `${row.title} ${row.distanceM}${row.boosted ? ' boosted' : ''}`,
      );
    assert.deepEqual(await read(), before);
    await api.db.rows(sql, [shops[0].id]);
    assert.deepEqual(await read(), afterwards);
  });
}

test('new names, logos and addresses show at once, whatever characters they hold', async () => {
  const { search, shops } = await openTown(api, buyer, [['Shop', {}]]);
  const text = 'a"},\\ %s\n\u0001é🍠';
  for (const sql of [
    setProduct('title = $2, photos = ARRAY[$2]'),
    setBusiness('name = $2'),
    setBusiness('logo_url = $2'),
    `UPDATE branches SET name = $2, address = $2, hours = $2 ${OWN}`,
  ]) {
    await api.db.rows(sql, [shops[0].id, text]);
  }
  const [{ title, photo, business, branch }] = (await search()).items;
  const { logoUrl } = (await search({ type: 'businesses' })).closest.business;
  assert.deepEqual(
    [title, photo, business.name, logoUrl, branch.name, branch.address, branch.hours],
    times(7, () => text),
  );
});

const readDerived = () =>
  Promise.all(
    ['listings', 'branch_points', 'vocabulary'].map((table) =>
      api.db.rows(`SELECT ${table}::text FROM ${table} ORDER BY 1`),
    ),
  );

test('racing writers leave what a rebuild would, and none deadlocks', async () => {
  const { shops } = await openTown(
    api,
    buyer,
    times(3, () => ['Shop', { products: ['Yam', 'Okra'] }]),
  );
  const terms = fc.shuffledSubarray([...'abcdef']).map((letters) => `'{${letters}}'`);
  const write = fc.oneof(
    terms.map((list) => setProduct(`terms = ${list}`)),
    terms.map((list) => setBusiness(`name_terms = ${list}`)),
    terms.map(
      (list) => `INSERT INTO products (business_id, price, category, terms, currency, title)
      VALUES ($1, 1, 'cash', ${list}, 'NGN', 'Loan')`,
    ),
    fc.nat(1).map((stock) => setProduct(`stock = ${stock}`)),
    fc.constantFrom('none', 'verified').map((state) => setBusiness(`verification = '${state}'`)),
    fc.constantFrom(MOVE, BOOST),
  );
  const burst = fc.array(fc.tuple(write, fc.constantFrom(...shops)), {
    minLength: 12,
    maxLength: 12,
  });

  for (const writes of fc.sample(burst, { seed: 1, numRuns: 10 })) {
    await Promise.all(writes.map(([sql, { id }]) => api.db.rows(sql, [id])));
    const kept = await readDerived();
    await api.db.rows('TRUNCATE listings, branch_points, vocabulary');
    await api.db.rows('INSERT INTO search_changes SELECT array_agg(id) FROM businesses');
    assert.deepEqual(kept, await readDerived());
  }
});

test('tidying forgets boosts that ended over a day ago, and keeps the rest', async () => {
  const { shops } = await openTown(api, buyer, [
    ['Shop', { products: ['Old', product('Live', { boosted: true })] }],
  ]);
  const tidy = await readDerived();
  await api.db.rows(
    `UPDATE listings SET boosts = '{[2020-01-01, 2020-01-02)}' WHERE product_id = $1`,
    [shops[0].products[0].id],
  );
  await tasks.cleanup_search(api);
  assert.deepEqual(await readDerived(), tidy);
});
