import { isFunctionWord, tokenizeText } from '../../catalogue/terms/tokens.js';
import { GRAMMAR, STOP_WORDS } from '../../catalogue/terms/wordLists.js';
import { correctTokens } from './corrections.js';
import { chooseHead } from './head.js';
import { lookUpWords } from './lookup.js';
import { findPlace } from './place.js';
import { assignRoles } from './roles.js';
import { parseSentences } from './sentences.js';
import { getThesaurus } from './thesaurus.js';
import { resolvePhrase } from './variants.js';

// The "wi" of "sofa wi" is more likely the start of "with" than of "wifi".
const STOP_WORD_PREFIXES = new Set(
  [...STOP_WORDS].flatMap((word) => Array.from(word, (_, length) => word.slice(0, length))),
);

/** Marks the last token as one that may be half typed. */
function markPrefix(tokens) {
  const last = tokens.at(-1);
  if (!last || /^[\d.]+$/.test(last.term)) return tokens;
  // On its own, "so" is more likely the start of "sofa" than a stop word.
  if (tokens.length === 1 && isFunctionWord(last)) {
    return [{ ...last, isPrefix: true, isOptional: true, kind: 'modifier' }];
  }
  const startsStopWord =
    last.kind === 'noun' && last.term.length < 3 && STOP_WORD_PREFIXES.has(last.term);
  return tokens.with(-1, {
    ...last,
    isPrefix: true,
    kind: startsStopWord ? 'modifier' : last.kind,
  });
}

const isVague = ({ kind, text }) => kind === 'modifier' && GRAMMAR.vagueWords.has(text);

/** Drops the place, and vague words such as "cheap" and "shop" unless nothing else is left. */
function selectThingWords(words, place) {
  const remaining = words.filter(
    (word) => !place?.words.includes(word) && !(word.isOptional && word.typed.length === 0),
  );
  return remaining.every(isVague) && !place
    ? remaining
    : remaining.filter((word) => !isVague(word));
}

/**
 * Analyses a search or a request. A word is a phrase with its variants (see `resolvePhrase`).
 *
 * - `words`: every word that counts, in the order written, with its role
 * - `place`: the words that name a place, which are not among `words`
 * - `isAmended`: words were corrected, joined, split, or left out of a long text
 * - `sellerName`, `productTotal` and `sellerTotal`: see `lookUpWords`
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

  const words = selectThingWords(lookup.words, place);
  const headWord = chooseHead({ ...lookup, words });
  const head =
    headWord && resolvePhrase(headWord, vocabulary, { isHead: true, isAlone: words.length === 1 });
  const wordsWithHead = words.map((word) => (word === headWord ? head : word));
  return {
    words: assignRoles(wordsWithHead, head, vocabulary),
    place,
    isAmended:
      Boolean(correctedTokens) || lookup.isTruncated || words.some((word) => word.respacedText),
    sellerName: lookup.sellerName,
    productTotal: lookup.productTotal,
    sellerTotal: lookup.sellerTotal,
  };
}
