import { messageSchema, reactionSchema, receiptSchema } from '@askaround/common/schemas/chat';
import { react } from './reactions.js';
import { markRead } from './receipts.js';
import { sendMessage } from './sending.js';

export const events = {
  // Both people get `message:new`. The transaction starts only once the rate limit is counted.
  'message:send': {
    body: messageSchema,
    transaction: false,
    handle: async (ctx) => ({ message: await sendMessage(ctx, ctx.body) }),
  },
  // Both people get these two back under the same name.
  'message:read': { body: receiptSchema, handle: (ctx) => markRead(ctx, ctx.body) },
  'message:react': { body: reactionSchema, handle: (ctx) => react(ctx, ctx.body) },
};
