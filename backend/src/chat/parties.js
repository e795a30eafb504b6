import { blockedSql } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { prepared } from '../core/database.js';
import { emitCacheInvalidation } from '../core/sockets.js';

const THREAD_SQL = `
  SELECT id, business_id, last_number, revision, hidden_by_staff, buyer_id = $1 AS is_buyer,
         CASE WHEN buyer_id = $1 THEN owner_id ELSE buyer_id END AS other_id,
         CASE WHEN buyer_id = $1 THEN buyer_read ELSE owner_read END AS read_by_me,
         CASE WHEN buyer_id = $1 THEN owner_read ELSE buyer_read END AS read_by_other,
         ${blockedSql('buyer_id', 'owner_id')} AS blocked
  FROM conversations WHERE id = $2 AND $1 IN (buyer_id, owner_id)`;

const SELECT_THREAD = prepared(THREAD_SQL);
const LOCK_THREAD = prepared(`${THREAD_SQL} FOR NO KEY UPDATE`);

async function queryThread({ db, user }, statement, conversationId, { allowHidden } = {}) {
  const thread = await db.row(statement, [user.id, conversationId]);
  if (!thread) throw new ApiError('not_found');
  if (thread.hiddenByStaff && !allowHidden) throw new ApiError('conversation_closed');
  return { ...thread, userIds: [user.id, thread.otherId] };
}

/** A thread from the caller's side. Throws `not_found` unless the caller is a participant. */
export const requireThread = (ctx, conversationId) =>
  queryThread(ctx, SELECT_THREAD, conversationId);

/**
 * `requireThread` with a row lock, which serialises changes to the thread. With
 * `options.allowHidden`, it also returns a thread that staff have hidden.
 */
export const lockThread = (ctx, conversationId, options) =>
  queryThread(ctx, LOCK_THREAD, conversationId, options);

export const invalidateConversations = (ctx, userIds) =>
  emitCacheInvalidation(ctx, userIds, 'Conversation');

/** A chat photo is readable by the participants of a thread that it was sent in. */
export async function mayRead({ db, user }, file) {
  if (file.purpose !== 'chat') return false;
  const message = await db.row(
    `SELECT 1 FROM messages JOIN conversations ON conversations.id = conversation_id
     WHERE photo_url = $1 AND $2 IN (buyer_id, owner_id) AND NOT hidden_by_staff LIMIT 1`,
    [file.url, user.id],
  );
  return Boolean(message);
}
