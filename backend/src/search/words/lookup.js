import { CATEGORIES } from '@askaround/common/categories';
import { toCategoryLexeme } from '../../catalogue/terms/lexemes.js';
import { isFunctionWord } from '../../catalogue/terms/tokens.js';
import { rankPhrases } from './head.js';
import { getCompoundLexeme, getJoinedLexeme, groupPhrases, joinPhrases } from './phrases.js';
import { isSameNoun, listLookupTerms, resolvePhrase } from './variants.js';
import { readVocabulary } from './vocabulary.js';

export const MAX_WORDS = 10;

const CATEGORY_LEXEMES = CATEGORIES.map(toCategoryLexeme);

const listPairLexemes = (phrases) =>
  phrases
    .flatMap((phrase, index) => [
      getJoinedLexeme(phrase, phrases[index + 1]),
      getCompoundLexeme(phrase, phrases[index + 1]),
    ])
    .filter(Boolean);

/**
 * Turns tokens into `words`, with one read of the `vocabulary`. Of a long text it keeps the words
 * most likely to name the thing. The totals are read only if there are several words.
 * `sellerName` is `nameLexeme`, if a seller has it.
 */
export async function lookUpWords(db, tokens, { language, thesaurus, nameLexeme }) {
  const allPhrases = groupPhrases(tokens, thesaurus);
  const ranked = rankPhrases(allPhrases, language);
  const contentPhrases = ranked.filter((phrase) => !isFunctionWord(phrase));
  const keptContent = contentPhrases.slice(0, MAX_WORDS);
  const kept = new Set([...keptContent, ...ranked.filter(isFunctionWord).slice(0, MAX_WORDS)]);
  const phrases = allPhrases.filter((phrase) => kept.has(phrase));

  const vocabulary = await readVocabulary(db, {
    terms: [
      ...keptContent.flatMap(listLookupTerms),
      ...listPairLexemes(phrases),
      ...(keptContent.length > 1 ? CATEGORY_LEXEMES : []),
      ...(nameLexeme ? [nameLexeme] : []),
    ],
    prefixes: phrases.filter(({ isPrefix, entry }) => isPrefix && !entry).map(({ term }) => term),
    headTerms: keptContent.slice(0, 1).map(({ term }) => term),
  });
  const isInUse = (term) =>
    vocabulary.getFamily(term, (form) => isSameNoun(term, form)).terms.length > 0;
  const sumCategories = (name) =>
    CATEGORY_LEXEMES.reduce((sum, term) => sum + vocabulary.getFamily(term).counts[name], 0);
  return {
    tokens,
    language,
    vocabulary,
    words: joinPhrases(phrases, isInUse).map((phrase) => resolvePhrase(phrase, vocabulary)),
    sellerName: vocabulary.getFamily(nameLexeme).terms[0],
    productTotal: sumCategories('title'),
    sellerTotal: sumCategories('seller'),
    isTruncated: contentPhrases.length > MAX_WORDS,
  };
}
