import { branch, loadShops, product, shop } from '../helpers/catalogue.js';
import { balanceOf, topUp } from '../helpers/credits.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { shownExactly } from './helpers/locators.js';

test('acceptance 2: a friend enters a code and tops up, and both wallets show +20', async ({
  person,
}) => {
  const [host, guest] = [await person(), await person()];
  await host.page.goto('/wallet');
  await expect(shownExactly(host.page, host.user.referralCode)).toBeVisible();

  const { page } = guest;
  await page.goto('/wallet');
  await page.getByRole('button', { name: 'Enter a code' }).click();
  await page.getByRole('textbox').fill(guest.user.referralCode);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText(/your own referral code/);
  await page.getByRole('textbox').fill(` ${host.user.referralCode.toLowerCase()} `);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/20 referral credits arrive/)).toBeVisible();

  await page.getByRole('button', { name: /^Buy 50 credits/ }).click();
  await expect(shownExactly(page, '70 credits')).toBeVisible();
  for (const wallet of [page, host.page]) {
    await expect(shownExactly(wallet, 'Referral')).toBeVisible();
    await expect(shownExactly(wallet, '+20')).toBeVisible();
  }
  await expectAccessible(page);
});

test('acceptance 10: an owner sees the ranks, and boosts with year-old credits', async ({
  api,
  person,
}) => {
  const tray = product('Party jollof tray');
  const ring = () => [0, 90, 180, 270].map((bearing) => branch(900, { bearing }));
  const [ember] = await loadShops(
    api,
    shop('Ember Kitchen', { branches: [0], products: [tray] }),
    ['Lagoon Grill', 'Pot & Ladle'].map((name) => shop(name, { branches: ring() })),
  );
  const { page, client } = await person({ email: ember.ownerEmail, businessId: ember.id });
  await topUp(client);
  await api.db.rows(`UPDATE credit_lines SET created_at = now() - interval '13 months'`);

  await page.goto(`/products/${tray.id}/boost`);
  await expect(page.getByLabel('3rd without a boost, 1st with one')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^7 days/ }).click();
  await expect(shownExactly(page, 'Not enough credits')).toBeVisible();

  await page.getByRole('radio', { name: /^3 days/ }).click();
  await expect(shownExactly(page, '20 credits')).toBeVisible();
  await page.getByRole('button', { name: 'Boost for 30 credits' }).click();
  await expect(page.getByRole('tab', { name: 'Products' })).toBeVisible();
  expect(await balanceOf(client)).toBe(20);
  expect((await client.get(`/products/${tray.id}`)).boosted).toBe(true);
});
