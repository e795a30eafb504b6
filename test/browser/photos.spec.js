import sharp from 'sharp';
import { openShop } from '../helpers/orders.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, test } from './helpers/fixtures.js';
import { buttonWith } from './helpers/locators.js';

async function choosePhoto(page, buffer, mimeType) {
  const chooser = page.waitForEvent('filechooser');
  await buttonWith(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer });
}

async function fillRequestForm(page) {
  await page.goto('/requests/new?category=stuffs');
  await page.getByRole('textbox', { name: 'What do you need?' }).fill('Red sandals in size 40');
}

test('a request posted straight after picking a large photo has the photo', async ({ person }) => {
  const { page, client } = await person();
  await fillRequestForm(page);
  await choosePhoto(page, await jpeg(4000, 3000), 'image/jpeg');
  await buttonWith(page, 'Post request').click();
  await expect
    .poll(async () => (await client.get('/requests')).items, { timeout: 30_000 })
    .toMatchObject([{ photos: [expect.stringMatching(/^\/media\//)] }]);
});

test('a dark logo on a transparent background is stored on white', async ({ api, person }) => {
  const { id, owner } = await openShop(api);
  const { page } = await person({ client: owner, businessId: id });
  await page.goto(`/selling/details?businessId=${id}`);
  const svg = '<svg width="200" height="200"><circle cx="100" cy="100" r="50" fill="#111"/></svg>';
  await choosePhoto(page, await sharp(Buffer.from(svg)).png().toBuffer(), 'image/png');
  await buttonWith(page, 'Save').click();

  const getLogoUrl = async () => (await owner.get(`/businesses/${id}`)).logoUrl;
  await expect.poll(getLogoUrl).not.toBeNull();
  const logo = await (await owner.send('get', await getLogoUrl())).arrayBuffer();
  const pixels = await sharp(logo).greyscale().raw().toBuffer();
  expect({ corner: pixels[0], centre: pixels[100 * 200 + 100] }).toEqual({
    corner: 255,
    centre: 17,
  });
});

test('a picture that failed to load appears when the network returns', async ({ api, person }) => {
  const { owner, product } = await openShop(api);
  const { url } = await owner.upload('listing', await jpeg());
  await owner.patch(`/products/${product.id}`, { photos: [url] });
  const { page, goOffline, goOnline } = await person();
  await page.route('**/media/*', (route) => route.abort());
  const failure = page.waitForEvent('requestfailed', (request) => request.url().includes(url));
  await page.goto('/search?category=food');
  await failure;

  await goOffline();
  await page.unrouteAll();
  await goOnline();
  await expect(page.locator(`img[src*="${url}"]`).first()).toHaveJSProperty('naturalWidth', 64);
});

test('a browser on plain http, which lacks crypto.randomUUID, can write', async ({ person }) => {
  const { page, client } = await person();
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await fillRequestForm(page);
  await buttonWith(page, 'Post request').click();
  await expect.poll(async () => (await client.get('/requests')).items).toHaveLength(1);
});
