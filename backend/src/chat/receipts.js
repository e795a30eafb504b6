import { ApiError } from '../core/apiError.js';
import { prepared } from '../core/database.js';
import { emitToUsers } from '../core/sockets.js';
import { markNotificationsRead } from '../notifications/index.js';
import { lockThread } from './parties.js';

// In both statements, $1 is the conversation, $2 the reader and $3 the last message number read.
// `least` keeps a late receipt for an earlier message from raising the count.
const buildUnreadAssignment = (side) => `${side}_unread = least(${side}_unread, (
  SELECT count(*) FROM messages WHERE conversation_id = $1 AND sender_id <> $2 AND number > $3))`;

const prepareStatements = (side) => ({
  updateUnreadCount: prepared(
    `UPDATE conversations SET ${buildUnreadAssignment(side)} WHERE id = $1`,
  ),
  // $4 is the last message number read before this receipt.
  storeReceipt: prepared(`
    WITH marked AS (
      UPDATE messages SET read_at = statement_timestamp()
      WHERE conversation_id = $1 AND sender_id <> $2 AND number <= $3 AND number > $4
      RETURNING 1
    )
    UPDATE conversations SET ${side}_read = $3, ${buildUnreadAssignment(side)}
    WHERE id = $1 AND EXISTS (SELECT FROM marked)
    RETURNING statement_timestamp() AS read_at`),
});

const BUYER_STATEMENTS = prepareStatements('buyer');
const OWNER_STATEMENTS = prepareStatements('owner');

/**
 * Marks the other participant's messages as read, up to and including `messageId`. During a block
 * only the reader's unread count changes, and the sender gets no receipt.
 */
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
  await markNotificationsRead(ctx, { subjectId: thread.id });

  const statements = thread.isBuyer ? BUYER_STATEMENTS : OWNER_STATEMENTS;
  const values = [thread.id, user.id, message.number];
  if (thread.blocked) {
    await db.rows(statements.updateUnreadCount, values);
    emitToUsers(ctx, [user.id], 'message:read', receipt);
    return receipt;
  }
  const stored = await db.row(statements.storeReceipt, [...values, thread.readByMe]);
  if (stored) emitToUsers(ctx, thread.userIds, 'message:read', { ...receipt, ...stored });
  return { ...receipt, ...stored };
}
