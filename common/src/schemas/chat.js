import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { choice, id, mediaUrl, paging, text } from './fields.js';

const ONE_SUBJECT = {
  en: 'Give exactly one of businessId, offerId and orderId.',
  fr: 'Indiquez un seul champ parmi businessId, offerId et orderId.',
};
const NOT_EMPTY = {
  en: 'Write a message or add a photo.',
  fr: 'Écrivez un message ou ajoutez une photo.',
};
const ONE_EMOJI = { en: 'Choose one emoji.', fr: 'Choisissez un seul émoji.' };

// A flag, a keycap, or pictures joined into one, each with its skin tone or variant.
const EMOJI =
  /^(\p{Regional_Indicator}{2}|[#*\d]\ufe0f?\u20e3|((^|\u200d)\p{Extended_Pictographic}(\p{Emoji_Modifier}|\ufe0f|[\u{e0020}-\u{e007f}])*)+)$/u;

export const conversationSchema = z
  .object({ businessId: id, offerId: id, orderId: id, productId: id })
  .partial()
  .refine(
    ({ productId, ...subjectIds }) => Object.values(subjectIds).filter(Boolean).length === 1,
    { params: ONE_SUBJECT },
  );

/** Selects the caller's conversations on one `side`, or as the owner of one business. */
export const conversationFilterSchema = z.object({
  side: choice(['buyer', 'business']).optional(),
  businessId: id.optional(),
});

export const conversationListSchema = conversationFilterSchema.extend(paging);

export const blockSchema = z.object({ cancelOrders: z.boolean().optional() });

export const messageSchema = z
  .object({
    conversationId: id,
    clientId: text(1, 100),
    body: text(0, LIMITS.messageChars).nullish(),
    photoUrl: mediaUrl.nullish(),
    productId: id.nullish(),
  })
  .refine(({ body, photoUrl }) => body || photoUrl, { path: ['body'], params: NOT_EMPTY });

export const receiptSchema = z.object({ conversationId: id, messageId: id });

/** A null or empty `emoji` removes the reaction. */
export const reactionSchema = z.object({
  messageId: id,
  emoji: text(0, 32)
    .refine((emoji) => !emoji || EMOJI.test(emoji), {
      params: ONE_EMOJI,
      when: ({ issues }) => issues.length === 0,
    })
    .nullable(),
});
