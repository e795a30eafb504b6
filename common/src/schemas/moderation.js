import { z } from 'zod';
import { choice, id, paging, text } from './fields.js';

export const REPORT_SUBJECTS = ['product', 'business', 'request', 'conversation'];
export const REPORT_REASONS = ['scam', 'illegal', 'abuse', 'spam', 'other'];
export const MODERATION_ACTIONS = ['dismiss', 'hide', 'unhide', 'suspend', 'restore'];
/** The actions that need a reason. */
export const SANCTIONS = ['hide', 'suspend'];

const NOTE_CHARS = 500;

export const reportSchema = z
  .object({
    subject: choice(REPORT_SUBJECTS),
    subjectId: id,
    reason: choice(REPORT_REASONS),
    note: text(0, NOTE_CHARS).default(''),
  })
  .refine(({ reason, note }) => reason !== 'other' || note, {
    path: ['note'],
    params: { en: 'Say what is wrong.', fr: 'Dites ce qui ne va pas.' },
  });

export const reportListSchema = z.object({
  status: choice(['open', 'closed']).default('open'),
  ...paging,
});

export const moderationDecisionSchema = z
  .object({ action: choice(MODERATION_ACTIONS), reason: text(0, NOTE_CHARS).default('') })
  .refine(({ action, reason }) => !SANCTIONS.includes(action) || reason, {
    path: ['reason'],
    params: { en: 'Give the owner a reason.', fr: 'Donnez un motif au propriétaire.' },
  });
