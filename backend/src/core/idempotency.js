import { ApiError } from './apiError.js';
import { digest } from './secrets.js';

// Stored in place of a request's digest, so that it matches no request.
const CANCELLED = 'cancelled';

/** Identifies one attempt at a write, by its user, its Idempotency-Key and its request content. */
export const describeAttempt = (userId, idempotencyKey, content) => ({
  userId,
  key: digest(idempotencyKey),
  content: digest(JSON.stringify(content)),
});

const findByKey = (db, { userId, key }) =>
  db.row('SELECT content, reply FROM stored_replies WHERE user_id = $1 AND key = $2', [
    userId,
    key,
  ]);

// An open transaction that has claimed the same key makes this insert wait for its outcome.
const claimKey = (db, { userId, key, content }) =>
  db.row(
    `INSERT INTO stored_replies (user_id, key, content) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING key`,
    [userId, key, content],
  );

/** `{reply}` if `attempt` has already succeeded. */
export async function findStoredResponse(db, attempt) {
  const stored = await findByKey(db, attempt);
  if (stored && stored.content !== attempt.content) throw new ApiError('key_reused');
  return stored;
}

/** Stores the response in the write's own transaction, so a retry finds both or neither. */
export async function writeOnce(db, attempt, write) {
  if (!(await claimKey(db, attempt))) return (await findStoredResponse(db, attempt)).reply;

  const reply = await write();
  await db.rows('UPDATE stored_replies SET reply = $3 WHERE user_id = $1 AND key = $2', [
    attempt.userId,
    attempt.key,
    JSON.stringify(reply ?? {}),
  ]);
  return reply;
}

/**
 * Reports whether the write with `idempotencyKey` has committed. If it has not, the key is
 * cancelled, so that the answer stays true when the write arrives late.
 */
export async function settleWrite(db, userId, idempotencyKey) {
  const cancellation = { userId, key: digest(idempotencyKey), content: CANCELLED };
  await claimKey(db, cancellation);
  const { content, reply } = await findByKey(db, cancellation);
  return { committed: content !== CANCELLED, reply };
}

export const deleteExpiredReplies = (db) =>
  db.rows(`DELETE FROM stored_replies WHERE created_at < now() - interval '2 days'`);
