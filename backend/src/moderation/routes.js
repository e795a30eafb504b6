import { paging } from '@askaround/common/schemas/fields';
import {
  moderationDecisionSchema,
  reportListSchema,
  reportSchema,
} from '@askaround/common/schemas/moderation';
import { z } from 'zod';
import { decideReport, listOwnDecisions } from './decisions.js';
import { createReport } from './reports.js';
import { listReports, readReport } from './review.js';

export const routes = [
  // Reports a product, business, request or conversation that the caller can see.
  {
    method: 'post',
    path: '/reports',
    body: reportSchema,
    rate: 'too_many_reports',
    handle: (ctx) => createReport(ctx, ctx.body),
  },
  // The reviewers' queue, or with `status=closed` its history.
  {
    method: 'get',
    path: '/reports',
    query: reportListSchema,
    handle: (ctx) => listReports(ctx, ctx.query),
  },
  // One report with its evidence, for a reviewer.
  { method: 'get', path: '/reports/:id', handle: (ctx) => readReport(ctx, ctx.params.id) },
  // Dismisses a report, hides or shows its subject, or suspends or restores the account.
  {
    method: 'post',
    path: '/reports/:id/decision',
    body: moderationDecisionSchema,
    handle: (ctx) => decideReport(ctx, ctx.params.id, ctx.body),
  },
  // The decisions about the caller, with their reasons.
  {
    method: 'get',
    path: '/me/moderation',
    query: z.object(paging),
    allowSuspended: true,
    handle: (ctx) => listOwnDecisions(ctx, ctx.query),
  },
];
