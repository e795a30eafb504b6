import { CLIENT_ID, startIdentityProvider } from '../helpers/identityProvider.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';

test('the profile and every setting take effect and survive a restart', async ({ person }) => {
  const { page, client } = await person();
  const button = (name) => page.getByRole('button', { name });
  await page.goto('/account');
  await expect(button('Add a business')).toBeVisible();
  await expectAccessible(page);

  await button('Edit profile').click();
  await page.getByLabel('Phone').fill('+234 803 555 0100');
  await button('Back').click();
  await button('Keep editing').click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await button('Settings').click();
  await page.getByRole('switch', { name: 'Email' }).click();
  await expect(page.getByRole('switch', { name: 'Email' })).not.toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect
    .poll(() => client.get('/me'))
    .toMatchObject({ phone: '+2348035550100', language: 'fr', notifications: { email: false } });

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Langue' })).toHaveCSS(
    'color',
    'rgb(237, 241, 243)',
  );
});

test('deleting the account warns about credits first', async ({ api, person }) => {
  const { page, client } = await person();
  await client.post('/credits/topup', { packId: 'credits_50', store: 'dev', receipt: 'one' });
  await page.goto('/account');
  await expect(page.getByText('50 credits')).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('dialog')).toContainText('your balance of 50 credits is lost');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeHidden();
  expect(await api.db.rows('SELECT id FROM users')).toEqual([]);
});

const withGoogle = test.extend({
  googler: [{ sub: '42', email: 'ada@gmail.com' }, { option: true }],
  async google({ googler }, provide) {
    const google = await startIdentityProvider(googler);
    await provide(google);
    google.close();
  },
  apiOptions: ({ google }, provide) => provide(google.apiOptions),
});

withGoogle(
  'Google signs a person in to the account that they already have',
  async ({ api, phone, google }) => {
    await (await api.signIn('ada@gmail.com')).patch('/me', { name: 'Ada Obi' });
    const { page } = await phone({
      services: { google: { clientId: CLIENT_ID, endpoints: google.endpoints } },
    });
    await page.goto('/');
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    await page.getByRole('tab', { name: 'Account' }).click();
    await expect(page.getByText('Ada Obi')).toBeVisible();
  },
);
