import { seedDemo } from '@askaround/dev-server/demo/seedDemo.js';
import { expect, test } from './helpers/fixtures.js';
import { button, buttonWith, field, shown } from './helpers/locators.js';

const BUYER = { email: 'buyer@example.test' };

const tab = (page, name) => page.getByRole('tab', { name });

/** The second half of a double click. */
async function clickAgain({ mouse }) {
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test.beforeEach(({ api }) => seedDemo(api));

test('the second half of a double click does not press what the first half opened', async ({
  api,
  person,
}) => {
  const { id } = await api.db.row('SELECT id FROM offers LIMIT 1');
  const { page, client } = await person(BUYER);
  await page.goto(`/offers/${id}`);
  await button(page, 'Accept offer').click();
  await button(page, 'Accept and order').hover();
  await clickAgain(page);

  await button(page, 'Back').click();
  await expect(button(page, 'Accept offer')).toBeVisible();
  expect((await client.get(`/offers/${id}`)).status).toBe('sent');
});

test('a double click opens a question without answering it, and still counts twice on a stepper', async ({
  person,
}) => {
  const { page } = await person(BUYER);
  await page.goto('/search?q=party+jollof');
  await buttonWith(page, /^Party jollof tray/).click();
  await button(page, 'Order').click();
  await button(page, 'One more').dblclick();
  await expect(field(page, 'Quantity')).toHaveValue('3');

  await button(page, 'Back').click();
  await expect(button(page, 'Discard')).toBeVisible();
  await clickAgain(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Quantity')).toHaveValue('3');
});

test('a chat link that names nobody leads back', async ({ person }) => {
  const { page } = await person(BUYER);
  await page.goto('/chat');
  await button(page, 'Go back').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('the packs of a wallet opened offline arrive with the connection', async ({ person }) => {
  const { page, goOffline, goOnline } = await person(BUYER);
  await page.goto('/account');
  await expect(tab(page, 'Chats, 1 new')).toBeVisible();
  await goOffline();
  await buttonWith(page, 'Wallet').click();
  await expect(shown(page, 'Not loaded yet').first()).toBeVisible();
  await goOnline();
  await expect(buttonWith(page, 'Buy 50 credits')).toBeVisible();
});

test('a product deleted since it was last seen leads back to results without it', async ({
  api,
  person,
}) => {
  const { id } = await api.db.row(`SELECT id FROM products WHERE title = 'Party jollof tray'`);
  const { page } = await person(BUYER);
  await page.goto('/search?q=party+jollof');
  await buttonWith(page, /^Party jollof tray/).click();
  await expect(button(page, 'Order')).toBeVisible();
  await button(page, 'Back').click();

  await (await api.signIn('owner@example.test')).delete(`/products/${id}`);
  await buttonWith(page, /^Party jollof tray/).click();
  await expect(shown(page, 'This is not here any more')).toBeVisible();
  await expect(buttonWith(page, /^(Order|Chat|Retry|Save)/)).toHaveCount(0);
  await button(page, 'Go back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('party jollof');
  await expect(buttonWith(page, /^Party jollof tray/)).toBeHidden();
});

test('an offer whose branch was removed still opens, as withdrawn', async ({ api, person }) => {
  const { id, branchId } = await api.db.row('SELECT id, branch_id FROM offers LIMIT 1');
  await api.db.rows('DELETE FROM branches WHERE id = $1', [branchId]);
  const { page } = await person(BUYER);
  await page.goto(`/offers/${id}`);
  await expect(shown(page, 'Withdrawn')).toBeVisible();
});

test('a question closes with the screen that asked it', async ({ person }) => {
  const { page } = await person(BUYER);
  await page.goto('/account');
  await buttonWith(page, 'Settings').click();
  await buttonWith(page, 'Delete account').click();
  await expect(button(page, 'Delete for good')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Delete for good')).toBeHidden();
});

test('someone who signed in with the wrong address can leave before giving a name', async ({
  phone,
}) => {
  const { page } = await phone();
  await page.goto('/');
  await field(page, 'Email').fill('other@example.test');
  await button(page, 'Email me a code').click();
  await button(page, 'Use the mailed code').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Email me a code')).toBeVisible();
});

test('a courier with an order in hand is told so, and Orders opens at it', async ({ person }) => {
  const { page } = await person({ email: 'courier@example.test' });
  await page.goto('/');
  await tab(page, 'Orders, 1 new').click();
  await expect(buttonWith(page, 'Yours to hand over')).toBeVisible();
});
