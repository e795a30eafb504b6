import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  addNotificationResponseReceivedListener,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Keyboard, Platform } from 'react-native';
import { press, settle, type } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';
import { demand, NOW, offer, request } from './samples';

jest.mock('../../src/services/photos', () => ({
  pickPhoto: async () => ({ uri: 'file:///shoes.jpg' }),
}));

beforeEach(() => jest.setSystemTime(NOW));

async function pickDay(name, date) {
  await press(name);
  const isAndroid = Platform.OS === 'android';
  const { onValueChange } = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  await settle(() => onValueChange({}, date));
  if (!isAndroid) await press('Done');
}

const asOwner = (path, replies) => renderApp(path, { businessId: 'b1', replies });

test('the request form marks every fault, and sends only its category’s extras', async () => {
  const { callsTo } = await renderApp('/requests/new', {
    replies: { 'POST /requests': request(), 'GET /requests/r1': request() },
  });
  await type('What do you need?', 'A flat');
  await press('Post request');
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();

  await press('Swap', 'radio');
  await type('In exchange', 'A bicycle');
  await press('Stay', 'radio');
  await type('What do you need?', 'A flat near the airport');
  await type('Budget in NGN', '45,000');
  await pickDay(/^Check-in/, new Date(2027, 2, 10));
  await press('Post request');
  expect(screen.getByText('Check-out must be after check-in.')).toBeOnTheScreen();

  await pickDay(/^Check-out/, new Date(2027, 2, 12));
  await pickDay(/^Open until/, new Date(2027, 2, 4));
  await press('Post request');
  const [{ body }] = callsTo('POST /requests');
  expect(body).toMatchObject({ category: 'stay', budget: 4_500_000, radiusKm: 10, expiryDays: 3 });
  expect(body.extras).toEqual({ checkIn: '2027-03-10', checkOut: '2027-03-12' });
  expect(await screen.findByText(/^No offers yet/)).toBeOnTheScreen();
});

test('the radius chosen in the picker is sent with the request', async () => {
  const { callsTo } = await renderApp('/requests/new?category=food&text=Party%20jollof%20rice');
  await screen.findByText('Radius');
  if (Platform.OS === 'ios') await press(/^Radius, 10\skm/);
  await settle(() => screen.UNSAFE_getByType(Picker).props.onValueChange('35'));
  if (Platform.OS === 'ios') await press('Done');
  await press('Post request');
  expect(callsTo('POST /requests')[0].body.radiusKm).toBe(35);
});

test('opening the calendar dismisses the keyboard', async () => {
  await renderApp('/requests/new');
  await type('What do you need?', 'A flat');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await press(/^Open until/);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a request that fails to send keeps its text, and Retry repeats the same write', async () => {
  const { callsTo } = await renderApp('/requests/new?category=cash&text=Money%20for%20stock');
  await type('Amount in NGN', '1 000');
  await type('Term in months', '6');
  await press('Post request');
  await press('Retry');
  expect(screen.getByDisplayValue('Money for stock')).toBeOnTheScreen();
  const [first, second] = callsTo('POST /requests');
  expect(first.body.extras).toEqual({ amount: 100_000, termMonths: 6 });
  expect(second).toEqual(first);
});

test('offers sort by what they cost in all, or by distance', async () => {
  const offers = [
    offer('Near', { price: 100, termMonths: 6, totalRepayable: 900_000, distanceM: 300 }),
    offer('Cheap', { termMonths: 6, totalRepayable: 600_000 }),
  ];
  await renderApp('/requests/r1', { replies: { 'GET /requests/r1': request({ offers }) } });
  const names = () =>
    screen
      .getAllByText(/^(Near|Cheap)$/, { includeHiddenElements: true })
      .map(({ props }) => props.children);
  await press('Price', 'radio');
  expect(names()).toEqual(['Cheap', 'Near']);
  await press('Distance', 'radio');
  expect(names()).toEqual(['Near', 'Cheap']);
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

test('without the AI, photo search asks for typed words and still searches', async () => {
  const message = 'Type what you need instead.';
  const { callsTo } = await renderApp('/photo-search', {
    replies: {
      'POST /media': { url: '/media/1' },
      'POST /photo-description': refuse(503, { code: 'ai_unavailable', message }),
    },
  });
  await press('Choose a photo');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  await type('Description', 'Red sandals');
  await press('Search');
  await settle(undefined, 1000);
  expect(callsTo('GET /search').at(-1).params.q).toBe('Red sandals');
});

test('the feed reloads when told to, and a match raises a notification that opens it', async () => {
  const { socket, script } = await asOwner('/demand', {
    'GET /requests/feed': page([]),
    'GET /requests/r1': demand(),
  });
  expect(await screen.findByText('No open requests nearby')).toBeOnTheScreen();
  script['GET /requests/feed'] = page([demand({ score: 0.82 })]);
  await settle(() => socket.receive('stale', { tags: ['Demand'] }));
  expect(await screen.findByText('82% match')).toBeOnTheScreen();

  const match = { requestId: 'r1', businessId: 'b1', text: 'Party jollof rice', distanceM: 1500 };
  await settle(() => socket.receive('request:match', { ...match, alert: false }));
  await settle(() => socket.receive('request:match', { ...match, alert: true }));
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  const [shown] = scheduleNotificationAsync.mock.lastCall;
  expect(shown.content.title).toBe('New request within 1.5\u00a0km');

  const [tap] = addNotificationResponseReceivedListener.mock.lastCall;
  await settle(() => tap({ notification: { request: shown } }));
  expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
});

test('a loan needs a verified business, and repays at least what it lends', async () => {
  const loan = demand({ category: 'cash', extras: { amount: 5_000_000, termMonths: 6 } });
  const { socket, script, callsTo } = await asOwner('/demand/r1', {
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
  await asOwner('/demand/r1', {
    'GET /requests/r1': () => current,
    'POST /offers/Ember/withdraw': () => (current = demand({ offer: { status: 'withdrawn' } })),
  });
  await press('Withdraw offer');
  await press('Withdraw');
  expect(await screen.findByRole('button', { name: 'Send offer' })).toBeOnTheScreen();
});

test('a loan from an unverified lender shows the reason instead of Accept', async () => {
  const business = { id: 'b1', name: 'Union', verified: false };
  const loan = offer('Union', { category: 'cash', business });
  await renderApp('/offers/Union', { replies: { 'GET /offers/Union': loan } });
  expect(await screen.findByText(/once the lender is verified again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept offer' })).toBeNull();
});

test('a block replaces the offer form with the reason', async () => {
  const declined = offer('Ember', { status: 'declined' });
  await asOwner('/demand/r1', {
    'GET /requests/r1': demand({ blocked: true, offer: declined, offers: [declined] }),
  });
  expect(await screen.findByText(/one of you has blocked the other/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send offer' })).toBeNull();
});
