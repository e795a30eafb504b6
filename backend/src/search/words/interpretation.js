// An interpretation is the part of an analysis that queries are built from. Cursors carry it, so it
// is small, and its schema accepts only text that is safe inside a tsquery.
import { amount } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { countProducts, MAX_WORDS } from './analysis.js';
import { hasKind, namesThing } from './head.js';

const MAX_HEAD_CHARS = 600;
const MAX_WORD_CHARS = 120;
const MAX_TEXT_CHARS = 40;

// A seller's name stands for about this many products.
const PRODUCTS_PER_SELLER = 20;

const lexeme = z.string().regex(/^[\p{L}\p{M}\p{N}.: ]{1,340}\*?$/u);
const variants = z.array(z.array(z.array(lexeme).min(1)).min(1));
const count = z.int().min(0);
const text = z.string().max(2 * MAX_TEXT_CHARS);

const thingSchema = z.object({
  asHead: variants,
  inMainClause: variants,
  inServices: variants,
  titleCount: count,
});

const wordSchema = z.object({
  text,
  role: z.enum(['head', 'object', 'main', 'subordinate', 'context', 'excluded']),
  variants,
  productCount: count,
  sellerCount: count,
  isSellerName: z.literal(true).optional(),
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
  words: z.array(wordSchema).max(2 * MAX_WORDS),
  thing: thingSchema.optional(),
  objectThing: thingSchema.optional(),
  sellerName: lexeme.optional(),
  productTotal: count,
  isAmended: z.boolean(),
});

/** The terms of as many variants as fit in about `maxChars` of JSON, and at least of the first. */
function toTermLists(resolved, maxChars) {
  let charCount = 0;
  return resolved
    .map((parts) => parts.map((part) => part.terms))
    .filter(
      (variant, index) => (charCount += JSON.stringify(variant).length) <= maxChars || index === 0,
    );
}

/**
 * Where a title must have a word in order to be that thing. A word that titles don't use as a head
 * ("samsung") may be anywhere in the main clause, and so may a service in a listing of services.
 */
function describeThing(word, vocabulary) {
  const all = [...word.typed, ...word.synonyms];
  const isLoose = !namesThing(word) && !hasKind(word, 'category', 'trade', 'service', 'action');
  const trailingPairs = vocabulary.getTrailingPairs(word.term);
  const pairs = trailingPairs.terms.map((term) => [{ terms: [term] }]);
  return {
    asHead: toTermLists([...all, ...pairs], MAX_HEAD_CHARS),
    inMainClause: toTermLists(isLoose ? word.typed : [], MAX_HEAD_CHARS),
    inServices: toTermLists(hasKind(word, 'service', 'action') ? all : [], MAX_HEAD_CHARS),
    titleCount: word.counts.title,
  };
}

/** The noun that an action applies to: the "phone" of "phone repair". */
function findObject({ head, words }) {
  if (!head || !hasKind(head, 'action')) return undefined;
  const nouns = words.filter(
    (word) => word !== head && word.kind === 'noun' && word.clauseIndex === head.clauseIndex,
  );
  return nouns.findLast((word) => word.entry) ?? nouns.at(-1);
}

function getRole(word, head, object) {
  if (word === head) return 'head';
  if (word === object) return 'object';
  if (word.isContext) return 'context';
  if (word.isNegated) return 'excluded';
  return word.isSubordinate ? 'subordinate' : 'main';
}

export function toInterpretation(analysis) {
  const { head, words, vocabulary, isAmended } = analysis;
  const object = findObject(analysis);
  return {
    words: words.map((word) => {
      const { product, seller, sellerName } = word.counts;
      const maxChars = word === head || word === object ? MAX_HEAD_CHARS : MAX_WORD_CHARS;
      return {
        text: [...word.text].slice(0, MAX_TEXT_CHARS).join(''),
        role: getRole(word, head, object),
        variants: toTermLists([...word.typed, ...word.synonyms], maxChars),
        productCount: product,
        sellerCount: seller,
        ...(seller > 0 && sellerName * PRODUCTS_PER_SELLER >= product && { isSellerName: true }),
      };
    }),
    thing: head && describeThing(head, vocabulary),
    objectThing: object && describeThing(object, vocabulary),
    productTotal: countProducts(vocabulary),
    isAmended,
  };
}
