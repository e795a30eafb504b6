import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '@askaround/backend/src/core/database.js';
import { ORIGIN } from '../helpers/catalogue.js';
import { assertMatchingWorks, createDeployment, createSeller } from '../helpers/deployment.js';
import { startPgBouncer } from '../helpers/pgBouncer.js';

test('behind PgBouncer in session mode', async (t) => {
  const { env, mail, start } = await createDeployment(t);
  const poolerUrl = await startPgBouncer(t, env.DATABASE_URL);
  const api = await start({ DATABASE_URL: poolerUrl });
  const seller = await createSeller(await mail.signIn(api.url));
  const buyer = await mail.signIn(api.url);

  await t.test('search finds a new product', async () => {
    const { items } = await buyer.get('/search', { ...ORIGIN, q: 'rice' });
    assert.equal(items[0].id, seller.product.id);
  });

  await t.test('jobs run', () => assertMatchingWorks(seller, buyer));

  await t.test('the statement timeout reaches PostgreSQL', async () => {
    const db = openDatabase(poolerUrl);
    const { statementTimeout } = await db.row('SHOW statement_timeout').finally(db.close);
    assert.equal(statementTimeout, '5s');
  });
});
