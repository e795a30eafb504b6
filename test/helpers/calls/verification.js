import { owner, reviewer, targetEntity } from './rules.js';

export default {
  'POST /businesses/:id/verification': owner(({ seller, docUrls }) => ({ id: seller.id, docUrls })),
  'GET /verifications': reviewer(),
  'GET /verifications/:id': reviewer(targetEntity('application')),
  'POST /verifications/:id/decision': reviewer(targetEntity('application', { approve: true })),
};
