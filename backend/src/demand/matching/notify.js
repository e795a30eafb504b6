import { emitToUsers, emitCacheInvalidation } from '../../core/sockets.js';
import { notifyUser } from '../../notifications/index.js';
import { roundDistanceUp } from '../reach.js';
import { IS_OPEN } from '../states.js';

const BUSINESSES_NOTIFIED = 50;

/** Stores matches, given best first, and notifies the best. Only a request's first result counts. */
export async function storeMatches(ctx, request, matches) {
  const { db } = ctx;
  const claimed = await db.row(
    `UPDATE requests SET scored_at = now() WHERE id = $1 AND scored_at IS NULL
     RETURNING seq, expires_at, ${IS_OPEN} AS is_open`,
    [request.id],
  );
  if (!claimed?.isOpen || matches.length === 0) return;

  const pluck = (name) => matches.map((match) => match[name]);
  // A row exists already for the business that the buyer asked, and for one that was rescored.
  const notified = await db.rows(
    `WITH ranked AS (
       SELECT business_id, score, rank, rank <= $5 AS is_notified, notifications AS channels
       FROM unnest($3::uuid[], $4::float8[]) WITH ORDINALITY AS given (business_id, score, rank)
       JOIN businesses ON businesses.id = business_id JOIN users ON users.id = owner_id
       FOR KEY SHARE OF businesses
     ), stored AS (
       INSERT INTO request_matches (request_id, request_seq, business_id, score, notified_at)
       SELECT $1, $2, business_id, score, CASE WHEN is_notified THEN now() END FROM ranked
       ON CONFLICT (request_id, business_id) DO UPDATE
       SET score = greatest(request_matches.score, excluded.score), notified_at = excluded.notified_at
       WHERE request_matches.notified_at IS NULL
       RETURNING business_id
     )
     SELECT rank, channels FROM ranked JOIN stored USING (business_id) WHERE is_notified`,
    [request.id, claimed.seq, pluck('id'), pluck('score'), BUSINESSES_NOTIFIED],
  );

  emitCacheInvalidation(ctx, pluck('ownerId'), 'Demand');
  for (const { rank, channels } of notified) {
    const { id, ownerId, score, distanceM } = matches[rank - 1];
    await notifyUser(ctx, {
      userId: ownerId,
      kind: 'request_matched',
      role: 'owner',
      businessId: id,
      subjectId: request.id,
      expiresAt: claimed.expiresAt,
    });
    if (!channels.badge && !channels.phone) continue;
    emitToUsers(ctx, [ownerId], 'request:match', {
      requestId: request.id,
      businessId: id,
      category: request.category,
      text: request.text,
      score,
      distanceM: roundDistanceUp(distanceM),
      alert: channels.phone,
    });
  }
}
