import { z } from 'zod';
import { choice, mediaUrl, text } from './fields.js';

const MAX_FILES = 6;

const NEEDS_FILE = { en: 'Add a photo or a PDF.', fr: 'Ajoutez une photo ou un PDF.' };
const NEEDS_REASON = {
  en: 'Say why, so that the owner can put it right.',
  fr: 'Indiquez le motif, pour que le propriétaire puisse y remédier.',
};

export const DOCUMENT_KINDS = ['registration', 'identity'];

/** `docKinds`, if given, says which document each of `docUrls` belongs to. */
export const applicationSchema = z
  .object({
    docUrls: z
      .array(mediaUrl)
      .min(1)
      .max(MAX_FILES)
      .overwrite((urls) => [...new Set(urls)]),
    docKinds: z.array(choice(DOCUMENT_KINDS)).default([]),
  })
  .refine(({ docUrls, docKinds }) => [0, docUrls.length].includes(docKinds.length), {
    path: ['docKinds'],
  });

const document = z
  .object({ photos: z.array(mediaUrl), pdf: z.object({ uri: z.string() }).nullable() })
  .refine(({ photos, pdf }) => pdf || photos.length > 0, { path: ['photos'], params: NEEDS_FILE });

/** An application as its form holds it: each document is photos or a PDF. */
export const documentsSchema = z.object({ registration: document, identity: document });

export const decisionSchema = z
  .object({ approve: z.boolean(), reason: text(0, 500).nullish() })
  .refine(({ approve, reason }) => approve || reason, { path: ['reason'], params: NEEDS_REASON });
