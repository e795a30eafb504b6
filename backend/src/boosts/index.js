import { previewBoost } from './preview.js';

export const routes = [
  // The owner's view before paying. Buying is `POST /credits/spend`, in spending/.
  {
    method: 'get',
    path: '/products/:id/boost-preview',
    rate: 'too_many_searches',
    handle: (ctx) => previewBoost(ctx, ctx.params.id),
  },
];
