import { api, invalidateOnSuccess, pagedQuery } from './api';

const change = (build, call) =>
  build.mutation({
    query: (given) => ({ method: 'post', ...call(given) }),
    invalidatesTags: invalidateOnSuccess('Demand'),
  });

export const {
  useDemandFeedInfiniteQuery,
  useDemandRequestQuery,
  useUnreadDemandQuery,
  useMarkDemandReadMutation,
  useOfferableProductsInfiniteQuery,
  useMakeOfferMutation,
  useWithdrawOfferMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    demandFeed: pagedQuery(build, {
      query: (businessId) => ({ url: '/requests/feed', params: { businessId } }),
      providesTags: ['Demand'],
    }),
    demandRequest: build.query({
      query: ({ requestId, ...params }) => ({ url: `/requests/${requestId}`, params }),
      providesTags: ['Demand', 'Business'],
    }),
    unreadDemand: build.query({
      query: (businessId) => ({ url: '/requests/feed/unread', params: { businessId } }),
      providesTags: ['Demand'],
    }),
    markDemandRead: change(build, (businessId) => ({
      url: '/requests/feed/read',
      body: { businessId },
    })),
    offerableProducts: pagedQuery(build, {
      query: (params) => ({ url: '/offers/products', params }),
      providesTags: ['Product'],
    }),
    makeOffer: change(build, (body) => ({ url: '/offers', body })),
    withdrawOffer: change(build, (id) => ({ url: `/offers/${id}/withdraw` })),
  }),
});
