import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { SEARCH_DEFAULTS } from '../searchConstants.js';
import {
  amount,
  category,
  choice,
  id,
  latitude,
  longitude,
  numeric,
  paging,
  text,
} from './fields.js';

const PRICE_ORDER = {
  en: 'The highest price can’t be below the lowest.',
  fr: 'Le prix maximum ne peut pas être inférieur au prix minimum.',
};

/** Adds the rule `minPrice <= maxPrice` to an object schema. A nullish bound is unset. */
export const requirePriceOrder = (schema) =>
  schema.refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
    path: ['maxPrice'],
    params: PRICE_ORDER,
  });

// A filter that is left blank is not set.
const unlessBlank = (schema) => z.preprocess((value) => (value === '' ? undefined : value), schema);

export const searchSchema = requirePriceOrder(
  z.object({
    lat: latitude,
    lng: longitude,
    q: text(0, LIMITS.searchChars).optional(),
    type: unlessBlank(choice(['items', 'businesses', 'all']).default(SEARCH_DEFAULTS.type)),
    category: unlessBlank(category.optional()),
    radiusKm: numeric(z.number().min(1).max(LIMITS.radiusKm).default(SEARCH_DEFAULTS.radiusKm)),
    verified: unlessBlank(z.stringbool().optional()),
    openNow: unlessBlank(z.stringbool().optional()),
    minPrice: numeric(amount.optional()),
    maxPrice: numeric(amount.optional()),
    businessId: unlessBlank(id.optional()),
    branchId: unlessBlank(id.optional()),
    perSeller: numeric(z.int().min(1).max(LIMITS.pageRows).optional()),
    ...paging,
  }),
);
