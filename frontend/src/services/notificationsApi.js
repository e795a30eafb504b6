import { api, invalidateOnSuccess, pagedQuery } from './api';

export const {
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: pagedQuery(build, {
      query: () => ({ url: '/notifications' }),
      providesTags: ['Notification'],
    }),
    unreadNotifications: build.query({
      query: () => ({ url: '/notifications/unread' }),
      providesTags: ['Notification'],
    }),
    markNotificationsRead: build.mutation({
      query: (body) => ({ method: 'post', url: '/notifications/read', body, isRepeatable: true }),
      invalidatesTags: invalidateOnSuccess('Notification'),
    }),
  }),
});
