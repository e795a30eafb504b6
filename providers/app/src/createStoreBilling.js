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

const UNFINISHED_PURCHASE_ERRORS = [ErrorCode.AlreadyOwned, ErrorCode.DuplicatePurchase];

const isPaid = (purchase) => purchase.purchaseState === 'purchased';

const toPurchase = (purchase) => ({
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

  function handlePurchaseUpdate(purchase) {
    if (purchase.productId === checkout?.packId) checkout.resolve(purchase);
    else if (isPaid(purchase)) watchers.forEach((onPaid) => onPaid(toPurchase(purchase)));
  }

  async function connect() {
    listeners ??= [
      purchaseUpdatedListener(handlePurchaseUpdate),
      purchaseErrorListener((error) => checkout?.reject(error)),
    ];
    if (!(await initConnection())) throw new Error('The store refused the connection.');
  }

  async function unfinished() {
    await connect();
    const list = store === 'apple' ? getPendingTransactionsIOS : getAvailablePurchases;
    return (await list()).filter(isPaid).map(toPurchase);
  }

  const openSheet = (packId, accountId) =>
    new Promise((resolve, reject) => {
      checkout = { packId, resolve, reject };
      const request = {
        apple: { sku: packId, appAccountToken: accountId },
        google: { skus: [packId], obfuscatedAccountId: accountId },
      };
      // The outcome normally reaches the listeners. They drop a transaction id that they have
      // already emitted, so an unfinished purchase that StoreKit returns again arrives only here.
      requestPurchase({ type: 'in-app', request }).then((result) => {
        const purchase = [result].flat().find((each) => each?.productId === packId);
        if (purchase) resolve(purchase);
      }, reject);
    }).finally(() => (checkout = undefined));

  async function buy(packId, accountId) {
    await connect();
    try {
      const bought = await openSheet(packId, accountId);
      return isPaid(bought)
        ? { status: 'paid', purchase: toPurchase(bought) }
        : { status: 'pending' };
    } catch (error) {
      if (STATUS_OF_ERROR[error.code]) return { status: STATUS_OF_ERROR[error.code] };
      if (!UNFINISHED_PURCHASE_ERRORS.includes(error.code)) throw error;
      // A pack is sold again only once its last purchase is finished, so that one is returned.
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
