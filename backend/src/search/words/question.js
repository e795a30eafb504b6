import { isUnspaced, piecesOf, tokensOf, wholeOf } from '@askaround/common/words';
import { formsOf } from './forms.js';
import {
  ASKING,
  FILLER,
  FRENCH_NOUNS,
  LINKS,
  MODIFIERS,
  SIGNS_OF_FRENCH,
  STOP_WORDS,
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

/** The tokens that count, each with its clause and whether it came after "I need" or the like. */
function withoutFiller(tokens, isFrench) {
  const marked = ` ${tokens.join(' ')} `.replace(ASKING, ASKED).replace(FILLER, BREAK);
  const kept = new Map();
  let [clause, isAsked] = [0, false];
  for (const text of marked.match(/\S+/g) ?? []) {
    const isStopWord = STOP_WORDS.has(text) && !(isFrench && FRENCH_NOUNS.has(text));
    if (text === ASKED) isAsked = true;
    else if (text === BREAK || (isStopWord && LINKS.has(text))) clause += 1;
    else if (!isStopWord) {
      kept.delete(text);
      kept.set(text, { text, clause, isAsked });
    }
  }
  return [...kept.values()];
}

const isModifier = ({ text }) =>
  MODIFIERS.has(text) || /^\d|^[a-z]$|^\p{sc=Hiragana}+$/u.test(text);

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
  const ranked = (isFrench ? kept : kept.toReversed()).toSorted(
    (a, b) => isModifier(a) - isModifier(b) || b.isAsked - a.isAsked || a.clause - b.clause,
  );
  return kept.map((token) => ({
    ...toWord(token.text, prefix && token === kept.at(-1)),
    isModifier: isModifier(token),
    rank: ranked.indexOf(token),
  }));
}
