// A variant is one way to write a phrase: a list of parts, all of which a listing must have. A part
// is `{terms, counts}`, and any of its terms will do.
import { isUnspaced, splitCompound, toTerm } from '@askaround/common/words';
import { SERVICE_LEXEME, toCategoryLexeme, toPairLexeme } from '../../catalogue/terms/lexemes.js';
import { isFunctionWord } from '../../catalogue/terms/tokens.js';
import { hasKind } from './phrases.js';

const MAX_PARTS = 6;
const MIN_SPLIT_CHARS = 3;
const COUNT_NAMES = ['head', 'mainClause', 'title', 'product', 'sellerName', 'seller', 'branch'];

/** Each way to cut a word in two: "bar" and "stool", "bars" and "tool", and so on. */
export function listSplits(term) {
  if (!/^\p{L}+$/u.test(term) || isUnspaced(term)) return [];
  return Array.from({ length: term.length - 2 * MIN_SPLIT_CHARS + 1 }, (_, index) => [
    term.slice(0, index + MIN_SPLIT_CHARS),
    term.slice(index + MIN_SPLIT_CHARS),
  ]);
}

/** The spellings of a phrase as typed, each a list of terms: whole, in parts, joined or split. */
function listSpellings({ tokens, joinedLexeme }) {
  const words = tokens.filter((token) => !isFunctionWord(token));
  if (joinedLexeme && words.length < tokens.length) return [[joinedLexeme]];
  const listParts = ({ text, term }) =>
    splitCompound(text).length > 1 ? splitCompound(text) : term;
  return [
    words.map((token) => token.term),
    words.map((token) => toTerm(token.text)),
    words.flatMap(listParts).slice(0, MAX_PARTS),
    [words.map((token) => token.term).join('')],
    ...(words.length === 1 ? listSplits(words[0].term) : []).map((pair) => [toPairLexeme(...pair)]),
  ].filter((terms) => terms.length > 0);
}

/** "Welder" gives "welding". The stemmer relates all the other forms of a verb. */
const toActivity = (term) => term.replace(/(?<=.{3})ers?$/, 'ing');

/** The terms that `resolvePhrase` reads from the vocabulary. */
export function listLookupTerms(phrase) {
  const { alternatives = [], category } = phrase.entry ?? {};
  return [
    ...[...listSpellings(phrase), ...alternatives].flat(),
    ...(category ? [toCategoryLexeme(category)] : []),
    toActivity(phrase.term),
    SERVICE_LEXEME,
  ];
}

/** Of two terms with one stem, whether they differ only in number: "beds", but not "bedding". */
export function isSameNoun(first, second) {
  if (first === second || !/^[a-z]/.test(first)) return true;
  const [singular, plural] = [first, second].sort((a, b) => a.length - b.length);
  return /[sx]$/.test(plural) && [1, 2].includes(plural.length - singular.length);
}

const mapCounts = (getCount) =>
  Object.fromEntries(COUNT_NAMES.map((name) => [name, getCount(name)]));

function countVariant(parts) {
  const list = (name) => parts.map((part) => part.counts[name]);
  const counts = mapCounts((name) => Math.min(...list(name)));
  return { ...counts, head: Math.min(counts.mainClause, Math.max(...list('head'))) };
}

/** Upper bounds for the number of rows that have any of `variants`. */
function countVariants(variants) {
  const variantCounts = variants.map(countVariant);
  return mapCounts((name) => variantCounts.reduce((sum, counts) => sum + counts[name], 0));
}

/** Keeps the variants whose parts are all in use, once each. */
function selectInUse(variants) {
  const inUse = variants.filter((parts) => parts.every((part) => part.terms.length > 0));
  const keys = inUse.map((parts) => parts.map((part) => part.terms.toSorted()).join(' '));
  return inUse.filter((_, index) => keys.indexOf(keys[index]) === index);
}

function listTypedVariants(phrase, vocabulary, resolveTerm) {
  const variants = selectInUse(listSpellings(phrase).map((terms) => terms.map(resolveTerm)));
  if (variants.length > 0 || !phrase.isPrefix || phrase.entry) return variants;
  const { terms, counts } = vocabulary.getCompletions(phrase.term);
  return terms.length > 0 ? [[{ terms: [`${phrase.term}*`], counts }]] : [];
}

function listSynonymVariants({ entry }, resolveTerm) {
  const categoryTerms = entry.category ? [[toCategoryLexeme(entry.category)]] : [];
  return [...categoryTerms, ...entry.alternatives].map((terms) => terms.map(resolveTerm));
}

/** A head's wider family counts in a listing of a service: "engraver" and "Trophy engraving". */
function getActivityVariant({ term }, vocabulary) {
  const activity = vocabulary.getFamily(toActivity(term), (form) => !isSameNoun(term, form));
  return [activity, vocabulary.getFamily(SERVICE_LEXEME)];
}

/** "Barstool" as "bar stool", or the reverse, if listings only write it that way. */
function findRespacedText(phrase, resolveTerm) {
  const isInUse = (terms) => terms.every((term) => resolveTerm(term).terms.length > 0);
  const text = listSpellings(phrase).find(isInUse)?.join(' ') ?? phrase.text;
  const hasSameLetters = text.replaceAll(' ', '') === phrase.text.replaceAll(' ', '');
  return text !== phrase.text && hasSameLetters && /^[a-z]/.test(text) ? text : undefined;
}

/**
 * Adds the variants of a phrase that are in use, and their `counts`:
 *
 * - `typed`: its own spellings, or its completions if it is a prefix and no word
 * - `synonyms`: those from the thesaurus
 *
 * A head takes only its singular and plural, and any other word every form with its stem.
 */
export function resolvePhrase(phrase, vocabulary, { isHead = false, isAlone = false } = {}) {
  const isAnyForm = !isHead || hasKind(phrase, 'action');
  const resolveTerm = (term) =>
    vocabulary.getFamily(term, (form) => isAnyForm || isSameNoun(term, form));

  // "Food" alone is the category, and not dog food.
  const isCategoryName = isAlone && phrase.text === phrase.entry?.category;
  const typed = isCategoryName ? [] : listTypedVariants(phrase, vocabulary, resolveTerm);
  const others = phrase.entry ? listSynonymVariants(phrase, resolveTerm) : [];
  if (isHead && !phrase.entry && phrase.tokens.length === 1) {
    others.push(getActivityVariant(phrase, vocabulary));
  }
  const variants = selectInUse([...typed, ...others]);
  return {
    ...phrase,
    respacedText: findRespacedText(phrase, resolveTerm),
    typed,
    synonyms: variants.slice(typed.length),
    counts: countVariants(variants),
  };
}
