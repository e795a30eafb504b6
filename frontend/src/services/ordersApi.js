import { LIMITS } from '@askaround/common/limits';
import { api, invalidateOnResponse, pagedQuery } from './api';

const getMembersUrl = (businessId) => `/businesses/${businessId}/members`;

export const {
  useOrdersInfiniteQuery,
  useOrderQuery,
  usePlaceOrderMutation,
  useAcceptOfferMutation,
  useCancelOrderMutation,
  useTakeBackOrderMutation,
  useUpdateOrderNoteMutation,
  useSetCouriersMutation,
  useCreateHandoffCodeMutation,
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
      query: (body) => ({
        method: 'post',
        url: '/orders',
        body,
        subject: `/orders ${body.productId}`,
      }),
      invalidatesTags: invalidateOnResponse('Order', 'Product'),
    }),
    acceptOffer: build.mutation({
      query: ({ offerId, ...body }) => ({ method: 'post', url: `/offers/${offerId}/accept`, body }),
      invalidatesTags: invalidateOnResponse('Order', 'Request'),
    }),
    cancelOrder: build.mutation({
      query: ({ orderId, ...body }) => ({ method: 'post', url: `/orders/${orderId}/cancel`, body }),
      invalidatesTags: invalidateOnResponse('Order', 'Product', 'Request'),
    }),
    takeBackOrder: build.mutation({
      query: ({ id, legs }) => ({
        method: 'post',
        url: `/orders/${id}/take-back`,
        // An order can be taken back once for each of its routes.
        subject: `/orders/${id}/take-back ${legs[0].id}`,
      }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    updateOrderNote: build.mutation({
      query: ({ orderId, ...body }) => ({ method: 'patch', url: `/orders/${orderId}`, body }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    setCouriers: build.mutation({
      query: ({ orderId, ...body }) => ({
        method: 'put',
        url: `/orders/${orderId}/couriers`,
        body,
      }),
      invalidatesTags: invalidateOnResponse('Order', 'Member'),
    }),
    createHandoffCode: build.mutation({
      query: (orderId) => ({ method: 'post', url: `/orders/${orderId}/code`, isRepeatable: true }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    scanHandoffCode: build.mutation({
      query: (body) => ({
        method: 'post',
        url: '/handoffs/scan',
        body,
        subject: `/handoffs/scan ${body.token}`,
      }),
      invalidatesTags: invalidateOnResponse('Order'),
    }),
    members: pagedQuery(build, {
      query: ({ businessId, ...params }) => ({ url: getMembersUrl(businessId), params }),
      providesTags: ['Member'],
    }),
    memberships: pagedQuery(build, {
      query: () => ({ url: '/me/memberships', params: { limit: LIMITS.pageRows } }),
      providesTags: ['Member'],
    }),
    inviteCourier: build.mutation({
      query: ({ businessId, ...body }) => ({
        method: 'post',
        url: getMembersUrl(businessId),
        body,
        subject: `${getMembersUrl(businessId)} ${body.email}`,
      }),
      invalidatesTags: invalidateOnResponse('Member'),
    }),
    acceptInvitation: build.mutation({
      query: ({ businessId, id }) => ({
        method: 'post',
        url: `${getMembersUrl(businessId)}/accept`,
        subject: `${getMembersUrl(businessId)}/accept ${id}`,
      }),
      invalidatesTags: invalidateOnResponse('Member'),
    }),
    removeMember: build.mutation({
      query: ({ businessId, id }) => ({
        method: 'delete',
        url: `${getMembersUrl(businessId)}/${id}`,
      }),
      invalidatesTags: invalidateOnResponse('Member', 'Order'),
    }),
  }),
});
