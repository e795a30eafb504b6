import { z } from 'zod';
import { CATEGORIES } from '../categories.js';
import { LIMITS } from '../limits.js';

// PostgreSQL stores neither NUL nor half a surrogate pair; both come only from bad pastes.
const storable = (value) => value.replace(/[\0\ud800-\udfff]/gu, '');

/** Trimmed text that a person typed. */
export const text = (min, max) => z.string().overwrite(storable).trim().min(min).max(max);

/** A number that may arrive as text, in a query or a form. Blank is missing, never zero. */
export const numeric = (schema) =>
  z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    return value.trim() === '' ? undefined : Number(value.replace('−', '-'));
  }, schema);

/** One of a few lower-case words, in any case. */
export const choice = (values) => z.string().trim().toLowerCase().pipe(z.enum(values));

export const id = z.guid().toLowerCase();
export const category = choice(CATEGORIES);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const latitude = numeric(z.number().min(-90).max(90));
export const longitude = numeric(z.number().min(-180).max(180));
export const amount = z.int().min(0).max(LIMITS.amount);
export const mediaUrl = text(1, 400);

/** Spread into the query of any call that returns `{items, nextCursor}`. */
export const paging = {
  limit: numeric(z.int().min(1).max(LIMITS.pageRows).default(20)),
  cursor: text(0, 8000).optional(),
};
