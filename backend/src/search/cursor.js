import { id, latitude, longitude } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { readCursor, writeCursor } from '../core/paging.js';
import { interpretationSchema } from './words/index.js';

const timestamp = z.iso.datetime({ offset: true }).startsWith('2');

/** What page one fixes for all later pages. */
export const firstPageSchema = z.object({
  lat: latitude,
  lng: longitude,
  startedAt: timestamp,
  boostClock: timestamp,
});

/** The fields of a row that a cursor needs to continue after it. */
export const rowPositionSchema = z.object({
  boosted: z.boolean(),
  metres: z.int().min(0).max(1e6),
  businessId: id,
  slot: z.int().min(0).max(32_767),
  seq: z.int(),
});

const cursorSchema = firstPageSchema.extend({
  interpretation: interpretationSchema.optional(),
  levelIndex: z.int().min(0),
  after: rowPositionSchema.optional(),
});

/** The cursor's fields, or null on page one. */
export const readSearchCursor = (cursor) => readCursor(cursor, cursorSchema);

/** Encodes the cursor's fields of `values`, and drops the others. */
export const writeSearchCursor = (values) => writeCursor(cursorSchema.parse(values));
