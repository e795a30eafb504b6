import { RAISE_HOURS } from '@askaround/common/credits';
import { ApiError } from '../core/apiError.js';
import { announceChange } from './reach.js';
import { readOwnRequest } from './requests.js';
import { lockOwnOpenRequest } from './states.js';

/** Pins the caller's request first in feeds, and returns it. Spending takes the payment. */
export async function raiseRequest(ctx, requestId) {
  const request = await lockOwnOpenRequest(ctx, requestId);
  if (request.raised) throw new ApiError('already_raised');
  await ctx.db.rows(
    'UPDATE requests SET raised_until = now() + make_interval(hours => $2) WHERE id = $1',
    [requestId, RAISE_HOURS],
  );
  await announceChange(ctx, request);
  return readOwnRequest(ctx, requestId);
}
