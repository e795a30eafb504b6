import { z } from 'zod';
import { ApiError } from './apiError.js';

export const writeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** The value in a cursor, or null on page one. Most lists page by one whole number. */
export function readCursor(cursor, schema = z.int()) {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new ApiError('bad_cursor');
  }
}

/** Makes a list reply from rows that were fetched with `LIMIT limit + 1`. */
export function toPage(rows, limit, cursorOf, present = (row) => row) {
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: rows.length > limit ? writeCursor(cursorOf(rows[limit - 1])) : null,
  };
}

/** The same for rows in order of `seq`, which goes into the cursor and not into the items. */
export const toSeqPage = (rows, limit, present = (row) => row) =>
  toPage(
    rows,
    limit,
    ({ seq }) => seq,
    ({ seq, ...row }) => present(row),
  );
