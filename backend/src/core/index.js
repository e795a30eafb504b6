import { deleteExpiredReplies } from './idempotency.js';
import { deleteExpiredCounts } from './rateLimits.js';

export const routes = [
  // For load balancers: 200 while the database answers.
  {
    method: 'get',
    path: '/health',
    isPublic: true,
    handle: ({ db }) => db.row('SELECT true AS ok'),
  },
];

export const tasks = {
  cleanup_core: ({ db }) => Promise.all([deleteExpiredReplies(db), deleteExpiredCounts(db)]),
};

export const schedule = ['*/10 * * * * cleanup_core'];
