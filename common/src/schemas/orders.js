import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { optionalTypedCount } from './money.js';
import { amount, choice, email, id, paging, text } from './fields.js';

export const ORDER_STATUSES = ['placed', 'in_transit', 'delivered', 'cancelled'];

// The first leg starts with the owner, and each of the others with a courier.
export const COURIERS_PER_ORDER = LIMITS.legsPerOrder - 1;

const TOO_MANY_LEGS = {
  en: `An order has at most ${LIMITS.legsPerOrder} legs: choose up to ${COURIERS_PER_ORDER} couriers.`,
  fr: `Une commande compte au plus ${LIMITS.legsPerOrder} étapes : choisissez jusqu’à ${COURIERS_PER_ORDER} coursiers.`,
};
const REPEATED_COURIER = {
  en: 'Choose each courier once.',
  fr: 'Choisissez chaque coursier une seule fois.',
};

// The most that a QR code holds, so that any stray code is refused as a wrong one.
const QR_CHARS = 7089;

const quantity = z.int().min(1).max(1_000_000);

const note = text(0, 500);

export const acceptOfferSchema = z.object({
  note: note.nullish().transform((value) => value ?? ''),
});

export const orderNoteSchema = z.object({ note });

export const cancellationSchema = z.object({ restock: z.boolean().optional() });

/** The part of an order that the buyer types. */
export const checkoutSchema = acceptOfferSchema.extend({
  quantity: optionalTypedCount.pipe(quantity),
});

export const orderSchema = acceptOfferSchema.extend({
  productId: id,
  branchId: id,
  quantity,
  unitPrice: amount,
});

export const orderListSchema = z.object({
  role: choice(['buyer', 'owner', 'courier']).optional(),
  businessId: id.optional(),
  status: choice(ORDER_STATUSES).optional(),
  ...paging,
});

export const couriersSchema = z.object({
  userIds: z
    .array(id)
    .refine((ids) => ids.length <= COURIERS_PER_ORDER, { params: TOO_MANY_LEGS })
    .refine((ids) => new Set(ids).size === ids.length, { params: REPEATED_COURIER }),
});

export const scanSchema = z.object({ orderId: id, token: text(1, QR_CHARS).toLowerCase() });

export const invitationSchema = z.object({ email });

export const memberListSchema = z.object({
  status: choice(['invited', 'accepted']).optional(),
  ...paging,
});
