import { id, latitude, longitude, text } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { readCursor, writeCursor } from '../core/paging.js';

/** The fields of a row that a cursor needs to continue after it. */
export const rowPosition = z.object({
  boosted: z.boolean(),
  metres: z.int().min(0).max(1e6),
  businessId: id,
  slot: z.int32(),
  seq: z.int(),
});

const cursorSchema = z.compile(
  z.object({
    lat: latitude,
    lng: longitude,
    clock: z.int().min(0),
    amended: z.object({ text: text(0, 4000), prefix: z.boolean() }).optional(),
    isSparse: z.boolean(),
    after: rowPosition,
  }),
);

/** What page one fixed and where the last page ended, or null on page one. */
export const readSearchCursor = (cursor) => readCursor(cursor, cursorSchema);

export function writeSearchCursor({ lat, lng, amended }, { clock, isSparse }, lastRow) {
  const { boosted, metres, businessId, slot, seq } = lastRow;
  const after = { boosted, metres, businessId, slot, seq };
  return writeCursor({ lat, lng, clock, amended, isSparse, after });
}
