import { readProfile } from '../accounts/users.js';
import { requireOwner } from '../catalogue/owners.js';
import { summarizeUnreadNotifications, markNotificationsRead } from '../notifications/index.js';

/** The notifications that point to a request in a business's feed. */
export const FEED_NOTIFICATION_KINDS = ['request_matched', 'request_directed'];

export async function countUnreadRequests(ctx, businessId) {
  await requireOwner(ctx, businessId);
  const { notifications } = await readProfile(ctx, ctx.user.id);
  if (!notifications.badge) return { unread: 0 };
  const { businesses } = await summarizeUnreadNotifications(ctx, FEED_NOTIFICATION_KINDS);
  return { unread: businesses[businessId] ?? 0 };
}

export async function markFeedRead(ctx, businessId) {
  await requireOwner(ctx, businessId);
  await markNotificationsRead(ctx, { businessId, kinds: FEED_NOTIFICATION_KINDS });
  return { unread: 0 };
}
