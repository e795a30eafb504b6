import { branch, loadShops, shop } from '../helpers/catalogue.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, field, shown } from './helpers/locators.js';
import { ownerOf } from './helpers/selling.js';

async function openChain(api, person, buyerOptions) {
  const branches = [branch(500, { name: 'Sabo' }), branch(3000, { name: 'Harbour' })];
  const [ember] = await loadShops(api, shop('Ember', { branches, products: ['Jollof'] }));
  const { page, ...owner } = await ownerOf(person, ember);
  const buyer = await person(buyerOptions);
  async function openResultRow() {
    await buyer.page.goto('/search?category=food');
    return button(buyer.page, /^Jollof/);
  }
  return { ember, page, owner, buyer, openResultRow };
}

test('an owner sets hours for all branches, and a buyer abroad sees them by the branch’s clock', async ({
  api,
  person,
}) => {
  const { ember, page, buyer, openResultRow } = await openChain(api, person, {
    timezoneId: 'America/New_York',
  });
  await page.goto(`/selling/${ember.id}/branches`);
  await button(page, /^Harbour/).click();
  await page.getByRole('radio', { name: 'Mon–Sat 8–18' }).click();
  await button(page, /^Monday/).click();
  await page.getByLabel('Closes').selectOption('20:00');
  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await page.getByRole('switch', { name: 'Use these hours at all branches' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Add a branch').waitFor();

  await buyer.page.clock.install({ time: new Date('2030-01-08T19:00:00+01:00') });
  const row = await openResultRow();
  await expect(row).toContainText('Open until 20:00');
  await buyer.page.clock.fastForward('01:01:00');
  await expect(row).toContainText('Closed, opens Wed 08:00');
});

test('two taps mark an item sold out at one branch, and buyers see the next nearest', async ({
  api,
  person,
}) => {
  const { page, openResultRow } = await openChain(api, person);
  await button(page, 'Mark sold out, Jollof').click();
  await page.getByRole('switch', { name: 'Sabo' }).click();
  await shown(page, /sold out at 1/).waitFor();
  await expectAccessible(page);
  await expect(await openResultRow()).toContainText('Harbour');
});

test('a branch leaves the results while it is closed, and returns when reopened', async ({
  api,
  person,
}) => {
  const { ember, page, openResultRow } = await openChain(api, person);
  await page.goto(`/selling/${ember.id}/branches`);
  await button(page, 'Close for a while, Sabo').click();
  await page.getByRole('radio', { name: '1 week' }).click();
  await expectAccessible(page);
  await button(page, 'Close branch').click();
  await shown(page, /^Closed until/).waitFor();
  await expect(await openResultRow()).toContainText('Harbour');

  await button(page, 'Reopen or change the date, Sabo').click();
  await button(page, 'Reopen now').click();
  await button(page, 'Close for a while, Sabo').waitFor();
  await expect(await openResultRow()).toContainText('Sabo');
});

test('a price that is typed back after a lost reply is the price that is stored', async ({
  api,
  person,
}) => {
  const { ember, page, owner } = await openChain(api, person);
  const path = `/products/${ember.products[0].id}`;
  await button(page, /^Jollof/).click();
  await field(page, 'Price in NGN').fill('1k');
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Save').click();
  await button(page, 'Retry').waitFor();
  expect((await owner.client.get(path)).price).toBe(100_000);

  await field(page, 'Price in NGN').fill('10');
  await button(page, 'Save').click();
  await expect(button(page, /^Jollof/)).toContainText('₦10');
  expect((await owner.client.get(path)).price).toBe(1000);
});

test('deleting a business returns its owner to buying', async ({ api, person }) => {
  const { page, owner } = await openChain(api, person);
  await button(page, 'Manage Ember').click();
  await button(page, 'Delete business').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await owner.client.get('/businesses')).items).toEqual([]);
});
