import { deleteExpiredVectors } from './matching/embeddings.js';
import { matchRequest, requeueOverdueMatches } from './matching/jobs.js';
import { rescoreBusiness } from './matching/rescoring.js';
import { emitOfferChanges } from './offers.js';
import { retireExpiredRequests } from './settle.js';

export { mayRead } from './businessView.js';
export { erase, eraseBusiness } from './removal.js';
export { routes } from './routes.js';

export const tasks = {
  match_request: matchRequest,
  requeue_overdue_matches: requeueOverdueMatches,
  rescore_business: rescoreBusiness,
  emit_offer_changes: emitOfferChanges,
  cleanup_demand: ({ db }) => Promise.all([retireExpiredRequests(db), deleteExpiredVectors(db)]),
};

export const schedule = ['* * * * * requeue_overdue_matches', '*/5 * * * * cleanup_demand'];
