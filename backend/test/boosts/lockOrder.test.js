import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { inDays, loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { boost, topUp } from '@askaround/test/helpers/credits.js';
import { waitForLockWaiters } from '@askaround/test/helpers/locks.js';
import { tasks } from '../../src/search/index.js';

const api = await startTestApi();
after(api.close);

/** Whether `write` holds the lock of `item` while it waits for `business`, which an edit has locked. */
async function locksProductFirst(business, item, write) {
  let pendingWrite;
  const unlockedRows = await api.db.transaction(async (db) => {
    await db.rows('SELECT FROM businesses WHERE id = $1 FOR NO KEY UPDATE', [business.id]);
    pendingWrite = write();
    await waitForLockWaiters(api.db, 1);
    return db.rows('SELECT FROM products WHERE id = $1 FOR UPDATE SKIP LOCKED', [item.id]);
  });
  await pendingWrite;
  return unlockedRows.length === 0;
}

test('buying a boost cannot deadlock with an edit of its product', async () => {
  const rice = product('Rice');
  const [business] = await loadShops(api, shop('Ember', { products: [rice] }));
  const owner = await api.signIn(business.ownerEmail);
  await topUp(owner);
  assert.equal(await locksProductFirst(business, rice, () => boost(owner, rice.id, 1)), false);
});

test('clearing an ended boost cannot deadlock with an edit of its product', async () => {
  const rice = product('Rice');
  const [business] = await loadShops(api, shop('Ember', { products: [rice] }));
  await api.db.rows(
    'UPDATE products SET boost_periods = tstzmultirange(tstzrange($2, $3)) WHERE id = $1',
    [rice.id, inDays(-4), inDays(-3)],
  );
  assert.equal(await locksProductFirst(business, rice, () => tasks.cleanup_search(api)), false);
});
