import { readBusiness, updateBusiness } from '../catalogue/businesses.js';
import { requireOwner } from '../catalogue/owners.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';
import { requireOwnUploads } from '../media/uploads.js';

export const APPLICATION = `id, business_id, business_name, previous_name, doc_urls, status, reason,
  reviewer_id, created_at, decided_at`;

/** Sets where a business stands, and refreshes the screens of its owner and the reviewers. */
export async function setStanding(ctx, business, verification, reason = null) {
  const { db } = ctx;
  await db.rows('UPDATE businesses SET verification = $2, reject_reason = $3 WHERE id = $1', [
    business.id,
    verification,
    reason,
  ]);
  const reviewers = await db.row('SELECT ARRAY(SELECT id FROM users WHERE is_reviewer) AS ids');
  emitCacheInvalidation(ctx, reviewers.ids, 'Verification');
  emitCacheInvalidation(ctx, [business.ownerId], 'Business', 'Product');
}

async function joinQueue(ctx, business, docUrls, previousName = null) {
  const { db } = ctx;
  await db.rows(
    `UPDATE verification_applications SET status = 'replaced'
     WHERE business_id = $1 AND status = 'pending'`,
    [business.id],
  );
  await setStanding(ctx, business, 'pending');
  return db.row(
    `INSERT INTO verification_applications (business_id, business_name, doc_urls, previous_name)
     VALUES ($1, $2, $3, nullif($4, $2)) RETURNING ${APPLICATION}`,
    [business.id, business.name, docUrls, previousName],
  );
}

export async function apply(ctx, businessId, docUrls) {
  const business = await requireOwner(ctx, businessId, { lock: true });
  if (business.verification === 'verified') throw new ApiError('already_verified');
  await requireOwnUploads(ctx, docUrls, 'document', 'docUrls');
  return joinQueue(ctx, business, docUrls);
}

/** Changes a business. A verified or pending one that takes a new name is reviewed again. */
export async function changeBusiness(ctx, businessId, changes) {
  const before = await requireOwner(ctx, businessId, { lock: true });
  await updateBusiness(ctx, businessId, changes);

  const { name = before.name } = changes;
  if (name !== before.name && ['pending', 'verified'].includes(before.verification)) {
    // A business that was loaded in bulk may be verified without ever having applied.
    const { docUrls = [], sentFor = before.name } =
      (await ctx.db.row(
        `SELECT doc_urls, coalesce(previous_name, business_name) AS sent_for
         FROM verification_applications WHERE business_id = $1 ORDER BY seq DESC LIMIT 1`,
        [businessId],
      )) ?? {};
    await joinQueue(ctx, { ...before, name }, docUrls, sentFor);
  }
  return readBusiness(ctx, businessId);
}
