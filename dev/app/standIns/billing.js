/** Gives every pack away, with a receipt that the dev API accepts. */
export const billingStandIn = {
  store: 'dev',
  prices: async (packIds) => Object.fromEntries(packIds.map((id) => [id, 'Free (dev)'])),
  buy: async (packId, accountId) => ({
    status: 'paid',
    purchase: { packId, receipt: `${accountId}:${Date.now()}:${Math.random()}`, async finish() {} },
  }),
  unfinished: async () => [],
  watch: () => () => {},
};
