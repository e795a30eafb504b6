import { randomUUID } from 'node:crypto';
import { buyer, owner, signedIn, targetEntity } from './rules.js';

export default {
  'POST /conversations': owner(({ order }) => ({ orderId: order.id })),
  'GET /conversations': signedIn(),
  'GET /conversations/unread': signedIn(),
  'GET /conversations/:id': buyer(targetEntity('conversation')),
  'GET /conversations/:id/messages': buyer(targetEntity('conversation')),
  'PUT /conversations/:id/block': buyer(targetEntity('conversation')),
  'DELETE /conversations/:id/block': buyer(targetEntity('conversation')),
  'GET /me/blocks': signedIn(),
  'DELETE /me/blocks/:id': buyer(targetEntity('block')),
  'message:send': buyer(({ conversation }) => ({
    conversationId: conversation.id,
    clientId: randomUUID(),
    body: 'Hello',
  })),
  'message:read': owner(({ message }) => ({
    conversationId: message.conversationId,
    messageId: message.id,
  })),
  'message:react': owner(({ message }) => ({ messageId: message.id, emoji: '👍' })),
};
