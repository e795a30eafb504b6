import { z } from 'zod';
import { CATEGORIES } from '../categories.js';
import { LIMITS } from '../limits.js';

const INVALID_PHONE = {
  en: 'Enter a phone number of 6 to 15 digits.',
  fr: 'Saisissez un numéro de 6 à 15 chiffres.',
};

// Anything but spaces, control and format characters, combining marks, Hangul fillers and the
// blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u3164\uffa0\u2800]/u;

// PostgreSQL stores neither NUL nor half a surrogate pair; both come only from bad pastes.
const removeUnstorable = (value) => value.replace(/[\0\ud800-\udfff]/gu, '');

const clearIfInvisible = (value) => (VISIBLE_CHARACTER.test(value) ? value : '');

/** Trimmed text that a person typed. Text with no visible character is empty. */
export const text = (min, max) =>
  z.string().overwrite(removeUnstorable).overwrite(clearIfInvisible).trim().min(min).max(max);

/** A code or number, without the spaces, dashes and invisible marks that it is pasted with. */
export const compactText = text(0, 60).overwrite((value) =>
  value.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}.()]/gu, ''),
);

/** Digits with an optional leading plus. Blank gives null. */
export const phone = z
  .string()
  // The bracketed trunk prefix of "+234 (0) 801…" is not dialled.
  .overwrite((value) => value.replace(/(\+\d{1,3}) ?\(0\)/, '$1'))
  .pipe(compactText)
  .refine((value) => /^(\+?\d{6,15})?$/.test(value), { params: INVALID_PHONE })
  .transform((value) => value || null);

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
