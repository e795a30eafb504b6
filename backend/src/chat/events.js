import { messageSchema, reactionSchema, receiptSchema } from '@askaround/common/schemas/chat';
import { setReaction } from './reactions.js';
import { markRead } from './receipts.js';
import { sendMessage } from './sending.js';

export const events = {
  // Both participants get `message:new`. The transaction starts only once the rate limit is counted.
  'message:send': {
    body: messageSchema,
    transaction: false,
    handle: async (ctx) => ({ message: await sendMessage(ctx, ctx.body) }),
  },
  // The server emits these two to the participants under the same event name.
  'message:read': { body: receiptSchema, handle: (ctx) => markRead(ctx, ctx.body) },
  'message:react': { body: reactionSchema, handle: (ctx) => setReaction(ctx, ctx.body) },
};
