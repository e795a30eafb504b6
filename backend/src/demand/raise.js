import { RAISE_HOURS } from '@askaround/common/credits';
import { ApiError } from '../core/apiError.js';
import { readOwnRequest } from './buyerView.js';
import { emitRequestChange } from './reach.js';
import { lockOwnOpenRequest } from './states.js';

/**
 * Pins the caller's request first in feeds, until it ends at the latest, and returns it. The
 * spending domain takes the payment in the same transaction.
 */
export async function raiseRequest(ctx, requestId) {
  const request = await lockOwnOpenRequest(ctx, requestId);
  if (request.raised) throw new ApiError('already_raised');
  await ctx.db.rows(
    `UPDATE requests SET raised_until = least(now() + make_interval(hours => $2), expires_at)
     WHERE id = $1`,
    [requestId, RAISE_HOURS],
  );
  const businesses = await emitRequestChange(ctx, request);
  return readOwnRequest(ctx, requestId, businesses.length);
}
