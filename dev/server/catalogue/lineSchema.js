import { LIMITS } from '@askaround/common/limits';
import {
  branchFieldsSchema,
  businessSchema,
  productSchema,
} from '@askaround/common/schemas/catalogue';
import { choice, email, id } from '@askaround/common/schemas/fields';
import { z } from 'zod';

// Database exports put a space before the time, and shorten the offset to +0100 or +01.
const toIso = (value) =>
  value
    .replace(' ', 'T')
    .replace(/(T.+[+-]\d\d)(\d\d)?$/, (_, start, minutes = '00') => `${start}:${minutes}`);

const timestamp = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite(toIso)
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'Write a time with its zone, like 2030-01-31T18:00:00Z.',
    }),
  )
  .refine((value) => value >= '1970', 'Write a time in 1970 or later.');

const branch = branchFieldsSchema.extend({ id });

const product = productSchema
  .omit({ photos: true })
  .extend({ id, boostedUntil: timestamp.nullable().default(null) });

// As in the API, a business is listed in the category of each of its products.
const addProductCategories = (line) => ({
  ...line,
  categories: [...new Set([...line.categories, ...line.products.map(({ category }) => category)])],
});

/** One line of a catalogue file: a business with its branches and products, and no pictures. */
export const lineSchema = businessSchema
  .omit({ logoUrl: true })
  .extend({
    id,
    verification: choice(['none', 'pending', 'verified', 'rejected']).default('none'),
    ownerEmail: email,
    branches: z.array(branch).max(LIMITS.branchesPerBusiness),
    products: z.array(product).max(LIMITS.productsPerBusiness),
  })
  .transform(addProductCategories);
