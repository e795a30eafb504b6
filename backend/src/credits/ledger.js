import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { emitCacheInvalidation } from '../core/sockets.js';

const LINE = 'id, user_id, amount, kind, ref_id, created_at';

/** The only place where a balance changes: one statement moves it and writes its line. */
async function writeLine(ctx, userId, kind, amount, refId) {
  const line = await ctx.db.row(
    `WITH account AS (
       UPDATE users SET credit_balance = credit_balance + $3
       WHERE id = $1 AND credit_balance + $3 >= 0
       RETURNING credit_balance
     )
     INSERT INTO credit_lines (user_id, kind, amount, ref_id) SELECT $1, $2, $3, $4 FROM account
     RETURNING ${LINE}, (SELECT credit_balance FROM account) AS balance`,
    [userId, kind, amount, refId],
  );
  if (!line) throw new ApiError(amount < 0 ? 'not_enough_credits' : 'not_found');
  emitCacheInvalidation(ctx, [userId], 'Me', 'Credits');
  return line;
}

/** Returns the new line, with the `balance` after it. */
export const addCredits = (ctx, userId, kind, credits, refId) =>
  writeLine(ctx, userId, kind, credits, refId);

/** Charges the caller. Call it in the transaction of what is bought, so a refusal undoes both. */
export const spendCredits = (ctx, kind, credits, refId) =>
  writeLine(ctx, ctx.user.id, kind, -credits, refId);

/** One of the caller's lines, with today's `balance`. */
export const findLine = ({ db, user }, lineId) =>
  db.row(
    `SELECT ${LINE}, (SELECT credit_balance FROM users WHERE users.id = user_id) AS balance
     FROM credit_lines WHERE id = $1 AND user_id = $2`,
    [lineId, user.id],
  );

export async function listLines({ db, user }, { limit, cursor }) {
  const rows = await db.rows(
    `SELECT seq, ${LINE} FROM credit_lines
     WHERE user_id = $1 AND ($2::bigint IS NULL OR seq < $2)
     ORDER BY seq DESC LIMIT $3`,
    [user.id, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit);
}
