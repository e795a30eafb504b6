import { CATEGORIES } from '@askaround/common/categories';
import { toCategoryLexeme } from '../../catalogue/terms/lexemes.js';
import { isFunctionWord, tokenizeText } from '../../catalogue/terms/tokens.js';
import { GRAMMAR, STOP_WORDS } from '../../catalogue/terms/wordLists.js';
import { correctTokens } from './corrections.js';
import { chooseHead, hasKind, rankPhrases } from './head.js';
import { getJoinedLexeme, groupPhrases, joinPhrases, listCompoundLexemes } from './phrases.js';
import { findPlace } from './place.js';
import { assignRoles } from './roles.js';
import { parseSentences } from './sentences.js';
import { readVocabulary } from './termCounts.js';
import { getThesaurus } from './thesaurus.js';
import { isSameNoun, listLookupTerms, resolvePhrase } from './variants.js';

export const MAX_WORDS = 10;

const CATEGORY_LEXEMES = CATEGORIES.map(toCategoryLexeme);

// The "wi" of "sofa wi" is more likely the start of "with" than of "wifi".
const STOP_WORD_PREFIXES = new Set(
  [...STOP_WORDS].flatMap((word) => Array.from(word, (_, length) => word.slice(0, length))),
);

/** Marks the last token as one that may be half typed. */
function markPrefix(tokens) {
  const last = tokens.at(-1);
  if (!last || /^[\d.]+$/.test(last.term)) return tokens;
  // On its own, "so" is more likely the start of "sofa" than a stop word.
  if (tokens.length === 1) return [{ ...last, isPrefix: true, kind: 'noun' }];
  const startsStopWord =
    last.kind === 'noun' && last.term.length < 3 && STOP_WORD_PREFIXES.has(last.term);
  return tokens.with(-1, {
    ...last,
    isPrefix: true,
    kind: startsStopWord ? 'modifier' : last.kind,
  });
}

/** Turns tokens into `words`, with one read of the vocabulary. */
async function lookUpWords(db, tokens, { language, thesaurus, extraTerms = [] }) {
  const allPhrases = groupPhrases(tokens, thesaurus);
  const ranked = rankPhrases(allPhrases, language);
  const contentPhrases = ranked.filter((phrase) => !isFunctionWord(phrase));
  const excess = [
    ...contentPhrases.slice(MAX_WORDS),
    ...ranked.filter(isFunctionWord).slice(MAX_WORDS),
  ];
  const phrases = allPhrases.filter((phrase) => !excess.includes(phrase));

  const vocabulary = await readVocabulary(db, {
    terms: [
      ...contentPhrases.slice(0, MAX_WORDS).flatMap(listLookupTerms),
      ...phrases.flatMap((phrase, index) => getJoinedLexeme(phrase, phrases[index + 1]) ?? []),
      ...phrases.slice(1).flatMap((phrase, index) => listCompoundLexemes(phrases[index], phrase)),
      ...(contentPhrases.length > 1 ? CATEGORY_LEXEMES : []),
      ...extraTerms,
    ],
    prefixes: phrases.filter(({ isPrefix, entry }) => isPrefix && !entry).map(({ term }) => term),
    headTerms: ranked.slice(0, 1).map(({ term }) => term),
  });
  const isInUse = (term) =>
    vocabulary.getFamily(term, (form) => isSameNoun(term, form)).terms.length > 0;
  const words = joinPhrases(phrases, isInUse).map((phrase) =>
    resolvePhrase(phrase, vocabulary, { isHead: false }),
  );
  return { tokens, language, words, vocabulary, isTruncated: contentPhrases.length > MAX_WORDS };
}

/** "Cheap" and "shop" are vague. So is "service", except after goods: "generator service". */
function isVague(word, index, words) {
  const isAction = hasKind(word, 'action') && index > 0 && hasKind(words[index - 1], 'goods');
  return GRAMMAR.vagueWords.has(word.text) && !isAction;
}

/**
 * Analyses a search or a request. A word is a phrase with its variants (see `resolvePhrase`).
 *
 * - `words`: every word that counts, in the order written, with its role
 * - `place`: the words that name a place, which are not among `words`
 * - `isAmended`: words were corrected, or left out of a long text
 * - `productTotal`: the size of the catalogue, which is read only if there are several words
 */
export async function analyzeText(db, text, { isPartial, localWordsFile, ...given }) {
  const tokenized = tokenizeText(text, { defaultLanguage: given.language });
  const options = {
    ...given,
    language: tokenized.language,
    thesaurus: getThesaurus(localWordsFile),
  };
  const tokens = parseSentences(isPartial ? markPrefix(tokenized.tokens) : tokenized.tokens);

  const asTyped = await lookUpWords(db, tokens, options);
  const correctedTokens = await correctTokens(db, asTyped, options);
  const lookup = correctedTokens ? await lookUpWords(db, correctedTokens, options) : asTyped;
  const { vocabulary } = lookup;
  const place = await findPlace(db, lookup, options);

  const thingWords = lookup.words.filter((word) => !place?.words.includes(word));
  const specificWords = thingWords.filter((...args) => !isVague(...args));
  const words = specificWords.length > 0 || place ? specificWords : thingWords;
  const headWord = chooseHead({ ...lookup, words });
  const head = headWord && resolvePhrase(headWord, vocabulary, { isHead: true });
  const wordsWithHead = words.map((word) => (word === headWord ? head : word));
  return {
    words: assignRoles(wordsWithHead, head, vocabulary),
    place,
    isAmended: Boolean(correctedTokens) || lookup.isTruncated,
    productTotal: CATEGORY_LEXEMES.reduce(
      (sum, lexeme) => sum + vocabulary.getFamily(lexeme).counts.title,
      0,
    ),
    vocabulary,
  };
}
