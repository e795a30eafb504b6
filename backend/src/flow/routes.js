import { paging } from '@askaround/common/schemas/fields';
import { searchSchema } from '@askaround/common/schemas/search';
import { z } from 'zod';
import { getFlowPage } from './page.js';
import { listSaved, readSaved, saveProduct, unsaveProduct } from './saved.js';

const { lat, lng, radiusKm } = searchSchema.shape;

export const routes = [
  // The feed, as rows like those of an item search.
  {
    method: 'get',
    path: '/flow',
    query: z.object({ lat, lng, radiusKm, ...paging }),
    rate: 'too_many_searches',
    handle: ({ searchDb, query, user }) => getFlowPage(searchDb, { ...query, userId: user.id }),
  },
  // The caller's saved products, with those that are hidden for now.
  {
    method: 'get',
    path: '/saved',
    query: z.object({ lat: lat.optional(), lng: lng.optional(), ...paging }),
    handle: (ctx) => listSaved(ctx, ctx.query),
  },
  // These three take a product's id and answer `{saved}`.
  { method: 'get', path: '/saved/:id', handle: (ctx) => readSaved(ctx, ctx.params.id) },
  { method: 'put', path: '/saved/:id', handle: (ctx) => saveProduct(ctx, ctx.params.id) },
  { method: 'delete', path: '/saved/:id', handle: (ctx) => unsaveProduct(ctx, ctx.params.id) },
];
