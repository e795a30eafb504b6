import { api, pagedQuery } from './api';

export const { useFlowInfiniteQuery, useSavedInfiniteQuery, useIsSavedQuery, useSetSavedMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      flow: pagedQuery(build, {
        query: ({ origin }) => ({ url: '/flow', params: origin }),
        providesTags: ['Search'],
        keepUnusedDataFor: 0,
      }),
      saved: pagedQuery(build, {
        query: (origin) => ({ url: '/saved', params: origin }),
        providesTags: [{ type: 'Saved', id: 'list' }, 'Product'],
      }),
      isSaved: build.query({
        query: (productId) => ({ url: `/saved/${productId}` }),
        providesTags: (_reply, _error, id) => [{ type: 'Saved', id }],
      }),
      setSaved: build.mutation({
        query: ({ productId, saved }) => ({
          method: saved ? 'put' : 'delete',
          url: `/saved/${productId}`,
        }),
        // The heart fills at the tap, and goes back if the call fails.
        onQueryStarted({ productId, saved }, { dispatch, queryFulfilled }) {
          const show = (value) =>
            dispatch(
              api.util.upsertQueryEntries([{ endpointName: 'isSaved', arg: productId, value }]),
            );
          show({ saved });
          queryFulfilled.catch(() => show({ saved: !saved }));
        },
        invalidatesTags: (reply, _error, { productId }) =>
          reply ? ['list', productId].map((id) => ({ type: 'Saved', id })) : [],
      }),
    }),
  });
