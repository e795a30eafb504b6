import { screen } from '@testing-library/react-native';
import { press, settle, type } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';
import { demand, inMinutes, NOW, offer } from './samples';

beforeEach(() => jest.setSystemTime(NOW));

const PIE = {
  id: '00000000-0000-0000-0000-000000000001',
  title: 'Meat pie',
  price: 50_000,
  currency: 'NGN',
  category: 'food',
};
const TRAY = {
  ...PIE,
  id: '00000000-0000-0000-0000-000000000002',
  title: 'Party tray',
  price: 1_800_000,
};

const renderAsOwner = (path, replies) => renderApp(path, { businessId: 'b1', replies });

const openOfferForm = (fields, replies) =>
  renderAsOwner('/demand/r1', {
    'GET /requests/r1': demand(fields),
    'GET /offers/products': page([PIE, TRAY]),
    ...replies,
  });

async function linkProduct({ title }) {
  await press('Link one of your products');
  await press(new RegExp(title));
}

test('the feed reloads when told to', async () => {
  const { socket, script } = await renderAsOwner('/demand', {
    'GET /requests/feed': page([]),
  });
  expect(await screen.findByText('No open requests nearby')).toBeOnTheScreen();
  script['GET /requests/feed'] = page([demand({ score: 0.82 })]);
  await settle(() => socket.receive('stale', { tags: ['Demand'] }));
  expect(await screen.findByText('82% match')).toBeOnTheScreen();
});

test('a request’s age keeps counting while the feed is open', async () => {
  await renderAsOwner('/demand', { 'GET /requests/feed': page([demand()]) });
  await screen.findByText(/just now/i);
  await settle(undefined, 5 * 60_000);
  expect(screen.getByText('Food · 5 minutes ago')).toBeOnTheScreen();
});

test('a loan needs a verified business, and repays at least what it lends', async () => {
  const loan = demand({ category: 'cash', extras: { amount: 5_000_000, termMonths: 6 } });
  const { socket, script, callsTo } = await renderAsOwner('/demand/r1', {
    'GET /requests/r1': loan,
    'POST /offers': offer('Union'),
  });
  expect(await screen.findByRole('button', { name: 'Get verified' })).toBeOnTheScreen();
  script['GET /requests/r1'] = { ...loan, businessVerified: true };
  await settle(() => socket.receive('stale', { tags: ['Business'] }));

  await type('Total repayable in NGN', '49,000');
  await press('Send offer');
  expect(screen.getByText(/cannot be less than the amount lent/)).toBeOnTheScreen();
  await type('Total repayable in NGN', '56,000');
  await press('Send offer');
  expect(callsTo('POST /offers').map(({ body }) => body)).toMatchObject([
    { businessId: 'b1', price: 5_000_000, termMonths: 6, totalRepayable: 5_600_000 },
  ]);
});

test('withdrawing an offer brings the form back', async () => {
  const sent = offer('Ember');
  let current = demand({ offer: sent, offers: [sent] });
  await renderAsOwner('/demand/r1', {
    'GET /requests/r1': () => current,
    'POST /offers/Ember/withdraw': () => (current = demand({ offer: { status: 'withdrawn' } })),
  });
  await press('Withdraw offer');
  await press('Withdraw');
  expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
});

test('a block replaces the offer form with the reason', async () => {
  const declined = offer('Ember', { status: 'declined' });
  await renderAsOwner('/demand/r1', {
    'GET /requests/r1': demand({ blocked: true, offer: declined, offers: [declined] }),
  });
  expect(await screen.findByText(/one of you has blocked the other/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send offer' })).toBeNull();
});

test('a row of the feed ends when its request’s time does', async () => {
  await renderAsOwner('/demand', {
    'GET /requests/feed': page([demand({ expiresAt: inMinutes(5) })]),
  });
  await screen.findByText('In your area');
  await settle(() => jest.setSystemTime(new Date(inMinutes(5))), 1000);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('linking another product replaces the first one’s price', async () => {
  const { callsTo } = await openOfferForm();
  await linkProduct(PIE);
  await press('Unlink the product');
  await linkProduct(TRAY);
  await press('Send offer');
  expect(callsTo('POST /offers')[0].body).toMatchObject({ productId: TRAY.id, price: TRAY.price });
});

test('linking a product keeps a price that was typed first', async () => {
  await openOfferForm();
  await type('Price in NGN', '450');
  await linkProduct(PIE);
  expect(screen.getByLabelText('Price in NGN')).toHaveDisplayValue('450');
});

test('a title that was too long does not block an offer once a product replaces it', async () => {
  const { callsTo } = await openOfferForm();
  await type('What you offer', 'a'.repeat(81));
  await press('Send offer');
  await linkProduct(PIE);
  await press('Send offer');
  expect(callsTo('POST /offers')).toHaveLength(1);
});

test('a request that asked this business starts with its product linked', async () => {
  const { callsTo } = await openOfferForm({ directed: true, directedProduct: PIE });
  expect(await screen.findByText('Asked you')).toBeOnTheScreen();
  await press('Send offer');
  expect(callsTo('POST /offers')[0].body).toMatchObject({ productId: PIE.id, price: PIE.price });
});

test('a loan of zero is marked at its field', async () => {
  await openOfferForm({ category: 'cash', businessVerified: true });
  await type('Amount lent in NGN', '0');
  await press('Send offer');
  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
});

test('editing after a lost reply sends no second offer', async () => {
  const { callsTo } = await openOfferForm(
    {},
    { 'POST /writes/settle': { committed: true, reply: offer('Ember') } },
  );
  await type('Price in NGN', '450');
  await press('Send offer');
  await type('Price in NGN', '400');
  await press('Send offer');
  expect(await screen.findByRole('heading', { name: 'Demand' })).toBeOnTheScreen();
  expect(callsTo('POST /offers')).toHaveLength(1);
});

test('the offer form closes when its request is deleted', async () => {
  const { socket, script } = await openOfferForm();
  await screen.findByRole('button', { name: 'Send offer' });
  script['GET /requests/r1'] = refuse(404, { code: 'not_found', message: 'Gone.' });
  await settle(() => socket.receive('stale', { tags: ['Demand'] }));
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
