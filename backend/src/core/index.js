import { text } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { deleteExpiredReplies, settleWrite } from './idempotency.js';
import { unlockAbandonedJobs } from './jobs.js';
import { deleteExpiredCounts } from './rateLimits.js';

export const routes = [
  // For load balancers: 200 while the database answers.
  {
    method: 'get',
    path: '/health',
    isPublic: true,
    handle: ({ db }) => db.row('SELECT true AS ok'),
  },
  // For a client that lost a write's response, before it sends a different write in its place.
  {
    method: 'post',
    path: '/writes/settle',
    body: z.object({ idempotencyKey: text(1, 200) }),
    skipIdempotency: true,
    allowSuspended: true,
    handle: ({ db, user, body }) => settleWrite(db, user.id, body.idempotencyKey),
  },
];

export const tasks = {
  cleanup_core: ({ db }) => Promise.all([deleteExpiredReplies(db), deleteExpiredCounts(db)]),
  unlock_abandoned_jobs: ({ db }) => unlockAbandonedJobs(db),
};

export const schedule = ['*/10 * * * * cleanup_core', '* * * * * unlock_abandoned_jobs'];
