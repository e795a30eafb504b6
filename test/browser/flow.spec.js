import { setReviewer } from '@askaround/backend/src/accounts/users.js';
import { loadShops, shop } from '../helpers/catalogue.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';

const feedOf = (page) => page.getByRole('region', { name: 'Products near you' });

/** Waits until the pager has come to rest on a card. */
const expectCard = (page, label) =>
  expect(
    feedOf(page).getByRole('button', { name: / away/ }).and(page.locator(':not([inert] *)')),
  ).toHaveAccessibleName(label);

/** A page turns only if let go at speed, so each event carries its own time, however slow the run. */
async function flickUp(page) {
  const chromium = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const types = ['mousePressed', ...Array(12).fill('mouseMoved'), 'mouseReleased'];
  for (const [step, type] of types.entries()) {
    const at = { x: 150, y: 500 - 30 * step, timestamp: start + step / 60 };
    await chromium.send('Input.dispatchMouseEvent', { type, button: 'left', clickCount: 1, ...at });
  }
}

const twoShops = (api) =>
  loadShops(
    api,
    shop('Ember', { branches: [300], products: ['Rice', 'Beans'] }),
    shop('Lagoon', { branches: [1500], products: ['Fish'] }),
  );

test('Flow moves one card by swipe, wheel, key or button', async ({ api, person }) => {
  await twoShops(api);
  const { page } = await person();
  await page.goto('/flow');
  await expectCard(page, /^Rice/);
  await expectAccessible(page);

  await page.keyboard.press('ArrowDown');
  await expectCard(page, /^Fish/);

  await flickUp(page);
  await expectCard(page, /^Beans/);

  await feedOf(page).hover();
  await page.mouse.wheel(0, -120);
  await expectCard(page, /^Fish/);
  await page.getByRole('button', { name: 'Previous product' }).click();
  await expectCard(page, /^Rice/);
});

test('Flow reads on after a lost connection, and says when it ends', async ({ api, person }) => {
  const titles = Array.from({ length: 22 }, (_, index) => `Dish ${index + 1}`);
  await loadShops(api, shop('Ember', { products: titles }));
  const { page, proxy } = await person({ reducedMotion: 'reduce' });
  async function swipeThrough(cards) {
    for (const title of cards) {
      await expectCard(page, new RegExp(`^${title},`));
      await feedOf(page).press('ArrowDown');
    }
  }

  await page.goto('/flow');
  await swipeThrough(titles.slice(0, 1));
  proxy.cut();
  await swipeThrough(titles.slice(1, 20));
  await expect(page.getByRole('alert')).toHaveText(/can’t be reached/);

  proxy.restoreConnection();
  await page.getByRole('button', { name: 'Retry' }).click();
  await swipeThrough(titles.slice(20));
  await page.getByRole('button', { name: 'Start again' }).click();
  await expectCard(page, /^Dish 1,/);
});

test('a product saved in Flow is listed under Account until it is removed', async ({
  api,
  person,
}) => {
  await twoShops(api);
  const { page } = await person();
  await page.goto('/flow');
  await page.getByRole('button', { name: 'Save Rice' }).click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Saved products' }).click();
  await expect(page.getByRole('button', { name: /^Rice Ember/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove Rice from saved' }).click();
  await page.getByRole('button', { name: 'Browse Flow' }).click();
  await expect(page.getByRole('button', { name: 'Save Rice' })).toBeVisible();
});

test('acceptance 11: the verified tag shows in Flow once a reviewer approves', async ({
  api,
  person,
}) => {
  const [ember] = await twoShops(api);
  const [owner, reviewer] = [await api.signIn(ember.ownerEmail), await api.signIn()];
  await setReviewer(api.db, reviewer.user.email, true);
  const { url } = await owner.upload('document', await jpeg());
  const { id } = await owner.post(`/businesses/${ember.id}/verification`, { docUrls: [url] });

  const { page } = await person();
  const tag = feedOf(page).getByText('Verified');
  await page.goto('/flow');
  await expectCard(page, /^Rice/);
  await expect(tag).toHaveCount(0);

  await reviewer.post(`/verifications/${id}/decision`, { approve: true });
  await page.getByRole('button', { name: 'Refresh Flow' }).click();
  await expectCard(page, /^Rice.*Verified/);
  await expect(tag.first()).toBeInViewport();
});

test('acceptance 12: a deleted product disappears from Flow', async ({ api, person }) => {
  const [ember] = await twoShops(api);
  const { page } = await person();
  await page.goto('/flow');
  await expectCard(page, /^Rice/);

  await (await api.signIn(ember.ownerEmail)).delete(`/products/${ember.products[0].id}`);
  await page.getByRole('button', { name: 'Refresh Flow' }).click();
  for (const label of [/^Beans/, /^Fish/]) {
    await expectCard(page, label);
    await page.getByRole('button', { name: 'Next product' }).click();
  }
  await expect(page.getByText('You’ve seen everything nearby')).toBeInViewport();
});
