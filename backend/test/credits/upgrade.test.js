import assert from 'node:assert/strict';
import { test } from 'node:test';
import { upgradeReleasedData } from '@askaround/test/helpers/upgrade.js';

const INSERT_RELEASED_LEDGER = `
  WITH owner AS (
    INSERT INTO users (email, referral_code) VALUES ('owner@example.test', 'CODE') RETURNING id
  ), business AS (
    INSERT INTO businesses (owner_id, name, categories, name_terms, description_terms)
    SELECT id, 'Ember Kitchen', '{food}', '{}', '{}' FROM owner RETURNING id
  ), product AS (
    INSERT INTO products (business_id, price, category, terms, currency, title)
    SELECT id, 100, 'food', '{}', 'NGN', 'Jollof tray' FROM business RETURNING id
  ), request AS (
    INSERT INTO requests (buyer_id, lat, lng, radius_km, category, expires_at, currency, text)
    SELECT id, 0, 0, 10, 'food', now(), 'NGN', 'Lunch for twelve' FROM owner RETURNING id
  )
  INSERT INTO credit_lines (user_id, kind, amount, ref_id)
  SELECT owner.id, line.* FROM owner, product, request, LATERAL (VALUES
    ('topup', 50, 'credits_50'), ('boost', -30, product.id::text),
    ('boost', -10, gen_random_uuid()::text), ('raise', -5, request.id::text)
  ) AS line`;

test('ledger lines from release 1.0.0 gain the names of whatever still exists', async (t) => {
  const { client, close } = await upgradeReleasedData(INSERT_RELEASED_LEDGER);
  t.after(close);

  const { rows } = await client.query('SELECT title, business_name FROM credit_lines ORDER BY seq');
  assert.deepEqual(rows.map(Object.values), [
    [null, null],
    ['Jollof tray', 'Ember Kitchen'],
    [null, null],
    ['Lunch for twelve', null],
  ]);
});
