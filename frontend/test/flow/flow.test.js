import { fireEvent, screen } from '@testing-library/react-native';
import { press, settle } from '../helpers/gestures';
import { page, renderApp } from '../helpers/renderApp';

const RICE = {
  id: 'rice',
  title: 'Rice',
  price: 280_000,
  currency: 'NGN',
  category: 'food',
  photo: null,
  boosted: true,
  distanceM: 1990,
  otherBranches: 0,
  business: { id: 'ember', name: 'Ember', verified: true },
  branch: { id: 'sabo', name: 'Sabo' },
};

async function openCard(replies) {
  const app = await renderApp('/flow', {
    replies: { 'GET /flow': page([RICE]), 'GET /saved/rice': { saved: false }, ...replies },
  });
  // The carousel shows nothing until it knows its size.
  const carousel = await screen.findByTestId('carousel-content-container');
  const layout = { width: 390, height: 700 };
  await settle(() => fireEvent(carousel, 'layout', { nativeEvent: { layout } }));
  return app;
}

test('a card tells the price, seller, distance, branch and tags, and opens its business', async () => {
  const { callsTo } = await openCard();
  const name = /^Rice, ₦2,800.*Ember, Verified, 1\.9\skm.*Sabo, Boosted/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();

  await press('View business');
  expect(callsTo('GET /businesses/ember')[0].params.branchId).toBe('sabo');
});

test('a card of the user’s own business has no Chat button', async () => {
  await openCard({ 'GET /businesses': page([RICE.business]) });
  await screen.findByRole('button', { name: 'View business' });
  expect(screen.queryByRole('button', { name: 'Chat with Ember' })).toBeNull();
});

test('only the card on screen counts as an impression', async () => {
  const { callsTo } = await openCard({
    'GET /flow': page([RICE, { ...RICE, id: 'beans', title: 'Beans' }]),
    'POST /product-events': {},
  });
  await settle(undefined, 10_000);
  const events = callsTo('POST /product-events').flatMap((call) => call.body.events);
  expect(events).toEqual([{ productId: 'rice', kind: 'impression' }]);
});

test('the heart fills at the tap, and empties again if the save fails', async () => {
  const { script } = await openCard();
  let fail;
  script['PUT /saved/rice'] = () => new Promise((_resolve, reject) => (fail = reject));

  await press('Save Rice');
  expect(screen.getByRole('button', { name: 'Remove Rice from saved' })).toBeOnTheScreen();
  await settle(() => fail(new Error('Timed out')));
  expect(screen.getByRole('button', { name: 'Save Rice' })).toBeOnTheScreen();
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
});

test('a failure offers Retry, and never looks like an empty feed', async () => {
  const { script } = await renderApp('/flow');
  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing nearby yet')).toBeNull();

  script['GET /flow'] = page([]);
  await press('Retry');
  expect(screen.getByText('Nothing nearby yet')).toBeOnTheScreen();
});

test('a saved product that is hidden is marked, and can be removed', async () => {
  const { script } = await renderApp('/saved', {
    replies: {
      'GET /saved': page([{ ...RICE, available: false }]),
      'DELETE /saved/rice': { saved: false },
    },
  });
  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();

  script['GET /saved'] = page([]);
  await press('Remove Rice from saved');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a saved product that stays on screen records an impression', async () => {
  const { callsTo } = await renderApp('/saved', {
    replies: { 'GET /saved': page([{ ...RICE, available: true }]), 'POST /product-events': {} },
  });
  const changed = [{ item: RICE, isViewable: true }];
  fireEvent(await screen.findByText('Rice'), 'viewableItemsChanged', { changed });
  await settle(undefined, 5000);
  expect(callsTo('POST /product-events').map(({ body }) => body.events)).toEqual([
    [{ productId: 'rice', kind: 'impression' }],
  ]);
});
