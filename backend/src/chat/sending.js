import { prepared } from '../core/database.js';
import { ApiError } from '../core/apiError.js';
import { emitToUsers } from '../core/sockets.js';
import { requireOwnUploads } from '../media/uploads.js';
import { notifyUser } from '../notifications/index.js';
import { MESSAGE_COLUMNS } from './history.js';
import { invalidateConversations, lockThread, requireThread } from './parties.js';
import { findProductReference } from './productReference.js';

const SELECT_BY_CLIENT_ID = prepared(`
  SELECT ${MESSAGE_COLUMNS} FROM messages
  WHERE conversation_id = $1 AND sender_id = $2 AND client_id = $3`);

const APPEND_MESSAGE = prepared(`
  WITH message AS (
    INSERT INTO messages (conversation_id, sender_id, client_id, body, photo_url, product,
                          number, revision)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
    ON CONFLICT (sender_id, client_id, conversation_id) DO NOTHING
    RETURNING ${MESSAGE_COLUMNS}
  ), thread AS (
    UPDATE conversations
    SET last_number = message.number, last_message_at = message.sent_at,
        revision = message.revision, activity = nextval('conversation_activity'),
        buyer_has_written = buyer_has_written OR buyer_id = $2,
        buyer_unread = buyer_unread + (buyer_id <> $2)::int,
        owner_unread = owner_unread + (owner_id <> $2)::int
    FROM message WHERE conversations.id = $1
  )
  SELECT * FROM message`);

const findStoredMessage = ({ db, user }, { conversationId, clientId }) =>
  db.row(SELECT_BY_CLIENT_ID, [conversationId, user.id, clientId]);

async function appendMessage(ctx, draft) {
  const { conversationId, clientId, body, photoUrl, productId } = draft;
  const thread = await lockThread(ctx, conversationId);
  if (thread.blocked) throw new ApiError('blocked');
  if (photoUrl) await requireOwnUploads(ctx, [photoUrl], 'chat', 'photoUrl');
  const product = await findProductReference(ctx.db, thread.businessId, productId);

  const message = await ctx.db.row(APPEND_MESSAGE, [
    thread.id,
    ctx.user.id,
    clientId,
    body ?? '',
    photoUrl,
    product,
    thread.lastNumber + 1,
    thread.revision + 1,
  ]);
  // A concurrent send with the same `clientId` took the lock first.
  if (!message) return findStoredMessage(ctx, draft);
  emitToUsers(ctx, thread.userIds, 'message:new', message);
  await notifyUser(ctx, {
    userId: thread.otherId,
    kind: 'message_received',
    role: thread.isBuyer ? 'owner' : 'buyer',
    businessId: thread.businessId,
    subjectId: thread.id,
    values: { title: product?.title },
  });
  return message;
}

/** Stores a message once. No limit or block applies to a repeat, as it has already been sent. */
export async function sendMessage(ctx, draft) {
  const stored = await findStoredMessage(ctx, draft);
  if (stored) {
    // The process that failed to acknowledge it may also have exited before emitting `message:new`.
    invalidateConversations(ctx, (await requireThread(ctx, stored.conversationId)).userIds);
    return stored;
  }
  await ctx.rateLimits.consumeQuota('too_many_messages', ctx.user.id);
  return ctx.db.transaction((db) => appendMessage({ ...ctx, db }, draft));
}
