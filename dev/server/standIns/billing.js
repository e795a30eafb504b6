const verify = async ({ receipt }) => ({ status: 'paid', transactionId: receipt, quantity: 1 });

/** A store named "dev", for which any receipt is a paid transaction's id. */
export const billingStandIn = new Map([['dev', { verify }]]);
