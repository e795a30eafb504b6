import { id, paging } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { summarizeUnreadNotifications, listNotifications, markNotificationsRead } from './inbox.js';

export const routes = [
  // The caller's notifications in every role, newest first.
  {
    method: 'get',
    path: '/notifications',
    query: z.object(paging),
    handle: (ctx) => listNotifications(ctx, ctx.query),
  },
  // How many are unread, for the buyer and for each business.
  {
    method: 'get',
    path: '/notifications/unread',
    handle: (ctx) => summarizeUnreadNotifications(ctx),
  },
  // Marks as read those about one subject or business, or else all. Returns the new counts.
  {
    method: 'post',
    path: '/notifications/read',
    body: z.object({ subjectId: id.optional(), businessId: id.optional() }),
    async handle(ctx) {
      await markNotificationsRead(ctx, ctx.body);
      return summarizeUnreadNotifications(ctx);
    },
  },
];
