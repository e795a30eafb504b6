import { RAISE_CREDITS, RAISE_HOURS } from '@askaround/common/credits';
import { refusal } from '../core/refusal.js';
import { announce } from '../core/sockets.js';
import { spendCredits } from '../credits/ledger.js';
import { lockOwnOpenRequest } from './states.js';

/** Pins the caller's request first in feeds. Returns the ledger line, with `raisedUntil`. */
export async function raiseRequest(ctx, requestId) {
  const request = await lockOwnOpenRequest(ctx, requestId);
  if (request.raised) throw refusal('already_raised');
  const line = await spendCredits(ctx, 'raise', RAISE_CREDITS, requestId);
  const { raisedUntil } = await ctx.db.row(
    `UPDATE requests SET raised_until = now() + make_interval(hours => $2)
     WHERE id = $1 RETURNING raised_until`,
    [requestId, RAISE_HOURS],
  );
  announce(ctx, [request.buyerId], 'stale', { tags: ['Request'] });
  return { ...line, requestId, raisedUntil };
}
