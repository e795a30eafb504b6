import { pointAt } from '@askaround/common/distance';
import { loadShops, ORIGIN, shop } from '../helpers/catalogue.js';
import { newEmail } from '../helpers/client.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, field, shown } from './helpers/locators.js';
import { attach, ownerOf } from './helpers/selling.js';

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

/** Opens the Food results afresh, and checks what a screen reader hears for each row. */
async function expectFoodResults({ page }, sentences) {
  await page.goto('/search?category=food');
  const rows = button(page, / away at /);
  await expect
    .poll(() => rows.evaluateAll((all) => all.map((row) => row.ariaLabel)))
    .toEqual(sentences.map((sentence) => expect.stringMatching(sentence)));
}

async function signUp(api, page) {
  const email = newEmail();
  await page.goto('/');
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(api.mail.sentTo(email)[0].text.match(/\d{6}/)[0]);
  await button(page, 'Sign in').click();
  await field(page, 'Your name').fill('Bola Ade');
  await button(page, 'Get started').click();
}

async function saveBranch(page, name, metresNorth) {
  const { lat, lng } = pointAt(ORIGIN, metresNorth, 0);
  await field(page, 'Branch name').fill(name);
  await field(page, 'Coordinates').fill(`${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  await button(page, 'Save').click();
}

test('a new account opens two branches, and its boost leads its band and only its band', async ({
  api,
  phone,
  person,
}) => {
  test.slow();
  await loadShops(
    api,
    shop('Pot & Ladle', { branches: [1900], products: ['Beans'] }),
    shop('Green Spoon', { branches: [2100], products: ['Salad'] }),
    shop('Firewood', { branches: [4100], products: ['Suya'] }),
  );
  const [{ page }, buyer] = [await phone(), await person()];
  await signUp(api, page);

  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Add a business').click();
  await field(page, 'Business name').fill('Ember');
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await attach(page, button(page, 'Choose a photo'), 'logo.jpg', await jpeg());
  await button(page, 'Remove photo 1').waitFor();
  await button(page, 'Create business').click();
  await saveBranch(page, 'Harbour', 9050);
  await field(page, 'Title').fill('Party jollof');
  await field(page, 'Price in NGN').fill('18,500');
  await button(page, 'Save').click();

  await button(page, 'Manage Ember').click();
  await button(page, /^Branches/).click();
  await button(page, 'Add a branch').click();
  await saveBranch(page, 'Sabo', 3550);
  await button(page, /^Sabo/).waitFor();
  await expectFoodResults(buyer, [/^Beans/, /^Salad/, /^Party jollof.*3\.5\skm.*Sabo/, /^Suya/]);

  await button(page, 'Back').click();
  await button(page, /^Products/).click();
  await button(page, 'Boost, Party jollof').click();
  await button(page, 'Top up').click();
  await button(page, /^Buy 50 credits/).click();
  await shown(page, '50 credits added').waitFor();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: /^3 days/ }).click();
  await button(page, 'Boost for 30 credits').click();
  await expect(button(page, /^Party jollof.*2 branches.*₦18,500.*3 days left/)).toBeVisible();

  await expectFoodResults(buyer, [/^Beans/, /^Party jollof.*Sabo.*Boosted/, /^Salad/, /^Suya/]);
});

test('acceptance 11: after a rejection and an approval, results show the verified tag', async ({
  api,
  person,
}) => {
  test.slow();
  const [ember] = await loadShops(api, shop('Ember', { products: ['Rice'] }));
  const staff = await api.signIn();
  await api.db.rows('UPDATE users SET is_reviewer = true WHERE id = $1', [staff.user.id]);
  const [{ page }, reviewer] = [await ownerOf(person, ember), await person({ client: staff })];
  const desk = reviewer.page;

  async function sendDocuments() {
    await attach(page, button(page, 'Use a PDF instead').first(), 'certificate.pdf', PDF);
    await shown(page, 'certificate.pdf').waitFor();
    await attach(page, button(page, 'Choose a photo'), 'passport.jpg', await jpeg());
    await button(page, 'Remove photo 1').waitFor();
    await button(page, 'Send for review').click();
    await expect(shown(page, 'Waiting for review')).toBeVisible();
  }

  await button(page, 'Manage Ember').click();
  await button(page, /^Verification/).click();
  await sendDocuments();
  await expectFoodResults(reviewer, [/from Ember, 100/]);

  await desk.goto('/reviews');
  await button(desk, /^Ember/).click();
  await expect(desk.getByAltText('Photo ID')).toHaveJSProperty('naturalWidth', 64);
  await expectAccessible(desk);
  const opened = reviewer.context.waitForEvent('response', (reply) =>
    /signature=/.test(reply.url()),
  );
  await button(desk, 'Open Registration document').click();
  expect((await opened).headers()['content-type']).toBe('application/pdf');
  await button(desk, 'Reject').click();
  await field(desk, 'Reason').fill('The passport is blurred.');
  await button(desk, 'Send rejection').click();
  await expect(shown(page, /rejected: The passport is blurred/)).toBeVisible();
  await expectAccessible(page);

  await sendDocuments();
  await button(desk, /^Ember/).click();
  await button(desk, 'Approve').click();
  await expect(shown(desk, 'Nothing to review')).toBeVisible();
  await expect(shown(page, /^Buyers see the Verified tag/)).toBeVisible();
  await expectFoodResults(reviewer, [/from Ember, Verified/]);
  await expect(shown(desk, /^Verified$/)).toBeVisible();
});

test('acceptance 12: a product that its owner deletes disappears from search', async ({
  api,
  person,
}) => {
  const [ember] = await loadShops(api, shop('Ember', { products: ['Rice', 'Beans'] }));
  const [{ page }, buyer] = [await ownerOf(person, ember), await person()];
  await expectFoodResults(buyer, [/^Rice/, /^Beans/]);

  await button(page, /^Beans/).click();
  await field(page, 'Stock').fill('3');
  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Rice/)).toBeVisible();
  await expect(button(page, /^Beans/)).toBeHidden();
  await expectFoodResults(buyer, [/^Rice/]);
});
