import { branch, loadShops, product, shop } from '../helpers/catalogue.js';
import { getBalance, boost, topUp } from '../helpers/credits.js';
import { openShop } from '../helpers/orders.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, buttonWith, shownExactly } from './helpers/locators.js';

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
  await expect(page.getByLabel('1st to 3rd without a boost, 1st with one')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^7 days/ }).click();
  await expect(shownExactly(page, 'Not enough credits')).toBeVisible();

  await page.getByRole('radio', { name: /^3 days/ }).click();
  await expect(shownExactly(page, '20 credits')).toBeVisible();
  await page.getByRole('button', { name: 'Boost for 30 credits' }).click();
  await expect(page.getByRole('tab', { name: 'Products' })).toBeVisible();
  expect(await getBalance(client)).toBe(20);
  expect((await client.get(`/products/${tray.id}`)).boosted).toBe(true);
});

test('the choice of days is in full view on a small phone', async ({ api, person }) => {
  const seller = await openShop(api);
  const { page } = await person({ client: seller.owner, viewport: { width: 320, height: 568 } });
  await page.goto(`/products/${seller.product.id}/boost`);
  await expect(page.getByRole('radiogroup', { name: 'How long' })).toBeInViewport({ ratio: 1 });
});

test('Retry after a cut connection charges the price on screen', async ({ api, person }) => {
  const seller = await openShop(api);
  await topUp(seller.owner, { packId: 'credits_150' });
  const { page, proxy } = await person({ client: seller.owner, businessId: seller.id });
  await page.goto(`/products/${seller.product.id}/boost`);
  await expect(page.getByText(/^No results yet/)).toBeVisible();

  await page.getByRole('radio', { name: /^7 days/ }).click();
  proxy.cut();
  await button(page, 'Boost for 70 credits').click();
  await expect(button(page, 'Retry')).toBeVisible();
  proxy.restoreConnection();
  await page.getByRole('radio', { name: /^1 day/ }).click();
  await button(page, 'Retry').click();

  await expect(page.getByRole('tab', { name: 'Products' })).toBeVisible();
  expect(await getBalance(seller.owner)).toBe(140);
});

test('after a lost reply, the product list shows the extended boost', async ({ api, person }) => {
  const seller = await openShop(api);
  await topUp(seller.owner, { packId: 'credits_150' });
  await boost(seller.owner, seller.product.id, 3);
  const { page } = await person({ client: seller.owner, businessId: seller.id });
  await page.route('**/credits/spend', (route) => route.fetch().then(() => route.abort()));

  await page.goto('/selling');
  await expect(page.getByText(/3 days left/)).toBeVisible();
  await buttonWith(page, /^(Boost|Extend).*Jollof tray/).click();
  await button(page, 'Extend for 30 credits').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText(/6 days left/)).toBeVisible();
});

test('an owner reads exactly who scrolled past, opened and ordered a boosted item', async ({
  api,
  person,
}) => {
  test.slow(true, 'Four buyers each wait for their event batches.');
  const seller = await openShop(api);
  const createRivals = (metres, boosted) =>
    Array.from({ length: 9 }, () =>
      shop('Rival', { branches: [metres], products: [product('Stew', { boosted })] }),
    );
  await loadShops(api, createRivals(100, true), createRivals(200, false));
  await topUp(seller.owner);
  await boost(seller.owner, seller.product.id, 3);

  const getRow = (page) => buttonWith(page, /^Jollof tray/);
  const waitForEvent = (page, predicate) =>
    page.waitForResponse(
      (response) =>
        response.url().endsWith('/product-events') &&
        response.request().postDataJSON()?.events.some(predicate),
    );
  const waitForTrayEvent = (page, kind) =>
    waitForEvent(page, (event) => event.productId === seller.product.id && event.kind === kind);

  async function openResults() {
    const { page } = await person();
    await Promise.all([waitForEvent(page, Boolean), page.goto('/search?category=food')]);
    return page;
  }
  async function scrollPastTray() {
    const page = await openResults();
    await Promise.all([
      waitForTrayEvent(page, 'impression'),
      getRow(page).scrollIntoViewIfNeeded(),
    ]);
    await buttonWith(page, /^Stew/).last().scrollIntoViewIfNeeded();
    return page;
  }
  async function openTray() {
    const page = await scrollPastTray();
    await Promise.all([waitForTrayEvent(page, 'open'), getRow(page).click()]);
    return page;
  }

  // This buyer's app loads the row, but never brings it on screen.
  await openResults();
  await scrollPastTray();
  await openTray();
  const checkout = await openTray();
  await button(checkout, 'Order').click();
  await Promise.all([
    checkout.waitForResponse(
      (response) => response.url().endsWith('/orders') && response.status() === 200,
    ),
    button(checkout, 'Place order').click(),
  ]);

  const { page } = await person({ client: seller.owner, businessId: seller.id });
  await page.goto(`/products/${seller.product.id}/boost`);
  await expect(page.getByRole('group', { name: /^Boost, / })).toContainText(
    /Running3Saw it2Opened it1Ordered it/,
  );
  await expect(page.getByLabel(/saw it, day by day: 3 in all, 3 on boosted days/)).toBeVisible();
  await expectAccessible(page);
});

test('Flow counts the card on screen, and not the one waiting behind it', async ({
  api,
  person,
}) => {
  const [nearest] = await loadShops(
    api,
    shop('Near', { branches: [100] }),
    shop('Far', { branches: [900] }),
  );
  const { page } = await person();
  const [request] = await Promise.all([
    page.waitForRequest(
      (each) => each.url().endsWith('/product-events') && each.method() === 'POST',
    ),
    page.goto('/flow'),
  ]);
  expect(request.postDataJSON().events).toEqual([
    { productId: nearest.products[0].id, kind: 'impression' },
  ]);
});
