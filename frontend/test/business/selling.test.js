import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { press, settle, type } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';
import { EMBER, renderAsOwner, RICE, SABO } from './samples';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const MINUTE_MS = 60_000;

test('a new business leads on to its first branch and product, then to the selling tabs', async () => {
  const fresh = { ...EMBER, branchCount: 0, productCount: 0 };
  const { callsTo } = await renderApp('/selling/details', {
    replies: {
      'POST /businesses': fresh,
      'GET /businesses/ember': fresh,
      'POST /businesses/ember/branches': SABO,
      'POST /businesses/ember/products': RICE,
    },
  });
  await type('Business name', 'Ember');
  await press('Create business');
  expect(await screen.findByText('Choose at least 1.')).toBeVisible();
  await press('Food', 'checkbox');
  await press('Create business');

  await type('Branch name', 'Sabo');
  await type('Coordinates', '0, 32.5');
  await press('Save');
  await type('Title', 'Rice');
  await type('Price in NGN', '1 500');
  await press('Save');

  expect(await screen.findByRole('tab', { name: 'Products' })).toBeSelected();
  const [branch] = callsTo('POST /businesses/ember/branches');
  expect(branch.body).toMatchObject({ name: 'Sabo', lat: 0, lng: 32.5 });
  const [product] = callsTo('POST /businesses/ember/products');
  expect(product.body).toMatchObject({ category: 'food', price: 150_000, branchIds: null });
});

test('the list counts a boost down, and says why a product is hidden', async () => {
  const boostedUntil = new Date(Date.now() + 3 * MINUTE_MS).toISOString();
  await renderAsOwner('/selling', {
    'GET /businesses/ember/products': page([
      { ...RICE, boosted: true, boostedUntil },
      { ...RICE, id: 'yam', title: 'Yam', hiddenBecause: 'no_branch' },
    ]),
  });
  expect(await screen.findByText('3 minutes left')).toBeVisible();
  expect(screen.getByText('Hidden: no branch sells it')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Boost, Yam' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Results, Yam' })).toBeVisible();

  await settle(undefined, 4 * MINUTE_MS);
  expect(screen.queryByText(/ left$/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Boost, Rice' })).toBeVisible();
});

test('an edit sends only what changed, and survives a failed save', async () => {
  const { callsTo, script } = await renderAsOwner('/selling/ember/product?productId=rice');
  expect(await screen.findByLabelText('Price in NGN')).toHaveDisplayValue('1500.50');
  await type('Title', 'Jollof');
  await press('Show to buyers', 'switch');
  await press('Save');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Jollof');

  script['PATCH /products/rice'] = RICE;
  await press('Retry');
  expect(callsTo('PATCH /products/rice')[1].body).toEqual({ title: 'Jollof', active: false });
});

test('a branch can’t be removed until the owner has been told what it would hide', async () => {
  const { callsTo, script } = await renderAsOwner('/selling/ember/branches', {
    'DELETE /branches/sabo': SABO,
  });
  await press('Remove Sabo');
  expect(screen.getByRole('button', { name: 'Remove branch' })).toBeDisabled();

  script['GET /branches/sabo/removal'] = page([RICE], {
    count: 1,
    boosts: { count: 0, items: [] },
  });
  await press('Retry');
  expect(await screen.findByText(/sold only here/)).toBeVisible();
  await press('Remove branch');
  expect(callsTo('DELETE /branches/sabo')).toHaveLength(1);
});

test('a link to another’s business shows no form', async () => {
  await renderApp('/selling/ember/product', {
    replies: { 'GET /businesses/ember': { ...EMBER, isOwn: false } },
  });
  expect(await screen.findByText('Only its owner can manage this business')).toBeVisible();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('an application needs both documents, and keeps them through a failed upload', async () => {
  const { callsTo, script } = await renderAsOwner('/selling/ember/verification', {
    'POST /businesses/ember/verification': {},
  });
  async function choosePdf(name, size) {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: `file:///${name}`, name, size }] });
    const [next] = await screen.findAllByRole('button', { name: 'Use a PDF instead' });
    await settle(() => fireEvent.press(next));
  }

  await choosePdf('scan.pdf', 11 * 2 ** 20);
  expect(screen.getByText(/over 10 MB/)).toBeVisible();
  await choosePdf('certificate.pdf', 1000);
  await press('Send for review');
  expect(screen.getByText('Add a photo or a PDF.')).toBeVisible();
  await choosePdf('passport.pdf', 1000);
  await press('Send for review');

  const urls = ['/media/certificate', '/media/passport'];
  script['POST /media'] = () => ({ url: urls[callsTo('POST /media').length - 2] });
  await press('Retry');
  expect(callsTo('POST /businesses/ember/verification')[0].body).toEqual({
    docUrls: urls,
    docKinds: ['registration', 'identity'],
  });
});

test('a reviewer whose application was replaced is told so, and can decide no more', async () => {
  const application = {
    id: 'first',
    businessName: 'Ember',
    categories: ['food'],
    docUrls: [],
    documents: [],
    status: 'pending',
    createdAt: new Date().toISOString(),
  };
  const { script } = await renderApp('/reviews/first', {
    me: { isReviewer: true },
    replies: {
      'GET /verifications/first': application,
      'POST /verifications/first/decision': refuse(409, { code: 'application_replaced' }),
    },
  });
  await screen.findByRole('button', { name: 'Approve' });
  script['GET /verifications/first'] = { ...application, status: 'replaced' };
  await press('Approve');
  expect(await screen.findByText(/a newer application replaces this one/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
