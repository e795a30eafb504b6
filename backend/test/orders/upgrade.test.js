import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { upgradeReleasedData } from '@askaround/test/helpers/upgrade.js';

// Ada has written to the business and ordered its last unit. She and the owner block each other.
const { client, close } = await upgradeReleasedData(`
  INSERT INTO users (name, email, referral_code)
  SELECT name, name || '@example.test', name FROM unnest('{Owner,Ada,Bayo}'::text[]) AS name;
  INSERT INTO businesses (owner_id, name, categories, name_terms, description_terms)
  SELECT id, 'Ember Kitchen', '{food}', '{}', '{}' FROM users WHERE name = 'Owner';
  INSERT INTO products (business_id, title, stock, price, category, terms, currency)
  SELECT id, title, 0, 100, 'food', '{}', 'NGN'
  FROM businesses, unnest('{Ordered,Unordered}'::text[]) AS title;
  INSERT INTO orders (buyer_id, business_id, product_id, took_stock, category, title, quantity,
                      unit_price, currency)
  SELECT users.id, business_id, products.id, true, category, title, 1, price, currency
  FROM users, products WHERE name = 'Ada' AND title = 'Ordered';
  INSERT INTO conversations (business_id, owner_id, buyer_id)
  SELECT businesses.id, owner_id, users.id FROM businesses, users WHERE users.id <> owner_id;
  INSERT INTO messages (conversation_id, sender_id, number, revision, client_id, body)
  SELECT conversations.id, buyer_id, 1, 1, 'first', 'Hello'
  FROM conversations JOIN users ON users.id = buyer_id WHERE name = 'Ada';
  INSERT INTO blocks
  SELECT blocker.id, blocked.id FROM users blocker, users blocked
  WHERE (blocker.name, blocked.name) IN (('Ada', 'Owner'), ('Owner', 'Ada'))`);
after(close);

const selectValues = async (text) => (await client.query({ text, rowMode: 'array' })).rows.flat();

test('blocks from release 1.0.0 get the name that the blocker saw', async () => {
  const names = await selectValues(
    'SELECT display_name FROM blocks JOIN users ON users.id = blocker_id ORDER BY name',
  );
  assert.deepEqual(names, ['Ember Kitchen', 'Ada']);
});

test('only buyers who wrote in release 1.0.0 count as having written', async () => {
  const names = await selectValues(
    'SELECT name FROM conversations JOIN users ON users.id = buyer_id WHERE buyer_has_written',
  );
  assert.deepEqual(names, ['Ada']);
});

test('an empty stock with an open order from release 1.0.0 counts as depleted by it', async () => {
  const titles = await selectValues('SELECT title FROM products WHERE depleted_by_order');
  assert.deepEqual(titles, ['Ordered']);
});
