import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { findUploads } from '../media/uploads.js';
import { notifyUser } from '../notifications/index.js';
import { APPLICATION_COLUMNS, setVerificationStatus } from './applications.js';
import { requireReviewer } from './reviewers.js';

/** Waiting applications, oldest first, leaving out the reviewer's own. */
export async function listQueue(ctx, { limit, cursor }) {
  requireReviewer(ctx);
  const rows = await ctx.db.rows(
    `SELECT ${APPLICATION_COLUMNS}, seq FROM verification_applications
     WHERE status = 'pending' AND seq > $2
       AND business_id NOT IN (SELECT id FROM businesses WHERE owner_id = $1)
     ORDER BY seq LIMIT $3`,
    [ctx.user.id, readCursor(cursor) ?? 0, limit + 1],
  );
  return toSeqPage(rows, limit);
}

async function requireApplication(db, applicationId) {
  const application = await db.row(
    `SELECT ${APPLICATION_COLUMNS} FROM verification_applications WHERE id = $1`,
    [applicationId],
  );
  if (!application) throw new ApiError('not_found');
  return application;
}

/** An application with what a reviewer checks its documents against. */
export async function readForReview(ctx, applicationId) {
  const { db } = ctx;
  requireReviewer(ctx);
  const application = await requireApplication(db, applicationId);
  const applicant = await db.row(
    `SELECT users.name AS owner_name, businesses.categories, businesses.logo_url
     FROM businesses JOIN users ON users.id = owner_id WHERE businesses.id = $1`,
    [application.businessId],
  );
  const lastDecision = await db.row(
    `SELECT reason FROM verification_applications
     WHERE business_id = $1 AND decided_at IS NOT NULL
       AND seq < (SELECT seq FROM verification_applications WHERE id = $2)
     ORDER BY seq DESC LIMIT 1`,
    [application.businessId, applicationId],
  );
  const files = await findUploads(db, application.docUrls);
  const documents = application.docUrls.map((url, index) => ({
    url,
    kind: application.docKinds[index] ?? null,
    contentType: files.find((file) => file.url === url)?.contentType,
  }));
  return { ...application, ...applicant, previousReason: lastDecision?.reason ?? null, documents };
}

export async function decideApplication(ctx, applicationId, { approve, reason }) {
  const { db, user } = ctx;
  requireReviewer(ctx);
  // A rename takes the same lock, so the application is read only once that has settled.
  const business = await db.row(
    `SELECT id, owner_id FROM businesses
     WHERE id = (SELECT business_id FROM verification_applications WHERE id = $1)
     FOR NO KEY UPDATE`,
    [applicationId],
  );
  const { status } = await requireApplication(db, applicationId);
  if (business.ownerId === user.id) throw new ApiError('own_application');
  if (status === 'replaced') throw new ApiError('application_replaced');
  if (status !== 'pending') throw new ApiError('already_decided');

  const outcome = approve ? ['verified', null] : ['rejected', reason];
  await setVerificationStatus(ctx, business, ...outcome);
  await notifyUser(ctx, {
    userId: business.ownerId,
    kind: approve ? 'verification_approved' : 'verification_rejected',
    role: 'owner',
    businessId: business.id,
    subjectId: business.id,
    values: approve ? {} : { reason },
  });
  return db.row(
    `UPDATE verification_applications
     SET reviewer_id = $2, status = $3, reason = $4, decided_at = now()
     WHERE id = $1 RETURNING ${APPLICATION_COLUMNS}`,
    [applicationId, user.id, ...outcome],
  );
}

/** Reviewers may read a document once it has been sent with an application. */
export async function mayRead({ db, user }, file) {
  if (file.purpose !== 'document' || !user.isReviewer) return false;
  const sent = await db.row(
    `SELECT 1 FROM verification_applications JOIN businesses ON businesses.id = business_id
     WHERE owner_id = $1 AND $2 = ANY (doc_urls) LIMIT 1`,
    [file.ownerId, file.url],
  );
  return Boolean(sent);
}
