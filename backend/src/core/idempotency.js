import { ApiError } from './apiError.js';
import { digest } from './secrets.js';

/** Identifies one attempt at a write: whose it is, its Idempotency-Key, and what it asked for. */
export const describeAttempt = (userId, key, content) => ({
  userId,
  key: digest(key),
  content: digest(JSON.stringify(content)),
});

/** `{reply}` if this attempt has succeeded before. */
export async function findStoredResponse(db, { userId, key, content }) {
  const earlier = await db.row(
    'SELECT content, reply FROM stored_replies WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
  if (earlier && earlier.content !== content) throw new ApiError('key_reused');
  return earlier;
}

/** Stores the reply in the write's own transaction, so a retry finds both or neither. */
export async function writeOnce(db, attempt, write) {
  const { userId, key, content } = attempt;
  // A twin that is still under way makes this insert wait for its outcome.
  const claimed = await db.row(
    `INSERT INTO stored_replies (user_id, key, content) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING key`,
    [userId, key, content],
  );
  if (!claimed) return (await findStoredResponse(db, attempt)).reply;

  const reply = await write();
  await db.rows('UPDATE stored_replies SET reply = $3 WHERE user_id = $1 AND key = $2', [
    userId,
    key,
    JSON.stringify(reply ?? {}),
  ]);
  return reply;
}

export const deleteExpiredReplies = (db) =>
  db.rows(`DELETE FROM stored_replies WHERE created_at < now() - interval '2 days'`);
