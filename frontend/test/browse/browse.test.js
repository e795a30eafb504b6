import { BAND_M, bandOf } from '@askaround/common/distance';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { formatDistance } from '../../src/utils/format';
import { press, settle, type } from '../helpers/gestures';
import { page, renderApp } from '../helpers/renderApp';
import { business, fish, harbour, sabo, seller, tray } from './samples';

const replies = {
  'GET /requests': page([]),
  'GET /search': ({ params }) =>
    params.type === 'businesses'
      ? page([seller], { closest: seller })
      : page([tray, fish], { closest: tray }),
  'GET /products/fish': {
    ...fish,
    businessId: 'ember',
    photos: [],
    available: true,
    branchCount: 1,
  },
  'GET /businesses/ember': { ...business, branch: harbour, distanceM: 9000, branchCount: 2 },
  'GET /businesses/ember/branches': page([
    { ...sabo, distanceM: 1990 },
    { ...harbour, distanceM: 9000 },
  ]),
};

test('a row is one sentence under its band’s heading, and its branch follows it', async () => {
  const { callsTo } = await renderApp('/', { replies });
  expect(await screen.findByRole('button', { name: /^Ember Kitchen, Verified/ })).toBeVisible();

  await press('Food');
  const name =
    'Party tray, ₦18,500, from Ember Kitchen, Verified, 1.9 km away at Sabo, 1 more branch, Boosted.';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Under 2 km' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '8–10 km' })).toBeOnTheScreen();

  await press(/^Fish/);
  await press(/View business/);
  expect(await screen.findByText('14 Sabo Road')).toBeOnTheScreen();
  expect(callsTo('GET /products/fish')[0].params.branchId).toBe('harbour');
  expect(callsTo('GET /businesses/ember')[0].params.branchId).toBe('harbour');
});

test('typed words and filters reach the search', async () => {
  const { callsTo } = await renderApp('/search', { replies });
  await type('What do you need?', ' rice ');
  await settle(undefined, 300);
  await press('Filters');
  await type('Highest price', '1 500');
  await press('Show results');
  expect(callsTo('GET /search').at(-1).params).toMatchObject({
    q: 'rice',
    maxPrice: 150_000,
    perSeller: 3,
    radiusKm: 25,
    lat: 6.6018,
  });
});

test('a failed search says so, and never looks like no results', async () => {
  const { script } = await renderApp('/search?q=rice');
  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing nearby/)).toBeNull();

  script['GET /search'] = page([]);
  await press('Retry');
  expect(await screen.findByText('Nothing nearby yet — post a request')).toBeOnTheScreen();
});

test('a shown distance always lies in its own band', () => {
  const nearAnEdge = fc
    .tuple(fc.nat(50), fc.integer({ min: -120, max: 120 }))
    .map(([band, offset]) => Math.abs(band * BAND_M + offset));
  fc.assert(
    fc.property(nearAnEdge, fc.constantFrom('en', 'fr'), (metres, language) => {
      const [number, unit] = formatDistance(metres, language).split('\u00a0');
      const read = Number(number.replace(',', '.')) * (unit === 'km' ? 1000 : 1);
      expect(bandOf(read)).toBe(bandOf(metres));
    }),
    { seed: 9 },
  );
});

test('a branch named like its business is shown by its address, or not at all', async () => {
  const branch = { ...sabo, name: business.name };
  const rows = [
    { ...tray, branch },
    { ...fish, branch: { ...branch, address: '' } },
  ];
  await renderApp('/search', {
    replies: { ...replies, 'GET /search': page(rows, { closest: rows[0] }) },
  });
  expect(await screen.findByText('14 Sabo Road · 1 more branch')).toBeVisible();
  expect(screen.getByText('1 more branch')).toBeVisible();
});
