import { ITEMS_PER_SELLER } from '@askaround/common/searchConstants';
import { api, pagedQuery } from './api';

/** How long a prefetched search is kept for its screen, which then doesn't request it again. */
export const PREFETCH_TTL_SECONDS = 5;

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    search: pagedQuery(build, {
      query: (params) => ({
        url: '/search',
        params: { ...params, perSeller: params.businessId ? undefined : ITEMS_PER_SELLER },
      }),
      infiniteQueryOptions: {
        initialPageParam: '',
        // Paging continues from the last match into each level of related rows.
        getNextPageParam: (page) => page.nextCursor ?? page.relatedCursor,
      },
      providesTags: ['Search'],
      // Cached results would render first and then be reordered by the refetch.
      keepUnusedDataFor: 0,
    }),
    productNear: build.query({
      query: ({ productId, ...params }) => ({ url: `/products/${productId}`, params }),
      providesTags: ['Product', 'Branch'],
    }),
    businessNear: build.query({
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}`, params }),
      providesTags: ['Business', 'Branch'],
    }),
    branchesNear: pagedQuery(build, {
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/branches`, params }),
      providesTags: ['Branch'],
    }),
  }),
});

export const {
  useSearchInfiniteQuery,
  useProductNearQuery,
  useBusinessNearQuery,
  useBranchesNearInfiniteQuery,
} = searchApi;

/** Starts a search from the current origin, if there is one, for a `useSearch` about to mount. */
export const prefetchSearch = (params) => (dispatch, getState) => {
  const { origin } = getState().position;
  if (!origin) return;
  const subscription = dispatch(searchApi.endpoints.search.initiate({ ...params, ...origin }));
  setTimeout(subscription.unsubscribe, PREFETCH_TTL_SECONDS * 1000);
};
