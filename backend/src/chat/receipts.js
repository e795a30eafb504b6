import { prepared } from '../core/database.js';
import { ApiError } from '../core/apiError.js';
import { emitToUsers } from '../core/sockets.js';
import { lockThread } from './parties.js';

const markFor = (side) =>
  prepared(`
    WITH seen AS (
      UPDATE messages SET read_at = statement_timestamp()
      WHERE conversation_id = $1 AND number > $2 AND number <= $3 AND sender_id <> $4
      RETURNING 1
    )
    UPDATE conversations
    SET ${side}_read = $3, ${side}_unread = ${side}_unread - (SELECT count(*) FROM seen)
    WHERE id = $1 AND EXISTS (SELECT FROM seen)
    RETURNING statement_timestamp() AS read_at`);

const [MARK_FOR_BUYER, MARK_FOR_OWNER] = ['buyer', 'owner'].map(markFor);

/** Marks what the other side sent as read, up to and including this message. */
export async function markRead(ctx, { conversationId, messageId }) {
  const { db, user } = ctx;
  const thread = await lockThread(ctx, conversationId);
  const message = await db.row(
    'SELECT number, read_at FROM messages WHERE id = $1 AND conversation_id = $2',
    [messageId, thread.id],
  );
  if (!message) throw new ApiError('not_found');

  const receipt = { conversationId, messageId, readerId: user.id, ...message };
  if (message.number <= thread.readByMe) return receipt;

  const mark = thread.isBuyer ? MARK_FOR_BUYER : MARK_FOR_OWNER;
  const marked = await db.row(mark, [thread.id, thread.readByMe, message.number, user.id]);
  if (marked) emitToUsers(ctx, thread.userIds, 'message:read', { ...receipt, ...marked });
  return { ...receipt, ...marked };
}
