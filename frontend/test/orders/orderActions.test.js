import { screen } from '@testing-library/react-native';
import { press, settle, type } from '../helpers/gestures';
import { renderApp } from '../helpers/renderApp';
import { createOrder } from './fixtures';

const CANCEL = 'POST /orders/o1/cancel';
const CANCELLED_BY_OWNER = {
  status: 'cancelled',
  isOpen: false,
  cancelledBy: 'owner',
  cancelledAt: '2027-03-01T12:00:00Z',
};

const openOrder = (order, replies) =>
  renderApp('/order/o1', { replies: { 'GET /orders/o1': order, ...replies } });

test('taking an order back asks first', async () => {
  const order = createOrder(['me', 'Tunde', 'Chioma'], 1);
  const { callsTo } = await openOrder(order, { 'POST /orders/o1/take-back': order });
  await press('Take the order back');
  expect(callsTo('POST /orders/o1/take-back')).toHaveLength(0);
  await press('Yes, take it back');
  expect(callsTo('POST /orders/o1/take-back')).toHaveLength(1);
});

test('a buyer gets Cancel when the handoff becomes overdue on an open screen', async () => {
  const buyerCanCancelAt = new Date(Date.now() + 60_000).toISOString();
  await openOrder({ ...createOrder(['Ngozi', 'Tunde', 'me'], 1), buyerCanCancelAt });
  expect(await screen.findByText(/you can cancel it here/)).toBeVisible();
  await settle(undefined, 61_000);
  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeVisible();
});

test.each([
  ['Cancel and restock 3', true],
  ['Cancel and keep stock at 0', false],
])('with the stock at 0, “%s” sends restock: %s', async (label, restock) => {
  const order = { ...createOrder(['me', 'Chioma']), quantity: 3, unitPrice: 1, isOutOfStock: true };
  const { callsTo } = await openOrder(order, { [CANCEL]: order });
  await press('Cancel order');
  await press(label);
  expect(callsTo(CANCEL).map(({ body }) => body)).toEqual([{ restock }]);
});

test('a cancelled order says who cancelled it and when', async () => {
  await openOrder({ ...createOrder(['Ngozi', 'me']), ...CANCELLED_BY_OWNER });
  expect(await screen.findByText(/^The seller cancelled this order on \d Mar/)).toBeVisible();
});

test('the courier who holds a cancelled order is told to return it', async () => {
  await openOrder({ ...createOrder(['Ngozi', 'me', 'Chioma'], 1), ...CANCELLED_BY_OWNER });
  expect(await screen.findByText(/return them to the seller/)).toBeVisible();
});

test('a buyer adds an address, which survives closing its sheet', async () => {
  const order = createOrder(['Ngozi', 'me']);
  const { callsTo } = await openOrder(order, { 'PATCH /orders/o1': order });
  await press('Add an address');
  await type('Delivery address or note', '4 Palm Close');
  await press('Close');
  await press('Add an address');
  await press('Save');
  expect(callsTo('PATCH /orders/o1')[0].body).toEqual({ note: '4 Palm Close' });
});

test('a take-back whose response is lost shows as done once the API answers', async () => {
  const { script } = await openOrder(createOrder(['me', 'Tunde', 'Chioma'], 1), {
    'GET /health': { ok: true },
  });
  await press('Take the order back');
  script['GET /orders/o1'] = {
    ...createOrder(['me', 'Chioma']),
    takenBackAt: '2027-03-01T13:00:00Z',
  };
  await press('Yes, take it back');
  expect(await screen.findByText(/^You took this order back/)).toBeVisible();
  expect(screen.queryByText('Retry')).toBeNull();
});
