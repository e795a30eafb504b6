import { setReviewer } from '@askaround/backend/src/accounts/users.js';
import { ORIGIN } from '../helpers/catalogue.js';
import { openShop } from '../helpers/orders.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, buttonWith, field, shown } from './helpers/locators.js';

const REASON = 'It takes payment and never delivers.';

async function openReports(api, person) {
  const client = await api.signIn();
  await setReviewer(api.db, client.user.email, true);
  const { page } = await person({ client });
  await page.goto('/reviews');
  await page.getByRole('radio', { name: /^Reports/ }).click();
  return page;
}

async function decideReport(page, action, reason = '') {
  await buttonWith(page, /iPhone 15/).click();
  await button(page, 'Decide').click();
  await buttonWith(page, action).click();
  await field(page, 'Reason').fill(reason);
  await button(page, action).click();
  await expect(page.getByRole('radio', { name: 'Decided' })).toBeVisible();
}

const countResults = async (client) =>
  (await client.get('/search', { ...ORIGIN, q: 'iphone' })).items.length;

test('a buyer reports a scam, a reviewer hides it, and its owner reads why', async ({
  api,
  person,
}) => {
  const seller = await openShop(api, { title: 'iPhone 15' });
  const reviewerPage = await openReports(api, person);
  await expect(shown(reviewerPage, 'No reports waiting')).toBeVisible();

  const { page, client } = await person();
  await page.goto(`/products/${seller.product.id}`);
  await button(page, 'Report this product').click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(shown(page, /A reviewer will look at your report/)).toBeVisible();

  await decideReport(reviewerPage, 'Hide it', REASON);
  expect(await countResults(client)).toBe(0);

  const owner = await person({ client: seller.owner, businessId: seller.id });
  await owner.page.goto(`/products/${seller.product.id}/boost`);
  await button(owner.page, 'See why').click();
  await expect(shown(owner.page, REASON)).toBeVisible();
  await expectAccessible(owner.page);
});

test('a reviewer suspends an account, and restores it from the decided reports', async ({
  api,
  person,
}) => {
  const [seller, buyer] = [await openShop(api, { title: 'iPhone 15' }), await api.signIn()];
  await buyer.post('/reports', {
    subject: 'product',
    subjectId: seller.product.id,
    reason: 'scam',
  });
  const page = await openReports(api, person);

  await decideReport(page, 'Suspend the account', REASON);
  expect(await countResults(buyer)).toBe(0);

  await page.getByRole('radio', { name: 'Decided' }).click();
  await decideReport(page, 'Restore the account');
  expect(await countResults(buyer)).toBe(1);

  await buttonWith(page, /iPhone 15/).click();
  await expect(shown(page, REASON)).toBeVisible();
  await expectAccessible(page);
});
