import { RAISE_HOURS } from '@askaround/common/credits';
import { refusal } from '../core/refusal.js';
import { lockOwnOpenRequest } from './states.js';

/** Pins the caller's request first in feeds, and returns it. The caller of this takes payment. */
export async function raiseRequest(ctx, requestId) {
  const request = await lockOwnOpenRequest(ctx, requestId);
  if (request.raised) throw refusal('already_raised');
  return ctx.db.row(
    `UPDATE requests SET raised_until = now() + make_interval(hours => $2)
     WHERE id = $1 RETURNING id, raised_until`,
    [requestId, RAISE_HOURS],
  );
}
