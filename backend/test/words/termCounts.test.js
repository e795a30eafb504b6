import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildProductTerms } from '../../src/catalogue/terms/index.js';
import { createShop, startSearchApi } from './support.js';

const { api, replaceCatalogue } = await startSearchApi();

const toTermColumns = (title) => Object.values(buildProductTerms({ title, category: 'stuffs' }));

const insertProduct = (db, businessId, title) =>
  db.rows(
    `INSERT INTO products (business_id, title, title_terms, description_terms, price, category, currency)
     VALUES ($1, $2, $3, $4, 1, 'stuffs', 'NGN')`,
    [businessId, title, ...toTermColumns(title)],
  );

const readCounts = () =>
  api.db.rows(
    `SELECT source, term, weight, sum(row_count) FROM term_counts
     GROUP BY 1, 2, 3 HAVING sum(row_count) <> 0 ORDER BY 1, 2, 3`,
  );

async function assertCountsAreExact() {
  const counts = await readCounts();
  await api.db.rows('SELECT rebuild_term_counts()');
  assert.deepEqual(counts, await readCounts());
}

test('the counts follow any inserts, updates and deletes', async () => {
  const [shop] = await replaceCatalogue(createShop(100, []));
  const title = fc
    .shuffledSubarray(['oak', 'sofa', 'table', 'for'], { minLength: 1 })
    .map((words) => words.join(' '));
  const writes = {
    insert: (text) => insertProduct(api.db, shop.id, text),
    update: (text) =>
      api.db.rows(
        'UPDATE products SET title_terms = $1, description_terms = $2 WHERE seq % 2 = 0',
        toTermColumns(text),
      ),
    delete: () => api.db.rows('DELETE FROM products WHERE seq % 3 = 0'),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(writes)), title));
  const property = fc.asyncProperty(steps, async (list) => {
    for (const [name, text] of list) await writes[name](text);
    await assertCountsAreExact();
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('sellers who write the same words do not wait for each other', async () => {
  const [first, second] = await replaceCatalogue(createShop(100, ['Sofa']), createShop(200, []));
  await api.db.transaction(async (db) => {
    await insertProduct(db, first.id, 'Teak sofa');
    // This would time out if it needed a lock of the open transaction.
    await insertProduct(api.db, second.id, 'Teak sofa');
  });
  await assertCountsAreExact();
});

test('no word remains once its listings are deleted', async () => {
  await replaceCatalogue(createShop(100, ['Teak sofa']));
  await replaceCatalogue();
  assert.deepEqual(await api.db.rows('SELECT term FROM term_counts'), []);
});
