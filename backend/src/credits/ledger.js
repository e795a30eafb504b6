import { ApiError } from '../core/apiError.js';
import { readCursor, toSeqPage } from '../core/paging.js';
import { emitCacheInvalidation } from '../core/sockets.js';

const LINE_COLUMNS = `id, user_id, amount, kind, ref_id, title, business_name, reason, note,
  created_at`;

/**
 * The only place where a balance changes: one statement updates it and inserts its line.
 * `details` may hold the line's `title`, `businessName`, `reason` and `note`.
 */
async function insertLine(db, userId, kind, amount, refId, details = {}) {
  const { title, businessName, reason, note } = details;
  const line = await db.row(
    `WITH account AS (
       UPDATE users SET credit_balance = credit_balance + $3
       WHERE id = $1 AND credit_balance + $3 >= 0
       RETURNING credit_balance
     )
     INSERT INTO credit_lines (user_id, kind, amount, ref_id, title, business_name, reason, note)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8 FROM account
     RETURNING ${LINE_COLUMNS}, (SELECT credit_balance FROM account) AS balance`,
    [userId, kind, amount, refId, title, businessName, reason, note],
  );
  if (!line) throw new ApiError(amount < 0 ? 'not_enough_credits' : 'not_found');
  return line;
}

async function writeLine(ctx, userId, kind, amount, refId, details) {
  const line = await insertLine(ctx.db, userId, kind, amount, refId, details);
  emitCacheInvalidation(ctx, [userId], 'Me', 'Credits');
  return line;
}

/** Returns the new line, with the `balance` after it. */
export const addCredits = (ctx, userId, kind, credits, refId, details) =>
  writeLine(ctx, userId, kind, credits, refId, details);

/** Charges the caller. Call it in the purchase's transaction, so that an error rolls back both. */
export const spendCredits = (ctx, kind, credits, refId, details) =>
  writeLine(ctx, ctx.user.id, kind, -credits, refId, details);

/** Returns credits that were spent on `refId`, with the title and business of its last charge. */
export async function refundCredits(ctx, userId, credits, refId) {
  const charge = await ctx.db.row(
    `SELECT title, business_name FROM credit_lines
     WHERE user_id = $1 AND ref_id = $2 ORDER BY seq DESC LIMIT 1`,
    [userId, refId],
  );
  return writeLine(ctx, userId, 'refund', credits, refId, charge);
}

/** For the staff command, which has no sockets: the app shows the grant at its next fetch. */
export const grantCredits = (db, userId, credits, note) =>
  insertLine(db, userId, 'topup', credits, null, { reason: 'staff_grant', note });

/** One of the caller's lines, with the current `balance`. */
export const findLine = ({ db, user }, lineId) =>
  db.row(
    `SELECT ${LINE_COLUMNS}, (SELECT credit_balance FROM users WHERE users.id = user_id) AS balance
     FROM credit_lines WHERE id = $1 AND user_id = $2`,
    [lineId, user.id],
  );

export async function listLines(db, userId, { limit, cursor }) {
  const rows = await db.rows(
    `SELECT seq, ${LINE_COLUMNS} FROM credit_lines
     WHERE user_id = $1 AND ($2::bigint IS NULL OR seq < $2)
     ORDER BY seq DESC LIMIT $3`,
    [userId, readCursor(cursor), limit + 1],
  );
  return toSeqPage(rows, limit);
}
