import { tokensOf } from '@askaround/common/words';
import { MAX_WORDS } from '../sql/bestListing.js';
import { fewerWords } from './dropping.js';
import { toWord, wordsOf } from './question.js';
import { askFor } from './tsquery.js';
import { withSpellings } from './typos.js';
import { lookUp } from './vocabulary.js';

const MAX_CORRECTED_WORDS = 48;

const literally = ({ text, prefix }) =>
  tokensOf(text).map((token, index, all) => toWord(token, prefix && index === all.length - 1));

const describe = (words) => ({
  text: [...new Set(words.map((word) => word.text))].join(' '),
  prefix: Boolean(words.at(-1)?.prefix),
});

/** The words that matter most, still in the order written. */
function foremost(words, count) {
  const kept = words.toSorted((a, b) => a.rank - b.rank).slice(0, count);
  return words.filter((word) => kept.includes(word));
}

const namesThing = (words) => words.some((word) => !word.isModifier);
const isSpelled = (word) => word.spellings.length > 0;

// Without all the other words to bear it out, "couch" for "touch" is too wild a guess.
function withSafeSpellings({ spellings, ...word }) {
  const isSafe = ({ text }) => text[0] === word.text[0] || text.endsWith(word.text);
  return { ...word, spellings: word.text.length < 7 ? spellings.filter(isSafe) : spellings };
}

async function* amendments(db, search, typed) {
  const known = await lookUp(db, typed);
  const spelled = await withSpellings(db, foremost(typed, MAX_CORRECTED_WORDS), known);
  if (spelled.every(isSpelled)) yield spelled.map((word) => word.spellings[0]);

  const usable = spelled.map(withSafeSpellings).filter(isSpelled);
  for await (const words of fewerWords(db, search, foremost(usable, MAX_WORDS), known)) {
    // Someone who wants a red helicopter is better off posting a request than seeing red pens.
    if (namesThing(words) || !namesThing(typed)) yield words;
  }
}

/**
 * The ways to read a search's words, to be tried in turn until one finds something: as typed, with
 * typos corrected, then with words dropped. Each has its `words`, and `amended` if it is
 * not what was typed. A later page has only the reading that page one settled on.
 */
export async function* readingsOf(db, search) {
  const { q = '', language, amended, after } = search;
  const meant = amended ? literally(amended) : wordsOf(q, { language, prefix: true });
  // On its own, "so" is more likely the start of "sofa" than filler.
  const isLoneFiller = !amended && meant.length === 0 && tokensOf(q).length === 1;
  const typed = isLoneFiller ? literally({ text: q, prefix: true }) : meant;
  yield { words: typed, amended };
  if (after || typed.length === 0) return;
  if (isLoneFiller) return yield { words: [], amended: describe([]) };

  const tried = new Set([askFor(typed).wordQuery]);
  for await (const words of amendments(db, search, typed)) {
    const { wordQuery } = askFor(words);
    const dropsWords = words.length < typed.length;
    if (!tried.has(wordQuery)) yield { words, amended: describe(words), dropsWords };
    tried.add(wordQuery);
  }
}
