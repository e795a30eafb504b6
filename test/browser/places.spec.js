import { pointAt } from '@askaround/common/distance';
import { branch, loadShops, ORIGIN, product, shop } from '../helpers/catalogue.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { buttonWith } from './helpers/locators.js';

const TABUA = { lat: 40.3621, lng: -8.0294 };
const ON_DEVICE = { storage: { 'dev.position': 'device' } };

const reading = ({ lat, lng }, accuracy = 10) => ({ latitude: lat, longitude: lng, accuracy });
const standingAt = (point, accuracy) => ({
  ...ON_DEVICE,
  permissions: ['geolocation'],
  geolocation: reading(point, accuracy),
});

const rows = (page) => buttonWith(page, /, from /);

const stall = (title, metres, { bearing, from, ...given } = {}) =>
  shop(`${title} House`, {
    branches: [branch(metres, { bearing, from })],
    products: [product(title, given)],
  });

test('a buyer who moves is offered a refresh each time, and nothing reorders before the tap', async ({
  api,
  person,
}) => {
  await loadShops(api, stall('Rice', 100), stall('Beans', 900));
  const { page, context } = await person(standingAt(ORIGIN));
  await page.goto('/search?category=food');
  await expect(buttonWith(page, /^Near you, Ikeja/)).toBeVisible();

  await context.setGeolocation(reading(pointAt(ORIGIN, 800, 0)));
  await expect(page.getByText('You have moved 800 m.').filter({ visible: true })).toBeVisible();
  await expect(rows(page)).toHaveText([/Rice.*100\sm$/, /Beans.*900\sm$/]);
  await expectAccessible(page);
  await buttonWith(page, 'Refresh').click();
  await expect(rows(page)).toHaveText([/Beans.*100\sm$/, /Rice.*700\sm$/]);

  await context.setGeolocation(reading(pointAt(ORIGIN, 300, 0)));
  await buttonWith(page, 'Refresh').click();
  await expect(rows(page)).toHaveText([/Rice.*200\sm$/, /Beans.*600\sm$/]);
});

test('with location denied, a town is found offline and remembered', async ({ api, person }) => {
  await loadShops(api, stall('Bacalhau', 400, { from: TABUA }), stall('Rice', 100));
  const { page, context, goOffline, goOnline } = await person(ON_DEVICE);
  await page.goto('/search?category=food');
  await expect(page.getByText('can’t see your position').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  await goOffline();
  await buttonWith(page, 'Choose a town').click();
  await page.getByLabel('Search for a town').fill('Richmond');
  await expect(buttonWith(page, 'Richmond Virginia, United States')).toBeVisible();
  await expect(buttonWith(page, 'Richmond British Columbia, Canada')).toBeVisible();
  await buttonWith(page, 'Show more').click();
  await expect(buttonWith(page, 'Richmond North Yorkshire, England')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Search for a town').fill('tabua');
  await buttonWith(page, /^Tábua/).click();

  await goOnline();
  await page.reload();
  await expect(rows(page)).toHaveText([/Bacalhau.*400\sm$/]);

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(reading(ORIGIN));
  await buttonWith(page, /^Near Tábua/).click();
  await buttonWith(page, 'Use my position').click();
  await expect(rows(page)).toHaveText([/Rice/]);
});

test('a position call that never settles ends in the town picker', async ({ person }) => {
  const { page } = await person(standingAt(ORIGIN));
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.goto('/');
  await expect(page.getByText('Finding you is taking a while')).toBeVisible();
  await buttonWith(page, 'Choose a town').click();
  await expect(page.getByLabel('Search for a town')).toBeFocused();
});

test('an owner who stands still can pin a branch to their position', async ({ api, person }) => {
  const [{ id, ownerEmail }] = await loadShops(api, shop('Ember'));
  const { page } = await person({ email: ownerEmail, ...standingAt(ORIGIN) });
  await page.goto(`/selling/${id}/branch`);
  await buttonWith(page, 'Use my position').click();
  await expect(page.getByLabel('Coordinates')).toHaveValue('6.6018, 3.3515');
});

test('a position accurate to 3 km marks distances as approximate', async ({ api, person }) => {
  await loadShops(api, stall('Rice', 1200));
  const { page } = await person(standingAt(ORIGIN, 3000));
  await page.goto('/search?category=food');
  await expect(rows(page)).toHaveText([/≈\s1.2\skm$/]);
  await buttonWith(page, /^Approximate, Ikeja/).click();
  await expect(page.getByText('only to within 3 km')).toBeVisible();
  await expectAccessible(page);
});

test('with no token, the map draws the results to scale and every row can be reached', async ({
  api,
  person,
}) => {
  await loadShops(
    api,
    stall('Tray', 2000, { bearing: 90, price: 1_850_000, boosted: true }),
    stall('Suya', 4000, { bearing: 0, price: 300_000 }),
    stall('Rice', 3000, { bearing: 270, price: 280_000 }),
    stall('Beans', 3000, { bearing: 284, price: 150_000 }),
    shop('Buka', {
      branches: [branch(2500, { bearing: 180 })],
      products: ['Amala', 'Eba', 'Fufu'],
    }),
  );
  const { page } = await person();
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).hostname));
  await page.goto('/search?category=food');
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByText('Positions are to scale')).toBeVisible();

  const dot = page.getByRole('img', { name: 'Distances are measured from here' });
  async function kilometresTo(name) {
    const [from, to] = [await dot.boundingBox(), await buttonWith(page, name).boundingBox()];
    const perKm = (await page.locator('circle[stroke-dasharray]').first().getAttribute('r')) / 2;
    const east = to.x + to.width / 2 - (from.x + from.width / 2);
    const north = from.y + from.height / 2 - (to.y + to.height);
    return [east / perKm, north / perKm];
  }
  const near = (...kilometres) => kilometres.map((each) => expect.closeTo(each, 1));
  await expect.poll(() => kilometresTo('Tray, ₦18,500, Boosted')).toEqual(near(2, 0));
  await expect.poll(() => kilometresTo('Suya, ₦3,000, 4')).toEqual(near(0, 4));

  await buttonWith(page, /^3 items/).click();
  const reached = [];
  for (const number of [1, 2, 3]) {
    await expect(page.getByText(`${number} of 3 on this pin`)).toBeVisible();
    reached.push((await rows(page).getAttribute('aria-label')).split(',')[0]);
    await buttonWith(page, 'Next on this pin').click();
  }
  expect(reached.sort()).toEqual(['Amala', 'Eba', 'Fufu']);
  await expectAccessible(page);

  await buttonWith(page, /^2 sellers/).click();
  await buttonWith(page, 'Zoom in').click();
  await buttonWith(page, 'Beans, ₦1,500, 3').click();
  await buttonWith(page, 'Show every pin').click();
  await expect(buttonWith(page, /^2 sellers/)).toBeVisible();

  const before = await dot.boundingBox();
  await page.mouse.move(before.x, before.y + 40);
  await page.mouse.down();
  await page.mouse.move(before.x + 100, before.y + 40, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await dot.boundingBox()).x).toBeGreaterThan(before.x + 50);

  await rows(page).click();
  await expect(page.getByRole('heading', { name: 'Beans' }).first()).toBeVisible();
  expect([...hosts]).toEqual(['127.0.0.1']);
});

test('a pin just south of the buyer is drawn below the position dot', async ({ api, person }) => {
  await loadShops(
    api,
    stall('Rice', 400, { bearing: 180, price: 280_000 }),
    stall('Suya', 4000, { bearing: 0, price: 300_000 }),
  );
  const { page } = await person();
  await page.goto('/search?category=food&view=map');

  const pinBox = await buttonWith(page, /^Rice, ₦2,800, 400/).boundingBox();
  const dotBox = await page.getByRole('img', { name: 'Distances are measured from' }).boundingBox();
  expect(pinBox.y).toBeGreaterThan(dotBox.y + dotBox.height / 2);
});

test('a pasted map link places a branch, with the nearest town as a check', async ({
  api,
  person,
}) => {
  const [{ id, ownerEmail }] = await loadShops(api, shop('Ember'));
  const { page, client } = await person({ email: ownerEmail, businessId: id });
  await page.goto(`/selling/${id}/branch`);
  await page.getByLabel('Branch name').fill('Delhi');
  await page.getByLabel('Coordinates').fill('[77.209, 28.614]');
  await buttonWith(page, 'Save').click();
  await expect(page.getByText('either number could be the latitude')).toBeVisible();

  await page.getByLabel('Coordinates').fill('https://www.google.com/maps/@28.614,77.209,17z');
  await expect(page.getByText('Nearest town: New Delhi')).toBeVisible();
  await expectAccessible(page);
  await buttonWith(page, 'Save').click();
  await expect
    .poll(async () => (await client.get('/search', { lat: 28.614, lng: 77.209 })).items)
    .toMatchObject([{ distanceM: 0, branch: { name: 'Delhi' } }]);
});
