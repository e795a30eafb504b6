import { ApiError } from '../core/apiError.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { requireReviewer } from '../verification/reviewers.js';

const MAX_DECISIONS = 50;

/** SQL for the reason why staff currently hide `subjectId`, or null if they don't. */
export const selectHiddenReason = (subjectId) => `(
  SELECT CASE WHEN action = 'hide' THEN decisions.reason END
  FROM moderation_decisions AS decisions JOIN reports AS decided ON decided.id = report_id
  WHERE decided.subject_id = ${subjectId} AND action IN ('hide', 'unhide')
  ORDER BY decisions.seq DESC LIMIT 1)`;

const SUMMARY_COLUMNS = `reports.id, subject, subject_id, reason, title, status, reports.created_at,
  ${selectHiddenReason('reports.subject_id')} IS NOT NULL AS hidden,
  owners.suspended_at IS NOT NULL AS suspended`;

// $1 is the reviewer, who never sees reports about themselves.
const VISIBLE_REPORTS = `reports JOIN users AS owners ON owners.id = owner_id AND owner_id <> $1`;

/** Open reports oldest first, or closed ones newest first. */
export async function listReports(ctx, { status, limit, cursor }) {
  requireReviewer(ctx);
  const [comparison, direction] = status === 'open' ? ['>', 'ASC'] : ['<', 'DESC'];
  const rows = await ctx.db.rows(
    `SELECT seq, ${SUMMARY_COLUMNS} FROM ${VISIBLE_REPORTS}
     WHERE status = $2 AND ($3::bigint IS NULL OR seq ${comparison} $3)
     ORDER BY seq ${direction} LIMIT $4`,
    [ctx.user.id, status, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit);
}

function listAvailableActions({ subject, status, hidden, suspended }) {
  return [
    status === 'open' && 'dismiss',
    !hidden && 'hide',
    // Hiding a request cancels it and declines its offers, which can't be undone.
    hidden && subject !== 'request' && 'unhide',
    suspended ? 'restore' : 'suspend',
  ].filter(Boolean);
}

/** A report, the `actions` that apply to it, and the latest `decisions` about the same account. */
export async function readReport(ctx, reportId) {
  const { db, user } = ctx;
  requireReviewer(ctx);
  const report = await db.row(
    `SELECT ${SUMMARY_COLUMNS}, note, description, photo_urls, messages, business_id,
            (SELECT name FROM businesses WHERE id = business_id AND owner_role = 'owner')
              AS business_name,
            (SELECT email FROM users WHERE id = reporter_id) AS reporter_email,
            owner_id, owner_role, owners.name AS owner_name, owners.email AS owner_email,
            (SELECT count(*) FROM reports WHERE owner_id = owners.id) AS owner_report_count
     FROM ${VISIBLE_REPORTS} WHERE reports.id = $2`,
    [user.id, reportId],
  );
  if (!report) throw new ApiError('not_found');
  const decisions = await db.rows(
    `SELECT decisions.id, action, decisions.reason, decisions.created_at, subject, title,
            (SELECT email FROM users WHERE id = reviewer_id) AS reviewer_email
     FROM moderation_decisions AS decisions JOIN reports ON reports.id = report_id
     WHERE owner_id = $1 ORDER BY decisions.seq DESC LIMIT $2`,
    [report.ownerId, MAX_DECISIONS],
  );
  return { ...report, actions: listAvailableActions(report), decisions };
}

/** Reviewers may read a private photo once it is part of a report. */
export async function mayRead({ db, user }, file) {
  if (!user.isReviewer) return false;
  const report = await db.row(
    `SELECT true FROM ${VISIBLE_REPORTS}
     WHERE $2 IN (owner_id, reporter_id) AND $3 = ANY (photo_urls) LIMIT 1`,
    [user.id, file.ownerId, file.url],
  );
  return Boolean(report);
}
