import { z } from 'zod';
import { parseAmount, parseCount } from '../parseAmount.js';

const NOT_A_COUNT = {
  en: 'Enter a whole number, like 12.',
  fr: 'Saisissez un nombre entier, comme 12.',
};

const typedText = z.string().trim().max(40);

const toMinorUnits = (currency) => (typed, context) => {
  if (typed === '') return null;
  const { minor, problem } = parseAmount(typed, currency);
  if (problem) context.issues.push({ code: 'custom', input: typed, params: problem });
  return minor;
};

/** A schema from a typed price to minor units. */
export const typedAmount = (currency) => typedText.min(1).transform(toMinorUnits(currency));

/** The same, for a field that may be left blank, which gives null. */
export const optionalTypedAmount = (currency) =>
  typedText.default('').transform(toMinorUnits(currency));

/** A schema from a typed count, grouped like an amount, to a number. Blank gives null. */
export const optionalTypedCount = typedText
  .refine((typed) => parseCount(typed) !== undefined, { params: NOT_A_COUNT })
  .transform(parseCount);
