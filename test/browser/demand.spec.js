import { addCredits } from '@askaround/backend/src/credits/ledger.js';
import { loadShops, ORIGIN, product, shop } from '../helpers/catalogue.js';
import { waitForConnection } from '../helpers/notifications.js';
import { offerOn, openShop } from '../helpers/orders.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { buttonWith, shownExactly } from './helpers/locators.js';
import { attach } from './helpers/selling.js';

const NEED = 'Party jollof rice';

const ask = ({ client }, given) =>
  client.post('/requests', { category: 'food', text: NEED, ...ORIGIN, ...given });

async function openDemand({ api, person }, business, path = '/demand') {
  await loadShops(api, business);
  const owner = await person({ email: business.ownerEmail, businessId: business.id });
  await owner.page.goto(path);
  await waitForConnection(api, owner.user);
  return owner.page;
}

async function swipeLeft({ mouse }, card) {
  const { x, y, width } = await card.boundingBox();
  await mouse.move(x + width - 20, y + 20);
  await mouse.down();
  await mouse.move(x + 20, y + 20, { steps: 15 });
  await mouse.up();
}

test('acceptance 1: a fresh account has 0 credits and no requests', async ({ person }) => {
  const { page } = await person();
  await page.goto('/');
  await expect(shownExactly(page, '0 credits')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'My requests' })).toBeVisible();
  await expect(shownExactly(page, 'No requests yet')).toBeVisible();
});

test('acceptance 3: a 5 km request arrives live at a business 3 km away, and not at 8 km', async ({
  api,
  person,
}) => {
  const kitchen = (metres) => shop('Kitchen', { branches: [metres], products: [NEED] });
  const near = await openDemand({ api, person }, kitchen(3000));
  const far = await openDemand({ api, person }, kitchen(8000));
  await expect(shownExactly(near, 'No open requests nearby')).toBeVisible();

  const buyer = await person();
  const { page } = buyer;
  await page.goto('/');
  await buttonWith(page, 'New request').click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByRole('textbox', { name: 'What do you need?' }).fill(NEED);
  await page.getByLabel('Budget in NGN').fill('20,000');
  await page.getByRole('combobox', { name: 'Radius' }).selectOption('5');
  await expectAccessible(page);
  await buttonWith(page, 'Post request').click();
  await expect(shownExactly(page, 'Within 5 km')).toBeVisible();
  await expect(shownExactly(page, '1 business')).toBeVisible();
  await expect(buttonWith(page, /Party jollof rice, .*Kitchen/)).toHaveCount(1);

  await expect(buttonWith(near, NEED)).toHaveText(/100% match.*₦20,000.*3(\.5)?\skm/);
  await expectAccessible(near);
  await ask(buyer, { text: 'Anything within ten kilometres' });
  await expect(buttonWith(far, 'Anything within ten')).toBeVisible();
  await expect(buttonWith(far, NEED)).toHaveCount(0);
});

test('acceptance 4: with 3 credits, Raise is refused and the balance stays', async ({
  api,
  person,
}) => {
  const buyer = await person();
  await loadShops(api, shop());
  await addCredits(api, buyer.user.id, 'topup', 3);
  await buyer.page.goto(`/requests/${(await ask(buyer)).id}`);
  await buttonWith(buyer.page, 'Raise for 5 credits').click();
  await expect(buyer.page.getByRole('alert')).toContainText('Not enough credits');
  expect((await buyer.client.get('/credits')).balance).toBe(3);

  await addCredits(api, buyer.user.id, 'topup', 2);
  await buttonWith(buyer.page, 'Raise for 5 credits').click();
  await expect(shownExactly(buyer.page, 'Raised')).toBeVisible();
  expect((await buyer.client.get('/credits')).balance).toBe(0);
});

test('acceptance 6: accepting one of two offers declines the other and matches the request', async ({
  api,
  person,
}) => {
  const buyer = await person();
  const { page } = buyer;
  const { id } = await ask(buyer);
  await page.goto(`/requests/${id}`);

  const products = [product('Jollof tray', { price: 1_850_000 })];
  const ember = await openDemand({ api, person }, shop('Ember', { branches: [1000], products }));
  await buttonWith(ember, NEED).click();
  await buttonWith(ember, 'Link one of your products').click();
  await buttonWith(ember, 'Jollof tray').click();
  await expectAccessible(ember);
  await buttonWith(ember, 'Send offer').click();
  await expect(buttonWith(ember, NEED)).toContainText('Offer sent');

  const ladle = await openDemand({ api, person }, shop('Ladle', { branches: [4000] }));
  await buttonWith(ladle, NEED).click();
  await ladle.getByLabel('Price in NGN').fill('15 000');
  await buttonWith(ladle, 'Send offer').click();
  await buttonWith(ladle, NEED).click();

  await expect(buttonWith(page, /Ladle.*₦15,000/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Distance' }).click();
  await buttonWith(page, 'Show as cards').click();
  await swipeLeft(page, buttonWith(page, /Ember/));
  await expect(shownExactly(page, '2 of 2')).toBeVisible();
  await expect(buttonWith(page, /Ladle/)).toBeInViewport();
  await buttonWith(page, 'Previous offer').click();
  await expect(shownExactly(page, '1 of 2')).toBeVisible();
  await buttonWith(page, /Ember.*₦18,500/).click();
  await buttonWith(page, 'Accept offer').click();
  await buttonWith(page, 'Accept and order').click();
  await expect(page).toHaveURL(/\/order\/[\da-f-]{36}/);

  await page.goto(`/requests/${id}`);
  await expect(shownExactly(page, 'Matched')).toBeVisible();
  await expect(buttonWith(page, /Ember/)).toContainText('Accepted');
  await expect(buttonWith(page, /Ladle/)).toContainText('Declined');
  await expect(shownExactly(ladle, 'Offer declined')).toBeVisible();
});

test('acceptance 7: a photo of shoes fills in a description that can be edited and searched', async ({
  api,
  person,
}) => {
  const products = ['White running shoes', 'Black leather shoes'];
  await loadShops(api, shop('Stride', { categories: ['stuffs'], products }));
  const { page, client } = await person();
  await page.goto('/photo-search');
  await attach(page, buttonWith(page, 'Choose a photo'), 'shoes.jpg', await jpeg(2000, 1500));

  const description = page.getByRole('textbox', { name: 'Description' });
  await expect(description).toHaveValue('White running shoes');
  await expect(page.getByRole('radio', { name: 'Stuffs' })).toBeChecked();
  await expectAccessible(page);
  await description.fill('Black shoes');
  await buttonWith(page, 'Search').click();
  await expect(buttonWith(page, /^Black leather shoes/)).toBeVisible();
  await expect(buttonWith(page, /^White running shoes/)).toHaveCount(0);

  await buttonWith(page, /^Back$/).click();
  await buttonWith(page, 'Post a request').click();
  await buttonWith(page, 'Post request').click();
  await expect(buttonWith(page, /^Photo 1$/)).toBeVisible();
  const [request] = (await client.get('/requests')).items;
  expect(request).toMatchObject({ text: 'Black shoes', category: 'stuffs' });
});

test('a match puts a badge on the Demand tab until the owner looks', async ({ api, person }) => {
  const owner = await openDemand({ api, person }, shop('Ember', { products: [NEED] }), '/account');
  await ask({ client: await api.signIn() });
  await owner.getByRole('tab', { name: 'Demand, 1 new' }).click();
  await expect(buttonWith(owner, NEED)).toBeVisible();
  await expect(owner.getByRole('tab', { name: 'Demand', exact: true })).toBeVisible();
});

test('a request’s page names the place where it was posted', async ({ person }) => {
  const buyer = await person();
  const { id } = await ask(buyer, { lat: 9.058, lng: 7.495 });
  await buyer.page.goto(`/requests/${id}`);
  await expect(shownExactly(buyer.page, 'Abuja')).toBeVisible();
});

test('a cheaper offer that arrives becomes the first card', async ({ api, person }) => {
  const buyer = await person();
  const { page } = buyer;
  const request = await ask(buyer);
  const makeOffer = async (price) => offerOn(request, await openShop(api), { price });
  await makeOffer(500_000);
  await makeOffer(600_000);
  await page.goto(`/requests/${request.id}`);
  await buttonWith(page, 'Show as cards').click();
  await waitForConnection(api, buyer.user);
  await makeOffer(300_000);
  await expect(shownExactly(page, '1 of 3')).toBeVisible();
  await expect(buttonWith(page, /₦3,000/)).toBeInViewport({ ratio: 0.9 });
});

test('a request whose seller cancels the order says so, and reopens', async ({ api, person }) => {
  const [buyer, seller] = [await person(), await openShop(api)];
  const { page, client } = buyer;
  const request = await ask(buyer);
  const order = await client.post(`/offers/${(await offerOn(request, seller)).id}/accept`);
  await page.goto(`/requests/${request.id}`);
  await expect(shownExactly(page, 'Matched')).toBeVisible();
  await waitForConnection(api, buyer.user);

  await seller.owner.post(`/orders/${order.id}/cancel`);
  await expect(page.getByText('The seller cancelled the order.')).toBeVisible();
  await expectAccessible(page);
  await buttonWith(page, 'Reopen request').click();
  await expect(shownExactly(page, 'Open')).toBeVisible();
});

test('a business finds its lost offer under Offers, as declined', async ({ api, person }) => {
  const [loser, winner, client] = [await openShop(api), await openShop(api), await api.signIn()];
  const request = await ask({ client });
  await offerOn(request, loser);
  await client.post(`/offers/${(await offerOn(request, winner)).id}/accept`);

  const { page } = await person({ client: loser.owner, businessId: loser.id });
  await page.goto('/demand');
  await page.getByRole('radio', { name: 'Offers' }).click();
  await expect(buttonWith(page, NEED)).toContainText('Offer declined');
  await expectAccessible(page);
});

test('“Ask for an offer” reaches a distant seller, marked as meant for them', async ({
  api,
  person,
}) => {
  const plumber = shop('Fixwell', {
    categories: ['services'],
    branches: [14_000],
    products: ['Tap repair'],
  });
  const seller = await openDemand({ api, person }, plumber);
  const { page } = await person();
  await page.goto(`/products/${plumber.products[0].id}`);
  await buttonWith(page, 'Ask for an offer').click();
  await buttonWith(page, 'Post request').click();
  await expect(buttonWith(seller, 'Tap repair')).toContainText('Asked you');
});
