import { fireEvent, screen } from '@testing-library/react-native';
import { press, settle, type } from '../helpers/gestures';
import { EMBER, renderAsOwner, RICE, SABO } from './samples';

const PRODUCT_FORM = '/selling/ember/product?productId=rice';

test.each([
  {
    form: 'product',
    path: PRODUCT_FORM,
    call: 'PATCH /products/rice',
    label: 'Price in NGN',
    original: '1500.50',
    body: { price: 150_050 },
  },
  {
    form: 'branch',
    path: '/selling/ember/branch?branchId=sabo',
    call: 'PATCH /branches/sabo',
    label: 'Branch name',
    original: 'Sabo',
    body: { name: 'Sabo' },
  },
  {
    form: 'business',
    path: '/selling/details?businessId=ember',
    call: 'PATCH /businesses/ember',
    label: 'Business name',
    original: 'Ember',
    body: { name: 'Ember' },
  },
])(
  'the $form form sends a value that is restored after a lost reply',
  async ({ path, call, label, original, body }) => {
    const { callsTo } = await renderAsOwner(path, { 'GET /branches/sabo': SABO });
    await type(label, '1000');
    await press('Save');
    await type(label, original);
    await press('Save');
    expect(callsTo(call)[1].body).toEqual(body);
  },
);

test.each([
  {
    form: 'product',
    path: '/selling/ember/product',
    call: 'POST /businesses/ember/products',
    reply: RICE,
    label: 'Title',
    fillRequired: () => type('Price in NGN', '5k'),
  },
  {
    form: 'branch',
    path: '/selling/ember/branch',
    call: 'POST /businesses/ember/branches',
    reply: SABO,
    label: 'Branch name',
    fillRequired: () => type('Coordinates', '6.6, 3.35'),
  },
  {
    form: 'business',
    path: '/selling/details',
    call: 'POST /businesses',
    reply: EMBER,
    label: 'Business name',
    fillRequired: () => press('Food', 'checkbox'),
  },
])(
  'a new $form that is edited after a lost reply is created once',
  async ({ path, call, reply, label, fillRequired }) => {
    const { callsTo } = await renderAsOwner(path, {
      'POST /writes/settle': { committed: true, reply },
    });
    await fillRequired();
    await type(label, 'First');
    await press(/^(Save|Create business)$/);
    await type(label, 'Second');
    await press('Retry');
    expect(callsTo(call)).toHaveLength(1);
    expect(screen.getByText(/without the changes that you made/)).toBeOnTheScreen();
  },
);

async function openProductForm() {
  const app = await renderAsOwner(PRODUCT_FORM, { 'PATCH /products/rice': RICE });
  await type('Title', 'Jollof');
  async function sellStock() {
    app.script['GET /products/rice'] = { ...RICE, stock: 0 };
    await settle(() => app.socket.receive('stale', { tags: ['Product'] }), 1000);
  }
  return { ...app, sellStock };
}

test('an unedited stock field follows the server and is not sent back', async () => {
  const { callsTo, sellStock } = await openProductForm();
  await sellStock();
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('0');
  await press('Save');
  expect(callsTo('PATCH /products/rice')[0].body).toEqual({ title: 'Jollof' });
});

test('a typed stock is not replaced by the server’s', async () => {
  const { sellStock } = await openProductForm();
  await type('Stock', '40');
  await sellStock();
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('40');
});

test('a stock update does not make the form forget that it has unsaved edits', async () => {
  const { sellStock } = await openProductForm();
  await sellStock();
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('retyping the stock that the form opened with sends it', async () => {
  const { callsTo } = await openProductForm();
  await type('Stock', '5');
  await settle(() => fireEvent(screen.getByLabelText('Stock'), 'blur'));
  await press('Save');
  expect(callsTo('PATCH /products/rice')[0].body).toEqual({ title: 'Jollof', stock: 5 });
});
