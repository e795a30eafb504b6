import { ApiError } from '../core/apiError.js';
import { invalidateForReviewers } from '../verification/reviewers.js';
import { takeSnapshot } from './snapshots.js';

/** Files a report. Repeating one that is still open replaces its reason and note. */
export async function createReport(ctx, { subject, subjectId, reason, note }) {
  const { db, user } = ctx;
  const { ownerId, ownerRole, businessId, title, description, photoUrls, messages } =
    await takeSnapshot(ctx, subject, subjectId);
  if (ownerId === user.id) throw new ApiError('own_report_subject');

  await invalidateForReviewers(ctx, 'Report');
  return db.row(
    `INSERT INTO reports (subject, subject_id, reporter_id, reason, note, owner_id, owner_role,
                          business_id, title, description, photo_urls, messages)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (subject_id, reporter_id) WHERE status = 'open'
     DO UPDATE SET reason = excluded.reason, note = excluded.note
     RETURNING id, subject, subject_id, reason, note, created_at`,
    [
      ...[subject, subjectId, user.id, reason, note, ownerId, ownerRole],
      ...[businessId, title, description, photoUrls, JSON.stringify(messages)],
    ],
  );
}

/** The caller's reports stay for the reviewers, without the caller's notes and chats. */
export const erase = ({ db, user }) =>
  db.rows(
    `UPDATE reports SET note = '', messages = '[]',
       photo_urls = CASE WHEN subject = 'conversation' THEN '{}' ELSE photo_urls END,
       title = CASE WHEN subject = 'conversation' AND owner_role = 'buyer' THEN '' ELSE title END
     WHERE reporter_id = $1`,
    [user.id],
  );
