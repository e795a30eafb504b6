import { setSuspension } from '@askaround/backend/src/accounts/users.js';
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

test('an expired session says so, and its link opens after sign-in', async ({ api, person }) => {
  const { page } = await person();
  await api.db.rows('DELETE FROM sessions');
  await page.goto('/search?q=rice');
  await expect(page.getByText('Your session has ended')).toBeVisible();

  await button(page, 'Email me a code').click();
  await button(page, 'Use the mailed code').click();
  await expect(page.getByRole('searchbox')).toHaveValue('rice');
});

test('signing out on a stalled connection ends the session once it recovers', async ({
  api,
  person,
}) => {
  const { page, proxy } = await person();
  await page.goto('/account');
  proxy.freeze();
  await button(page, 'Sign out').click();
  proxy.cut();
  proxy.restoreConnection();
  await page.reload();

  await expect(button(page, 'Email me a code')).toBeVisible();
  await expect.poll(() => api.db.rows('SELECT id FROM sessions')).toEqual([]);
});

test('a suspended user sees the reason at once, and can delete the account', async ({
  api,
  person,
}) => {
  const { page, user } = await person();
  await page.goto('/account');
  await expect.poll(() => api.io.of('/').sockets.size).toBe(1);
  await setSuspension(api, user.id, 'Fake listings');
  await expect(page.getByText('Reason: Fake listings')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Email me a code')).toBeVisible();
  expect(await api.db.rows('SELECT id FROM users')).toEqual([]);
});

test.describe('with rate limits on', () => {
  test.use({ apiOptions: { env: { DEV_RATE_LIMITS: 'on' } } });

  test('the backup code signs in after a stranger has used up the hour’s mails', async ({
    api,
    phone,
  }) => {
    const email = 'ada@example.test';
    for (let count = 0; count < 5; count++) await api.stranger.post('/auth/email-code', { email });
    const [backupCode] = /\d{4}( \d{4}){3}/.exec(api.mail.sentTo(email)[0].text);

    const { page } = await phone();
    await page.goto('/');
    await field(page, 'Email').fill(email);
    await button(page, 'Email me a code').click();
    await button(page, 'I already have a code').click();
    await page.getByLabel('Six-digit code').fill(backupCode);
    await button(page, 'Sign in').click();
    await expect(page.getByLabel('Your name')).toBeVisible();
  });
});
