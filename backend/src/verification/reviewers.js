import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';

export function requireReviewer({ user }) {
  if (!user.isReviewer) throw new ApiError('forbidden');
}

export async function invalidateForReviewers(ctx, tag) {
  const { ids } = await ctx.db.row('SELECT ARRAY(SELECT id FROM users WHERE is_reviewer) AS ids');
  emitCacheInvalidation(ctx, ids, tag);
}
