import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { optionalTypedCount, typedAmount } from './money.js';
import { amount, category, id, latitude, longitude, mediaUrl, phone, text } from './fields.js';
import { scheduleSchema } from './schedule.js';

const MAX_STOCK = 1_000_000_000;

const NEEDS_PIN = {
  en: 'Place the pin, so that buyers can find this branch.',
  fr: 'Placez le repère, pour que les acheteurs trouvent ce point de vente.',
};
const NEEDS_LATER_DATE = {
  en: 'Choose a day after today.',
  fr: 'Choisissez un jour après aujourd’hui.',
};

const distinct = (list) => list.overwrite((values) => [...new Set(values)]);

// Defaults belong to new things only, or a change would reset each field that it leaves out.
const withDefaults = (schema, defaults) =>
  schema.extend(
    Object.fromEntries(
      Object.entries(defaults).map(([name, value]) => [name, schema.shape[name].default(value)]),
    ),
  );

const business = z.object({
  name: text(1, 80),
  categories: distinct(z.array(category).min(1)),
  description: text(0, 1000),
  logoUrl: mediaUrl.nullable(),
});

export const businessSchema = withDefaults(business, { description: '', logoUrl: null });
export const businessChangeSchema = business.partial();

const branch = z.object({
  name: text(1, 80),
  lat: latitude,
  lng: longitude,
  address: text(0, 300),
  phone: phone.nullable(),
  hours: text(0, 300),
  // Null when unknown. When omitted, it is parsed from `hours`.
  schedule: scheduleSchema.nullish(),
  // The local date on which it opens again. PostgreSQL has no year 0000.
  closedUntil: z
    .string()
    .trim()
    .pipe(z.iso.date())
    .refine((date) => date >= '1970')
    .nullable(),
});

// Also give this schedule to every other branch of the business.
const scheduleForAll = z.boolean().default(false);

/** A branch's own fields, without the options of the calls that save one. */
export const branchFieldsSchema = withDefaults(branch, {
  address: '',
  phone: null,
  hours: '',
  closedUntil: null,
});

export const branchSchema = branchFieldsSchema.extend({
  // Also sell here the products that are kept to chosen branches.
  wholeRange: z.boolean().default(false),
  scheduleForAll,
});
export const branchChangeSchema = branch.partial().extend({ scheduleForAll });

/** A branch as its form holds it, with one field for the pin. */
export const pinnedBranchSchema = branchSchema
  .omit({ lat: true, lng: true, closedUntil: true })
  .extend({
    pin: branch.pick({ lat: true, lng: true }).nullable().refine(Boolean, { params: NEEDS_PIN }),
  });

/** A temporary closure as its form holds it. `today` is the branch's local date. */
export const closureSchema = (today) =>
  z.object({
    closedUntil: z.iso.date().refine((date) => date > today, { params: NEEDS_LATER_DATE }),
  });

const branchIdList = distinct(z.array(id).max(LIMITS.branchesPerBusiness));

const product = z.object({
  title: text(1, 80),
  description: text(0, 2000),
  category,
  price: amount,
  // Null when the seller doesn't count it.
  stock: z.int().min(0).max(MAX_STOCK).nullable(),
  photos: distinct(z.array(mediaUrl).max(LIMITS.photosPerProduct)),
  // Null for every branch, present and future.
  branchIds: branchIdList.nullable(),
  // Branches that sell it, but don't have it for now. Null is the same as none.
  soldOutBranchIds: branchIdList.nullable(),
  active: z.boolean(),
});

export const productSchema = withDefaults(product, {
  description: '',
  stock: null,
  photos: [],
  branchIds: null,
  soldOutBranchIds: null,
  active: true,
});
export const productChangeSchema = product.partial();

/** A product as its form holds it, with the price and stock as typed. */
export const typedProductSchema = (currency) =>
  product.omit({ soldOutBranchIds: true }).extend({
    price: typedAmount(currency),
    stock: optionalTypedCount.pipe(product.shape.stock),
    branchIds: product.shape.branchIds.unwrap().min(1).nullable(),
  });
