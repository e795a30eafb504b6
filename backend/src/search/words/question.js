import { isUnspaced, piecesOf, tokensOf, wholeOf } from '@askaround/common/words';
import { formsOf } from './forms.js';
import {
  ASKING,
  COMPOUNDS_WITH_IN,
  FILLER,
  FRENCH_NOUNS,
  LINKS,
  LOCATION_PREPOSITIONS,
  MODIFIERS,
  SIGNS_OF_FRENCH,
  STOP_WORDS,
  WEAK_NOUNS,
} from './lexicon.js';

const [ASKED, BREAK] = ['>', '|'];
const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

const segmentsOf = (token) =>
  isUnspaced(token) ? Array.from(segmenter.segment(token), ({ segment }) => segment) : token;

/**
 * A token as something to look for. A text has the word if it has one of its `forms`, a term that
 * starts with its `prefix`, or all of its `parts`, which are words too.
 */
export function toWord(text, isPrefix = false) {
  const pieces = piecesOf(text);
  if (isUnspaced(text)) {
    const parts = pieces.length > 1 ? pieces.map((pair) => toWord(pair)) : [];
    return { text, forms: [text], parts };
  }
  const whole = wholeOf(text);
  return {
    text,
    forms: formsOf(whole),
    prefix: isPrefix ? whole : undefined,
    parts: pieces.map((piece, index) =>
      toWord(piece, isPrefix && text.endsWith(piece) && index === pieces.length - 1),
    ),
  };
}

/** Whether a text with these terms has a word. */
export const holds = (terms, { forms, prefix, parts }) =>
  terms.some((term) => forms.includes(term) || (prefix && term.startsWith(prefix))) ||
  (parts.length > 0 && parts.every((part) => holds(terms, part)));

/** Whether the last stop word or marker before `texts[index]` is a location preposition. */
function followsLocationPreposition(texts, index, isFrench) {
  const boundaryIndex = texts
    .slice(0, index)
    .findLastIndex((text) => STOP_WORDS.has(text) || text === ASKED || text === BREAK);
  const prepositions = LOCATION_PREPOSITIONS[isFrench ? 'fr' : 'en'];
  return prepositions.has(texts[boundaryIndex]) && !COMPOUNDS_WITH_IN.has(texts[boundaryIndex - 1]);
}

/** The tokens that count, each with its clause and whether it came after "I need" or the like. */
function withoutFiller(tokens, isFrench) {
  const marked = ` ${tokens.join(' ')} `.replace(ASKING, ASKED).replace(FILLER, BREAK);
  const kept = new Map();
  let [clause, isAsked] = [0, false];
  const texts = marked.match(/\S+/g) ?? [];
  for (const [index, text] of texts.entries()) {
    // "Wood and metal table" is one clause.
    if (text === 'and' && WEAK_NOUNS.has(texts[index - 1])) continue;
    const isStopWord = STOP_WORDS.has(text) && !(isFrench && FRENCH_NOUNS.has(text));
    if (text === ASKED) isAsked = true;
    else if (text === BREAK || (isStopWord && LINKS.has(text))) clause += 1;
    else if (!isStopWord) {
      kept.delete(text);
      const isLocation = followsLocationPreposition(texts, index, isFrench);
      kept.set(text, { text, clause, isAsked, isLocation });
    }
  }
  return [...kept.values()];
}

const describesOnly = (text) => MODIFIERS.has(text) || /^\d|^[a-z]$|^\p{sc=Hiragana}+$/u.test(text);

// The "wi" of "sofa wi" is more likely on its way to "with" than to "wifi".
const STOP_WORD_STARTS = new Set(
  [...STOP_WORDS].flatMap((word) => Array.from(word, (_, length) => word.slice(0, length))),
);

function isModifier({ text, clause, isPrefix, isLocation }, all) {
  if (describesOnly(text) || (isPrefix && STOP_WORD_STARTS.has(text))) return true;
  const namesThing = (other) => !describesOnly(other.text) && !WEAK_NOUNS.has(other.text);
  if (isLocation && all.some((other) => !other.isLocation && namesThing(other))) return true;
  return WEAK_NOUNS.has(text) && all.some((other) => other.clause === clause && namesThing(other));
}

/**
 * The words that count in what a shopper wrote, in the order written. Each has a `rank`, from 0
 * for the one most likely to name the thing: the last of the main clause, or in French the first.
 */
export function wordsOf(question, { language, prefix = false } = {}) {
  const tokens = tokensOf(question).flatMap(segmentsOf);
  const isFrench =
    language === 'fr' ||
    /thé/i.test(question.normalize()) ||
    tokens.some((token) => SIGNS_OF_FRENCH.has(token));
  const kept = withoutFiller(tokens, isFrench);
  if (prefix && kept.length > 0) kept.at(-1).isPrefix = true;
  for (const token of kept) token.isModifier = isModifier(token, kept);

  const ranked = (isFrench ? kept : kept.toReversed()).toSorted(
    (a, b) => a.isModifier - b.isModifier || b.isAsked - a.isAsked || a.clause - b.clause,
  );
  return kept.map((token) => ({
    ...toWord(token.text, token.isPrefix),
    isModifier: token.isModifier,
    rank: ranked.indexOf(token),
  }));
}
