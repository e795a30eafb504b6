import { branch, loadShops, ORIGIN, product, shop } from '../helpers/catalogue.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, field, shown } from './helpers/locators.js';
import { attach, ownerOf } from './helpers/selling.js';

test('bad input gets a message at its field, and the form keeps what was typed', async ({
  api,
  person,
}) => {
  const [ember] = await loadShops(api, shop('Ember', { products: [] }));
  const { page, client } = await ownerOf(person, ember);
  await button(page, 'Add your first product').click();
  await field(page, 'Price in NGN').fill('12.500');
  await field(page, 'Stock').fill('a few');
  await field(page, 'Description').fill('<b>Smoky</b> & hot');
  await page.getByRole('switch', { name: 'Every branch' }).click();
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    'This is required.',
    'This could mean 12500 or 12.5. Type the one that you mean.',
    'Enter a whole number, like 12.',
    'Choose at least 1.',
  ]);
  await expect(field(page, 'Price in NGN')).toHaveValue('12.500');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Title').fill('Jollof');
  await field(page, 'Price in NGN').fill('₦12,500');
  await field(page, 'Stock').fill('1 200');
  await page.getByRole('switch', { name: 'Every branch' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Jollof.*1,200 in stock.*₦12,500/)).toBeVisible();
  await expectAccessible(page);
  const { items } = await client.get(`/businesses/${ember.id}/products`);
  expect(items).toMatchObject([{ description: '<b>Smoky</b> & hot', price: 1_250_000 }]);
});

test.describe('in euros and French', () => {
  test.use({ apiOptions: { env: { CURRENCY: 'EUR' } } });

  test('a price that is saved, reopened and saved again is unchanged', async ({ api, person }) => {
    const [ember] = await loadShops(
      api,
      shop('Ember', { products: [product('Riz', { stock: 5 })] }),
    );
    const path = `/products/${ember.products[0].id}`;
    const { page, client } = await ownerOf(person, ember, { locale: 'fr-FR' });
    await button(page, /^Riz/).click();
    await field(page, 'Prix en EUR').fill('12,50');
    await button(page, 'Enregistrer').click();

    await button(page, /^Riz.*12,50\s€/).click();
    await expect(field(page, 'Prix en EUR')).toHaveValue('12,50');
    // Stock that falls while the form is open must not come back either.
    await client.patch(path, { stock: 3 });
    await field(page, 'Titre').fill('Riz gras');
    await button(page, 'Enregistrer').click();
    await expect(button(page, /^Riz gras.*12,50\s€/)).toBeVisible();
    expect(await client.get(path)).toMatchObject({ price: 1250, stock: 3 });
  });
});

test('a failed upload keeps the draft and can be retried', async ({ api, person }) => {
  const [ember] = await loadShops(api, shop('Ember'));
  const { page, client, proxy } = await ownerOf(person, ember);
  await button(page, 'Add a product').click();
  await field(page, 'Title').fill('Suya');
  await field(page, 'Price in NGN').fill('1,500');

  proxy.cut();
  await attach(page, button(page, 'Choose a photo'), 'suya.jpg', await jpeg(2000, 1500));
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /A photo has not been uploaded yet/)).toBeVisible();

  proxy.restoreConnection();
  await button(page, 'Retry').click();
  await expect(button(page, 'Choose a photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^Suya.*₦1,500/)).toBeVisible();
  const { items } = await client.get(`/businesses/${ember.id}/products`);
  expect(items[0].photos).toEqual([expect.stringMatching(/^\/media\//)]);
});

test('an owner moves a branch, is warned before removing it, and stocks a new one', async ({
  api,
  person,
}) => {
  const harbour = branch(9000, { name: 'Harbour' });
  const [ember] = await loadShops(
    api,
    shop('Ember', {
      branches: [2000, harbour],
      products: ['Rice', product('Fish', { at: [harbour] })],
    }),
  );
  const { page, client } = await ownerOf(person, ember);
  const fishRows = async () => (await client.get('/search', { ...ORIGIN, q: 'fish' })).items;
  await button(page, 'Manage Ember').click();
  await button(page, /^Branches/).click();

  await button(page, /^Harbour/).click();
  await field(page, 'Coordinates').fill('6.6108, 3.3515');
  await expect(shown(page, /Lagos, Nigeria/)).toBeVisible();
  await field(page, 'Opening hours in words').fill('Daily');
  await button(page, 'Save').click();
  await expect(button(page, /^Harbour.*Daily/)).toBeVisible();
  expect(await fishRows()).toMatchObject([{ distanceM: 1001 }]);
  await expectAccessible(page);

  await button(page, 'Remove Harbour').click();
  await expect(page.getByRole('dialog')).toContainText(/sold only here.*Fish/);
  await expect(page.getByRole('dialog')).not.toContainText('Rice');
  await button(page, 'Remove branch').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await fishRows()).toEqual([]);

  await button(page, 'Add a branch').click();
  await field(page, 'Branch name').fill('Airport');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Place the pin/);
  await field(page, 'Coordinates').fill('6.58, 3.32');
  await page.getByRole('switch', { name: 'Sell the whole range here' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Airport/)).toBeVisible();
  expect(await fishRows()).toMatchObject([{ branch: { name: 'Airport' } }]);
});

test('the branches that sell a product are chosen among 3,000 in a few taps', async ({
  api,
  person,
}) => {
  const branches = Array.from({ length: 3000 }, (_, index) =>
    branch(index * 20, { name: `${index % 3 ? 'Lagos' : 'Ibadan'} ${index}`, address: '' }),
  );
  const [chain] = await loadShops(api, shop('Chain', { branches, products: ['Rice'] }));
  const { page } = await ownerOf(person, chain);
  const tally = page.getByRole('dialog').getByRole('heading');
  await button(page, /^Rice.*3,000 branches/).click();
  await page.getByRole('switch', { name: 'Every branch' }).click();
  await button(page, /^Choose branches/).click();

  await button(page, 'Select all').click();
  await expect(tally).toHaveText('3,000 of 3,000 chosen');
  await page.getByLabel('Find a branch').fill('ibad');
  await button(page, 'Clear matches').click();
  await expect(tally).toHaveText('2,000 of 3,000 chosen');
  await page.getByRole('checkbox', { name: 'Ibadan 0', exact: true }).check();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Rice.*2,001 branches/)).toBeVisible();
});
