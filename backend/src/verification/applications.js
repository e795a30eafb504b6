import { readBusiness, updateBusiness } from '../catalogue/businesses.js';
import { requireOwner } from '../catalogue/owners.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { requireOwnUploads } from '../media/uploads.js';
import { invalidateForReviewers } from './reviewers.js';

export const APPLICATION_COLUMNS = `id, business_id, business_name, previous_name, doc_urls,
  doc_kinds, status, reason, reviewer_id, created_at, decided_at`;

/** Sets a business's status, and refreshes the screens of its owner and the reviewers. */
export async function setVerificationStatus(ctx, business, verification, reason = null) {
  const { db } = ctx;
  await db.rows('UPDATE businesses SET verification = $2, reject_reason = $3 WHERE id = $1', [
    business.id,
    verification,
    reason,
  ]);
  await invalidateForReviewers(ctx, 'Verification');
  emitCacheInvalidation(ctx, [business.ownerId], 'Business', 'Product');
}

async function enqueueApplication(ctx, business, { docUrls, docKinds }, previousName = null) {
  const { db } = ctx;
  await db.rows(
    `UPDATE verification_applications SET status = 'replaced'
     WHERE business_id = $1 AND status = 'pending'`,
    [business.id],
  );
  await setVerificationStatus(ctx, business, 'pending');
  return db.row(
    `INSERT INTO verification_applications
       (business_id, business_name, doc_urls, doc_kinds, previous_name)
     VALUES ($1, $2, $3, $4, nullif($5, $2)) RETURNING ${APPLICATION_COLUMNS}`,
    [business.id, business.name, docUrls, docKinds, previousName],
  );
}

export async function submitApplication(ctx, businessId, { docUrls, docKinds }) {
  const business = await requireOwner(ctx, businessId, { lock: true });
  if (business.verification === 'verified') throw new ApiError('already_verified');
  await requireOwnUploads(ctx, docUrls, 'document', 'docUrls');
  return enqueueApplication(ctx, business, { docUrls, docKinds });
}

/** Changes a business. A verified or pending one that takes a new name is reviewed again. */
export async function changeBusiness(ctx, businessId, changes) {
  const before = await requireOwner(ctx, businessId, { lock: true });
  await updateBusiness(ctx, businessId, changes);

  const { name = before.name } = changes;
  if (name !== before.name && ['pending', 'verified'].includes(before.verification)) {
    // A business that was loaded in bulk may be verified without ever having applied.
    const {
      docUrls = [],
      docKinds = [],
      submittedName = before.name,
    } = (await ctx.db.row(
      `SELECT doc_urls, doc_kinds, coalesce(previous_name, business_name) AS submitted_name
         FROM verification_applications WHERE business_id = $1 ORDER BY seq DESC LIMIT 1`,
      [businessId],
    )) ?? {};
    await enqueueApplication(ctx, { ...before, name }, { docUrls, docKinds }, submittedName);
  }
  return readBusiness(ctx, businessId);
}
