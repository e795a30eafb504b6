import { api, pagedQuery } from './api';

export const {
  useCreateReportMutation,
  useReportsInfiniteQuery,
  useReportQuery,
  useDecideReportMutation,
  useModerationNoticesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation({
      query: (body) => ({ method: 'post', url: '/reports', body, isRepeatable: true }),
    }),
    reports: pagedQuery(build, {
      query: (status) => ({ url: '/reports', params: { status } }),
      providesTags: ['Report'],
    }),
    report: build.query({ query: (id) => ({ url: `/reports/${id}` }), providesTags: ['Report'] }),
    decideReport: build.mutation({
      query: ({ id, ...body }) => ({ method: 'post', url: `/reports/${id}/decision`, body }),
      invalidatesTags: ['Report', 'Search'],
    }),
    moderationNotices: pagedQuery(build, {
      query: () => ({ url: '/me/moderation' }),
      providesTags: ['Report'],
    }),
  }),
});
