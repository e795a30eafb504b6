// An interpretation is the part of an analysis that queries are built from. Cursors carry it, so it
// is small, and its schema accepts only text that is safe inside a tsquery.
import { amount } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { namesThing } from './head.js';
import { MAX_WORDS } from './lookup.js';
import { hasKind } from './phrases.js';
import { ROLES } from './roles.js';

const MAX_THING_JSON_CHARS = 500;
const MAX_WORD_JSON_CHARS = 100;
const MAX_TEXT_CHARS = 40;

// A word in this many titles is one that sellers put there whenever it applies. A description that
// has it then proves little: "suits any office".
const MIN_TITLE_WORD_COUNT = 10;

// One seller's name stands for about this many products.
const PRODUCTS_PER_SELLER = 20;

const isThing = ({ role }) => role === 'head' || role === 'object';

const lexeme = z.string().regex(/^[\p{L}\p{M}\p{N}.: ]{1,340}\*?$/u);
const count = z.int().min(0);

const wordSchema = z.object({
  text: z.string().max(2 * MAX_TEXT_CHARS),
  role: z.enum(ROLES),
  // Any variant will do. It needs each of its parts, and a part any of its lexemes.
  variants: z.array(z.array(z.array(lexeme).min(1)).min(1)),
  // Where a match may have the word: its title, its title or description, or its seller.
  scope: z.enum(['title', 'product', 'seller']),
  titleCount: count,
  productCount: count,
  sellerCount: count,
  // For a head or object: which titles name the thing, besides those with a variant as their head.
  thing: z
    .object({
      // This many of the first variants may be anywhere in a main clause.
      looseVariantCount: count,
      // In a listing of a service, every variant may.
      isService: z.boolean(),
      namedCount: count,
    })
    .optional(),
});

export const interpretationSchema = z.object({
  filters: z.object({
    minPrice: amount.optional(),
    maxPrice: amount.optional(),
    openNow: z.literal(true).optional(),
    alwaysOpen: z.literal(true).optional(),
    branchQuery: z
      .string()
      .regex(/^'[\p{L}\p{M}\p{N}.]{1,40}'(?::A)?(?: <-> '[\p{L}\p{M}\p{N}.]{1,40}')*$/u)
      .optional(),
  }),
  words: z
    .array(wordSchema.refine((word) => isThing(word) === Boolean(word.thing)))
    .max(2 * MAX_WORDS),
  sellerName: lexeme.optional(),
  productTotal: count,
  sellerTotal: count,
  isAmended: z.boolean(),
});

/** The first of `values`, and as many more as fit in `maxChars` of JSON. */
function takeWithinBudget(values, maxChars) {
  let charCount = 0;
  return values.filter((value, index) => {
    charCount += JSON.stringify(value).length;
    return index === 0 || charCount <= maxChars;
  });
}

function getScope({ counts: { title, product, sellerName } }) {
  if (title >= MIN_TITLE_WORD_COUNT) return 'title';
  return title === 0 && sellerName * PRODUCTS_PER_SELLER > product ? 'seller' : 'product';
}

function describeThing(word, { words }) {
  const mustBeHead =
    namesThing(word) ||
    hasKind(word, 'category', 'trade', 'service', 'action') ||
    words.some(({ role }) => role === 'compound');
  const isService = hasKind(word, 'service', 'action');
  return {
    looseVariantCount: mustBeHead ? 0 : word.typed.length,
    isService,
    namedCount: mustBeHead && !isService ? word.counts.head : word.counts.mainClause,
  };
}

function describeWord(word, analysis) {
  const variants = [...word.typed, ...word.synonyms].map((parts) =>
    parts.map(({ terms }) => terms),
  );
  return {
    text: [...(word.respacedText ?? word.text)].slice(0, MAX_TEXT_CHARS).join(''),
    role: word.role,
    variants: takeWithinBudget(
      variants,
      isThing(word) ? MAX_THING_JSON_CHARS : MAX_WORD_JSON_CHARS,
    ),
    scope: getScope(word),
    titleCount: word.counts.title,
    productCount: word.counts.product,
    sellerCount: word.counts.seller,
    thing: isThing(word) ? describeThing(word, analysis) : undefined,
  };
}

export const toInterpretation = (analysis) => ({
  words: analysis.words.map((word) => describeWord(word, analysis)),
  productTotal: analysis.productTotal,
  sellerTotal: analysis.sellerTotal,
  isAmended: analysis.isAmended,
});
