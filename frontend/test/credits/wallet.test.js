import { screen } from '@testing-library/react-native';
import { billingStandIn } from '../../../dev/app/standIns/billing';
import { press, settle } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';

const TOP_UP = 'POST /credits/topup';
const LINE = { id: 'line', kind: 'topup', amount: 50, createdAt: '2027-01-07T10:30:00Z' };
const WALLET = {
  'GET /credits': page([], { balance: 40, referral: 'settled' }),
  'GET /credits/packs': page([{ id: 'credits_50', credits: 50 }], { stores: ['dev'] }),
};

const newPurchase = () => ({
  packId: 'credits_50',
  receipt: 'r1',
  finish: jest.fn(async () => {}),
});
const openWallet = (billing, replies) =>
  renderApp('/wallet', {
    billing: billing && { ...billingStandIn, ...billing },
    replies: { ...WALLET, ...replies },
  });

describe('Wallet', () => {
  test('a purchase is finished only once credited, and Retry does not buy again', async () => {
    const purchase = newPurchase();
    const buy = jest.fn(async () => ({ status: 'paid', purchase }));
    const { script, callsTo } = await openWallet({ buy });

    await press(/^Buy 50 credits/);
    expect(screen.getByText(/You have paid, but/)).toBeOnTheScreen();
    expect(purchase.finish).not.toHaveBeenCalled();

    script[TOP_UP] = LINE;
    await press('Retry');
    expect(screen.getByText('50 credits added')).toBeOnTheScreen();
    expect(purchase.finish).toHaveBeenCalledTimes(1);
    expect(buy.mock.calls).toEqual([['credits_50', 'me']]);
    expect(callsTo(TOP_UP)[1].body).toEqual({ packId: 'credits_50', store: 'dev', receipt: 'r1' });
  });

  test('a pending payment is credited when the store later reports it', async () => {
    const watch = jest.fn();
    const buy = async () => ({ status: 'pending' });
    const { callsTo } = await openWallet({ buy, watch }, { [TOP_UP]: LINE });

    await press(/^Buy 50 credits/);
    expect(screen.getByText(/waiting for your payment/)).toBeOnTheScreen();
    expect(callsTo(TOP_UP)).toEqual([]);

    const purchase = newPurchase();
    await settle(() => watch.mock.lastCall[0](purchase));
    expect(purchase.finish).toHaveBeenCalled();
  });

  test.each([
    ['is finished once credited', LINE, true],
    ['is finished if credited before', refuse(409, { code: 'already_credited' }), true],
    ['is finished if refunded', refuse(409, { code: 'purchase_refunded' }), true],
    ['is kept if its receipt is refused', refuse(400, { code: 'bad_receipt' }), false],
    [
      'is kept for the account that made it',
      refuse(403, { code: 'bought_by_other_account' }),
      false,
    ],
  ])('at start-up, an unfinished purchase %s', async (_outcome, reply, isFinished) => {
    const purchase = newPurchase();
    const { callsTo } = await openWallet(
      { unfinished: async () => [purchase] },
      { [TOP_UP]: reply },
    );
    await screen.findByText('History');
    await settle();

    expect(callsTo(TOP_UP)[0].body.receipt).toBe('r1');
    expect(purchase.finish.mock.calls.length > 0).toBe(isFinished);
  });

  test('a purchase that the server refuses is finished only when the buyer discards it', async () => {
    const purchase = newPurchase();
    const refusal = refuse(400, { code: 'bad_receipt', message: 'Not confirmed' });
    await openWallet({ buy: async () => ({ status: 'paid', purchase }) }, { [TOP_UP]: refusal });

    await press(/^Buy 50 credits/);
    await press('Discard');
    expect(purchase.finish).not.toHaveBeenCalled();
    await press('Discard purchase');
    expect(purchase.finish).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Not confirmed')).toBeNull();
  });

  test.each([
    [{ kind: 'boost', title: 'Jollof tray', businessName: 'Ember' }, ['Jollof tray', 'Ember']],
    [{ kind: 'boost', title: null }, ['A product that has since been deleted']],
    [{ kind: 'raise', title: 'Lunch for twelve' }, ['Lunch for twelve']],
    [{ kind: 'referral', userId: 'me', refId: 'friend' }, ['A friend joined with your code']],
    [{ kind: 'refund', reason: 'store_refund' }, ['Top-up refunded by the store']],
    [
      { reason: 'staff_grant', note: 'For the outage' },
      ['Credits from Askaround', 'For the outage'],
    ],
  ])('the line %j reads %j', async (fields, expectedTexts) => {
    await openWallet({}, { 'GET /credits': page([{ ...LINE, ...fields }], { balance: 40 }) });
    for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['the device has no store', undefined],
    ['the server cannot check this store', { store: 'apple' }],
    ['the store gives no prices', { prices: () => Promise.reject(new Error('No connection')) }],
  ])('top-ups are unavailable when %s', async (_cause, billing) => {
    await openWallet(billing);
    expect(await screen.findByText(/Top-ups are unavailable/)).toBeOnTheScreen();
  });
});
