import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { choice, email, text } from './fields.js';

const SIX_DIGITS = { en: 'Enter the six digits.', fr: 'Saisissez les six chiffres.' };
const PHONE = {
  en: 'Enter a phone number of 6 to 15 digits.',
  fr: 'Saisissez un numéro de 6 à 15 chiffres.',
};

// Codes and numbers get pasted with spaces, dashes, invisible marks or full-width digits.
const compact = text(0, 60).overwrite((value) =>
  value.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}.()]/gu, ''),
);

const phone = compact
  .refine((value) => /^(\+?\d{6,15})?$/.test(value), { params: PHONE })
  .transform((value) => value || null);

const name = text(1, 80);

export const emailCodeSchema = z.object({ email });

export const verifyCodeSchema = z.object({
  email,
  code: compact.refine((code) => /^\d{6}$/.test(code), { params: SIX_DIGITS }),
});

export const socialSchema = z.object({ provider: choice(['google']), idToken: text(1, 8000) });

export const referralSchema = z.object({ code: compact.min(1).toUpperCase() });

export const welcomeSchema = z.object({ name, code: compact });

export const profileSchema = z
  .object({
    name,
    phone: phone.nullable(),
    language: choice(LANGUAGES),
    notifications: z
      .object({ badge: z.boolean(), phone: z.boolean(), email: z.boolean() })
      .partial(),
  })
  .partial();
