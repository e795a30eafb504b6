import { api, invalidateOnResponse, invalidateOnSuccess, pagedQuery } from './api';

export const {
  useLedgerInfiniteQuery,
  usePacksOnSaleQuery,
  useTopUpMutation,
  useBoostPreviewQuery,
  useProductStatsQuery,
  useBuyBoostMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    ledger: pagedQuery(build, { query: () => ({ url: '/credits' }), providesTags: ['Credits'] }),
    // A pack is on sale only if the store has a price for it and the server can check its receipt.
    packsOnSale: build.query({
      // So that a failure mends itself when the connection returns.
      providesTags: (_packs, error) => (error ? ['Credits'] : []),
      async queryFn(_argument, { extra: { billing } }, _options, call) {
        if (!billing) return { data: [] };
        const { data: packs, error } = await call({ url: '/credits/packs' });
        if (error) return { error };
        if (!packs.stores.includes(billing.store)) return { data: [] };

        const prices = await billing.prices(packs.items.map(({ id }) => id)).catch(() => ({}));
        const priced = packs.items.map((pack) => ({ ...pack, price: prices[pack.id] }));
        return { data: priced.filter(({ price }) => price) };
      },
    }),
    topUp: build.mutation({
      query: (body) => ({ method: 'post', url: '/credits/topup', body, isRepeatable: true }),
      invalidatesTags: invalidateOnSuccess('Credits'),
    }),
    boostPreview: build.query({
      query: (productId) => ({ url: `/products/${productId}/boost-preview` }),
      providesTags: ['Product', 'Branch'],
      // Nobody should pay on the strength of ranks from an earlier visit.
      keepUnusedDataFor: 0,
    }),
    productStats: build.query({
      query: (productId) => ({ url: `/products/${productId}/stats` }),
      providesTags: ['Product'],
    }),
    buyBoost: build.mutation({
      query: (boost) => ({
        method: 'post',
        url: '/credits/spend',
        subject: `/credits/spend/${boost.productId}`,
        body: { kind: 'boost', ...boost },
      }),
      // A refusal means that the balance or the product is not what the screen showed.
      invalidatesTags: invalidateOnResponse('Credits', 'Product', 'Business', 'Search'),
    }),
  }),
});
