import { setBlocked } from '../accounts/blocks.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { endOffersBetween } from '../demand/blocking.js';
import { cancelPlacedOrders } from '../orders/cancelling.js';
import { readConversation } from './conversations.js';
import { lockThread } from './parties.js';

const invalidateAfterBlockChange = (ctx, otherId) =>
  emitCacheInvalidation(ctx, [ctx.user.id, otherId], 'Conversation', 'Request', 'Demand', 'Member');

/** Blocks the other participant. With `cancelOrders`, also cancels their placed orders. */
export async function blockParticipant(ctx, conversationId, { cancelOrders }) {
  const { db, user } = ctx;
  const { otherId, isBuyer } = await lockThread(ctx, conversationId, { allowHidden: true });
  const { buyer, business } = await readConversation(ctx, conversationId);
  await setBlocked(db, user.id, otherId, true, isBuyer ? business.name : buyer.name);
  await endOffersBetween(ctx, user.id, otherId);
  if (cancelOrders) await cancelPlacedOrders(ctx, otherId);
  invalidateAfterBlockChange(ctx, otherId);
  return readConversation(ctx, conversationId);
}

export async function unblockParticipant(ctx, conversationId) {
  const { otherId } = await lockThread(ctx, conversationId, { allowHidden: true });
  await setBlocked(ctx.db, ctx.user.id, otherId, false);
  invalidateAfterBlockChange(ctx, otherId);
  return readConversation(ctx, conversationId);
}

/** Removes one of the caller's blocks, even if its conversation is empty, closed or deleted. */
export async function deleteBlock(ctx, blockId) {
  const block = await ctx.db.row(
    'DELETE FROM blocks WHERE id = $1 AND blocker_id = $2 RETURNING blocked_id',
    [blockId, ctx.user.id],
  );
  if (!block) throw new ApiError('not_found');
  invalidateAfterBlockChange(ctx, block.blockedId);
  return { id: blockId };
}
