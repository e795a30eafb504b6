import { deleteNotifications } from '../notifications/index.js';
import { invalidateConversations } from './parties.js';

/** Refreshes the participants' lists, and deletes the notifications that open `conversations`. */
async function refreshParticipants(ctx, conversations) {
  await deleteNotifications(ctx, {
    subjectIds: conversations.map(({ id }) => id),
    kinds: ['message_received'],
  });
  const userIds = conversations.flatMap(({ buyerId, ownerId }) => [buyerId, ownerId]);
  invalidateConversations(ctx, userIds);
}

async function deleteConversationsWhere(ctx, condition, value) {
  const conversations = await ctx.db.rows(
    `DELETE FROM conversations WHERE ${condition} RETURNING id, buyer_id, owner_id`,
    [value],
  );
  await refreshParticipants(ctx, conversations);
}

export const erase = (ctx) =>
  deleteConversationsWhere(ctx, '$1 IN (buyer_id, owner_id)', ctx.user.id);

export const eraseBusiness = (ctx, businessId) =>
  deleteConversationsWhere(ctx, 'business_id = $1', businessId);

/** For moderation: a hidden conversation is unlisted, and no message can be read or sent. */
export async function setConversationHidden(ctx, conversationId, isHidden) {
  const conversations = await ctx.db.rows(
    'UPDATE conversations SET hidden_by_staff = $2 WHERE id = $1 RETURNING id, buyer_id, owner_id',
    [conversationId, isHidden],
  );
  await refreshParticipants(ctx, conversations);
}
