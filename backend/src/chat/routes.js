import { conversationSchema } from '@askaround/common/schemas/chat';
import { numeric, paging } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { blockOther, countUnread, listConversations, readConversation } from './conversations.js';
import { listMessages } from './history.js';
import { openConversation } from './opening.js';

export const routes = [
  // Finds or starts the thread with a business, or with the other party to an offer or order.
  {
    method: 'post',
    path: '/conversations',
    body: conversationSchema,
    handle: (ctx) => openConversation(ctx, ctx.body),
  },
  // The caller's threads that hold a message, as buyer and as owner, latest first.
  { method: 'get', path: '/conversations', query: z.object(paging), handle: listConversations },
  // Unread messages across all of them.
  { method: 'get', path: '/conversations/unread', handle: countUnread },
  // One thread, as a row of the list.
  {
    method: 'get',
    path: '/conversations/:id',
    handle: (ctx) => readConversation(ctx, ctx.params.id),
  },
  // Newest first. With `since`, those sent or reacted to after that revision, oldest change first.
  {
    method: 'get',
    path: '/conversations/:id/messages',
    query: z.object({ ...paging, since: numeric(z.int().min(0).optional()) }),
    handle: (ctx) => listMessages(ctx, ctx.params.id),
  },
  // Blocks the other person, here and everywhere else.
  {
    method: 'put',
    path: '/conversations/:id/block',
    handle: (ctx) => blockOther(ctx, ctx.params.id, true),
  },
  // Lifts the caller's own block. One that the other person made stays.
  {
    method: 'delete',
    path: '/conversations/:id/block',
    handle: (ctx) => blockOther(ctx, ctx.params.id, false),
  },
];
