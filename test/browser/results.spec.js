import { branch, loadShops, product, shop } from '../helpers/catalogue.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, shown } from './helpers/locators.js';
import { expectRows, rowsOn, searchBox } from './helpers/results.js';

test('acceptance 5: a business with branches at 2 km and 9 km is shown from the nearer', async ({
  api,
  person,
}) => {
  const near = branch(2000, { name: 'Sabo', address: '14 Sabo Road', hours: 'Open 24 hours' });
  const far = branch(9000, { name: 'Harbour' });
  await loadShops(
    api,
    shop('Ember', { branches: [far, near], products: ['Rice', product('Fish', { at: [far] })] }),
  );
  const { page } = await person();
  const chosenBranch = page.getByTestId('chosen-branch').filter({ visible: true });

  await page.goto('/');
  await expectRows(page, [/^Ember, 2\skm away at Sabo, Open 24 hours, 1 more branch\.$/]);
  await expectAccessible(page);
  await rowsOn(page).click();
  await expect(chosenBranch).toHaveText(/Sabo.*2\skm.*14 Sabo Road.*Open 24 hours/);
  await expect(button(page, /^Harbour 9\skm/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Food').click();
  await expectRows(page, [/^Rice.* 2\skm away at Sabo/, /^Fish.* 9\skm away at Harbour/]);
  await expect(page.getByRole('heading')).toHaveText(['2–4 km', '8–10 km']);

  await button(page, /^Rice/).click();
  await expect(chosenBranch).toHaveText(/Sabo/);
  await button(page, /^Harbour/).click();
  await expect(chosenBranch).toHaveText(/Harbour.*9\skm/);
  await expectAccessible(page);
});

const waitForPreloadedResults = (page) =>
  expect(page.getByRole('searchbox', { includeHidden: true })).toBeAttached();

test('Home’s search bar opens the preloaded Results ready for typing', async ({ person }) => {
  const { page } = await person();
  await page.goto('/');
  await waitForPreloadedResults(page);
  await button(page, 'What do you need?').click();
  await expect(searchBox(page)).toBeFocused();
});

test('each category tap shows its own rows in a preloaded Results', async ({ api, person }) => {
  const products = [product('Rice'), product('Cement', { category: 'bulk' })];
  await loadShops(api, shop('Ember', { categories: ['food', 'bulk'], products }));
  const { page } = await person({ hasTouch: true });
  await page.goto('/');
  await waitForPreloadedResults(page);
  await button(page, 'Food').tap();
  await expectRows(page, [/^Rice/]);

  await page.goBack();
  await expectRows(page, [/^Ember/]);
  await waitForPreloadedResults(page);
  await button(page, 'Bulk').tap();
  await expectRows(page, [/^Cement/]);
});

test('a buyer can tell why a row leads, reach the closest, and unfold a big shop', async ({
  api,
  person,
}) => {
  const boosts = Array.from({ length: 8 }, (_, index) =>
    product(`Tray ${index}`, { boosted: true }),
  );
  await loadShops(
    api,
    shop('Ember', { branches: [1990], products: boosts }),
    shop('Mega', {
      branches: [80],
      products: ['Tray A', 'Tray B', 'Tray C', 'Tray D', 'Tray E', 'Soup'],
    }),
  );
  const { page } = await person();
  await page.goto('/search?q=tray');

  await expect(rowsOn(page).first()).toHaveAccessibleName(/^Tray 0.* 1\.9\skm away.*Boosted\.$/);
  await expectAccessible(page);
  await button(page, 'Why is Tray 0 boosted?').click();
  await expect(page.getByText('never passes a closer band')).toBeVisible();

  await expect(button(page, /^Tray A/)).toBeAttached();
  await expect(button(page, /^Tray A/)).not.toBeInViewport();
  await button(page, /Closest: 80\sm/).click();
  await expect(button(page, /^Tray A/)).toBeInViewport();

  await button(page, '2 more from Mega').click();
  await expectRows(
    page,
    ['A', 'B', 'C', 'D', 'E'].map((letter) => new RegExp(`^Tray ${letter}`)),
  );
});

test('results follow typing, say what was searched, and ignore a late reply', async ({
  api,
  person,
}) => {
  await loadShops(api, shop('Volt', { products: ['Generator', 'Water pump'] }));
  const { page } = await person();
  const held = [];
  await page.route(/\/search\?.*q=pumps&.*lat=/, (route) => held.push(route));
  await page.goto('/');
  await button(page, 'What do you need?').click();

  await searchBox(page).fill('pumps');
  await expect.poll(() => held.length).toBe(1);
  await searchBox(page).fill('genrator');
  await expect(page.getByText('Showing results for “generator”')).toBeVisible();
  await held[0].continue();
  await held[0].request().response();
  await expectRows(page, [/^Generator/]);

  await searchBox(page).press('Enter');
  await page.goto('/search');
  await button(page, 'genrator').click();
  await expect(searchBox(page)).toHaveValue('genrator');
  await expectRows(page, [/^Generator/]);
});

test('filters and the scroll position survive opening a row and coming back', async ({
  api,
  person,
}) => {
  const shops = Array.from({ length: 60 }, (_, index) =>
    shop(`Shop ${index}`, {
      verification: index % 2 ? 'none' : 'verified',
      branches: [100 * (index + 1)],
      products: [product(`Dish ${index}`, { price: 100_000 * index })],
    }),
  );
  await loadShops(api, shops);
  const { page } = await person();
  await page.goto('/search');

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByRole('switch', { name: 'Verified sellers only' }).click();
  await page.getByLabel('Lowest price').fill('₦1,500');
  await page.getByLabel('Highest price').fill('1 000');
  await button(page, 'Show results').click();
  await expect(page.getByRole('alert')).toHaveText('The highest price can’t be below the lowest.');
  await expectAccessible(page);
  await page.getByLabel('Highest price').fill('');
  await button(page, 'Show results').click();
  await button(page, /Search radius/).click();
  await page.getByRole('radio', { name: /^5\skm/ }).click();
  await expect(rowsOn(page).first()).toHaveAccessibleName(/^Dish 2,/);
  await expect(rowsOn(page).nth(1)).toHaveAccessibleName(/^Dish 4,/);

  const list = page.getByTestId('results');
  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, 1500));
    await expect(shown(page, /nearest match beyond 5\skm/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  const scrolled = await list.evaluate((element) => element.scrollTop);

  await button(page, /^Dish 48,/).click();
  await expect(page.getByRole('heading', { name: 'Dish 48' })).toBeVisible();
  await page.goBack();
  await expect(button(page, /^Dish 48,/)).toBeInViewport();
  await expect(list).toHaveJSProperty('scrollTop', scrolled);
  await expect(button(page, /^Remove filter/)).toHaveText([/Food/, /From ₦1,500/, /Verified/]);

  await page.getByRole('radio', { name: 'Sellers' }).click();
  await expect(rowsOn(page).first()).toHaveAccessibleName(/^Shop 2, Verified/);
});

test('empty results offer a wider radius when that helps, and a request', async ({
  api,
  person,
}) => {
  await loadShops(api, shop('Far Farm', { branches: [31_400], products: ['Goat cheese'] }));
  const { page } = await person();
  await page.goto('/search?q=goat+cheese&category=food');
  await expect(shown(page, 'Nothing nearby yet — post a request')).toBeVisible();
  await expect(shown(page, /31\.4\skm away/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Search within/).click();
  await expectRows(page, [/^Goat cheese/]);

  await searchBox(page).fill('saxophone lessons');
  await expect(shown(page, 'Say what you need')).toBeVisible();
  await expect(button(page, /Search within/)).toBeHidden();
  await button(page, 'Post a request').click();
  await expect(page.getByRole('textbox').first()).toHaveValue('saxophone lessons');
  await expect(page.getByRole('radio', { name: 'Food' })).toBeChecked();
});

test('the list continues from the matches into Related, and the map pins only matches', async ({
  api,
  person,
}) => {
  await loadShops(
    api,
    shop('Next Door', {
      branches: [100],
      products: [product('Cushion for sofa', { price: 100_000 })],
    }),
    shop('Furniture Hall', {
      branches: [5000],
      products: [product('Leather sofa', { price: 900_000 })],
    }),
  );
  const { page } = await person();
  await page.goto('/search?q=sofa');
  await expectRows(page, [/^Leather sofa/, /^Cushion for sofa/]);
  await expect(page.getByRole('heading')).toHaveText(['4–6 km', 'Related']);
  await expect(button(page, /^Closest/)).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(button(page, /^Leather sofa, ₦9,000, 5\skm$/)).toBeVisible();
  await expect(button(page, /^Cushion/)).toBeHidden();
});

test('a branch chosen on a business’s page carries on to its items and to checkout', async ({
  api,
  person,
}) => {
  const branches = [branch(500, { name: 'Sabo' }), branch(9000, { name: 'Harbour' })];
  const [ember] = await loadShops(api, shop('Ember', { branches, products: ['Rice'] }));
  const { page } = await person();
  await page.goto(`/businesses/${ember.id}`);
  await button(page, /^Harbour/).click();
  await expectRows(page, [/^Rice.* 9\skm away at Harbour/]);

  await rowsOn(page).click();
  await button(page, 'Order').click();
  await expect(button(page, /^Place order/)).toBeVisible();
  await expect(shown(page, /Harbour/)).toBeVisible();
});

test('a chain of 3,000 branches lists them by distance, a page at a time', async ({
  api,
  person,
}) => {
  const branches = Array.from({ length: 3000 }, (_, index) =>
    branch(30 * (3000 - index), { name: `Kiosk ${3000 - index}`, bearing: index }),
  );
  const [chain] = await loadShops(api, shop('Everywhere', { branches }));
  const { page } = await person();
  await page.goto(`/businesses/${chain.id}`);
  await button(page, 'All 3,000 branches').click();

  const listed = page.getByRole('dialog').getByRole('button', { name: /^Kiosk/ });
  await expect(listed.nth(4)).toHaveAccessibleName(/^Kiosk 5 150\sm/);
  expect(await listed.count()).toBeLessThan(100);
  await listed.nth(4).click();
  await expect(page.getByTestId('chosen-branch')).toHaveText(/Kiosk 5/);
});

test('a business’s branch sheet scrolls to its last page', async ({ api, person }) => {
  const branches = Array.from({ length: 30 }, (_, index) =>
    branch(100 * (index + 1), { name: `Kiosk ${index + 1}` }),
  );
  const [chain] = await loadShops(api, shop('Everywhere', { branches }));
  const { page } = await person();
  await page.goto(`/businesses/${chain.id}`);
  await button(page, 'All 30 branches').click();

  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^Kiosk 2 / }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(sheet.getByRole('button', { name: /^Kiosk 30 / })).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ timeout: 20_000 });
});
