import { screen } from '@testing-library/react-native';
import { press, type } from '../helpers/gestures';
import { page, refuse } from '../helpers/renderApp';
import { EMBER, renderAsOwner, RICE, SABO } from './samples';

const PRODUCT_FORM = '/selling/ember/product?productId=rice';
const BUSINESS_FORM = '/selling/details?businessId=ember';
const BOOSTED_RICE = {
  ...RICE,
  boosted: true,
  boostedUntil: new Date(Date.now() + 86_400_000).toISOString(),
};

const openBoostedForm = () =>
  renderAsOwner(PRODUCT_FORM, { 'GET /products/rice': BOOSTED_RICE, 'PATCH /products/rice': RICE });

test.each([
  ['turning it off', () => press('Show to buyers', 'switch'), /while it is turned off/],
  ['a stock of 0', () => type('Stock', '0'), /while its stock is 0/],
  ['moving it to Cash unverified', () => press('Cash', 'radio'), /in Cash until/],
])('hiding a boosted product by %s is not saved before a warning', async (_name, edit, warning) => {
  const { callsTo } = await openBoostedForm();
  await edit();
  await press('Save');
  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(callsTo('PATCH /products/rice')).toHaveLength(0);
  await press('Save anyway');
  expect(callsTo('PATCH /products/rice')).toHaveLength(1);
});

test('cancelling the boost warning saves nothing', async () => {
  const { callsTo } = await openBoostedForm();
  await type('Stock', '0');
  await press('Save');
  await press('Cancel');
  expect(callsTo('PATCH /products/rice')).toHaveLength(0);
});

test('an edit that keeps a boosted product visible gets no warning', async () => {
  const { callsTo } = await openBoostedForm();
  await type('Stock', '9');
  await press('Save');
  expect(callsTo('PATCH /products/rice')).toHaveLength(1);
});

test.each(['Remove Sabo', 'Close for a while, Sabo'])(
  '"%s" names the boosts that depend on the branch',
  async (action) => {
    await renderAsOwner('/selling/ember/branches', {
      'GET /branches/sabo/removal': page([], {
        count: 0,
        boosts: { count: 1, items: [BOOSTED_RICE] },
      }),
    });
    await press(action);
    expect(await screen.findByText(/won’t see a boosted product[^]*Rice, until/)).toBeOnTheScreen();
  },
);

test('the sold-out sheet warns of a running boost', async () => {
  await renderAsOwner('/selling', {
    'GET /businesses/ember/products': page([BOOSTED_RICE]),
    'GET /businesses/ember/branches': page([{ ...SABO, soldOut: false }]),
  });
  await press('Mark sold out, Rice');
  expect(screen.getByText(/If it is sold out everywhere/)).toBeOnTheScreen();
});

test('renaming a verified lender warns that its boosted loan will be hidden', async () => {
  await renderAsOwner(BUSINESS_FORM, {
    'GET /businesses/ember': { ...EMBER, verified: true, verification: 'verified' },
    'GET /businesses/ember/products': page([{ ...BOOSTED_RICE, title: 'Loan', category: 'cash' }]),
  });
  await type('Business name', 'Ember Credit');
  await press('Save');
  expect(await screen.findByText(/won’t see Loan or your other Cash products/)).toBeOnTheScreen();
});

test('leaving a category that still has products asks first', async () => {
  await renderAsOwner(BUSINESS_FORM);
  await press('Bulk', 'checkbox');
  await press('Food', 'checkbox');
  await press('Save');
  expect(await screen.findByText('Leave Food?')).toBeOnTheScreen();
});

test('choosing a category that the business lacks says that it will be added', async () => {
  await renderAsOwner(PRODUCT_FORM);
  await press('Bulk', 'radio');
  expect(screen.getByText('Bulk will be added to your business’s categories.')).toBeOnTheScreen();
});

test.each(['/selling', PRODUCT_FORM])(
  '%s gives the reason why staff hid a product',
  async (path) => {
    const hidden = { ...RICE, hiddenBecause: 'hidden_by_staff', hiddenReason: 'Counterfeit' };
    await renderAsOwner(path, {
      'GET /businesses/ember/products': page([hidden]),
      'GET /products/rice': hidden,
    });
    expect(await screen.findByText(/Reason: Counterfeit/)).toBeOnTheScreen();
  },
);

test('a business that can’t be deleted yet says why', async () => {
  await renderAsOwner('/selling/ember/manage', {
    'DELETE /businesses/ember': refuse(409, {
      code: 'open_orders',
      message: 'Finish your orders.',
    }),
  });
  await press('Delete business');
  await press('Delete for good');
  expect(screen.getByText('Finish your orders.')).toBeOnTheScreen();
});

test('the app returns to buying when its business was deleted elsewhere', async () => {
  await renderAsOwner('/account', { 'GET /businesses/ember': refuse(404, { code: 'not_found' }) });
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
