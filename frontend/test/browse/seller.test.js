import { screen } from '@testing-library/react-native';
import { press, settle, type } from '../helpers/gestures';
import { page, renderApp } from '../helpers/renderApp';
import { business, harbour, sabo, tray, UTC_OFFSETS } from './samples';

const SHOP_SEARCH_BOX = 'Search this business';

const createItems = (count) =>
  Array.from({ length: count }, (_, index) => ({ ...tray, id: `tray${index}` }));

async function renderBusiness(path, searchItems) {
  const app = await renderApp(path, {
    replies: {
      'GET /businesses/ember': ({ params }) => ({
        ...business,
        branch: params.branchId === 'harbour' ? harbour : sabo,
        distanceM: 1990,
        branchCount: 2,
      }),
      'GET /businesses/ember/branches': page([{ ...harbour, distanceM: 9000 }]),
      'GET /search': ({ params }) => page(params.businessId ? searchItems(params) : []),
    },
  });
  await screen.findAllByText('Party tray');
  const getLastParams = () =>
    app.callsTo('GET /search').findLast((call) => call.params.businessId).params;
  return { getLastParams };
}

async function renderProduct(fields) {
  const product = { ...tray, businessId: 'ember', photos: [], available: true, branchCount: 1 };
  const app = await renderApp('/products/tray', {
    replies: { 'GET /products/tray': { ...product, ...fields }, 'POST /product-events': {} },
  });
  await screen.findByRole('heading', { name: 'Party tray' });
  return app;
}

test('a business’s page is headed by its name', async () => {
  await renderBusiness('/businesses/ember', () => [tray]);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Ember Kitchen');
});

test('each branch on a business’s page can be opened in Maps', async () => {
  await renderBusiness('/businesses/ember', () => [tray]);
  await screen.findByText('3 Harbour Close');
  expect(screen.getAllByRole('button', { name: 'Open in Maps' })).toHaveLength(2);
});

test('a small shop has no search box', async () => {
  await renderBusiness('/businesses/ember', () => createItems(8));
  expect(screen.queryByLabelText(SHOP_SEARCH_BOX)).toBeNull();
});

test('a large shop’s search box searches that shop, and stays when few items match', async () => {
  const { getLastParams } = await renderBusiness('/businesses/ember', ({ q }) =>
    createItems(q ? 1 : 9),
  );
  await type(SHOP_SEARCH_BOX, 'tray');
  await settle(undefined, 1000);
  expect(getLastParams()).toMatchObject({ businessId: 'ember', q: 'tray' });
  expect(screen.getByLabelText(SHOP_SEARCH_BOX)).toHaveDisplayValue('tray');
});

test('the buyer can widen a chosen branch’s items to every branch', async () => {
  const { getLastParams } = await renderBusiness('/businesses/ember?branchId=harbour', () => [
    tray,
  ]);
  expect(getLastParams().branchId).toBe('harbour');
  await press('From every branch', 'radio');
  expect(getLastParams().branchId).toBeUndefined();
});

test('opening a product records an open event', async () => {
  const { callsTo } = await renderProduct();
  await settle(undefined, 10_000);
  const events = callsTo('POST /product-events').flatMap((call) => call.body.events);
  expect(events).toEqual([{ productId: 'tray', kind: 'open' }]);
});

test('a chat started from a product names it', async () => {
  const { callsTo } = await renderProduct();
  await press('Chat');
  expect(callsTo('POST /conversations')[0].body).toEqual({
    businessId: 'ember',
    productId: 'tray',
  });
});

test.each([
  [{ soldOut: true }, 'This is sold out at this branch.'],
  [
    { closedUntil: '2999-01-01', utcOffsets: UTC_OFFSETS },
    'This branch is closed for now, and takes no orders.',
  ],
])('a branch with %j says why it has no Order button', async (branchFields, reason) => {
  await renderProduct({ branch: { ...sabo, ...branchFields } });
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order' })).toBeNull();
});
