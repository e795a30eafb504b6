import { isUnspaced, wholeOf } from '@askaround/common/words';
import { createStatement } from '../sql/statement.js';
import { formsOf } from './forms.js';
import { toWord } from './question.js';
import { lookUp, queryFor } from './vocabulary.js';

const MAX_GUESSES = 5;

// Sellers make typos too: a term that so few use may be one, if a similar term is far more usual.
const STRAY_USES = 2;
const FAR_MORE = 20;

const findSimilar = createStatement(`
  SELECT typed, similar_term.* FROM unnest(params.terms) AS typed, LATERAL (
    SELECT term, uses FROM vocabulary
    WHERE typo_keys && (SELECT typo_keys(typed)) AND abs(length(term) - length(typed)) <= 2
    ORDER BY uses DESC, term LIMIT 300
  ) AS similar_term`);

const isAlphabetic = (text) => /^[\p{L}\p{M}]+$/u.test(text) && !isUnspaced(text);
const isModel = (text) => /^[a-z]+\d+[a-z]*$/.test(text);

/** Whether two words differ by at most `edits` letters added, dropped, changed or swapped. */
function isWithin(edits, one, other) {
  if (one === other) return true;
  if (edits === 0) return false;
  let same = 0;
  while (one[same] === other[same]) same += 1;
  const skipping = (mine, theirs) =>
    isWithin(edits - 1, one.slice(same + mine), other.slice(same + theirs));
  const isSwap = one[same] === other[same + 1] && one[same + 1] === other[same];
  return skipping(1, 1) || skipping(1, 0) || skipping(0, 1) || (isSwap && skipping(2, 2));
}

function respellings(typed, uses, similar) {
  const usual = similar.filter((row) => row.typed === typed && row.uses > uses * FAR_MORE);
  const within = (edits) => usual.filter(({ term }) => isWithin(edits, typed, term));
  const inAnotherForm = usual.filter(({ term }) =>
    formsOf(term).some((form) => isWithin(1, typed, form)),
  );
  const close = new Set([...within(1), ...inAnotherForm, ...(typed.length >= 9 ? within(2) : [])]);
  return [...close].slice(0, MAX_GUESSES).map(({ term }) => toWord(term));
}

const inParts = (texts) => ({
  text: texts.join(' '),
  forms: [],
  parts: texts.map((text) => toWord(text)),
});

/** "iphone13" as "iphone 13", and "barstool" cut every way into words of three letters or more. */
function splits(typed) {
  if (isModel(typed)) return [inParts(typed.match(/\d+|\D+/g))];
  const cuts = isAlphabetic(typed)
    ? Array.from({ length: typed.length - 5 }, (_, at) => at + 3)
    : [];
  return cuts.map((at) => inParts([typed.slice(0, at), typed.slice(at)]));
}

/** "night stand" as "nightstand". */
function joined(first, second) {
  const text = first && second && wholeOf(first.text + second.text);
  return text && (isAlphabetic(text) || isModel(text)) ? [toWord(text)] : [];
}

/**
 * Gives each word its `spellings`: the words in use that the buyer may have meant, likeliest first.
 * Adds their terms to `known`.
 */
export async function withSpellings(db, words, known) {
  const usesOf = (word) => queryFor([word], known)?.uses ?? 0;
  const suspects = words.filter((word) => {
    const typed = wholeOf(word.text);
    return typed.length >= 5 && isAlphabetic(typed) && usesOf(word) <= STRAY_USES;
  });
  const terms = suspects.map((word) => wholeOf(word.text));
  const similar = terms.length > 0 ? await findSimilar(db, { terms }) : [];

  const guesses = words.map((word, index) => {
    const [typed, uses] = [wholeOf(word.text), usesOf(word)];
    return [
      ...joined(words[index - 1], word),
      ...joined(word, words[index + 1]),
      ...(suspects.includes(word) ? respellings(typed, uses, similar) : []),
      ...(uses === 0 ? splits(typed) : []),
    ];
  });
  for (const [term, uses] of await lookUp(db, guesses.flat())) known.set(term, uses);
  return words.map((word, index) => ({
    ...word,
    spellings: [...guesses[index], word].filter((spelling) => usesOf(spelling) > 0),
  }));
}
