import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { choice, compactText, email, phone, text } from './fields.js';

const SIX_DIGITS = { en: 'Enter the six digits.', fr: 'Saisissez les six chiffres.' };

const name = text(1, 80);

export const emailCodeSchema = z.object({ email });

export const verifyCodeSchema = z.object({
  email,
  code: compactText.refine((code) => /^\d{6}$/.test(code), { params: SIX_DIGITS }),
});

export const socialSchema = z.object({ provider: choice(['google']), idToken: text(1, 8000) });

export const referralSchema = z.object({ code: compactText.min(1).toUpperCase() });

export const welcomeSchema = z.object({ name, code: compactText });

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
