import { productEventsSchema } from '@askaround/common/schemas/credits';
import { deleteExpiredStats } from './cleanup.js';
import { recordEvents } from './events.js';
import { previewBoost } from './preview.js';
import { getProductStats } from './stats.js';

export const routes = [
  // The owner's forecast before paying. Buying is `POST /credits/spend`, in spending/.
  {
    method: 'get',
    path: '/products/:id/boost-preview',
    rate: 'too_many_boost_previews',
    handle: (ctx) => previewBoost(ctx, ctx.params.id),
  },
  // The owner's results: daily counts, and the totals of each recent boost.
  {
    method: 'get',
    path: '/products/:id/stats',
    handle: (ctx) => getProductStats(ctx, ctx.params.id),
  },
  // A batch of what the caller saw and opened. One idempotent statement, so no reply is stored.
  {
    method: 'post',
    path: '/product-events',
    body: productEventsSchema,
    rate: 'too_many_event_batches',
    transaction: false,
    handle: (ctx) => recordEvents(ctx, ctx.body.events),
  },
];

export const tasks = { cleanup_product_stats: deleteExpiredStats };

export const schedule = ['5 * * * * cleanup_product_stats'];
