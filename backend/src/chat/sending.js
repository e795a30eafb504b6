import { prepared } from '../core/database.js';
import { ApiError } from '../core/apiError.js';
import { emitToUsers } from '../core/sockets.js';
import { requireOwnUploads } from '../media/uploads.js';
import { MESSAGE } from './history.js';
import { announceThreads, lockThread, requireThread } from './parties.js';

const FIND = prepared(`
  SELECT ${MESSAGE} FROM messages
  WHERE conversation_id = $1 AND sender_id = $2 AND client_id = $3`);

const APPEND = prepared(`
  WITH message AS (
    INSERT INTO messages (conversation_id, sender_id, client_id, body, photo_url, number, revision)
    VALUES ($1, $2, $3, $4, $5, $6, $7)
    ON CONFLICT (sender_id, client_id, conversation_id) DO NOTHING
    RETURNING ${MESSAGE}
  ), thread AS (
    UPDATE conversations
    SET last_number = message.number, last_message_at = message.sent_at,
        revision = message.revision, activity = nextval('conversation_activity'),
        buyer_unread = buyer_unread + (buyer_id <> $2)::int,
        owner_unread = owner_unread + (owner_id <> $2)::int
    FROM message WHERE conversations.id = $1
  )
  SELECT * FROM message`);

const findStored = ({ db, user }, { conversationId, clientId }) =>
  db.row(FIND, [conversationId, user.id, clientId]);

async function append(ctx, draft) {
  const { conversationId, clientId, body, photoUrl } = draft;
  const thread = await lockThread(ctx, conversationId);
  if (thread.blocked) throw new ApiError('blocked');
  if (photoUrl) await requireOwnUploads(ctx, [photoUrl], 'chat', 'photoUrl');

  const message = await ctx.db.row(APPEND, [
    thread.id,
    ctx.user.id,
    clientId,
    body ?? '',
    photoUrl,
    thread.lastNumber + 1,
    thread.revision + 1,
  ]);
  // Its twin, sent on another connection, got the lock first.
  if (!message) return findStored(ctx, draft);
  emitToUsers(ctx, thread.userIds, 'message:new', message);
  return message;
}

/** Stores a message once. No limit or block applies to a repeat, as it has already been sent. */
export async function sendMessage(ctx, draft) {
  const stored = await findStored(ctx, draft);
  if (stored) {
    // The process that failed to acknowledge it may have died before announcing it too.
    announceThreads(ctx, (await requireThread(ctx, stored.conversationId)).userIds);
    return stored;
  }
  await ctx.rateLimits.consumeQuota('too_many_messages', ctx.user.id);
  return ctx.db.transaction((db) => append({ ...ctx, db }, draft));
}
