import { ApiError } from '../core/apiError.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { notifyUser } from '../notifications/index.js';
import { invalidateForReviewers, requireReviewer } from '../verification/reviewers.js';
import { setAccountSuspended, setSubjectHidden } from './enforcement.js';
import { readReport } from './review.js';

async function applySubjectDecision(ctx, report, { action, reason }) {
  const { subject, subjectId, ownerId, ownerRole, businessId, title } = report;
  const isHidden = action === 'hide';
  await setSubjectHidden(ctx, report, isHidden ? reason : null);
  await notifyUser(ctx, {
    userId: ownerId,
    kind: `${subject}_${isHidden ? 'hidden' : 'restored'}`,
    // The owner of a deleted business no longer has that role.
    role: businessId ? ownerRole : 'buyer',
    businessId,
    subjectId,
    values: { reason, title: subject === 'product' ? title : undefined },
  });
}

async function applyAccountDecision(ctx, { ownerId }, { action, reason }) {
  const isSuspended = action === 'suspend';
  await setAccountSuspended(ctx, ownerId, isSuspended ? reason : null);
  await notifyUser(ctx, {
    userId: ownerId,
    kind: isSuspended ? 'account_suspended' : 'account_restored',
    role: 'buyer',
    subjectId: ownerId,
    values: { reason },
  });
}

/** Records and applies a decision, which closes every open report of the same subject and owner. */
export async function decideReport(ctx, reportId, { action, reason }) {
  const { db, user } = ctx;
  requireReviewer(ctx);
  // Serializes the decisions about one account.
  await db.rows(
    'SELECT FROM users WHERE id = (SELECT owner_id FROM reports WHERE id = $1) FOR NO KEY UPDATE',
    [reportId],
  );
  const report = await readReport(ctx, reportId);
  if (!report.actions.includes(action)) throw new ApiError('decision_unavailable');

  const decision = await db.row(
    `INSERT INTO moderation_decisions (report_id, reviewer_id, action, reason)
     VALUES ($1, $2, $3, $4) RETURNING id, report_id, reviewer_id, action, reason, created_at`,
    [reportId, user.id, action, reason],
  );
  await db.rows(
    `UPDATE reports SET status = 'closed' WHERE subject_id = $1 AND owner_id = $2 AND status = 'open'`,
    [report.subjectId, report.ownerId],
  );
  if (['hide', 'unhide'].includes(action)) await applySubjectDecision(ctx, report, decision);
  if (['suspend', 'restore'].includes(action)) await applyAccountDecision(ctx, report, decision);
  if (action !== 'dismiss') {
    emitCacheInvalidation(ctx, [report.ownerId], 'Business', 'Product', 'Report');
  }
  await invalidateForReviewers(ctx, 'Report');
  return decision;
}

/** What staff have done about the caller, newest first. It names no reporter and no reviewer. */
export async function listOwnDecisions({ db, user }, { limit, cursor }) {
  const rows = await db.rows(
    `SELECT decisions.seq, decisions.id, action, decisions.reason, decisions.created_at, subject, title
     FROM moderation_decisions AS decisions JOIN reports ON reports.id = report_id
     WHERE owner_id = $1 AND action <> 'dismiss' AND ($2::bigint IS NULL OR decisions.seq < $2)
     ORDER BY decisions.seq DESC LIMIT $3`,
    [user.id, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit);
}
