import { deleteExpiredVectors } from './matching/embeddings.js';
import { matchRequest, requeueOverdueMatches } from './matching/jobs.js';
import { retireExpiredRequests } from './settle.js';

export { mayRead } from './businessView.js';
export { routes } from './routes.js';

export const tasks = {
  match_request: matchRequest,
  requeue_overdue_matches: requeueOverdueMatches,
  cleanup_demand: ({ db }) => Promise.all([retireExpiredRequests(db), deleteExpiredVectors(db)]),
};

export const schedule = ['* * * * * requeue_overdue_matches', '*/5 * * * * cleanup_demand'];
