import { buyer, reviewer, signedIn, targetEntity } from './rules.js';

export default {
  'POST /reports': buyer(({ conversation }) => ({
    subject: 'conversation',
    subjectId: conversation.id,
    reason: 'abuse',
  })),
  'GET /reports': reviewer(),
  'GET /reports/:id': reviewer(targetEntity('report')),
  'POST /reports/:id/decision': reviewer(
    targetEntity('report', { action: 'hide', reason: 'Counterfeit' }),
  ),
  'GET /me/moderation': signedIn(),
};
