import { api, invalidateOnResponse, invalidateOnSuccess, pagedQuery } from './api';

export const {
  useMyRequestsInfiniteQuery,
  useMyRequestQuery,
  useRequestReachQuery,
  useGetOfferQuery,
  usePostRequestMutation,
  useEndRequestMutation,
  useReopenRequestMutation,
  useRaiseRequestMutation,
  useDescribePhotoMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    myRequests: pagedQuery(build, {
      query: () => ({ url: '/requests' }),
      providesTags: ['Request'],
    }),
    myRequest: build.query({
      query: (id) => ({ url: `/requests/${id}` }),
      providesTags: ['Request'],
    }),
    requestReach: build.query({ query: (params) => ({ url: '/requests/reach', params }) }),
    getOffer: build.query({ query: (id) => ({ url: `/offers/${id}` }), providesTags: ['Request'] }),
    postRequest: build.mutation({
      query: (body) => ({ method: 'post', url: '/requests', body }),
      // A first request pays a referral.
      invalidatesTags: invalidateOnSuccess('Request', 'Me'),
    }),
    endRequest: build.mutation({
      query: ({ id, action }) => ({ method: 'post', url: `/requests/${id}/${action}` }),
      invalidatesTags: invalidateOnSuccess('Request'),
    }),
    reopenRequest: build.mutation({
      query: (id) => ({ method: 'post', url: `/requests/${id}/reopen` }),
      invalidatesTags: invalidateOnResponse('Request'),
    }),
    raiseRequest: build.mutation({
      query: (requestId) => ({
        method: 'post',
        url: '/credits/spend',
        body: { kind: 'raise', requestId },
        subject: `/requests/${requestId}/raise`,
      }),
      invalidatesTags: invalidateOnResponse('Request', 'Me', 'Credits'),
    }),
    describePhoto: build.mutation({
      query: (photoUrl) => ({
        method: 'post',
        url: '/photo-description',
        body: { photoUrl },
        isRepeatable: true,
      }),
    }),
  }),
});
