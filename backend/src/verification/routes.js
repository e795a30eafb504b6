import { businessChangeSchema } from '@askaround/common/schemas/catalogue';
import { paging } from '@askaround/common/schemas/fields';
import { applicationSchema, decisionSchema } from '@askaround/common/schemas/verification';
import { z } from 'zod';
import { changeBusiness, submitApplication } from './applications.js';
import { decideApplication, listQueue, readForReview } from './reviews.js';

export const routes = [
  // Changes only the fields that are sent. A new name goes back to the reviewers.
  {
    method: 'patch',
    path: '/businesses/:id',
    body: businessChangeSchema,
    handle: (ctx) => changeBusiness(ctx, ctx.params.id, ctx.body),
  },
  // Applies for the verified tag, in place of any application that is still waiting.
  {
    method: 'post',
    path: '/businesses/:id/verification',
    body: applicationSchema,
    handle: (ctx) => submitApplication(ctx, ctx.params.id, ctx.body),
  },
  // The reviewers' queue.
  {
    method: 'get',
    path: '/verifications',
    query: z.object(paging),
    handle: (ctx) => listQueue(ctx, ctx.query),
  },
  // One application with its documents, for a reviewer.
  { method: 'get', path: '/verifications/:id', handle: (ctx) => readForReview(ctx, ctx.params.id) },
  // Approves, or rejects with a reason that the owner sees.
  {
    method: 'post',
    path: '/verifications/:id/decision',
    body: decisionSchema,
    handle: (ctx) => decideApplication(ctx, ctx.params.id, ctx.body),
  },
];
