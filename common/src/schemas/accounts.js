import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { choice, compactText, email, phone, text } from './fields.js';

export const CODE_DIGITS = 6;
export const BACKUP_CODE_DIGITS = 16;

const CODE_MESSAGE = {
  en: 'Enter the six digits, or the whole backup code.',
  fr: 'Saisissez les six chiffres, ou le code de secours en entier.',
};

const isSignInCode = (code) =>
  /^\d+$/.test(code) && [CODE_DIGITS, BACKUP_CODE_DIGITS].includes(code.length);

const name = text(1, 80);

export const emailCodeSchema = z.object({ email });

export const verifyCodeSchema = z.object({
  email,
  code: compactText.refine(isSignInCode, { params: CODE_MESSAGE }),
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
