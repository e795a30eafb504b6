import { DAYS } from '@askaround/common/schedule';
import { screen } from '@testing-library/react-native';
import { press, type } from '../helpers/gestures';
import { renderApp } from '../helpers/renderApp';
import { BRANCH, createOrder, ITEM } from './fixtures';

const ORDER = createOrder(['Ngozi', 'me']);

const openCheckout = (branch, replies) =>
  renderApp('/checkout?productId=p1&branchId=br1', {
    replies: {
      'GET /products/p1': { ...ITEM, id: 'p1', price: 5000, stock: null, photos: [], branch },
      'GET /orders/o1': ORDER,
      ...replies,
    },
  });

test('checkout says when a closed branch opens', async () => {
  jest.setSystemTime(new Date('2027-03-06T12:00:00Z'));
  const schedule = {
    ...Object.fromEntries(DAYS.map((day) => [day, []])),
    mon: [['08:00', '18:00']],
  };
  await openCheckout({ ...BRANCH, schedule, utcOffsets: [{ minutes: 60 }] });
  expect(await screen.findByText(/^Closed, opens Mon 08:00/)).toBeVisible();
});

test('checkout names and uses the branch that replaces the chosen one', async () => {
  const { callsTo } = await openCheckout({ ...BRANCH, id: 'br2', name: 'Harbour branch' });
  expect(await screen.findByText(/so it goes to Harbour branch/)).toBeVisible();
  await press('Place order');
  expect(callsTo('POST /orders')[0].body.branchId).toBe('br2');
});

describe('after a lost response and an edited note', () => {
  let app;
  beforeEach(async () => {
    app = await openCheckout(BRANCH, {
      'POST /writes/settle': { committed: true, reply: ORDER },
      'PATCH /orders/o1': ORDER,
    });
    await press('Place order');
    await type('Delivery address or note', '4 Palm Close');
    await press('Retry');
  });

  test('the earlier order is shown, and no second one is sent', async () => {
    expect(await screen.findByText(/^Your earlier attempt went through/)).toBeVisible();
    expect(app.callsTo('POST /orders')).toHaveLength(1);
  });

  test('the edited note can be applied to the earlier order', async () => {
    await press('Use my new address or note');
    expect(app.callsTo('PATCH /orders/o1')[0].body).toEqual({ note: '4 Palm Close' });
  });

  test('a second order can be placed on purpose', async () => {
    await press('Place a second order');
    expect(app.callsTo('POST /orders').map(({ body }) => body.note)).toEqual(['', '4 Palm Close']);
  });
});
