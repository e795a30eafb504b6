import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { press, settle, type } from '../helpers/gestures';
import { renderApp } from '../helpers/renderApp';
import { NOW, request } from './samples';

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

test('a short search becomes a sentence, and keeps its category, photo, radius and product', async () => {
  const { callsTo } = await renderApp(
    '/requests/new?text=tractor&category=stuffs&photoUrl=%2Fmedia%2F1&radiusKm=42&productId=p1',
  );
  await press('Post request');
  expect(callsTo('POST /requests')[0].body).toMatchObject({
    text: 'I am looking for: tractor',
    category: 'stuffs',
    photos: ['/media/1'],
    radiusKm: 42,
    productId: 'p1',
  });
});

test.each([
  [3, 'Reaches 3 businesses.'],
  [0, /Try a wider radius/],
])('the form says that the request reaches %i businesses', async (reachCount, expected) => {
  await renderApp('/requests/new?category=food', {
    replies: { 'GET /requests/reach': { reachCount } },
  });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a Stay can’t begin yesterday', async () => {
  await renderApp('/requests/new?category=stay&text=A%20flat%20for%20two');
  await pickDay(/^Check-in/, new Date(2027, 1, 28));
  await press('Post request');
  expect(screen.getByText('Choose today or a later day.')).toBeOnTheScreen();
});

test('editing after a lost reply opens the request that was posted, and posts no other', async () => {
  const { callsTo } = await renderApp('/requests/new?category=food&text=Party%20jollof%20rice', {
    replies: {
      'POST /writes/settle': { committed: true, reply: request() },
      'GET /requests/r1': request(),
    },
  });
  await press('Post request');
  await type('What do you need?', 'Party jollof rice for forty');
  await press('Post request');
  expect(await screen.findByRole('heading', { name: 'Your request' })).toBeOnTheScreen();
  expect(callsTo('POST /requests')).toHaveLength(1);
});
