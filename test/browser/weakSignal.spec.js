import { loadShops, product, shop } from '../helpers/catalogue.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { expectRows, rowsOn, searchBox } from './helpers/results.js';

test('the last results stay readable offline and after a restart, until sign-out', async ({
  api,
  person,
}) => {
  const { page, client, goOffline } = await person();
  const { url } = await client.upload('listing', await jpeg());
  await loadShops(api, shop('Ember', { products: [product('Jollof rice', { photos: [url] })] }));
  await page.goto('/search?q=rice');
  await expectRows(page, [/^Jollof rice/]);
  await expect(rowsOn(page).locator('img')).toHaveAttribute('src', /size=thumb$/);

  await goOffline();
  await page.clock.setSystemTime(Date.now() + 2 * 3600_000);
  await page.reload();
  await expectRows(page, [/^Jollof rice/]);
  await expect(
    page.getByText('Results saved 2 hours ago.').filter({ visible: true }),
  ).toBeVisible();
  await expectAccessible(page);

  await searchBox(page).fill('beans');
  await expect(page.getByText('Not loaded yet').filter({ visible: true })).toBeVisible();

  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/rice|Ember/);
});

test('a page that fails keeps the list and offers a retry', async ({ api, person }) => {
  await loadShops(
    api,
    Array.from({ length: 24 }, (_, index) =>
      shop(`Shop ${index}`, { branches: [50 * (index + 1)] }),
    ),
  );
  const { page } = await person();
  await page.route(/cursor=/, (route) => route.abort());
  await page.goto('/search?category=food');

  const reach = (target) =>
    expect(async () => {
      await page.getByTestId('results').evaluate((list) => list.scrollBy(0, 1500));
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();

  await reach(page.getByRole('button', { name: 'Retry' }));
  await expect(rowsOn(page).last()).toHaveAccessibleName(/Shop 19,/);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await reach(page.getByText(/everything within 25\skm/));
  await expect(rowsOn(page).last()).toHaveAccessibleName(/Shop 23,/);
});

test('results show the current price once the network returns', async ({ api, person }) => {
  await loadShops(api, shop('Ember', { products: [product('Jollof rice', { price: 50_000 })] }));
  const { page, goOffline, goOnline } = await person();
  await page.goto('/search?q=rice');
  await expectRows(page, [/₦500/]);

  await goOffline();
  await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
  await api.db.rows('UPDATE products SET price = 70000');
  await goOnline();
  await expectRows(page, [/₦700/]);
});

test('a search that failed on a weak signal reloads when the signal returns', async ({
  api,
  person,
}) => {
  await loadShops(api, shop('Ember', { products: [product('Jollof rice')] }));
  const { page, proxy } = await person();
  proxy.cut();
  await page.goto('/search?q=rice');
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  proxy.restoreConnection();
  await expectRows(page, [/^Jollof rice/]);
});
