import { enqueue } from '../../core/jobs.js';
import { businessesInReach } from '../reach.js';
import { scoreByMeaning } from './meaning.js';
import { storeMatches } from './notify.js';
import { shortlist } from './shortlist.js';
import { listingsWithWords, scoreByWords } from './words.js';

// A little longer than the wait for the AI.
const OVERDUE_MS = 15_000;

const queueMatch = (db, requestId) =>
  enqueue(db, 'match_request', { requestId }, { key: `match ${requestId}` });

/**
 * The queue leaves a killed process's job locked for four hours, so a second job looks for
 * unfinished work shortly afterwards. Matching twice is harmless: only one result is stored.
 */
export async function queueMatching(db, { id, createdAt }) {
  await queueMatch(db, id);
  const runAt = new Date(createdAt.getTime() + OVERDUE_MS + 1);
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

async function score(services, request, businesses) {
  const { db, ai, log, settings } = services;
  if (businesses.length === 0) return new Map();
  const withWords = await listingsWithWords(db, request, businesses);
  const byWords = scoreByWords(withWords, settings.MATCH_THRESHOLD);
  if (!ai?.embed) return byWords;
  try {
    const texts = await shortlist(db, request.category, businesses, withWords);
    const byMeaning = await scoreByMeaning(services, request, texts);
    // A word match that the AI had no time to judge still counts, below those that it did.
    const unjudged = [...byWords.keys()].map((id) => [id, settings.MATCH_THRESHOLD]);
    return new Map([...unjudged, ...byMeaning]);
  } catch (err) {
    log.warn({ err }, 'matching by words instead');
    return byWords;
  }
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

  const businesses = await businessesInReach(db, request);
  const scores = await score(services, request, businesses);
  // The sort is stable, so the nearer of two equal scores stays first.
  const matches = businesses
    .map((business) => ({ ...business, score: scores.get(business.id) }))
    .filter((business) => business.score >= settings.MATCH_THRESHOLD)
    .sort((one, other) => other.score - one.score);
  await db.transaction((transaction) =>
    storeMatches({ ...services, db: transaction }, request, matches),
  );
}
