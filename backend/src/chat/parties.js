import { blockedSql } from '../accounts/blocks.js';
import { prepared } from '../core/database.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';

const THREAD = `
  SELECT id, last_number, revision, buyer_id = $1 AS is_buyer,
         CASE WHEN buyer_id = $1 THEN owner_id ELSE buyer_id END AS other_id,
         CASE WHEN buyer_id = $1 THEN buyer_read ELSE owner_read END AS read_by_me,
         CASE WHEN buyer_id = $1 THEN owner_read ELSE buyer_read END AS read_by_other,
         ${blockedSql('buyer_id', 'owner_id')} AS blocked
  FROM conversations WHERE id = $2 AND $1 IN (buyer_id, owner_id)`;

const threadFrom = (sql) => async (ctx, conversationId) => {
  const thread = await ctx.db.row(sql, [ctx.user.id, conversationId]);
  if (!thread) throw new ApiError('not_found');
  return { ...thread, userIds: [ctx.user.id, thread.otherId] };
};

/** A thread from the caller's side. For anyone outside it, it doesn't exist. */
export const requireThread = threadFrom(prepared(THREAD));

/** The same, held until the transaction ends, so that a thread changes one step at a time. */
export const lockThread = threadFrom(prepared(`${THREAD} FOR NO KEY UPDATE`));

export const announceThreads = (ctx, userIds) =>
  emitCacheInvalidation(ctx, userIds, 'Conversation');

/** A chat photo is for the two people of a thread that it was sent in. */
export async function mayRead({ db, user }, file) {
  if (file.purpose !== 'chat') return false;
  const sent = await db.row(
    `SELECT 1 FROM messages JOIN conversations ON conversations.id = conversation_id
     WHERE photo_url = $1 AND $2 IN (buyer_id, owner_id) LIMIT 1`,
    [file.url, user.id],
  );
  return Boolean(sent);
}

/** Removes the caller's threads, also from the screens of the people that they were with. */
export async function erase(ctx) {
  const threads = await ctx.db.rows(
    `DELETE FROM conversations WHERE $1 IN (buyer_id, owner_id) RETURNING buyer_id, owner_id`,
    [ctx.user.id],
  );
  const otherOf = ({ buyerId, ownerId }) => (buyerId === ctx.user.id ? ownerId : buyerId);
  announceThreads(ctx, threads.map(otherOf));
}
