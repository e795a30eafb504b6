import { emitCacheInvalidation } from '../../core/sockets.js';
import { canDealSql, joinNearestBranch } from '../reach.js';
import { IS_OPEN } from '../states.js';
import { scoreBusinesses } from './scoring.js';

const MAX_REQUESTS = 200;
const MAX_TEXTS_PER_REQUEST = 32;
// After this, the remaining requests are scored by words, so that a slow AI can't hold the worker.
const AI_BUDGET_MS = 10_000;

const FEED_REQUESTS = `
  SELECT requests.id, requests.category, text, lat, lng, radius_km, language, owner_id
  FROM businesses, (
    SELECT min(lat) AS min_lat, max(lat) AS max_lat, min(lng) AS min_lng, max(lng) AS max_lng
    FROM branches WHERE business_id = $1
  ) AS bounds, requests JOIN users ON users.id = buyer_id, ${joinNearestBranch('$1')}
  WHERE businesses.id = $1 AND ${IS_OPEN} AND requests.category = ANY (categories)
    AND north >= min_lat AND south <= max_lat AND east >= min_lng AND west <= max_lng
    AND distance_m IS NOT NULL AND ${canDealSql('owner_id', 'buyer_id')}
  ORDER BY requests.seq DESC LIMIT ${MAX_REQUESTS}`;

// The lock keeps a concurrent end of the request from leaving this row behind.
const RAISE_SCORE = `
  INSERT INTO request_matches (request_id, request_seq, business_id, score)
  SELECT id, seq, $2, $3 FROM requests WHERE id = $1 AND ${IS_OPEN} FOR SHARE
  ON CONFLICT (request_id, business_id) DO UPDATE SET score = excluded.score
  WHERE excluded.score > request_matches.score
  RETURNING score`;

/**
 * Scores the newest requests in a business's feed again after its catalogue has changed. SQL
 * triggers queue this job. A score only rises, and nobody is notified.
 */
export async function rescoreBusiness(services, { businessId }) {
  const { db, settings } = services;
  const aiDeadline = performance.now() + AI_BUDGET_MS;
  const businesses = [{ id: businessId }];
  const requests = await db.rows(FEED_REQUESTS, [businessId]);
  let hasChanged = false;
  for (const request of requests) {
    const scorer = performance.now() < aiDeadline ? services : { ...services, ai: undefined };
    const scores = await scoreBusinesses(scorer, request, businesses, MAX_TEXTS_PER_REQUEST);
    const score = scores.get(businessId);
    if (score === undefined || score < settings.MATCH_THRESHOLD) continue;
    if (await db.row(RAISE_SCORE, [request.id, businessId, score])) hasChanged = true;
  }
  if (hasChanged) emitCacheInvalidation(services, [requests[0].ownerId], 'Demand');
}
