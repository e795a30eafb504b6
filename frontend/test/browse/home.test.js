import { screen } from '@testing-library/react-native';
import { positionStandIn } from '../../../dev/app/standIns/position';
import { press, settle } from '../helpers/gestures';
import { page, renderApp } from '../helpers/renderApp';
import { seller } from './samples';

const IKEJA = { lat: 6.6018, lng: 3.3515, accuracyM: 10 };
const ABUJA = { lat: 9.0579, lng: 7.4951, accuracyM: 10 };

const neverReply = () => new Promise(() => {});

/** Loads Home in Ikeja, then restarts the app at `fix`, where a search gets `searchReply`. */
async function restartHome({ fix, searchReply }) {
  const position = { ...positionStandIn, locate: async () => ({ fix: IKEJA }) };
  const { script, restart } = await renderApp('/', {
    position,
    replies: { 'GET /requests': page([]), 'GET /search': page([seller]) },
  });
  await screen.findByText('Ember Kitchen');
  position.locate = async () => ({ fix });
  script['GET /search'] = searchReply;
  await restart();
  await settle();
}

test('Home shows its saved sellers, marked, before the API replies', async () => {
  await restartHome({ fix: IKEJA, searchReply: neverReply });
  expect(screen.getByText('Ember Kitchen')).toBeOnTheScreen();
  expect(screen.getByText('Saved results. Updating…')).toBeOnTheScreen();
});

test('the reply replaces the saved sellers and their mark', async () => {
  const renamed = { ...seller, business: { ...seller.business, name: 'Ember Grill' } };
  await restartHome({ fix: IKEJA, searchReply: page([renamed]) });
  expect(await screen.findByText('Ember Grill')).toBeOnTheScreen();
  expect(screen.queryByText(/Updating/)).toBeNull();
});

test('a saved seller that the reply repeats is not re-rendered', async () => {
  let resolveSearch;
  const searchReply = () => new Promise((resolve) => (resolveSearch = resolve));
  await restartHome({ fix: IKEJA, searchReply });
  const { props: savedRowProps } = screen.getByText('Ember Kitchen');
  await settle(() => resolveSearch(page([seller])));
  expect(screen.queryByText(/Updating/)).toBeNull();
  expect(screen.getByText('Ember Kitchen').props).toBe(savedRowProps);
});

test.each([
  ['hangs', neverReply],
  ['is unreachable', undefined],
])('sellers saved in another city are not shown when the API %s', async (_state, searchReply) => {
  await restartHome({ fix: ABUJA, searchReply });
  await settle(undefined, 1000);
  expect(screen.getByText('Sellers near you')).toBeOnTheScreen();
  expect(screen.queryByText('Ember Kitchen')).toBeNull();
});

test.each([
  [10_000, 1],
  [61_000, 2],
])('returning to Home after %i ms makes %i searches in all', async (absenceMs, searchCount) => {
  const { callsTo } = await renderApp('/', { replies: { 'GET /search': page([seller]) } });
  await screen.findByText('Ember Kitchen');
  await press('Search with a photo');
  await settle(undefined, absenceMs);
  await press('Back');
  await settle();
  expect(callsTo('GET /search')).toHaveLength(searchCount);
});

test('the camera in Home’s search bar opens photo search', async () => {
  await renderApp('/');
  await press('Search with a photo');
  expect(await screen.findByRole('button', { name: 'Choose a photo' })).toBeOnTheScreen();
});

test('an empty Home invites listing a business', async () => {
  await renderApp('/', { replies: { 'GET /requests': page([]), 'GET /search': page([]) } });
  await press(/List your business/);
  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});

test('the greeting follows the time of day while Home stays open', async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 11, 59));
  await renderApp('/', { replies: { 'GET /requests': page([]), 'GET /search': page([seller]) } });
  await screen.findByText('Good morning');
  await settle(undefined, 60_000);
  expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
});
