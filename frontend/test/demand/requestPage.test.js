import { fireEvent, screen } from '@testing-library/react-native';
import { press, settle } from '../helpers/gestures';
import { page, renderApp } from '../helpers/renderApp';
import { demand, inMinutes, NOW, offer, request } from './samples';

beforeEach(() => jest.setSystemTime(NOW));

async function openRequest(fields, replies) {
  const app = await renderApp('/requests/r1', {
    replies: { 'GET /requests/r1': request(fields), ...replies },
  });
  await screen.findByText('Party jollof rice');
  return app;
}

const getSellerNames = () =>
  screen
    .getAllByText(/^(Near|Cheap|Dear)$/, { includeHiddenElements: true })
    .map(({ props }) => props.children);

const advanceMinutes = (minutes) =>
  settle(() => jest.setSystemTime(new Date(inMinutes(minutes))), 1000);

test('offers sort by what they cost in all, or by distance', async () => {
  const offers = [
    offer('Near', { price: 100, termMonths: 6, totalRepayable: 900_000, distanceM: 300 }),
    offer('Cheap', { termMonths: 6, totalRepayable: 600_000 }),
  ];
  await openRequest({ offers });
  expect(getSellerNames()).toEqual(['Cheap', 'Near']);
  await press('Distance', 'radio');
  expect(getSellerNames()).toEqual(['Near', 'Cheap']);
});

test('a cheaper offer that arrives goes first', async () => {
  const offers = [offer('Near'), offer('Dear', { price: 600_000 })];
  const { socket, script } = await openRequest({ offers });
  script['GET /requests/r1'] = request({ offers: [...offers, offer('Cheap', { price: 300_000 })] });
  await settle(() => socket.receive('stale', { tags: ['Request'] }));
  await screen.findByText('Cheap');
  expect(getSellerNames()).toEqual(['Cheap', 'Near', 'Dear']);
});

test('offers past the first page are counted, and one tap away', async () => {
  await openRequest({ offers: Array.from({ length: 27 }, (_, index) => offer(`Stall ${index}`)) });
  await press('2 more offers');
  expect(screen.getByText('Stall 26')).toBeOnTheScreen();
});

test.each([
  [
    'a smaller loan',
    { category: 'cash', price: 100_000, requestedAmount: 500_000 },
    '₦4,000 less than asked',
  ],
  ['a swap at no cost', { category: 'swap', price: 0 }, 'Straight swap'],
  ['a service with no price yet', { category: 'services', price: 0 }, 'Price to be agreed'],
])('%s says so', async (_name, fields, expected) => {
  await openRequest({ offers: [offer('Near', fields)] });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an offer ends on screen when its time does', async () => {
  await openRequest({ offers: [offer('Near', { validUntil: inMinutes(5) })] });
  await advanceMinutes(5);
  expect(screen.getByRole('button', { name: 'Near' })).toHaveTextContent(/Expired/);
});

test('a request ends on screen when its time does', async () => {
  await openRequest({ expiresAt: inMinutes(5) });
  await advanceMinutes(5);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Raise/ })).toBeNull();
});

test('Raise states the end of a request that ends within 48 hours', async () => {
  await openRequest({ expiresAt: inMinutes(24 * 60) });
  expect(screen.getByText(/until your request ends, on 2 Mar, 12:00/)).toBeOnTheScreen();
});

test('Raise is not offered for a request that reaches no business', async () => {
  await openRequest({ reachCount: 0 });
  expect(screen.getByText(/nobody sees this request/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Raise/ })).toBeNull();
});

test.each(['/requests/r1', '/offers/Ember'])(
  'a business that opens the buyer’s link %s gets its own screen',
  async (path) => {
    const ownOffer = offer('Ember', { role: 'owner', requestId: 'r1', businessId: 'b1' });
    await renderApp(path, {
      replies: {
        'GET /requests/r1': demand({ offer: ownOffer, offers: [ownOffer] }),
        'GET /offers/Ember': ownOffer,
      },
    });
    expect(await screen.findByRole('button', { name: 'Withdraw offer' })).toBeOnTheScreen();
  },
);

test('a buyer who opens a business’s link gets their own screen', async () => {
  await renderApp('/demand/r1', { replies: { 'GET /requests/r1': request({ buyerId: 'me' }) } });
  expect(await screen.findByRole('heading', { name: 'Your request' })).toBeOnTheScreen();
});

test('cancelling asks first, and the list shows the change', async () => {
  let current = request();
  await renderApp('/requests', {
    replies: {
      'GET /requests': () => page([current]),
      'GET /requests/r1': () => current,
      'POST /requests/r1/cancel': () => (current = request({ status: 'cancelled' })),
    },
  });
  await press(/Party jollof rice/);
  await press(/I no longer need it/);
  await press('Keep it open');
  expect(current.status).toBe('open');
  await press(/I no longer need it/);
  await settle(() => fireEvent.press(screen.getByLabelText('Cancel request')));
  await press('Back');
  expect(await screen.findByRole('button', { name: /Cancelled/ })).toBeOnTheScreen();
});

test('a loan from an unverified lender shows the reason instead of Accept', async () => {
  const business = { id: 'b1', name: 'Union', verified: false };
  const loan = offer('Union', { category: 'cash', business });
  await renderApp('/offers/Union', { replies: { 'GET /offers/Union': loan } });
  expect(await screen.findByText(/once the lender is verified again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept offer' })).toBeNull();
});
