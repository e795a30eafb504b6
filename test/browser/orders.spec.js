import {
  askFor,
  handOver,
  hire,
  offerOn,
  openShop,
  orderFrom,
  routeThrough,
  stockOf,
} from '../helpers/orders.js';
import { test } from './helpers/camera.js';
import { expect, expectAccessible } from './helpers/fixtures.js';

const WITH_CAMERA = { permissions: ['camera'] };

const press = ({ page }, name, role = 'button') => page.getByRole(role, { name }).click();
const expectText = ({ page }, text) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();

async function photographCode(holder) {
  await press(holder, 'Show handoff code');
  return holder.page.getByRole('img', { name: 'QR code for this handoff' }).screenshot();
}

async function openScanner(api, buyer) {
  const order = await orderFrom(await openShop(api), buyer.client);
  await buyer.page.goto(`/order/${order.id}/scan`);
}

const breakCamera = ({ context }) =>
  context.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Could not start video source', 'NotReadableError'));
  });

test('acceptance 8: a courier scans leg 1 and the buyer leg 2, and leg 1’s code is then refused', async ({
  api,
  person,
  setCameraPicture,
}) => {
  test.slow();
  const seller = await openShop(api);
  // A code shown in the dark theme must scan too.
  const owner = await person({ client: seller.owner, businessId: seller.id, colorScheme: 'dark' });
  const courier = await person({ name: 'Tunde Bello', ...WITH_CAMERA });
  const buyer = await person({ name: 'Chioma Eze', ...WITH_CAMERA });
  const order = await orderFrom(seller, buyer.client, { note: '4 Palm Close' });
  for (const { page } of [owner, courier, buyer]) await page.goto('/orders');

  await press(owner, 'Couriers');
  await owner.page.getByRole('textbox', { name: 'Courier’s email' }).fill(courier.user.email);
  await press(owner, 'Send invitation');
  await press(courier, 'Accept');
  await expectText(owner, 'Tunde Bello');
  await press(owner, 'Back');

  await press(owner, 'Jollof tray');
  await press(owner, 'Choose couriers');
  await press(owner, 'Tunde Bello', 'checkbox');
  await press(owner, 'Save');
  await press(courier, 'Jollof tray');
  await expectText(courier, '4 Palm Close');

  const firstCode = await photographCode(owner);
  await setCameraPicture(firstCode);
  await press(courier, 'Scan to receive');
  await expectText(owner, 'Handed over to Tunde Bello');
  await expectText(courier, 'In transit');

  await setCameraPicture(await photographCode(courier));
  await expectAccessible(courier.page);
  await press(buyer, 'Jollof tray');
  await press(buyer, 'Scan to receive');
  await expectText(buyer, 'Delivered');
  await expectText(courier, 'Handed over to Chioma Eze');
  expect((await seller.owner.get(`/orders/${order.id}`)).status).toBe('delivered');

  await setCameraPicture(firstCode);
  await courier.page.goto(`/order/${order.id}/scan`);
  await expectText(courier, 'This code is not for this order');
  await expectAccessible(courier.page);
});

test('a buyer orders from a product, meets a changed price, and cancels', async ({
  api,
  person,
}) => {
  const seller = await openShop(api, { price: 150_000, stock: 5 });
  const owner = await person({ client: seller.owner, businessId: seller.id });
  await owner.page.goto('/orders');
  await expectText(owner, 'No orders yet');

  const buyer = await person({ name: 'Chioma Eze' });
  await buyer.page.goto(`/products/${seller.product.id}?branchId=${seller.branch.id}`);
  await press(buyer, /^Order/);
  await press(buyer, 'One more');
  await buyer.page.getByRole('textbox', { name: 'Delivery address' }).fill('4 Palm Close');
  await expectText(buyer, '₦3,000');
  await expectText(buyer, /^Buyers pay sellers directly/);

  await seller.owner.patch(`/products/${seller.product.id}`, { price: 175_000 });
  await press(buyer, 'Place order');
  await expectText(buyer, /^The price has changed/);
  await expectText(buyer, '₦3,500');
  await expectAccessible(buyer.page);
  await press(buyer, 'Place order');
  await expectText(buyer, '2 × ₦1,750');
  await expectText(buyer, '4 Palm Close');
  await expectText(owner, 'For Chioma Eze');
  expect(await stockOf(api, seller)).toBe(3);
  await expectAccessible(buyer.page);
  await expectAccessible(owner.page);

  await press(buyer, 'Cancel order');
  await press(buyer, 'Yes, cancel it');
  await expectText(buyer, 'Cancelled');
  await expect(owner.page.getByRole('button', { name: 'Jollof tray' })).toContainText('Cancelled');
  expect(await stockOf(api, seller)).toBe(5);
});

test('an accepted loan shows its terms', async ({ api, person }) => {
  const lender = await openShop(api, {}, { categories: ['cash'], verification: 'verified' });
  const buyer = await person();
  const extras = { amount: 5_000_000, termMonths: 6 };
  const request = await askFor(buyer.client, { category: 'cash', extras });
  const terms = { price: 5_000_000, termMonths: 6, totalRepayable: 5_600_000 };
  const offer = await offerOn(request, lender, terms);

  await buyer.page.goto(`/checkout?offerId=${offer.id}`);
  await press(buyer, 'Accept and order');
  for (const text of ['Placed', '6 months', '₦56,000']) await expectText(buyer, text);
});

test('a refused camera says how to allow it', async ({ api, person }) => {
  const buyer = await person({ permissions: [] });
  await openScanner(api, buyer);
  await expectText(buyer, /Open this site’s settings from the address bar, and allow the camera/);
});

test('a broken camera is named as the problem, with the way out', async ({ api, person }) => {
  const buyer = await person(WITH_CAMERA);
  await breakCamera(buyer);
  await openScanner(api, buyer);
  await expectText(buyer, 'The camera isn’t working');
  await expectText(buyer, /sign in on another phone/);
});

test('a broken camera is never shown as a refused one', async ({ api, person }) => {
  const buyer = await person(WITH_CAMERA);
  await breakCamera(buyer);
  await buyer.context.addInitScript(() => {
    globalThis.renderedText = '';
    const observer = new MutationObserver(() => {
      globalThis.renderedText += document.body?.textContent;
    });
    observer.observe(document, { subtree: true, childList: true, characterData: true });
  });
  await openScanner(api, buyer);
  await expectText(buyer, 'The camera isn’t working');
  const renderedText = await buyer.page.evaluate(() => globalThis.renderedText);
  expect(renderedText).toContain('The camera isn’t working');
  expect(renderedText).not.toContain('Camera access is off');
});

test('Retry on a camera that works again but is refused says how to allow it', async ({
  api,
  person,
}) => {
  const buyer = await person({ permissions: [] });
  await breakCamera(buyer);
  await openScanner(api, buyer);
  await expectText(buyer, 'The camera isn’t working');

  await buyer.page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await press(buyer, 'Retry');
  await expectText(buyer, /^Camera access is off/);
});

test('an owner takes an order back, and its courier’s screen drops the address', async ({
  api,
  person,
}) => {
  const seller = await openShop(api);
  const owner = await person({ client: seller.owner, businessId: seller.id });
  const courier = await person({ client: await hire(seller, await api.signIn()) });
  const order = await orderFrom(seller, await api.signIn(), { note: '4 Palm Close' });
  await handOver(await routeThrough(seller, order, courier), seller.owner, courier.client);
  for (const { page } of [owner, courier]) await page.goto(`/order/${order.id}`);
  await expectText(courier, '4 Palm Close');

  await press(owner, 'Take the order back');
  await press(owner, 'Yes, take it back');
  await expectText(owner, 'Show handoff code');
  await expectText(courier, /^The seller took this order back/);
  await expect(courier.page.getByText('4 Palm Close')).toBeHidden();
  await expectAccessible(courier.page);
});

test('ordering again after a lost response and a restart makes one order', async ({
  api,
  person,
}) => {
  const seller = await openShop(api);
  const buyer = await person();
  await buyer.page.route(
    '**/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await buyer.page.goto(`/checkout?productId=${seller.product.id}`);
  await press(buyer, 'Place order');
  await expectText(buyer, 'Retry');

  await buyer.page.reload();
  await press(buyer, 'Place order');
  await expectText(buyer, /^Your earlier attempt went through/);
  expect((await buyer.client.get('/orders')).items).toHaveLength(1);
});
