import { ApiError } from '../core/apiError.js';

/**
 * The caller's own business, `{id, ownerId, name, categories, verification}`, or throws.
 * With `lock`, other changes to it wait for this transaction; orders and chats don't.
 */
export async function requireOwner({ db, user }, businessId, { lock = false } = {}) {
  const business = await db.row(
    `SELECT id, owner_id, name, categories, verification FROM businesses WHERE id = $1
     ${lock ? 'FOR NO KEY UPDATE' : ''}`,
    [businessId],
  );
  if (!business) throw new ApiError('not_found');
  if (business.ownerId !== user.id) throw new ApiError('forbidden');
  return business;
}

/** Locks and returns the business of a branch or product that the caller owns. */
export async function lockBusinessOf(ctx, table, id) {
  const row = await ctx.db.row(`SELECT business_id FROM ${table} WHERE id = $1`, [id]);
  return requireOwner(ctx, row?.businessId, { lock: true });
}
