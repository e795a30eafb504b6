import { forgetOldReplies } from './idempotency.js';
import { forgetOldCounts } from './rateLimits.js';

export const routes = [
  // For load balancers: 200 while the database answers.
  { method: 'get', path: '/health', open: true, handle: ({ db }) => db.row('SELECT true AS ok') },
];

export const tasks = {
  tidy_core: ({ db }) => Promise.all([forgetOldReplies(db), forgetOldCounts(db)]),
};

export const schedule = ['*/10 * * * * tidy_core'];
