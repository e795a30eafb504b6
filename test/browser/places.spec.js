import { metresBetween, pointAt } from '@askaround/common/distance';
import { branch, loadShops, ORIGIN, product, shop } from '../helpers/catalogue.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { buttonWith } from './helpers/locators.js';

const TABUA = { lat: 40.3621, lng: -8.0294 };
const ABUJA = { lat: 9.0579, lng: 7.4951 };
const YABA = { lat: 6.5095, lng: 3.3785 };
const ON_DEVICE = { storage: { 'dev.position': 'device' } };

const toGeolocation = ({ lat, lng }, accuracy = 10) => ({
  latitude: lat,
  longitude: lng,
  accuracy,
});
const createDeviceOptions = (point, accuracy) => ({
  ...ON_DEVICE,
  permissions: ['geolocation'],
  geolocation: toGeolocation(point, accuracy),
});

const getRows = (page) => buttonWith(page, /, from /);

const createShop = (title, metres, { bearing, from, ...given } = {}) =>
  shop(`${title} House`, {
    branches: [branch(metres, { bearing, from })],
    products: [product(title, given)],
  });

test('a buyer who moves is offered a refresh each time, and nothing reorders before the tap', async ({
  api,
  person,
}) => {
  await loadShops(api, createShop('Rice', 100), createShop('Beans', 900));
  const { page, context } = await person(createDeviceOptions(ORIGIN));
  await page.goto('/search?category=food');
  await expect(buttonWith(page, /^Near you, Ikeja/)).toBeVisible();

  await context.setGeolocation(toGeolocation(pointAt(ORIGIN, 800, 0)));
  await expect(page.getByText('You have moved 800 m.').filter({ visible: true })).toBeVisible();
  await expect(getRows(page)).toHaveText([/Rice.*100\sm$/, /Beans.*900\sm$/]);
  await expectAccessible(page);
  await buttonWith(page, 'Refresh').click();
  await expect(getRows(page)).toHaveText([/Beans.*100\sm$/, /Rice.*700\sm$/]);

  await context.setGeolocation(toGeolocation(pointAt(ORIGIN, 300, 0)));
  await buttonWith(page, 'Refresh').click();
  await expect(getRows(page)).toHaveText([/Rice.*200\sm$/, /Beans.*600\sm$/]);
});

test('with location denied, a town is found offline and remembered', async ({ api, person }) => {
  await loadShops(api, createShop('Bacalhau', 400, { from: TABUA }), createShop('Rice', 100));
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
  await expect(getRows(page)).toHaveText([/Bacalhau.*400\sm$/]);

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(toGeolocation(ORIGIN));
  await buttonWith(page, /^Near Tábua/).click();
  await buttonWith(page, 'Use my position').click();
  await expect(getRows(page)).toHaveText([/Rice/]);
});

test('a position call that never settles ends in the town picker', async ({ person }) => {
  const { page } = await person(createDeviceOptions(ORIGIN));
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.goto('/');
  await expect(page.getByText('Finding you is taking a while')).toBeVisible();
  await buttonWith(page, 'Choose a town').click();
  await expect(page.getByLabel('Search for a town')).toBeFocused();
});

test('an owner who stands still can pin a branch to their position', async ({ api, person }) => {
  const [{ id, ownerEmail }] = await loadShops(api, shop('Ember'));
  const { page } = await person({ email: ownerEmail, ...createDeviceOptions(ORIGIN) });
  await page.goto(`/selling/${id}/branch`);
  await buttonWith(page, 'Use my position').click();
  await expect(page.getByLabel('Coordinates')).toHaveValue('6.6018, 3.3515');
});

test('a position accurate to 3 km marks distances as approximate', async ({ api, person }) => {
  await loadShops(api, createShop('Rice', 1200));
  const { page } = await person(createDeviceOptions(ORIGIN, 3000));
  await page.goto('/search?category=food');
  await expect(getRows(page)).toHaveText([/≈\s1.2\skm$/]);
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
    createShop('Tray', 2000, { bearing: 90, price: 1_850_000, boosted: true }),
    createShop('Suya', 4000, { bearing: 0, price: 300_000 }),
    createShop('Rice', 3000, { bearing: 270, price: 280_000 }),
    createShop('Beans', 3000, { bearing: 284, price: 150_000 }),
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
    reached.push((await getRows(page).getAttribute('aria-label')).split(',')[0]);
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

  await getRows(page).click();
  await expect(page.getByRole('heading', { name: 'Beans' }).first()).toBeVisible();
  expect([...hosts]).toEqual(['127.0.0.1']);
});

test('a pin just south of the buyer is drawn below the position dot', async ({ api, person }) => {
  await loadShops(
    api,
    createShop('Rice', 400, { bearing: 180, price: 280_000 }),
    createShop('Suya', 4000, { bearing: 0, price: 300_000 }),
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

test('after a journey and a restart, Home searches only from the fresh position', async ({
  api,
  person,
}) => {
  await loadShops(api, createShop('Kilishi', 300, { from: ABUJA }), createShop('Rice', 100));
  const { page, context } = await person(createDeviceOptions(ABUJA));
  await page.goto('/');
  await expect(buttonWith(page, /^Kilishi House/)).toBeVisible();

  await page.goto('about:blank');
  await context.setGeolocation(toGeolocation(ORIGIN));
  const latitudes = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/search') latitudes.add(Number(searchParams.get('lat')));
  });
  await page.goto('/');
  await expect(buttonWith(page, /^Rice House/)).toBeVisible();
  expect([...latitudes]).toEqual([ORIGIN.lat]);
});

test('the town list loads after the first search has been answered', async ({ person }) => {
  const { page } = await person();
  const events = [];
  page.on('request', (request) => /\/towns-/.test(request.url()) && events.push('towns'));
  page.on('response', (response) => /\/search\?/.test(response.url()) && events.push('search'));
  await page.goto('/');
  await expect(buttonWith(page, /^Near you, Ikeja/)).toBeVisible();
  expect(events).toEqual(['search', 'towns']);
});

test('a buyer in Nigeria who searches for Yaba can drop a pin among its neighbours', async ({
  api,
  person,
}) => {
  await loadShops(api, createShop('Amala', 0, { from: YABA }), createShop('Rice', 100));
  const { page } = await person({ ...ON_DEVICE, timezoneId: 'Africa/Lagos' });
  await page.goto('/search?category=food&type=items');
  await buttonWith(page, 'Choose a town').click();
  await page.getByLabel('Search for a town').fill('Yaba');
  const choices = page.getByRole('dialog').getByRole('button').filter({ hasText: /\w/ });
  await expect(choices.nth(1)).toBeVisible();
  await expect(choices.first()).toContainText('Drop a pin');
  await choices.first().click();

  const label = await page.getByText('Makoko').boundingBox();
  await page.mouse.click(label.x, label.y - 30);
  await expect(page.getByLabel('Coordinates')).toHaveValue(/^6\.5\d+, 3\.3[78]/);
  await expectAccessible(page);
  await buttonWith(page, 'Measure from this pin').click();
  await expect(getRows(page)).toHaveText([/Amala/, /Rice/]);
  await expect(buttonWith(page, /^Your pin, /)).toBeVisible();
});

test('"Search this area" measures from the centre of the moved map', async ({ api, person }) => {
  await loadShops(api, createShop('Rice', 100), createShop('Suya', 4000, { bearing: 90 }));
  const { page } = await person();
  await page.goto('/search?category=food&type=items&view=map');
  await expect(getRows(page)).toHaveText([/Rice/]);
  await expect(buttonWith(page, 'Search this area')).toBeHidden();

  const map = await page.getByLabel('Map of the results').boundingBox();
  await page.mouse.move(map.x + 300, map.y + 80);
  await page.mouse.down();
  await page.mouse.move(map.x + 160, map.y + 80, { steps: 10 });
  await page.mouse.up();
  await buttonWith(page, 'Search this area').click();
  await expect(getRows(page)).toHaveText([/Suya/]);
  await expect(buttonWith(page, /^Map area/)).toBeVisible();
  await expect(buttonWith(page, 'Search this area')).toBeHidden();
});

test('a tap on the drawn map moves a branch’s pin to scale', async ({ api, person }) => {
  const [{ id, ownerEmail }] = await loadShops(api, shop('Ember'));
  const { page } = await person({ email: ownerEmail, businessId: id });
  await page.goto(`/selling/${id}/branch`);
  await buttonWith(page, 'Use my position').click();
  const coordinates = page.getByLabel('Coordinates');
  await expect(coordinates).toHaveValue('6.6018, 3.3515');

  const map = page.getByLabel('Map for the pin');
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 + 100, y: height / 2 } });
  await expect(coordinates).not.toHaveValue('6.6018, 3.3515');
  const [lat, lng] = (await coordinates.inputValue()).split(',').map(Number);
  expect(metresBetween({ lat, lng }, pointAt(ORIGIN, 200, 90))).toBeLessThan(5);
});
