import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ORIGIN } from '@askaround/test/helpers/catalogue.js';
import { untilScored } from '@askaround/test/helpers/demand.js';
import { createShop, startSearchApi } from './support.js';

const { api, replaceCatalogue } = await startSearchApi({ ai: {} });

/** The names of the businesses that a request is matched with, best score first. */
async function listMatchedNames(category, text, productsByName) {
  await replaceCatalogue(
    Object.entries(productsByName).map(([name, products]) =>
      createShop(100, products, { name, categories: [category] }),
    ),
  );
  const buyer = await api.signIn();
  const request = await untilScored(
    api,
    await buyer.post('/requests', { category, text, ...ORIGIN }),
  );
  const matches = await api.db.rows(
    `SELECT name FROM request_matches JOIN businesses ON businesses.id = business_id
     WHERE request_id = $1 AND score >= $2 ORDER BY score DESC, name`,
    [request.id, api.settings.MATCH_THRESHOLD],
  );
  return matches.map(({ name }) => name);
}

test('a request in two sentences reaches the trade that it asks for', async () => {
  const names = await listMatchedNames('services', 'I need a plumber. My tap is leaking.', {
    Fixwell: ['Plumber for leaking taps'],
    'Pipeworks Plumbing': [],
    Topseal: ['Leaking roof sealant'],
  });
  assert.deepEqual(names, ['Fixwell', 'Pipeworks Plumbing']);
});

test('a request for a dish named with stop words reaches its seller', async () => {
  const names = await listMatchedNames('food', 'I need moi moi for 10 people', {
    Ember: ['Moi moi'],
    Feast: ['Jollof for 10 people'],
  });
  assert.deepEqual(names, ['Ember']);
});

test('a request for a service keeps its object, in either language', async () => {
  for (const text of [
    'Who can fix my phone today?',
    'Je cherche quelqu’un pour réparer mon téléphone',
  ]) {
    const names = await listMatchedNames('services', text, {
      Cobbler: ['Shoe repair'],
      Screens: ['Phone screen replacement'],
    });
    assert.deepEqual(names, ['Screens'], text);
  }
});

test('a request for several things reaches a seller of any', async () => {
  const names = await listMatchedNames('bulk', 'I need rice, beans and palm oil', {
    Beanery: ['Honey beans'],
    Mill: ['Palm oil'],
    Quarry: ['Cement'],
  });
  assert.deepEqual(names, ['Beanery', 'Mill']);
});

test('a request does not reach a seller of accessories for the thing', async () => {
  const names = await listMatchedNames('stuffs', 'Looking for an iPhone 15', {
    Cases: ['Case for iPhone 15'],
    Phones: ['iPhone 15 128GB'],
  });
  assert.deepEqual(names, ['Phones']);
});

test('a request that only describes a fault reaches those who service the thing', async () => {
  const names = await listMatchedNames('services', 'My generator is making a strange noise', {
    Brightline: ['Generator servicing'],
    Cobbler: ['Shoe repair'],
    Rentals: ['Standby generator'],
  });
  assert.deepEqual(names, ['Brightline', 'Rentals']);
});
