import { createSchedule } from '@askaround/common/schedule';
import { fireEvent, screen } from '@testing-library/react-native';
import { SETTLE_DELAY_MS } from '../../src/screens/browse/results/useIsQuerySettled';
import { press, settle, type } from '../helpers/gestures';
import { setOnline } from '../helpers/network';
import { page, refuse, renderApp } from '../helpers/renderApp';
import { readStoredSlice } from '../helpers/storage';
import { fish, sabo, tray, UTC_OFFSETS } from './samples';

const SEARCH_BOX = 'What do you need?';
const WIDER = { distanceM: 41_200, radiusKm: 42 };
const relatedFish = { ...fish, related: true };

async function renderResults(path, searchReply, otherReplies) {
  const app = await renderApp(path, {
    replies: {
      // Home, under this screen, is the only caller that sends a limit.
      'GET /search': ({ params }) => (params.limit ? page([]) : searchReply(params)),
      ...otherReplies,
    },
  });
  await settle();
  const getLastParams = () =>
    app.callsTo('GET /search').findLast((call) => !call.params.limit).params;
  return { ...app, getLastParams };
}

async function readCachedQueries() {
  const entries = await readStoredSlice('searchCache');
  return entries.map(({ key }) => JSON.parse(key).q).filter(Boolean);
}

test('results open on All', async () => {
  const { getLastParams } = await renderResults('/search?q=rice', () => page([tray]));
  expect(screen.getByRole('radio', { name: 'All', checked: true })).toBeOnTheScreen();
  expect(getLastParams().type).toBe('all');
});

test('the Open now chip filters the search', async () => {
  const { getLastParams } = await renderResults('/search?q=rice', () => page([tray]));
  await press('Open now', 'checkbox');
  expect(getLastParams().openNow).toBe(true);
});

test('the previous search’s rows are not called complete while the next one loads', async () => {
  await renderResults('/search?q=rice', ({ openNow }) =>
    openNow ? new Promise(() => {}) : page([tray]),
  );
  await screen.findByText(/That’s every match/);
  await press('Open now', 'checkbox');
  expect(screen.getByText(tray.title)).toBeOnTheScreen();
  expect(screen.queryByText(/That’s every match/)).toBeNull();
});

test('a row’s open status changes while it is on screen', async () => {
  jest.setSystemTime(new Date('2027-03-01T17:00:00Z'));
  const schedule = { ...createSchedule(() => []), mon: [['08:00', '20:00']] };
  const branch = { ...sabo, schedule, utcOffsets: UTC_OFFSETS };
  await renderResults('/search?q=rice', () => page([{ ...tray, branch }]));
  expect(screen.getByRole('button', { name: /at Sabo, Open until 20:00/ })).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-03-01T20:00:00Z'));
  await settle(undefined, 60_000);
  expect(screen.getByText('Closed, opens Mon 08:00')).toBeOnTheScreen();
});

test('removing a condition’s chip takes its words out of the search and the box', async () => {
  const condition = { kind: 'maxPrice', value: 500_000, queryWithout: 'rice' };
  const { getLastParams } = await renderResults('/search?q=rice%20under%205000', ({ q }) =>
    page([tray], { conditions: q === 'rice' ? [] : [condition] }),
  );
  await press('Remove filter: Up to ₦5,000');
  await settle(undefined, 1000);
  expect(getLastParams().q).toBe('rice');
  expect(screen.getByLabelText(SEARCH_BOX)).toHaveDisplayValue('rice');
});

test('a list too short to scroll continues through every related level', async () => {
  const pagesByCursor = {
    first: page([tray], { relatedCursor: 'level1' }),
    level1: page([relatedFish], { relatedCursor: 'level2' }),
    level2: page([{ ...relatedFish, id: 'net', title: 'Fishing net' }]),
  };
  await renderResults('/search?q=tray', ({ cursor = 'first' }) => pagesByCursor[cursor]);
  expect(await screen.findByText('Fishing net')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Related' })).toHaveLength(1);
});

test('a list of only related rows says so, and has no band headings', async () => {
  await renderResults('/search?q=salmon', () => page([relatedFish]));
  expect(screen.getByText('No exact match within 25 km')).toBeOnTheScreen();
  expect(screen.getByRole('heading')).toHaveTextContent('Related');
});

test('the nearest match beyond the radius is offered although related rows are in range', async () => {
  const { getLastParams } = await renderResults('/search?q=salmon', () =>
    page([relatedFish], { wider: WIDER }),
  );
  await press('Search within 42 km');
  expect(getLastParams().radiusKm).toBe(42);
});

test('a request from an empty search keeps its words, category and photo, and reaches the named match', async () => {
  const { callsTo } = await renderResults(
    '/search?q=tractor&category=bulk&photoUrl=%2Fmedia%2F0b0e7d0c-6c0f-4f5e-9d55-0d6a1c7e1a11',
    () => page([], { wider: WIDER }),
  );
  await press('Post a request');
  await press(/^Post/);
  expect(callsTo('POST /requests')[0].body).toMatchObject({
    text: expect.stringContaining('tractor'),
    category: 'bulk',
    photos: ['/media/0b0e7d0c-6c0f-4f5e-9d55-0d6a1c7e1a11'],
    radiusKm: 42,
  });
});

test('slow typing caches only the query that the buyer settles on', async () => {
  await renderResults('/search', () => page([tray]));
  for (let length = 1; length <= 'generator'.length; length++) {
    await type(SEARCH_BOX, 'generator'.slice(0, length));
    await settle(undefined, 1000);
  }
  await settle(undefined, SETTLE_DELAY_MS);
  expect(await readCachedQueries()).toEqual(['generator']);
});

test('a submitted query is cached without a delay', async () => {
  await renderResults('/search', () => page([tray]));
  await type(SEARCH_BOX, 'rice');
  await settle(() => fireEvent(screen.getByLabelText(SEARCH_BOX), 'submitEditing'));
  await settle();
  expect(await readCachedQueries()).toEqual(['rice']);
});

test('a product that turns out to be deleted leaves the loaded results', async () => {
  let rows = [tray, fish];
  await renderResults('/search?category=food', () => page(rows), {
    'GET /products/tray': refuse(404, { code: 'not_found', message: 'Not found.' }),
  });
  rows = [fish];
  await press(/^Party tray/);
  await press('Go back');
  expect(await screen.findByRole('button', { name: /^Fish/ })).toBeOnTheScreen();
  expect(screen.queryByText('Party tray')).toBeNull();
});

test('results refresh when the network returns', async () => {
  let price = 100_000;
  await renderResults('/search?q=tray', () => page([{ ...tray, price }]));
  await settle(() => setOnline(false));
  price = 200_000;
  await settle(() => setOnline(true));
  expect(await screen.findByText('₦2,000')).toBeOnTheScreen();
});

test('a swap with no price is not shown as ₦0', async () => {
  await renderResults('/search?q=bike', () => page([{ ...tray, category: 'swap', price: 0 }]));
  expect(screen.getByText('Straight swap')).toBeOnTheScreen();
});
