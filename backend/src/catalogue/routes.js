import {
  branchChangeSchema,
  branchSchema,
  businessSchema,
  productChangeSchema,
  productSchema,
} from '@askaround/common/schemas/catalogue';
import {
  category,
  choice,
  id,
  latitude,
  longitude,
  paging,
  text,
} from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { addBranch, readBranch, removeBranch, updateBranch } from './branches.js';
import { listDependentBoosts, listSoldOnlyAt } from './branchRemoval.js';
import { createBusiness, listOwnBusinesses, readBusiness } from './businesses.js';
import { findBranchIds, listBranches } from './branchLists.js';
import { requireOwner } from './owners.js';
import { addProduct, deleteProduct, setSoldOut, updateProduct } from './products.js';
import { listProducts, readProduct } from './productViews.js';

const WHOLE_POSITION = {
  en: 'Send both lat and lng, or neither.',
  fr: 'Envoyez lat et lng ensemble, ou aucun des deux.',
};

const withPosition = (shape) =>
  z
    .object({ lat: latitude.optional(), lng: longitude.optional(), ...shape })
    .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
      path: ['lat'],
      params: WHOLE_POSITION,
    });

const viewpoint = withPosition({ branchId: id.optional() });
const q = text(0, 100).default('');

export const routes = [
  // The caller's own businesses, which always fit on one page.
  {
    method: 'get',
    path: '/businesses',
    handle: async (ctx) => ({ items: await listOwnBusinesses(ctx), nextCursor: null }),
  },
  // Starts a business. Changing one is in verification/, since a new name needs a new review.
  {
    method: 'post',
    path: '/businesses',
    body: businessSchema,
    handle: (ctx) => createBusiness(ctx, ctx.body),
  },
  // Any business, seen from the branch asked for or else the nearest.
  {
    method: 'get',
    path: '/businesses/:id',
    query: viewpoint,
    handle: (ctx) => readBusiness(ctx, ctx.params.id, ctx.query),
  },
  // Its branches, nearest first; with `productId`, only those that take orders for it.
  {
    method: 'get',
    path: '/businesses/:id/branches',
    query: withPosition({
      productId: id.optional(),
      includeUnavailable: z.stringbool().optional(),
      q,
      ...paging,
    }),
    handle: (ctx) => listBranches(ctx, ctx.params.id, ctx.query),
  },
  // The id of every matching branch, so that an owner can tick thousands at once.
  {
    method: 'get',
    path: '/businesses/:id/branch-ids',
    query: z.object({ q }),
    async handle(ctx) {
      const business = await requireOwner(ctx, ctx.params.id);
      return { ids: await findBranchIds(ctx.db, business.id, ctx.query.q) };
    },
  },
  // Adds a branch, which at once sells whatever is sold at every branch.
  {
    method: 'post',
    path: '/businesses/:id/branches',
    body: branchSchema,
    handle: (ctx) => addBranch(ctx, ctx.params.id, ctx.body),
  },
  // One branch of any business.
  { method: 'get', path: '/branches/:id', handle: (ctx) => readBranch(ctx, ctx.params.id) },
  // Edits, moves or temporarily closes a branch.
  {
    method: 'patch',
    path: '/branches/:id',
    body: branchChangeSchema,
    handle: (ctx) => updateBranch(ctx, ctx.params.id, ctx.body),
  },
  // The products that removing this branch would leave with none, and the boosts that depend on it.
  {
    method: 'get',
    path: '/branches/:id/removal',
    query: z.object(paging),
    async handle(ctx) {
      const branch = await readBranch(ctx, ctx.params.id);
      await requireOwner(ctx, branch.businessId);
      const page = await listSoldOnlyAt(ctx.db, branch, ctx.query);
      return { ...page, boosts: await listDependentBoosts(ctx.db, branch) };
    },
  },
  // Products that only this branch sold are kept, hidden until they get another.
  { method: 'delete', path: '/branches/:id', handle: (ctx) => removeBranch(ctx, ctx.params.id) },
  // The owner's list, with hidden products too. Buyers use search with `businessId`.
  {
    method: 'get',
    path: '/businesses/:id/products',
    query: z.object({
      q,
      show: choice(['all', 'boosted']).default('all'),
      category: category.optional(),
      ...paging,
    }),
    async handle(ctx) {
      const business = await requireOwner(ctx, ctx.params.id);
      return listProducts(ctx.db, business.id, ctx.query);
    },
  },
  // Lists a product, at every branch unless `branchIds` names some.
  {
    method: 'post',
    path: '/businesses/:id/products',
    body: productSchema,
    handle: (ctx) => addProduct(ctx, ctx.params.id, ctx.body),
  },
  // A product, seen from the branch asked for or else the nearest that takes orders for it.
  {
    method: 'get',
    path: '/products/:id',
    query: viewpoint,
    handle: (ctx) => readProduct(ctx, ctx.params.id, ctx.query),
  },
  // Changes only the fields that are sent.
  {
    method: 'patch',
    path: '/products/:id',
    body: productChangeSchema,
    handle: (ctx) => updateProduct(ctx, ctx.params.id, ctx.body),
  },
  // Marks a product sold out, or back in stock, at one branch.
  {
    method: 'put',
    path: '/products/:id/sold-out',
    body: z.object({ branchId: id, soldOut: z.boolean() }),
    handle: (ctx) => setSoldOut(ctx, ctx.params.id, ctx.body),
  },
  // The reply says how many credits came back.
  { method: 'delete', path: '/products/:id', handle: (ctx) => deleteProduct(ctx, ctx.params.id) },
];
