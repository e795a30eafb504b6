import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { storeBilling } from '../storeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(async () => true),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
}));

const PAID = { productId: 'credits_50', purchaseToken: 'token', purchaseState: 'purchased' };
const PENDING = { ...PAID, purchaseState: 'pending' };
const PRESENTED = { packId: 'credits_50', receipt: 'token', finish: expect.any(Function) };

const listUnfinished = Platform.select({
  ios: iap.getPendingTransactionsIOS,
  android: iap.getAvailablePurchases,
});
const report = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const fail = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });

function buy(storeAnswers) {
  iap.requestPurchase.mockImplementationOnce(async () => storeAnswers());
  return storeBilling.buy('credits_50', 'account');
}

test('prices are the store’s own, and a pack that it lacks has none', async () => {
  iap.fetchProducts.mockResolvedValueOnce([{ id: 'credits_50', displayPrice: '₦900.00' }]);
  const skus = ['credits_50', 'credits_150'];
  expect(await storeBilling.prices(skus)).toEqual({ credits_50: '₦900.00' });
  expect(iap.fetchProducts).toHaveBeenCalledWith({ skus, type: 'in-app' });
});

test('a purchase names its account, and is consumed only when asked', async () => {
  const outcome = await buy(() => report(PAID));
  expect(outcome).toEqual({ status: 'paid', purchase: PRESENTED });
  expect(iap.requestPurchase).toHaveBeenLastCalledWith({
    type: 'in-app',
    request: {
      apple: { sku: 'credits_50', appAccountToken: 'account' },
      google: { skus: ['credits_50'], obfuscatedAccountId: 'account' },
    },
  });

  expect(iap.finishTransaction).not.toHaveBeenCalled();
  await outcome.purchase.finish();
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PAID, isConsumable: true });
});

test('cancelled and deferred purchases are outcomes, and other errors are failures', async () => {
  expect(await buy(() => fail('user-cancelled'))).toEqual({ status: 'cancelled' });
  expect(await buy(() => Promise.reject({ code: 'user-cancelled' }))).toEqual({
    status: 'cancelled',
  });
  expect(await buy(() => fail('deferred-payment'))).toEqual({ status: 'pending' });
  expect(await buy(() => report(PENDING))).toEqual({ status: 'pending' });
  await expect(buy(() => fail('network-error'))).rejects.toEqual({ code: 'network-error' });
});

test('an unfinished purchase that reaches no listener is taken from the request’s result', async () => {
  expect(await buy(() => PAID)).toEqual({ status: 'paid', purchase: PRESENTED });
});

test('an empty result leaves the outcome to the listeners', async () => {
  const outcome = buy(() => []);
  await jest.advanceTimersByTimeAsync(1000);
  report(PAID);
  expect(await outcome).toEqual({ status: 'paid', purchase: PRESENTED });
});

test.each(['already-owned', 'duplicate-purchase'])(
  '%s gives the pack’s unfinished purchase',
  async (code) => {
    listUnfinished.mockResolvedValueOnce([PAID]);
    expect(await buy(() => fail(code))).toEqual({ status: 'paid', purchase: PRESENTED });
  },
);

test('only paid purchases count as unfinished', async () => {
  listUnfinished.mockResolvedValueOnce([PENDING, PAID]);
  expect(await storeBilling.unfinished()).toEqual([PRESENTED]);
});

test('a watcher hears of what is paid outside a checkout, until it stops', async () => {
  const onPaid = jest.fn();
  const stop = storeBilling.watch(onPaid);
  await buy(() => report(PAID));
  report(PENDING);
  report(PAID);
  stop();
  report(PAID);
  expect(onPaid.mock.calls).toEqual([[PRESENTED]]);
});
