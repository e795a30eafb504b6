import { z } from 'zod';
import { BOOST_DAYS, EVENTS_PER_BATCH, PACKS } from '../credits.js';
import { choice, id, numeric, text } from './fields.js';

export const topUpSchema = z.object({
  packId: choice(PACKS.map((pack) => pack.id)),
  store: text(1, 20).toLowerCase(),
  // Apple's receipts carry three certificates.
  receipt: text(1, 20_000),
});

export const spendSchema = z
  .looseObject({ kind: choice(['boost', 'raise']) })
  .pipe(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('boost'), productId: id, days: numeric(z.literal(BOOST_DAYS)) }),
      z.object({ kind: z.literal('raise'), requestId: id }),
    ]),
  );

export const productEventsSchema = z.object({
  events: z
    .array(z.object({ productId: id, kind: choice(['impression', 'open']) }))
    .max(EVENTS_PER_BATCH),
});
