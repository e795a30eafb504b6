import { enqueue } from '../../core/jobs.js';
import { findBusinessesInReach } from '../reach.js';
import { storeMatches } from './notify.js';
import { scoreBusinesses } from './scoring.js';

// Slightly longer than the AI timeout.
const OVERDUE_MS = 15_000;
const MAX_TEXTS = 2000;

const queueMatch = (db, requestId) =>
  enqueue(db, 'match_request', { requestId }, { key: `match ${requestId}` });

/**
 * The queue leaves a killed process's job locked for four hours, so a second job looks for
 * unfinished work shortly afterwards. Matching twice is harmless: only one result is stored.
 */
export async function queueMatching(db, requestId, openedAt) {
  await queueMatch(db, requestId);
  const runAt = new Date(openedAt.getTime() + OVERDUE_MS + 1);
  await enqueue(db, 'requeue_overdue_matches', {}, { runAt });
}

export async function requeueOverdueMatches({ db }) {
  const overdue = await db.rows(
    `SELECT id FROM requests
     WHERE scored_at IS NULL AND created_at <= now() - $1 * interval '1 millisecond'
     ORDER BY created_at LIMIT 100`,
    [OVERDUE_MS],
  );
  for (const { id } of overdue) await queueMatch(db, id);
}

export async function matchRequest(services, { requestId }) {
  const { db, settings } = services;
  const request = await db.row(
    `SELECT requests.id, buyer_id, category, text, lat, lng, radius_km, language
     FROM requests JOIN users ON users.id = buyer_id
     WHERE requests.id = $1 AND scored_at IS NULL`,
    [requestId],
  );
  if (!request) return;

  const businesses = await findBusinessesInReach(db, request);
  const scores = await scoreBusinesses(services, request, businesses, MAX_TEXTS);
  // The sort is stable, so the nearer of two equal scores stays first.
  const matches = businesses
    .map((business) => ({ ...business, score: scores.get(business.id) }))
    .filter((business) => business.score >= settings.MATCH_THRESHOLD)
    .sort((a, b) => b.score - a.score);
  await db.transaction((transaction) =>
    storeMatches({ ...services, db: transaction }, request, matches),
  );
}
