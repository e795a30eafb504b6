import { screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { lightTheme } from '../../src/constants/theme';
import { press, settle, type } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';
import { createMember, createOrder, ITEM } from './fixtures';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

const allowCamera = (permission) =>
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
const readCode = (data) => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned?.({ data });
const queryButton = (name) => screen.queryByRole('button', { name });

test('the list filters by status, and a failure is not shown as having no orders', async () => {
  const { script } = await renderApp('/orders');
  expect(await screen.findByText('This didn’t load')).toBeVisible();
  expect(screen.queryByText('No orders yet')).toBeNull();

  script['GET /orders'] = ({ params }) => page(params.status ? [] : [createOrder(['Ngozi', 'me'])]);
  await press('Retry');
  expect(await screen.findByText('Scan when you receive it')).toBeVisible();
  await press('Cancelled', 'radio');
  expect(await screen.findByText('No cancelled orders')).toBeVisible();
});

test('accepting an invitation opens the deliveries', async () => {
  let membership = { ...createMember('me'), status: 'invited' };
  await renderApp('/orders', {
    replies: {
      'GET /me/memberships': () => page([membership]),
      'POST /businesses/b1/members/accept': () => (membership = createMember('me')),
      'GET /orders': ({ params }) =>
        page(params.role === 'courier' ? [createOrder(['Ngozi', 'me', 'Chioma'])] : []),
    },
  });
  await press('Accept');
  expect(await screen.findByText('For Chioma')).toBeVisible();
  expect(queryButton('Accept')).toBeNull();
});

test('checkout reads a grouped quantity, and keeps the address when stock runs short', async () => {
  const { callsTo } = await renderApp('/checkout?productId=p1&branchId=br1', {
    replies: {
      'GET /products/p1': { ...ITEM, id: 'p1', price: 5000, stock: null, photos: [] },
      'POST /orders': refuse(409, { fields: { quantity: 'Only 2 left in stock.' } }),
    },
  });
  await type('Quantity', '1 200');
  await type('Delivery address or note', '4 Palm Close');
  expect(screen.getByText('₦60,000')).toBeVisible();
  await press('Place order');

  expect(await screen.findByText('Only 2 left in stock.')).toBeVisible();
  expect(screen.getByDisplayValue('4 Palm Close')).toBeVisible();
  expect(callsTo('POST /orders').map((call) => call.body)).toEqual([
    { productId: 'p1', branchId: 'br1', quantity: 1200, unitPrice: 5000, note: '4 Palm Close' },
  ]);
});

test('the code is dark on white in the dark theme, and gives way once it is scanned', async () => {
  const { script, socket } = await renderApp('/order/o1', {
    storage: { preferences: { theme: 'dark', language: 'en' } },
    replies: {
      'GET /orders/o1': createOrder(['me', 'Chioma']),
      'POST /orders/o1/code': { token: 'c0de', handoffId: 'leg1', expiresAt: '2027-03-02T10:00Z' },
    },
  });
  await press('Show handoff code');
  expect(screen.UNSAFE_getByType(QRCode).props).toMatchObject({
    value: 'c0de',
    color: lightTheme.colors.text,
    backgroundColor: lightTheme.colors.card,
  });

  script['GET /orders/o1'] = createOrder(['me', 'Chioma'], 1);
  await settle(() => socket.receive('stale', { tags: ['Order'] }));
  expect(await screen.findByText('Handed over to Chioma')).toBeVisible();
  expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
});

test.each([
  ['a buyer before pickup', ['Ngozi', 'Tunde', 'me'], 0, ['Cancel order', 'Chat with']],
  ['a buyer in transit', ['Ngozi', 'Tunde', 'me'], 1, ['Scan to', 'Chat with']],
  ['a courier who holds it', ['Ngozi', 'me', 'Chioma'], 1, ['Show handoff']],
  ['an owner in transit', ['me', 'Tunde', 'Chioma'], 1, ['Choose', 'Cancel order', 'Chat with']],
  ['an owner after delivery', ['me', 'Chioma'], 1, ['Chat with']],
])('%s is offered only what they may do', async (_who, holders, confirmed, expected) => {
  await renderApp('/order/o1', { replies: { 'GET /orders/o1': createOrder(holders, confirmed) } });
  await screen.findByText('Handoffs');
  const actions = ['Show handoff', 'Scan to', 'Choose', 'Cancel order', 'Chat with'];
  expect(actions.filter((action) => queryButton(new RegExp(action)))).toEqual(expected);
});

test('an offer’s order still opens after the seller has left', async () => {
  const order = { ...createOrder([null, 'me'], 1), business: null, branch: null };
  await renderApp('/order?offerId=f1', { replies: { 'GET /offers/f1/order': order } });
  expect(await screen.findAllByText('Deleted account')).toHaveLength(2);
  expect(queryButton(/Chat with/)).toBeNull();
});

test('couriers are sent in the order tapped, after the one who already has the order', async () => {
  const order = createOrder(['me', 'Tunde', 'Chioma'], 1);
  const { callsTo } = await renderApp('/order/o1', {
    replies: {
      'GET /orders/o1': order,
      'GET /businesses/b1/members': page(['Amara', 'Bayo', 'Chioma', 'Tunde'].map(createMember)),
      'PUT /orders/o1/couriers': order,
    },
  });
  await press('Choose couriers');
  for (const name of [/Bayo/, /Amara/]) await press(name, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /Tunde/ })).toBeDisabled();
  expect(screen.queryByRole('checkbox', { name: /Chioma/ })).toBeNull();
  await press('Save');
  expect(callsTo('PUT /orders/o1/couriers')[0].body.userIds).toEqual(['Tunde', 'Bayo', 'Amara']);
});

test('the scanner sends a code once, shows a refusal, and reads again only when asked', async () => {
  allowCamera({ granted: true });
  const { script, callsTo } = await renderApp('/order/o1/scan', {
    replies: { 'POST /handoffs/scan': refuse(403, { message: 'This code is not for this order' }) },
  });
  await screen.findByText(/^Point the camera/);
  await settle(() => ['old', 'old'].forEach(readCode));
  expect(await screen.findByText('This code is not for this order')).toBeVisible();
  await settle(() => readCode('old'));

  const delivered = createOrder(['Ngozi', 'me'], 1);
  Object.assign(script, { 'POST /handoffs/scan': delivered, 'GET /orders/o1': delivered });
  await press('Scan again');
  await settle(() => readCode('new'));
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  expect(callsTo('POST /handoffs/scan').map((call) => call.body.token)).toEqual(['old', 'new']);
});

test('a refused camera says how to allow it, and leads to Settings', async () => {
  allowCamera({ granted: false, status: 'denied', canAskAgain: false });
  await renderApp('/order/o1/scan');
  expect(await screen.findByText(/choose Askaround, and allow the camera/)).toBeVisible();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('removing a courier asks first, and a refusal is shown beside them', async () => {
  const { callsTo } = await renderApp('/businesses/b1/couriers', {
    replies: {
      'GET /businesses/b1/members': page([createMember('Tunde')]),
      'DELETE /businesses/b1/members/Tunde': refuse(409, { message: 'An order is still in hand.' }),
    },
  });
  await press('Remove Tunde');
  expect(callsTo('DELETE /businesses/b1/members/Tunde')).toHaveLength(0);
  await press('Remove');
  expect(await screen.findByText('An order is still in hand.')).toBeVisible();
});

test('a camera that fails to start names the fault and the way out', async () => {
  allowCamera({ granted: true });
  await renderApp('/order/o1/scan');
  await screen.findByText(/^Point the camera/);
  await settle(screen.UNSAFE_getByType('CameraView').props.onMountError);
  expect(screen.getByText('The camera isn’t working')).toBeVisible();
  expect(screen.getByText(/sign in on another phone/)).toBeVisible();
});

test('an order’s row has its quantity, branch and number', async () => {
  const order = { ...createOrder(['Ngozi', 'me']), quantity: 3 };
  await renderApp('/orders', { replies: { 'GET /orders': page([order]) } });
  expect(await screen.findByText('Qty 3 · Sabo branch')).toBeVisible();
  expect(screen.getByText(/^#1042/)).toBeVisible();
});

test('a straight swap is not priced as zero', async () => {
  const order = { ...createOrder(['Ngozi', 'me']), category: 'swap', total: 0 };
  await renderApp('/order/o1', { replies: { 'GET /orders/o1': order } });
  expect(await screen.findAllByText('Straight swap')).toHaveLength(2);
  expect(screen.queryByText(/₦0/)).toBeNull();
});

test('a selected courier who leaves is dropped from the open picker', async () => {
  const order = createOrder(['me', 'Chioma']);
  const { script, socket, callsTo } = await renderApp('/order/o1', {
    replies: {
      'GET /orders/o1': order,
      'GET /businesses/b1/members': page(['Amara', 'Bayo'].map(createMember)),
      'PUT /orders/o1/couriers': order,
    },
  });
  await press('Choose couriers');
  for (const name of [/Bayo/, /Amara/]) await press(name, 'checkbox');
  script['GET /businesses/b1/members'] = page([createMember('Amara')]);
  await settle(() => socket.receive('stale', { tags: ['Member'] }));
  await press('Save');
  expect(callsTo('PUT /orders/o1/couriers')[0].body.userIds).toEqual(['Amara']);
});
