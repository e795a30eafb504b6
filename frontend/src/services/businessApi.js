import { api, invalidateOnSuccess, pagedQuery } from './api';

// Each of these shows a count of the others, or a name from them.
const CATALOGUE_TAGS = ['Business', 'Branch', 'Product', 'Search', 'Demand'];

const buildMutation = (build, query) =>
  build.mutation({ query, invalidatesTags: invalidateOnSuccess(...CATALOGUE_TAGS) });

/** Edits the thing that has an `id`, and otherwise adds one to the business. */
const saveInBusiness =
  (kind) =>
  ({ id, businessId, ...body }) =>
    id
      ? { method: 'patch', url: `/${kind}/${id}`, body }
      : { method: 'post', url: `/businesses/${businessId}/${kind}`, body };

// A form starts from what it first sees, and a warning must be current, so neither is cached.
const UNCACHED = { keepUnusedDataFor: 0 };

export const {
  useMyBusinessesQuery,
  useSaveBusinessMutation,
  useDeleteBusinessMutation,
  useBranchToEditQuery,
  useLazyBranchIdsQuery,
  useBranchRemovalInfiniteQuery,
  useSaveBranchMutation,
  useRemoveBranchMutation,
  useOwnProductsInfiniteQuery,
  useLazyFirstOwnProductQuery,
  useProductToEditQuery,
  useSaveOwnProductMutation,
  useSetSoldOutMutation,
  useDeleteProductMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    myBusinesses: build.query({
      query: () => ({ url: '/businesses' }),
      providesTags: ['Business'],
    }),
    saveBusiness: buildMutation(build, ({ id, ...body }) =>
      id
        ? { method: 'patch', url: `/businesses/${id}`, body }
        : { method: 'post', url: '/businesses', body },
    ),
    deleteBusiness: buildMutation(build, (id) => ({ method: 'delete', url: `/businesses/${id}` })),

    branchToEdit: build.query({ query: (id) => ({ url: `/branches/${id}` }), ...UNCACHED }),
    branchIds: build.query({
      query: ({ businessId, q }) => ({
        url: `/businesses/${businessId}/branch-ids`,
        params: { q },
      }),
    }),
    branchRemoval: pagedQuery(build, {
      query: (id) => ({ url: `/branches/${id}/removal` }),
      ...UNCACHED,
    }),
    saveBranch: buildMutation(build, saveInBusiness('branches')),
    removeBranch: buildMutation(build, (id) => ({ method: 'delete', url: `/branches/${id}` })),

    ownProducts: pagedQuery(build, {
      query: ({ businessId, ...params }) => ({ url: `/businesses/${businessId}/products`, params }),
      providesTags: ['Product'],
    }),
    firstOwnProduct: build.query({
      query: ({ businessId, ...filter }) => ({
        url: `/businesses/${businessId}/products`,
        params: { ...filter, limit: 1 },
      }),
      transformResponse: ({ items }) => items[0] ?? null,
    }),
    productToEdit: build.query({
      query: (id) => ({ url: `/products/${id}` }),
      providesTags: ['Product'],
      ...UNCACHED,
    }),
    saveOwnProduct: buildMutation(build, saveInBusiness('products')),
    setSoldOut: buildMutation(build, ({ productId, ...body }) => ({
      method: 'put',
      url: `/products/${productId}/sold-out`,
      subject: `/products/${productId}/sold-out/${body.branchId}`,
      body,
    })),
    deleteProduct: buildMutation(build, (id) => ({ method: 'delete', url: `/products/${id}` })),
  }),
});
