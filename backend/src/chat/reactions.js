import { ApiError } from '../core/apiError.js';
import { emitToUsers } from '../core/sockets.js';
import { MESSAGE_COLUMNS } from './history.js';
import { lockThread } from './parties.js';

/** Sets the caller's one reaction to a message, or removes it. */
export async function setReaction(ctx, { messageId, emoji: input }) {
  const { db, user } = ctx;
  const emoji = input || null;
  const target = await db.row('SELECT conversation_id FROM messages WHERE id = $1', [messageId]);
  const thread = await lockThread(ctx, target?.conversationId);
  if (thread.blocked) throw new ApiError('blocked');

  const message = await db.row(
    `WITH thread AS (UPDATE conversations SET revision = $2 WHERE id = $1)
     UPDATE messages
     SET revision = $2,
         reactions = jsonb_strip_nulls(reactions || jsonb_build_object($4::text, $5::text))
     WHERE id = $3 RETURNING ${MESSAGE_COLUMNS}`,
    [thread.id, thread.revision + 1, messageId, user.id, emoji],
  );
  const reaction = { conversationId: thread.id, messageId, userId: user.id, emoji, message };
  emitToUsers(ctx, thread.userIds, 'message:react', reaction);
  return reaction;
}
