import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, field } from './helpers/locators.js';

async function signUp(api, page, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();
  const [code] = api.mail.sentTo(email)[0].text.match(/\d{6}/);
  await page.getByLabel('Six-digit code').fill(code);
  await button(page, 'Sign in').click();
  await page.getByLabel('Your name').fill('Ada Obi');
  await button(page, 'Get started').click();
}

test('a new person signs in by code, stays signed in, and returns to Sign in on a 401', async ({
  api,
  phone,
}) => {
  const { page } = await phone();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill('not an email');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('alert')).toHaveText(/like name@example.com/);
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Email' }).fill(' Ada@Example.TEST ');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('We sent a code to ada@example.test')).toBeVisible();
  const [code] = api.mail.sentTo('ada@example.test')[0].text.match(/\d{6}/);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toHaveText(/not right/);

  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Your name').fill('Ada Obi');
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();

  await api.db.rows('DELETE FROM sessions');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a link opened while signed out opens for the first account only', async ({ api, phone }) => {
  const { page } = await phone();
  await page.goto('/search?q=rice');
  await signUp(api, page, 'ada@example.test');
  await expect(page.getByRole('searchbox')).toHaveValue('rice');
  await expect(page).toHaveURL('/search?q=rice');

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await signUp(api, page, 'bola@example.test');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page).toHaveURL('/');
});
