import { api, invalidateOnSuccess, pagedQuery } from './api';

// Each of these shows a count of the others, or a name from them.
const CATALOGUE = ['Business', 'Branch', 'Product', 'Search', 'Demand'];

const change = (build, query) =>
  build.mutation({ query, invalidatesTags: invalidateOnSuccess(...CATALOGUE) });

/** Edits the thing that has an `id`, and otherwise adds one to the business. */
const saveInBusiness =
  (kind) =>
  ({ id, businessId, ...body }) =>
    id
      ? { method: 'patch', url: `/${kind}/${id}`, body }
      : { method: 'post', url: `/businesses/${businessId}/${kind}`, body };

// A form starts from what it first sees, and a warning must be current, so neither is kept.
const FRESH = { keepUnusedDataFor: 0 };

export const {
  useMyBusinessesQuery,
  useSaveBusinessMutation,
  useBranchToEditQuery,
  useLazyBranchIdsQuery,
  useBranchRemovalInfiniteQuery,
  useSaveBranchMutation,
  useRemoveBranchMutation,
  useOwnProductsInfiniteQuery,
  useProductToEditQuery,
  useSaveOwnProductMutation,
  useDeleteProductMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    myBusinesses: build.query({
      query: () => ({ url: '/businesses' }),
      providesTags: ['Business'],
    }),
    saveBusiness: change(build, ({ id, ...body }) =>
      id
        ? { method: 'patch', url: `/businesses/${id}`, body }
        : { method: 'post', url: '/businesses', body },
    ),

    branchToEdit: build.query({ query: (id) => ({ url: `/branches/${id}` }), ...FRESH }),
    branchIds: build.query({
      query: ({ businessId, q }) => ({
        url: `/businesses/${businessId}/branch-ids`,
        params: { q },
      }),
    }),
    branchRemoval: pagedQuery(build, {
      query: (id) => ({ url: `/branches/${id}/removal` }),
      ...FRESH,
    }),
    saveBranch: change(build, saveInBusiness('branches')),
    removeBranch: change(build, (id) => ({ method: 'delete', url: `/branches/${id}` })),

    ownProducts: pagedQuery(build, {
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/products`, params }),
      providesTags: ['Product'],
    }),
    productToEdit: build.query({ query: (id) => ({ url: `/products/${id}` }), ...FRESH }),
    saveOwnProduct: change(build, saveInBusiness('products')),
    deleteProduct: change(build, (id) => ({ method: 'delete', url: `/products/${id}` })),
  }),
});
