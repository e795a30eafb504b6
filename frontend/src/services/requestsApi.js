import { api, invalidateOnSuccess, pagedQuery } from './api';

export const {
  useMyRequestsInfiniteQuery,
  useMyRequestQuery,
  useGetOfferQuery,
  usePostRequestMutation,
  useEndRequestMutation,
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
    getOffer: build.query({ query: (id) => ({ url: `/offers/${id}` }), providesTags: ['Request'] }),
    postRequest: build.mutation({
      query: (body) => ({ method: 'post', url: '/requests', body }),
      // A first request pays a referral.
      invalidatesTags: invalidateOnSuccess('Request', 'Me'),
    }),
    endRequest: build.mutation({
      query: ({ id, how }) => ({ method: 'post', url: `/requests/${id}/${how}` }),
      invalidatesTags: invalidateOnSuccess('Request'),
    }),
    raiseRequest: build.mutation({
      query: (requestId) => ({
        method: 'post',
        url: '/credits/spend',
        body: { kind: 'raise', requestId },
      }),
      invalidatesTags: invalidateOnSuccess('Request', 'Me', 'Credits'),
    }),
    describePhoto: build.mutation({
      query: (photoUrl) => ({ method: 'post', url: '/photo-description', body: { photoUrl } }),
    }),
  }),
});
