import { waitForConnection } from '../helpers/notifications.js';
import { openShop, orderFrom } from '../helpers/orders.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button, buttonWith } from './helpers/locators.js';

const getAccountTab = (page, name) => page.getByRole('tab', { name, exact: true });

test('an owner who signs in as a buyer follows the counts to a waiting order', async ({
  api,
  person,
}) => {
  const [seller, buyer] = [await openShop(api), await api.signIn()];
  await orderFrom(seller, buyer);
  const order = await orderFrom(seller, buyer, { quantity: 3 });
  const { page } = await person({ client: seller.owner });
  await page.goto('/');

  await getAccountTab(page, 'Account, 2 new').click();
  await expect(page.getByRole('radio', { name: 'Ember Kitchen' })).toContainText('2 new');
  await expect(page.getByRole('radio', { name: 'Buyer' })).not.toContainText('new');
  await buttonWith(page, 'Notifications').click();
  await expectAccessible(page);
  await buttonWith(page, /New order.*3 × Jollof tray/).click();
  await expect(page).toHaveURL(`/order/${order.id}`);

  await page.goto('/account');
  await expect(getAccountTab(page, 'Account, 1 new')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Ember Kitchen' })).toBeChecked();
});

test('an order that arrives while the app is open shows an alert that opens it', async ({
  api,
  person,
}) => {
  const seller = await openShop(api);
  const { page, user } = await person({ client: seller.owner });
  await page.goto('/');
  await waitForConnection(api, user);

  const order = await orderFrom(seller, await api.signIn());
  await button(page, 'New order').click();
  await expect(page).toHaveURL(`/order/${order.id}`);
});

test('opening an order by its link marks its notification as read', async ({ api, person }) => {
  const seller = await openShop(api);
  const order = await orderFrom(seller, await api.signIn());
  const { page, client } = await person({ client: seller.owner });
  expect(await client.get('/notifications/unread')).toMatchObject({ total: 1 });
  await page.goto(`/order/${order.id}`);
  await expect.poll(() => client.get('/notifications/unread')).toMatchObject({ total: 0 });
});
