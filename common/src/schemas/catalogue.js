import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { optionalTypedCount, typedAmount } from './money.js';
import { amount, category, id, latitude, longitude, mediaUrl, text } from './fields.js';

const MAX_DOCUMENTS = 6;
const MAX_STOCK = 1_000_000_000;

const NEEDS_PIN = {
  en: 'Place the pin, so that buyers can find this branch.',
  fr: 'Placez le repère, pour que les acheteurs trouvent ce point de vente.',
};
const NEEDS_FILE = { en: 'Add a photo or a PDF.', fr: 'Ajoutez une photo ou un PDF.' };
const NEEDS_REASON = {
  en: 'Say why, so that the owner can put it right.',
  fr: 'Indiquez le motif, pour que le propriétaire puisse y remédier.',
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
  hours: text(0, 300),
});

export const branchSchema = withDefaults(branch, { address: '', hours: '' }).extend({
  // Also sell here the products that are kept to chosen branches.
  wholeRange: z.boolean().default(false),
});
export const branchChangeSchema = branch.partial();

/** A branch as its form holds it, with one field for the pin. */
export const pinnedBranchSchema = branchSchema.omit({ lat: true, lng: true }).extend({
  pin: branch.pick({ lat: true, lng: true }).nullable().refine(Boolean, { params: NEEDS_PIN }),
});

const product = z.object({
  title: text(1, 80),
  description: text(0, 2000),
  category,
  price: amount,
  // Null when the seller doesn't count it.
  stock: z.int().min(0).max(MAX_STOCK).nullable(),
  photos: distinct(z.array(mediaUrl).max(LIMITS.photosPerProduct)),
  // Null for every branch, present and future.
  branchIds: distinct(z.array(id).max(LIMITS.branchesPerBusiness)).nullable(),
  active: z.boolean(),
});

export const productSchema = withDefaults(product, {
  description: '',
  stock: null,
  photos: [],
  branchIds: null,
  active: true,
});
export const productChangeSchema = product.partial();

/** A product as its form holds it, with the price and stock as typed. */
export const typedProductSchema = (currency) =>
  product.extend({
    price: typedAmount(currency),
    stock: optionalTypedCount.pipe(product.shape.stock),
    branchIds: product.shape.branchIds.unwrap().min(1).nullable(),
  });

export const applicationSchema = z.object({
  docUrls: distinct(z.array(mediaUrl).min(1).max(MAX_DOCUMENTS)),
});

const document = z
  .object({ photos: z.array(mediaUrl), pdf: z.object({ uri: z.string() }).nullable() })
  .refine(({ photos, pdf }) => pdf || photos.length > 0, { path: ['photos'], params: NEEDS_FILE });

/** An application as its form holds it: each document is photos or a PDF. */
export const documentsSchema = z.object({ registration: document, identity: document });

export const decisionSchema = z
  .object({ approve: z.boolean(), reason: text(0, 500).nullish() })
  .refine(({ approve, reason }) => approve || reason, { path: ['reason'], params: NEEDS_REASON });
