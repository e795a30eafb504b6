import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';

// The stores report these outcomes as errors.
const STATUS_OF_ERROR = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

const isPaid = (purchase) => purchase.purchaseState === 'purchased';

const present = (purchase) => ({
  packId: purchase.productId,
  receipt: purchase.purchaseToken,
  finish: () => finishTransaction({ purchase, isConsumable: true }),
});

/** The app's billing interface on expo-iap. `store` is "apple" or "google". */
export function createStoreBilling(store) {
  const watchers = new Set();
  let listeners;
  // The purchase whose payment sheet is open: `{packId, resolve, reject}`.
  let checkout;

  function report(purchase) {
    if (purchase.productId === checkout?.packId) checkout.resolve(purchase);
    else if (isPaid(purchase)) watchers.forEach((onPaid) => onPaid(present(purchase)));
  }

  async function connect() {
    listeners ??= [
      purchaseUpdatedListener(report),
      purchaseErrorListener((error) => checkout?.reject(error)),
    ];
    if (!(await initConnection())) throw new Error('The store refused the connection.');
  }

  async function unfinished() {
    await connect();
    const list = store === 'apple' ? getPendingTransactionsIOS : getAvailablePurchases;
    return (await list()).filter(isPaid).map(present);
  }

  // The outcome comes through the listeners, not from requestPurchase.
  const openSheet = (packId, accountId) =>
    new Promise((resolve, reject) => {
      checkout = { packId, resolve, reject };
      const request = {
        apple: { sku: packId, appAccountToken: accountId },
        google: { skus: [packId], obfuscatedAccountId: accountId },
      };
      requestPurchase({ type: 'in-app', request }).catch(reject);
    }).finally(() => (checkout = undefined));

  async function buy(packId, accountId) {
    await connect();
    try {
      const bought = await openSheet(packId, accountId);
      return isPaid(bought) ? { status: 'paid', purchase: present(bought) } : { status: 'pending' };
    } catch (error) {
      if (STATUS_OF_ERROR[error.code]) return { status: STATUS_OF_ERROR[error.code] };
      if (error.code !== ErrorCode.AlreadyOwned) throw error;
      // Google sells a pack again only once its last purchase is finished, so that one stands in.
      const purchase = (await unfinished()).find((owned) => owned.packId === packId);
      return purchase ? { status: 'paid', purchase } : { status: 'pending' };
    }
  }

  async function prices(packIds) {
    await connect();
    const products = await fetchProducts({ skus: packIds, type: 'in-app' });
    return Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
  }

  function watch(onPaid) {
    watchers.add(onPaid);
    return () => void watchers.delete(onPaid);
  }

  return { store, prices, buy, unfinished, watch };
}
