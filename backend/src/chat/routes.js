import {
  blockSchema,
  conversationFilterSchema,
  conversationListSchema,
  conversationSchema,
} from '@askaround/common/schemas/chat';
import { numeric, paging } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { listBlocks } from '../accounts/blocks.js';
import { blockParticipant, deleteBlock, unblockParticipant } from './blocking.js';
import { countUnreadMessages, listConversations, readConversation } from './conversations.js';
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
  // The caller's threads that hold a message, latest first: in one role, or else in all.
  {
    method: 'get',
    path: '/conversations',
    query: conversationListSchema,
    handle: (ctx) => listConversations(ctx, ctx.query),
  },
  // The number of unread messages in those threads.
  {
    method: 'get',
    path: '/conversations/unread',
    query: conversationFilterSchema,
    handle: (ctx) => countUnreadMessages(ctx, ctx.query),
  },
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
  // Blocks the other person, here and everywhere else, and optionally cancels their placed orders.
  {
    method: 'put',
    path: '/conversations/:id/block',
    body: blockSchema,
    handle: (ctx) => blockParticipant(ctx, ctx.params.id, ctx.body),
  },
  // Lifts the caller's own block. One that the other person made stays.
  {
    method: 'delete',
    path: '/conversations/:id/block',
    handle: (ctx) => unblockParticipant(ctx, ctx.params.id),
  },
  // The people whom the caller has blocked.
  {
    method: 'get',
    path: '/me/blocks',
    query: z.object(paging),
    handle: (ctx) => listBlocks(ctx, ctx.query),
  },
  // Lifts a block from that list.
  { method: 'delete', path: '/me/blocks/:id', handle: (ctx) => deleteBlock(ctx, ctx.params.id) },
];
