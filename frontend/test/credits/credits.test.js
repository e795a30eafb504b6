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

  test.each([
    ['the device has no store', undefined],
    ['the server cannot check this store', { store: 'apple' }],
    ['the store gives no prices', { prices: () => Promise.reject(new Error('No connection')) }],
  ])('top-ups are unavailable when %s', async (_cause, billing) => {
    await openWallet(billing);
    expect(await screen.findByText(/Top-ups are unavailable/)).toBeOnTheScreen();
  });
});

describe('Boost', () => {
  const SPEND = 'POST /credits/spend';
  const TRAY = {
    id: 'tray',
    title: 'Party jollof tray',
    category: 'food',
    photos: [],
    price: 1_850_000,
    currency: 'NGN',
    branchCount: 2,
    available: true,
    boostedUntil: null,
  };
  const SABO = { id: 'a', name: 'Sabo', rank: null, boostedRank: 22, gains: true, otherBoosts: 30 };
  const AIRPORT = {
    id: 'b',
    name: 'Airport',
    rank: 1,
    boostedRank: 1,
    gains: false,
    otherBoosts: 0,
  };

  function openBoost(product, branches = [SABO, AIRPORT]) {
    jest.setSystemTime(new Date(2027, 0, 7, 10, 30));
    const preview = { product: { ...TRAY, ...product }, branches };
    return renderApp('/products/tray/boost', {
      replies: { ...WALLET, 'GET /products/tray/boost-preview': preview },
    });
  }

  test('before paying, the owner sees the ranks, the rule, the end and the balance after', async () => {
    await openBoost();
    expect(await screen.findByLabelText('100+ without a boost, 22nd with one')).toBeOnTheScreen();
    for (const text of [/^30 other boosts/, /^Already first/, /never passes/, 'Sunday, 10:30']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText(/would gain nothing/)).toBeNull();
    // One is the price of a day.
    expect(screen.getAllByText('10 credits')).toHaveLength(2);
  });

  test('it says when a boost would gain nothing', async () => {
    await openBoost({ branchCount: 1 }, [AIRPORT]);
    expect(await screen.findByText(/would gain nothing near this branch/)).toBeOnTheScreen();
  });

  test('a second boost is counted from the end of the first', async () => {
    await openBoost({ boosted: true, boostedUntil: new Date(2027, 0, 12, 9).toISOString() });
    expect(await screen.findByText('Fri 15 Jan, 09:00')).toBeOnTheScreen();
  });

  test('too few credits lead to the wallet', async () => {
    await openBoost();
    await press(/^7 days/, 'radio');
    expect(screen.getByText('You have 40 of 70')).toBeOnTheScreen();
    await press('Top up');
    expect(await screen.findByText('History')).toBeOnTheScreen();
  });

  test('Retry after a lost reply is the same write', async () => {
    const { script, callsTo } = await openBoost();
    await press('Boost for 30 credits');
    script[SPEND] = { boostedUntil: new Date(2027, 0, 10, 10, 31).toISOString() };
    await press('Retry');

    const [first, second] = callsTo(SPEND);
    expect(first.body).toEqual({ kind: 'boost', productId: 'tray', days: 3 });
    expect(second).toEqual(first);
    expect(screen.getByText('Boosted until Sunday, 10:31')).toBeOnTheScreen();
  });

  test('a hidden product says why, and offers no payment', async () => {
    await openBoost({ available: false, hiddenBecause: 'out_of_stock' }, []);
    expect(await screen.findByText(/out of stock/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Boost for/ })).toBeNull();
  });
});
