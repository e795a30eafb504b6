import { z } from 'zod';
import { CATEGORIES } from '../categories.js';
import { LIMITS } from '../limits.js';
import { optionalTypedAmount, typedAmount } from './money.js';
import { DEFAULT_REQUEST_RADIUS_KM } from '../requestRadius.js';
import { amount, category, id, latitude, longitude, mediaUrl, numeric, text } from './fields.js';

export const REQUEST_CHARS = { min: 10, max: 500 };
export const OFFER_STATUSES = ['sent', 'accepted', 'declined', 'withdrawn', 'expired'];
export const EXPIRY_DAYS = { usual: 7, max: 30 };

const CHECK_OUT = {
  en: 'Check-out must be after check-in.',
  fr: 'Le départ doit être après l’arrivée.',
};
const OUT_OF_RANGE = {
  en: 'Choose one of the days that the calendar offers.',
  fr: 'Choisissez l’un des jours proposés par le calendrier.',
};
const PAST_DAY = {
  en: 'Choose today or a later day.',
  fr: 'Choisissez aujourd’hui ou un jour à venir.',
};
const NOT_ZERO = {
  en: 'Enter an amount above zero.',
  fr: 'Saisissez un montant supérieur à zéro.',
};
const REPAYABLE = {
  en: 'The total repayable cannot be less than the amount lent.',
  fr: 'Le total à rembourser ne peut pas être inférieur au montant prêté.',
};

// A full time stands for the day that it is written on.
const day = z
  .string()
  .trim()
  .overwrite((value) => value.split('T')[0])
  .pipe(z.iso.date());
const dayWithin = ({ first, last }) =>
  day.refine((value) => value >= first && value <= last, { params: OUT_OF_RANGE });
const aboveZero = (schema) => schema.refine((minor) => minor > 0, { params: NOT_ZERO });
const termMonths = numeric(z.int().min(1).max(360));

/** What each category asks for beyond the text. */
export const EXTRAS = {
  stay: z
    .object({ checkIn: day, checkOut: day })
    .refine(({ checkIn, checkOut }) => checkIn < checkOut, {
      path: ['checkOut'],
      params: CHECK_OUT,
    }),
  move: z.object({ pickup: text(1, 200), dropoff: text(1, 200) }),
  cash: z.object({ amount: aboveZero(amount), termMonths }),
  swap: z.object({ offering: text(1, 200) }),
};

export const requestSchema = z.object({
  category,
  text: text(REQUEST_CHARS.min, REQUEST_CHARS.max),
  lat: latitude,
  lng: longitude,
  radiusKm: numeric(z.int().min(1).max(LIMITS.radiusKm).default(DEFAULT_REQUEST_RADIUS_KM)),
  expiryDays: numeric(z.int().min(1).max(EXPIRY_DAYS.max).default(EXPIRY_DAYS.usual)),
  budget: amount.nullish(),
  photos: z.array(mediaUrl).max(LIMITS.photosPerRequest).default([]),
  // Directs the request at this product's seller. Other businesses in reach see it too.
  productId: id.nullish(),
  // Checked against EXTRAS once the category is known.
  extras: z.looseObject({}).nullish(),
});

/** A request as it is typed: amounts are text, and it ends from `days.first` to `days.last`. */
export function requestFormSchema(currency, days) {
  const cash = EXTRAS.cash.extend({ amount: aboveZero(typedAmount(currency)) });
  const stay = EXTRAS.stay.refine(({ checkIn }) => checkIn >= days.today, {
    path: ['checkIn'],
    params: PAST_DAY,
  });
  const buildCategorySchema = (name) =>
    requestSchema.pick({ text: true, photos: true, radiusKm: true }).extend({
      category: z.literal(name).refine(Boolean),
      extras: { ...EXTRAS, cash, stay }[name] ?? z.object({}),
      budget: optionalTypedAmount(currency),
      lastDay: dayWithin(days),
    });
  // A blank category is refused, but has a form of its own so that the other fields are checked.
  return z.discriminatedUnion('category', ['', ...CATEGORIES].map(buildCategorySchema));
}

const offer = z.object({
  requestId: id,
  businessId: id,
  productId: id.nullish(),
  branchId: id.nullish(),
  title: text(0, 80).default(''),
  // For a loan, the amount lent.
  price: amount,
  termMonths: termMonths.nullish(),
  totalRepayable: amount.nullish(),
  note: text(0, 500).default(''),
  validUntil: z.iso.datetime({ offset: true }).nullish(),
});

const repaysTheLoan = z.refine(({ price, totalRepayable }) => (totalRepayable ?? price) >= price, {
  path: ['totalRepayable'],
  params: REPAYABLE,
});

export const offerSchema = offer.check(repaysTheLoan);

/** An offer as it is typed. A loan must state its terms. */
export const offerFormSchema = (currency, days, isLoan) =>
  offer
    .pick({ productId: true, title: true, note: true })
    .extend({ price: typedAmount(currency), lastDay: dayWithin(days) })
    .extend(
      isLoan
        ? {
            price: aboveZero(typedAmount(currency)),
            termMonths,
            totalRepayable: typedAmount(currency),
          }
        : {},
    )
    .check(repaysTheLoan);
