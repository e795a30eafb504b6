import { screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { lightTheme } from '../../src/constants/theme';
import { press, settle, type } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

const BUSINESS = { id: 'b1', name: 'Ember Kitchen', verified: true };
const BRANCH = { id: 'br1', name: 'Sabo branch', address: '7 Herbert Way', hours: '' };
const ITEM = {
  title: 'Jollof tray',
  category: 'food',
  currency: 'NGN',
  business: BUSINESS,
  branch: BRANCH,
};

/** An order that passes through `holders` in turn, of which "me" is the reader. */
function orderThrough(holders, confirmed = 0) {
  const legs = holders.slice(1).map((toUserId, index) => ({
    id: `leg${index + 1}`,
    seq: index + 1,
    fromUserId: holders[index],
    toUserId,
    toName: toUserId,
    confirmedAt: index < confirmed ? '2027-03-01T12:00:00Z' : null,
  }));
  const status = { 0: 'placed', [legs.length]: 'delivered' }[confirmed] ?? 'in_transit';
  return {
    ...ITEM,
    id: 'o1',
    role: { 0: 'owner', [legs.length]: 'buyer' }[holders.indexOf('me')] ?? 'courier',
    status,
    isOpen: status !== 'delivered',
    businessId: BUSINESS.id,
    buyerId: holders.at(-1),
    buyer: { id: holders.at(-1) },
    quantity: 1,
    total: 150_000,
    createdAt: '2027-03-01T10:00:00Z',
    legs,
  };
}

const member = (name) => ({
  id: name,
  userId: name,
  name,
  email: `${name}@example.test`,
  status: 'accepted',
  businessId: BUSINESS.id,
  businessName: BUSINESS.name,
});

const allowCamera = (permission) =>
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
const readCode = (data) => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned?.({ data });
const button = (name) => screen.queryByRole('button', { name });

test('the list filters by status, and a failure is not shown as having no orders', async () => {
  const { script } = await renderApp('/orders');
  expect(await screen.findByText('This didn’t load')).toBeVisible();
  expect(screen.queryByText('No orders yet')).toBeNull();

  script['GET /orders'] = ({ params }) =>
    page(params.status ? [] : [orderThrough(['Ngozi', 'me'])]);
  await press('Retry');
  expect(await screen.findByText('Scan when you receive it')).toBeVisible();
  await press('Cancelled', 'radio');
  expect(await screen.findByText('No cancelled orders')).toBeVisible();
});

test('accepting an invitation opens the deliveries', async () => {
  let membership = { ...member('me'), status: 'invited' };
  await renderApp('/orders', {
    replies: {
      'GET /me/memberships': () => page([membership]),
      'POST /businesses/b1/members/accept': () => (membership = member('me')),
      'GET /orders': ({ params }) =>
        page(params.role === 'courier' ? [orderThrough(['Ngozi', 'me', 'Chioma'])] : []),
    },
  });
  await press('Accept');
  expect(await screen.findByText('For Chioma')).toBeVisible();
  expect(button('Accept')).toBeNull();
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
      'GET /orders/o1': orderThrough(['me', 'Chioma']),
      'POST /orders/o1/code': { token: 'c0de', handoffId: 'leg1', expiresAt: '2027-03-02T10:00Z' },
    },
  });
  await press('Show handoff code');
  expect(screen.UNSAFE_getByType(QRCode).props).toMatchObject({
    value: 'c0de',
    color: lightTheme.colors.text,
    backgroundColor: lightTheme.colors.card,
  });

  script['GET /orders/o1'] = orderThrough(['me', 'Chioma'], 1);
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
  await renderApp('/order/o1', { replies: { 'GET /orders/o1': orderThrough(holders, confirmed) } });
  await screen.findByText('Handoffs');
  const actions = ['Show handoff', 'Scan to', 'Choose', 'Cancel order', 'Chat with'];
  expect(actions.filter((action) => button(new RegExp(action)))).toEqual(expected);
});

test('an offer’s order still opens after the seller has left', async () => {
  const order = { ...orderThrough([null, 'me'], 1), business: null, branch: null };
  await renderApp('/order?offerId=f1', { replies: { 'GET /offers/f1/order': order } });
  expect(await screen.findAllByText('Deleted account')).toHaveLength(2);
  expect(button(/Chat with/)).toBeNull();
});

test('couriers are sent in the order tapped, after the one who already has the order', async () => {
  const order = orderThrough(['me', 'Tunde', 'Chioma'], 1);
  const { callsTo } = await renderApp('/order/o1', {
    replies: {
      'GET /orders/o1': order,
      'GET /businesses/b1/members': page(['Amara', 'Bayo', 'Chioma', 'Tunde'].map(member)),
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

  const delivered = orderThrough(['Ngozi', 'me'], 1);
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
      'GET /businesses/b1/members': page([member('Tunde')]),
      'DELETE /businesses/b1/members/Tunde': refuse(409, { message: 'An order is still in hand.' }),
    },
  });
  await press('Remove Tunde');
  expect(callsTo('DELETE /businesses/b1/members/Tunde')).toHaveLength(0);
  await press('Remove');
  expect(await screen.findByText('An order is still in hand.')).toBeVisible();
});
