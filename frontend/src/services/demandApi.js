import { api, invalidateOnResponse, invalidateOnSuccess, pagedQuery } from './api';

const buildDemandMutation = (build, buildCall) =>
  build.mutation({
    query: (arg) => ({ method: 'post', ...buildCall(arg) }),
    invalidatesTags: invalidateOnResponse('Demand'),
  });

export const {
  useDemandFeedInfiniteQuery,
  useDemandRequestQuery,
  useUnreadDemandQuery,
  useMarkDemandReadMutation,
  useSentOffersInfiniteQuery,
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
      providesTags: ['Notification'],
    }),
    markDemandRead: build.mutation({
      query: (businessId) => ({
        method: 'post',
        url: '/requests/feed/read',
        body: { businessId },
        isRepeatable: true,
      }),
      invalidatesTags: invalidateOnSuccess('Notification'),
    }),
    sentOffers: pagedQuery(build, {
      query: (params) => ({ url: '/offers', params }),
      providesTags: ['Demand'],
    }),
    offerableProducts: pagedQuery(build, {
      query: (params) => ({ url: '/offers/products', params }),
      providesTags: ['Product'],
    }),
    makeOffer: buildDemandMutation(build, (body) => ({
      url: '/offers',
      body,
      subject: `/offers/${body.requestId}/${body.businessId}`,
    })),
    withdrawOffer: buildDemandMutation(build, (id) => ({ url: `/offers/${id}/withdraw` })),
  }),
});
