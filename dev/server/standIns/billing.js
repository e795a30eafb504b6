const verify = async ({ receipt }) => ({ status: 'paid', transactionId: receipt, quantity: 1 });

const readNotification = async ({ refundedReceipt }) =>
  typeof refundedReceipt === 'string'
    ? [{ transactionId: refundedReceipt, isRefunded: true, changedAt: new Date() }]
    : null;

/**
 * A store named "dev", for which any receipt is a paid transaction's id, and any notification of
 * `{refundedReceipt}` refunds one.
 */
export const billingStandIn = new Map([['dev', { verify, readNotification }]]);
