import { api, pagedQuery } from './api';

export const {
  useApplyForVerificationMutation,
  useReviewQueueInfiniteQuery,
  useApplicationQuery,
  useDecideApplicationMutation,
  useLazyDocumentLinkQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    applyForVerification: build.mutation({
      query: ({ businessId, ...body }) => ({
        method: 'post',
        url: `/businesses/${businessId}/verification`,
        body,
        // A second application replaces the first.
        isRepeatable: true,
      }),
      invalidatesTags: ['Business'],
    }),
    reviewQueue: pagedQuery(build, {
      query: () => ({ url: '/verifications' }),
      providesTags: ['Verification'],
    }),
    application: build.query({
      query: (id) => ({ url: `/verifications/${id}` }),
      providesTags: ['Verification'],
    }),
    decideApplication: build.mutation({
      query: ({ id, ...body }) => ({ method: 'post', url: `/verifications/${id}/decision`, body }),
      invalidatesTags: ['Verification', 'Search'],
    }),
    documentLink: build.query({ query: (url) => ({ url: `${url}/link` }) }),
  }),
});
