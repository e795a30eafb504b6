import { LIMITS } from '@askaround/common/limits';
import { api, invalidateOnResponse, pagedQuery } from './api';

const membersOf = (businessId) => `/businesses/${businessId}/members`;

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  usePlaceOrderMutation,
  useAcceptOfferMutation,
  useCancelOrderMutation,
  useSetCouriersMutation,
  useMakeHandoffCodeMutation,
  useScanHandoffCodeMutation,
  useMembersInfiniteQuery,
  useMembershipsInfiniteQuery,
  useInviteCourierMutation,
  useAcceptInvitationMutation,
  useRemoveMemberMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    orders: pagedQuery(build, {
      query: (params) => ({ url: '/orders', params }),
      providesTags: ['Order'],
    }),
    order: build.query({
      query: ({ orderId, offerId }) => ({
        url: offerId ? `/offers/${offerId}/order` : `/orders/${orderId}`,
      }),
      providesTags: ['Order'],
    }),
    placeOrder: build.mutation({
      query: (body) => ({ method: 'post', url: '/orders', body }),
      invalidatesTags: invalidateOnResponse('Order', 'Product'),
    }),
    acceptOffer: build.mutation({
      query: ({ offerId, ...body }) => ({ method: 'post', url: `/offers/${offerId}/accept`, body }),
      invalidatesTags: invalidateOnResponse('Order', 'Request'),
    }),
    cancelOrder: build.mutation({
      query: (orderId) => ({ method: 'post', url: `/orders/${orderId}/cancel` }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    setCouriers: build.mutation({
      query: ({ orderId, ...body }) => ({
        method: 'put',
        url: `/orders/${orderId}/couriers`,
        body,
      }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    makeHandoffCode: build.mutation({
      query: (orderId) => ({ method: 'post', url: `/orders/${orderId}/code` }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    scanHandoffCode: build.mutation({
      query: (body) => ({ method: 'post', url: '/handoffs/scan', body }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    members: pagedQuery(build, {
      query: ({ businessId, ...params }) => ({ url: membersOf(businessId), params }),
      providesTags: ['Member'],
    }),
    memberships: pagedQuery(build, {
      query: () => ({ url: '/me/memberships', params: { limit: LIMITS.pageRows } }),
      providesTags: ['Member'],
    }),
    inviteCourier: build.mutation({
      query: ({ businessId, ...body }) => ({ method: 'post', url: membersOf(businessId), body }),
      invalidatesTags: invalidateOnResponse('Member'),
    }),
    acceptInvitation: build.mutation({
      query: ({ businessId }) => ({ method: 'post', url: `${membersOf(businessId)}/accept` }),
      invalidatesTags: invalidateOnResponse('Member'),
    }),
    removeMember: build.mutation({
      query: ({ businessId, id }) => ({ method: 'delete', url: `${membersOf(businessId)}/${id}` }),
      invalidatesTags: invalidateOnResponse('Member', 'Order'),
    }),
  }),
});
