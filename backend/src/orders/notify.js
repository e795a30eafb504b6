import { emitCacheInvalidation } from '../core/sockets.js';
import { notifyUser } from '../notifications/index.js';

/** Makes the apps of `userIds` refetch their orders, and the data under `otherTags`. */
export const invalidateOrders = (ctx, userIds, ...otherTags) =>
  emitCacheInvalidation(ctx, userIds, 'Order', ...otherTags);

/** Sends a notification of `kind` about `order` to each of `userIds` except the caller. */
export async function notifyOrderParties(ctx, kind, order, userIds) {
  const { id: subjectId, buyerId, ownerId, businessId, number, title, quantity } = order;
  const rolesByUserId = { [buyerId]: 'buyer', [ownerId]: 'owner' };
  const values = { number, title, quantity };
  for (const userId of new Set(userIds)) {
    if (userId === ctx.user.id) continue;
    const role = rolesByUserId[userId] ?? 'courier';
    await notifyUser(ctx, { userId, kind, role, businessId, subjectId, values });
  }
}
